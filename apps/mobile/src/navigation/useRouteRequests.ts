import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getActiveAccount } from '../store/accounts-store';
import { useServices } from '../store/useServices';
import type { RouteParameters } from './routes';

/**
 * Opens the queued routes in `navigator`, which is null until it is ready. A route that needs an
 * open account stays queued until there is one.
 */
export function useRouteRequests(navigator: NavigationContainerRef<RouteParameters> | null): void {
  const { accounts, routes } = useServices();
  const requests = useStore(routes.queue);

  useEffect(() => {
    if (navigator === null) return;
    const activeId = getActiveAccount(accounts.state.getState())?.id;
    for (const request of requests) {
      const { route, accountId = activeId } = request;
      if (accountId !== activeId) {
        routes.removeRequest(request);
      } else if (navigator.getRootState().routeNames.includes(route.name)) {
        routes.removeRequest(request);
        navigator.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
      }
    }
  }, [accounts, navigator, requests, routes]);
}

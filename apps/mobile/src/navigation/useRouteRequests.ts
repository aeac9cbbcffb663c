import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getActiveAccount } from '../store/accounts-store';
import { useServices } from '../store/useServices';
import type { RouteParameters } from './routes';

/**
 * Opens the queued routes in `navigator`, which is null until it is ready. A route that needs an
 * open account stays queued until there is one. A request for another account is dropped.
 */
export function useRouteRequests(navigator: NavigationContainerRef<RouteParameters> | null): void {
  const { accounts, routes } = useServices();
  const requests = useStore(routes.queue);
  const account = useStore(accounts.state, getActiveAccount);
  const phase = useStore(accounts.state, (state) => state.phase);

  useEffect(() => {
    if (navigator === null) return;
    for (const request of requests) {
      const { route, accountId = account?.id } = request;
      if (accountId !== account?.id) {
        // While storage cannot be read, it is unknown whether the requested account exists.
        if (phase === 'loaded') routes.removeRequest(request);
      } else if (navigator.getRootState()?.routeNames.includes(route.name)) {
        routes.removeRequest(request);
        navigator.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
      }
    }
  }, [account, navigator, phase, requests, routes]);
}

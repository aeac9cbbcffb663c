import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getActiveAccount } from '../store/accounts-store';
import { useServices } from '../store/useServices';
import type { RouteParameters } from './routes';

/**
 * Opens the queued routes in `navigator`, which is null until it is ready. A route that needs an
 * open account stays queued until there is one. A request for a removed account is dropped.
 */
export function useRouteRequests(navigator: NavigationContainerRef<RouteParameters> | null): void {
  const { accounts, routes } = useServices();
  const requests = useStore(routes.queue);
  const state = useStore(accounts.state);

  useEffect(() => {
    // While storage cannot be read, it is unknown whether a requested account exists.
    if (navigator === null || state.phase !== 'loaded') return;
    const activeId = getActiveAccount(state)?.id;
    for (const request of requests) {
      // The remaining requests are for the next account's navigator.
      if (navigator.getCurrentRoute()?.name === 'SwitchAccount') return;

      const { route, accountId = activeId } = request;
      if (accountId !== activeId) {
        routes.removeRequest(request);
        if (!state.accounts.some(({ id }) => id === accountId)) continue;
        navigator.dispatch(
          CommonActions.reset({ routes: [{ name: 'SwitchAccount', params: request }] }),
        );
      } else if (route === undefined) {
        routes.removeRequest(request);
      } else if (navigator.getRootState()?.routeNames.includes(route.name)) {
        routes.removeRequest(request);
        navigator.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
      }
    }
  }, [navigator, requests, routes, state]);
}

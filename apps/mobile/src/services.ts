import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { RouteRequests } from './navigation/route-requests';
import type { Platform } from './platform/interfaces';
import { AccountsStore } from './store/accounts-store';
import { createNetworkStore, type NetworkState } from './store/network-store';
import { createQueryCache, watchChanges } from './store/query-cache';

/** The long-lived parts of the app. They also run without a screen, during a wake. */
export interface Services {
  readonly platform: Platform;
  readonly accounts: AccountsStore;
  readonly network: StoreApi<NetworkState>;
  readonly queryCache: QueryClient;
  readonly routes: RouteRequests;
}

/** Wires the services together and starts opening the accounts. Call it once. */
export function createServices(platform: Platform): Services {
  const accounts = new AccountsStore(platform);
  const queryCache = createQueryCache();
  const network = createNetworkStore(platform, accounts);
  const routes = new RouteRequests(accounts);
  accounts.watchClients((client) => watchChanges(queryCache, client));
  void accounts.loadAccounts();
  return { platform, accounts, network, queryCache, routes };
}

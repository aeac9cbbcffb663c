import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { persistPendingContact } from './navigation/pending-contact';
import { RouteRequests } from './navigation/route-requests';
import { handleWake } from './notifications/handle-wake';
import { Notifier } from './notifications/notifier';
import { PushCoordinator } from './notifications/push-coordinator';
import type { Platform } from './platform/interfaces';
import { AccountsStore } from './store/accounts-store';
import { AppearanceStore } from './store/appearance-store';
import { createNetworkStore, type NetworkState } from './store/network-store';
import { createQueryCache, watchChanges } from './store/query-cache';

/** The long-lived parts of the app. They also run without a screen, during a wake. */
export interface Services {
  readonly platform: Platform;
  readonly accounts: AccountsStore;
  readonly appearance: AppearanceStore;
  readonly network: StoreApi<NetworkState>;
  readonly notifier: Notifier;
  readonly push: PushCoordinator;
  readonly queryCache: QueryClient;
  readonly routes: RouteRequests;
}

/** Wires the services together and starts opening the accounts. Call it once. */
export function createServices(platform: Platform): Services {
  const accounts = new AccountsStore(platform);
  const queryCache = createQueryCache();
  const network = createNetworkStore(platform, accounts);
  const routes = new RouteRequests();
  const appearance = new AppearanceStore(platform);
  const notifier = new Notifier(platform, accounts);
  const push = new PushCoordinator(platform, accounts);
  platform.push.onWake((wake) => handleWake({ platform, accounts, notifier, push }, wake));
  accounts.watchClients((client) => watchChanges(queryCache, client));
  persistPendingContact(platform, accounts, routes);
  void accounts.loadAccounts();
  return { platform, accounts, appearance, network, notifier, push, queryCache, routes };
}

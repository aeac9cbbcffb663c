import { createStore, type StoreApi } from 'zustand';

import type { Platform } from '../platform/interfaces';
import { listClients, type AccountsStore } from './accounts-store';

export interface NetworkState {
  /** What the system reports. It chooses a banner's words, and never holds back a request. */
  readonly hasNetwork: boolean;
}

/** Keeps every account connected while the app is in the foreground. */
export function createNetworkStore(
  platform: Platform,
  accounts: AccountsStore,
): StoreApi<NetworkState> {
  const store = createStore<NetworkState>(() => ({ hasNetwork: true }));

  accounts.watchClients((client) => {
    client.setForeground(platform.lifecycle.isInForeground());
    return platform.lifecycle.onChange((isInForeground) => client.setForeground(isInForeground));
  });

  // Losing the network also triggers an attempt, whose failure shows the offline banner at once.
  platform.network.onChange((hasNetwork) => {
    store.setState({ hasNetwork });
    for (const client of listClients(accounts.state.getState())) client.retryNow();
  });

  return store;
}

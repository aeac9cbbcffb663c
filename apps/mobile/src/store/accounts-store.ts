import { AccountManager, type Client, type LocalAccount } from '@waxwing/client';
import { createStore, type StoreApi } from 'zustand';

import type { Platform } from '../platform/interfaces';

const ACTIVE_ACCOUNT_KEY = 'activeAccount';

export interface AccountsState {
  /** `failed`: storage could not be read, so it is unknown whether accounts exist. */
  readonly phase: 'loading' | 'failed' | 'loaded';
  readonly accounts: readonly LocalAccount[];
  readonly selectedId: string | null;
}

/** The selected account, or the first one if that has been removed. */
export function getActiveAccount({ accounts, selectedId }: AccountsState): LocalAccount | null {
  return accounts.find(({ id }) => id === selectedId) ?? accounts[0] ?? null;
}

export function listClients({ accounts }: AccountsState): Client[] {
  return accounts.flatMap((account) => (account.status === 'ready' ? [account.client] : []));
}

/** Whether opening the accounts again may succeed once the phone has been unlocked. */
export function isStorageLocked({ phase, accounts }: AccountsState): boolean {
  return phase === 'failed' || accounts.some(({ status }) => status === 'keychain_locked');
}

/** The accounts on this phone, and which of them is on screen. */
export class AccountsStore {
  readonly state: StoreApi<AccountsState> = createStore<AccountsState>(() => ({
    phase: 'loading',
    accounts: [],
    selectedId: null,
  }));
  readonly manager: AccountManager;

  constructor(private readonly platform: Platform) {
    this.manager = new AccountManager(platform, (accounts) => this.state.setState({ accounts }));
    platform.lifecycle.onChange((isInForeground) => {
      if (isInForeground && isStorageLocked(this.state.getState())) void this.loadAccounts();
    });
  }

  /** Opens the stored accounts, and tries again those that were unavailable. Never rejects. */
  async loadAccounts(): Promise<void> {
    try {
      const storedId = await this.platform.settingsStorage.getItem(ACTIVE_ACCOUNT_KEY);
      await this.manager.loadAccounts();
      this.state.setState(({ selectedId }) => ({
        phase: 'loaded',
        selectedId: selectedId ?? storedId,
      }));
    } catch {
      // Accounts that are already open keep working.
      this.state.setState(({ phase }) => ({ phase: phase === 'loaded' ? phase : 'failed' }));
    }
  }

  /** Switches at once. If a screen may hold unsaved text, use `RouteRequests.switchAccount`. */
  selectAccount(id: string): void {
    this.state.setState({ selectedId: id });
    this.platform.settingsStorage.setItem(ACTIVE_ACCOUNT_KEY, id).catch(this.platform.reportError);
  }

  /** Calls `attach` once for each client that opens, and its result when that client is removed. */
  watchClients(attach: (client: Client) => () => void): void {
    const detachByClient = new Map<Client, () => void>();
    this.state.subscribe((state) => {
      const clients = listClients(state);
      for (const [client, detach] of detachByClient) {
        if (clients.includes(client)) continue;
        detachByClient.delete(client);
        detach();
      }
      for (const client of clients) {
        if (!detachByClient.has(client)) detachByClient.set(client, attach(client));
      }
    });
  }
}

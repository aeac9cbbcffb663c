import { Mutex } from 'async-mutex';

import type { Platform } from '../platform/interfaces';
import { isStorageLocked, type AccountsStore } from '../store/accounts-store';
import { findPendingContact, type RouteRequests } from './route-requests';

/**
 * Stores a contact link while it waits for the first account, and queues it again at the next start.
 * The system may kill the app while the user is away asking for an invite.
 */
export function persistPendingContact(
  platform: Platform,
  accounts: AccountsStore,
  routes: RouteRequests,
): void {
  const { pendingContact } = accounts.manager;
  const mutex = new Mutex();
  /** Undefined until the keychain has been read. */
  let storedAddress: string | null | undefined;

  async function restoreRequest(): Promise<void> {
    storedAddress = await pendingContact.loadAddress();
    if (storedAddress !== null && findPendingContact(routes.queue.getState()) === null) {
      routes.openRoute({ name: 'NewChat', params: { input: storedAddress } });
    }
  }

  async function synchronizeStorage(): Promise<void> {
    const state = accounts.state.getState();
    if (state.phase === 'loading' || isStorageLocked(state)) return;
    if (storedAddress === undefined) await restoreRequest();

    const address = findPendingContact(routes.queue.getState());
    const opensAtOnce = address !== null && state.accounts.length > 0;
    if (address === storedAddress || opensAtOnce) return;
    await pendingContact.saveAddress(address);
    storedAddress = address;
  }

  function handleChange(): void {
    mutex.runExclusive(synchronizeStorage).catch(platform.reportError);
  }

  accounts.state.subscribe(handleChange);
  routes.queue.subscribe(handleChange);
}

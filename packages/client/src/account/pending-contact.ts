import type { SecureStorage } from '../platform/interfaces';

const PENDING_CONTACT_KEY = 'pendingContact';

/**
 * The address from a contact link that was opened before any account existed. It names someone whom
 * the user talks to, so it is stored in the keychain: settings are not encrypted.
 */
export class PendingContactStore {
  constructor(private readonly storage: SecureStorage) {}

  loadAddress(): Promise<string | null> {
    return this.storage.getItem(PENDING_CONTACT_KEY);
  }

  /** An `address` of null deletes the item. */
  saveAddress(address: string | null): Promise<void> {
    return address === null
      ? this.storage.removeItem(PENDING_CONTACT_KEY)
      : this.storage.setItem(PENDING_CONTACT_KEY, address);
  }
}

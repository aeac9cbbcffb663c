import { Client } from '../client';
import type { ClientPlatform } from '../platform/interfaces';
import { loadCredentials, type Credentials } from './credentials';

type UnavailableReason =
  /** The keychain could not be read. It may work later. */
  | 'keychain_locked'
  /** The keychain has no key for this account's database. */
  | 'key_missing'
  /** The key exists, but its database is missing, as after reinstalling on iOS. */
  | 'database_missing'
  | 'database_unreadable';

/** An account on this phone. `id` is local, and unrelated to the address. */
export type LocalAccount =
  | { readonly id: string; readonly status: 'ready'; readonly client: Client }
  | {
      readonly id: string;
      readonly status: UnavailableReason;
      /** Null if the key could not be read. */
      readonly address: string | null;
    };

/** Opens a stored account. Whatever fails, it creates no key and deletes nothing. */
export async function openAccount(platform: ClientPlatform, id: string): Promise<LocalAccount> {
  let credentials: Credentials | null;
  try {
    credentials = await loadCredentials(platform, id);
  } catch {
    return { id, status: 'keychain_locked', address: null };
  }
  if (credentials === null) return { id, status: 'key_missing', address: null };

  const { address } = credentials.identity;
  let client: Client | undefined;
  try {
    client = await Client.open(platform, id, credentials);
    if (await client.hasStoredAccount()) return { id, status: 'ready', client };
    await client.close();
    return { id, status: 'database_missing', address };
  } catch {
    await client?.close();
    return { id, status: 'database_unreadable', address };
  }
}

import { normalizeHost } from '@waxwing/protocol';
import { Mutex } from 'async-mutex';
import { ServerApi } from '../api/server-api';
import { fetchServerInfo } from '../api/server-info';
import { SignedRequester } from '../api/signed-requester';
import { Client } from '../client';
import { ClientError, hasErrorCode, type ClientErrorCode } from '../errors';
import type { ClientPlatform } from '../platform/interfaces';
import { parseDisplayName, parseOptionalInviteCode } from '../text-input';
import { AccountRegistry } from './account-registry';
import {
  createCredentials,
  deleteCredentials,
  generateLocalId,
  listCredentialIds,
  loadCredentials,
} from './credentials';
import { openAccount, type LocalAccount } from './open-account';
import { PendingContactStore } from './pending-contact';

/** Each proves that the server does not hold the key, because a repeated registration succeeds. */
const REFUSAL_CODES: readonly ClientErrorCode[] = [
  'registration_closed',
  'invite_required',
  'invite_invalid',
  'invite_expired',
  'invite_exhausted',
];

export interface NewAccount {
  /** Each field is as the user typed it. */
  readonly host: string;
  readonly displayName: string;
  readonly inviteCode?: string;
}

/** Owns the one `Client` of each account on this phone. The screens and a wake share them. */
export class AccountManager {
  readonly pendingContact: PendingContactStore;
  private readonly registry: AccountRegistry;
  /** Guards the registry and `accounts`. It is never held during a request. */
  private readonly mutex = new Mutex();
  /** Keeps two attempts from using one unconfirmed key at once. */
  private readonly registrationMutex = new Mutex();
  private accounts: readonly LocalAccount[] = [];

  /** `onChange` receives the new list whenever an account is opened, added or removed. */
  constructor(
    private readonly platform: ClientPlatform,
    private readonly onChange: (accounts: readonly LocalAccount[]) => void = () => undefined,
  ) {
    this.pendingContact = new PendingContactStore(platform.secureStorage);
    this.registry = new AccountRegistry(platform.settingsStorage);
  }

  /**
   * Opens every account that is not open yet, without connecting it. Rejects only if it cannot tell
   * whether accounts exist.
   */
  loadAccounts(): Promise<readonly LocalAccount[]> {
    return this.mutex.runExclusive(async () => {
      const accounts = await Promise.all(
        (await this.listStoredIds()).map((id) => {
          const account = this.accounts.find((candidate) => candidate.id === id);
          return account?.status === 'ready' ? account : openAccount(this.platform, id);
        }),
      );
      this.setAccounts(accounts);
      return accounts;
    });
  }

  /**
   * Checks that the host is a Waxwing server, then generates, stores and registers a key. After a
   * refusal nothing stays stored. If the result is unknown, the key is kept unlisted for the next
   * attempt on the same host.
   */
  async createAccount({
    host: typedHost,
    displayName,
    inviteCode: typedInviteCode = '',
  }: NewAccount): Promise<Client> {
    const host = normalizeHost(typedHost);
    if (host === null) throw new ClientError('invalid_host');
    const name = parseDisplayName(displayName);
    const inviteCode = parseOptionalInviteCode(typedInviteCode) ?? '';
    await fetchServerInfo(this.platform, host);

    return this.registrationMutex.runExclusive(async () => {
      const client = await this.mutex.runExclusive(() => this.openUnconfirmedAccount(host));
      const { id } = client;
      try {
        await client.account.setDisplayName(name);
        await client.account.registerAccount(inviteCode);
        await this.mutex.runExclusive(async () => {
          await this.registry.saveRecord({ id, phase: 'active' });
          this.setAccounts([...this.accounts, { id, status: 'ready', client }]);
        });
        return client;
      } catch (error) {
        await client.close();
        const isRefusal = hasErrorCode(error, ...REFUSAL_CODES);
        if (isRefusal) await this.mutex.runExclusive(() => this.wipeAccount(id));
        throw error;
      }
    });
  }

  /** Deletes the server's record of the account. Without the key there is nothing it can do. */
  async deleteServerAccount(id: string): Promise<void> {
    const credentials = await loadCredentials(this.platform, id);
    if (credentials === null) return;
    const requester = new SignedRequester(this.platform, credentials.identity);
    try {
      await new ServerApi(requester, this.platform.crypto).deleteAccount();
    } catch (error) {
      if (!hasErrorCode(error, 'account_unknown')) throw error;
    }
  }

  /** Deletes the account's keys and database from this phone. It cannot be undone. */
  removeLocalAccount(id: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.registry.saveRecord({ id, phase: 'removing' });
      const account = this.accounts.find((candidate) => candidate.id === id);
      this.setAccounts(this.accounts.filter((candidate) => candidate !== account));
      if (account?.status === 'ready') await account.client.close();
      await this.wipeAccount(id);
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const account of this.accounts) {
        if (account.status === 'ready') await account.client.close();
      }
      this.accounts = [];
    });
  }

  private setAccounts(accounts: readonly LocalAccount[]): void {
    this.accounts = accounts;
    this.onChange(accounts);
  }

  /** Completes interrupted removals. A key that the registry lacks still counts as an account. */
  private async listStoredIds(): Promise<string[]> {
    const records = await this.registry.listRecords();
    const activeIds = records.filter(({ phase }) => phase === 'active').map(({ id }) => id);
    try {
      const keychainIds = await listCredentialIds(this.platform);
      for (const { id, phase } of records) {
        if (phase === 'removing') await this.wipeAccount(id);
      }
      const unlistedIds = keychainIds.filter((id) => !records.some((record) => record.id === id));
      return [...activeIds, ...unlistedIds];
    } catch (error) {
      if (activeIds.length === 0) throw error;
      return activeIds;
    }
  }

  private async openUnconfirmedAccount(host: string): Promise<Client> {
    const { platform } = this;
    const records = await this.registry.listRecords();
    const id =
      records.find((record) => record.phase === 'registering' && record.host === host)?.id ??
      generateLocalId(platform);
    await this.registry.saveRecord({ id, phase: 'registering', host });
    let credentials = await loadCredentials(platform, id);
    if (credentials === null) {
      // A database whose key was lost could never be opened under the new key.
      await platform.databaseFiles.deleteDatabase(id);
      credentials = await createCredentials(platform, id, host);
    }
    return Client.open(platform, id, credentials);
  }

  private async wipeAccount(id: string): Promise<void> {
    await deleteCredentials(this.platform, id);
    await this.platform.databaseFiles.deleteDatabase(id);
    await this.registry.deleteRecord(id);
  }
}

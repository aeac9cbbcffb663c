import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  AccountManager,
  type Client,
  type ClientPlatform,
  type DatabaseFiles,
  type LocalAccount,
  type Message,
  type NewAccount,
  type SqlConnection,
  type SqlRow,
  type SqlValue,
} from '@waxwing/client';
import { encodeBase64 } from '@waxwing/protocol';

import type { PhoneImage } from '../demo/phone-image';
import { createNodePlatform, type NodePlatform } from './platform';
import { dumpDatabase } from './sql-dump';

export type Transports = Pick<ClientPlatform, 'http' | 'sockets' | 'clock'>;

/** Another phone, a client, or any other holder of an address. */
export interface Addressee {
  readonly address: string;
}

/** The shipping client without screens, with its databases in a temporary directory. */
export class HeadlessPhone {
  readonly directory = mkdtempSync(join(tmpdir(), 'waxwing-phone-'));
  readonly platform: NodePlatform;
  /** What the client passed to `reportError`. */
  readonly errors: unknown[] = [];
  manager!: AccountManager;
  accounts: readonly LocalAccount[] = [];
  /** The first account's address. It stays readable while the phone is stopped. */
  address = '';
  protected readonly openDatabases = new Map<
    string,
    { key: Uint8Array; connection: SqlConnection }
  >();

  constructor(transports: Transports) {
    const reportError = (error: unknown): void => void this.errors.push(error);
    const platform = createNodePlatform(this.directory, { ...transports, reportError });
    this.platform = { ...platform, databaseFiles: this.trackDatabases(platform.databaseFiles) };
  }

  /** The open accounts, oldest first. A restart replaces every `Client`. */
  get clients(): Client[] {
    return this.accounts.flatMap((account) => (account.status === 'ready' ? [account.client] : []));
  }

  /** The first account, which the shorthand methods below act on. */
  get client(): Client {
    const [client] = this.clients;
    if (!client) throw new Error('The phone has no open account.');
    return client;
  }

  /** Opens the stored accounts, as launching the app does. */
  async start({ isInForeground = true } = {}): Promise<void> {
    this.manager = new AccountManager(this.createRunPlatform(), (accounts) => {
      this.accounts = accounts;
    });
    await this.manager.loadAccounts();
    for (const client of this.clients) client.setForeground(isInForeground);
  }

  async stop(): Promise<void> {
    await this.manager.close();
    this.accounts = [];
  }

  async dispose(): Promise<void> {
    await this.stop();
    rmSync(this.directory, { recursive: true, force: true });
  }

  /** Registers an account and connects it. */
  async createAccount(account: NewAccount): Promise<Client> {
    const client = await this.manager.createAccount(account);
    this.address ||= client.address;
    client.setForeground(true);
    return client;
  }

  /** Runs SQL on the client's own connection. */
  queryDatabase(sql: string, ...parameters: SqlValue[]): Promise<SqlRow[]> {
    const database = this.openDatabases.get(this.client.id);
    if (!database) throw new Error(`The database ${this.client.id} is not open.`);
    return database.connection.execute(sql, parameters);
  }

  async findContactId({ address }: Addressee): Promise<number | null> {
    const [row] = await this.queryDatabase('SELECT id FROM contacts WHERE address = ?', address);
    return row ? Number(row.id) : null;
  }

  async getContactId(peer: Addressee): Promise<number> {
    const contactId = await this.findContactId(peer);
    if (contactId === null) throw new Error(`${peer.address} is not a contact of ${this.address}.`);
    return contactId;
  }

  /** Opens the chat if `peer` is not yet a contact, and returns the queued message's sequence. */
  async sendText(peer: Addressee, text: string, replyToSequence?: number): Promise<number> {
    const contactId =
      (await this.findContactId(peer)) ?? (await this.client.peers.openChat(peer.address));
    return this.client.messages.sendMessage(contactId, text, replyToSequence);
  }

  async acceptRequest(peer: Addressee): Promise<void> {
    await this.client.requests.acceptRequest(await this.getContactId(peer));
  }

  /**
   * The whole conversation, oldest first. Empty if `peer` is not a contact. The first of a run of
   * unreadable messages stands for each of them.
   */
  async listMessages(peer: Addressee): Promise<Message[]> {
    const contactId = await this.findContactId(peer);
    if (contactId === null) return [];
    const range = { anchorSequence: 0, olderCount: 0, newerCount: Number.MAX_SAFE_INTEGER };
    const { entries } = await this.client.messages.readWindow(contactId, range);
    return entries.flatMap((entry) => Array<Message>(entry.runLength).fill(entry));
  }

  async listBodies(peer: Addressee): Promise<string[]> {
    return (await this.listMessages(peer)).map(({ body }) => body);
  }

  /** Stops the phone, because two devices must never use one account, and copies its storage. */
  async exportImage(): Promise<PhoneImage> {
    const databaseKeys = [...this.openDatabases].map(([name, { key }]) => ({ name, key }));
    await this.stop();
    const databases = [];
    for (const { name, key } of databaseKeys) {
      const connection = await this.platform.databaseFiles.openDatabase(name, key);
      databases.push({ name, key: encodeBase64(key), statements: await dumpDatabase(connection) });
      await connection.close();
    }
    return {
      id: randomUUID(),
      secureItems: Object.fromEntries(this.platform.secureStorage.items),
      settingsItems: Object.fromEntries(this.platform.settingsStorage.items),
      databases,
    };
  }

  /** The platform for one run of the app, from `start` to `stop`. */
  protected createRunPlatform(): ClientPlatform {
    return this.platform;
  }

  private trackDatabases(files: DatabaseFiles): DatabaseFiles {
    return {
      deleteDatabase: (name) => files.deleteDatabase(name),
      openDatabase: async (name, key) => {
        const { execute, close } = await files.openDatabase(name, key);
        const connection: SqlConnection = {
          execute,
          close: () => {
            this.openDatabases.delete(name);
            return close();
          },
        };
        this.openDatabases.set(name, { key, connection });
        return connection;
      },
    };
  }
}

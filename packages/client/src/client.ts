import mitt from 'mitt';
import { AccountService } from './account/account-service';
import { hasAccountRow } from './account/account-table';
import type { Credentials } from './account/credentials';
import { AdminService } from './admin/admin-service';
import { ServerApi } from './api/server-api';
import { SignedRequester } from './api/signed-requester';
import { ChatService } from './chats/chat-service';
import { Synchronizer } from './connection/synchronizer';
import { BlockService } from './contacts/block-service';
import { ContactService } from './contacts/contact-service';
import { PeerService } from './contacts/peer-service';
import { RequestService } from './contacts/request-service';
import type { ClientContext, ClientEvents, ConnectionState } from './context';
import { Inbox } from './inbox/inbox';
import { MessageService } from './messages/message-service';
import { Outbox } from './outbox/outbox';
import type { ClientPlatform, Unsubscribe } from './platform/interfaces';
import { PushSubscriptionService } from './push/push-subscription-service';
import { Scheduler } from './scheduler';
import { SearchService } from './search/search-service';
import { Database } from './storage/database';

/** One account's messenger. `AccountManager` creates it. Its parts are wired together here. */
export class Client {
  readonly address: string;
  readonly account: AccountService;
  readonly admin: AdminService;
  readonly blocks: BlockService;
  readonly chats: ChatService;
  readonly contacts: ContactService;
  readonly messages: MessageService;
  readonly peers: PeerService;
  readonly push: PushSubscriptionService;
  readonly requests: RequestService;
  readonly search: SearchService;
  private readonly outbox: Outbox;
  private readonly synchronizer: Synchronizer;

  private constructor(
    /** The account's local id. */
    readonly id: string,
    private readonly context: ClientContext,
  ) {
    this.address = context.identity.address;
    this.outbox = new Outbox(context);
    this.synchronizer = new Synchronizer(context, new Inbox(context, this.outbox), this.outbox);
    this.account = new AccountService(context);
    this.admin = new AdminService(context, this.account);
    this.blocks = new BlockService(context, this.synchronizer);
    this.chats = new ChatService(context);
    this.contacts = new ContactService(context);
    this.messages = new MessageService(context, this.outbox);
    this.peers = new PeerService(context, this.outbox);
    this.push = new PushSubscriptionService(context);
    this.requests = new RequestService(context, this.outbox);
    this.search = new SearchService(context);
  }

  /** Opens and migrates the database. Nothing connects until `setForeground(true)`. */
  static async open(
    platform: ClientPlatform,
    id: string,
    { identity, databaseKey }: Credentials,
  ): Promise<Client> {
    const events = mitt<ClientEvents>();
    const connection = await platform.databaseFiles.openDatabase(id, databaseKey);
    const database = new Database(connection, (change) => events.emit('change', change));
    try {
      await database.migrateSchema();
    } catch (error) {
      await database.close();
      throw error;
    }
    const api = new ServerApi(new SignedRequester(platform, identity), platform.crypto);
    const scheduler = new Scheduler(platform);
    return new Client(id, { platform, identity, database, api, scheduler, events });
  }

  get connectionState(): ConnectionState {
    return this.synchronizer.connectionState;
  }

  addListener<Name extends keyof ClientEvents>(
    name: Name,
    listener: (event: ClientEvents[Name]) => void,
  ): Unsubscribe {
    this.context.events.on(name, listener);
    return () => this.context.events.off(name, listener);
  }

  /** False for a database that was just created. */
  hasStoredAccount(): Promise<boolean> {
    return this.context.database.runQueries(hasAccountRow);
  }

  /** In the foreground, the client keeps a socket open, polls, and resumes the outbox. */
  setForeground(isInForeground: boolean): void {
    this.synchronizer.setForeground(isInForeground);
    if (isInForeground) this.context.scheduler.runInBackground(this.outbox.sendAllWhenDue());
  }

  /** Reconnects and retries the outbox at once. Call it when the network may have returned. */
  retryNow(): void {
    this.synchronizer.reconnectNow();
    this.context.scheduler.runInBackground(this.outbox.sendAllNow());
  }

  /** One whole exchange without a socket, as a wake needs: receives, then sends what is due. */
  async synchronizeOnce(): Promise<void> {
    try {
      await this.synchronizer.synchronizeAccount();
    } finally {
      await this.outbox.sendAllWhenDue();
    }
  }

  /** Ends all activity. Work in progress is safe to abandon, as it is when the app is killed. */
  async close(): Promise<void> {
    const { api, database, events, scheduler } = this.context;
    events.all.clear();
    scheduler.close();
    api.requester.close();
    this.synchronizer.close();
    await database.close();
  }
}

import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Clock, NewAccount } from '@waxwing/client';

import { type Addressee, HeadlessPhone } from '../../dev/node/headless-phone';
import type { InMemoryNetwork, NetworkConnection } from '../stand-in';
import { AppRun, type Operation } from './app-run';
import { OffsetClock, flushMicrotasks } from './fake-clock';

/** The contents of a phone's database files, by file name. */
export type DatabaseSnapshot = Map<string, Uint8Array>;

/** A phone on the in-memory network. Its actions resolve once all resulting work has settled. */
export class TestPhone extends HeadlessPhone {
  readonly connection: NetworkConnection;
  readonly clock: OffsetClock;
  /** The contact id of each `incomingMessage` event, which the app turns into a notification. */
  readonly announcedContactIds: number[] = [];
  /** Runs before each operation on storage or HTTP. It may throw, or call `kill`. */
  beforeOperation?: (operation: Operation) => void;
  private run?: AppRun;

  constructor(network: InMemoryNetwork, sharedClock: Clock) {
    const connection = network.createConnection();
    const clock = new OffsetClock(sharedClock);
    super({ http: connection, sockets: connection, clock });
    this.connection = connection;
    this.clock = clock;
  }

  get isRunning() {
    return this.run?.isKilled === false;
  }

  /** In the background nothing connects, until a test calls `client.synchronizeOnce`. */
  override async start({ isInForeground = true } = {}) {
    await super.start({ isInForeground: false });
    for (const client of this.clients) {
      client.addListener('incomingMessage', this.recordAnnouncement);
      client.setForeground(isInForeground);
    }
    await flushMicrotasks();
  }

  /** Ends the process at once, wherever it is. Promises of that run never settle. */
  kill() {
    this.run?.kill();
    this.accounts = [];
  }

  override async stop() {
    this.kill();
    await flushMicrotasks();
  }

  async restart(options?: { isInForeground?: boolean }) {
    await this.stop();
    await this.start(options);
  }

  goOffline() {
    this.connection.goOffline();
    return flushMicrotasks();
  }

  /** Also tells the clients, as the app does when the system reports a network. */
  goOnline() {
    this.connection.goOnline();
    for (const client of this.clients) client.retryNow();
    return flushMicrotasks();
  }

  override async createAccount(account: NewAccount) {
    const client = await super.createAccount(account);
    client.addListener('incomingMessage', this.recordAnnouncement);
    await flushMicrotasks();
    return client;
  }

  override async sendText(peer: Addressee, text: string, replyToSequence?: number) {
    const sequence = await super.sendText(peer, text, replyToSequence);
    await flushMicrotasks();
    return sequence;
  }

  override async acceptRequest(peer: Addressee) {
    await super.acceptRequest(peer);
    await flushMicrotasks();
  }

  /** Copies the files as they are, so call it when work has settled. */
  takeDatabaseSnapshot(): DatabaseSnapshot {
    const names = readdirSync(this.directory).filter((name) => !name.endsWith('-shm'));
    return new Map(names.map((name) => [name, readFileSync(join(this.directory, name))]));
  }

  /** Kills the app, replaces its database files, and starts it again. The keychain stays. */
  async restoreDatabaseSnapshot(snapshot: DatabaseSnapshot) {
    await this.stop();
    this.writeDatabaseFiles(snapshot);
    await this.start();
  }

  protected writeDatabaseFiles(snapshot: DatabaseSnapshot) {
    rmSync(this.directory, { recursive: true });
    mkdirSync(this.directory);
    for (const [name, contents] of snapshot) writeFileSync(join(this.directory, name), contents);
  }

  protected override createRunPlatform() {
    this.run = new AppRun(this.platform, (operation) => this.beforeOperation?.(operation));
    return this.run.platform;
  }

  private readonly recordAnnouncement = ({ contactId }: { contactId: number }) => {
    this.announcedContactIds.push(contactId);
  };
}

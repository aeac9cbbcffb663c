import {
  type Client,
  ClientError,
  type ClientPlatform,
  type Clock,
  type SocketHandlers,
  type SqlConnection,
} from '@waxwing/client';

import { waitForDuration } from '../support/fake-clock';
import { TestPhone } from '../support/test-phone';
import type { AccountTemplate } from './account-templates';
import { createSeededCrypto } from './random';
import { EMPTY_STATE, SELECT_STORED_STATE } from './stored-state';
import type { World } from './world';

const WRITE_STATEMENT = /^(INSERT|UPDATE|DELETE|REPLACE|COMMIT)/;
const WRITE_FAILURE_PROBABILITY = 0.3;
const MAX_STATEMENT_DELAY_MS = 300;

class DiskFullError extends Error {}

/** The shipping client on a device that can be slow, run out of space, or be killed. */
export class SimulatedPhone extends TestPhone {
  readonly name: string;
  /** As of the last commit. It stays readable while the app is not running. */
  state = EMPTY_STATE;
  /** Every incoming message that this database has shown, deleted ones included. */
  shownIds = new Set<string>();
  isDiskFull = false;
  /** The app is killed before this many further SQL statements and requests have started. */
  operationCountUntilKill = Infinity;
  private stateJson = '';

  constructor(
    private readonly world: World,
    template: AccountTemplate,
  ) {
    super(world.network, world.clock);
    this.name = template.name;
    this.address = template.address;
    for (const [key, value] of template.secureItems) {
      this.platform.secureStorage.items.set(key, value);
    }
    for (const [key, value] of template.settingsItems) {
      this.platform.settingsStorage.items.set(key, value);
    }
    this.writeDatabaseFiles(template.files);
    this.beforeOperation = ({ kind, description }) => {
      if (--this.operationCountUntilKill > 0) return;
      this.operationCountUntilKill = Infinity;
      world.journal.recordEvent(
        `fault.kill_before_${kind}`,
        `${this.name} ${description.slice(0, 60)}`,
      );
      this.kill();
    };
  }

  get isReady() {
    return this.clients.length > 0;
  }

  get unexpectedErrors() {
    return this.errors.filter((error) => !(error instanceof DiskFullError));
  }

  /** Starts a user's action, and does not wait for it: after a kill it never settles. */
  startAction(action: (client: Client) => Promise<unknown>) {
    action(this.client).catch((error: unknown) => {
      if (!(error instanceof ClientError)) this.errors.push(error);
    });
  }

  /** Returns a function that rolls the database back to now, and restarts the app. */
  createBackup() {
    const { state, stateJson } = this;
    const shownIds = [...this.shownIds];
    const files = this.takeDatabaseSnapshot();
    return async () => {
      await this.stop();
      Object.assign(this, { state, stateJson, shownIds: new Set(shownIds) });
      this.writeDatabaseFiles(files);
      void this.start();
    };
  }

  protected override createRunPlatform(): ClientPlatform {
    const platform = super.createRunPlatform();
    const { clock, databaseFiles, sockets } = platform;
    return {
      ...platform,
      crypto: createSeededCrypto(this.world.random),
      databaseFiles: {
        ...databaseFiles,
        openDatabase: async (name, key) =>
          this.wrapConnection(name, await databaseFiles.openDatabase(name, key), clock),
      },
      sockets: {
        openSocket: (url, handlers) => sockets.openSocket(url, this.delayEvents(handlers, clock)),
      },
    };
  }

  /** Delays a socket's events and keeps their order, as TCP does. */
  private delayEvents(handlers: SocketHandlers, clock: Clock): SocketHandlers {
    let queue = Promise.resolve();
    const enqueue = (handle: () => void) => {
      const latencyMs = this.world.drawLatency();
      const arrival = latencyMs > 0 ? waitForDuration(clock, latencyMs) : undefined;
      queue = queue.then(() => arrival).then(handle);
    };
    return {
      onOpen: () => enqueue(handlers.onOpen),
      onText: (text) => enqueue(() => handlers.onText(text)),
      onClose: () => enqueue(handlers.onClose),
    };
  }

  private wrapConnection(name: string, connection: SqlConnection, clock: Clock): SqlConnection {
    const { random, journal, rates } = this.world;
    return {
      close: connection.close,
      execute: async (sql, parameters) => {
        // A phone's driver is asynchronous, so events and taps can arrive inside a transaction.
        if (random.drawBoolean(rates.slowStatement)) {
          await waitForDuration(clock, random.drawInteger(MAX_STATEMENT_DELAY_MS));
        }
        const canFail = this.isDiskFull && WRITE_STATEMENT.test(sql);
        if (canFail && random.drawBoolean(WRITE_FAILURE_PROBABILITY)) {
          journal.recordEvent('fault.disk_full', `${this.name} ${sql.slice(0, 40)}`);
          throw new DiskFullError('database or disk is full');
        }
        // The driver has run the statement on return, so no kill comes before the observation.
        const result = connection.execute(sql, parameters);
        if (sql === 'COMMIT') await this.observeCommit(name);
        return result;
      },
    };
  }

  private async observeCommit(databaseName: string) {
    const database = this.openDatabases.get(databaseName);
    if (!database) return;
    const [row] = await database.connection.execute(SELECT_STORED_STATE);
    if (row!.json === this.stateJson) return;
    const previousState = this.state;
    this.stateJson = String(row!.json);
    this.state = JSON.parse(this.stateJson);
    this.world.oracle.checkCommit(this, previousState);
  }
}

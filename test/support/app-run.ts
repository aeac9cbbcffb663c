import type { ClientPlatform, KeyValueStorage, SqlConnection } from '@waxwing/client';

export interface Operation {
  kind: 'sql' | 'file' | 'http' | 'keychain' | 'settings';
  /** The SQL text, the request's method and URL, or the name of the method. */
  description: string;
}

/**
 * One run of the app's process. After `kill`, the code that runs on `platform` never continues:
 * its pending and later operations do not settle, and its timers and sockets deliver no event.
 */
export class AppRun {
  readonly platform: ClientPlatform;
  isKilled = false;
  private readonly releases = new Set<() => void>();

  /** `beforeOperation` may throw to make the operation fail, or kill the run to prevent it. */
  constructor(
    base: ClientPlatform,
    private readonly beforeOperation: (operation: Operation) => void,
  ) {
    const { secureStorage, databaseFiles } = base;
    this.platform = {
      ...base,
      secureStorage: {
        ...this.wrapStorage('keychain', secureStorage),
        listKeys: () => this.runOperation('keychain', 'listKeys', () => secureStorage.listKeys()),
      },
      settingsStorage: this.wrapStorage('settings', base.settingsStorage),
      databaseFiles: {
        openDatabase: (name, key) =>
          this.runOperation('file', 'openDatabase', async () =>
            this.wrapConnection(await databaseFiles.openDatabase(name, key)),
          ),
        deleteDatabase: (name) =>
          this.runOperation('file', 'deleteDatabase', () => databaseFiles.deleteDatabase(name)),
      },
      http: {
        sendRequest: (request) =>
          this.runOperation('http', `${request.method} ${request.url}`, () =>
            base.http.sendRequest(request),
          ),
      },
      sockets: {
        openSocket: (url, handlers) => {
          if (this.isKilled) return { sendText: () => undefined, close: () => undefined };
          const socket = base.sockets.openSocket(url, {
            onOpen: () => this.isKilled || handlers.onOpen(),
            onText: (text) => this.isKilled || handlers.onText(text),
            onClose: () => this.isKilled || handlers.onClose(),
          });
          this.releases.add(() => socket.close());
          return socket;
        },
      },
      clock: {
        getTime: () => base.clock.getTime(),
        setTimer: (callback, delayMs) =>
          base.clock.setTimer(() => this.isKilled || callback(), delayMs),
      },
    };
  }

  /** Closing a database rolls its open transaction back, as the next launch would. */
  kill() {
    this.isKilled = true;
    for (const release of this.releases) release();
    this.releases.clear();
  }

  private runOperation<Result>(
    kind: Operation['kind'],
    description: string,
    operation: () => Promise<Result>,
  ) {
    return new Promise<Result>((resolve, reject) => {
      if (!this.isKilled) this.beforeOperation({ kind, description });
      if (this.isKilled) return;
      operation().then(
        (result) => this.isKilled || resolve(result),
        (error) => this.isKilled || reject(error),
      );
    });
  }

  private wrapStorage(kind: Operation['kind'], storage: KeyValueStorage): KeyValueStorage {
    return {
      getItem: (key) => this.runOperation(kind, 'getItem', () => storage.getItem(key)),
      setItem: (key, value) =>
        this.runOperation(kind, 'setItem', () => storage.setItem(key, value)),
      removeItem: (key) => this.runOperation(kind, 'removeItem', () => storage.removeItem(key)),
    };
  }

  private wrapConnection(connection: SqlConnection): SqlConnection {
    const release = () => void connection.close();
    if (this.isKilled) release();
    else this.releases.add(release);
    return {
      execute: (sql, parameters) =>
        this.runOperation('sql', sql, () =>
          // No test simulates a power loss, and fsync would dominate the run time.
          connection.execute(sql.replace(/^(PRAGMA synchronous).*/, '$1 = OFF'), parameters),
        ),
      close: () =>
        this.runOperation('file', 'close', () => {
          this.releases.delete(release);
          return connection.close();
        }),
    };
  }
}

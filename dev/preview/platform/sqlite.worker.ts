import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@waxwing/client';
import { expose } from 'comlink';

/** Long enough for the worker of a page that is reloading to release its lock. */
const LOCK_TIMEOUT_MS = 3000;
/** Free pool slots for a new database, its journal and temporary files. */
const SPARE_FILE_COUNT = 8;

// SQLite warns at start-up about a file system driver that this worker does not use.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let pool: SAHPoolUtil;
const connections = new Map<number, Database>();
let nextConnectionId = 0;

/** Holds the lock `name` for this worker's lifetime. Resolves to false on a timeout. */
function acquireLock(name: string): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

const sqliteWorker = {
  /** Resolves to false if another tab has the pool open. */
  async openPool(name: string): Promise<boolean> {
    if (!(await acquireLock(name))) return false;
    const sqlite = await initializeSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ name });
    return true;
  },

  async openDatabase(name: string): Promise<number> {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
    connections.set(nextConnectionId, new pool.OpfsSAHPoolDb(`/${name}`));
    return nextConnectionId++;
  },

  executeSql(connectionId: number, sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const database = connections.get(connectionId);
    if (database === undefined) throw new Error(`Connection ${connectionId} is closed.`);
    return database.exec(sql, {
      bind: [...parameters],
      rowMode: 'object',
      returnValue: 'resultRows',
    }) as SqlRow[];
  },

  closeDatabase(connectionId: number): void {
    connections.get(connectionId)?.close();
    connections.delete(connectionId);
  },

  deleteDatabase(name: string): void {
    for (const suffix of ['', '-journal', '-wal']) pool.unlink(`/${name}${suffix}`);
  },

  listDatabases(): string[] {
    return pool
      .getFileNames()
      .map((path) => path.slice(1))
      .filter((name) => !/-(journal|wal)$/.test(name));
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);

import type { DatabaseFiles } from '@waxwing/client';
import { wrap } from 'comlink';

import type { SqliteWorker } from './sqlite.worker';

export interface PreviewDatabaseFiles extends DatabaseFiles {
  listDatabases(): Promise<string[]>;
}

/**
 * SQLite in the browser's private file system. It has no SQLCipher, so keys are ignored.
 * Resolves to null if another tab has `poolName` open.
 */
export async function openDatabaseFiles(poolName: string): Promise<PreviewDatabaseFiles | null> {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqlite.worker.ts', import.meta.url), { type: 'module' }),
  );
  if (!(await worker.openPool(poolName))) return null;
  return {
    async openDatabase(name) {
      const connectionId = await worker.openDatabase(name);
      return {
        execute: (sql, parameters = []) => worker.executeSql(connectionId, sql, parameters),
        close: () => worker.closeDatabase(connectionId),
      };
    },
    deleteDatabase: (name) => worker.deleteDatabase(name),
    listDatabases: () => worker.listDatabases(),
  };
}

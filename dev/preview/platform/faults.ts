import type { KeyValueStorage } from '@waxwing/client';

import type { PreviewDatabaseFiles } from './database-files';

const STALL_POLL_INTERVAL_MS = 50;

/** While `stalled`, an operation waits for the next state. While `failing`, it rejects. */
export type StorageState = 'working' | 'stalled' | 'failing';

async function runInState<Result>(
  getState: () => StorageState,
  operation: () => Promise<Result>,
): Promise<Result> {
  while (getState() === 'stalled') {
    await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
  }
  if (getState() === 'failing') throw new Error('Injected fault: the storage state is "failing".');
  return operation();
}

/** Makes every SQL statement follow `getState`. */
export function addDatabaseFaults(
  files: PreviewDatabaseFiles,
  getState: () => StorageState,
): PreviewDatabaseFiles {
  return {
    ...files,
    async openDatabase(...parameters) {
      const connection = await files.openDatabase(...parameters);
      return {
        ...connection,
        execute: (...statement) => runInState(getState, () => connection.execute(...statement)),
      };
    },
  };
}

/** Makes every read of `storage` follow `getState`. */
export function addStorageFaults(
  storage: KeyValueStorage,
  getState: () => StorageState,
): KeyValueStorage {
  return { ...storage, getItem: (key) => runInState(getState, () => storage.getItem(key)) };
}

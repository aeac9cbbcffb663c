import { Buffer } from 'node:buffer';
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { Database } from '@signalapp/sqlcipher';
import type { DatabaseFiles, SqlConnection, SqlRow, SqlValue } from '@waxwing/client';

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** The driver returns BLOBs as `Buffer`, whose methods differ from the phone's `Uint8Array`. */
function convertBlobs(row: SqlRow): SqlRow {
  for (const [column, value] of Object.entries(row)) {
    if (Buffer.isBuffer(value)) {
      row[column] = new Uint8Array(value);
    }
  }
  return row;
}

/** The driver treats `?1` as a parameter with the name `1`. */
function convertParameters(sql: string, parameters: readonly SqlValue[]): object {
  return /\?\d/.test(sql)
    ? Object.fromEntries(parameters.map((value, index) => [index + 1, value]))
    : parameters;
}

function openConnection(path: string, key: Uint8Array, cacheStatements: boolean): SqlConnection {
  const database = new Database(path, { cacheStatements });
  database.pragma(`key = "x'${Buffer.from(key).toString('hex')}'"`);
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare(sql);
      const rows = statement.all(convertParameters(sql, parameters) as never) as SqlRow[];
      if (!cacheStatements) statement.close();
      return rows.map(convertBlobs);
    },
    async close() {
      database.close();
    },
  };
}

/**
 * SQLCipher databases as files in `directory`. Every operation completes synchronously, so that
 * callers wait for microtasks only.
 */
export function createSqlCipherFiles(
  directory: string,
  { cacheStatements = true } = {},
): DatabaseFiles {
  mkdirSync(directory, { recursive: true });
  return {
    async openDatabase(name, key) {
      return openConnection(join(directory, name), key, cacheStatements);
    },
    async deleteDatabase(name) {
      for (const suffix of FILE_SUFFIXES) {
        rmSync(join(directory, name + suffix), { force: true });
      }
    },
  };
}

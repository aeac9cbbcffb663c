import { isSQLCipher, open, type Scalar } from '@op-engineering/op-sqlite';
import type { DatabaseFiles, SqlRow, SqlValue } from '@waxwing/client';
import { encodeHex } from '@waxwing/protocol';
import { Platform } from 'react-native';

/**
 * Relative to op-sqlite's base directory: Library on iOS, where AppDelegate.swift excludes this
 * subdirectory from backups, and the app's database directory on Android.
 */
const LOCATION = Platform.OS === 'ios' ? 'Application Support' : '';

/** op-sqlite returns a BLOB as an ArrayBuffer, and otherwise only strings, numbers and null. */
function convertRow(row: Record<string, Scalar>): SqlRow {
  const converted: SqlRow = {};
  for (const [column, value] of Object.entries(row)) {
    converted[column] = value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqlValue);
  }
  return converted;
}

export const databaseFiles: DatabaseFiles = {
  async openDatabase(name, key) {
    // A build without SQLCipher ignores the key and writes plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without "sqlcipher": true');

    // SQLCipher uses a key in this notation as it is, without PBKDF2.
    const database = open({ name, location: LOCATION, encryptionKey: `x'${encodeHex(key)}'` });
    return {
      async execute(sql, parameters = []) {
        const { rows } = await database.execute(sql, [...parameters]);
        return rows.map(convertRow);
      },
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(name) {
    // op-sqlite deletes only through a connection. Opening reads no page, so it needs no key.
    open({ name, location: LOCATION }).delete();
  },
};

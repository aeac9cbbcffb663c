import type { CryptoPrimitives, KeyPair, PublicPrekey } from '@waxwing/protocol';
import { DAY_MS } from '../durations';
import type { Queries, Transaction } from '../storage/database';

/** Longer than the 90 days for which a server keeps an envelope that names the key. */
const RETIRED_PREKEY_LIFETIME_MS = 120 * DAY_MS;

export const ONE_TIME_PREKEY_BATCH_SIZE = 100;

export interface CurrentSignedPrekey extends PublicPrekey {
  readonly createdAt: number;
}

export function findSignedPrekey(queries: Queries, id: number): Promise<KeyPair | null> {
  return queries.findRow<KeyPair>(
    'SELECT private_key AS privateKey, public_key AS publicKey FROM signed_prekeys WHERE id = ?',
    id,
  );
}

export function findCurrentSignedPrekey(queries: Queries): Promise<CurrentSignedPrekey | null> {
  return queries.findRow<CurrentSignedPrekey>(
    `SELECT id, public_key AS publicKey, created_at AS createdAt
     FROM signed_prekeys ORDER BY id DESC LIMIT 1`,
  );
}

export async function createSignedPrekey(
  crypto: CryptoPrimitives,
  transaction: Transaction,
  id: number,
  now: number,
): Promise<PublicPrekey> {
  const { privateKey, publicKey } = crypto.generateX25519KeyPair();
  await transaction.runStatement(
    'INSERT INTO signed_prekeys (id, private_key, public_key, created_at) VALUES (?, ?, ?, ?)',
    id,
    privateKey,
    publicKey,
    now,
  );
  return { id, publicKey };
}

export async function findOneTimePrivateKey(
  queries: Queries,
  id: number,
): Promise<Uint8Array | null> {
  const sql = 'SELECT private_key AS privateKey FROM one_time_prekeys WHERE id = ?';
  return (await queries.findRow<{ privateKey: Uint8Array }>(sql, id))?.privateKey ?? null;
}

export function deleteOneTimePrekey(transaction: Transaction, id: number): Promise<void> {
  return transaction.runStatement('DELETE FROM one_time_prekeys WHERE id = ?', id);
}

/**
 * Returns a batch of stored one-time prekeys with ids above `highestServerId`. The batch of an
 * upload that failed is used again, so that retries do not accumulate keys.
 */
export async function prepareOneTimePrekeys(
  crypto: CryptoPrimitives,
  transaction: Transaction,
  highestServerId: number,
): Promise<PublicPrekey[]> {
  const prekeys = await transaction.getRows<PublicPrekey>(
    `SELECT id, public_key AS publicKey FROM one_time_prekeys
     WHERE NOT is_uploaded AND id > ? ORDER BY id`,
    highestServerId,
  );
  if (prekeys.length > 0) return prekeys;

  const { lastId } = await transaction.getRow<{ lastId: number }>(
    `UPDATE account
     SET highest_one_time_prekey_id = max(highest_one_time_prekey_id, ?) + ?
     RETURNING highest_one_time_prekey_id AS lastId`,
    highestServerId,
    ONE_TIME_PREKEY_BATCH_SIZE,
  );
  for (let id = lastId - ONE_TIME_PREKEY_BATCH_SIZE + 1; id <= lastId; id++) {
    const { privateKey, publicKey } = crypto.generateX25519KeyPair();
    const sql = 'INSERT INTO one_time_prekeys (id, private_key, public_key) VALUES (?, ?, ?)';
    await transaction.runStatement(sql, id, privateKey, publicKey);
    prekeys.push({ id, publicKey });
  }
  return prekeys;
}

/**
 * Records that the server now holds the current signed prekey and, at most, the newest
 * `publishedCount` one-time prekeys. Retires the others, and deletes those retired long ago.
 */
export async function recordPrekeyUpload(
  transaction: Transaction,
  publishedCount: number,
  now: number,
): Promise<void> {
  await transaction.runStatement('UPDATE one_time_prekeys SET is_uploaded = 1');
  for (const [table, keptCount] of [
    ['signed_prekeys', 1],
    ['one_time_prekeys', publishedCount],
  ] as const) {
    await transaction.runStatement(
      `UPDATE ${table} SET retired_at = ?
       WHERE retired_at IS NULL AND id NOT IN (SELECT id FROM ${table} ORDER BY id DESC LIMIT ?)`,
      now,
      keptCount,
    );
    const deletionTime = now - RETIRED_PREKEY_LIFETIME_MS;
    await transaction.runStatement(`DELETE FROM ${table} WHERE retired_at < ?`, deletionTime);
  }
}

import type { Queries, Transaction } from '../storage/database';

/** The contacts that share this contact's key, on any host, itself included. */
export async function listContactIdsWithSameKey(
  queries: Queries,
  contactId: number,
): Promise<number[]> {
  const rows = await queries.getRows<{ id: number }>(
    'SELECT id FROM contacts WHERE account_id = (SELECT account_id FROM contacts WHERE id = ?)',
    contactId,
  );
  return rows.map(({ id }) => id);
}

/** The contact through which `accountId` was blocked, or null if it is not blocked. */
export async function findBlockedContactId(
  queries: Queries,
  accountId: string,
): Promise<number | null> {
  const sql = 'SELECT contact_id AS id FROM blocks WHERE account_id = ?';
  return (await queries.findRow<{ id: number }>(sql, accountId))?.id ?? null;
}

export async function markSameKeyContactsChanged(
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  for (const id of await listContactIdsWithSameKey(transaction, contactId)) {
    transaction.markContactChanged(id);
  }
}

export async function listPendingUnblockIds(queries: Queries): Promise<number[]> {
  const sql = 'SELECT id FROM blocks WHERE is_unblock_pending';
  return (await queries.getRows<{ id: number }>(sql)).map(({ id }) => id);
}

/** Blocking again gives the block a new id, so an id that is out of date deletes nothing. */
export async function deleteBlocks(transaction: Transaction, blockIds: number[]): Promise<void> {
  const rows = await transaction.getRows<{ contactId: number }>(
    `DELETE FROM blocks WHERE id IN (SELECT value FROM json_each(?))
     RETURNING contact_id AS contactId`,
    JSON.stringify(blockIds),
  );
  for (const { contactId } of rows) await markSameKeyContactsChanged(transaction, contactId);
}

import type { SqlValue } from '../platform/interfaces';
import type { Transaction } from '../storage/database';
import { buildSearchTokens } from './tokens';

/**
 * Erasing one message searches every index segment for each of its tokens. Past about this many
 * messages it is faster to rewrite the whole index, even one of 100,000 messages.
 */
const MAX_MESSAGES_ERASED_IN_PLACE = 200;

/** FTS5 writes a segment for each statement, so pass all of a transaction's messages at once. */
export function addToSearchIndex(
  transaction: Transaction,
  messages: readonly { sequence: number; body: string }[],
): Promise<void> {
  return transaction.runStatement(
    'INSERT INTO message_search (rowid, tokens) SELECT value->>0, value->>1 FROM json_each(?)',
    JSON.stringify(messages.map(({ sequence, body }) => [sequence, buildSearchTokens(body)])),
  );
}

function setSecureDelete(transaction: Transaction, isEnabled: boolean): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO message_search (message_search, rank) VALUES ('secure-delete', ${Number(isEnabled)})`,
  );
}

/** Leaves no token of the messages whose sequences the SQL query `sequenceQuery` returns. */
export async function eraseFromSearchIndex(
  transaction: Transaction,
  sequenceQuery: string,
  ...parameters: SqlValue[]
): Promise<void> {
  const sql = `DELETE FROM message_search WHERE rowid IN (${sequenceQuery})`;
  const excessRow = await transaction.findRow(
    `${sequenceQuery} LIMIT 1 OFFSET ${MAX_MESSAGES_ERASED_IN_PLACE}`,
    ...parameters,
  );
  if (excessRow === null) return transaction.runStatement(sql, ...parameters);

  // The deletion leaves tombstones, and `optimize` drops them together with what they mark.
  await setSecureDelete(transaction, false);
  await transaction.runStatement(sql, ...parameters);
  await transaction.runStatement(`INSERT INTO message_search (message_search) VALUES ('optimize')`);
  await setSecureDelete(transaction, true);
}

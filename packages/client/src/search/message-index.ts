// `message_tokens` holds the tokens of every text message. `message_search` indexes those whose
// sequence is above `account.last_unindexed_sequence`, which is 0 except during a rebuild.
import type { SqlValue } from '../platform/interfaces';
import type { Database, Queries, Transaction } from '../storage/database';
import { buildSearchTokens } from './tokens';

/**
 * Erasing one message searches every index segment for each of its tokens. Past about this many
 * messages it is faster to clear the whole index, even one of 100,000 messages.
 */
const MAX_MESSAGES_ERASED_IN_PLACE = 100;
/** A read waits for at most one transaction of a rebuild. */
const SEQUENCES_PER_REBUILD_STEP = 1000;

const LAST_UNINDEXED_SEQUENCE = '(SELECT last_unindexed_sequence FROM account)';

/** FTS5 writes a segment for each statement, so pass all of a transaction's messages at once. */
export async function indexMessages(
  transaction: Transaction,
  messages: readonly { sequence: number; body: string }[],
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO message_tokens SELECT value->>0, value->>1 FROM json_each(?)',
    JSON.stringify(messages.map(({ sequence, body }) => [sequence, buildSearchTokens(body)])),
  );
  await transaction.runStatement(
    `INSERT INTO message_search (rowid, tokens)
     SELECT sequence, tokens FROM message_tokens
     WHERE sequence IN (SELECT value FROM json_each(?)) AND sequence > ${LAST_UNINDEXED_SEQUENCE}`,
    JSON.stringify(messages.map(({ sequence }) => sequence)),
  );
}

/**
 * Leaves no index entry of the messages whose sequences the SQL query `sequenceQuery` returns. Call
 * it before deleting them. If they are many, the index is empty until `completeMessageIndex`.
 */
export async function eraseFromMessageIndex(
  transaction: Transaction,
  sequenceQuery: string,
  ...parameters: SqlValue[]
): Promise<void> {
  const excessRow = await transaction.findRow(
    `${sequenceQuery} LIMIT 1 OFFSET ${MAX_MESSAGES_ERASED_IN_PLACE}`,
    ...parameters,
  );
  if (excessRow === null) {
    return transaction.runStatement(
      `DELETE FROM message_search WHERE rowid IN (
         SELECT sequence FROM (${sequenceQuery}) WHERE sequence > ${LAST_UNINDEXED_SEQUENCE}
       )`,
      ...parameters,
    );
  }
  // A delete without `secure-delete` writes each token again as a tombstone, and `optimize` does
  // not always drop those.
  await transaction.runStatement(
    `INSERT INTO message_search (message_search) VALUES ('delete-all')`,
  );
  await transaction.runStatement(
    'UPDATE account SET last_unindexed_sequence = (SELECT max(sequence) FROM messages)',
  );
}

async function isMessageIndexComplete(queries: Queries): Promise<boolean> {
  const sql = 'SELECT 1 FROM account WHERE last_unindexed_sequence = 0';
  return (await queries.findRow(sql)) !== null;
}

/** Indexes the newest unindexed messages. Returns whether the index is complete. */
async function performRebuildStep(transaction: Transaction): Promise<boolean> {
  await transaction.runStatement(
    `INSERT INTO message_search (rowid, tokens)
     SELECT sequence, tokens FROM message_tokens
     WHERE sequence > ${LAST_UNINDEXED_SEQUENCE} - ${SEQUENCES_PER_REBUILD_STEP}
       AND sequence <= ${LAST_UNINDEXED_SEQUENCE}`,
  );
  await transaction.runStatement(
    `UPDATE account SET last_unindexed_sequence = (
       SELECT coalesce(max(sequence), 0) FROM message_tokens
       WHERE sequence <= last_unindexed_sequence - ${SEQUENCES_PER_REBUILD_STEP}
     )`,
  );
  return isMessageIndexComplete(transaction);
}

/** Finishes a rebuild, also one that a killed process began. Calls may overlap. */
export async function completeMessageIndex(database: Database): Promise<void> {
  let isComplete = await database.runQueries(isMessageIndexComplete);
  while (!isComplete) isComplete = await database.runBackgroundTransaction(performRebuildStep);
}

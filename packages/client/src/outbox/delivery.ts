// What a contact's receipts and resend requests do to the messages sent to that contact.
import type { Transaction } from '../storage/database';
import { queueMessages } from './outbox-table';

const MAX_RESEND_COUNT = 3;
const MAX_GAP_LENGTH = 100;

/** The messages with the ids in parameter 2, sent to the contact in parameter 1, not yet delivered. */
const UNDELIVERED_MESSAGES = `
  contact_id = ?1 AND direction = 'out' AND id IN (SELECT value FROM json_each(?2))
  AND state != 'delivered'`;

function listSequences(rows: { sequence: number }[]): number[] {
  return rows.map(({ sequence }) => sequence);
}

/** Marks messages as delivered, which is final. Returns their sequences. */
export async function markDelivered(
  transaction: Transaction,
  contactId: number,
  messageIds: readonly string[],
): Promise<number[]> {
  const sequences = listSequences(
    await transaction.getRows(
      `UPDATE messages SET state = 'delivered', failure_reason = NULL
       WHERE ${UNDELIVERED_MESSAGES} RETURNING sequence`,
      contactId,
      JSON.stringify(messageIds),
    ),
  );
  if (sequences.length === 0) return sequences;
  await transaction.runStatement(
    'DELETE FROM outbox WHERE message_sequence IN (SELECT value FROM json_each(?))',
    JSON.stringify(sequences),
  );
  transaction.markContactChanged(contactId);
  return sequences;
}

/**
 * A message that is still `sent` after a later one was delivered may have been lost by a server.
 * Queues the latest 100 such messages again, once each.
 */
export async function resendSkippedMessages(
  transaction: Transaction,
  contactId: number,
  deliveredSequence: number,
  now: number,
): Promise<void> {
  const rows = await transaction.getRows<{ sequence: number }>(
    `UPDATE messages SET was_resent_for_gap = 1
     WHERE NOT was_resent_for_gap AND sequence IN (
       SELECT sequence FROM messages WHERE contact_id = ? AND state = 'sent' AND sequence < ?
       ORDER BY sequence DESC LIMIT ${MAX_GAP_LENGTH}
     ) RETURNING sequence`,
    contactId,
    deliveredSequence,
  );
  if (rows.length > 0) await queueMessages(transaction, listSequences(rows), now);
}

/** Answers a resend request, three times at most for each message. */
export async function resendRequestedMessages(
  transaction: Transaction,
  contactId: number,
  messageIds: readonly string[],
  now: number,
): Promise<void> {
  const rows = await transaction.getRows<{ sequence: number }>(
    `UPDATE messages SET recovery_count = recovery_count + 1
     WHERE ${UNDELIVERED_MESSAGES} AND recovery_count < ${MAX_RESEND_COUNT} RETURNING sequence`,
    contactId,
    JSON.stringify(messageIds),
  );
  await queueMessages(transaction, listSequences(rows), now);
}

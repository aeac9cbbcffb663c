// The receiving side of recovery: asking for the messages that could not be decrypted.
import { MAX_IDS_PER_LIST } from '@waxwing/protocol';
import type { ClientContext } from '../context';
import { HOUR_MS } from '../durations';
import { queueEnvelope, type OutboxItem } from '../outbox/outbox-table';
import { computeRemainingDelay } from '../outbox/retry-policy';
import type { Queries, Transaction } from '../storage/database';

const REQUEST_INTERVAL_MS = HOUR_MS;
const MAX_REQUEST_COUNT = 3;

/**
 * Queues resend requests for the contact's due placeholders, and marks those requested three times
 * as unrecoverable. It queues no repetition while an earlier request is still in the outbox.
 */
export async function queueResendRequests(
  { platform }: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  const now = platform.clock.getTime();
  const rows = await transaction.getRows<{ sequence: number; id: string; type: string }>(
    `UPDATE messages
     SET type = iif(recovery_count < ${MAX_REQUEST_COUNT}, 'placeholder', 'unrecoverable'),
         recovery_count = recovery_count + 1, next_recovery_at = ?3
     WHERE contact_id = ?1 AND type = 'placeholder'
       AND (next_recovery_at <= ?2 OR next_recovery_at > ?3)
       AND NOT EXISTS (
         SELECT 1 FROM outbox WHERE contact_id = ?1 AND kind = 'control' AND recovery_count > 0
       )
     RETURNING sequence, id, type`,
    contactId,
    now,
    now + REQUEST_INTERVAL_MS,
  );
  const ids = rows
    .filter(({ type }) => type === 'placeholder')
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ id }) => id);
  for (let start = 0; start < ids.length; start += MAX_IDS_PER_LIST) {
    const requestedIds = ids.slice(start, start + MAX_IDS_PER_LIST);
    await queueEnvelope(platform, transaction, contactId, { kind: 'control', requestedIds });
  }
  if (ids.length < rows.length) transaction.markContactChanged(contactId);
}

/** Counts the hour from when the requests among `sentItems` left, however long they were queued. */
export async function restartRequestInterval(
  transaction: Transaction,
  contactId: number,
  sentItems: readonly OutboxItem[],
  now: number,
): Promise<void> {
  for (const { requestedIds } of sentItems) {
    if (requestedIds === null) continue;
    await transaction.runStatement(
      `UPDATE messages SET next_recovery_at = ?
       WHERE contact_id = ? AND direction = 'in' AND id IN (SELECT value FROM json_each(?))`,
      now + REQUEST_INTERVAL_MS,
      contactId,
      requestedIds,
    );
  }
}

/** The wait until the contact's next placeholder is due, or null if there is none. */
export async function computeRecoveryDelay(
  queries: Queries,
  contactId: number,
  now: number,
): Promise<number | null> {
  const { dueAt } = await queries.getRow<{ dueAt: number | null }>(
    `SELECT min(next_recovery_at) AS dueAt FROM messages
     WHERE contact_id = ? AND type = 'placeholder'`,
    contactId,
  );
  return dueAt === null ? null : computeRemainingDelay(dueAt, now, REQUEST_INTERVAL_MS);
}

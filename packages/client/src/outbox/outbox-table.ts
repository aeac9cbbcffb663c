import {
  MAX_ENVELOPES_PER_REQUEST,
  type CryptoPrimitives,
  type EnvelopeKind,
} from '@waxwing/protocol';
import { customRandom, urlAlphabet } from 'nanoid';
import type { FailureReason } from '../messages/message';
import type { ClientPlatform, SqlValue } from '../platform/interfaces';
import type { Queries, Transaction } from '../storage/database';

const ENVELOPE_ID_LENGTH = 21;

export interface OutboxItem {
  readonly sequence: number;
  readonly envelopeId: string;
  readonly kind: EnvelopeKind;
  readonly messageSequence: number | null;
  /** The JSON list of a resend request's message ids. */
  readonly requestedIds: string | null;
  /** Base64. Null until the first attempt; every later attempt sends the same bytes. */
  readonly ciphertext: string | null;
  readonly createdAt: number;
  readonly attemptCount: number;
  readonly nextAttemptAt: number;
}

export function createEnvelopeId(crypto: CryptoPrimitives): string {
  return customRandom(urlAlphabet, ENVELOPE_ID_LENGTH, crypto.generateRandomBytes)();
}

/** The contact's oldest items: what the next request carries. The first one holds the backoff. */
export function listNextItems(queries: Queries, contactId: number): Promise<OutboxItem[]> {
  return queries.getRows<OutboxItem>(
    `SELECT sequence, envelope_id AS envelopeId, kind, message_sequence AS messageSequence,
       requested_ids AS requestedIds, ciphertext, created_at AS createdAt,
       attempt_count AS attemptCount, next_attempt_at AS nextAttemptAt
     FROM outbox WHERE contact_id = ? ORDER BY sequence LIMIT ${MAX_ENVELOPES_PER_REQUEST}`,
    contactId,
  );
}

/** Queues messages for a new encryption. An item that one of them already has is replaced. */
export function queueMessages(
  transaction: Transaction,
  sequences: readonly number[],
  now: number,
): Promise<void> {
  return transaction.runStatement(
    `REPLACE INTO outbox (contact_id, envelope_id, kind, message_sequence, created_at)
     SELECT contact_id, id, 'message', sequence, ? FROM messages
     WHERE sequence IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    now,
    JSON.stringify(sequences),
  );
}

/** Queues a receipt, whose ids are chosen when it is encrypted, or a resend request. */
export function queueEnvelope(
  { crypto, clock }: ClientPlatform,
  transaction: Transaction,
  contactId: number,
  envelope: { kind: 'receipt' } | { kind: 'control'; requestedIds: readonly string[] },
): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO outbox (contact_id, envelope_id, kind, requested_ids, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    contactId,
    createEnvelopeId(crypto),
    envelope.kind,
    envelope.kind === 'control' ? JSON.stringify(envelope.requestedIds) : null,
    clock.getTime(),
  );
}

/**
 * Removes the contact's items that meet `condition`. With a null `failureReason` their messages
 * become `sent`; with any other, those that are still queued become `failed`.
 */
async function finishItems(
  transaction: Transaction,
  contactId: number,
  failureReason: FailureReason | null,
  condition: string,
  ...parameters: SqlValue[]
): Promise<void> {
  const source = `outbox WHERE contact_id = ? AND ${condition}`;
  const isSuccess = failureReason === null;
  const changedMessages = await transaction.getRows(
    `UPDATE messages SET state = ?, failure_reason = ?
     WHERE sequence IN (SELECT message_sequence FROM ${source})
       AND +state IN (${isSuccess ? `'queued', 'failed'` : `'queued'`})
     RETURNING sequence`,
    isSuccess ? 'sent' : 'failed',
    failureReason,
    contactId,
    ...parameters,
  );
  await transaction.runStatement(`DELETE FROM ${source}`, contactId, ...parameters);
  if (changedMessages.length > 0) transaction.markContactChanged(contactId);
}

/** Records the final result of the request that carried `items`, which are the oldest ones. */
export function finishBatch(
  transaction: Transaction,
  contactId: number,
  items: readonly OutboxItem[],
  failureReason: FailureReason | null,
): Promise<void> {
  const lastSequence = Math.max(...items.map(({ sequence }) => sequence));
  return finishItems(transaction, contactId, failureReason, 'sequence <= ?', lastSequence);
}

export function failItemsCreatedBefore(
  transaction: Transaction,
  contactId: number,
  time: number,
  reason: FailureReason,
): Promise<void> {
  return finishItems(transaction, contactId, reason, 'created_at <= ?', time);
}

export async function failAllOutboxItems(
  transaction: Transaction,
  contactIds: readonly number[],
  reason: FailureReason,
): Promise<void> {
  const rows = await transaction.getRows<{ id: number }>(
    `SELECT DISTINCT contact_id AS id FROM outbox WHERE contact_id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(contactIds),
  );
  for (const { id } of rows) await finishItems(transaction, id, reason, 'TRUE');
}

// The record of processed envelopes, and the receipts that this account owes for them.
import { MAX_IDS_PER_LIST } from '@waxwing/protocol';
import type { ClientContext } from '../context';
import { queueEnvelope } from '../outbox/outbox-table';
import type { Queries, Transaction } from '../storage/database';

/** Each receipt repeats this many earlier ids, which covers a lost receipt. */
const REPEATED_ID_COUNT = 20;

export async function isProcessed(
  queries: Queries,
  contactId: number,
  envelopeId: string,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM processed_envelopes WHERE contact_id = ? AND id = ?';
  return (await queries.findRow(sql, contactId, envelopeId)) !== null;
}

export function recordProcessed(
  transaction: Transaction,
  contactId: number,
  envelopeId: string,
  needsReceipt: boolean,
): Promise<void> {
  return transaction.runStatement(
    'INSERT OR IGNORE INTO processed_envelopes (contact_id, id, receipt_state) VALUES (?, ?, ?)',
    contactId,
    envelopeId,
    needsReceipt ? 'pending' : null,
  );
}

/** The sender encrypted a message again, so its receipt was lost. A discarded one still gets none. */
export function repeatReceipt(
  transaction: Transaction,
  contactId: number,
  envelopeId: string,
): Promise<void> {
  return transaction.runStatement(
    `UPDATE processed_envelopes SET receipt_state = 'pending'
     WHERE contact_id = ? AND id = ? AND +receipt_state = 'sent'`,
    contactId,
    envelopeId,
  );
}

export function dropPendingReceipts(transaction: Transaction, contactId: number): Promise<void> {
  return transaction.runStatement(
    `UPDATE processed_envelopes SET receipt_state = NULL
     WHERE contact_id = ? AND receipt_state = 'pending'`,
    contactId,
  );
}

/** Queues a receipt if one is owed and no queued receipt can still take its ids. */
export async function queuePendingReceipts(
  context: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  const { hasQueuedReceipt } = await transaction.getRow<{ hasQueuedReceipt: number }>(
    `SELECT EXISTS (
       SELECT 1 FROM outbox WHERE contact_id = ? AND kind = 'receipt' AND ciphertext IS NULL
     ) AS hasQueuedReceipt`,
    contactId,
  );
  if (hasQueuedReceipt === 0) await queueReceiptIfOwed(context, transaction, contactId);
}

async function queueReceiptIfOwed(
  { platform }: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  const pendingRow = await transaction.findRow(
    `SELECT 1 FROM processed_envelopes WHERE contact_id = ? AND receipt_state = 'pending' LIMIT 1`,
    contactId,
  );
  if (pendingRow !== null)
    await queueEnvelope(platform, transaction, contactId, { kind: 'receipt' });
}

/**
 * Returns the ids for one receipt, and queues another receipt for those that do not fit. The oldest
 * pending ids go first, because the sender resends messages that a receipt passes over.
 */
export async function takeReceiptIds(
  context: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<string[]> {
  const repeatedRows = await transaction.getRows<{ id: string }>(
    `SELECT id FROM processed_envelopes WHERE contact_id = ? AND receipt_state = 'sent'
     ORDER BY sequence DESC LIMIT ${REPEATED_ID_COUNT}`,
    contactId,
  );
  const newRows = await transaction.getRows<{ id: string }>(
    `UPDATE processed_envelopes SET receipt_state = 'sent' WHERE sequence IN (
       SELECT sequence FROM processed_envelopes WHERE contact_id = ? AND receipt_state = 'pending'
       ORDER BY sequence LIMIT ${MAX_IDS_PER_LIST - REPEATED_ID_COUNT}
     ) RETURNING id`,
    contactId,
  );
  await queueReceiptIfOwed(context, transaction, contactId);
  return [...repeatedRows, ...newRows].map(({ id }) => id);
}

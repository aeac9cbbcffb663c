// The receipts that this account sends for processed envelopes.
import { MAX_IDS_PER_LIST } from '@waxwing/protocol';
import type { ClientContext } from '../context';
import { queueEnvelope } from '../outbox/outbox-table';
import type { Transaction } from '../storage/database';

/** Each receipt repeats this many earlier ids, which covers a lost receipt. */
const REPEATED_ID_COUNT = 20;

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

export function dropPendingReceipts(
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  return transaction.runStatement(
    `UPDATE processed_envelopes SET receipt_state = NULL
     WHERE contact_id IN (SELECT value FROM json_each(?)) AND receipt_state = 'pending'`,
    JSON.stringify(contactIds),
  );
}

/** Queues a receipt for each contact with pending ids, unless a queued one can still take them. */
export async function queuePendingReceipts(
  { platform }: ClientContext,
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  const rows = await transaction.getRows<{ contactId: number }>(
    `SELECT value AS contactId FROM json_each(?)
     WHERE NOT EXISTS (
       SELECT 1 FROM outbox WHERE contact_id = value AND kind = 'receipt' AND ciphertext IS NULL
     ) AND EXISTS (
       SELECT 1 FROM processed_envelopes WHERE contact_id = value AND receipt_state = 'pending'
     )`,
    JSON.stringify(contactIds),
  );
  for (const { contactId } of rows) {
    await queueEnvelope(platform, transaction, contactId, { kind: 'receipt' });
  }
}

/**
 * Returns the ids for one receipt, and queues another receipt for those that do not fit. The oldest
 * pending ids go first, because the sender resends messages that a receipt passes over.
 */
export async function takeReceiptIds(
  { platform }: ClientContext,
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
  const pendingRow = await transaction.findRow(
    `SELECT 1 FROM processed_envelopes WHERE contact_id = ? AND receipt_state = 'pending' LIMIT 1`,
    contactId,
  );
  if (pendingRow !== null) {
    await queueEnvelope(platform, transaction, contactId, { kind: 'receipt' });
  }
  return [...repeatedRows, ...newRows].map(({ id }) => id);
}

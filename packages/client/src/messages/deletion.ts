import type { SqlValue } from '../platform/interfaces';
import type { Transaction } from '../storage/database';

const IS_PLACEHOLDER = `type IN ('placeholder', 'unrecoverable')`;

/**
 * Deletes the contact's messages that meet `condition`. The schema also deletes their search
 * tokens and outbox items. Placeholders are recorded as processed, so that no resend restores them.
 */
async function deleteMessages(
  transaction: Transaction,
  contactId: number,
  condition: string,
  ...parameters: SqlValue[]
): Promise<void> {
  const source = `messages WHERE contact_id = ? AND ${condition}`;
  await transaction.runStatement(
    `INSERT OR IGNORE INTO processed_envelopes (contact_id, id)
     SELECT contact_id, id FROM ${source} AND ${IS_PLACEHOLDER}`,
    contactId,
    ...parameters,
  );
  await transaction.runStatement(`DELETE FROM ${source}`, contactId, ...parameters);
  transaction.hasDeletedText = true;
  transaction.markContactChanged(contactId);
}

export function deleteMessage(
  transaction: Transaction,
  contactId: number,
  sequence: number,
): Promise<void> {
  return deleteMessages(transaction, contactId, 'sequence = ?', sequence);
}

export function deletePlaceholders(transaction: Transaction, contactId: number): Promise<void> {
  return deleteMessages(transaction, contactId, IS_PLACEHOLDER);
}

/** Takes the conversation off its list. The contact, its sessions and the processed ids stay. */
export async function deleteConversation(
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  await deleteMessages(transaction, contactId, 'TRUE');
  const sql = `UPDATE contacts SET activity_order = NULL, draft = '' WHERE id = ?`;
  await transaction.runStatement(sql, contactId);
}

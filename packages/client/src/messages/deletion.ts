import type { ClientContext } from '../context';
import type { SqlValue } from '../platform/interfaces';
import { completeMessageIndex, eraseFromMessageIndex } from '../search/message-index';
import type { Transaction } from '../storage/database';

const IS_PLACEHOLDER = `type IN ('placeholder', 'unrecoverable')`;

/**
 * Deletes the contacts' messages that meet `condition`, with their search tokens and outbox items.
 * Placeholders are recorded as processed, so that no resend restores them.
 */
async function deleteMessages(
  transaction: Transaction,
  contactIds: readonly number[],
  condition: string,
  ...conditionParameters: SqlValue[]
): Promise<void> {
  const source = `messages WHERE contact_id IN (SELECT value FROM json_each(?)) AND ${condition}`;
  const parameters = [JSON.stringify(contactIds), ...conditionParameters];
  await transaction.runStatement(
    `INSERT OR IGNORE INTO processed_envelopes (contact_id, id)
     SELECT contact_id, id FROM ${source} AND ${IS_PLACEHOLDER}`,
    ...parameters,
  );
  await eraseFromMessageIndex(
    transaction,
    `SELECT sequence FROM ${source} AND type = 'text'`,
    ...parameters,
  );
  await transaction.runStatement(`DELETE FROM ${source}`, ...parameters);
  await transaction.runStatement(
    `UPDATE contacts
     SET last_sequence = (SELECT max(sequence) FROM messages WHERE contact_id = contacts.id)
     WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(contactIds),
  );
  transaction.hasDeletedText = true;
  for (const contactId of contactIds) transaction.markContactChanged(contactId);
}

export function deleteMessage(
  transaction: Transaction,
  contactId: number,
  sequence: number,
): Promise<void> {
  return deleteMessages(transaction, [contactId], 'sequence = ?', sequence);
}

export function deletePlaceholders(
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  return deleteMessages(transaction, contactIds, IS_PLACEHOLDER);
}

/** Runs a transaction that can delete many messages, then rebuilds the index in the background. */
export async function runDeletion(
  { database, scheduler }: ClientContext,
  operation: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  await database.runTransaction(operation);
  scheduler.runInBackground(completeMessageIndex(database));
}

/**
 * Takes the conversations off their lists. Contacts, sessions and processed ids stay. A negative
 * `activity_order` lets a search still find an accepted contact, after every listed chat.
 */
export async function deleteConversations(
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  await deleteMessages(transaction, contactIds, 'TRUE');
  await transaction.runStatement(
    `UPDATE contacts SET activity_order = -id, draft = '', draft_reply_to_sequence = NULL
     WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(contactIds),
  );
}

// What accepting, declining and blocking do to a conversation's stored work.
import type { ClientContext } from '../context';
import { dropPendingReceipts, queuePendingReceipts } from '../inbox/receipts';
import { deleteConversation, deletePlaceholders } from '../messages/deletion';
import { failAllOutboxItems } from '../outbox/outbox-table';
import type { Transaction } from '../storage/database';
import { setContactStatus } from './contact-table';

/** Accepts a contact who is not blocked. Wake the outbox afterwards to send what was held back. */
export async function acceptContact(
  context: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  await setContactStatus(transaction, contactId, 'accepted');
  await queuePendingReceipts(context, transaction, [contactId]);
}

/** Drops everything that would later cause a request to this contact's server. */
export async function discardPendingWork(
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  await deletePlaceholders(transaction, contactId);
  await dropPendingReceipts(transaction, contactId);
  await failAllOutboxItems(transaction, contactId, 'blocked');
}

export async function declineContact(transaction: Transaction, contactId: number): Promise<void> {
  await discardPendingWork(transaction, contactId);
  await deleteConversation(transaction, contactId);
  await setContactStatus(transaction, contactId, 'declined');
}

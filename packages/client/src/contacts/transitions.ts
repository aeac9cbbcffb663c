// What accepting, declining and blocking do to a conversation's stored work.
import type { ClientContext } from '../context';
import { dropPendingReceipts, queuePendingReceipts } from '../inbox/receipts';
import { deleteConversations, deletePlaceholders } from '../messages/deletion';
import { failAllOutboxItems } from '../outbox/outbox-table';
import { indexContact } from '../search/chat-index';
import type { Transaction } from '../storage/database';
import { setContactStatus } from './contact-table';

/** Accepts a contact who is not blocked. Call `startSending` afterwards for the receipts. */
export async function acceptContact(
  context: ClientContext,
  transaction: Transaction,
  contactId: number,
): Promise<void> {
  await setContactStatus(transaction, [contactId], 'accepted');
  await indexContact(transaction, contactId);
  await queuePendingReceipts(context, transaction, [contactId]);
}

/** Drops everything that would later cause a request to these contacts' servers. */
export async function discardPendingWork(
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  await deletePlaceholders(transaction, contactIds);
  await dropPendingReceipts(transaction, contactIds);
  await failAllOutboxItems(transaction, contactIds, 'blocked');
}

export async function declineContacts(
  transaction: Transaction,
  contactIds: readonly number[],
): Promise<void> {
  await discardPendingWork(transaction, contactIds);
  await deleteConversations(transaction, contactIds);
  await setContactStatus(transaction, contactIds, 'declined');
}

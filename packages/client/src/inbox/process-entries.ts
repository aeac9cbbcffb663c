import { canSendTo } from '../contacts/contact';
import { findContacts, getOrCreateContact, recordActivity } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { SessionCache } from '../sessions/session-cache';
import type { Transaction } from '../storage/database';
import { BatchWriter } from './batch-writer';
import { ContactReceiver } from './contact-receiver';
import type { ParsedEntry } from './parse-entries';
import { queuePendingReceipts } from './receipts';

/** Only the mailbox is trusted to be in order. A socket's envelope is checked against the ratchet. */
export type EntrySource = 'mailbox' | 'socket';

export interface ProcessingResult {
  /** How many leading entries can now be acknowledged. From the mailbox, that is all of them. */
  readonly processedCount: number;
  readonly receivers: readonly ContactReceiver[];
}

async function saveReceivers(
  context: ClientContext,
  transaction: Transaction,
  receivers: readonly ContactReceiver[],
): Promise<void> {
  const activeIds: number[] = [];
  const recipientIds: number[] = [];
  for (const receiver of receivers) {
    await receiver.saveChanges();
    if (receiver.hasActivity) activeIds.push(receiver.contact.id);
    if (canSendTo(receiver.contact)) recipientIds.push(receiver.contact.id);
  }
  await recordActivity(transaction, activeIds, context.platform.clock.getTime());
  await queuePendingReceipts(context, transaction, recipientIds);
}

/** Decrypts and stores `entries`. A storage error rolls all of them back. */
export async function processEntries(
  context: ClientContext,
  transaction: Transaction,
  entries: readonly ParsedEntry[],
  source: EntrySource,
): Promise<ProcessingResult> {
  const envelopes = entries.flatMap(({ envelope }) => envelope ?? []);
  const contactBySender = await findContacts(
    transaction,
    envelopes.map(({ sender }) => sender),
  );
  const writer = await BatchWriter.open(transaction, envelopes);
  const contactIds = [...contactBySender.values()].map(({ id }) => id);
  const sessions = await SessionCache.open(transaction, contactIds);
  // In the order of each sender's last envelope, which becomes the order of the chat list.
  const receiverBySender = new Map<string, ContactReceiver>();

  async function findReceiver(
    sender: string,
    canOpenRequest: boolean,
  ): Promise<ContactReceiver | null> {
    let receiver = receiverBySender.get(sender);
    if (receiver === undefined) {
      let contact = contactBySender.get(sender);
      if (canOpenRequest) contact ??= await getOrCreateContact(transaction, sender);
      if (contact === undefined) return null;
      receiver = new ContactReceiver(context, transaction, writer, sessions, contact);
    }
    receiverBySender.delete(sender);
    receiverBySender.set(sender, receiver);
    return receiver;
  }

  /** Returns false, and changes nothing, if an earlier envelope may still be in the mailbox. */
  async function processEntry({ envelope, ciphertext }: ParsedEntry): Promise<boolean> {
    if (envelope === null || envelope.sender === context.identity.address) return true;
    const canOpenRequest = envelope.kind === 'message' && ciphertext !== null;
    const receiver = await findReceiver(envelope.sender, canOpenRequest);
    if (receiver === null) return true;
    if (source === 'socket') {
      const isNext = ciphertext && (await receiver.decryptor.isNextEnvelope(ciphertext.header));
      if (!isNext) return false;
    }
    await receiver.receiveEnvelope(envelope, ciphertext);
    return true;
  }

  let processedCount = 0;
  for (const entry of entries) {
    if (!(await processEntry(entry))) break;
    processedCount += 1;
  }
  await writer.flushWrites();
  await sessions.saveChanges();
  const receivers = [...receiverBySender.values()];
  await saveReceivers(context, transaction, receivers);
  return { processedCount, receivers };
}

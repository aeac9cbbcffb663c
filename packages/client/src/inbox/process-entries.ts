import {
  checkIdentityKey,
  decodeBase64,
  parseCiphertext,
  type CryptoPrimitives,
  type ParsedCiphertext,
} from '@waxwing/protocol';
import { envelopeSchema, type Envelope, type MailboxEntry } from '../api/schemas';
import { canSendTo } from '../contacts/contact';
import { findContacts, getOrCreateContact, recordActivity } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { SessionCache } from '../sessions/session-cache';
import type { Transaction } from '../storage/database';
import { BatchWriter } from './batch-writer';
import { ContactReceiver } from './contact-receiver';
import { queuePendingReceipts } from './receipts';

/** The mailbox is in order. The socket may overtake an envelope that another process accepted. */
export type EntrySource = 'mailbox' | 'socket';

export interface ProcessingResult {
  /** The leading entries, which can now be acknowledged. From the mailbox, that is all of them. */
  readonly processedEntries: readonly MailboxEntry[];
  readonly receivers: readonly ContactReceiver[];
}

/** Returns null if the ciphertext is malformed, or carries a key that is not the sender's. */
function readCiphertext(crypto: CryptoPrimitives, envelope: Envelope): ParsedCiphertext | null {
  try {
    const ciphertext = parseCiphertext(crypto, decodeBase64(envelope.ciphertext));
    const { prekey } = ciphertext.header;
    if (prekey !== null) checkIdentityKey(crypto, envelope.sender, prekey.identityKey);
    return ciphertext;
  } catch {
    return null;
  }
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
  entries: readonly MailboxEntry[],
  source: EntrySource,
): Promise<ProcessingResult> {
  const envelopes = entries.map((entry) => envelopeSchema.safeParse(entry).data);
  const validEnvelopes = envelopes.filter((envelope) => envelope !== undefined);
  const contactBySender = await findContacts(
    transaction,
    validEnvelopes.map(({ sender }) => sender),
  );
  const writer = await BatchWriter.open(transaction, validEnvelopes);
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
  async function processEnvelope(envelope: Envelope | undefined): Promise<boolean> {
    if (envelope === undefined || envelope.sender === context.identity.address) return true;
    const ciphertext = readCiphertext(context.platform.crypto, envelope);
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
  for (const envelope of envelopes) {
    if (!(await processEnvelope(envelope))) break;
    processedCount += 1;
  }
  await writer.flushWrites();
  await sessions.saveChanges();
  const receivers = [...receiverBySender.values()];
  await saveReceivers(context, transaction, receivers);
  return { processedEntries: entries.slice(0, processedCount), receivers };
}

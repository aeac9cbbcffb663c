import {
  checkIdentityKey,
  decodeBase64,
  parseCiphertext,
  type CryptoPrimitives,
  type ParsedCiphertext,
} from '@waxwing/protocol';
import { envelopeSchema, type Envelope, type MailboxEntry } from '../api/schemas';
import { findContact, getOrCreateContact } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import type { Transaction } from '../storage/database';
import { ContactReceiver } from './contact-receiver';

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

/** Decrypts and stores `entries`. A storage error rolls all of them back. */
export async function processEntries(
  context: ClientContext,
  transaction: Transaction,
  entries: readonly MailboxEntry[],
  source: EntrySource,
): Promise<ProcessingResult> {
  // In the order of each sender's last envelope, which becomes the order of the chat list.
  const receiverBySender = new Map<string, ContactReceiver>();

  async function findReceiver(
    sender: string,
    canOpenRequest: boolean,
  ): Promise<ContactReceiver | null> {
    let receiver = receiverBySender.get(sender);
    if (receiver === undefined) {
      const contact = canOpenRequest
        ? await getOrCreateContact(transaction, sender)
        : await findContact(transaction, sender);
      if (contact === null) return null;
      receiver = new ContactReceiver(context, transaction, contact);
    }
    receiverBySender.delete(sender);
    receiverBySender.set(sender, receiver);
    return receiver;
  }

  /** Returns false, and changes nothing, if an earlier envelope may still be in the mailbox. */
  async function processEntry(entry: MailboxEntry): Promise<boolean> {
    const envelope = envelopeSchema.safeParse(entry).data;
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

  const processedEntries: MailboxEntry[] = [];
  for (const entry of entries) {
    if (!(await processEntry(entry))) break;
    processedEntries.push(entry);
  }
  const receivers = [...receiverBySender.values()];
  for (const receiver of receivers) await receiver.saveChanges();
  return { processedEntries, receivers };
}

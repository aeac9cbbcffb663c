import {
  parseContent,
  type Content,
  type ParsedCiphertext,
  type TextContent,
  type UnsupportedContent,
} from '@waxwing/protocol';
import type { Envelope } from '../api/schemas';
import { canSendTo, isBlocked, type Contact } from '../contacts/contact';
import { recordActivity, setContactName, setContactStatus } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { insertMessage, insertPlaceholder } from '../messages/message-table';
import { markDelivered, resendRequestedMessages, resendSkippedMessages } from '../outbox/delivery';
import { ContactDecryptor } from '../sessions/contact-decryptor';
import type { Transaction } from '../storage/database';
import { isProcessed, queuePendingReceipts, recordProcessed, repeatReceipt } from './receipts';

/**
 * Applies one contact's envelopes inside one transaction. What needs writing only once for all of
 * them is collected, so call `saveChanges` before the commit.
 */
export class ContactReceiver {
  readonly decryptor: ContactDecryptor;
  private receivedName: string | null;
  private hasNewMessage = false;
  private hasNewPlaceholder = false;
  private highestDeliveredSequence = 0;

  constructor(
    private readonly context: ClientContext,
    private readonly transaction: Transaction,
    readonly contact: Contact,
  ) {
    this.decryptor = new ContactDecryptor(context, transaction, contact);
    this.receivedName = contact.receivedName;
  }

  /** An open request has already been announced. */
  get needsAnnouncement(): boolean {
    return this.hasNewMessage && this.contact.status !== 'request';
  }

  /** `ciphertext` is null if the envelope is malformed. */
  async receiveEnvelope(envelope: Envelope, ciphertext: ParsedCiphertext | null): Promise<void> {
    const { transaction, contact } = this;
    // Even an envelope that will be discarded is decrypted, so that the ratchet stays in step.
    const plaintext = ciphertext && (await this.decryptor.decryptContent(envelope, ciphertext));
    if (isBlocked(contact)) return recordProcessed(transaction, contact.id, envelope.id, false);

    if (await isProcessed(transaction, contact.id, envelope.id)) {
      if (plaintext !== null) await repeatReceipt(transaction, contact.id, envelope.id);
    } else if (plaintext !== null) {
      const content = parseContent(envelope.kind, plaintext);
      if (content !== null) await this.applyContent(envelope, content);
      const needsReceipt = content !== null && envelope.kind === 'message';
      await recordProcessed(transaction, contact.id, envelope.id, needsReceipt);
    } else if (envelope.kind === 'message' && (ciphertext !== null || canSendTo(contact))) {
      const time = this.getArrivalTime(envelope);
      const isNew = await insertPlaceholder(transaction, contact.id, envelope.id, time);
      this.hasNewPlaceholder ||= isNew;
    }
  }

  async saveChanges(): Promise<void> {
    const { context, transaction, contact } = this;
    const now = context.platform.clock.getTime();
    await this.decryptor.saveCurrentSession();
    if (this.receivedName !== contact.receivedName) {
      await setContactName(transaction, contact.id, 'received_name', this.receivedName);
    }
    if (this.hasNewMessage || this.hasNewPlaceholder) {
      await recordActivity(transaction, contact.id, now);
      if (contact.status === 'declined') await setContactStatus(transaction, contact.id, 'request');
    }
    if (this.highestDeliveredSequence > 0) {
      await resendSkippedMessages(transaction, contact.id, this.highestDeliveredSequence, now);
    }
    if (canSendTo(contact)) await queuePendingReceipts(context, transaction, contact.id);
  }

  private async applyContent(
    envelope: Envelope,
    content: Content | UnsupportedContent,
  ): Promise<void> {
    const { transaction, contact } = this;
    if ('displayName' in content) this.receivedName = content.displayName || null;
    switch (content.type) {
      case 'text':
      case 'unsupported':
        return this.storeMessage(envelope, content);
      case 'receipt': {
        const sequences = await markDelivered(transaction, contact.id, content.messageIds);
        this.highestDeliveredSequence = Math.max(this.highestDeliveredSequence, ...sequences);
        return;
      }
      case 'resendRequest': {
        const now = this.context.platform.clock.getTime();
        return resendRequestedMessages(transaction, contact.id, content.messageIds, now);
      }
    }
  }

  private async storeMessage(
    envelope: Envelope,
    content: TextContent | UnsupportedContent,
  ): Promise<void> {
    const isText = content.type === 'text';
    await insertMessage(this.transaction, {
      contactId: this.contact.id,
      id: envelope.id,
      direction: 'in',
      type: content.type,
      body: isText ? content.body : content.json,
      replyToId: isText ? (content.replyToId ?? null) : null,
      time: this.getArrivalTime(envelope),
    });
    this.hasNewMessage = true;
  }

  /** When the envelope reached the user's server, unless that is invalid or in the future. */
  private getArrivalTime({ receivedAt }: Envelope): number {
    const now = this.context.platform.clock.getTime();
    const time = Date.parse(receivedAt);
    return time > 0 && time < now ? time : now;
  }
}

import {
  parseContent,
  type Content,
  type ParsedCiphertext,
  type TextContent,
  type UnsupportedContent,
} from '@waxwing/protocol';
import type { Envelope } from '../api/schemas';
import { canSendTo, isBlocked, type Contact } from '../contacts/contact';
import { setContactName, setContactStatus } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { markDelivered, resendRequestedMessages, resendSkippedMessages } from '../outbox/delivery';
import { ContactDecryptor } from '../sessions/contact-decryptor';
import type { SessionCache } from '../sessions/session-cache';
import type { Transaction } from '../storage/database';
import type { BatchWriter } from './batch-writer';
import { repeatReceipt } from './receipts';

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
    private readonly writer: BatchWriter,
    sessions: SessionCache,
    readonly contact: Contact,
  ) {
    this.decryptor = new ContactDecryptor(context, transaction, sessions, contact);
    this.receivedName = contact.receivedName;
  }

  get hasActivity(): boolean {
    return this.hasNewMessage || this.hasNewPlaceholder;
  }

  /** An open request has already been announced. */
  get needsAnnouncement(): boolean {
    return this.hasNewMessage && this.contact.status !== 'request';
  }

  /** `ciphertext` is null if the envelope is malformed. */
  async receiveEnvelope(envelope: Envelope, ciphertext: ParsedCiphertext | null): Promise<void> {
    const { transaction, writer, contact } = this;
    // Even an envelope that will be discarded is decrypted, so that the ratchet advances.
    const plaintext = ciphertext && (await this.decryptor.decryptContent(envelope, ciphertext));
    if (isBlocked(contact)) return writer.recordProcessed(contact.id, envelope, false);

    if (writer.isProcessed(envelope)) {
      if (plaintext !== null) await repeatReceipt(transaction, contact.id, envelope.id);
    } else if (plaintext !== null) {
      const content = parseContent(envelope.kind, plaintext);
      if (content !== null) await this.applyContent(envelope, content);
      const needsReceipt = content !== null && envelope.kind === 'message';
      writer.recordProcessed(contact.id, envelope, needsReceipt);
    } else if (envelope.kind === 'message' && (ciphertext !== null || canSendTo(contact))) {
      const time = this.getArrivalTime(envelope);
      const isNew = await writer.addPlaceholder(contact.id, envelope.id, time);
      this.hasNewPlaceholder ||= isNew;
    }
  }

  async saveChanges(): Promise<void> {
    const { context, transaction, contact } = this;
    const now = context.platform.clock.getTime();
    if (this.receivedName !== contact.receivedName) {
      await setContactName(transaction, contact.id, 'received_name', this.receivedName);
    }
    if (this.hasActivity && contact.status === 'declined') {
      await setContactStatus(transaction, [contact.id], 'request');
    }
    if (this.highestDeliveredSequence > 0) {
      await resendSkippedMessages(transaction, contact.id, this.highestDeliveredSequence, now);
    }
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

  private storeMessage(envelope: Envelope, content: TextContent | UnsupportedContent): void {
    const isText = content.type === 'text';
    this.writer.addMessage({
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

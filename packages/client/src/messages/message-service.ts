import { isInvisibleText, MAX_BODY_LENGTH, replaceInvalidCharacters } from '@waxwing/protocol';
import { isBlocked } from '../contacts/contact';
import { getContact, recordActivity } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import type { Outbox } from '../outbox/outbox';
import { createEnvelopeId, queueMessages } from '../outbox/outbox-table';
import type { Queries } from '../storage/database';
import { checkTextLength } from '../text-input';
import { deleteMessage } from './deletion';
import { MAX_PINS_PER_CONVERSATION, type Message } from './message';
import { insertMessages, selectMessages } from './message-table';
import { readMessageWindow, type MessageWindow, type WindowRange } from './message-window';

async function checkRecipient(queries: Queries, contactId: number): Promise<void> {
  const contact = await getContact(queries, contactId);
  if (isBlocked(contact)) throw new ClientError('blocked', { contactId, address: contact.address });
  if (contact.status !== 'accepted') throw new ClientError('request_not_accepted');
}

/** The messages of one conversation. Every list is oldest first. */
export class MessageService {
  constructor(
    private readonly context: ClientContext,
    private readonly outbox: Outbox,
  ) {}

  /**
   * Stores a message as queued, clears the draft, and returns the message's sequence. It waits for
   * neither encryption nor the network.
   */
  async sendMessage(contactId: number, text: string, replyToSequence?: number): Promise<number> {
    const { database, platform } = this.context;
    const body = replaceInvalidCharacters(text).trim();
    if (isInvisibleText(body)) throw new ClientError('text_empty');
    checkTextLength(body, MAX_BODY_LENGTH);

    const sequence = await database.runTransaction(async (transaction) => {
      await checkRecipient(transaction, contactId);
      const time = platform.clock.getTime();
      const original = await transaction.findRow<{ id: string }>(
        'SELECT id FROM messages WHERE contact_id = ? AND sequence = ?',
        contactId,
        replyToSequence ?? null,
      );
      const sequences = await insertMessages(transaction, [
        {
          contactId,
          id: createEnvelopeId(platform.crypto),
          direction: 'out',
          type: 'text',
          body,
          replyToId: original?.id ?? null,
          time,
        },
      ]);
      await queueMessages(transaction, sequences, time);
      await recordActivity(transaction, [contactId], time);
      await transaction.runStatement(
        `UPDATE contacts SET draft = '', draft_reply_to_sequence = NULL WHERE id = ?`,
        contactId,
      );
      return Math.max(...sequences);
    });
    this.outbox.startSending(contactId);
    return sequence;
  }

  /** Queues a failed message again. It is encrypted anew under the same id. */
  async retryMessage(contactId: number, sequence: number): Promise<void> {
    const { database, platform } = this.context;
    await database.runTransaction(async (transaction) => {
      await checkRecipient(transaction, contactId);
      const failedMessage = await transaction.findRow(
        `UPDATE messages SET state = 'queued', failure_reason = NULL
         WHERE contact_id = ? AND sequence = ? AND state = 'failed' RETURNING sequence`,
        contactId,
        sequence,
      );
      if (failedMessage === null) return;
      await queueMessages(transaction, [sequence], platform.clock.getTime());
      transaction.markContactChanged(contactId);
    });
    this.outbox.startSending(contactId);
  }

  /** Deletes a message from this phone only. A queued message is cancelled. */
  deleteMessage(contactId: number, sequence: number): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      deleteMessage(transaction, contactId, sequence),
    );
  }

  /** Rejects with `pin_limit_reached` if the conversation already has ten pins. */
  setPinned(contactId: number, sequence: number, isPinned: boolean): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const { otherPinCount } = await transaction.getRow<{ otherPinCount: number }>(
        `SELECT count(*) AS otherPinCount FROM messages
         WHERE contact_id = ? AND is_pinned AND sequence != ?`,
        contactId,
        sequence,
      );
      if (isPinned && otherPinCount >= MAX_PINS_PER_CONVERSATION) {
        throw new ClientError('pin_limit_reached');
      }
      await transaction.runStatement(
        'UPDATE messages SET is_pinned = ? WHERE contact_id = ? AND sequence = ?',
        Number(isPinned),
        contactId,
        sequence,
      );
      transaction.markContactChanged(contactId);
    });
  }

  readWindow(contactId: number, range: WindowRange): Promise<MessageWindow> {
    return this.context.database.runQueries((queries) =>
      readMessageWindow(queries, contactId, range),
    );
  }

  listPinnedMessages(contactId: number): Promise<Message[]> {
    return this.context.database.runQueries((queries) =>
      selectMessages(
        queries,
        'WHERE messages.contact_id = ? AND messages.is_pinned ORDER BY messages.sequence',
        contactId,
      ),
    );
  }
}

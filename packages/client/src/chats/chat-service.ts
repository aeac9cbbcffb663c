import { replaceInvalidCharacters } from '@waxwing/protocol';
import { IS_LISTED, IS_NOT_BLOCKED, IS_OPEN_REQUEST } from '../contacts/contact';
import { getContact } from '../contacts/contact-table';
import { declineContacts } from '../contacts/transitions';
import type { ClientContext } from '../context';
import { deleteConversations, runDeletion } from '../messages/deletion';
import { FIRST_CURSOR, type Page } from '../page';
import { getConversation, listConversations, type Conversation } from './conversation-queries';

export interface AccountCounts {
  /** Unread messages in the chat list. Requests do not count. */
  readonly unreadCount: number;
  readonly requestCount: number;
  readonly queuedCount: number;
  readonly blockedCount: number;
}

/** The chat list, and each conversation as a whole. */
export class ChatService {
  constructor(private readonly context: ClientContext) {}

  /** The conversations with accepted contacts, most recently active first. */
  listChats(cursor: number = FIRST_CURSOR): Promise<Page<Conversation>> {
    return this.context.database.runQueries((queries) =>
      listConversations(queries, cursor, {
        condition: `contacts.status = 'accepted' AND ${IS_LISTED}`,
      }),
    );
  }

  /** Works for a request too. */
  getConversation(contactId: number): Promise<Conversation> {
    return this.context.database.runQueries((queries) => getConversation(queries, contactId));
  }

  getCounts(): Promise<AccountCounts> {
    return this.context.database.runQueries((queries) =>
      queries.getRow<AccountCounts>(
        `SELECT
           (SELECT coalesce(sum(unread_count), 0) FROM contacts
            WHERE unread_count > 0 AND contacts.status = 'accepted' AND ${IS_NOT_BLOCKED}) AS unreadCount,
           (SELECT count(*) FROM contacts WHERE ${IS_OPEN_REQUEST}) AS requestCount,
           (SELECT count(*) FROM messages WHERE state = 'queued') AS queuedCount,
           (SELECT count(*) FROM blocks) AS blockedCount`,
      ),
    );
  }

  /** Marks the messages up to and including `sequence` as read. The sender is not told. */
  markRead(contactId: number, sequence: number): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        'UPDATE messages SET is_unread = 0 WHERE contact_id = ? AND is_unread AND sequence <= ?',
        contactId,
        sequence,
      );
      const { count } = await transaction.getRow<{ count: number }>('SELECT changes() AS count');
      if (count > 0) transaction.markContactChanged(contactId);
    });
  }

  /** Replaces the draft: its text, and the message that it replies to, if any. */
  saveDraft(contactId: number, text: string, replyToSequence?: number): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const changedRow = await transaction.findRow(
        `UPDATE contacts SET draft = ?1, draft_reply_to_sequence = ?2
         WHERE id = ?3 AND (draft, draft_reply_to_sequence) IS NOT (?1, ?2) RETURNING id`,
        replaceInvalidCharacters(text),
        replyToSequence ?? null,
        contactId,
      );
      if (changedRow !== null) transaction.markContactChanged(contactId);
    });
  }

  /** Deletes the messages from this phone. The contact and a block stay; a request is declined. */
  deleteChat(contactId: number): Promise<void> {
    return runDeletion(this.context, async (transaction) => {
      const { status } = await getContact(transaction, contactId);
      if (status === 'request') await declineContacts(transaction, [contactId]);
      else await deleteConversations(transaction, [contactId]);
    });
  }
}

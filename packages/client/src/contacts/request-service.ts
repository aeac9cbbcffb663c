import { listConversations, type Conversation } from '../chats/conversation-queries';
import type { ClientContext } from '../context';
import { ClientError } from '../errors';
import { runDeletion } from '../messages/deletion';
import type { Outbox } from '../outbox/outbox';
import { FIRST_CURSOR, type Page } from '../page';
import { IS_OPEN_REQUEST, isBlocked } from './contact';
import { getContact } from './contact-table';
import { findLookAlikes, type LookAlike } from './look-alike';
import { acceptContact, declineContacts } from './transitions';

export interface MessageRequest extends Conversation {
  readonly lookAlike: LookAlike | null;
}

/** Conversations that unknown senders started. Nothing goes to a sender before acceptance. */
export class RequestService {
  constructor(
    private readonly context: ClientContext,
    private readonly outbox: Outbox,
  ) {}

  /** Most recent first. */
  listRequests(cursor: number = FIRST_CURSOR): Promise<Page<MessageRequest>> {
    return this.context.database.runQueries(async (queries) => {
      const page = await listConversations(queries, cursor, { condition: IS_OPEN_REQUEST });
      const contacts = page.items.map(({ contact }) => contact);
      const lookAlikes = await findLookAlikes(queries, contacts);
      const items = page.items.map((conversation) => ({
        ...conversation,
        lookAlike: lookAlikes.get(conversation.contact.id) ?? null,
      }));
      return { ...page, items };
    });
  }

  hasUnreadRequest(): Promise<boolean> {
    const sql = `SELECT 1 FROM contacts WHERE ${IS_OPEN_REQUEST} AND unread_count > 0 LIMIT 1`;
    return this.context.database.runQueries(
      async (queries) => (await queries.findRow(sql)) !== null,
    );
  }

  /** Moves the request to the chat list, and releases its receipts and resend requests. */
  async acceptRequest(contactId: number): Promise<void> {
    await this.context.database.runTransaction(async (transaction) => {
      const contact = await getContact(transaction, contactId);
      if (isBlocked(contact)) {
        throw new ClientError('blocked', { contactId, address: contact.address });
      }
      await acceptContact(this.context, transaction, contactId);
    });
    this.outbox.startSending(contactId);
  }

  /** Deletes the messages. The session stays, so the sender's next message opens a new request. */
  declineRequest(contactId: number): Promise<void> {
    return runDeletion(this.context, async (transaction) => {
      const { status } = await getContact(transaction, contactId);
      if (status === 'request') await declineContacts(transaction, [contactId]);
    });
  }

  declineAllRequests(): Promise<void> {
    return runDeletion(this.context, async (transaction) => {
      const sql = `SELECT id FROM contacts WHERE ${IS_OPEN_REQUEST}`;
      const rows = await transaction.getRows<{ id: number }>(sql);
      await declineContacts(
        transaction,
        rows.map(({ id }) => id),
      );
    });
  }
}

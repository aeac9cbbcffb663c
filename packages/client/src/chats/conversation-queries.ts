import {
  CONTACT_COLUMNS,
  convertContactRow,
  type Contact,
  type ContactRow,
} from '../contacts/contact';
import type { Direction, Message, MessageState, MessageType } from '../messages/message';
import { buildPage, PAGE_SIZE, type Page } from '../page';
import type { SqlValue } from '../platform/interfaces';
import type { Queries } from '../storage/database';

/** More than any list row can show. */
const PREVIEW_LENGTH = 300;

interface LastMessage {
  readonly direction: Direction;
  readonly type: MessageType;
  readonly state: MessageState | null;
  /** The start of the text. Empty unless `type` is `text`. */
  readonly preview: string;
}

/** The message that a draft replies to. */
export type DraftOriginal = Pick<Message, 'sequence' | 'direction' | 'body'>;

/** A row of the chat list or of the list of requests. */
export interface Conversation {
  readonly contact: Contact;
  readonly lastMessage: LastMessage | null;
  readonly lastSequence: number | null;
  /** The time of the last message, or of opening the chat if it has none. */
  readonly time: number;
  readonly unreadCount: number;
  readonly firstUnreadSequence: number | null;
  readonly hasPinnedMessage: boolean;
  readonly draft: string;
  /** Null if the draft is not a reply, or if its original has been deleted. */
  readonly draftOriginal: DraftOriginal | null;
}

interface ConversationRow extends ContactRow, Omit<LastMessage, 'direction'> {
  readonly cursor: number;
  readonly direction: Direction | null;
  readonly lastSequence: number | null;
  readonly time: number;
  readonly unreadCount: number;
  readonly firstUnreadSequence: number | null;
  readonly hasPinnedMessage: number;
  readonly draft: string;
  /** A `DraftOriginal` as JSON. */
  readonly draftOriginal: string | null;
}

const SELECT_CONVERSATIONS = `
  SELECT ${CONTACT_COLUMNS}, activity_order AS cursor, draft, latest.sequence AS lastSequence,
    latest.direction, latest.type, latest.state, coalesce(latest.time, activity_at) AS time,
    iif(latest.type = 'text', substr(latest.body, 1, ${PREVIEW_LENGTH}), '') AS preview,
    unread_count AS unreadCount,
    (SELECT min(sequence) FROM messages WHERE contact_id = contacts.id AND is_unread)
      AS firstUnreadSequence,
    EXISTS (SELECT 1 FROM messages WHERE contact_id = contacts.id AND is_pinned) AS hasPinnedMessage,
    (SELECT json_object('sequence', sequence, 'direction', direction, 'body', body) FROM messages
     WHERE sequence = draft_reply_to_sequence AND contact_id = contacts.id AND type = 'text')
      AS draftOriginal
  FROM contacts LEFT JOIN messages AS latest ON latest.sequence = last_sequence`;

function convertConversationRow(row: ConversationRow): Conversation {
  const { direction, type, state, preview, draftOriginal } = row;
  return {
    contact: convertContactRow(row),
    lastMessage: direction === null ? null : { direction, type, state, preview },
    lastSequence: row.lastSequence,
    time: row.time,
    unreadCount: row.unreadCount,
    firstUnreadSequence: row.firstUnreadSequence,
    hasPinnedMessage: row.hasPinnedMessage === 1,
    draft: row.draft,
    draftOriginal: draftOriginal === null ? null : (JSON.parse(draftOriginal) as DraftOriginal),
  };
}

export async function getConversation(queries: Queries, contactId: number): Promise<Conversation> {
  const sql = `${SELECT_CONVERSATIONS} WHERE contacts.id = ?`;
  return convertConversationRow(await queries.getRow<ConversationRow>(sql, contactId));
}

export interface ConversationFilter {
  /** SQL whose parameters start at `?2`. */
  readonly condition: string;
  readonly parameters?: readonly SqlValue[];
}

/** Most recently active first. */
export async function listConversations(
  queries: Queries,
  cursor: number,
  { condition, parameters = [] }: ConversationFilter,
  pageSize = PAGE_SIZE,
): Promise<Page<Conversation>> {
  const rows = await queries.getRows<ConversationRow>(
    `${SELECT_CONVERSATIONS} WHERE activity_order < ?1 AND ${condition}
     ORDER BY activity_order DESC LIMIT ${pageSize}`,
    cursor,
    ...parameters,
  );
  return buildPage(rows, convertConversationRow, pageSize);
}

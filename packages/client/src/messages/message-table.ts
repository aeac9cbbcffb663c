import type { SqlValue } from '../platform/interfaces';
import { buildSearchTokens } from '../search/tokens';
import type { Queries, Transaction } from '../storage/database';
import {
  convertMessageRow,
  MESSAGE_COLUMNS,
  QUOTE_JOIN,
  type Direction,
  type Message,
  type MessageRow,
} from './message';

interface NewMessage {
  readonly contactId: number;
  readonly id: string;
  readonly direction: Direction;
  readonly type: 'text' | 'unsupported';
  /** For an unsupported message, its whole content, so that a later version can read it. */
  readonly body: string;
  readonly replyToId: string | null;
  readonly time: number;
}

/** `clauses` is SQL from WHERE onwards. */
export async function selectMessages(
  queries: Queries,
  clauses: string,
  ...parameters: SqlValue[]
): Promise<Message[]> {
  const sql = `SELECT ${MESSAGE_COLUMNS} FROM messages ${QUOTE_JOIN} ${clauses}`;
  return (await queries.getRows<MessageRow>(sql, ...parameters)).map(convertMessageRow);
}

/** Stores a message and returns its sequence. It takes the position of its placeholder, if any. */
export async function insertMessage(
  transaction: Transaction,
  message: NewMessage,
): Promise<number> {
  const isIncoming = message.direction === 'in';
  const { sequence } = await transaction.getRow<{ sequence: number }>(
    `INSERT INTO messages (contact_id, id, direction, type, body, reply_to_id, time, state, is_unread)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET type = excluded.type, body = excluded.body,
       reply_to_id = excluded.reply_to_id, is_unread = excluded.is_unread
     RETURNING sequence`,
    message.contactId,
    message.id,
    message.direction,
    message.type,
    message.body,
    message.replyToId,
    message.time,
    isIncoming ? null : 'queued',
    Number(isIncoming),
  );
  if (message.type === 'text') {
    const sql = 'INSERT INTO message_search (rowid, tokens) VALUES (?, ?)';
    await transaction.runStatement(sql, sequence, buildSearchTokens(message.body));
  }
  transaction.markContactChanged(message.contactId);
  return sequence;
}

/**
 * Stores a placeholder, and returns false if it exists. A run of placeholders is shown as one
 * notice, so only its first counts as unread.
 */
export async function insertPlaceholder(
  transaction: Transaction,
  contactId: number,
  id: string,
  time: number,
): Promise<boolean> {
  const row = await transaction.findRow(
    `INSERT INTO messages (contact_id, id, direction, type, body, time, is_unread)
     VALUES (?1, ?2, 'in', 'placeholder', '', ?3, (
       SELECT type FROM messages WHERE contact_id = ?1 ORDER BY sequence DESC LIMIT 1
     ) IS NOT 'placeholder')
     ON CONFLICT DO NOTHING RETURNING sequence`,
    contactId,
    id,
    time,
  );
  transaction.markContactChanged(contactId);
  return row !== null;
}

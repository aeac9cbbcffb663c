import type { SqlValue } from '../platform/interfaces';
import { indexMessages } from '../search/message-index';
import type { Queries, Transaction } from '../storage/database';
import {
  convertMessageRow,
  MESSAGE_COLUMNS,
  QUOTE_JOIN,
  type Direction,
  type Message,
  type MessageRow,
} from './message';

export interface NewMessage {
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

/**
 * Stores `messages` in order, and returns their sequences. Each takes the position of its
 * placeholder, if any.
 */
export async function insertMessages(
  transaction: Transaction,
  messages: readonly NewMessage[],
): Promise<number[]> {
  const rows = await transaction.getRows<{ sequence: number; type: string; body: string }>(
    `INSERT INTO messages (contact_id, id, direction, type, body, reply_to_id, time, state, is_unread)
     SELECT value->>'contactId', value->>'id', value->>'direction', value->>'type', value->>'body',
       value->>'replyToId', value->>'time', iif(value->>'direction' = 'out', 'queued', NULL),
       value->>'direction' = 'in'
     FROM json_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET type = excluded.type, body = excluded.body,
       reply_to_id = excluded.reply_to_id, is_unread = excluded.is_unread
     RETURNING sequence, type, body`,
    JSON.stringify(messages),
  );
  await indexMessages(
    transaction,
    rows.filter(({ type }) => type === 'text'),
  );
  for (const { contactId } of messages) transaction.markContactChanged(contactId);
  return rows.map(({ sequence }) => sequence);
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

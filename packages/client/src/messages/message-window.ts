import type { Queries } from '../storage/database';
import type { Message } from './message';
import { selectMessages } from './message-table';

export interface WindowRange {
  readonly anchorSequence: number;
  /** The most entries to read before the anchor. */
  readonly olderCount: number;
  /** The most entries to read at or after the anchor. */
  readonly newerCount: number;
}

/** A message, or the first of consecutive unreadable messages of one type. */
export interface WindowEntry extends Message {
  /** How many messages the entry stands for. */
  readonly runLength: number;
  /** The sequence of the last of them. */
  readonly lastSequence: number;
}

/** A bounded part of a conversation, oldest first. */
export interface MessageWindow {
  readonly entries: readonly WindowEntry[];
  readonly hasOlder: boolean;
  readonly hasNewer: boolean;
}

const WHERE_STARTS_ENTRY = `
  WHERE messages.contact_id = ? AND (
    messages.type IN ('text', 'unsupported') OR messages.type IS NOT (
      SELECT type FROM messages AS previous
      WHERE previous.contact_id = messages.contact_id AND previous.sequence < messages.sequence
      ORDER BY previous.sequence DESC LIMIT 1
    )
  )`;

async function buildEntry(queries: Queries, message: Message): Promise<WindowEntry> {
  if (message.type === 'text' || message.type === 'unsupported') {
    return { ...message, runLength: 1, lastSequence: message.sequence };
  }
  const run = await queries.getRow<{ runLength: number; lastSequence: number }>(
    `SELECT count(*) AS runLength, max(sequence) AS lastSequence FROM messages
     WHERE contact_id = ?1 AND sequence >= ?2 AND sequence < coalesce((
       SELECT sequence FROM messages WHERE contact_id = ?1 AND sequence > ?2 AND type != ?3
       ORDER BY sequence LIMIT 1
     ), ${Number.MAX_SAFE_INTEGER})`,
    message.contactId,
    message.sequence,
    message.type,
  );
  return { ...message, ...run };
}

export async function readMessageWindow(
  queries: Queries,
  contactId: number,
  { anchorSequence, olderCount, newerCount }: WindowRange,
): Promise<MessageWindow> {
  // One extra row on each side tells whether more exist.
  const selectSide = (clauses: string, count: number): Promise<Message[]> =>
    selectMessages(
      queries,
      `${WHERE_STARTS_ENTRY} AND ${clauses} LIMIT ?`,
      contactId,
      anchorSequence,
      count + 1,
    );
  const older = await selectSide(
    'messages.sequence < ? ORDER BY messages.sequence DESC',
    olderCount,
  );
  const newer = await selectSide('messages.sequence >= ? ORDER BY messages.sequence', newerCount);

  const entries: WindowEntry[] = [];
  for (const message of [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)]) {
    entries.push(await buildEntry(queries, message));
  }
  return { entries, hasOlder: older.length > olderCount, hasNewer: newer.length > newerCount };
}

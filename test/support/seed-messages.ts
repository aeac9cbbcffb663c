import { randomUUID } from 'node:crypto';

import type { Direction, FailureReason, MessageState, MessageType } from '@waxwing/client';

import type { Addressee, HeadlessPhone } from '../../dev/node/headless-phone';

export interface SeededMessage {
  body?: string;
  direction?: Direction;
  type?: MessageType;
  /** Defaults to `delivered` for an outgoing message. */
  state?: MessageState;
  failureReason?: FailureReason;
  time?: number;
  isPinned?: boolean;
  isUnread?: boolean;
  /** The index of an earlier message of the same call. Any other index quotes a deleted message. */
  replyToIndex?: number;
}

/** "Message 1" to "Message `count`", from alternating senders. `overrides` is keyed by that number. */
export function buildHistory(count: number, overrides: Record<number, SeededMessage> = {}) {
  return Array.from({ length: count }, (_, index): SeededMessage => ({
    body: `Message ${index + 1}`,
    direction: index % 3 === 1 ? 'out' : 'in',
    ...overrides[index + 1],
  }));
}

/** Writes messages straight into the database, with no change event. Returns their sequences. */
export async function seedMessages(
  phone: HeadlessPhone,
  peer: Addressee,
  messages: SeededMessage[],
) {
  const idPrefix = randomUUID();
  const rows = messages.map(({ replyToIndex, ...message }, index) => ({
    id: `${idPrefix}-${index}`,
    replyToId: replyToIndex === undefined ? null : `${idPrefix}-${replyToIndex}`,
    body: '',
    direction: 'in',
    type: 'text',
    state: message.direction === 'out' ? 'delivered' : null,
    time: Date.now(),
    isPinned: false,
    isUnread: false,
    ...message,
  }));
  const storedRows = await phone.queryDatabase(
    `INSERT INTO messages (contact_id, id, reply_to_id, body, direction, type, state,
       failure_reason, time, is_pinned, is_unread)
     SELECT ?, value->>'id', value->>'replyToId', value->>'body', value->>'direction',
       value->>'type', value->>'state', value->>'failureReason', value->>'time',
       value->>'isPinned', value->>'isUnread'
     FROM json_each(?) ORDER BY key RETURNING sequence`,
    await phone.getContactId(peer),
    JSON.stringify(rows),
  );
  return storedRows.map(({ sequence }) => Number(sequence)).sort((first, second) => first - second);
}

import { countCharacters } from '@waxwing/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_PINS_PER_CONVERSATION = 10;
const MAX_QUOTE_LENGTH = 80;

export type Direction = 'in' | 'out';

export type MessageType =
  | 'text'
  /** A later version of the app can show it. */
  | 'unsupported'
  /** It could not be decrypted, and its sender is being asked for it again. */
  | 'placeholder'
  /** The sender did not answer three requests. The text still replaces it if it arrives. */
  | 'unrecoverable';

export type MessageState = 'queued' | 'sent' | 'delivered' | 'failed';

export type FailureReason =
  | 'refused_by_recipient_server'
  | 'refused_by_own_server'
  /** The recipient's account does not exist, or is suspended. */
  | 'recipient_not_found'
  | 'own_account_suspended'
  /** The user's own server does not confirm the account. */
  | 'own_account_unverified'
  | 'key_mismatch'
  | 'invalid_keys'
  /** The user blocked the recipient while the message was queued. */
  | 'blocked'
  /** No attempt succeeded for 24 hours. */
  | 'expired'
  /** The recipient's mailbox was still full after 24 hours. */
  | 'mailbox_full'
  /** The server refused for any other reason. */
  | 'rejected';

/** The message that a reply refers to, read from the local copy. */
export type Quote =
  | { readonly isDeleted: true }
  | {
      readonly isDeleted: false;
      readonly sequence: number;
      readonly direction: Direction;
      readonly type: MessageType;
      readonly preview: string;
    };

export interface Message {
  /** The local id, which increases in arrival order. */
  readonly sequence: number;
  readonly contactId: number;
  readonly direction: Direction;
  readonly type: MessageType;
  /** Empty unless `type` is `text`. */
  readonly body: string;
  /** When it was written here, or reached the user's server. For display, never for order. */
  readonly time: number;
  /** Null for an incoming message. */
  readonly state: MessageState | null;
  readonly failureReason: FailureReason | null;
  readonly isPinned: boolean;
  readonly isUnread: boolean;
  readonly quote: Quote | null;
}

export interface MessageRow extends Omit<Message, 'isPinned' | 'isUnread' | 'quote'> {
  readonly isPinned: number;
  readonly isUnread: number;
  readonly replyToId: string | null;
  readonly quoteSequence: number | null;
  readonly quoteDirection: Direction;
  readonly quoteType: MessageType;
  readonly quoteBody: string;
}

/** Selects a `MessageRow` from the table `messages` joined with `QUOTE_JOIN`. */
export const MESSAGE_COLUMNS = `
  messages.sequence, messages.contact_id AS contactId, messages.direction, messages.type,
  iif(messages.type = 'text', messages.body, '') AS body, messages.time, messages.state,
  messages.failure_reason AS failureReason, messages.is_pinned AS isPinned,
  messages.is_unread AS isUnread, messages.reply_to_id AS replyToId,
  quoted.sequence AS quoteSequence, quoted.direction AS quoteDirection, quoted.type AS quoteType,
  iif(quoted.type = 'text', quoted.body, '') AS quoteBody`;

/** An id is unique only per direction. The earlier message wins, so a peer cannot replace one. */
export const QUOTE_JOIN = `
  LEFT JOIN messages AS quoted ON quoted.sequence = (
    SELECT min(+sequence) FROM messages AS candidate
    WHERE candidate.contact_id = messages.contact_id AND candidate.id = messages.reply_to_id
      AND candidate.sequence != messages.sequence
  )`;

/** One line of at most 80 characters, cut between graphemes. */
export function buildQuotePreview(body: string): string {
  const line = body.replace(/\s+/g, ' ').trim();
  if (countCharacters(line) <= MAX_QUOTE_LENGTH) return line;
  let preview = '';
  let length = 0;
  for (const grapheme of splitGraphemes(line)) {
    length += countCharacters(grapheme);
    if (length >= MAX_QUOTE_LENGTH) break;
    preview += grapheme;
  }
  return `${preview.trimEnd()}…`;
}

function readQuote(row: MessageRow): Quote | null {
  if (row.replyToId === null) return null;
  if (row.quoteSequence === null) return { isDeleted: true };
  return {
    isDeleted: false,
    sequence: row.quoteSequence,
    direction: row.quoteDirection,
    type: row.quoteType,
    preview: buildQuotePreview(row.quoteBody),
  };
}

export function convertMessageRow(row: MessageRow): Message {
  return {
    sequence: row.sequence,
    contactId: row.contactId,
    direction: row.direction,
    type: row.type,
    body: row.body,
    time: row.time,
    state: row.state,
    failureReason: row.failureReason,
    isPinned: row.isPinned === 1,
    isUnread: row.isUnread === 1,
    quote: readQuote(row),
  };
}

import { parseLink } from '@waxwing/protocol';
import { LinkifyIt, type Match } from 'linkify-it';

const DIRECTION_CONTROLS = /\p{Bidi_Control}/gu;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Thaana}\p{Script=Syriac}\p{Script=Nko}\p{Script=Adlam}]/u;
const HOST = /^(?:https?:\/\/)?([^/?#]*)/i;

const APP_SCHEMA = 'waxwing:';
const APP_LINK_TAIL = /^[\w@.:/?=&%-]*\w/;
/** The empty schema is a bare domain. Mail addresses match too, so that their hosts do not. */
const LINKED_SCHEMAS = ['http:', 'https:', '', APP_SCHEMA];

/** Every link matches this. The library's patterns are slow to compile, and slow to run. */
const POSSIBLE_LINK = /\.\S|\/\//;

/** Returns the length of the contact or invite link whose schema ends at `offset`, or 0. */
function measureAppLink(text: string, offset: number): number {
  const tail = APP_LINK_TAIL.exec(text.slice(offset))?.[0] ?? '';
  return parseLink(APP_SCHEMA + tail) === null ? 0 : tail.length;
}

const linkify = new LinkifyIt({ fuzzyLink: true }).add(APP_SCHEMA, { validate: measureAppLink });

export interface TextSegment {
  readonly text: string;
  /** Null for plain text. */
  readonly url: string | null;
}

/** A host that mixes ASCII letters with others, or hides a character, can imitate another. */
function isSafeLink({ schema, raw }: Match): boolean {
  const host = HOST.exec(raw)?.[1] ?? '';
  const isMixedHost = /[a-z]/i.test(host) && /\P{ASCII}/u.test(host);
  return LINKED_SCHEMAS.includes(schema) && !isMixedHost && !INVISIBLE_CHARACTER.test(raw);
}

/**
 * Splits a message into plain text and links. A message with a link loses its direction
 * controls, so that each link is drawn in the order in which it is opened.
 */
export function splitLinks(body: string): TextSegment[] {
  const text = body.replace(DIRECTION_CONTROLS, '');
  const matches = POSSIBLE_LINK.test(text) ? linkify.match(text) : null;
  const links = (matches ?? []).filter(isSafeLink);
  if (links.length === 0) return [{ text: body, url: null }];

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { schema, raw, index, lastIndex } of links) {
    // Android finds no app for a scheme in capitals.
    const url = schema === '' ? `https://${raw}` : schema + raw.slice(schema.length);
    segments.push({ text: text.slice(offset, index), url: null }, { text: raw, url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}

/** The direction of a paragraph is that of its first letter. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '');
}

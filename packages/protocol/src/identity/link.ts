import { isValidAddress } from './address';
import { foldTypedText, normalizeHost } from './host';

interface ContactLink {
  readonly kind: 'contact';
  readonly address: string;
}

export interface JoinLink {
  readonly kind: 'join';
  readonly host: string;
  readonly inviteCode: string | null;
  /** The address of the contact with whom the new account starts a chat. */
  readonly contactAddress: string | null;
}

export type Link = ContactLink | JoinLink;

const LINK = /^waxwing:\/\/(contact|join)\/([^/?#]+)\/?(?:\?([^#]*))?(?:#.*)?$/;
const INVITE_CODE = /^[0-9A-HJKMNP-TV-Z]{12}$/;

/**
 * Reads an invite code without regard to case, spaces or hyphens, and with Crockford's look-alike
 * letters. Returns it in groups of four, or null if the text is not a code.
 */
export function normalizeInviteCode(text: string): string | null {
  const code = foldTypedText(text)
    .replace(/[\s\p{Dash}]/gu, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1')
    .toUpperCase();
  return INVITE_CODE.test(code) ? `${code.slice(0, 4)}-${code.slice(4, 8)}-${code.slice(8)}` : null;
}

export function formatLink(link: Link): string {
  if (link.kind === 'contact') return `waxwing://contact/${link.address}`;
  const parameters: string[] = [];
  if (link.inviteCode !== null) parameters.push(`code=${link.inviteCode}`);
  if (link.contactAddress !== null) parameters.push(`contact=${link.contactAddress}`);
  const query = parameters.length > 0 ? `?${parameters.join('&')}` : '';
  return `waxwing://join/${link.host}${query}`;
}

/** Returns null unless `text` is a Waxwing link whose every known part is valid. */
export function parseLink(text: string): Link | null {
  const [, kind, encodedTarget, query = ''] = LINK.exec(foldTypedText(text)) ?? [];
  if (encodedTarget === undefined) return null;
  try {
    const target = decodeURIComponent(encodedTarget);
    if (kind === 'join') return parseJoinLink(target, query);
    return isValidAddress(target) ? { kind: 'contact', address: target } : null;
  } catch (error) {
    if (error instanceof URIError) return null;
    throw error;
  }
}

function parseJoinLink(target: string, query: string): JoinLink | null {
  const host = normalizeHost(target);
  const typedCode = readParameter(query, 'code');
  const inviteCode = typedCode === null ? null : normalizeInviteCode(typedCode);
  const contactAddress = readParameter(query, 'contact');
  if (host === null) return null;
  if (typedCode !== null && inviteCode === null) return null;
  if (contactAddress !== null && !isValidAddress(contactAddress)) return null;
  return { kind: 'join', host, inviteCode, contactAddress };
}

function readParameter(query: string, name: string): string | null {
  const pair = query.split('&').find((candidate) => candidate.startsWith(`${name}=`));
  return pair === undefined ? null : decodeURIComponent(pair.slice(name.length + 1));
}

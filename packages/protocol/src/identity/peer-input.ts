import { foldTypedText, normalizeHost } from './host';
import { parseLink } from './link';

export type PeerInput =
  | { readonly kind: 'address'; readonly address: string }
  /** A null `host` means the user's own server. */
  | { readonly kind: 'alias'; readonly alias: string; readonly host: string | null };

const ADDRESS_IN_TEXT = /(?<![a-z0-9])([a-z2-7]{26})\s*@\s*([\p{L}\p{M}\p{N}.-]+(?::\d+)?)/gu;
/** Base32 has no 0 or 1, so they are accepted as the letters that they resemble. */
const TYPED_ALIAS = /^[@#]?([a-z0-7]{5})(?:@(.+)|\.)?$/;

function findAddresses(text: string): string[] {
  const addresses = new Set<string>();
  for (const [, accountId, typedHost = ''] of text.matchAll(ADDRESS_IN_TEXT)) {
    const host = normalizeHost(typedHost);
    if (host !== null) addresses.add(`${accountId}@${host}`);
  }
  return [...addresses];
}

/**
 * Reads what a user typed, pasted or scanned to find a person: a link, an address (also inside a
 * sentence, or with white space in its id), an alias or `alias@host`. Returns null for anything
 * else, and for text that holds several different addresses.
 */
export function parsePeerInput(text: string): PeerInput | null {
  const link = parseLink(text);
  if (link !== null) {
    const address = link.kind === 'contact' ? link.address : link.contactAddress;
    return address === null ? null : { kind: 'address', address };
  }

  const foldedText = foldTypedText(text);
  // White space after the `@` stays, or a following word would become part of the host.
  const compactText = foldedText.replace(/^[^@]*/, (prefix) => prefix.replace(/\s/g, ''));
  const addressesInText = findAddresses(foldedText);
  const [address, otherAddress] =
    addressesInText.length > 0 ? addressesInText : findAddresses(compactText);
  if (address !== undefined) {
    return otherAddress === undefined ? { kind: 'address', address } : null;
  }

  const [, typedAlias, typedHost] = TYPED_ALIAS.exec(foldedText.replace(/\s?@\s*/, '@')) ?? [];
  if (typedAlias === undefined) return null;
  const alias = typedAlias.replace(/0/g, 'o').replace(/1/g, 'l');
  if (typedHost === undefined) return { kind: 'alias', alias, host: null };
  const host = normalizeHost(typedHost);
  return host === null ? null : { kind: 'alias', alias, host };
}

import { hasErrorCode } from '@waxwing/client';
import { getHost, parseLink, parsePeerInput } from '@waxwing/protocol';

import { describeTypedHostError, i18n } from '../../i18n';

/** Names the host that a lookup of `text` would contact, which a long address hides in the field. */
export function describeLookupTarget(text: string, ownHost: string): string {
  const input = parsePeerInput(text);
  if (input === null) return i18n.t('newChat:fieldHint');
  const host = input.kind === 'address' ? getHost(input.address) : (input.host ?? ownHost);
  return i18n.t('newChat:hostHint', { host });
}

/** Common mistakes in text that `parsePeerInput` rejects. The first match names the cause. */
const INPUT_MISTAKES = [
  { pattern: /waxwing:\/\//i, key: 'onboarding:invalidLink' },
  { pattern: /^(?=\w{0,4}[89])\w{5}(?:@|$)/, key: 'newChat:mistakes.invalidAlias' },
  { pattern: /^\w{26}@?$/, key: 'newChat:mistakes.missingHost' },
  { pattern: /^(?:\w{5}|[a-z2-7]{26})@[^@]*$/i, key: 'newChat:mistakes.invalidHost' },
  { pattern: /^\w+@[^@]+$/, key: 'newChat:mistakes.invalidAccountId' },
  { pattern: /^[^@\d]+$/, key: 'newChat:mistakes.name' },
] as const;

export function describeLookupError(error: Error, text: string): string {
  if (!hasErrorCode(error, 'invalid_address')) return describeTypedHostError(error);
  if (parseLink(text)?.kind === 'join') return i18n.t('newChat:mistakes.inviteLink');
  const mistake = INPUT_MISTAKES.find(({ pattern }) => pattern.test(text.trim()));
  return i18n.t(mistake?.key ?? 'errors:invalid_address');
}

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

export function describeLookupError(error: Error, text: string): string {
  const isInvite = hasErrorCode(error, 'invalid_address') && parseLink(text)?.kind === 'join';
  return isInvite ? i18n.t('newChat:inviteLink') : describeTypedHostError(error);
}

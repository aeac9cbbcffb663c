// The rules of the form that creates an account. A validator returns its error's text, or true.
import { hasErrorCode } from '@waxwing/client';
import {
  cleanName,
  countCharacters,
  MAX_NAME_LENGTH,
  normalizeHost,
  normalizeInviteCode,
  parseLink,
  parsePeerInput,
  type JoinLink,
} from '@waxwing/protocol';

import { i18n } from '../../../i18n';

const LINK_IN_TEXT = /waxwing:\/\/\S*[a-z0-9]/i;
const IP_ADDRESS = /(?:^|\/\/)(?:\d+(?:\.\d+){3}|\[[\da-f:]+\])(?:[:/]|$)/i;

export interface ConnectValues {
  readonly server: string;
  readonly inviteCode: string;
  readonly displayName: string;
}

/** Finds an invite link in `text`, which may be a whole shared message. */
export function findJoinLink(text: string): JoinLink | null {
  const link = parseLink(LINK_IN_TEXT.exec(text)?.[0] ?? '');
  return link?.kind === 'join' ? link : null;
}

export function validateServer(text: string): string | true {
  if (normalizeHost(text) !== null) return true;
  if (text.trim() === '') return i18n.t('onboarding:server.required');
  if (IP_ADDRESS.test(text.trim())) return i18n.t('onboarding:server.isIpAddress');
  if (text.includes('@') && parsePeerInput(text) !== null) {
    return i18n.t('onboarding:server.isPerson');
  }
  return i18n.t(LINK_IN_TEXT.test(text) ? 'onboarding:invalidLink' : 'errors:invalid_host');
}

export function validateInviteCode(text: string): string | true {
  return (
    text.trim() === '' || normalizeInviteCode(text) !== null || i18n.t('errors:invite_invalid')
  );
}

export function validateDisplayName(text: string): string | true {
  const length = countCharacters(cleanName(text));
  if (length === 0) return i18n.t('onboarding:name.required');
  return length <= MAX_NAME_LENGTH || i18n.t('onboarding:name.tooLong', { limit: MAX_NAME_LENGTH });
}

export function isInviteError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'invite_required',
    'invite_invalid',
    'invite_expired',
    'invite_exhausted',
  );
}

/** The field that a failed registration concerns. `root` is the form as a whole. */
export function getErrorField(error: unknown): 'server' | 'inviteCode' | 'root' {
  if (isInviteError(error)) return 'inviteCode';
  const isServerError = hasErrorCode(
    error,
    'unreachable',
    'untrusted_certificate',
    'invalid_response',
    'unsupported_protocol',
    'host_mismatch',
    'invalid_host',
    'registration_closed',
    'unavailable',
  );
  return isServerError ? 'server' : 'root';
}

import { hasErrorCode } from '@waxwing/client';
import { normalizeHost } from '@waxwing/protocol';

import { describeError, i18n, isolateText } from '../../../i18n';

/** The props of a `TextField` that takes server addresses. */
export const HOST_FIELD_PROPS = {
  isMono: true,
  isOutlined: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'url',
} as const;

/** Whether `text` names `host` on its own, in a link or in a person's address. */
export function includesHost(text: string, host: string): boolean {
  return text.split(/[\s,;@]+/).some((part) => normalizeHost(part) === host);
}

/** Like `describeError`, but quotes the entry that is not a server address. */
export function describeHostError(error: unknown): string {
  const entry = hasErrorCode(error, 'invalid_host') ? error.details.invalidEntry : undefined;
  if (entry === undefined) return describeError(error);
  return i18n.t('admin:federation.invalidEntry', { entry: isolateText(entry) });
}

export function describeDomainListError(error: unknown): string {
  if (hasErrorCode(error, 'text_empty')) return i18n.t('admin:federation.noEntry');
  // The server refuses a list as a whole only for its size.
  return hasErrorCode(error, 'invalid_request', 'payload_too_large')
    ? i18n.t('admin:federation.tooMany')
    : describeHostError(error);
}

import { ClientError, hasErrorCode } from '@waxwing/client';

import { i18n } from './instance';

/** The words for any failure. They never include text that a server wrote. */
export function describeError(error: unknown): string {
  if (!(error instanceof ClientError)) return i18n.t('errors:unexpected');
  const { host = i18n.t('errors:theServer'), refusedBy, status = 0 } = error.details;
  if (refusedBy === 'sender') return i18n.t('errors:federation_refused_by_sender', { host });
  // A proxy answers for a server that is down.
  const code = error.code === 'invalid_response' && status >= 500 ? 'unavailable' : error.code;
  return i18n.t(`errors:${code}`, { host });
}

/** Like `describeError`, for a request to a host that the user typed and may have mistyped. */
export function describeTypedHostError(error: unknown): string {
  const host = hasErrorCode(error, 'unreachable') ? error.details.host : undefined;
  return host === undefined ? describeError(error) : i18n.t('errors:unreachable_typed', { host });
}

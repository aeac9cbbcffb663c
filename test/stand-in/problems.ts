import type { HttpResponse } from '@waxwing/client';

const STATUS_BY_CODE = {
  invalid_signature: 401,
  clock_skew: 401,
  nonce_reused: 401,
  account_unknown: 401,
  registration_closed: 403,
  invite_required: 403,
  invite_invalid: 403,
  invite_expired: 403,
  invite_exhausted: 403,
  account_suspended: 403,
  role_required: 403,
  sender_unverified: 403,
  federation_refused: 403,
  not_found: 404,
  alias_ambiguous: 409,
  last_admin: 409,
  payload_too_large: 413,
  invalid_request: 422,
  rate_limited: 429,
  mailbox_full: 429,
  sender_server_unreachable: 503,
  unavailable: 503,
};
const RETRYABLE_STATUSES = [429, 503];
const DEFAULT_RETRY_AFTER_SECONDS = 5;

export type ProblemCode = keyof typeof STATUS_BY_CODE;

export interface ProblemFields {
  serverTime?: number;
  refusedBy?: 'recipient' | 'sender';
  /** Seconds. Applies to the statuses 429 and 503. */
  retryAfter?: number;
}

/** Thrown by a route to answer with an error of the protocol. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly fields: ProblemFields = {},
  ) {
    super(code);
  }
}

export function createProblemResponse(code: ProblemCode, fields: ProblemFields = {}): HttpResponse {
  const status = STATUS_BY_CODE[code];
  const retryAfter = RETRYABLE_STATUSES.includes(status)
    ? (fields.retryAfter ?? DEFAULT_RETRY_AFTER_SECONDS)
    : undefined;
  return {
    status,
    retryAfter: retryAfter === undefined ? null : String(retryAfter),
    body: JSON.stringify({ title: code, status, code, ...fields, retryAfter }),
  };
}

import { ProtocolError } from '@waxwing/protocol';
import type { ApiSchemas } from './api/schemas';

export type ClientErrorCode =
  | ApiSchemas['ErrorCode']
  /** No complete response arrived. */
  | 'unreachable'
  | 'untrusted_certificate'
  /** The response is not one that a Waxwing server gives. */
  | 'invalid_response'
  | 'unsupported_protocol'
  /** The server calls itself by another name, which is in `details.host`. */
  | 'host_mismatch'
  | 'invalid_host'
  | 'invalid_address'
  | 'own_address'
  | 'blocked'
  | 'key_mismatch'
  /** A key bundle has a bad prekey signature or an unusable key. */
  | 'invalid_keys'
  | 'request_not_accepted'
  | 'text_empty'
  | 'text_too_long'
  | 'pin_limit_reached'
  /** Another admin changed the federation mode since it was read. */
  | 'federation_mode_changed'
  /** The client has been closed. */
  | 'closed';

export interface ClientErrorDetails {
  readonly status?: number;
  readonly refusedBy?: ApiSchemas['RefusedBy'];
  readonly retryAfterMs?: number;
  /** The server that was called. */
  readonly host?: string;
  /** Set with `key_mismatch`, `invalid_keys` and `blocked`. */
  readonly address?: string;
  /** Set with `blocked`: the contact to unblock. */
  readonly contactId?: number;
  /** The entry that a server refused. Only with `invalid_host` is it known to be the user's text. */
  readonly invalidEntry?: string;
}

/** A request that the network duplicated gets `nonce_reused`; a retry has a new nonce. */
const RETRYABLE_CODES: readonly ClientErrorCode[] = [
  'unreachable',
  'untrusted_certificate',
  'nonce_reused',
  'clock_skew',
];

/** An expected failure. The app translates `code`, and shows no text written by a server. */
export class ClientError extends Error {
  override readonly name = 'ClientError';

  constructor(
    readonly code: ClientErrorCode,
    readonly details: ClientErrorDetails = {},
  ) {
    super(details.status === undefined ? code : `${code} (HTTP ${details.status})`);
  }

  /** Whether the same request may succeed later. A 2xx status here means an unreadable body. */
  get isRetryable(): boolean {
    const { status } = this.details;
    if (RETRYABLE_CODES.includes(this.code)) return true;
    return status !== undefined && (status < 300 || status === 429 || status >= 500);
  }
}

export function hasErrorCode(error: unknown, ...codes: ClientErrorCode[]): error is ClientError {
  return error instanceof ClientError && codes.includes(error.code);
}

/** Runs `operation` on the keys that a server gave for `address`, and converts its refusal. */
export function convertKeyErrors<Result>(address: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    if (!(error instanceof ProtocolError)) throw error;
    throw new ClientError(error.code === 'key_mismatch' ? error.code : 'invalid_keys', { address });
  }
}

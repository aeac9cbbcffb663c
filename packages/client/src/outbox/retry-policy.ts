import { DAY_MS, MINUTE_MS, SECOND_MS } from '../durations';
import type { ClientError } from '../errors';
import type { FailureReason } from '../messages/message';
import type { OutboxItem } from './outbox-table';

const FIRST_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** An item whose attempt fails this long after it was queued is not retried. */
export const ITEM_LIFETIME_MS = DAY_MS;

export type RetrySchedule = Pick<OutboxItem, 'attemptCount' | 'nextAttemptAt'>;

/** The wait until `dueAt`. A wait above `maxDelayMs` means that the clock was set back: no wait. */
export function computeRemainingDelay(dueAt: number, now: number, maxDelayMs: number): number {
  const delayMs = dueAt - now;
  return delayMs > 0 && delayMs <= maxDelayMs ? delayMs : 0;
}

export function computeAttemptDelay(item: OutboxItem, now: number): number {
  return computeRemainingDelay(item.nextAttemptAt, now, MAX_DELAY_MS);
}

/**
 * The schedule after a failed attempt. An early attempt, such as one caused by a new message, does
 * not advance the backoff.
 */
export function computeRetrySchedule(
  item: OutboxItem,
  error: ClientError,
  now: number,
): RetrySchedule {
  const remainingDelayMs = computeAttemptDelay(item, now);
  const wasEarly = remainingDelayMs > 0;
  const backoffMs = wasEarly
    ? remainingDelayMs
    : (FIRST_DELAYS_MS[item.attemptCount] ?? MAX_DELAY_MS);
  const delayMs = Math.min(Math.max(backoffMs, error.details.retryAfterMs ?? 0), MAX_DELAY_MS);
  return {
    attemptCount: wasEarly ? item.attemptCount : item.attemptCount + 1,
    nextAttemptAt: Math.min(now + Math.ceil(delayMs), item.createdAt + ITEM_LIFETIME_MS),
  };
}

/** Why a message failed, given the error of its last attempt. */
export function getFailureReason(error: ClientError): FailureReason {
  switch (error.code) {
    case 'federation_refused':
      return error.details.refusedBy === 'sender'
        ? 'refused_by_own_server'
        : 'refused_by_recipient_server';
    case 'not_found':
      return 'recipient_not_found';
    case 'account_suspended':
      return 'own_account_suspended';
    case 'account_unknown':
    case 'sender_unverified':
      return 'own_account_unverified';
    case 'key_mismatch':
    case 'invalid_keys':
    case 'mailbox_full':
      return error.code;
    default:
      return error.isRetryable ? 'expired' : 'rejected';
  }
}

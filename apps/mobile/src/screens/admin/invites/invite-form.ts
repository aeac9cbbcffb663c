import type { NewInvite } from '@waxwing/client';
import { secondsInDay } from 'date-fns/constants';

/** The server refuses a higher `maxUses`. */
export const MAX_INVITE_USES = 100_000;

/** Null is an invite that never expires. */
export const LIFETIMES_IN_DAYS = [1, 7, 30, null] as const;

export interface InviteValues {
  readonly maxUses: string;
  readonly lifetimeInDays: (typeof LIFETIMES_IN_DAYS)[number];
  readonly addsContact: boolean;
}

export const DEFAULT_INVITE_VALUES: InviteValues = {
  maxUses: '1',
  lifetimeInDays: 7,
  addsContact: false,
};

/** Digits, which may be grouped in threes, as in "1,000" or "1 000". */
const WHOLE_NUMBER = /^\d+(?:[\s,.]\d{3})*$/;

/** Returns null unless `text` is a whole number from 1 to `MAX_INVITE_USES`. */
function parseMaxUses(text: string): number | null {
  const maxUses = Number(text.replace(/\D/g, ''));
  const isValid = WHOLE_NUMBER.test(text.trim()) && maxUses >= 1 && maxUses <= MAX_INVITE_USES;
  return isValid ? maxUses : null;
}

/** Returns null if `maxUses` is invalid. */
export function buildNewInvite(values: InviteValues): NewInvite | null {
  const maxUses = parseMaxUses(values.maxUses);
  if (maxUses === null) return null;
  return {
    kind: values.addsContact ? 'contact' : 'server',
    maxUses,
    expiresInSeconds: values.lifetimeInDays === null ? null : values.lifetimeInDays * secondsInDay,
  };
}

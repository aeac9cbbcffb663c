import {
  cleanName,
  countCharacters,
  MAX_NAME_LENGTH,
  normalizeInviteCode,
} from '@waxwing/protocol';
import { ClientError } from './errors';

export function checkTextLength(text: string, maxLength: number): void {
  if (countCharacters(text) > maxLength) throw new ClientError('text_too_long');
}

/** Cleans a name that the user typed. Returns null if nothing visible remains. */
export function parseOptionalName(text: string): string | null {
  const name = cleanName(text);
  checkTextLength(name, MAX_NAME_LENGTH);
  return name === '' ? null : name;
}

/** Returns null if `text` is blank. */
export function parseOptionalInviteCode(text: string): string | null {
  const inviteCode = normalizeInviteCode(text);
  if (inviteCode === null && text.trim() !== '') throw new ClientError('invite_invalid');
  return inviteCode;
}

export function parseDisplayName(text: string): string {
  const name = parseOptionalName(text);
  if (name === null) throw new ClientError('text_empty');
  return name;
}

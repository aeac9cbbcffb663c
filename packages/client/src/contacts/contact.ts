import { getAlias } from '@waxwing/protocol';

/** `declined` also covers any other sender whom the user has not accepted and does not see. */
export type ContactStatus = 'request' | 'accepted' | 'declined';

/** `unblock_pending`: still blocked, until the mailbox has been emptied. */
export type BlockState = 'none' | 'blocked' | 'unblock_pending';

export interface Contact {
  readonly id: number;
  readonly address: string;
  /** What to show: the nickname, else the received name, else the alias. */
  readonly name: string;
  readonly nickname: string | null;
  readonly receivedName: string | null;
  readonly status: ContactStatus;
  readonly blockState: BlockState;
  readonly isVerified: boolean;
  /** The last key bundle that the contact's server gave failed the key check. */
  readonly hasKeyMismatch: boolean;
}

export interface ContactRow {
  readonly contactId: number;
  readonly address: string;
  readonly nickname: string | null;
  readonly receivedName: string | null;
  readonly status: ContactStatus;
  readonly isUnblockPending: number | null;
  readonly isVerified: number;
  readonly hasKeyMismatch: number;
}

/** Selects a `ContactRow` from the table `contacts`. */
export const CONTACT_COLUMNS = `
  contacts.id AS contactId, contacts.address, contacts.nickname, contacts.status,
  contacts.received_name AS receivedName, contacts.is_verified AS isVerified,
  contacts.has_key_mismatch AS hasKeyMismatch,
  (SELECT is_unblock_pending FROM blocks WHERE blocks.account_id = contacts.account_id)
    AS isUnblockPending`;

// Conditions on the table `contacts`.
export const IS_NOT_BLOCKED = 'contacts.account_id NOT IN (SELECT account_id FROM blocks)';
/** False before the first activity, and after the conversation is deleted. */
export const IS_LISTED = 'contacts.activity_order > 0';
export const IS_OPEN_REQUEST = `contacts.status = 'request' AND ${IS_NOT_BLOCKED}`;

function getBlockState({ isUnblockPending }: ContactRow): BlockState {
  if (isUnblockPending === null) return 'none';
  return isUnblockPending === 1 ? 'unblock_pending' : 'blocked';
}

export function convertContactRow(row: ContactRow): Contact {
  return {
    id: row.contactId,
    address: row.address,
    name: row.nickname ?? row.receivedName ?? getAlias(row.address),
    nickname: row.nickname,
    receivedName: row.receivedName,
    status: row.status,
    blockState: getBlockState(row),
    isVerified: row.isVerified === 1,
    hasKeyMismatch: row.hasKeyMismatch === 1,
  };
}

export function isBlocked(contact: Contact): boolean {
  return contact.blockState !== 'none';
}

/**
 * Whether the app may call this contact's server without being asked to. Any such call reveals the
 * user's IP address and that the phone is on.
 */
export function canSendTo(contact: Contact): boolean {
  return contact.status === 'accepted' && !isBlocked(contact);
}

import { getAccountId } from '@waxwing/protocol';
import { indexContact } from '../search/chat-index';
import { foldText } from '../search/tokens';
import type { Queries, Transaction } from '../storage/database';
import {
  CONTACT_COLUMNS,
  convertContactRow,
  IS_LISTED,
  type Contact,
  type ContactRow,
  type ContactStatus,
} from './contact';

export async function getContact(queries: Queries, contactId: number): Promise<Contact> {
  const sql = `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id = ?`;
  return convertContactRow(await queries.getRow<ContactRow>(sql, contactId));
}

/** The contacts that exist for `addresses`, by address. */
export async function findContacts(
  queries: Queries,
  addresses: readonly string[],
): Promise<Map<string, Contact>> {
  const rows = await queries.getRows<ContactRow>(
    `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE address IN (SELECT value FROM json_each(?))`,
    JSON.stringify(addresses),
  );
  return new Map(rows.map((row) => [row.address, convertContactRow(row)]));
}

export async function findContact(queries: Queries, address: string): Promise<Contact | null> {
  return (await findContacts(queries, [address])).get(address) ?? null;
}

/** A contact that did not exist starts as `declined`, which no list shows. */
export async function getOrCreateContact(
  transaction: Transaction,
  address: string,
): Promise<Contact> {
  const contact = await findContact(transaction, address);
  if (contact !== null) return contact;
  const { id } = await transaction.getRow<{ id: number }>(
    `INSERT INTO contacts (address, account_id, status) VALUES (?, ?, 'declined') RETURNING id`,
    address,
    getAccountId(address),
  );
  return getContact(transaction, id);
}

/** Null until a session with the contact has existed. */
export async function findIdentityKey(
  queries: Queries,
  contactId: number,
): Promise<Uint8Array | null> {
  const sql = 'SELECT identity_key AS identityKey FROM contacts WHERE id = ?';
  return (await queries.getRow<{ identityKey: Uint8Array | null }>(sql, contactId)).identityKey;
}

export async function setContactStatus(
  transaction: Transaction,
  contactIds: readonly number[],
  status: ContactStatus,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE contacts SET status = ? WHERE id IN (SELECT value FROM json_each(?))',
    status,
    JSON.stringify(contactIds),
  );
  for (const contactId of contactIds) transaction.markContactChanged(contactId);
}

export async function setContactName(
  transaction: Transaction,
  contactId: number,
  column: 'nickname' | 'received_name',
  name: string | null,
): Promise<void> {
  const { status } = await transaction.getRow<{ status: ContactStatus }>(
    `UPDATE contacts SET ${column} = ?, folded_${column} = ? WHERE id = ? RETURNING status`,
    name,
    name === null ? null : foldText(name),
    contactId,
  );
  if (status === 'accepted') await indexContact(transaction, contactId);
  transaction.markContactChanged(contactId);
}

export async function setContactFlag(
  transaction: Transaction,
  contactId: number,
  column: 'is_verified' | 'has_key_mismatch' | 'has_used_unknown_prekey',
  value: boolean,
): Promise<void> {
  const sql = `UPDATE contacts SET ${column} = ? WHERE id = ?`;
  await transaction.runStatement(sql, Number(value), contactId);
  transaction.markContactChanged(contactId);
}

/**
 * Moves the conversations to the top of their lists, the last of `contactIds` first. The order is
 * a counter, not a clock.
 */
export async function recordActivity(
  transaction: Transaction,
  contactIds: readonly number[],
  time: number,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE contacts
     SET activity_order = (SELECT coalesce(max(activity_order), 0) FROM contacts WHERE ${IS_LISTED})
           + active.key + 1,
         activity_at = ?
     FROM json_each(?) AS active WHERE contacts.id = active.value`,
    time,
    JSON.stringify(contactIds),
  );
  for (const contactId of contactIds) transaction.markContactChanged(contactId);
}

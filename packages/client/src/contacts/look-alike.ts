import { getAlias } from '@waxwing/protocol';
import { foldText } from '../search/tokens';
import type { Queries } from '../storage/database';
import { CONTACT_COLUMNS, convertContactRow, type Contact, type ContactRow } from './contact';

/** An accepted contact for whom another could be mistaken. */
export interface LookAlike {
  readonly sharedField: 'alias' | 'name';
  readonly contact: Contact;
}

/** Finds another accepted contact with the alias of `contact`, or with the name that it claims. */
export async function findLookAlike(queries: Queries, contact: Contact): Promise<LookAlike | null> {
  // `~` sorts after every character of an account id. The unary `+` keeps SQLite from scanning all
  // accepted contacts instead of using the three narrow indexes.
  const row = await queries.findRow<ContactRow & { sharesAlias: number }>(
    `SELECT ${CONTACT_COLUMNS}, substr(account_id, 1, length(?2)) = ?2 AS sharesAlias
     FROM contacts
     WHERE id != ?1 AND +status = 'accepted' AND id IN (
       SELECT id FROM contacts WHERE account_id BETWEEN ?2 AND ?2 || '~'
       UNION ALL SELECT id FROM contacts WHERE folded_received_name = ?3 AND status = 'accepted'
       UNION ALL SELECT id FROM contacts WHERE folded_nickname = ?3 AND status = 'accepted'
     )
     ORDER BY sharesAlias DESC LIMIT 1`,
    contact.id,
    getAlias(contact.address),
    contact.receivedName === null ? null : foldText(contact.receivedName),
  );
  if (row === null) return null;
  return { sharedField: row.sharesAlias === 1 ? 'alias' : 'name', contact: convertContactRow(row) };
}

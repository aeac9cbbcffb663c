import { getAlias } from '@waxwing/protocol';
import type { Queries } from '../storage/database';
import { CONTACT_COLUMNS, convertContactRow, type Contact, type ContactRow } from './contact';

/** An accepted contact for whom another could be mistaken. */
export interface LookAlike {
  readonly sharedField: 'alias' | 'name';
  readonly contact: Contact;
}

interface LookAlikeRow extends ContactRow {
  readonly subjectId: number;
}

// `~` sorts after every character of an account id. The unary `+` keeps SQLite from scanning all
// accepted contacts instead of using the narrow index of account ids.
const SELECT_LOOK_ALIKES = `
  SELECT ${CONTACT_COLUMNS}, subject.id AS subjectId
  FROM json_each(?) AS alias
  CROSS JOIN contacts AS subject ON subject.id = CAST(alias.key AS INTEGER)
  CROSS JOIN contacts ON contacts.id = coalesce(
    (SELECT id FROM contacts WHERE id != subject.id AND +status = 'accepted'
      AND account_id BETWEEN alias.value AND alias.value || '~'),
    (SELECT id FROM contacts WHERE id != subject.id AND status = 'accepted'
      AND folded_received_name = subject.folded_received_name),
    (SELECT id FROM contacts WHERE id != subject.id AND status = 'accepted'
      AND folded_nickname = subject.folded_received_name)
  )`;

/**
 * For each of `subjects`, finds another accepted contact with its alias or with the name that it
 * claims. The result's keys are the ids of the subjects that have one.
 */
export async function findLookAlikes(
  queries: Queries,
  subjects: readonly Contact[],
): Promise<Map<number, LookAlike>> {
  const aliasById = Object.fromEntries(subjects.map(({ id, address }) => [id, getAlias(address)]));
  const rows = await queries.getRows<LookAlikeRow>(SELECT_LOOK_ALIKES, JSON.stringify(aliasById));
  return new Map(
    rows.map((row) => {
      const sharedField = getAlias(row.address) === aliasById[row.subjectId] ? 'alias' : 'name';
      return [row.subjectId, { sharedField, contact: convertContactRow(row) }];
    }),
  );
}

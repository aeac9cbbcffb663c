// The table `chat_search` holds an accepted contact's address and every suffix of its names, so
// that any part of a name is the start of a term.
import type { Queries, Transaction } from '../storage/database';

/** Replaces the contact's terms. Call it when an accepted contact is added or renamed. */
export async function indexContact(transaction: Transaction, contactId: number): Promise<void> {
  await transaction.runStatement('DELETE FROM chat_search WHERE contact_id = ?', contactId);
  await transaction.runStatement(
    `WITH RECURSIVE suffixes (term) AS (
       SELECT folded_nickname FROM contacts WHERE id = ?1
       UNION SELECT folded_received_name FROM contacts WHERE id = ?1
       UNION SELECT substr(term, 2) FROM suffixes WHERE length(term) > 1
     )
     INSERT INTO chat_search (term, contact_id)
     SELECT term, ?1 FROM suffixes WHERE term IS NOT NULL
     UNION SELECT address, id FROM contacts WHERE id = ?1`,
    contactId,
  );
}

/** At most `limit` contacts with a term that starts with `foldedText`, in no order. */
export async function findIndexedContactIds(
  queries: Queries,
  foldedText: string,
  limit: number,
): Promise<number[]> {
  // The byte 0xff sorts after every UTF-8 character.
  const { ids } = await queries.getRow<{ ids: string }>(
    `SELECT json_group_array(contact_id) AS ids FROM (
       SELECT DISTINCT contact_id FROM chat_search WHERE term BETWEEN ?1 AND ?1 || x'ff' LIMIT ?2
     )`,
    foldedText,
    limit,
  );
  return JSON.parse(ids) as number[];
}

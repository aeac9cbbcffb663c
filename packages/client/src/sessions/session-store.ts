import {
  deserializeSession,
  encodeHex,
  MAX_SESSIONS_PER_CONTACT,
  serializeSession,
  type Session,
} from '@waxwing/protocol';
import type { Queries, Transaction } from '../storage/database';

export async function hasSession(queries: Queries, contactId: number): Promise<boolean> {
  const row = await queries.findRow(
    'SELECT 1 FROM sessions WHERE contact_id = ? LIMIT 1',
    contactId,
  );
  return row !== null;
}

/** The session to send on: the one most recently created or decrypted with. */
export async function getCurrentSession(queries: Queries, contactId: number): Promise<Session> {
  const { state } = await queries.getRow<{ state: string }>(
    'SELECT state FROM sessions WHERE contact_id = ? ORDER BY use_order DESC LIMIT 1',
    contactId,
  );
  return deserializeSession(state);
}

export async function findSession(
  queries: Queries,
  contactId: number,
  sessionId: Uint8Array,
): Promise<Session | null> {
  const sql = 'SELECT state FROM sessions WHERE contact_id = ? AND id = ?';
  const row = await queries.findRow<{ state: string }>(sql, contactId, encodeHex(sessionId));
  return row === null ? null : deserializeSession(row.state);
}

/** Stores `session` as the contact's current one. */
export async function saveSession(
  transaction: Transaction,
  contactId: number,
  session: Session,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO sessions (contact_id, id, state, use_order)
     VALUES (?1, ?2, ?3, (SELECT coalesce(max(use_order), 0) + 1 FROM sessions WHERE contact_id = ?1))
     ON CONFLICT DO UPDATE SET state = excluded.state, use_order = excluded.use_order`,
    contactId,
    encodeHex(session.id),
    serializeSession(session),
  );
}

/** Stores a new session and the identity key that it proves, and drops the oldest sessions. */
export async function addSession(
  transaction: Transaction,
  contactId: number,
  session: Session,
): Promise<void> {
  await saveSession(transaction, contactId, session);
  await transaction.runStatement(
    `DELETE FROM sessions WHERE contact_id = ?1 AND id NOT IN (
       SELECT id FROM sessions WHERE contact_id = ?1
       ORDER BY use_order DESC LIMIT ${MAX_SESSIONS_PER_CONTACT}
     )`,
    contactId,
  );
  await transaction.runStatement(
    'UPDATE contacts SET identity_key = ? WHERE id = ?',
    session.peerIdentityKey,
    contactId,
  );
}

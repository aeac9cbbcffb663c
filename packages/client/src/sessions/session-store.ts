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

/** The session to send on, by contact id: the one most recently created or decrypted with. */
export async function findCurrentSessions(
  queries: Queries,
  contactIds: readonly number[],
): Promise<Map<number, Session>> {
  const rows = await queries.getRows<{ contactId: number; state: string }>(
    `SELECT value AS contactId, state FROM json_each(?) CROSS JOIN sessions ON sessions.rowid = (
       SELECT rowid FROM sessions WHERE contact_id = value ORDER BY use_order DESC LIMIT 1
     )`,
    JSON.stringify(contactIds),
  );
  return new Map(rows.map(({ contactId, state }) => [contactId, deserializeSession(state)]));
}

export async function getCurrentSession(queries: Queries, contactId: number): Promise<Session> {
  const session = (await findCurrentSessions(queries, [contactId])).get(contactId);
  if (session === undefined) throw new Error(`contact ${contactId} has no session`);
  return session;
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

/** Stores each session as its contact's current one. */
export function saveSessions(
  transaction: Transaction,
  sessions: readonly [contactId: number, session: Session][],
): Promise<void> {
  const rows = sessions.map(([contactId, session]) => [
    contactId,
    encodeHex(session.id),
    serializeSession(session),
  ]);
  return transaction.runStatement(
    `REPLACE INTO sessions (contact_id, id, state, use_order)
     SELECT value->>0, value->>1, value->>2,
       (SELECT coalesce(max(use_order), 0) + 1 FROM sessions WHERE contact_id = value->>0)
     FROM json_each(?)`,
    JSON.stringify(rows),
  );
}

/** Stores a new session and the identity key that it proves, and drops the oldest sessions. */
export async function addSession(
  transaction: Transaction,
  contactId: number,
  session: Session,
): Promise<void> {
  await saveSessions(transaction, [[contactId, session]]);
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

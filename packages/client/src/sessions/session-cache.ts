import { equalBytes, type Session } from '@waxwing/protocol';
import type { Transaction } from '../storage/database';
import { findCurrentSessions, findSession, saveSessions } from './session-store';

/**
 * Holds several contacts' current sessions during one transaction, so that all are read with one
 * statement and written with one. Call `saveChanges` before the commit.
 */
export class SessionCache {
  private readonly unsavedSessions = new Map<number, Session>();

  private constructor(
    private readonly transaction: Transaction,
    private readonly currentSessions: Map<number, Session>,
  ) {}

  static async open(
    transaction: Transaction,
    contactIds: readonly number[],
  ): Promise<SessionCache> {
    return new SessionCache(transaction, await findCurrentSessions(transaction, contactIds));
  }

  async findSession(contactId: number, sessionId: Uint8Array): Promise<Session | null> {
    const current = this.currentSessions.get(contactId);
    if (current !== undefined && equalBytes(current.id, sessionId)) return current;
    return findSession(this.transaction, contactId, sessionId);
  }

  /** If `session` replaces another session with unsaved changes, that one is saved first. */
  async setCurrentSession(contactId: number, session: Session): Promise<void> {
    const previous = this.unsavedSessions.get(contactId);
    if (previous !== undefined && !equalBytes(previous.id, session.id)) {
      await saveSessions(this.transaction, [[contactId, previous]]);
    }
    this.currentSessions.set(contactId, session);
    this.unsavedSessions.set(contactId, session);
  }

  saveChanges(): Promise<void> {
    return saveSessions(this.transaction, [...this.unsavedSessions]);
  }
}

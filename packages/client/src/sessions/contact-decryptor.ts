import {
  createResponderSession,
  decryptEnvelope,
  equalBytes,
  isNextMessage,
  ProtocolError,
  type Header,
  type ParsedCiphertext,
  type Session,
} from '@waxwing/protocol';
import type { Envelope } from '../api/schemas';
import { canSendTo, type Contact } from '../contacts/contact';
import { setContactFlag } from '../contacts/contact-table';
import type { ClientContext } from '../context';
import {
  deleteOneTimePrekey,
  findOneTimePrivateKey,
  findSignedPrekey,
} from '../prekeys/prekey-table';
import type { Transaction } from '../storage/database';
import type { SessionCache } from './session-cache';
import { addSession } from './session-store';

/**
 * The skipped keys per session allowed to a sender who is blocked or not accepted. Accounts cost
 * nothing, and the usual limit would let each small envelope make the phone derive and store 2,000
 * keys. A valid envelope past this limit is recovered after Accept.
 */
const MAX_UNTRUSTED_SKIPPED_KEYS = 100;

/** How many message keys the decryption of `header` would skip. */
function measureForwardJump(session: Session | null, { ratchet: header }: Header): number {
  const chain = session?.ratchet.receivingChain ?? null;
  if (chain === null) return header.messageNumber;
  if (equalBytes(chain.ratchetKey, header.ratchetKey)) return header.messageNumber - chain.length;
  return header.messageNumber + Math.max(header.previousChainLength - chain.length, 0);
}

function exceedsUntrustedLimit(session: Session | null, header: Header): boolean {
  const forwardJump = measureForwardJump(session, header);
  const storedCount = session?.ratchet.skippedKeys.size ?? 0;
  return forwardJump > 0 && storedCount + forwardJump > MAX_UNTRUSTED_SKIPPED_KEYS;
}

/** Decrypts one contact's envelopes inside one transaction. */
export class ContactDecryptor {
  constructor(
    private readonly context: ClientContext,
    private readonly transaction: Transaction,
    private readonly sessions: SessionCache,
    private readonly contact: Contact,
  ) {}

  /** Whether the sender wrote no envelope between the last one decrypted and this one. */
  async isNextEnvelope(header: Header): Promise<boolean> {
    const session = await this.sessions.findSession(this.contact.id, header.sessionId);
    if (session !== null) return isNextMessage(session.ratchet, header.ratchet);
    return header.prekey !== null && header.ratchet.messageNumber === 0;
  }

  /** Returns the content, or null if the envelope cannot be decrypted, which changes no key. */
  async decryptContent(
    envelope: Envelope,
    ciphertext: ParsedCiphertext,
  ): Promise<Uint8Array | null> {
    const { platform, identity } = this.context;
    const { header } = ciphertext;
    try {
      const existingSession = await this.sessions.findSession(this.contact.id, header.sessionId);
      if (!canSendTo(this.contact) && exceedsUntrustedLimit(existingSession, header)) return null;
      const session = existingSession ?? (await this.createSession(envelope.sender, header));
      if (session === null) return null;
      const metadata = { ...envelope, recipient: identity.address };
      const result = decryptEnvelope(platform.crypto, session, metadata, ciphertext);

      await this.sessions.setCurrentSession(this.contact.id, result.session);
      if (existingSession === null) await this.storeNewSession(result.session, header);
      return result.content;
    } catch (error) {
      if (error instanceof ProtocolError) return null;
      throw error;
    }
  }

  /** Returns null unless `header` is a prekey header whose prekeys are still stored. */
  private async createSession(sender: string, header: Header): Promise<Session | null> {
    const { prekey } = header;
    if (prekey === null) return null;
    let oneTimePrivateKey: Uint8Array | null = null;
    if (prekey.oneTimePrekeyId !== null) {
      oneTimePrivateKey = await findOneTimePrivateKey(this.transaction, prekey.oneTimePrekeyId);
      if (oneTimePrivateKey === null) {
        await setContactFlag(this.transaction, this.contact.id, 'has_used_unknown_prekey', true);
        return null;
      }
    }
    const signedPrekey = await findSignedPrekey(this.transaction, prekey.signedPrekeyId);
    if (signedPrekey === null) return null;
    const { platform, identity } = this.context;
    const prekeys = { signedPrekey, oneTimePrivateKey };
    return createResponderSession(
      platform.crypto,
      identity,
      sender,
      { ...header, prekey },
      prekeys,
    );
  }

  private async storeNewSession(session: Session, { prekey }: Header): Promise<void> {
    await addSession(this.transaction, this.contact.id, session);
    const oneTimePrekeyId = prekey?.oneTimePrekeyId ?? null;
    if (oneTimePrekeyId !== null) await deleteOneTimePrekey(this.transaction, oneTimePrekeyId);
  }
}

import type { HttpRequest, HttpResponse } from '@waxwing/client';
import { decodeBase64, encodeHex, parseCiphertext } from '@waxwing/protocol';

import { crypto } from '../../dev/node/platform';
import type { StoredEnvelope } from '../stand-in';
import type { SimulatedPhone } from './simulated-phone';
import { findContact, isOpenContact } from './stored-state';
import type { World } from './world';

interface Submission {
  recipient: string;
  envelopes: Pick<StoredEnvelope, 'id' | 'kind' | 'ciphertext'>[];
}

function readSubmission({ method, url, body }: HttpRequest): Submission | null {
  return method === 'POST' && url.endsWith('/messages') ? JSON.parse(body) : null;
}

function describeRequest(phone: SimulatedPhone, { url, body }: HttpRequest) {
  return `${phone.name} ${url} ${body}`;
}

/** Checks what the phones send, and counts the recovery paths that are visible on the wire. */
export class TrafficMonitor {
  submissionCount = 0;
  pendingRequestCount = 0;
  /** An entry for each running `openChat`, whose key fetch the user asked for. */
  readonly openingChats: { phone: SimulatedPhone; peer: SimulatedPhone }[] = [];
  private readonly ciphertextById = new Map<string, string>();
  private readonly ciphertextByMessageKey = new Map<string, string>();
  private readonly initiations = new Set<string>();
  /** The immediate repetition after `clock_skew` belongs to the attempt that was already sent. */
  private readonly skewedRequests = new Set<string>();

  constructor(private readonly world: World) {}

  checkRequest(phone: SimulatedPhone, request: HttpRequest) {
    const { journal } = this.world;
    if (this.skewedRequests.delete(describeRequest(phone, request))) return;
    const submission = readSubmission(request);
    const [, keyOwner] = request.url.split('/keys/');
    if (submission) {
      const peer = this.world.getPhone(submission.recipient);
      this.submissionCount += 1;
      this.checkConsent(phone, peer);
      for (const envelope of submission.envelopes) this.checkEnvelope(phone, peer, envelope);
    } else if (keyOwner) {
      const peer = this.world.getPhone(keyOwner);
      if (this.openingChats.some((chat) => chat.phone === phone && chat.peer === peer)) return;
      journal.recordEvent('recovery.new_session', `${phone.name} for ${peer.name}`);
      this.checkConsent(phone, peer);
    } else if (request.body.includes('"replaceOneTimePrekeys":true')) {
      journal.recordEvent('recovery.prekeys_replaced', phone.name);
    }
  }

  recordResponse(phone: SimulatedPhone, request: HttpRequest, response: HttpResponse) {
    const { journal, oracle } = this.world;
    journal.addLine(`  ${phone.name} ${request.method} ${request.url} ${response.status}`);
    if (response.status === 401 && response.body.includes('clock_skew')) {
      journal.recordEvent('recovery.clock_corrected', phone.name);
      this.skewedRequests.add(describeRequest(phone, request));
    }
    const submission = response.status === 200 ? readSubmission(request) : null;
    for (const { id } of submission?.envelopes ?? []) oracle.recordAcceptance(id);
  }

  private checkConsent(phone: SimulatedPhone, peer: SimulatedPhone) {
    const { journal, oracle } = this.world;
    journal.checkInvariant(
      oracle.hasConsent(phone, peer) && isOpenContact(findContact(phone.state, peer.address)),
      `${phone.name} sent a request about ${peer.name}, who is blocked or not accepted`,
    );
  }

  private checkEnvelope(
    phone: SimulatedPhone,
    peer: SimulatedPhone,
    { id, kind, ciphertext }: Submission['envelopes'][number],
  ) {
    const { journal, profile } = this.world;
    const { sessionId, prekey, ratchet } = parseCiphertext(crypto, decodeBase64(ciphertext)).header;
    const messageKey = `${encodeHex(ratchet.ratchetKey).slice(0, 16)}:${ratchet.messageNumber}`;
    const details = `${phone.name}>${peer.name} ${kind} ${id} session ${encodeHex(sessionId).slice(0, 6)} key ${messageKey}`;

    const previousCiphertext = this.ciphertextById.get(id);
    this.ciphertextById.set(id, ciphertext);
    if (previousCiphertext === ciphertext) journal.recordEvent('recovery.retry', details);
    else if (previousCiphertext) journal.recordEvent('recovery.encrypted_again', details);
    else if (kind === 'control') journal.recordEvent('recovery.resend_request', details);
    else journal.addLine(details);

    // A rolled-back database repeats message keys, which is why each nonce is random.
    journal.checkInvariant(
      profile.hasRestores ||
        (this.ciphertextByMessageKey.get(messageKey) ?? ciphertext) === ciphertext,
      `${phone.name} used message key ${messageKey} twice`,
    );
    this.ciphertextByMessageKey.set(messageKey, ciphertext);

    if (prekey?.oneTimePrekeyId && !this.initiations.has(phone.name + peer.name)) {
      this.initiations.add(phone.name + peer.name);
      if (this.initiations.has(peer.name + phone.name)) {
        journal.recordEvent('fault.simultaneous_first_messages', details);
      }
    }
  }
}

import {
  createInitiatorSession,
  createResponderSession,
  decodeBase64,
  decodeUtf8,
  decryptEnvelope,
  encodeBase64,
  encodeUtf8,
  encryptEnvelope,
  parseCiphertext,
  type Session,
  signPrekey,
} from '@waxwing/protocol';

import { crypto } from '../../../dev/node/platform';
import type { EnvelopeKind, StandInServer } from '../../stand-in';
import { createRandomEnvelope, RawAccount } from '../../support/raw-account';
import type { TestEnvironment } from '../../support/test-environment';
import type { TestPhone } from '../../support/test-phone';
import { deliverEnvelopes } from './actions';

export function createTextContent(body: string, fields: Record<string, unknown> = {}) {
  return { type: 'text', body, sentAt: '2026-01-15T12:00:00Z', displayName: 'Mallory', ...fields };
}

/** An account on `remote` that encrypts whatever a test tells it to, for one phone on `home`. */
export class ScriptedPeer extends RawAccount {
  private readonly signedPrekey = crypto.generateX25519KeyPair();
  private session!: Session;

  constructor(
    private readonly env: TestEnvironment,
    private readonly phone: TestPhone,
    { server = env.remote, seed }: { server?: StandInServer; seed?: Uint8Array } = {},
  ) {
    const connection = env.network.createConnection();
    super({ http: connection, sockets: connection, clock: env.clock }, server.host, seed);
    this.startSession();
  }

  /** A registered peer whose first message, "Hello", the phone has accepted. */
  static async createAccepted(env: TestEnvironment, phone: TestPhone) {
    const peer = new ScriptedPeer(env, phone);
    await peer.register({ signedPrekey: peer.signPublicKey(peer.signedPrekey.publicKey) });
    await peer.sendText('Hello');
    await phone.acceptRequest(peer);
    peer.takeContents();
    return peer;
  }

  /** The API form of `publicKey` as this peer's signed prekey. */
  signPublicKey(publicKey: Uint8Array) {
    const { id, signature } = signPrekey(crypto, this.identity.seed, { id: 1, publicKey });
    return { id, publicKey: encodeBase64(publicKey), signature: encodeBase64(signature) };
  }

  /** The session uses no one-time prekey. */
  startSession() {
    const { identityKey, signedPrekey } = this.env.home.getAccount(this.phone.address);
    this.session = createInitiatorSession(crypto, this.identity, this.phone.address, {
      identityKey: decodeBase64(identityKey),
      signedPrekey: {
        id: signedPrekey.id,
        publicKey: decodeBase64(signedPrekey.publicKey),
        signature: decodeBase64(signedPrekey.signature),
      },
      oneTimePrekey: null,
    });
  }

  createEnvelope(kind: EnvelopeKind, content: unknown, id = createRandomEnvelope().id) {
    const metadata = { sender: this.address, recipient: this.phone.address, id, kind };
    const bytes = content instanceof Uint8Array ? content : encodeUtf8(JSON.stringify(content));
    const { session, ciphertext } = encryptEnvelope(crypto, this.session, metadata, bytes);
    this.session = session;
    return { id, kind, sender: this.address, ciphertext: encodeBase64(ciphertext) };
  }

  createTextEnvelope(body: string, fields?: Record<string, unknown>) {
    return this.createEnvelope('message', createTextContent(body, fields));
  }

  /** Uses up `count` message keys, as lost envelopes would. */
  skipMessages(count: number) {
    for (let index = 0; index < count; index++) this.createEnvelope('message', {});
  }

  /** Returns the envelope's id. */
  async sendContent(kind: EnvelopeKind, content: unknown, id?: string) {
    const envelope = this.createEnvelope(kind, content, id);
    await deliverEnvelopes(this.env.home, this.phone, [envelope]);
    return envelope.id;
  }

  sendText(body: string, fields?: Record<string, unknown>) {
    return this.sendContent('message', createTextContent(body, fields));
  }

  /** Empties this peer's mailbox, and returns the decrypted content of each envelope with its id. */
  takeContents() {
    const envelopes = this.env.remote.getMailbox(this.address).splice(0);
    return envelopes.map((envelope) => {
      const ciphertext = parseCiphertext(crypto, decodeBase64(envelope.ciphertext));
      const { header } = ciphertext;
      if (header.prekey && !Buffer.from(header.sessionId).equals(this.session.id)) {
        this.session = createResponderSession(
          crypto,
          this.identity,
          envelope.sender,
          { ...header, prekey: header.prekey },
          { signedPrekey: this.signedPrekey, oneTimePrivateKey: null },
        );
      }
      const metadata = { ...envelope, recipient: this.address };
      const { session, content } = decryptEnvelope(crypto, this.session, metadata, ciphertext);
      this.session = session;
      return { id: envelope.id, ...JSON.parse(decodeUtf8(content)) };
    });
  }
}

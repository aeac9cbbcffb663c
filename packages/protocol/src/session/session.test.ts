import * as nodeCrypto from 'node:crypto';
import { hex } from '@scure/base';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createCryptoAdapter,
  createInitiatorSession,
  createResponderSession,
  decodeUtf8,
  decryptEnvelope,
  deriveIdentity,
  deserializeSession,
  encodeUtf8,
  encryptEnvelope,
  isNextMessage,
  MAX_FORWARD_JUMP,
  MAX_SKIPPED_KEYS,
  parseCiphertext,
  ProtocolError,
  serializeSession,
  signPrekey,
  SKIPPED_KEY_LIFETIME_STEPS,
} from '../index';

const crypto = createCryptoAdapter(nodeCrypto);
const LOW_ORDER_POINTS = [
  '00'.repeat(32),
  `01${'00'.repeat(31)}`,
  'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
];

const withCode = (code) => expect.objectContaining({ code });

/** One side of a conversation. Its session changes only when an operation succeeds. */
class Party {
  identity = deriveIdentity(crypto, crypto.generateRandomBytes(32), 'chat.example');
  signedPrekey = crypto.generateX25519KeyPair();
  oneTimePrekey = crypto.generateX25519KeyPair();
  session;
  peer;

  createBundle(signedPublicKey = this.signedPrekey.publicKey) {
    return {
      identityKey: this.identity.identityKey,
      signedPrekey: signPrekey(crypto, this.identity.seed, { id: 1, publicKey: signedPublicKey }),
      oneTimePrekey: { id: 1, publicKey: this.oneTimePrekey.publicKey },
    };
  }

  startSession(bundle = this.peer.createBundle()) {
    this.session = createInitiatorSession(
      crypto,
      this.identity,
      this.peer.identity.address,
      bundle,
    );
  }

  encryptText(text) {
    const [sender, recipient] = [this.identity.address, this.peer.identity.address];
    const metadata = { sender, recipient, id: 'a'.repeat(21), kind: 'message' };
    const result = encryptEnvelope(crypto, this.session, metadata, encodeUtf8(text));
    this.session = result.session;
    return { ...metadata, ciphertext: result.ciphertext };
  }

  skipMessages(count) {
    for (let index = 0; index < count; index++) this.encryptText('skipped');
  }

  decryptText(envelope) {
    const parsed = parseCiphertext(crypto, envelope.ciphertext);
    const { signedPrekey, oneTimePrekey } = this;
    const prekeys = { signedPrekey, oneTimePrivateKey: oneTimePrekey.privateKey };
    const session =
      this.session ??
      createResponderSession(crypto, this.identity, envelope.sender, parsed.header, prekeys);
    const result = decryptEnvelope(crypto, session, envelope, parsed);
    this.session = result.session;
    return decodeUtf8(result.content);
  }
}

function createParties() {
  const [alice, bob] = [new Party(), new Party()];
  [alice.peer, bob.peer] = [bob, alice];
  alice.startSession();
  return { alice, bob };
}

function createEstablishedParties() {
  const { alice, bob } = createParties();
  bob.decryptText(alice.encryptText('first'));
  alice.decryptText(bob.encryptText('answer'));
  return { alice, bob };
}

function exchangeMessages(alice, bob, roundTripCount) {
  for (let index = 0; index < roundTripCount; index++) {
    alice.decryptText(bob.encryptText('question'));
    bob.decryptText(alice.encryptText('answer'));
  }
}

const readHeader = (envelope) => parseCiphertext(crypto, envelope.ciphertext).header;

describe('starting a session', () => {
  it('refuses a bundle whose identity key belongs to another address', () => {
    const { alice } = createParties();
    expect(() => alice.startSession(new Party().createBundle())).toThrow(withCode('key_mismatch'));
  });

  it('refuses a signed prekey that the identity key did not sign', () => {
    const { alice, bob } = createParties();
    const bundle = { ...bob.createBundle(), signedPrekey: new Party().createBundle().signedPrekey };
    expect(() => alice.startSession(bundle)).toThrow(withCode('invalid_prekey_signature'));
  });

  it.each(LOW_ORDER_POINTS)('refuses the low-order signed prekey %s', (point) => {
    const { alice, bob } = createParties();
    const bundle = bob.createBundle(hex.decode(point));
    expect(() => alice.startSession(bundle)).toThrow(withCode('invalid_public_key'));
  });

  it.each(LOW_ORDER_POINTS)('refuses the low-order one-time prekey %s', (point) => {
    const { alice, bob } = createParties();
    const bundle = {
      ...bob.createBundle(),
      oneTimePrekey: { id: 1, publicKey: hex.decode(point) },
    };
    expect(() => alice.startSession(bundle)).toThrow(withCode('invalid_public_key'));
  });

  it('refuses a prekey header whose identity key is not that of the sender', () => {
    const { alice, bob } = createParties();
    const envelope = { ...alice.encryptText('hi'), sender: new Party().identity.address };
    expect(() => bob.decryptText(envelope)).toThrow(withCode('key_mismatch'));
  });

  it('repeats the prekey header until an answer has been decrypted', () => {
    const { alice, bob } = createParties();
    bob.decryptText(alice.encryptText('first'));
    const before = alice.encryptText('second');
    alice.decryptText(bob.encryptText('answer'));
    const after = alice.encryptText('third');
    expect([before, after].map((envelope) => readHeader(envelope).prekey !== null)).toEqual([
      true,
      false,
    ]);
  });
});

describe('the ratchet', () => {
  it('decrypts every message, in any order of sending and delivery', () => {
    const step = fc.record({ isFromAlice: fc.boolean(), deliveryIndex: fc.option(fc.nat()) });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
        const { alice, bob } = createEstablishedParties();
        const pending = [];
        const deliverEnvelope = ({ sender, envelope, text }) =>
          expect(sender.peer.decryptText(envelope)).toBe(text);
        steps.forEach(({ isFromAlice, deliveryIndex }, index) => {
          const [sender, text] = [isFromAlice ? alice : bob, `message ${index}`];
          pending.push({ sender, text, envelope: sender.encryptText(text) });
          if (deliveryIndex !== null)
            deliverEnvelope(pending.splice(deliveryIndex % pending.length, 1)[0]);
        });
        pending.forEach(deliverEnvelope);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('refuses a message a second time', () => {
    const { alice, bob } = createEstablishedParties();
    const envelope = alice.encryptText('hi');
    bob.decryptText(envelope);
    expect(() => bob.decryptText(envelope)).toThrow(withCode('decryption_failed'));
  });

  it('uses a skipped key only once', () => {
    const { alice, bob } = createEstablishedParties();
    const delayed = alice.encryptText('delayed');
    bob.decryptText(alice.encryptText('out of order'));
    bob.decryptText(delayed);
    expect(() => bob.decryptText(delayed)).toThrow(withCode('decryption_failed'));
  });

  it('accepts the largest forward jump', () => {
    const { alice, bob } = createEstablishedParties();
    alice.skipMessages(MAX_FORWARD_JUMP);
    expect(bob.decryptText(alice.encryptText('hi'))).toBe('hi');
  });

  it('refuses a larger forward jump', () => {
    const { alice, bob } = createEstablishedParties();
    alice.skipMessages(MAX_FORWARD_JUMP + 1);
    expect(() => bob.decryptText(alice.encryptText('hi'))).toThrow(
      withCode('forward_jump_too_large'),
    );
  });

  it('drops the oldest skipped key when the limit is passed', () => {
    const { alice, bob } = createEstablishedParties();
    const oldest = alice.encryptText('oldest');
    bob.decryptText(alice.encryptText('first jump'));
    alice.skipMessages(MAX_SKIPPED_KEYS);
    bob.decryptText(alice.encryptText('second jump'));
    expect(() => bob.decryptText(oldest)).toThrow(withCode('decryption_failed'));
  });

  it('keeps a skipped key for its lifetime in ratchet steps', () => {
    const { alice, bob } = createEstablishedParties();
    const delayed = alice.encryptText('delayed');
    bob.decryptText(alice.encryptText('out of order'));
    exchangeMessages(alice, bob, SKIPPED_KEY_LIFETIME_STEPS);
    expect(bob.decryptText(delayed)).toBe('delayed');
  });

  it('deletes a skipped key after its lifetime', () => {
    const { alice, bob } = createEstablishedParties();
    const delayed = alice.encryptText('delayed');
    bob.decryptText(alice.encryptText('out of order'));
    exchangeMessages(alice, bob, SKIPPED_KEY_LIFETIME_STEPS + 1);
    expect(() => bob.decryptText(delayed)).toThrow(withCode('decryption_failed'));
  });

  it('distinguishes the next message from a later one that arrives first', () => {
    const { alice, bob } = createEstablishedParties();
    const headers = [alice.encryptText('1'), alice.encryptText('2')].map(readHeader);
    expect(headers.map(({ ratchet }) => isNextMessage(bob.session.ratchet, ratchet))).toEqual([
      true,
      false,
    ]);
  });

  it('keeps its skipped keys through serialization', () => {
    const { alice, bob } = createEstablishedParties();
    const delayed = alice.encryptText('delayed');
    bob.decryptText(alice.encryptText('out of order'));
    bob.session = deserializeSession(serializeSession(bob.session));
    expect(bob.decryptText(delayed)).toBe('delayed');
  });
});

describe('an envelope', () => {
  it.each([{ sender: 'x' }, { recipient: 'x' }, { id: 'b'.repeat(21) }, { kind: 'receipt' }])(
    'does not decrypt with the changed metadata %j',
    (change) => {
      const { alice, bob } = createEstablishedParties();
      const envelope = { ...alice.encryptText('hi'), ...change };
      expect(() => bob.decryptText(envelope)).toThrow(withCode('decryption_failed'));
    },
  );

  it('does not decrypt with any one byte changed', () => {
    const { alice, bob } = createEstablishedParties();
    const envelope = alice.encryptText('hi');
    envelope.ciphertext.forEach((byte, index) => {
      const ciphertext = envelope.ciphertext.with(index, byte ^ 0x80);
      expect(() => bob.decryptText({ ...envelope, ciphertext })).toThrow(ProtocolError);
    });
  });

  it('leaves the session unchanged when it does not decrypt', () => {
    const { alice, bob } = createEstablishedParties();
    const stateBefore = serializeSession(bob.session);
    alice.skipMessages(3);
    expect(() => bob.decryptText({ ...alice.encryptText('hi'), id: 'x' })).toThrow(ProtocolError);
    expect(serializeSession(bob.session)).toBe(stateBefore);
  });

  it('fails only with a ProtocolError, for any bytes', () => {
    const { alice, bob } = createEstablishedParties();
    const envelope = alice.encryptText('hi');
    const prefix = fc.constantFrom([], [1, 0], [1, 1]);
    fc.assert(
      fc.property(prefix, fc.uint8Array({ maxLength: 200, size: 'max' }), (start, rest) => {
        const ciphertext = Uint8Array.of(...start, ...rest);
        expect(() => bob.decryptText({ ...envelope, ciphertext })).toThrow(ProtocolError);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('has one length for all content below 256 bytes', () => {
    const { alice } = createEstablishedParties();
    const [short, long, longer] = [1, 255, 256].map(
      (length) => alice.encryptText('x'.repeat(length)).ciphertext.length,
    );
    expect([long - short, longer - short]).toEqual([0, 256]);
  });
});

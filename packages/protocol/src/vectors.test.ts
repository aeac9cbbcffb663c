import * as nodeCrypto from 'node:crypto';
import { x25519 } from '@noble/curves/ed25519.js';
import { describe, expect, it } from 'vitest';
import {
  buildSignedText,
  computeSafetyNumber,
  createCryptoAdapter,
  createResponderSession,
  decodeBase64,
  decodeUtf8,
  decryptEnvelope,
  deriveIdentity,
  encodeBase64,
  encodeUtf8,
  encryptEnvelope,
  getHost,
  parseCiphertext,
  signPrekey,
  signRequest,
} from './index';
import vectors from './protocol-vectors.json';
import { deriveResponderSecret } from './session/x3dh';

const crypto = createCryptoAdapter(nodeCrypto);
const loadIdentity = (party) =>
  deriveIdentity(crypto, decodeBase64(party.identitySeed), getHost(party.address));
const initiator = loadIdentity(vectors.parties.initiator);
const responder = loadIdentity(vectors.parties.responder);

function loadKeyPair(encodedPrivateKey) {
  const privateKey = decodeBase64(encodedPrivateKey);
  return { privateKey, publicKey: x25519.getPublicKey(privateKey) };
}

it.each(Object.entries(vectors.parties))('derives the key and address of the %s', (_, party) => {
  const { identityKey, address } = loadIdentity(party);
  expect([encodeBase64(identityKey), address]).toEqual([party.identityKey, party.address]);
});

it('computes the same safety number for both parties', () => {
  expect([
    computeSafetyNumber(crypto, initiator.identityKey, responder.identityKey),
    computeSafetyNumber(crypto, responder.identityKey, initiator.identityKey),
  ]).toEqual([vectors.safetyNumber, vectors.safetyNumber]);
});

describe.each(vectors.signedRequests)('signed request %#', ({ body, signedText, signature }) => {
  const [, method, host, target, address, timestamp, nonce] = signedText.split('\n');
  const request = { method, host, target, body, timestamp: Number(timestamp) };

  it('has the expected signed text', () => {
    expect(buildSignedText(crypto, request, address, nonce)).toBe(signedText);
  });

  it('has the expected signature', () => {
    const fixedNonceCrypto = { ...crypto, generateRandomBytes: () => decodeBase64(nonce) };
    expect(signRequest(fixedNonceCrypto, initiator, request).signature).toBe(signature);
  });
});

describe.each(vectors.conversations)('conversation %#', (conversation) => {
  const { signedPrekey, oneTimePrekey, steps } = conversation;
  const prekeys = {
    signedPrekey: loadKeyPair(signedPrekey.privateKey),
    oneTimePrivateKey: oneTimePrekey && decodeBase64(oneTimePrekey.privateKey),
  };
  const firstHeader = parseCiphertext(crypto, decodeBase64(steps[0].envelope.ciphertext)).header;
  const responderSteps = steps.filter((step) => step.party === 'responder');
  const findEncryptStep = (id) => steps.find((step) => step.envelope?.id === id);

  /** Runs the responder's steps, and returns each step's plaintext or ciphertext. */
  function runResponderSteps() {
    const ratchetKeyPairs = conversation.responderRatchetPrivateKeys.map(loadKeyPair);
    const fixedKeyCrypto = { ...crypto, generateX25519KeyPair: () => ratchetKeyPairs.shift() };
    let session = createResponderSession(
      fixedKeyCrypto,
      responder,
      initiator.address,
      firstHeader,
      prekeys,
    );
    return responderSteps.map((step) => {
      if (step.action === 'decrypt') {
        const { envelope } = findEncryptStep(step.envelopeId);
        const metadata = { ...envelope, sender: initiator.address, recipient: responder.address };
        const parsed = parseCiphertext(crypto, decodeBase64(envelope.ciphertext));
        const result = decryptEnvelope(fixedKeyCrypto, session, metadata, parsed);
        session = result.session;
        return decodeUtf8(result.content);
      }
      const fixedNonceCrypto = { ...crypto, generateRandomBytes: () => decodeBase64(step.nonce) };
      const metadata = {
        ...step.envelope,
        sender: responder.address,
        recipient: initiator.address,
      };
      const result = encryptEnvelope(fixedNonceCrypto, session, metadata, encodeUtf8(step.content));
      session = result.session;
      return encodeBase64(result.ciphertext);
    });
  }

  it('signs the prekey', () => {
    const prekey = { id: signedPrekey.id, publicKey: prekeys.signedPrekey.publicKey };
    const { signature } = signPrekey(crypto, responder.seed, prekey);
    expect(encodeBase64(signature)).toBe(signedPrekey.signature);
  });

  it('derives the shared secret', () => {
    const secret = deriveResponderSecret(crypto, responder.seed, prekeys, firstHeader.prekey);
    expect(encodeBase64(secret)).toBe(conversation.sharedSecret);
  });

  it('derives the session id', () => {
    expect(encodeBase64(firstHeader.sessionId)).toBe(conversation.sessionId);
  });

  it('decrypts and encrypts every envelope byte for byte', () => {
    const expected = responderSteps.map((step) =>
      step.action === 'decrypt'
        ? findEncryptStep(step.envelopeId).content
        : step.envelope.ciphertext,
    );
    expect(runResponderSteps()).toEqual(expected);
  });
});

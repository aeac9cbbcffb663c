// The Double Ratchet of https://signal.org/docs/specifications/doubleratchet/, whose names are in
// the field comments. Each function returns a new state and leaves its argument unchanged.
import { encodeHex, equalBytes } from '../bytes';
import { computeDiffieHellman } from '../crypto/diffie-hellman';
import type { CryptoPrimitives, KeyPair } from '../crypto/primitives';
import { ProtocolError } from '../errors';
import { MAX_FORWARD_JUMP, MAX_SKIPPED_KEYS, SKIPPED_KEY_LIFETIME_STEPS } from '../limits';
import type { RatchetHeader } from './header';
import { advanceChainKey, advanceRootKey } from './kdf';

interface Chain {
  /** CKs or CKr. */
  readonly chainKey: Uint8Array;
  /** Ns or Nr: the number of the next message. */
  readonly length: number;
}

interface ReceivingChain extends Chain {
  /** DHr. */
  readonly ratchetKey: Uint8Array;
}

interface SkippedKey {
  readonly messageKey: Uint8Array;
  /** The number of further DHRatchet steps for which the key is kept. */
  readonly remainingSteps: number;
}

export interface Ratchet {
  /** RK. */
  readonly rootKey: Uint8Array;
  /** DHs. */
  readonly ownKeyPair: KeyPair;
  readonly sendingChain: Chain;
  /** Null for an initiator that has received nothing. */
  readonly receivingChain: ReceivingChain | null;
  /** PN. */
  readonly previousChainLength: number;
  /** MKSKIPPED, oldest first, keyed by `buildSkippedKeyId`. */
  readonly skippedKeys: ReadonlyMap<string, SkippedKey>;
}

type ReceivingRatchet = Ratchet & { readonly receivingChain: ReceivingChain };

function buildSkippedKeyId(ratchetKey: Uint8Array, messageNumber: number): string {
  return `${encodeHex(ratchetKey)}:${messageNumber}`;
}

function startSendingChain(
  crypto: CryptoPrimitives,
  previousRootKey: Uint8Array,
  peerRatchetKey: Uint8Array,
): Pick<Ratchet, 'rootKey' | 'ownKeyPair' | 'sendingChain'> {
  const ownKeyPair = crypto.generateX25519KeyPair();
  const output = computeDiffieHellman(crypto, ownKeyPair.privateKey, peerRatchetKey);
  const { rootKey, chainKey } = advanceRootKey(crypto, previousRootKey, output);
  return { rootKey, ownKeyPair, sendingChain: { chainKey, length: 0 } };
}

/** DHRatchet: starts a receiving chain for the peer's new ratchet key, then a sending chain. */
function startChains(
  crypto: CryptoPrimitives,
  previousRootKey: Uint8Array,
  ownKeyPair: KeyPair,
  ratchetKey: Uint8Array,
): Omit<ReceivingRatchet, 'previousChainLength' | 'skippedKeys'> {
  const output = computeDiffieHellman(crypto, ownKeyPair.privateKey, ratchetKey);
  const { rootKey, chainKey } = advanceRootKey(crypto, previousRootKey, output);
  return {
    ...startSendingChain(crypto, rootKey, ratchetKey),
    receivingChain: { ratchetKey, chainKey, length: 0 },
  };
}

/** RatchetInitAlice. The responder's first ratchet key is its signed prekey. */
export function createInitiatorRatchet(
  crypto: CryptoPrimitives,
  sharedSecret: Uint8Array,
  signedPrekey: Uint8Array,
): Ratchet {
  return {
    ...startSendingChain(crypto, sharedSecret, signedPrekey),
    receivingChain: null,
    previousChainLength: 0,
    skippedKeys: new Map(),
  };
}

/** RatchetInitBob, followed by the ratchet step that the initiator's first header causes. */
export function createResponderRatchet(
  crypto: CryptoPrimitives,
  sharedSecret: Uint8Array,
  signedPrekey: KeyPair,
  initiatorRatchetKey: Uint8Array,
): Ratchet {
  return {
    ...startChains(crypto, sharedSecret, signedPrekey, initiatorRatchetKey),
    previousChainLength: 0,
    skippedKeys: new Map(),
  };
}

/** The key half of RatchetEncrypt. */
export function deriveSendingKey(
  crypto: CryptoPrimitives,
  ratchet: Ratchet,
): { ratchet: Ratchet; header: RatchetHeader; messageKey: Uint8Array } {
  const { sendingChain, ownKeyPair, previousChainLength } = ratchet;
  const { chainKey, messageKey } = advanceChainKey(crypto, sendingChain.chainKey);
  const messageNumber = sendingChain.length;
  return {
    ratchet: { ...ratchet, sendingChain: { chainKey, length: messageNumber + 1 } },
    header: { ratchetKey: ownKeyPair.publicKey, previousChainLength, messageNumber },
    messageKey,
  };
}

/** SkipMessageKeys: stores the keys of the receiving chain's messages below `targetLength`. */
function skipMessageKeys<State extends Ratchet>(
  crypto: CryptoPrimitives,
  ratchet: State,
  targetLength: number,
): State {
  const chain = ratchet.receivingChain;
  if (chain === null || targetLength <= chain.length) return ratchet;
  if (targetLength - chain.length > MAX_FORWARD_JUMP) {
    throw new ProtocolError(
      'forward_jump_too_large',
      `message number ${targetLength} is more than ${MAX_FORWARD_JUMP} ahead of ${chain.length}`,
    );
  }
  const entries = [...ratchet.skippedKeys];
  let chainKey = chain.chainKey;
  for (let messageNumber = chain.length; messageNumber < targetLength; messageNumber++) {
    const step = advanceChainKey(crypto, chainKey);
    const skippedKey = { messageKey: step.messageKey, remainingSteps: SKIPPED_KEY_LIFETIME_STEPS };
    entries.push([buildSkippedKeyId(chain.ratchetKey, messageNumber), skippedKey]);
    chainKey = step.chainKey;
  }
  return {
    ...ratchet,
    receivingChain: { ratchetKey: chain.ratchetKey, chainKey, length: targetLength },
    skippedKeys: new Map(entries.slice(-MAX_SKIPPED_KEYS)),
  };
}

/** Counts one DHRatchet step against each key, and deletes those that have none left. */
function expireSkippedKeys({ skippedKeys }: Ratchet): Map<string, SkippedKey> {
  return new Map(
    [...skippedKeys]
      .filter(([, key]) => key.remainingSteps > 0)
      .map(([id, key]) => [id, { ...key, remainingSteps: key.remainingSteps - 1 }]),
  );
}

/** Returns a state whose receiving chain is the one that `header` belongs to. */
function selectReceivingChain(
  crypto: CryptoPrimitives,
  ratchet: Ratchet,
  header: RatchetHeader,
): ReceivingRatchet {
  const { receivingChain } = ratchet;
  if (receivingChain !== null && equalBytes(receivingChain.ratchetKey, header.ratchetKey)) {
    return { ...ratchet, receivingChain };
  }
  return {
    skippedKeys: expireSkippedKeys(skipMessageKeys(crypto, ratchet, header.previousChainLength)),
    previousChainLength: ratchet.sendingChain.length,
    ...startChains(crypto, ratchet.rootKey, ratchet.ownKeyPair, header.ratchetKey),
  };
}

/** The key half of RatchetDecrypt. Keep the returned state only if the message authenticates. */
export function deriveReceivingKey(
  crypto: CryptoPrimitives,
  ratchet: Ratchet,
  header: RatchetHeader,
): { ratchet: Ratchet; messageKey: Uint8Array } {
  const { ratchetKey, messageNumber } = header;
  const skippedKeyId = buildSkippedKeyId(ratchetKey, messageNumber);
  const skippedKey = ratchet.skippedKeys.get(skippedKeyId);
  if (skippedKey !== undefined) {
    const skippedKeys = new Map(ratchet.skippedKeys);
    skippedKeys.delete(skippedKeyId);
    return { ratchet: { ...ratchet, skippedKeys }, messageKey: skippedKey.messageKey };
  }

  const selected = selectReceivingChain(crypto, ratchet, header);
  if (messageNumber < selected.receivingChain.length) {
    throw new ProtocolError('decryption_failed', `key of message ${messageNumber} is already used`);
  }
  const advanced = skipMessageKeys(crypto, selected, messageNumber);
  const { chainKey, messageKey } = advanceChainKey(crypto, advanced.receivingChain.chainKey);
  const receivingChain = { ratchetKey, chainKey, length: messageNumber + 1 };
  return { ratchet: { ...advanced, receivingChain }, messageKey };
}

/** Whether `header` belongs to the message that directly follows the last one received. */
export function isNextMessage({ receivingChain }: Ratchet, header: RatchetHeader): boolean {
  if (receivingChain !== null && equalBytes(receivingChain.ratchetKey, header.ratchetKey)) {
    return header.messageNumber === receivingChain.length;
  }
  return header.messageNumber === 0 && header.previousChainLength === (receivingChain?.length ?? 0);
}

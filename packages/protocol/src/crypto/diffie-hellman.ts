import { ed25519 } from '@noble/curves/ed25519.js';
import { ProtocolError } from '../errors';
import type { CryptoPrimitives } from './primitives';

/** Computes X25519, and refuses a low-order `publicKey`, whose output is all zeros. */
export function computeDiffieHellman(
  crypto: CryptoPrimitives,
  privateKey: Uint8Array,
  publicKey: Uint8Array,
): Uint8Array {
  let output: Uint8Array;
  try {
    output = crypto.computeX25519(privateKey, publicKey);
  } catch {
    throw new ProtocolError('invalid_public_key', 'X25519 refused publicKey');
  }
  if (output.every((byte) => byte === 0)) {
    throw new ProtocolError('invalid_public_key', 'X25519 output is all zeros');
  }
  return output;
}

/** Maps an Ed25519 public key to its X25519 equivalent. */
export function convertIdentityKey(identityKey: Uint8Array): Uint8Array {
  try {
    return ed25519.utils.toMontgomery(identityKey);
  } catch {
    throw new ProtocolError('invalid_public_key', 'identityKey is not a valid Ed25519 point');
  }
}

const privateKeyBySeed = new WeakMap<Uint8Array, Uint8Array>();

/** Maps an Ed25519 seed to the equivalent X25519 private key, once for all of its sessions. */
export function convertIdentitySeed(seed: Uint8Array): Uint8Array {
  const privateKey = privateKeyBySeed.get(seed) ?? ed25519.utils.toMontgomerySecret(seed);
  privateKeyBySeed.set(seed, privateKey);
  return privateKey;
}

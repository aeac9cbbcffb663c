// X3DH key agreement, in the notation of https://signal.org/docs/specifications/x3dh/.
import { concatBytes, encodeUtf8 } from '../bytes';
import {
  computeDiffieHellman,
  convertIdentityKey,
  convertIdentitySeed,
} from '../crypto/diffie-hellman';
import type { CryptoPrimitives, KeyPair } from '../crypto/primitives';
import type { PrekeyHeader } from './header';
import type { KeyBundle } from './prekeys';

const SECRET_LENGTH = 32;
const SALT = new Uint8Array(32);
const INPUT_PREFIX = new Uint8Array(32).fill(0xff);
const INFO = encodeUtf8('waxwing-x3dh-v1');

/** The responder's own prekeys that a prekey header names. */
export interface ResponderPrekeys {
  readonly signedPrekey: KeyPair;
  readonly oneTimePrivateKey: Uint8Array | null;
}

function deriveSharedSecret(crypto: CryptoPrimitives, outputs: Uint8Array[]): Uint8Array {
  return crypto.deriveHkdfSha256(concatBytes(INPUT_PREFIX, ...outputs), SALT, INFO, SECRET_LENGTH);
}

export function deriveInitiatorSecret(
  crypto: CryptoPrimitives,
  identitySeed: Uint8Array,
  ephemeralPrivateKey: Uint8Array,
  { identityKey, signedPrekey, oneTimePrekey }: KeyBundle,
): Uint8Array {
  const outputs = [
    computeDiffieHellman(crypto, convertIdentitySeed(identitySeed), signedPrekey.publicKey), // DH1
    computeDiffieHellman(crypto, ephemeralPrivateKey, convertIdentityKey(identityKey)), // DH2
    computeDiffieHellman(crypto, ephemeralPrivateKey, signedPrekey.publicKey), // DH3
  ];
  if (oneTimePrekey !== null) {
    outputs.push(computeDiffieHellman(crypto, ephemeralPrivateKey, oneTimePrekey.publicKey)); // DH4
  }
  return deriveSharedSecret(crypto, outputs);
}

export function deriveResponderSecret(
  crypto: CryptoPrimitives,
  identitySeed: Uint8Array,
  { signedPrekey, oneTimePrivateKey }: ResponderPrekeys,
  { identityKey, ephemeralKey }: PrekeyHeader,
): Uint8Array {
  const outputs = [
    computeDiffieHellman(crypto, signedPrekey.privateKey, convertIdentityKey(identityKey)), // DH1
    computeDiffieHellman(crypto, convertIdentitySeed(identitySeed), ephemeralKey), // DH2
    computeDiffieHellman(crypto, signedPrekey.privateKey, ephemeralKey), // DH3
  ];
  if (oneTimePrivateKey !== null) {
    outputs.push(computeDiffieHellman(crypto, oneTimePrivateKey, ephemeralKey)); // DH4
  }
  return deriveSharedSecret(crypto, outputs);
}

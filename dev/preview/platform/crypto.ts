import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '@waxwing/protocol';

/** The protocol's primitives are synchronous, which rules out Web Crypto. */
export const nobleCrypto: CryptoPrimitives = {
  generateRandomBytes: (length) => randomBytes(length),
  computeSha256: (data) => sha256(data),
  computeHmacSha256: (key, data) => hmac(sha256, key, data),
  deriveHkdfSha256: (input, salt, info, length) => hkdf(sha256, input, salt, info, length),
  encryptAesGcm: (key, nonce, plaintext, associatedData) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: (key, nonce, ciphertext, associatedData) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
  deriveEd25519PublicKey: (seed) => ed25519.getPublicKey(seed),
  signEd25519: (seed, message) => ed25519.sign(message, seed),
  verifyEd25519: (publicKey, message, signature) =>
    ed25519.verify(signature, message, publicKey, { zip215: false }),
  generateX25519KeyPair: () => {
    const { secretKey, publicKey } = x25519.keygen();
    return { privateKey: secretKey, publicKey };
  },
  computeX25519: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
};

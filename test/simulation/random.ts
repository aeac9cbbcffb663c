import { Buffer } from 'node:buffer';
import {
  createCipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
} from 'node:crypto';

import type { CryptoPrimitives } from '@waxwing/protocol';

import { crypto } from '../../dev/node/platform';

const POOL_LENGTH = 4096;
const KEY_LENGTH = 32;

/** A reproducible random source: the AES-CTR key stream under the hash of `seed`. */
export class SeededRandom {
  private readonly cipher;
  private pool = Buffer.alloc(0);

  constructor(seed: string) {
    const key = createHash('sha256').update(seed).digest();
    this.cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  drawBytes(length: number) {
    if (this.pool.length < length) {
      this.pool = this.cipher.update(Buffer.alloc(POOL_LENGTH + length));
    }
    const bytes = this.pool.subarray(0, length);
    this.pool = this.pool.subarray(length);
    return bytes;
  }

  /** An integer from 0 up to, but not including, `limit`. */
  drawInteger(limit: number) {
    return Math.floor((this.drawBytes(4).readUInt32BE() / 2 ** 32) * limit);
  }

  drawBoolean(probability: number) {
    return probability > 0 && this.drawInteger(2 ** 32) < probability * 2 ** 32;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)];
  }
}

function encodeKey(key: Uint8Array) {
  return Buffer.from(key).toString('base64url');
}

/** OpenSSL derives the public half itself, so `x` is only a required field. */
function importPrivateKey(privateKey: Uint8Array) {
  const key = { kty: 'OKP', crv: 'X25519', d: encodeKey(privateKey), x: '' };
  return createPrivateKey({ format: 'jwk', key });
}

/**
 * The real algorithms, with all randomness taken from `random`. X25519 keys are imported as JWK,
 * which OpenSSL reads about ten times faster than DER.
 */
export function createSeededCrypto(random: SeededRandom): CryptoPrimitives {
  const generateRandomBytes = (length: number) => new Uint8Array(random.drawBytes(length));
  return {
    ...crypto,
    generateRandomBytes,
    generateX25519KeyPair() {
      const privateKey = generateRandomBytes(KEY_LENGTH);
      const { x } = importPrivateKey(privateKey).export({ format: 'jwk' });
      return { privateKey, publicKey: new Uint8Array(Buffer.from(x!, 'base64url')) };
    },
    computeX25519(privateKey, publicKey) {
      const key = { kty: 'OKP', crv: 'X25519', x: encodeKey(publicKey) };
      return new Uint8Array(
        diffieHellman({
          privateKey: importPrivateKey(privateKey),
          publicKey: createPublicKey({ format: 'jwk', key }),
        }),
      );
    },
  };
}

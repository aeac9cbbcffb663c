import { hex } from '@scure/base';
import type * as NodeCrypto from 'node:crypto';
import { concatBytes } from '../bytes';
import type { CryptoPrimitives } from './primitives';

/** The part of the `node:crypto` API that react-native-quick-crypto also provides. */
export type NodeCryptoModule = Pick<
  typeof NodeCrypto,
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHash'
  | 'createHmac'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'diffieHellman'
  | 'generateKeyPairSync'
  | 'hkdfSync'
  | 'randomBytes'
  | 'sign'
  | 'verify'
>;

const KEY_LENGTH = 32;
const TAG_LENGTH = 16;

// RFC 8410: the DER encoding of each key is one of these prefixes followed by the raw key.
const ED25519_PRIVATE_PREFIX = hex.decode('302e020100300506032b657004220420');
const ED25519_PUBLIC_PREFIX = hex.decode('302a300506032b6570032100');
const X25519_PRIVATE_PREFIX = hex.decode('302e020100300506032b656e04220420');
const X25519_PUBLIC_PREFIX = hex.decode('302a300506032b656e032100');

function extractRawKey(der: Uint8Array): Uint8Array {
  return new Uint8Array(der.subarray(-KEY_LENGTH));
}

/** Implements the primitives on `node:crypto` or on react-native-quick-crypto. */
export function createCryptoAdapter(library: NodeCryptoModule): CryptoPrimitives {
  function createKeyImporter(
    prefix: Uint8Array,
    type: 'pkcs8' | 'spki',
  ): (rawKey: Uint8Array) => NodeCrypto.KeyObject {
    // Importing a key costs more than using it, and signing and X3DH use a key repeatedly.
    const importedKeys = new WeakMap<Uint8Array, NodeCrypto.KeyObject>();
    return (rawKey) => {
      let importedKey = importedKeys.get(rawKey);
      if (importedKey === undefined) {
        // The declarations ask for a Buffer as `key`. Both libraries accept any Uint8Array.
        const key = concatBytes(prefix, rawKey) as Buffer;
        importedKey =
          type === 'pkcs8'
            ? library.createPrivateKey({ key, format: 'der', type })
            : library.createPublicKey({ key, format: 'der', type });
        importedKeys.set(rawKey, importedKey);
      }
      return importedKey;
    };
  }

  const getSigningKey = createKeyImporter(ED25519_PRIVATE_PREFIX, 'pkcs8');
  const getVerifyingKey = createKeyImporter(ED25519_PUBLIC_PREFIX, 'spki');
  const getX25519PrivateKey = createKeyImporter(X25519_PRIVATE_PREFIX, 'pkcs8');
  const getX25519PublicKey = createKeyImporter(X25519_PUBLIC_PREFIX, 'spki');

  return {
    generateRandomBytes: (length) => new Uint8Array(library.randomBytes(length)),

    computeSha256: (data) => new Uint8Array(library.createHash('sha256').update(data).digest()),

    computeHmacSha256: (key, data) =>
      new Uint8Array(library.createHmac('sha256', key).update(data).digest()),

    deriveHkdfSha256: (input, salt, info, length) =>
      new Uint8Array(library.hkdfSync('sha256', input, salt, info, length)),

    encryptAesGcm(key, nonce, plaintext, associatedData) {
      const cipher = library.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decryptAesGcm(key, nonce, ciphertext, associatedData) {
      const decipher = library.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.slice(-TAG_LENGTH));
      return concatBytes(decipher.update(ciphertext.slice(0, -TAG_LENGTH)), decipher.final());
    },

    deriveEd25519PublicKey: (seed) =>
      extractRawKey(
        library.createPublicKey(getSigningKey(seed)).export({ format: 'der', type: 'spki' }),
      ),

    signEd25519: (seed, message) =>
      new Uint8Array(library.sign(null, message, getSigningKey(seed))),

    verifyEd25519: (publicKey, message, signature) =>
      library.verify(null, message, getVerifyingKey(publicKey), signature),

    generateX25519KeyPair() {
      const { privateKey, publicKey } = library.generateKeyPairSync('x25519', {
        privateKeyEncoding: { format: 'der', type: 'pkcs8' },
        publicKeyEncoding: { format: 'der', type: 'spki' },
      });
      return {
        privateKey: extractRawKey(new Uint8Array(privateKey)),
        publicKey: extractRawKey(new Uint8Array(publicKey)),
      };
    },

    computeX25519: (privateKey, publicKey) =>
      new Uint8Array(
        library.diffieHellman({
          privateKey: getX25519PrivateKey(privateKey),
          publicKey: getX25519PublicKey(publicKey),
        }),
      ),
  };
}

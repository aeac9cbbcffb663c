/** A raw 32-byte X25519 key pair. */
export interface KeyPair {
  readonly privateKey: Uint8Array;
  readonly publicKey: Uint8Array;
}

/** The cryptographic operations that the protocol needs. All keys are raw 32-byte values. */
export interface CryptoPrimitives {
  generateRandomBytes(length: number): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  deriveHkdfSha256(
    input: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): Uint8Array;
  /** Returns the encrypted data followed by the 16-byte tag. */
  encryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array;
  /** Throws if the tag at the end of `ciphertext` does not authenticate. */
  decryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array;
  deriveEd25519PublicKey(seed: Uint8Array): Uint8Array;
  signEd25519(seed: Uint8Array, message: Uint8Array): Uint8Array;
  verifyEd25519(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): boolean;
  generateX25519KeyPair(): KeyPair;
  /** May throw or return all zeros if `publicKey` is a low-order point. */
  computeX25519(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
}

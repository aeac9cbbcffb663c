export type ProtocolErrorCode =
  /** An identity key does not hash to the address that it came with. */
  | 'key_mismatch'
  | 'invalid_prekey_signature'
  /** A public key is not on the curve, or is a low-order point. */
  | 'invalid_public_key'
  | 'malformed_ciphertext'
  /** A message number is further ahead than `MAX_FORWARD_JUMP`. */
  | 'forward_jump_too_large'
  /** The tag does not authenticate, or the message key has already been used. */
  | 'decryption_failed';

/** Input from a peer or a server broke a rule of the protocol. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';

  constructor(
    readonly code: ProtocolErrorCode,
    message: string,
  ) {
    super(message);
  }
}

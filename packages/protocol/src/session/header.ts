// The byte format of a ciphertext: header, nonce, encrypted content and tag.
import { concatBytes, encodeUint32 } from '../bytes';
import type { CryptoPrimitives } from '../crypto/primitives';
import { ProtocolError } from '../errors';

const VERSION = 0x01;
const SESSION_HEADER_TYPE = 0x00;
const PREKEY_HEADER_TYPE = 0x01;
const NO_ONE_TIME_PREKEY = 0;
const KEY_LENGTH = 32;
const SESSION_ID_LENGTH = 16;
const TAG_LENGTH = 16;
export const NONCE_LENGTH = 12;

export interface RatchetHeader {
  readonly ratchetKey: Uint8Array;
  readonly previousChainLength: number;
  readonly messageNumber: number;
}

/** The X3DH parameters, which the initiator repeats until the responder has answered. */
export interface PrekeyHeader {
  readonly identityKey: Uint8Array;
  readonly ephemeralKey: Uint8Array;
  readonly signedPrekeyId: number;
  readonly oneTimePrekeyId: number | null;
}

export interface Header {
  readonly sessionId: Uint8Array;
  readonly prekey: PrekeyHeader | null;
  readonly ratchet: RatchetHeader;
}

export interface ParsedCiphertext {
  readonly header: Header;
  /** The header as received, for the associated data. */
  readonly headerBytes: Uint8Array;
  readonly nonce: Uint8Array;
  /** The encrypted content followed by its tag. */
  readonly encryptedContent: Uint8Array;
}

export function deriveSessionId(crypto: CryptoPrimitives, ephemeralKey: Uint8Array): Uint8Array {
  return crypto.computeSha256(ephemeralKey).slice(0, SESSION_ID_LENGTH);
}

export function encodeHeader({ sessionId, prekey, ratchet }: Header): Uint8Array {
  const sessionFields =
    prekey === null
      ? [Uint8Array.of(VERSION, SESSION_HEADER_TYPE), sessionId]
      : [
          Uint8Array.of(VERSION, PREKEY_HEADER_TYPE),
          prekey.identityKey,
          prekey.ephemeralKey,
          encodeUint32(prekey.signedPrekeyId),
          encodeUint32(prekey.oneTimePrekeyId ?? NO_ONE_TIME_PREKEY),
        ];
  return concatBytes(
    ...sessionFields,
    ratchet.ratchetKey,
    encodeUint32(ratchet.previousChainLength),
    encodeUint32(ratchet.messageNumber),
  );
}

/** Splits a ciphertext into its fields. Nothing in the result is authenticated yet. */
export function parseCiphertext(crypto: CryptoPrimitives, bytes: Uint8Array): ParsedCiphertext {
  let offset = 0;

  function readBytes(length: number): Uint8Array {
    if (offset + length + TAG_LENGTH > bytes.length) {
      throw new ProtocolError('malformed_ciphertext', `${bytes.length} bytes are too few`);
    }
    offset += length;
    return new Uint8Array(bytes.subarray(offset - length, offset));
  }

  function readUint32(): number {
    return new DataView(readBytes(4).buffer).getUint32(0);
  }

  function readPrekeyHeader(): PrekeyHeader {
    const identityKey = readBytes(KEY_LENGTH);
    const ephemeralKey = readBytes(KEY_LENGTH);
    const signedPrekeyId = readUint32();
    const id = readUint32();
    const oneTimePrekeyId = id === NO_ONE_TIME_PREKEY ? null : id;
    return { identityKey, ephemeralKey, signedPrekeyId, oneTimePrekeyId };
  }

  const [version, type] = readBytes(2);
  if (version !== VERSION || (type !== SESSION_HEADER_TYPE && type !== PREKEY_HEADER_TYPE)) {
    throw new ProtocolError('malformed_ciphertext', `unknown version ${version} or type ${type}`);
  }
  const prekey = type === PREKEY_HEADER_TYPE ? readPrekeyHeader() : null;
  const sessionId =
    prekey === null ? readBytes(SESSION_ID_LENGTH) : deriveSessionId(crypto, prekey.ephemeralKey);
  const ratchet = {
    ratchetKey: readBytes(KEY_LENGTH),
    previousChainLength: readUint32(),
    messageNumber: readUint32(),
  };
  const headerBytes = bytes.subarray(0, offset);
  const nonce = readBytes(NONCE_LENGTH);
  const encryptedContent = bytes.subarray(offset);
  return { header: { sessionId, prekey, ratchet }, headerBytes, nonce, encryptedContent };
}

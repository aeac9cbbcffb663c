import { encodeBase64, encodeHex, encodeUtf8 } from './bytes';
import type { CryptoPrimitives } from './crypto/primitives';
import type { Identity } from './identity/address';

const NONCE_LENGTH = 16;

export interface UnsignedRequest {
  readonly method: string;
  /** The host of the server being called. */
  readonly host: string;
  /** The percent-decoded path, then `?` and the raw query if there is one. */
  readonly target: string;
  readonly body: string;
  /** Unix seconds. */
  readonly timestamp: number;
}

/** The values of the five signature headers, and of the socket's `authenticate` frame. */
export interface RequestSignature {
  readonly address: string;
  readonly key: string;
  readonly timestamp: number;
  readonly nonce: string;
  readonly signature: string;
}

export function buildSignedText(
  crypto: CryptoPrimitives,
  request: UnsignedRequest,
  address: string,
  nonce: string,
): string {
  return [
    'waxwing-request-v1',
    request.method,
    request.host,
    request.target,
    address,
    request.timestamp,
    nonce,
    encodeHex(crypto.computeSha256(encodeUtf8(request.body))),
  ].join('\n');
}

export function signRequest(
  crypto: CryptoPrimitives,
  identity: Identity,
  request: UnsignedRequest,
): RequestSignature {
  const nonce = encodeBase64(crypto.generateRandomBytes(NONCE_LENGTH));
  const signedText = buildSignedText(crypto, request, identity.address, nonce);
  return {
    address: identity.address,
    key: encodeBase64(identity.identityKey),
    timestamp: request.timestamp,
    nonce,
    signature: encodeBase64(crypto.signEd25519(identity.seed, encodeUtf8(signedText))),
  };
}

export function buildSignatureHeaders(signature: RequestSignature): Record<string, string> {
  return {
    'Waxwing-Address': signature.address,
    'Waxwing-Key': signature.key,
    'Waxwing-Timestamp': String(signature.timestamp),
    'Waxwing-Nonce': signature.nonce,
    'Waxwing-Signature': signature.signature,
  };
}

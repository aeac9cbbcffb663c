import { concatBytes, encodeUint32, encodeUtf8 } from '../bytes';
import type { CryptoPrimitives } from '../crypto/primitives';
import { ProtocolError } from '../errors';
import { checkIdentityKey } from '../identity/address';

const SIGNATURE_CONTEXT = encodeUtf8('waxwing-signed-prekey-v1');

export interface PublicPrekey {
  readonly id: number;
  readonly publicKey: Uint8Array;
}

export interface SignedPrekey extends PublicPrekey {
  readonly signature: Uint8Array;
}

/** What a server publishes so that others can start a session with one of its accounts. */
export interface KeyBundle {
  readonly identityKey: Uint8Array;
  readonly signedPrekey: SignedPrekey;
  readonly oneTimePrekey: PublicPrekey | null;
}

function buildSignedMessage(prekey: PublicPrekey): Uint8Array {
  return concatBytes(SIGNATURE_CONTEXT, encodeUint32(prekey.id), prekey.publicKey);
}

export function signPrekey(
  crypto: CryptoPrimitives,
  identitySeed: Uint8Array,
  prekey: PublicPrekey,
): SignedPrekey {
  const signature = crypto.signEd25519(identitySeed, buildSignedMessage(prekey));
  return { id: prekey.id, publicKey: prekey.publicKey, signature };
}

/** Throws unless the bundle's identity key belongs to `address` and has signed its prekey. */
export function checkKeyBundle(crypto: CryptoPrimitives, address: string, bundle: KeyBundle): void {
  const { identityKey, signedPrekey } = bundle;
  checkIdentityKey(crypto, address, identityKey);
  if (
    !crypto.verifyEd25519(identityKey, buildSignedMessage(signedPrekey), signedPrekey.signature)
  ) {
    throw new ProtocolError(
      'invalid_prekey_signature',
      `signature of signed prekey ${signedPrekey.id} does not verify under identityKey`,
    );
  }
}

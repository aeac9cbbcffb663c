import { concatBytes, encodeUtf8 } from '../bytes';
import type { EnvelopeKind } from '../content';
import type { CryptoPrimitives } from '../crypto/primitives';
import { ProtocolError } from '../errors';
import { checkIdentityKey, type Identity } from '../identity/address';
import {
  deriveSessionId,
  encodeHeader,
  NONCE_LENGTH,
  type Header,
  type ParsedCiphertext,
  type PrekeyHeader,
} from './header';
import { addPadding, removePadding } from './padding';
import { checkKeyBundle, type KeyBundle } from './prekeys';
import {
  createInitiatorRatchet,
  createResponderRatchet,
  deriveReceivingKey,
  deriveSendingKey,
  type Ratchet,
} from './ratchet';
import { deriveInitiatorSecret, deriveResponderSecret, type ResponderPrekeys } from './x3dh';

export interface Session {
  readonly id: Uint8Array;
  readonly ownIdentityKey: Uint8Array;
  readonly peerIdentityKey: Uint8Array;
  /** Set for an initiator until it has decrypted something in this session. */
  readonly pendingPrekey: PrekeyHeader | null;
  readonly ratchet: Ratchet;
}

/** The fields of an envelope that a server can read. The ciphertext authenticates all of them. */
export interface EnvelopeMetadata {
  readonly sender: string;
  readonly recipient: string;
  readonly id: string;
  readonly kind: EnvelopeKind;
}

/** Starts a session from the peer's bundle, after the key check. */
export function createInitiatorSession(
  crypto: CryptoPrimitives,
  identity: Identity,
  peerAddress: string,
  bundle: KeyBundle,
): Session {
  checkKeyBundle(crypto, peerAddress, bundle);
  const ephemeral = crypto.generateX25519KeyPair();
  const sharedSecret = deriveInitiatorSecret(crypto, identity.seed, ephemeral.privateKey, bundle);
  return {
    id: deriveSessionId(crypto, ephemeral.publicKey),
    ownIdentityKey: identity.identityKey,
    peerIdentityKey: bundle.identityKey,
    pendingPrekey: {
      identityKey: identity.identityKey,
      ephemeralKey: ephemeral.publicKey,
      signedPrekeyId: bundle.signedPrekey.id,
      oneTimePrekeyId: bundle.oneTimePrekey?.id ?? null,
    },
    ratchet: createInitiatorRatchet(crypto, sharedSecret, bundle.signedPrekey.publicKey),
  };
}

/** Starts a session from a prekey header, after the key check. Keep it only once it decrypts. */
export function createResponderSession(
  crypto: CryptoPrimitives,
  identity: Identity,
  peerAddress: string,
  header: Header & { readonly prekey: PrekeyHeader },
  prekeys: ResponderPrekeys,
): Session {
  checkIdentityKey(crypto, peerAddress, header.prekey.identityKey);
  const sharedSecret = deriveResponderSecret(crypto, identity.seed, prekeys, header.prekey);
  const { ratchetKey } = header.ratchet;
  return {
    id: header.sessionId,
    ownIdentityKey: identity.identityKey,
    peerIdentityKey: header.prekey.identityKey,
    pendingPrekey: null,
    ratchet: createResponderRatchet(crypto, sharedSecret, prekeys.signedPrekey, ratchetKey),
  };
}

function buildAssociatedData(
  senderKey: Uint8Array,
  recipientKey: Uint8Array,
  headerBytes: Uint8Array,
  { sender, recipient, id, kind }: EnvelopeMetadata,
): Uint8Array {
  const metadataBytes = encodeUtf8([sender, recipient, id, kind].join('\n'));
  return concatBytes(senderKey, recipientKey, headerBytes, metadataBytes);
}

export function encryptEnvelope(
  crypto: CryptoPrimitives,
  session: Session,
  metadata: EnvelopeMetadata,
  content: Uint8Array,
): { session: Session; ciphertext: Uint8Array } {
  const { id: sessionId, ownIdentityKey, peerIdentityKey, pendingPrekey } = session;
  const { ratchet, header, messageKey } = deriveSendingKey(crypto, session.ratchet);
  const headerBytes = encodeHeader({ sessionId, prekey: pendingPrekey, ratchet: header });
  const nonce = crypto.generateRandomBytes(NONCE_LENGTH);
  const encryptedContent = crypto.encryptAesGcm(
    messageKey,
    nonce,
    addPadding(content),
    buildAssociatedData(ownIdentityKey, peerIdentityKey, headerBytes, metadata),
  );
  return {
    session: { ...session, ratchet },
    ciphertext: concatBytes(headerBytes, nonce, encryptedContent),
  };
}

/** Throws a `ProtocolError` unless the ciphertext and its metadata authenticate. */
export function decryptEnvelope(
  crypto: CryptoPrimitives,
  session: Session,
  metadata: EnvelopeMetadata,
  { header, headerBytes, nonce, encryptedContent }: ParsedCiphertext,
): { session: Session; content: Uint8Array } {
  const { ownIdentityKey, peerIdentityKey } = session;
  const { ratchet, messageKey } = deriveReceivingKey(crypto, session.ratchet, header.ratchet);
  const associatedData = buildAssociatedData(
    peerIdentityKey,
    ownIdentityKey,
    headerBytes,
    metadata,
  );
  let padded: Uint8Array;
  try {
    padded = crypto.decryptAesGcm(messageKey, nonce, encryptedContent, associatedData);
  } catch {
    throw new ProtocolError('decryption_failed', 'the tag does not authenticate');
  }
  return { session: { ...session, pendingPrekey: null, ratchet }, content: removePadding(padded) };
}

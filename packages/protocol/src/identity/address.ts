import { base32nopad } from '@scure/base';
import type { CryptoPrimitives } from '../crypto/primitives';
import { ProtocolError } from '../errors';
import { isValidHost } from './host';

const ACCOUNT_ID_LENGTH = 26;
const ALIAS_LENGTH = 5;
const ADDRESS = /^[a-z2-7]{26}@(.+)$/;

/** The key pair of an account, with the address that it has on its server. */
export interface Identity {
  /** The Ed25519 private key. */
  readonly seed: Uint8Array;
  readonly identityKey: Uint8Array;
  readonly address: string;
}

export function deriveAccountId(crypto: CryptoPrimitives, identityKey: Uint8Array): string {
  const digest = base32nopad.encode(crypto.computeSha256(identityKey));
  return digest.slice(0, ACCOUNT_ID_LENGTH).toLowerCase();
}

export function deriveIdentity(crypto: CryptoPrimitives, seed: Uint8Array, host: string): Identity {
  const identityKey = crypto.deriveEd25519PublicKey(seed);
  return { seed, identityKey, address: `${deriveAccountId(crypto, identityKey)}@${host}` };
}

/** Whether `address` is `accountId@host` in canonical form. */
export function isValidAddress(address: string): boolean {
  const host = ADDRESS.exec(address)?.[1];
  return host !== undefined && isValidHost(host);
}

export function getAccountId(address: string): string {
  return address.slice(0, ACCOUNT_ID_LENGTH);
}

export function getHost(address: string): string {
  return address.slice(ACCOUNT_ID_LENGTH + 1);
}

export function getAlias(address: string): string {
  return address.slice(0, ALIAS_LENGTH);
}

/** `alias@host`, the short form for display. It is not unique. */
export function formatShortAddress(address: string): string {
  return `${getAlias(address)}@${getHost(address)}`;
}

/** The key check. Every identity key from outside passes it before any use. */
export function checkIdentityKey(
  crypto: CryptoPrimitives,
  address: string,
  identityKey: Uint8Array,
): void {
  if (deriveAccountId(crypto, identityKey) !== getAccountId(address)) {
    throw new ProtocolError('key_mismatch', 'identityKey does not hash to the address');
  }
}

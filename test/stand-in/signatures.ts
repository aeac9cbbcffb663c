/**
 * Written against node:crypto and not with the protocol package, so that the stand-in checks the
 * client's signatures as an independent server would.
 */
import { Buffer } from 'node:buffer';
import { createHash, createPublicKey, verify } from 'node:crypto';

import { base32 } from '@scure/base';
import { z } from 'zod';

import { Problem } from './problems';
import { addressSchema, createBase64Schema } from './route';
import type { Account } from './state';

const credentialsSchema = z.object({
  address: addressSchema,
  key: createBase64Schema(32),
  timestamp: z.coerce.number().int(),
  nonce: createBase64Schema(16),
  signature: createBase64Schema(64),
});

export interface SignedContent {
  method: string;
  host: string;
  /** The percent-decoded path, then `?` and the raw query if there is one. */
  target: string;
  body: string;
}

function isSignatureValid(identityKey: string, message: Buffer, signature: string) {
  const x = Buffer.from(identityKey, 'base64').toString('base64url');
  const key = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } });
  return verify(null, message, key, Buffer.from(signature, 'base64'));
}

export function isKeyOfAddress(identityKey: string, address: string) {
  const digest = createHash('sha256').update(identityKey, 'base64').digest();
  return address.startsWith(`${base32.encode(digest).toLowerCase().slice(0, 26)}@`);
}

export function checkSignedPrekey(identityKey: string, prekey: Account['signedPrekey']) {
  const id = Buffer.alloc(4);
  id.writeUInt32BE(prekey.id);
  const label = Buffer.from('waxwing-signed-prekey-v1');
  const message = Buffer.concat([label, id, Buffer.from(prekey.publicKey, 'base64')]);
  if (!isSignatureValid(identityKey, message, prekey.signature)) {
    throw new Problem('invalid_request');
  }
}

/** Picks the credentials out of the `Waxwing-*` headers, in the shape of the socket's frame. */
export function readCredentialHeaders(headers: Readonly<Record<string, string>>) {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name.toLowerCase().replace(/^waxwing-/, ''),
      value,
    ]),
  );
}

export function parseCredentials(credentials: unknown) {
  const result = credentialsSchema.safeParse(credentials);
  if (!result.success) {
    throw new Problem('invalid_signature');
  }
  return result.data;
}

/** Checks the key against the address and the signature against `content`. */
export function verifyCredentials(
  { address, key, timestamp, nonce, signature }: z.infer<typeof credentialsSchema>,
  content: SignedContent,
) {
  const lines = [
    'waxwing-request-v1',
    content.method,
    content.host,
    content.target,
    address,
    timestamp,
    nonce,
    createHash('sha256').update(content.body).digest('hex'),
  ];
  if (
    !isKeyOfAddress(key, address) ||
    !isSignatureValid(key, Buffer.from(lines.join('\n')), signature)
  ) {
    throw new Problem('invalid_signature');
  }
}

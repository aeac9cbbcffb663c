import {
  createBytesSchema,
  deriveIdentity,
  encodeBase64,
  encodeHex,
  type Identity,
} from '@waxwing/protocol';
import { z } from 'zod/v3';
import type { ClientPlatform } from '../platform/interfaces';

const KEY_LENGTH = 32;
const LOCAL_ID_BYTE_COUNT = 8;
const LOCAL_ID_PATTERN = new RegExp(`^[0-9a-f]{${2 * LOCAL_ID_BYTE_COUNT}}$`);

/** An account's item in the keychain, whose name is the account's local id. It is written once. */
const storedCredentialsSchema = z.object({
  host: z.string(),
  identitySeed: createBytesSchema(KEY_LENGTH),
  databaseKey: createBytesSchema(KEY_LENGTH),
});

export interface Credentials {
  readonly identity: Identity;
  readonly databaseKey: Uint8Array;
}

export function generateLocalId({ crypto }: ClientPlatform): string {
  return encodeHex(crypto.generateRandomBytes(LOCAL_ID_BYTE_COUNT));
}

/** The local ids whose credentials are in the keychain, which also holds other items. */
export async function listCredentialIds({ secureStorage }: ClientPlatform): Promise<string[]> {
  return (await secureStorage.listKeys()).filter((key) => LOCAL_ID_PATTERN.test(key));
}

/** Resolves to null if the item does not exist, and rejects if the keychain cannot be read. */
export async function loadCredentials(
  { crypto, secureStorage }: ClientPlatform,
  id: string,
): Promise<Credentials | null> {
  const text = await secureStorage.getItem(id);
  if (text === null) return null;
  const { host, identitySeed, databaseKey } = storedCredentialsSchema.parse(JSON.parse(text));
  return { identity: deriveIdentity(crypto, identitySeed, host), databaseKey };
}

export async function createCredentials(
  { crypto, secureStorage }: ClientPlatform,
  id: string,
  host: string,
): Promise<Credentials> {
  const identitySeed = crypto.generateRandomBytes(KEY_LENGTH);
  const databaseKey = crypto.generateRandomBytes(KEY_LENGTH);
  const stored: z.input<typeof storedCredentialsSchema> = {
    host,
    identitySeed: encodeBase64(identitySeed),
    databaseKey: encodeBase64(databaseKey),
  };
  await secureStorage.setItem(id, JSON.stringify(stored));
  return { identity: deriveIdentity(crypto, identitySeed, host), databaseKey };
}

export function deleteCredentials({ secureStorage }: ClientPlatform, id: string): Promise<void> {
  return secureStorage.removeItem(id);
}

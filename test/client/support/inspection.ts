// Reads what a phone shows, stores and sends.
import { readdirSync } from 'node:fs';

import { decodeBase64, parseCiphertext } from '@waxwing/protocol';

import type { Addressee } from '../../../dev/node/headless-phone';
import { crypto } from '../../../dev/node/platform';
import type { EnvelopeKind, StoredEnvelope } from '../../stand-in';
import type { TestPhone } from '../../support/test-phone';

export type PostedEnvelope = Pick<StoredEnvelope, 'id' | 'kind' | 'ciphertext'>;

export async function listStates(phone: TestPhone, peer: Addressee) {
  return (await phone.listMessages(peer)).map(({ state }) => state);
}

export async function listTypes(phone: TestPhone, peer: Addressee) {
  return (await phone.listMessages(peer)).map(({ type }) => type);
}

export async function listChatAddresses(phone: TestPhone) {
  return (await phone.client.chats.listChats()).items.map(({ contact }) => contact.address);
}

export async function listRequestAddresses(phone: TestPhone) {
  return (await phone.client.requests.listRequests()).items.map(({ contact }) => contact.address);
}

export async function searchBodies(phone: TestPhone, query: string) {
  return (await phone.client.search.searchMessages(query)).items.map(({ body }) => body);
}

export async function getProfile(phone: TestPhone, peer: Addressee) {
  return phone.client.contacts.getProfile(await phone.getContactId(peer));
}

export async function countRows(phone: TestPhone, table: string) {
  const [row] = await phone.queryDatabase(`SELECT count(*) AS rowCount FROM ${table}`);
  return row!.rowCount as number;
}

/** Every session and private prekey, for checking that an envelope changed none of them. */
export function readKeyState(phone: TestPhone) {
  const tables = ['sessions', 'signed_prekeys', 'one_time_prekeys'];
  return Promise.all(tables.map((table) => phone.queryDatabase(`SELECT * FROM ${table}`)));
}

/** The tables, FTS5's shadow tables included, in which any value contains `text`. */
export async function findTablesContaining(phone: TestPhone, text: string) {
  const tables = await phone.queryDatabase(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const names = [];
  for (const { name } of tables) {
    const values = (await phone.queryDatabase(`SELECT * FROM "${name}"`)).flatMap(Object.values);
    const toBytes = (value: unknown) =>
      value instanceof Uint8Array ? Buffer.from(value) : Buffer.from(String(value));
    if (values.some((value) => toBytes(value).includes(text))) names.push(name);
  }
  return names;
}

/** The envelopes of each `POST /messages` that the phone attempted. */
export function listPostedBatches(phone: TestPhone): PostedEnvelope[][] {
  return phone.connection
    .findRequests('POST /messages')
    .map(({ body }) => JSON.parse(body).envelopes);
}

export function listPostedEnvelopes(phone: TestPhone, kind: EnvelopeKind) {
  return listPostedBatches(phone)
    .flat()
    .filter((envelope) => envelope.kind === kind);
}

export function listRequestsTo(phone: TestPhone, { host }: { host: string }) {
  return phone.connection.findRequests((request) => request.host === host);
}

export function readHeader({ ciphertext }: PostedEnvelope) {
  return parseCiphertext(crypto, decodeBase64(ciphertext)).header;
}

/** Everything that the phone stores about accounts, listed or not. */
export function readStoredAccounts({ platform, directory }: TestPhone) {
  return {
    keychainIds: [...platform.secureStorage.items.keys()],
    records: JSON.parse(platform.settingsStorage.items.get('accounts') ?? '[]'),
    fileNames: readdirSync(directory),
  };
}

export const NO_STORED_ACCOUNTS = { keychainIds: [], records: [], fileNames: [] };

import { Buffer } from 'node:buffer';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import pg from 'pg';
import { expect, it } from 'vitest';

import type { HeadlessPhone } from '../../dev/node/headless-phone';
import { queryDatabase } from '../../dev/servers/postgres';
import type { TemporaryServer } from '../../dev/servers/temporary-server';
import { createPhone, createRecordingTransports, setUpRealServers } from './real-servers';

const SECRETS = {
  aliceName: 'Alice Quillfeather',
  bobName: 'Bob Thistlewood',
  firstText: 'The spare key is under the third flowerpot',
  replyText: 'Then I will water the geraniums as well',
  waitingText: 'This sentence is still in the mailbox',
};

const servers = setUpRealServers();

/** The text as UTF-8, as hexadecimal, and as base64 at each of the three possible alignments. */
function listEncodings(text: string) {
  const bytes = Buffer.from(text);
  const base64Forms = [0, 1, 2].map((offset) => bytes.subarray(offset).toString('base64'));
  return [text, bytes.toString('hex'), ...base64Forms.map((form) => form.slice(0, -4))];
}

function findSecrets(contents: string | Buffer) {
  return Object.values(SECRETS).filter((secret) =>
    listEncodings(secret).some((encoded) => contents.includes(encoded)),
  );
}

/** Every row of every table as text, in which PostgreSQL writes binary values as hexadecimal. */
async function dumpTables({ databaseUrl }: TemporaryServer) {
  const tables = await queryDatabase<{ tablename: string }>(
    databaseUrl,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const rows = [];
  for (const { tablename } of tables) {
    const sql = `SELECT entry::text FROM ${pg.escapeIdentifier(tablename)} AS entry`;
    rows.push(...(await queryDatabase(databaseUrl, sql)));
  }
  return JSON.stringify(rows);
}

function readDatabaseFiles({ directory }: HeadlessPhone) {
  return Buffer.concat(readdirSync(directory).map((name) => readFileSync(join(directory, name))));
}

/** A federated exchange. Its last message stays on Bob's server, because Bob's phone is off. */
async function holdConversation() {
  const { transports, requests } = createRecordingTransports();
  const alice = await createPhone(SECRETS.aliceName, servers.home, transports);
  const bob = await createPhone(SECRETS.bobName, servers.remote, transports);
  await alice.sendText(bob, SECRETS.firstText);
  await bob.waitForMessage(alice, SECRETS.firstText);
  await bob.acceptRequest(alice);
  await bob.sendText(alice, SECRETS.replyText);
  await bob.waitForMessage(alice, SECRETS.replyText, 'delivered');
  await bob.stop();
  await alice.sendText(bob, SECRETS.waitingText);
  await alice.waitForMessage(bob, SECRETS.waitingText, 'sent');
  return { alice, bob, requests };
}

it('sends no message text or display name to a server in the clear', async () => {
  const { requests } = await holdConversation();

  expect(requests.filter(({ body }) => body.includes('ciphertext'))).not.toEqual([]);
  expect(findSecrets(JSON.stringify(requests))).toEqual([]);
});

it('leaves no message text or display name in a server’s database or log', async () => {
  const { alice } = await holdConversation();

  // Alice's address is on Bob's server only as the sender of the waiting envelope.
  expect(await dumpTables(servers.remote)).toContain(alice.address);
  for (const server of [servers.home, servers.remote]) {
    expect(findSecrets(await dumpTables(server))).toEqual([]);
    expect(findSecrets(server.log)).toEqual([]);
  }
});

it('leaves no message text or display name readable in the app’s files', async () => {
  const { alice, bob } = await holdConversation();

  for (const phone of [alice, bob]) {
    expect(findSecrets(readDatabaseFiles(phone))).toEqual([]);
    expect(findSecrets(JSON.stringify([...phone.platform.settingsStorage.items]))).toEqual([]);
  }
  // With the key, the same search finds every secret.
  expect(findSecrets(JSON.stringify(await alice.exportImage()))).toEqual(Object.values(SECRETS));
});

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { refuseWith } from '../stand-in';
import { flushMicrotasks } from '../support/fake-clock';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import { createChat } from './support/chats';
import { NO_STORED_ACCOUNTS, readStoredAccounts } from './support/inspection';

async function createAccount() {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  return { env, alice, id: alice.client.id };
}

function failOperations(phone: TestPhone, failingKind: string) {
  phone.beforeOperation = ({ kind }) => {
    if (kind === failingKind) throw new Error(`${kind} is unavailable`);
  };
}

test('a keychain that throws during a wake changes nothing, and messages appear later', async () => {
  const { alice, bob } = await createChat();
  await alice.stop();
  await bob.sendText(alice, 'Hi');
  const stored = readStoredAccounts(alice);
  failOperations(alice, 'keychain');
  await alice.start({ isInForeground: false });
  expect(alice.accounts).toMatchObject([{ status: 'keychain_locked' }]);
  expect(readStoredAccounts(alice)).toEqual(stored);
  expect(alice.connection.requests).toEqual([]);

  alice.beforeOperation = undefined;
  await alice.manager.loadAccounts();
  await alice.client.synchronizeOnce();
  expect(await alice.listBodies(bob)).toEqual(['Hi']);
});

test.each(['keychain', 'settings'])('an unreadable %s is never "no account"', async (kind) => {
  const { alice } = await createAccount();
  await alice.stop();
  alice.platform.settingsStorage.items.clear();
  failOperations(alice, kind);

  await expect(alice.start()).rejects.toThrow(`${kind} is unavailable`);
});

const DAMAGE_BY_STATUS = {
  key_missing: (phone: TestPhone, id: string) => phone.platform.secureStorage.removeItem(id),
  database_missing: (phone: TestPhone, id: string) =>
    phone.platform.databaseFiles.deleteDatabase(id),
  database_unreadable: (phone: TestPhone, id: string) =>
    writeFileSync(join(phone.directory, id), Buffer.alloc(8192, 1)),
};

test.each(Object.entries(DAMAGE_BY_STATUS))(
  'an account stays %s over restarts, until it is removed',
  async (status, damageAccount) => {
    const { alice, id } = await createAccount();
    await alice.stop();
    await damageAccount(alice, id);
    await alice.start();
    await alice.restart();
    expect(alice.accounts).toMatchObject([{ id, status }]);

    await alice.manager.removeLocalAccount(id);
    expect(readStoredAccounts(alice)).toEqual(NO_STORED_ACCOUNTS);
  },
);

test('a key that survived a reinstallation is listed with its address', async () => {
  const { alice, id } = await createAccount();
  await alice.stop();
  alice.platform.settingsStorage.items.clear();
  await alice.platform.databaseFiles.deleteDatabase(id);
  await alice.start();

  expect(alice.accounts).toEqual([{ id, status: 'database_missing', address: alice.address }]);
});

test('a keychain item that holds no credentials is not listed as an account', async () => {
  const { alice, id } = await createAccount();
  await alice.manager.pendingContact.saveAddress(alice.address);
  await alice.restart();

  expect(alice.accounts).toMatchObject([{ id, status: 'ready' }]);
});

test('a database of a newer schema version is refused and left as it is', async () => {
  const { alice } = await createAccount();
  await alice.queryDatabase('PRAGMA journal_mode = DELETE');
  await alice.queryDatabase('PRAGMA user_version = 999');
  await alice.stop();
  const snapshot = alice.takeDatabaseSnapshot();
  await alice.start();

  expect(alice.accounts).toMatchObject([{ status: 'database_unreadable' }]);
  expect(alice.takeDatabaseSnapshot()).toEqual(snapshot);
});

test('a failed read rejects, and is never an empty list', async () => {
  const { alice, bob } = await createChat();
  const { chats, messages, requests, search } = alice.client;
  const contactId = await alice.getContactId(bob);
  failOperations(alice, 'sql');

  const results = await Promise.allSettled([
    chats.listChats(),
    requests.listRequests(),
    search.searchMessages('Hi'),
    messages.readWindow(contactId, { anchorSequence: 0, olderCount: 9, newerCount: 9 }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(Array(4).fill('rejected'));
});

test('loading again keeps the open client, which a wake shares with the screens', async () => {
  const { alice } = await createAccount();
  const { client } = alice;
  await Promise.all([alice.manager.loadAccounts(), alice.manager.loadAccounts()]);

  expect(alice.client).toBe(client);
});

test.each(['server', 'database'])('a failed %s does not stop another account', async (fault) => {
  const { env, alice, id } = await createAccount();
  const bob = await env.createPhone('Bob', env.remote);
  const { address } = await alice.createAccount({ host: env.remote.host, displayName: 'Work' });
  await alice.stop();
  if (fault === 'server') env.home.stop();
  else DAMAGE_BY_STATUS.database_unreadable(alice, id);
  await alice.start();
  await bob.sendText({ address }, 'Hi');

  expect((await alice.clients.at(-1)!.chats.getCounts()).requestCount).toBe(1);
  expect(alice.announcedContactIds).toHaveLength(1);
});

test('removal deletes the server’s record, the key and the files, and closes the socket', async () => {
  const { env, alice, id } = await createAccount();
  await alice.manager.deleteServerAccount(id);
  await alice.manager.removeLocalAccount(id);
  await flushMicrotasks();

  expect(env.home.state.accounts).toEqual({});
  expect(readStoredAccounts(alice)).toEqual(NO_STORED_ACCOUNTS);
  expect(env.clock.countTimers()).toBe(0);
});

test('deleting a server’s record twice succeeds', async () => {
  const { alice, id } = await createAccount();
  await alice.manager.deleteServerAccount(id);

  await expect(alice.manager.deleteServerAccount(id)).resolves.toBeUndefined();
});

test('a server that refuses the deletion leaves the account on the phone', async () => {
  const { alice, id } = await createAccount();
  alice.connection.intercept('DELETE /account', refuseWith('last_admin'));

  await expect(alice.manager.deleteServerAccount(id)).rejects.toMatchObject({ code: 'last_admin' });
  expect(alice.accounts).toMatchObject([{ id, status: 'ready' }]);
});

test.each(['close', 'removeItem', 'deleteDatabase'])(
  'a removal that is killed before %s completes at the next start',
  async (step) => {
    const { alice, id } = await createAccount();
    alice.beforeOperation = ({ description }) => description === step && alice.kill();
    void alice.manager.removeLocalAccount(id);
    await flushMicrotasks();
    expect(alice.isRunning).toBe(false);
    alice.beforeOperation = undefined;
    await alice.start();

    expect(alice.accounts).toEqual([]);
    expect(readStoredAccounts(alice)).toEqual(NO_STORED_ACCOUNTS);
  },
);

test('removing one account leaves the other', async () => {
  const { env, alice, id } = await createAccount();
  const work = await alice.createAccount({ host: env.home.host, displayName: 'Work' });
  await alice.manager.removeLocalAccount(id);
  await alice.restart();

  expect(alice.clients.map(({ address }) => address)).toEqual([work.address]);
});

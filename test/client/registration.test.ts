import { AccountManager } from '@waxwing/client';
import { expect, test } from 'vitest';

import { dropRequest, dropResponse, replaceResponseBody, respondWith } from '../stand-in';
import { MINUTE, flushMicrotasks } from '../support/fake-clock';
import { createTestEnvironment } from '../support/vitest';
import { createChat } from './support/chats';
import { NO_STORED_ACCOUNTS, readStoredAccounts } from './support/inspection';

async function createEmptyPhone() {
  const env = createTestEnvironment();
  const phone = await env.createEmptyPhone();
  const createAccount = (inviteCode?: string) =>
    phone.createAccount({ host: env.home.host, displayName: 'Alice', inviteCode });
  return { env, phone, createAccount };
}

test.each([
  ['Chat.Example', 'chat.example'],
  [' https://chat.example/ ', 'chat.example'],
  ['http://chat.example', 'chat.example'],
  ['chat.example:443', 'chat.example'],
  ['chat.example:8443', 'chat.example:8443'],
])('%j registers at %s, over TLS only', async (typedHost, host) => {
  const { env, phone } = await createEmptyPhone();
  env.network.addServer(host);
  const { address } = await phone.createAccount({ host: typedHost, displayName: 'Alice' });

  const { requests, sockets } = phone.connection;
  const origins = new Set([...requests, ...sockets].map(({ url }) => new URL(url).origin));
  expect(address.split('@')[1]).toBe(host);
  expect([...origins]).toEqual([`https://${host}`, `wss://${host}`]);
});

test.each([
  ['registration_closed', 'closed', null],
  ['invite_required', 'invite_only', null],
  ['invite_invalid', 'invite_only', { revoked: true }],
  ['invite_expired', 'invite_only', { expiresAt: 0 }],
  ['invite_exhausted', 'invite_only', { uses: 1 }],
] as const)('the refusal %s stores nothing', async (code, policy, invite) => {
  const { env, phone, createAccount } = await createEmptyPhone();
  env.home.state.registrationPolicy = policy;

  await expect(createAccount(invite ? env.home.createInvite(invite) : '')).rejects.toMatchObject({
    code,
  });
  expect(readStoredAccounts(phone)).toEqual(NO_STORED_ACCOUNTS);
});

test.each([
  ['invalid_host', { host: 'not a host' }],
  ['text_empty', { displayName: '\u200b ' }],
  ['text_too_long', { displayName: 'a'.repeat(41) }],
  ['invite_invalid', { inviteCode: 'ABCD' }],
])('%s is found before any request, and stores nothing', async (code, fields) => {
  const { env, phone } = await createEmptyPhone();
  const account = { host: env.home.host, displayName: 'Alice', ...fields };

  await expect(phone.createAccount(account)).rejects.toMatchObject({ code });
  expect(phone.connection.requests).toEqual([]);
  expect(readStoredAccounts(phone)).toEqual(NO_STORED_ACCOUNTS);
});

test.each([
  ['unreachable', dropRequest],
  ['invalid_response', respondWith({ body: '<!doctype html><title>Shop</title>' })],
  ['invalid_response', respondWith({ status: 404, body: 'Not Found' })],
  ['unsupported_protocol', replaceResponseBody((info) => ({ ...info, protocolVersions: [2] }))],
  ['host_mismatch', replaceResponseBody((info) => ({ ...info, host: 'other.example.org' }))],
])(
  'a host that is no usable server gives %s and stores nothing (%#)',
  async (code, interceptor) => {
    const { phone, createAccount } = await createEmptyPhone();
    phone.connection.intercept(/./, interceptor);

    await expect(createAccount()).rejects.toMatchObject({ code });
    expect(readStoredAccounts(phone)).toEqual(NO_STORED_ACCOUNTS);
  },
);

test('a release build contacts no loopback host', async () => {
  const { phone } = await createEmptyPhone();
  const manager = new AccountManager({ ...phone.platform, allowsLoopbackHosts: false });

  await expect(
    manager.createAccount({ host: 'localhost:8000', displayName: 'Alice' }),
  ).rejects.toMatchObject({ code: 'invalid_host' });
  expect(phone.connection.requests).toEqual([]);
});

test('an invite code is read without regard to case, spaces or hyphens', async () => {
  const { env, createAccount } = await createEmptyPhone();
  env.home.state.registrationPolicy = 'invite_only';
  const code = env.home.createInvite({ role: 'admin' }).toLowerCase();
  const client = await createAccount(` ${code.slice(0, 3)} -${code.slice(3)}`);

  expect(await client.account.getProfile()).toMatchObject({ role: 'admin', status: 'active' });
});

test('after a lost response the same key is tried again, also past a proxy’s 403', async () => {
  const { env, phone, createAccount } = await createEmptyPhone();
  env.home.state.registrationPolicy = 'invite_only';
  const code = env.home.createInvite({ maxUses: 1 });
  phone.connection.intercept('POST /register', dropResponse, 1);
  phone.connection.intercept('POST /register', respondWith({ status: 403, body: 'Forbidden' }), 1);
  await expect(createAccount(code)).rejects.toMatchObject({ code: 'unreachable' });
  await phone.restart();
  expect(phone.accounts).toEqual([]);
  await expect(createAccount(code)).rejects.toMatchObject({ code: 'invalid_response' });

  const { address } = await createAccount(code);
  expect(Object.keys(env.home.state.accounts)).toEqual([address]);
});

test('a kill at any step of registration leaves at most one key, which then works', async () => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob', env.remote);
  for (let killIndex = 0, wasKilled = true; wasKilled; killIndex++) {
    const server = env.network.addServer(`server-${killIndex}.example.org`);
    const account = { host: server.host, displayName: 'Alice' };
    const phone = await env.createEmptyPhone();
    let stepIndex = 0;
    phone.beforeOperation = ({ kind, description }) => {
      const isStep = kind !== 'sql' || description === 'COMMIT';
      if (isStep && stepIndex++ === killIndex) phone.kill();
    };
    void phone.manager.createAccount(account);
    await flushMicrotasks();
    wasKilled = !phone.isRunning;
    phone.beforeOperation = undefined;
    await phone.restart();
    if (phone.accounts.length === 0) await phone.createAccount(account);
    await bob.sendText(phone.client, 'Hi');

    expect(Object.keys(server.state.accounts)).toEqual([phone.client.address]);
    expect(readStoredAccounts(phone).keychainIds).toHaveLength(1);
    expect(await phone.listBodies(bob)).toEqual(['Hi']);
  }
});

test('an account that the server no longer knows keeps its data and can register again', async () => {
  const { env, alice, bob } = await createChat();
  await bob.sendText(alice, 'before');
  env.home.deleteAccount(alice.address);
  await flushMicrotasks();
  expect((await alice.client.account.getProfile()).status).toBe('unknown');

  await alice.client.account.registerAccount('');
  await bob.sendText(alice, 'after');
  await env.clock.advance(MINUTE);
  expect((await alice.client.account.getProfile()).status).toBe('active');
  expect(await alice.listBodies(bob)).toEqual(['before', 'after']);
  expect(env.home.getAccount(alice.address).oneTimePrekeys[0]!.id).toBe(101);
});

test('a suspension reaches the profile at once', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  env.home.updateAccount(alice.address, { suspended: true });
  await flushMicrotasks();
  expect((await alice.client.account.getProfile()).status).toBe('suspended');
});

test('a suspended account finds its restored status and role by polling', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  env.home.updateAccount(alice.address, { suspended: true });
  await flushMicrotasks();

  env.home.updateAccount(alice.address, { suspended: false, role: 'moderator' });
  await env.clock.advance(MINUTE);
  expect(await alice.client.account.getProfile()).toMatchObject({
    status: 'active',
    role: 'moderator',
  });
});

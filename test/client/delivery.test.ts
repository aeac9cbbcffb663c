import { expect, test } from 'vitest';

import { createHold, dropResponse, duplicateRequest, refuseWith } from '../stand-in';
import { HOUR, MINUTE, SECOND, flushMicrotasks } from '../support/fake-clock';
import { createTestEnvironment } from '../support/vitest';
import { createTexts, deliverEnvelopes, sendTexts, withholdEnvelopes } from './support/actions';
import { createChat, createTwoAccounts } from './support/chats';
import { listChatAddresses, listStates, readKeyState } from './support/inspection';

test('a message goes from queued to sent to delivered', async () => {
  const { alice, bob } = await createChat();
  await Promise.all([alice.goOffline(), bob.goOffline()]);
  await alice.sendText(bob, 'Hi');
  expect(await listStates(alice, bob)).toEqual(['queued']);
  await alice.goOnline();
  expect(await listStates(alice, bob)).toEqual(['sent']);
  await bob.goOnline();
  expect(await listStates(alice, bob)).toEqual(['delivered']);
});

test('three dropped responses give one message and one announcement', async () => {
  const { env, alice, bob } = await createTwoAccounts('remote');
  alice.connection.intercept('POST /messages', dropResponse, 3);
  await alice.sendText(bob, 'Hi');
  await env.clock.advance(3 * MINUTE);

  expect(alice.connection.findRequests('POST /messages')).toHaveLength(4);
  expect(await listStates(alice, bob)).toEqual(['sent']);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
  expect(bob.announcedContactIds).toHaveLength(1);
});

test('requests that the network duplicates give one message', async () => {
  const { alice, bob } = await createChat();
  for (const phone of [alice, bob]) phone.connection.intercept(/./, duplicateRequest);
  await alice.sendText(bob, 'Hi');

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
  expect(await listStates(alice, bob)).toEqual(['delivered']);
});

test('a kill between the commit and the acknowledgement leaves one message', async () => {
  const { env, alice, bob } = await createChat();
  bob.beforeOperation = ({ description }) => description.endsWith('/messages/ack') && bob.kill();
  await alice.sendText(bob, 'Hi');
  expect(env.remote.getMailbox(bob.address)).toHaveLength(1);
  bob.beforeOperation = undefined;
  await bob.start();

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
  expect(env.remote.getMailbox(bob.address)).toEqual([]);
  expect(await listStates(alice, bob)).toEqual(['delivered']);
});

test('a storage error acknowledges nothing, and the message arrives afterwards', async () => {
  const { env, alice, bob } = await createChat();
  const keyState = await readKeyState(bob);
  bob.beforeOperation = ({ description }) => {
    if (description.includes('INTO processed_envelopes')) throw new Error('disk is full');
  };
  await alice.sendText(bob, 'Hi');
  expect(env.remote.getMailbox(bob.address)).toHaveLength(1);
  expect(await readKeyState(bob)).toEqual(keyState);
  expect(bob.errors.splice(0)).toMatchObject([{ message: 'disk is full' }]);

  bob.beforeOperation = undefined;
  await env.clock.advance(10 * SECOND);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('nothing is sent until its ciphertext and the ratchet state are stored', async () => {
  const { env, alice, bob } = await createChat();
  alice.beforeOperation = ({ description }) => {
    if (description.includes('INTO sessions')) throw new Error('disk is full');
  };
  await alice.sendText(bob, 'Hi');
  expect(alice.connection.findRequests('POST /messages')).toEqual([]);
  expect(alice.errors.splice(0)).toHaveLength(1);

  alice.beforeOperation = undefined;
  await env.clock.advance(5 * SECOND);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('messages written offline stay queued over a restart, then arrive in order', async () => {
  const { alice, bob } = await createChat();
  await alice.goOffline();
  await alice.sendText(bob, 'first');
  await alice.sendText(bob, 'second');
  await alice.restart();
  expect(await listStates(alice, bob)).toEqual(['queued', 'queued']);
  expect((await alice.client.chats.getCounts()).queuedCount).toBe(2);

  await alice.goOnline();
  expect(await bob.listBodies(alice)).toEqual(['first', 'second']);
});

test('a server that answers 503 keeps its messages in order and delays no other chat', async () => {
  const { env, alice, bob } = await createChat();
  const carol = await env.createPhone('Carol');
  const restoreServer = alice.connection.intercept(
    ({ host }) => host === env.remote.host,
    refuseWith('unavailable'),
  );
  for (const text of ['1', '2', '3']) await alice.sendText(bob, text);
  await alice.sendText(carol, 'Hi');
  expect(await carol.listBodies(alice)).toEqual(['Hi']);

  restoreServer();
  await env.clock.advance(5 * SECOND);
  expect(await bob.listBodies(alice)).toEqual(['1', '2', '3']);
});

test('a server that never answers delays no other chat', async () => {
  const { env, alice, bob } = await createChat();
  const carol = await env.createPhone('Carol');
  env.remote.faults.delayMs = HOUR;
  await alice.sendText(bob, 'stalled');
  await alice.sendText(carol, 'Hi');

  expect(await carol.listBodies(alice)).toEqual(['Hi']);
});

test.each([
  ['succeeds', false],
  ['fails', true],
])(
  'a receipt that precedes the response to its POST stays delivered when that %s',
  async (_name, fails) => {
    const { env, alice, bob } = await createChat();
    const hold = createHold('response');
    alice.connection.intercept('POST /messages', async (request, forward) => {
      const response = await hold.interceptor(request, forward);
      return fails ? refuseWith('not_found')(request, forward) : response;
    });
    await alice.sendText(bob, 'Hi');
    expect(await listStates(alice, bob)).toEqual(['delivered']);

    hold.release();
    await env.clock.advance(MINUTE);
    expect(await listStates(alice, bob)).toEqual(['delivered']);
  },
);

test('order and previews follow arrival when the clock is two hours ahead, then corrected', async () => {
  const { env, alice, bob } = await createChat();
  const carol = await env.createPhone('Carol');
  alice.clock.offsetMs = 2 * HOUR;
  await alice.sendText(bob, 'ahead');
  await alice.sendText(carol, 'ahead');
  alice.clock.offsetMs = 0;
  await bob.sendText(alice, 'reply');
  await alice.sendText(bob, 'corrected');

  expect(await alice.listBodies(bob)).toEqual(['ahead', 'reply', 'corrected']);
  expect(await bob.listBodies(alice)).toEqual(['ahead', 'reply', 'corrected']);
  expect(await listChatAddresses(alice)).toEqual([bob.address, carol.address]);
  expect((await bob.client.chats.listChats()).items[0]!.lastMessage!.preview).toBe('corrected');
});

test.each([20, -20])('registration, sending and the socket work %i minutes off', async (offset) => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob', env.remote);
  const alice = await env.createEmptyPhone();
  alice.clock.offsetMs = offset * MINUTE;
  await alice.createAccount({ host: env.home.host, displayName: 'Alice' });
  await alice.sendText(bob, 'Hi');
  await alice.restart();
  await env.clock.advance(SECOND);

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
  expect(env.home.sockets.listSockets(alice.address)).toHaveLength(1);
});

test('sending needs no report of a network', async () => {
  const { alice, bob } = await createChat();
  await alice.goOffline();
  alice.connection.goOnline();
  await alice.sendText(bob, 'Hi');

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('sending after a reconnection contacts only the two users’ servers', async () => {
  const { env, alice, bob } = await createChat();
  await alice.goOffline();
  await alice.goOnline();
  await alice.sendText(bob, 'Hi');

  expect(alice.connection.listContactedHosts().sort()).toEqual([env.home.host, env.remote.host]);
  expect(alice.connection.findRequests('POST /messages')).toMatchObject([
    { host: env.remote.host },
  ]);
});

test('a socket envelope that arrives before an earlier one is shown in mailbox order', async () => {
  const { env, alice, bob } = await createChat();
  const [first, second] = await withholdEnvelopes(env.remote, bob, () =>
    sendTexts(alice, bob, ['1', '2']),
  );
  env.remote.getMailbox(bob.address).push(first!);
  await deliverEnvelopes(env.remote, bob, [second!]);

  expect(await bob.listBodies(alice)).toEqual(['1', '2']);
});

test('one wake empties a mailbox of several pages and sends the receipts', async () => {
  const { env, alice, bob } = await createChat();
  await bob.restart({ isInForeground: false });
  await sendTexts(alice, bob, createTexts(250));
  await bob.client.synchronizeOnce();
  bob.kill();
  await flushMicrotasks();

  expect(env.remote.getMailbox(bob.address)).toEqual([]);
  expect(await listStates(alice, bob)).toEqual(Array(250).fill('delivered'));
});

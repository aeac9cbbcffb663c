import { expect, test } from 'vitest';

import { dropRequest } from '../stand-in';
import { SECOND, flushMicrotasks } from '../support/fake-clock';
import { createTestEnvironment } from '../support/vitest';
import {
  corruptEnvelope,
  createTexts,
  deliverEnvelopes,
  sendTexts,
  withholdEnvelopes,
} from './support/actions';
import { createChat, createScriptedChat, createTwoAccounts } from './support/chats';
import {
  countRows,
  listChatAddresses,
  listPostedEnvelopes,
  listRequestAddresses,
  listStates,
  listTypes,
  readHeader,
  readKeyState,
} from './support/inspection';

test('a corrupted first message changes no key, and the intact copy then shows once', async () => {
  const { env, alice, bob } = await createTwoAccounts('remote');
  const [intact] = await withholdEnvelopes(env.remote, bob, () => alice.sendText(bob, 'Hi'));
  const keyState = await readKeyState(bob);

  await deliverEnvelopes(env.remote, bob, [corruptEnvelope(intact!)]);
  expect(await readKeyState(bob)).toEqual(keyState);

  await deliverEnvelopes(env.remote, bob, [intact!]);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('simultaneous first messages all show once, in one chat and with no request', async () => {
  const { alice, bob } = await createTwoAccounts('remote');
  for (const phone of [alice, bob]) await phone.restart({ isInForeground: false });
  await sendTexts(alice, bob, ['a1', 'a2', 'a3']);
  await sendTexts(bob, alice, ['b1', 'b2', 'b3']);
  for (const phone of [alice, bob]) await phone.restart();
  await sendTexts(alice, bob, ['a4', 'a5', 'a6']);
  await sendTexts(bob, alice, ['b4', 'b5', 'b6']);

  expect((await alice.listBodies(bob)).join(' ')).toBe('a1 a2 a3 b1 b2 b3 a4 a5 a6 b4 b5 b6');
  expect((await bob.listBodies(alice)).join(' ')).toBe('b1 b2 b3 a1 a2 a3 a4 a5 a6 b4 b5 b6');
  expect(await listChatAddresses(alice)).toEqual([bob.address]);
  expect(await listChatAddresses(bob)).toEqual([alice.address]);
  expect([await listRequestAddresses(alice), await listRequestAddresses(bob)]).toEqual([[], []]);
  expect([alice, bob].flatMap((phone) => listPostedEnvelopes(phone, 'control'))).toEqual([]);
});

test('a second message written after a failed first send decrypts with the first', async () => {
  const { env, alice, bob } = await createTwoAccounts('remote');
  alice.connection.intercept('POST /messages', dropRequest, 2);
  await alice.sendText(bob, 'first');
  await alice.sendText(bob, 'second');
  await env.clock.advance(5 * SECOND);

  expect(await bob.listBodies(alice)).toEqual(['first', 'second']);
});

test('five senders all reach an account with two one-time prekeys, which uploads 100', async () => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  await bob.goOffline();
  env.home.getAccount(bob.address).oneTimePrekeys.splice(0, 98);
  const senders = await Promise.all(createTexts(5, 'Sender').map((name) => env.createPhone(name)));
  for (const sender of senders) await sender.sendText(bob, 'Hi');
  await bob.goOnline();

  for (const sender of senders) expect(await bob.listBodies(sender)).toEqual(['Hi']);
  const ids = env.home.getAccount(bob.address).oneTimePrekeys.map(({ id }) => id);
  expect(ids).toEqual(Array.from({ length: 100 }, (_, index) => 101 + index));
});

test('the same session continues after both apps restart', async () => {
  const { alice, bob } = await createChat();
  await alice.sendText(bob, 'before');
  for (const phone of [alice, bob]) await phone.restart();
  await alice.sendText(bob, 'after');

  const [before, after] = listPostedEnvelopes(alice, 'message').map(readHeader);
  expect(after!.sessionId).toEqual(before!.sessionId);
  expect(await bob.listBodies(alice)).toEqual(['before', 'after']);
});

test('a wake, socket events and a send at the same time store each envelope once', async () => {
  const { env, alice, bob } = await createChat();
  const texts = createTexts(20);
  const envelopes = await withholdEnvelopes(env.remote, bob, () => sendTexts(alice, bob, texts));

  await Promise.all([
    bob.client.synchronizeOnce(),
    deliverEnvelopes(env.remote, bob, envelopes),
    bob.sendText(alice, 'concurrent'),
  ]);
  await alice.sendText(bob, 'next from Alice');
  await bob.sendText(alice, 'next from Bob');

  const received = (await bob.listMessages(alice)).filter(({ direction }) => direction === 'in');
  expect(received.map(({ body }) => body)).toEqual([...texts, 'next from Alice']);
  expect((await alice.listBodies(bob)).slice(20)).toEqual([
    'concurrent',
    'next from Alice',
    'next from Bob',
  ]);
});

test('the prekey header is sent until the initiator has decrypted something', async () => {
  const { alice, bob } = await createTwoAccounts('remote');
  await alice.sendText(bob, 'first');
  await alice.sendText(bob, 'second');
  await bob.acceptRequest(alice);
  await alice.sendText(bob, 'third');

  const headers = listPostedEnvelopes(alice, 'message').map(readHeader);
  expect(headers.map(({ prekey }) => prekey !== null)).toEqual([true, true, false]);
  expect(await listStates(alice, bob)).toEqual(['delivered', 'delivered', 'delivered']);
});

test('envelopes that arrive in reverse all decrypt', async () => {
  const { env, alice, bob } = await createTwoAccounts('remote');
  const envelopes = await withholdEnvelopes(env.remote, bob, () =>
    sendTexts(alice, bob, ['1', '2', '3']),
  );
  await deliverEnvelopes(env.remote, bob, envelopes.reverse());

  expect(await bob.listBodies(alice)).toEqual(['3', '2', '1']);
});

test('a contact keeps 40 sessions, and loses the least recently used first', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const [refresh, inFirstSession] = [peer.createTextEnvelope('1'), peer.createTextEnvelope('2')];
  const firstEnvelopes = createTexts(40).map((text) => {
    peer.startSession();
    return peer.createTextEnvelope(text);
  });
  await deliverEnvelopes(env.home, alice, firstEnvelopes.toSpliced(39, 0, refresh));
  await deliverEnvelopes(env.home, alice, [inFirstSession]);

  const storedIds = (await alice.queryDatabase('SELECT id FROM sessions')).map(({ id }) => id);
  const oldestId = Buffer.from(readHeader(firstEnvelopes[0]!).sessionId).toString('hex');
  expect(await countRows(alice, 'sessions')).toBe(40);
  expect(storedIds).not.toContain(oldestId);
  expect(await listTypes(alice, peer)).not.toContain('placeholder');
});

test('the app sends on the session that it last decrypted with', async () => {
  const { env, alice, peer } = await createScriptedChat();
  peer.startSession();
  const incoming = peer.createTextEnvelope('new session');
  await deliverEnvelopes(env.home, alice, [incoming]);
  await alice.sendText(peer, 'reply');

  const [reply] = listPostedEnvelopes(alice, 'message');
  expect(readHeader(reply!).sessionId).toEqual(readHeader(incoming).sessionId);
});

test('two accounts on one phone can write to each other', async () => {
  const env = createTestEnvironment();
  const phone = await env.createPhone('Alice');
  const work = await phone.createAccount({ host: env.remote.host, displayName: 'Work' });
  await phone.sendText(work, 'note');
  await flushMicrotasks();

  const { items } = await work.requests.listRequests();
  expect(items).toMatchObject([{ contact: { name: 'Alice' }, lastMessage: { preview: 'note' } }]);
});

import { expect, test } from 'vitest';

import { dropRequest } from '../stand-in';
import { HOUR, MINUTE } from '../support/fake-clock';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import {
  corruptEnvelope,
  corruptPosts,
  createTexts,
  deleteMessage,
  deliverEnvelopes,
} from './support/actions';
import { createChat, createScriptedChat } from './support/chats';
import {
  countRows,
  listPostedEnvelopes,
  listStates,
  listTypes,
  readHeader,
} from './support/inspection';
import { createTextContent } from './support/scripted-peer';

/** Alice has no socket, so that hours pass with no other work. `deliverCorrupted` wakes her. */
async function createBackgroundChat() {
  const { env, alice, peer } = await createScriptedChat();
  await alice.restart({ isInForeground: false });
  async function deliverCorrupted(envelope = peer.createTextEnvelope('lost')) {
    await deliverEnvelopes(env.home, alice, [corruptEnvelope(envelope)]);
    await alice.client.synchronizeOnce();
    return envelope.id;
  }
  return { env, alice, peer, deliverCorrupted };
}

function countRequests(phone: TestPhone) {
  return listPostedEnvelopes(phone, 'control').length;
}

test('a first message under a prekey that a restored server reused shows after Accept', async () => {
  const env = createTestEnvironment();
  const [alice, bob, carol] = await Promise.all([
    env.createPhone('Alice'),
    env.createPhone('Bob', env.remote),
    env.createPhone('Carol'),
  ]);
  const backup = env.remote.takeSnapshot();
  await alice.sendText(bob, 'from Alice');
  env.remote.restoreSnapshot(backup);
  await carol.sendText(bob, 'from Carol');
  await env.clock.advance(MINUTE);
  expect(await listTypes(bob, carol)).toEqual(['placeholder']);

  await bob.acceptRequest(carol);
  expect(await bob.listBodies(carol)).toEqual(['from Carol']);
  expect(await listStates(carol, bob)).toEqual(['delivered']);
});

test('a database rolled back by 10 messages recovers the next, before it is "delivered"', async () => {
  const { env, alice, bob } = await createChat();
  const snapshot = bob.takeDatabaseSnapshot();
  for (const text of createTexts(10)) await alice.sendText(bob, text);
  await bob.restoreDatabaseSnapshot(snapshot);
  const restoreNetwork = bob.connection.intercept(/^GET \/keys/, dropRequest);
  await alice.sendText(bob, 'after the rollback');
  expect(await listTypes(bob, alice)).toEqual(['placeholder']);
  expect((await listStates(alice, bob)).at(-1)).toBe('sent');

  restoreNetwork();
  await env.clock.advance(MINUTE);
  expect(await bob.listBodies(alice)).toEqual(['after the rollback']);
  expect((await listStates(alice, bob)).at(-1)).toBe('delivered');
});

test('a message that a rolled-back phone sends is recovered', async () => {
  const { alice, bob } = await createChat();
  const snapshot = bob.takeDatabaseSnapshot();
  for (const text of ['1', '2']) await bob.sendText(alice, text);
  await bob.restoreDatabaseSnapshot(snapshot);
  await bob.sendText(alice, '3');

  expect(await alice.listBodies(bob)).toEqual(['1', '2', '3']);
});

test('500 undecryptable envelopes give one notice, one new session and no announcement', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const contactId = await alice.getContactId(peer);
  await alice.client.chats.markRead(contactId, Number.MAX_SAFE_INTEGER);
  alice.announcedContactIds.length = 0;
  for (let batchIndex = 0; batchIndex < 25; batchIndex++) {
    const envelopes = createTexts(20).map((text) => peer.createTextEnvelope(text));
    await deliverEnvelopes(env.home, alice, envelopes.map(corruptEnvelope));
  }

  const range = { anchorSequence: 0, olderCount: 0, newerCount: 50 };
  expect((await alice.client.messages.readWindow(contactId, range)).entries).toMatchObject([
    { body: 'Hello' },
    { type: 'placeholder', runLength: 500 },
  ]);
  expect((await alice.client.chats.getCounts()).unreadCount).toBe(1);
  expect(await countRows(alice, 'sessions')).toBe(2);
  expect(alice.announcedContactIds).toEqual([]);
});

test('the recovered text takes the position of its placeholder, and is announced', async () => {
  const { env, alice, bob } = await createChat();
  await bob.goOffline();
  corruptPosts(alice, env.remote, bob, 1);
  await alice.sendText(bob, 'first');
  await alice.sendText(bob, 'second');
  await bob.goOnline();

  expect(await bob.listBodies(alice)).toEqual(['first', 'second']);
  expect(bob.announcedContactIds).toHaveLength(2);
});

test('the resend request is sent in a new session without a one-time prekey', async () => {
  const { alice, peer, deliverCorrupted } = await createBackgroundChat();
  const id = await deliverCorrupted();

  const [request] = listPostedEnvelopes(alice, 'control');
  expect(readHeader(request!).prekey).toMatchObject({ oneTimePrekeyId: null });
  expect(peer.takeContents()).toMatchObject([{ type: 'resendRequest', messageIds: [id] }]);
});

test('a contact gets at most one recovery session in 10 minutes', async () => {
  const { env, alice, deliverCorrupted } = await createBackgroundChat();
  await deliverCorrupted();
  await env.clock.advance(10 * MINUTE - 1);
  await deliverCorrupted();
  expect(await countRows(alice, 'sessions')).toBe(2);

  await env.clock.advance(1);
  await deliverCorrupted();
  expect(await countRows(alice, 'sessions')).toBe(3);
});

test('the app asks hourly, three times in all, over restarts, and then marks it unrecoverable', async () => {
  const { env, alice, peer, deliverCorrupted } = await createBackgroundChat();
  await deliverCorrupted();
  for (const expectedCount of [1, 2, 3]) {
    await alice.restart({ isInForeground: false });
    await alice.client.synchronizeOnce();
    await env.clock.advance(HOUR - 1);
    expect(countRequests(alice)).toBe(expectedCount);
    expect(await listTypes(alice, peer)).toEqual(['text', 'placeholder']);
    await env.clock.advance(1);
  }
  expect(await listTypes(alice, peer)).toEqual(['text', 'unrecoverable']);

  await env.clock.advance(5 * HOUR);
  expect(countRequests(alice)).toBe(3);
});

test('a request that waited for hours in the outbox is not repeated at once', async () => {
  const { env, alice, peer, deliverCorrupted } = await createBackgroundChat();
  env.remote.stop();
  await deliverCorrupted();
  await env.clock.advance(5 * HOUR);
  env.remote.start();
  await env.clock.advance(HOUR);

  expect(peer.takeContents()).toHaveLength(1);
  expect(await listTypes(alice, peer)).toEqual(['text', 'placeholder']);
});

test('recovery ends when the contact’s server never answers', async () => {
  const { env, alice, peer, deliverCorrupted } = await createBackgroundChat();
  env.remote.stop();
  await deliverCorrupted();
  await env.clock.advance(73 * HOUR);

  expect(await listTypes(alice, peer)).toEqual(['text', 'unrecoverable']);
  expect(env.clock.countTimers()).toBe(0);
});

test('a late text still replaces an unrecoverable placeholder', async () => {
  const { env, alice, peer, deliverCorrupted } = await createBackgroundChat();
  const id = await deliverCorrupted();
  await env.clock.advance(3 * HOUR);
  await peer.sendContent('message', createTextContent('late'), id);
  await alice.client.synchronizeOnce();

  expect(await alice.listBodies(peer)).toEqual(['Hello', 'late']);
});

test.each(['receipt', 'control'] as const)('an undecryptable %s is dropped', async (kind) => {
  const { env, alice, peer, deliverCorrupted } = await createBackgroundChat();
  await deliverCorrupted(peer.createEnvelope(kind, {}));

  expect(await listTypes(alice, peer)).toEqual(['text']);
  expect(countRequests(alice)).toBe(0);
  expect(env.home.getMailbox(alice.address)).toEqual([]);
});

test('malformed bytes from an accepted contact give a placeholder', async () => {
  const { alice, peer, deliverCorrupted } = await createBackgroundChat();
  await deliverCorrupted({ ...peer.createTextEnvelope('lost'), ciphertext: 'AAAA' });

  expect(await listTypes(alice, peer)).toEqual(['text', 'placeholder']);
});

test('only stored, undelivered messages are resent, three times each at most', async () => {
  const { alice, peer } = await createBackgroundChat();
  await alice.restart();
  for (const text of ['delivered', 'deleted', 'open']) await alice.sendText(peer, text);
  const messageIds = peer.takeContents().map(({ id }) => id);
  await peer.sendContent('receipt', { type: 'receipt', messageIds: messageIds.slice(0, 1) });
  await deleteMessage(alice, peer, 'deleted');

  const answers = [];
  for (let requestIndex = 0; requestIndex < 4; requestIndex++) {
    await peer.sendContent('control', { type: 'resendRequest', messageIds });
    answers.push(peer.takeContents().map(({ body }) => body));
  }
  expect(answers).toEqual([['open'], ['open'], ['open'], []]);
});

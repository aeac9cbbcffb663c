import { expect, test } from 'vitest';

import { corruptEnvelope, deliverEnvelopes } from './support/actions';
import { createScriptedChat } from './support/chats';
import { listPostedBatches } from './support/inspection';

async function createBacklog(messageCount: number) {
  const { env, alice, peer } = await createScriptedChat();
  await alice.goOffline();
  const envelopes = Array.from({ length: messageCount }, () => peer.createTextEnvelope('Waiting'));
  await deliverEnvelopes(env.home, alice, envelopes);
  alice.connection.requests.length = 0;
  return alice;
}

test('receipts for several pages leave after the last page is acknowledged', async () => {
  const alice = await createBacklog(250);

  await alice.goOnline();

  const routes = alice.connection.requests.map(({ route }) => route);
  expect(listPostedBatches(alice)).not.toEqual([]);
  expect(routes.indexOf('POST /messages')).toBeGreaterThan(
    routes.lastIndexOf('POST /messages/ack'),
  );
});

test('a page takes far fewer statements than it has messages', async () => {
  const alice = await createBacklog(100);
  let statementCount = 0;
  alice.beforeOperation = ({ kind, description }) => {
    if (kind === 'sql' && /messages|message_search/.test(description)) statementCount += 1;
  };

  await alice.goOnline();

  expect((await alice.client.chats.getCounts()).unreadCount).toBe(101);
  expect(statementCount).toBeLessThan(25);
});

test('a placeholder keeps its position between the messages of its page', async () => {
  const { env, alice, peer } = await createScriptedChat();
  await alice.goOffline();
  await deliverEnvelopes(env.home, alice, [
    peer.createTextEnvelope('Before'),
    corruptEnvelope(peer.createTextEnvelope('Lost')),
    peer.createTextEnvelope('After'),
  ]);

  await alice.goOnline();

  expect(await alice.listBodies(peer)).toEqual(['Hello', 'Before', '', 'After']);
});

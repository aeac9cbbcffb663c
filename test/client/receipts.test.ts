import { expect, test } from 'vitest';

import { flushMicrotasks } from '../support/fake-clock';
import { acceptEnvelopes, createTexts, deliverEnvelopes, sendTexts } from './support/actions';
import { createChat, createScriptedChat, createTwoAccounts } from './support/chats';
import { getProfile, listPostedEnvelopes, listStates } from './support/inspection';
import { createTextContent } from './support/scripted-peer';

function createReceipt(messageIds: string[]) {
  return { type: 'receipt', messageIds, displayName: 'Mallory' };
}

test('a receipt repeats the last 20 ids', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const envelopes = createTexts(30).map((text) => peer.createTextEnvelope(text));
  await deliverEnvelopes(env.home, alice, envelopes);
  peer.takeContents();
  const lastId = await peer.sendText('last');

  const [{ messageIds }] = peer.takeContents();
  expect(messageIds.toSorted()).toEqual(
    [...envelopes.slice(10).map(({ id }) => id), lastId].sort(),
  );
});

test('the next receipt covers a lost one', async () => {
  const { alice, bob } = await createChat();
  bob.connection.intercept('POST /messages', acceptEnvelopes(), 1);
  await alice.sendText(bob, 'first');
  expect(await listStates(alice, bob)).toEqual(['sent']);

  await alice.sendText(bob, 'second');
  expect(await listStates(alice, bob)).toEqual(['delivered', 'delivered']);
  expect(listPostedEnvelopes(alice, 'message')).toHaveLength(2);
});

test('Accept confirms 250 messages in several receipts, and causes no resend', async () => {
  const { alice, bob } = await createTwoAccounts('home');
  await sendTexts(alice, bob, createTexts(250));
  await bob.acceptRequest(alice);

  expect(await listStates(alice, bob)).toEqual(Array(250).fill('delivered'));
  expect(listPostedEnvelopes(alice, 'message')).toHaveLength(250);
});

test('a message that is encrypted again shows once and is confirmed again', async () => {
  const { alice, peer } = await createScriptedChat();
  const id = await peer.sendText('original');
  peer.takeContents();
  await peer.sendContent('message', createTextContent('changed'), id);

  expect(await alice.listBodies(peer)).toEqual(['Hello', 'original']);
  expect(peer.takeContents()).toMatchObject([{ messageIds: expect.arrayContaining([id]) }]);
});

test('a receipt gets no receipt and no announcement', async () => {
  const { alice, bob } = await createChat();
  await alice.sendText(bob, 'Hi');

  expect(await listStates(alice, bob)).toEqual(['delivered']);
  expect(listPostedEnvelopes(alice, 'receipt')).toEqual([]);
  expect(alice.announcedContactIds).toEqual([]);
});

test('a receipt carries the display name', async () => {
  const { alice, bob } = await createChat();
  await bob.client.account.setDisplayName('Robert');
  await alice.sendText(bob, 'Hi');

  expect((await getProfile(alice, bob)).name).toBe('Robert');
});

test('a message that the server lost is resent when a later one is delivered', async () => {
  const { alice, bob } = await createChat();
  alice.connection.intercept('POST /messages', acceptEnvelopes(), 1);
  await alice.sendText(bob, 'lost');
  await alice.sendText(bob, 'later');

  expect(await bob.listBodies(alice)).toEqual(['later', 'lost']);
  expect(await listStates(alice, bob)).toEqual(['delivered', 'delivered']);
});

test('a gap resends its latest 100 messages, once each', async () => {
  const { alice, peer } = await createScriptedChat();
  const texts = createTexts(105);
  await sendTexts(alice, peer, texts);
  await peer.sendContent('receipt', createReceipt([peer.takeContents().at(-1).id]));
  expect(peer.takeContents().map(({ body }) => body)).toEqual(texts.slice(4, 104));

  await alice.sendText(peer, 'next');
  await peer.sendContent('receipt', createReceipt([peer.takeContents().at(-1).id]));
  await flushMicrotasks();
  expect(peer.takeContents()).toEqual([]);
});

import { expect, test } from 'vitest';

import { flushMicrotasks } from '../support/fake-clock';
import type { TestPhone } from '../support/test-phone';
import { corruptEnvelope, createTexts, deleteMessage, deliverEnvelopes } from './support/actions';
import { createScriptedChat } from './support/chats';
import { findTablesContaining, searchBodies } from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

const LONG_CHAT = createTexts(250, 'zanzibar');

/** Alice has a chat with `peer`, and can receive and delete a long chat with another contact. */
async function createTwoChats() {
  const { env, alice, peer } = await createScriptedChat();
  const other = await ScriptedPeer.createAccepted(env, alice);
  const receiveTexts = (sender: ScriptedPeer, texts: string[]) =>
    deliverEnvelopes(
      env.home,
      alice,
      texts.map((text) => sender.createTextEnvelope(text)),
    );
  async function deleteLongChat() {
    await receiveTexts(other, LONG_CHAT);
    await alice.client.chats.deleteChat(await alice.getContactId(other));
  }
  return { env, alice, peer, receiveTexts, deleteLongChat };
}

/** Kills the app before the first step of the rebuild that `deleteLongChat` starts. */
async function interruptRebuild(phone: TestPhone, deleteLongChat: () => Promise<void>) {
  let isIndexCleared = false;
  phone.beforeOperation = ({ description }) => {
    isIndexCleared ||= description.includes('delete-all');
    if (isIndexCleared && description.includes('FROM message_tokens')) phone.kill();
  };
  await deleteLongChat();
  await flushMicrotasks();
  expect(phone.isRunning).toBe(false);
  phone.beforeOperation = undefined;
  await phone.start();
}

/** Rejects unless the index holds exactly the stored tokens. */
function checkIndexIntegrity(phone: TestPhone) {
  return phone.queryDatabase(
    `INSERT INTO message_search (message_search, rank) VALUES ('integrity-check', 1)`,
  );
}

test('every deletion of a long chat has erased its text when it resolves', async () => {
  const { alice, peer, receiveTexts, deleteLongChat } = await createTwoChats();
  const distinctWords = Array.from({ length: 400 }, (_, index) => `${index}timbuktu`);

  // In the second round, FTS5's `optimize` would keep the deleted words as tombstones.
  for (let round = 0; round < 2; round++) {
    await receiveTexts(peer, distinctWords);
    await deleteLongChat();
    expect(await findTablesContaining(alice, 'nzibar')).toEqual([]);
    await alice.client.chats.deleteChat(await alice.getContactId(peer));
    expect(await findTablesContaining(alice, 'mbuktu')).toEqual([]);
  }
});

test('a search during a rebuild finds the oldest and the newest of the other messages', async () => {
  const { alice, peer, receiveTexts, deleteLongChat } = await createTwoChats();
  await receiveTexts(peer, ['timbuktu first', ...createTexts(1100), 'timbuktu last']);
  await deleteLongChat();

  expect(await searchBodies(alice, 'timbuktu')).toEqual(['timbuktu last', 'timbuktu first']);
});

test('a rebuild finishes without a search', async () => {
  const { alice, deleteLongChat } = await createTwoChats();
  await deleteLongChat();
  await flushMicrotasks();

  await expect(checkIndexIntegrity(alice)).resolves.toEqual([]);
});

test('messages that change during an interrupted rebuild are indexed once or not at all', async () => {
  const { env, alice, peer, receiveTexts, deleteLongChat } = await createTwoChats();
  const recovered = peer.createTextEnvelope('timbuktu recovered');
  await deliverEnvelopes(env.home, alice, [corruptEnvelope(recovered)]);
  await receiveTexts(peer, ['timbuktu deleted', 'timbuktu kept']);
  await interruptRebuild(alice, deleteLongChat);

  await deleteMessage(alice, peer, 'timbuktu deleted');
  await deliverEnvelopes(env.home, alice, [recovered]);
  await receiveTexts(peer, ['timbuktu new']);

  expect(await searchBodies(alice, 'timbuktu')).toEqual([
    'timbuktu new',
    'timbuktu kept',
    'timbuktu recovered',
  ]);
  await expect(checkIndexIntegrity(alice)).resolves.toEqual([]);
});

test('one message is still erased at once after a rebuild', async () => {
  const { alice, peer, deleteLongChat } = await createTwoChats();
  await peer.sendText('timbuktu');
  await deleteLongChat();
  await flushMicrotasks();

  await deleteMessage(alice, peer, 'timbuktu');

  expect(await findTablesContaining(alice, 'mbuktu')).toEqual([]);
});

import { buildQuotePreview } from '@waxwing/client';
import { expect, test } from 'vitest';

import {
  createTexts,
  deleteMessage,
  deliverEnvelopes,
  findMessage,
  sendTexts,
  withholdEnvelopes,
} from './support/actions';
import { createChat, createScriptedChat } from './support/chats';
import { countRows, findTablesContaining, listChatAddresses } from './support/inspection';
import { createTextContent } from './support/scripted-peer';

test('deleting a pinned message leaves its text in no quote, pin, preview, result or row', async () => {
  const { alice, bob, contactId } = await createChat();
  const { messages, chats, search } = alice.client;
  const sequence = await alice.sendText(bob, 'zanzibar');
  const bobSequence = (await findMessage(bob, alice, 'zanzibar')).sequence;
  await messages.setPinned(contactId, sequence, true);
  await bob.sendText(alice, 'early reply', bobSequence);
  expect(await findTablesContaining(alice, 'zanzibar')).toContain('message_search_data');

  await messages.deleteMessage(contactId, sequence);
  await bob.sendText(alice, 'late reply', bobSequence);

  expect((await alice.listMessages(bob)).map(({ quote }) => quote)).toEqual([
    { isDeleted: true },
    { isDeleted: true },
  ]);
  expect(await messages.listPinnedMessages(contactId)).toEqual([]);
  expect((await chats.getConversation(contactId)).hasPinnedMessage).toBe(false);
  expect((await search.searchMessages('zanzibar')).items).toEqual([]);
  expect(await findTablesContaining(alice, 'anzibar')).toEqual([]);
  expect(await bob.listBodies(alice)).toContain('zanzibar');
});

test('deleting the last message shows the one before it in the preview', async () => {
  const { alice, bob, contactId } = await createChat();
  await sendTexts(alice, bob, ['kept', 'deleted']);
  await deleteMessage(alice, bob, 'deleted');

  expect((await alice.client.chats.getConversation(contactId)).lastMessage!.preview).toBe('kept');
});

test('deleting a message empties the write-ahead log, which held its pages', async () => {
  const { alice, bob } = await createChat();
  await alice.sendText(bob, 'zanzibar');
  await deleteMessage(alice, bob, 'zanzibar');

  expect(alice.takeDatabaseSnapshot().get(`${alice.client.id}-wal`)).toHaveLength(0);
});

test('a deleted message does not return when it is redelivered or encrypted again', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const envelope = peer.createTextEnvelope('zanzibar');
  await deliverEnvelopes(env.home, alice, [envelope]);
  await deleteMessage(alice, peer, 'zanzibar');
  await deliverEnvelopes(env.home, alice, [envelope]);
  await peer.sendContent('message', createTextContent('zanzibar'), envelope.id);

  expect(await alice.listBodies(peer)).toEqual(['Hello']);
});

test('Delete chat removes the messages and the draft, and keeps the contact and session', async () => {
  const { env, alice, bob, contactId } = await createChat();
  const envelopes = await withholdEnvelopes(env.home, alice, () => bob.sendText(alice, 'zanzibar'));
  await deliverEnvelopes(env.home, alice, envelopes);
  await alice.client.chats.saveDraft(contactId, 'zanzibar');
  await alice.client.chats.deleteChat(contactId);
  await deliverEnvelopes(env.home, alice, envelopes);
  expect(await listChatAddresses(alice)).toEqual([]);
  expect(await findTablesContaining(alice, 'anzibar')).toEqual([]);

  await bob.sendText(alice, 'again');
  expect(await listChatAddresses(alice)).toEqual([bob.address]);
  expect(await alice.listBodies(bob)).toEqual(['again']);
  expect(await countRows(alice, 'sessions')).toBe(1);
});

test('an eleventh pin is refused until another is unpinned', async () => {
  const { alice, bob, contactId } = await createChat();
  const { messages } = alice.client;
  const [extra, ...pinned] = await sendTexts(alice, bob, createTexts(11));
  for (const sequence of pinned) await messages.setPinned(contactId, sequence, true);
  await expect(messages.setPinned(contactId, extra!, true)).rejects.toMatchObject({
    code: 'pin_limit_reached',
  });

  await messages.setPinned(contactId, pinned.at(-1)!, false);
  await messages.setPinned(contactId, extra!, true);
  const bodies = (await messages.listPinnedMessages(contactId)).map(({ body }) => body);
  expect(bodies).toEqual(createTexts(10));
});

test('a reply quotes the local copy on both phones', async () => {
  const { alice, bob } = await createChat();
  await alice.sendText(bob, 'answer', await alice.sendText(bob, 'two\nlines'));

  expect((await findMessage(alice, bob, 'answer')).quote).toMatchObject({
    direction: 'out',
    preview: 'two lines',
  });
  expect((await findMessage(bob, alice, 'answer')).quote).toMatchObject({
    direction: 'in',
    preview: 'two lines',
  });
});

test.each(['👨‍👩‍👧‍👦', '🇳🇿', '👍🏽', 'e\u0301'])('a quote’s cut does not split %s', (grapheme) => {
  const start = 'a'.repeat(78);

  expect(buildQuotePreview(`${start}${grapheme} and more`)).toBe(`${start}…`);
});

test('a quote of exactly 80 characters is not cut', () => {
  expect(buildQuotePreview('🙂'.repeat(80))).toBe('🙂'.repeat(80));
});

test.each([
  [' \n ', 'text_empty'],
  ['\u200b', 'text_empty'],
  ['🙂'.repeat(4001), 'text_too_long'],
])('invalid text %# is refused and keeps the draft', async (text, code) => {
  const { alice, bob, contactId } = await createChat();
  await alice.client.chats.saveDraft(contactId, text);

  await expect(alice.sendText(bob, text)).rejects.toMatchObject({ code });
  expect((await alice.client.chats.getConversation(contactId)).draft).toBe(text);
});

test.each([
  ['4,000 emoji', '🙂'.repeat(4000), '🙂'.repeat(4000)],
  ['SQL and markup', `'); DROP TABLE messages; -- <b>`, `'); DROP TABLE messages; -- <b>`],
  ['NUL and a lone surrogate', 'a\0b\ud83d', 'a\ufffdb\ufffd'],
])('text with %s is the same on both phones', async (_name, text, expectedBody) => {
  const { alice, bob } = await createChat();
  await alice.sendText(bob, text);

  expect(await alice.listBodies(bob)).toEqual([expectedBody]);
  expect(await bob.listBodies(alice)).toEqual([expectedBody]);
});

test('a message of an unknown type is stored as unsupported, and confirmed', async () => {
  const { alice, peer } = await createScriptedChat();
  const id = await peer.sendContent('message', { type: 'poll', question: 'When?' });

  expect((await alice.listMessages(peer)).at(-1)).toMatchObject({ type: 'unsupported', body: '' });
  expect(peer.takeContents()[0].messageIds).toContain(id);
});

test('reading marks messages up to a sequence, and tells the sender nothing', async () => {
  const { alice, bob, contactId } = await createChat();
  await sendTexts(bob, alice, ['1', '2', '3']);
  const [, second, third] = await alice.listMessages(bob);
  alice.connection.requests.length = 0;
  await alice.client.chats.markRead(contactId, second!.sequence);

  expect(await alice.client.chats.getConversation(contactId)).toMatchObject({
    unreadCount: 1,
    firstUnreadSequence: third!.sequence,
  });
  expect(alice.connection.requests).toEqual([]);
});

test('an incoming message reports a change of its contact', async () => {
  const { alice, bob, contactId } = await createChat();
  const changedIds = new Set<number>();
  alice.client.addListener('change', (change) =>
    change.contactIds.forEach((id) => changedIds.add(id)),
  );
  await bob.sendText(alice, 'Hi');

  expect([...changedIds]).toEqual([contactId]);
});

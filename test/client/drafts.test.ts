import { expect, test } from 'vitest';

import { createTestEnvironment } from '../support/vitest';
import { createChat } from './support/chats';

/** Alice has drafted "At noon" as a reply to her message "When?". */
async function createDraftReply() {
  const { alice, bob, contactId } = await createChat();
  const sequence = await alice.sendText(bob, 'When?');
  await alice.client.chats.saveDraft(contactId, 'At noon', sequence);
  const getConversation = () => alice.client.chats.getConversation(contactId);
  return { alice, bob, contactId, sequence, getConversation };
}

test('a draft in an empty chat survives a restart, in that account and chat only', async () => {
  const env = createTestEnvironment();
  const [phone, bob, carol] = await Promise.all([
    env.createPhone('Alice'),
    env.createPhone('Bob'),
    env.createPhone('Carol'),
  ]);
  const work = await phone.createAccount({ host: env.remote.host, displayName: 'Work' });
  await work.peers.openChat(bob.address);
  await phone.client.peers.openChat(carol.address);
  await phone.client.chats.saveDraft(await phone.client.peers.openChat(bob.address), 'unsent');
  await phone.restart();

  const pages = await Promise.all(phone.clients.map(({ chats }) => chats.listChats()));
  expect(pages.map(({ items }) => items.map(({ draft }) => draft))).toEqual([['unsent', ''], ['']]);
});

test('a draft keeps the message that it replies to across a restart', async () => {
  const { alice, sequence, getConversation } = await createDraftReply();
  await alice.restart();

  expect(await getConversation()).toMatchObject({
    draft: 'At noon',
    draftOriginal: { sequence, direction: 'out', body: 'When?' },
  });
});

test('a draft keeps its text when the message that it replies to is deleted', async () => {
  const { alice, bob, contactId, sequence, getConversation } = await createDraftReply();
  await alice.client.messages.deleteMessage(contactId, sequence);
  await bob.sendText(alice, 'A later message');

  expect(await getConversation()).toMatchObject({ draft: 'At noon', draftOriginal: null });
});

test('saving the same text without an original cancels the reply', async () => {
  const { alice, contactId, getConversation } = await createDraftReply();
  await alice.client.chats.saveDraft(contactId, 'At noon');

  expect(await getConversation()).toMatchObject({ draft: 'At noon', draftOriginal: null });
});

test('sending clears the draft and its original', async () => {
  const { alice, bob, sequence, getConversation } = await createDraftReply();
  await alice.sendText(bob, 'At noon', sequence);

  expect(await getConversation()).toMatchObject({ draft: '', draftOriginal: null });
});

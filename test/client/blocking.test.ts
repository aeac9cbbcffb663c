import { formatShortAddress } from '@waxwing/protocol';
import { expect, test } from 'vitest';

import { createHold, dropRequest } from '../stand-in';
import { HOUR, MINUTE, flushMicrotasks } from '../support/fake-clock';
import {
  blockPeer,
  corruptEnvelope,
  corruptPosts,
  createTexts,
  deliverEnvelopes,
  retryMessage,
  sendTexts,
  unblockPeer,
  withholdEnvelopes,
} from './support/actions';
import { createChat, createScriptedChat, createUnknownSender } from './support/chats';
import {
  countRows,
  getProfile,
  listChatAddresses,
  listPostedEnvelopes,
  listRequestAddresses,
  listRequestsTo,
  listStates,
} from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

async function createBlockedChat() {
  const { env, alice, bob } = await createChat();
  await blockPeer(alice, bob);
  return { env, alice, bob };
}

test('valid and corrupted envelopes from a blocked sender have no visible effect', async () => {
  const { env, alice, bob } = await createBlockedChat();
  const carol = await env.createPhone('Carol');
  await alice.sendText(carol, 'Hi');
  await bob.sendText(alice, 'valid');
  corruptPosts(bob, env.home, alice, 1);
  await bob.sendText(alice, 'corrupted');
  await env.clock.advance(MINUTE);

  expect(await alice.listMessages(bob)).toEqual([]);
  expect(alice.announcedContactIds).toEqual([]);
  expect(await listChatAddresses(alice)).toEqual([carol.address, bob.address]);
  expect(listRequestsTo(alice, env.remote)).toEqual([]);
  expect(env.home.getMailbox(alice.address)).toEqual([]);
});

test('after 2,500 blocked messages and an unblock, only new messages show', async () => {
  const { alice, bob } = await createBlockedChat();
  await sendTexts(bob, alice, createTexts(2500));
  await unblockPeer(alice, bob);
  await bob.sendText(alice, 'from Bob');
  await alice.sendText(bob, 'from Alice');

  expect(await alice.listBodies(bob)).toEqual(['from Bob', 'from Alice']);
  expect((await bob.listBodies(alice)).slice(2500)).toEqual(['from Bob', 'from Alice']);
  expect(await countRows(alice, 'sessions')).toBe(1);
});

test('a corrupted envelope from the block does not show when it later arrives intact', async () => {
  const { env, alice, bob } = await createBlockedChat();
  const envelopes = await withholdEnvelopes(env.home, alice, () => bob.sendText(alice, 'hidden'));
  await deliverEnvelopes(env.home, alice, envelopes.map(corruptEnvelope));
  await unblockPeer(alice, bob);
  await deliverEnvelopes(env.home, alice, envelopes);

  expect(await alice.listMessages(bob)).toEqual([]);
  expect(await listStates(bob, alice)).toEqual(['sent']);
});

test('a blocked key stays blocked on another server', async () => {
  const { env, alice, peer } = await createScriptedChat();
  await blockPeer(alice, peer);
  const moved = new ScriptedPeer(env, alice, { server: env.home, seed: peer.identity.seed });
  await moved.sendText('It is me again');

  expect(await alice.listMessages(moved)).toEqual([]);
  expect(await listRequestAddresses(alice)).toEqual([]);
  await expect(alice.client.peers.openChat(moved.address)).rejects.toMatchObject({
    code: 'blocked',
  });
});

test('a queued message is never sent once its recipient is blocked', async () => {
  const { env, alice, bob } = await createChat();
  await alice.goOffline();
  const sequence = await alice.sendText(bob, 'queued');
  await blockPeer(alice, bob);
  alice.connection.requests.length = 0;
  await alice.goOnline();
  await env.clock.advance(MINUTE);

  const refusal = { code: 'blocked', details: { contactId: await alice.getContactId(bob) } };
  const { peers } = alice.client;
  await expect(retryMessage(alice, bob, sequence)).rejects.toMatchObject(refusal);
  await expect(alice.sendText(bob, 'new')).rejects.toMatchObject(refusal);
  await expect(peers.lookUpPeer(bob.address)).rejects.toMatchObject(refusal);
  await expect(peers.lookUpPeer(formatShortAddress(bob.address))).rejects.toMatchObject(refusal);
  await expect(peers.openChat(bob.address)).rejects.toMatchObject(refusal);
  expect(await alice.listMessages(bob)).toMatchObject([
    { state: 'failed', failureReason: 'blocked' },
  ]);
  expect(listRequestsTo(alice, env.remote)).toEqual([]);
});

test('a block drops placeholders, pending receipts and resend requests permanently', async () => {
  const { env, alice, bob } = await createChat();
  const restoreNetwork = alice.connection.intercept(/POST \/messages$/, dropRequest);
  await bob.sendText(alice, 'readable');
  corruptPosts(bob, env.home, alice, 1);
  await bob.sendText(alice, 'corrupted');
  await blockPeer(alice, bob);
  restoreNetwork();
  alice.connection.requests.length = 0;
  await unblockPeer(alice, bob);
  await env.clock.advance(HOUR);

  expect(await alice.listBodies(bob)).toEqual(['readable']);
  expect(listRequestsTo(alice, env.remote)).toEqual([]);
});

test('a block survives Delete chat and a restart', async () => {
  const { alice, bob } = await createBlockedChat();
  await alice.client.chats.deleteChat(await alice.getContactId(bob));
  await alice.restart();
  await bob.sendText(alice, 'Hi');

  expect(await listChatAddresses(alice)).toEqual([]);
  expect((await alice.client.blocks.listBlockedContacts()).items).toMatchObject([
    { address: bob.address, blockState: 'blocked' },
  ]);
});

test('an offline unblock stays pending until the mailbox has been emptied', async () => {
  const { alice, bob } = await createBlockedChat();
  await alice.goOffline();
  await bob.sendText(alice, 'during the block');
  await unblockPeer(alice, bob);
  await alice.restart();
  expect((await getProfile(alice, bob)).blockState).toBe('unblock_pending');

  await alice.goOnline();
  await bob.sendText(alice, 'afterwards');
  expect((await getProfile(alice, bob)).blockState).toBe('none');
  expect(await alice.listBodies(bob)).toEqual(['afterwards']);
});

test('blocking again cancels an unblock whose fetch is in progress', async () => {
  const { alice, bob } = await createBlockedChat();
  const hold = createHold('response');
  alice.connection.intercept('GET /messages', hold.interceptor, 1);
  await unblockPeer(alice, bob);
  await blockPeer(alice, bob);
  hold.release();
  await flushMicrotasks();

  expect((await getProfile(alice, bob)).blockState).toBe('blocked');
});

test('a blocked request is hidden, cannot be accepted, and returns after an unblock', async () => {
  const { env, alice, unknownSender } = await createUnknownSender();
  await unknownSender.sendText('Hi');
  await blockPeer(alice, unknownSender);
  expect(await listRequestAddresses(alice)).toEqual([]);
  await expect(alice.acceptRequest(unknownSender)).rejects.toMatchObject({ code: 'blocked' });

  await unblockPeer(alice, unknownSender);
  expect(await listRequestAddresses(alice)).toEqual([unknownSender.address]);
  expect(alice.connection.listContactedHosts()).toEqual([env.home.host]);
});

test('a resend request from a blocked contact is not answered', async () => {
  const { alice, peer } = await createScriptedChat();
  await alice.sendText(peer, 'Hi');
  const messageIds = peer.takeContents().map(({ id }) => id);
  await blockPeer(alice, peer);
  await peer.sendContent('control', { type: 'resendRequest', messageIds });
  await unblockPeer(alice, peer);
  await alice.restart();

  expect(listPostedEnvelopes(alice, 'message')).toHaveLength(1);
});

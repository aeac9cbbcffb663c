import { getAlias } from '@waxwing/protocol';
import { expect, test } from 'vitest';

import { HOUR, SECOND, flushMicrotasks } from '../support/fake-clock';
import { createRandomEnvelope } from '../support/raw-account';
import { createTestEnvironment } from '../support/vitest';
import {
  blockPeer,
  corruptEnvelope,
  corruptPosts,
  createTexts,
  declinePeer,
  deliverEnvelopes,
  withholdEnvelopes,
} from './support/actions';
import {
  findTablesContaining,
  getProfile,
  listChatAddresses,
  listRequestAddresses,
  listStates,
  listTypes,
} from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

async function createRequest() {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  const unknownSender = await env.createPhone('Unknown', env.remote);
  await unknownSender.sendText(bob, 'zanzibar');
  return { env, bob, unknownSender };
}

test('30 messages from an unknown sender make one request and one announcement', async () => {
  const { bob, unknownSender } = await createRequest();
  for (const text of createTexts(29)) await unknownSender.sendText(bob, text);

  expect(await bob.listMessages(unknownSender)).toHaveLength(30);
  expect(await listChatAddresses(bob)).toEqual([]);
  expect(await bob.client.chats.getCounts()).toMatchObject({ requestCount: 1, unreadCount: 0 });
  expect(bob.announcedContactIds).toEqual([await bob.getContactId(unknownSender)]);
});

test('Accept moves the request to the chat list and releases its receipts', async () => {
  const { bob, unknownSender } = await createRequest();
  await bob.acceptRequest(unknownSender);

  expect(await listChatAddresses(bob)).toEqual([unknownSender.address]);
  expect(await listRequestAddresses(bob)).toEqual([]);
  expect(await listStates(unknownSender, bob)).toEqual(['delivered']);
});

test('nothing reaches the server of an unknown sender before Accept', async () => {
  const { env, bob, unknownSender } = await createRequest();
  corruptPosts(unknownSender, env.home, bob, 1);
  await unknownSender.sendText(bob, 'undecryptable');
  await getProfile(bob, unknownSender);
  await bob.client.peers.lookUpPeer(unknownSender.address);
  await bob.restart();
  await bob.goOffline();
  await bob.goOnline();
  await bob.client.synchronizeOnce();
  await env.clock.advance(HOUR + SECOND);

  expect(await listTypes(bob, unknownSender)).toEqual(['text', 'placeholder']);
  expect(bob.connection.listContactedHosts()).toEqual([env.home.host]);
});

test('a request cannot be answered before Accept', async () => {
  const { bob, unknownSender } = await createRequest();

  await expect(bob.sendText(unknownSender, 'Hi')).rejects.toMatchObject({
    code: 'request_not_accepted',
  });
});

test('a declined sender opens a new request, and the declined text stays deleted', async () => {
  const { env, bob, unknownSender } = await createRequest();
  await declinePeer(bob, unknownSender);
  expect(await listRequestAddresses(bob)).toEqual([]);

  await unknownSender.sendText(bob, 'again');
  expect(await listRequestAddresses(bob)).toEqual([unknownSender.address]);
  expect(bob.connection.listContactedHosts()).toEqual([env.home.host]);

  await bob.acceptRequest(unknownSender);
  expect(await bob.listBodies(unknownSender)).toEqual(['again']);
  expect(await listStates(unknownSender, bob)).toEqual(['sent', 'delivered']);
  expect(await findTablesContaining(bob, 'zanzibar')).toEqual([]);
});

test('a declined placeholder does not return when its envelope arrives intact', async () => {
  const { env, bob, unknownSender } = await createRequest();
  const envelopes = await withholdEnvelopes(env.home, bob, () =>
    unknownSender.sendText(bob, 'late'),
  );
  await deliverEnvelopes(env.home, bob, envelopes.map(corruptEnvelope));
  await declinePeer(bob, unknownSender);
  await deliverEnvelopes(env.home, bob, envelopes);

  expect(await bob.listMessages(unknownSender)).toEqual([]);
  expect(await listRequestAddresses(bob)).toEqual([]);
});

test('a receipt, a control envelope or malformed bytes open no request', async () => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  const unknownSender = new ScriptedPeer(env, bob);
  await deliverEnvelopes(env.home, bob, [
    unknownSender.createEnvelope('receipt', { type: 'receipt', messageIds: [], displayName: 'M' }),
    unknownSender.createEnvelope('control', { type: 'resendRequest', messageIds: [] }),
    { ...createRandomEnvelope('message', 40), sender: unknownSender.address },
  ]);

  expect(await bob.findContactId(unknownSender)).toBeNull();
  expect(bob.announcedContactIds).toEqual([]);
  expect(env.home.getMailbox(bob.address)).toEqual([]);
});

test('a sender sees "sent" whether blocked, declined or not yet answered', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const recipients = await Promise.all(['B', 'D', 'U'].map((name) => env.createPhone(name)));
  for (const recipient of recipients) await alice.sendText(recipient, 'first');
  await blockPeer(recipients[0]!, alice);
  await declinePeer(recipients[1]!, alice);

  for (const recipient of recipients) {
    await alice.sendText(recipient, 'second');
    expect(await listStates(alice, recipient)).toEqual(['sent', 'sent']);
  }
});

test('decline and block work while the sender’s server is down', async () => {
  const { env, bob, unknownSender } = await createRequest();
  env.remote.stop();
  await declinePeer(bob, unknownSender);
  await blockPeer(bob, unknownSender);
  expect(await getProfile(bob, unknownSender)).toMatchObject({
    status: 'declined',
    blockState: 'blocked',
  });
});

test('a report about a blocked sender can be retried once their server is back', async () => {
  const { env, bob, unknownSender } = await createRequest();
  const contactId = await bob.getContactId(unknownSender);
  const submitReport = () => bob.client.contacts.reportContact(contactId, 'spam', '');
  await declinePeer(bob, unknownSender);
  await blockPeer(bob, unknownSender);
  env.remote.stop();
  await expect(submitReport()).rejects.toMatchObject({ code: 'unreachable' });

  env.remote.start();
  await submitReport();
  expect(env.remote.state.reports).toHaveLength(1);
});

test('Decline all deletes every request and leaves the chats', async () => {
  const { env, bob, unknownSender } = await createRequest();
  await bob.acceptRequest(unknownSender);
  const others = [new ScriptedPeer(env, bob), new ScriptedPeer(env, bob)];
  for (const other of others) await other.sendText('unwelcome');
  await bob.client.requests.declineAllRequests();

  expect(await listRequestAddresses(bob)).toEqual([]);
  expect(await findTablesContaining(bob, 'unwelcome')).toEqual([]);
  expect(await bob.listBodies(unknownSender)).toEqual(['zanzibar']);
});

test.each(['request', 'declined'])('starting a chat accepts a %s contact', async (status) => {
  const { bob, unknownSender } = await createRequest();
  if (status === 'declined') await declinePeer(bob, unknownSender);
  await bob.client.peers.openChat(unknownSender.address);
  await flushMicrotasks();

  expect(await listChatAddresses(bob)).toEqual([unknownSender.address]);
  expect(await listStates(unknownSender, bob)).toEqual([
    status === 'declined' ? 'sent' : 'delivered',
  ]);
});

test('requests are listed a page at a time, most recent first', async () => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  const envelopes = createTexts(51).map((text) =>
    new ScriptedPeer(env, bob).createTextEnvelope(text),
  );
  await deliverEnvelopes(env.home, bob, envelopes);

  const firstPage = await bob.client.requests.listRequests();
  const secondPage = await bob.client.requests.listRequests(firstPage.nextCursor!);
  const previews = [...firstPage.items, ...secondPage.items].map(
    ({ lastMessage }) => lastMessage!.preview,
  );
  expect(previews).toEqual(createTexts(51).reverse());
  expect(secondPage.nextCursor).toBeNull();
});

test.each([
  ['received name', 'ÜNKNOWN'],
  ['nickname', 'landlord'],
])('a request that claims the %s of a contact is a look-alike', async (_field, displayName) => {
  const { env, bob, unknownSender } = await createRequest();
  await bob.acceptRequest(unknownSender);
  await bob.client.contacts.setNickname(await bob.getContactId(unknownSender), 'Landlord');
  await new ScriptedPeer(env, bob).sendText('It is me', { displayName });

  expect((await bob.client.requests.listRequests()).items).toMatchObject([
    { lookAlike: { sharedField: 'name', contact: { address: unknownSender.address } } },
  ]);
});

test('a request with the alias of a contact is a look-alike, and any other is not', async () => {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  const contact = await ScriptedPeer.createAccepted(env, bob);
  const sender = `${getAlias(contact.address)}${'a'.repeat(21)}@${env.remote.host}`;
  await deliverEnvelopes(env.home, bob, [{ ...contact.createTextEnvelope('Hi'), sender }]);
  await new ScriptedPeer(env, bob).sendText('Hi', { displayName: 'Someone else' });

  expect((await bob.client.requests.listRequests()).items).toMatchObject([
    { lookAlike: null },
    { lookAlike: { sharedField: 'alias', contact: { address: contact.address } } },
  ]);
});

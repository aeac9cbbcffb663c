import { encodeUint32, encodeUtf8 } from '@waxwing/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';

import { crypto } from '../../dev/node/platform';
import { createRandomEnvelope } from '../support/raw-account';
import { deliverEnvelopes, overwriteBytes, withholdEnvelopes } from './support/actions';
import { createScriptedChat, createTwoAccounts } from './support/chats';
import { listPostedEnvelopes, listStates, listTypes, readKeyState } from './support/inspection';
import { createTextContent, ScriptedPeer } from './support/scripted-peer';

/** Where each counter starts in a session header. */
const COUNTER_OFFSETS = { previousChainLength: 50, messageNumber: 54 };

test('an envelope relabelled as another contact’s shows no text', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const other = await ScriptedPeer.createAccepted(env, alice);
  const envelope = peer.createTextEnvelope('forged');
  await deliverEnvelopes(env.home, alice, [{ ...envelope, sender: other.address }]);

  expect(await listTypes(alice, other)).toEqual(['text', 'placeholder']);
  expect(await alice.listBodies(peer)).toEqual(['Hello']);
});

test('a first message relabelled with another host shows no text', async () => {
  const { env, alice } = await createScriptedChat();
  const unknownSender = new ScriptedPeer(env, alice);
  const address = unknownSender.address.replace(env.remote.host, env.home.host);
  const envelope = unknownSender.createTextEnvelope('forged');
  await deliverEnvelopes(env.home, alice, [{ ...envelope, sender: address }]);

  expect(await listTypes(alice, { address })).toEqual(['placeholder']);
});

test('an envelope relabelled as the account’s own, or with another id or kind, shows no text', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const envelope = peer.createTextEnvelope('once');
  await deliverEnvelopes(env.home, alice, [
    { ...envelope, sender: alice.address },
    { ...envelope, id: createRandomEnvelope().id },
    { ...envelope, kind: 'receipt' },
  ]);
  expect(await alice.listBodies(peer)).toEqual(['Hello', '']);
  expect(await alice.findContactId(alice)).toBeNull();

  await deliverEnvelopes(env.home, alice, [envelope]);
  expect(await alice.listBodies(peer)).toEqual(['Hello', '', 'once']);
});

test.each([100, 0])(
  'a replayed first message changes nothing, with %i one-time prekeys published',
  async (prekeyCount) => {
    const { env, alice, bob } = await createTwoAccounts('home');
    env.home.getAccount(bob.address).oneTimePrekeys.length = prekeyCount;
    const envelopes = await withholdEnvelopes(env.home, bob, () => alice.sendText(bob, 'Hi'));
    await deliverEnvelopes(env.home, bob, envelopes);
    await bob.acceptRequest(alice);
    await alice.sendText(bob, 'next');
    const keyState = await readKeyState(bob);
    await deliverEnvelopes(env.home, bob, envelopes);

    expect(await readKeyState(bob)).toEqual(keyState);
    expect(await bob.listBodies(alice)).toEqual(['Hi', 'next']);
  },
);

test('a replayed first message shows nothing after its session was dropped', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const envelopes = Array.from({ length: 41 }, () => {
    peer.startSession();
    return peer.createTextEnvelope('Hi');
  });
  await deliverEnvelopes(env.home, alice, envelopes);
  await deliverEnvelopes(env.home, alice, envelopes.slice(0, 1));

  expect(await alice.listBodies(peer)).toEqual(['Hello', ...Array(41).fill('Hi')]);
});

test('a receipt or resend request for another contact’s message has no effect', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const other = await ScriptedPeer.createAccepted(env, alice);
  await alice.sendText(other, 'private');
  const messageIds = other.takeContents().map(({ id }) => id);
  await peer.sendContent('receipt', { type: 'receipt', messageIds, displayName: 'Mallory' });
  await peer.sendContent('control', { type: 'resendRequest', messageIds });

  expect(await listStates(alice, other)).toEqual([null, 'sent']);
  expect(listPostedEnvelopes(alice, 'message')).toHaveLength(1);
});

test('a reply cannot quote a message of another conversation', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const other = await ScriptedPeer.createAccepted(env, alice);
  await peer.sendText('reply', { replyToId: await other.sendText('private') });

  expect((await alice.listMessages(peer)).at(-1)!.quote).toEqual({ isDeleted: true });
});

test('a message with the id of an outgoing one replaces neither it nor its quotes', async () => {
  const { alice, peer } = await createScriptedChat();
  await alice.sendText(peer, 'mine');
  const [{ id }] = peer.takeContents();
  await peer.sendContent('message', createTextContent('forged'), id);
  await peer.sendText('reply', { replyToId: id });

  expect(await alice.listBodies(peer)).toEqual(['Hello', 'mine', 'forged', 'reply']);
  expect((await alice.listMessages(peer)).at(-1)!.quote).toMatchObject({ preview: 'mine' });
});

test.each(Object.entries(COUNTER_OFFSETS))(
  'a huge %s derives no message key',
  async (_name, offset) => {
    const { env, alice, peer } = await createScriptedChat();
    const envelope = peer.createTextEnvelope('Hi');
    env.remote.stop();
    const computeHmac = vi.spyOn(crypto, 'computeHmacSha256');
    onTestFinished(() => computeHmac.mockRestore());
    const forged = overwriteBytes(envelope, offset, encodeUint32(2 ** 32 - 1));
    await deliverEnvelopes(env.home, alice, [forged]);

    expect(computeHmac).not.toHaveBeenCalled();
    expect(await listTypes(alice, peer)).toEqual(['text', 'placeholder']);
  },
);

test.each([
  [2000, 'text'],
  [2001, 'placeholder'],
])('a contact’s forward jump of %i gives a %s', async (skippedCount, expectedType) => {
  const { alice, peer } = await createScriptedChat();
  peer.skipMessages(skippedCount);
  await peer.sendText('Hi');

  expect(await listTypes(alice, peer)).toEqual(['text', expectedType]);
});

test('invalid content is dropped with no receipt, and blocks no later message', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const contents = [
    Uint8Array.of(0xff, 0xfe),
    encodeUtf8('['.repeat(20_000)),
    null,
    createTextContent(''),
    createTextContent('a'.repeat(4001)),
    createTextContent('Hi', { sentAt: 'yesterday' }),
    createTextContent('Hi', { replyToId: "' OR 1 --" }),
  ];
  const envelopes = contents.map((content) => peer.createEnvelope('message', content));
  await deliverEnvelopes(env.home, alice, envelopes);
  expect(peer.takeContents()).toEqual([]);

  await peer.sendText('valid');
  expect(await alice.listBodies(peer)).toEqual(['Hello', 'valid']);
});

test('text inside a receipt or control envelope is not shown', async () => {
  const { alice, peer } = await createScriptedChat();
  await peer.sendContent('receipt', createTextContent('hidden'));
  await peer.sendContent('control', createTextContent('hidden'));

  expect(await alice.listBodies(peer)).toEqual(['Hello']);
});

test('the sender’s clock decides neither order nor time', async () => {
  const { env, alice, peer } = await createScriptedChat();
  await peer.sendText('future', { sentAt: '9999-01-01T00:00:00Z' });
  await peer.sendText('past', { sentAt: '1999-01-01T00:00:00Z' });

  const time = env.clock.getTime();
  expect(await alice.listMessages(peer)).toMatchObject(
    ['Hello', 'future', 'past'].map((body) => ({ body, time })),
  );
});

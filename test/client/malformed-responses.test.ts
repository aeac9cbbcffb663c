import { ClientError } from '@waxwing/client';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { replaceResponseBody, respondWith } from '../stand-in';
import { MINUTE, flushMicrotasks } from '../support/fake-clock';
import { deliverEnvelopes, overwriteBytes } from './support/actions';
import { createScriptedChat } from './support/chats';
import { countRows } from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

const SETTINGS = { seed: 1, numRuns: 200 };

async function createChatWithEnvelope() {
  const { env, alice, peer } = await createScriptedChat();
  const envelope = {
    ...peer.createTextEnvelope('valid'),
    serverMsgId: 'forged',
    receivedAt: '2026-01-15T12:00:00Z',
  };
  async function expectWorkingChat() {
    peer.startSession();
    await peer.sendText('still works');
    await env.clock.advance(MINUTE);
    expect((await alice.listBodies(peer)).at(-1)).toBe('still works');
    expect(env.home.getMailbox(alice.address)).toEqual([]);
  }
  return { env, alice, peer, envelope, expectWorkingChat };
}

/** Copies of `valid` in which any fields are missing or hold arbitrary JSON. */
function mutateFields(valid: object) {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom(undefined, '\0\ud800'));
  return fc
    .dictionary(fc.constantFrom(...Object.keys(valid)), value, { maxKeys: 2 })
    .map((fields) => ({ ...valid, ...fields }));
}

/** Resolves if `operation` succeeds, or fails in a way that the app can explain. */
async function expectHandledResult(operation: Promise<unknown>) {
  await operation.catch((error) => expect(error).toBeInstanceOf(ClientError));
}

test('no mailbox page causes an unexpected error or blocks the mailbox', async () => {
  const { alice, envelope, expectWorkingChat } = await createChatWithEnvelope();
  const page = fc.record({ envelopes: fc.array(mutateFields(envelope)), hasMore: fc.boolean() });
  const body = fc.oneof(
    { weight: 5, arbitrary: page.map((value) => JSON.stringify(value)) },
    fc.json(),
    fc.string(),
  );
  const property = fc.asyncProperty(body, async (text) => {
    alice.connection.intercept('GET /messages', respondWith({ body: text }), 1);
    await expectHandledResult(alice.client.synchronizeOnce());
  });
  await fc.assert(property, SETTINGS);

  await expectWorkingChat();
});

test('no socket frame causes an unexpected error or blocks the mailbox', async () => {
  const { alice, envelope, expectWorkingChat } = await createChatWithEnvelope();
  const frame = fc.oneof(
    mutateFields({ type: 'message', ...envelope }),
    mutateFields({ type: 'error', code: 'clock_skew', serverTime: 0 }),
    fc.record({ type: fc.constantFrom('ready', 'pong', 'prekeys-low', 'delivered', 'unknown') }),
    fc.jsonValue(),
  );
  const text = fc.oneof(
    { weight: 9, arbitrary: frame.map((value) => JSON.stringify(value)) },
    fc.string(),
  );
  const property = fc.asyncProperty(text, async (value) => {
    // An error frame closes the socket, and the first attempt after it may have the wrong time.
    while (!alice.connection.sockets.at(-1)!.emitText(value)) await alice.goOnline();
    await flushMicrotasks();
    expect(alice.errors).toEqual([]);
  });
  await fc.assert(property, SETTINGS);

  await expectWorkingChat();
});

test('no change to a ciphertext is shown as text', async () => {
  const { env, alice, peer } = await createChatWithEnvelope();
  peer.startSession();
  const intact = peer.createTextEnvelope('intact');
  const bytes = Buffer.from(intact.ciphertext, 'base64');
  const changed = [...bytes].map((byte, offset) =>
    overwriteBytes(intact, offset, Uint8Array.of(byte ^ 0x80)),
  );
  await deliverEnvelopes(env.home, alice, changed);
  expect(await alice.listBodies(peer)).toEqual(['Hello', '']);

  await deliverEnvelopes(env.home, alice, [intact]);
  expect(await alice.listBodies(peer)).toEqual(['Hello', 'intact']);
});

test('no key bundle or status causes an unexpected error', async () => {
  const { env, alice, peer } = await createChatWithEnvelope();
  const unknownSender = new ScriptedPeer(env, alice);
  const signedPrekey = unknownSender.createSignedPrekey(1);
  const bundle = fc.oneof(
    mutateFields({ identityKey: unknownSender.identityKey, signedPrekey, oneTimePrekey: 1 }),
    mutateFields(signedPrekey).map((prekey) => ({
      identityKey: peer.identityKey,
      signedPrekey: prekey,
      oneTimePrekey: null,
    })),
    mutateFields({ code: 'clock_skew', serverTime: 0, refusedBy: 'sender' }),
  );
  const status = fc.constantFrom(200, 200, 204, 302, 401, 403, 500);
  const property = fc.asyncProperty(bundle, status, async (body, status) => {
    const response = respondWith({ status, body: JSON.stringify(body) });
    const removeRule = alice.connection.intercept(/^GET \/keys/, response);
    await expectHandledResult(alice.client.peers.lookUpPeer(unknownSender.address));
    removeRule();
  });
  await fc.assert(property, SETTINGS);

  expect(await countRows(alice, 'contacts')).toBe(1);
});

test('a malformed entry is acknowledged, and the entry after it is shown', async () => {
  const { env, alice, peer, envelope } = await createChatWithEnvelope();
  await deliverEnvelopes(env.home, alice, [
    { ...envelope, sender: 'nobody' },
    { ...envelope, id: '../..' },
    envelope,
  ]);

  expect(await alice.listBodies(peer)).toEqual(['Hello', 'valid']);
  expect(env.home.getMailbox(alice.address)).toEqual([]);
});

test.each([
  ['never ends', 1],
  ['is longer than 100 entries', 101],
])('a mailbox page that %s ends the fetch with an error', async (_name, entryCount) => {
  const { alice, envelope } = await createChatWithEnvelope();
  const page = { envelopes: Array(entryCount).fill(envelope), hasMore: entryCount === 1 };
  alice.connection.intercept(
    'GET /messages',
    replaceResponseBody(() => page),
  );

  await expect(alice.client.synchronizeOnce()).rejects.toMatchObject({ code: 'invalid_response' });
});

test('an error carries no text that a server wrote', async () => {
  const { env, alice } = await createChatWithEnvelope();
  const body = JSON.stringify({ code: 'visit evil.example', title: 'visit evil.example' });
  alice.connection.intercept(/^GET \/resolve/, respondWith({ status: 403, body }));

  await expect(alice.client.peers.lookUpPeer('aaaaa')).rejects.toEqual(
    new ClientError('invalid_response', { host: env.home.host, status: 403 }),
  );
});

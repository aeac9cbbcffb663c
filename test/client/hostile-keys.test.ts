import { encodeBase64, formatShortAddress } from '@waxwing/protocol';
import { expect, test } from 'vitest';

import { replaceResponseBody } from '../stand-in';
import { createTestEnvironment } from '../support/vitest';
import { corruptEnvelope, deliverEnvelopes, overwriteBytes } from './support/actions';
import {
  countRows,
  getProfile,
  listRequestAddresses,
  listTypes,
  readKeyState,
} from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

const LOW_ORDER_POINTS = [
  '00'.repeat(32),
  '01'.padEnd(64, '0'),
  'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
  `ec${'ff'.repeat(30)}7f`,
];

/** Where each key starts in a prekey header. */
const KEY_OFFSETS = { identityKey: 2, ephemeralKey: 34, ratchetKey: 74 };

/** Alice has not yet written to `peer`. `other` holds the key that a server substitutes. */
async function createPeerAndSubstitute() {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const [peer, other] = [new ScriptedPeer(env, alice), new ScriptedPeer(env, alice)];
  await peer.register();
  async function expectRefusal(code: string) {
    await expect(alice.sendText(peer, 'Hi')).rejects.toMatchObject({ code });
    expect(await countRows(alice, 'contacts')).toBe(0);
    expect(alice.connection.findRequests('POST /messages')).toEqual([]);
  }
  return { env, alice, peer, other, record: env.remote.getAccount(peer.address), expectRefusal };
}

test('a consistent bundle of another key is refused, and nothing is stored or sent', async () => {
  const { other, record, expectRefusal } = await createPeerAndSubstitute();
  record.identityKey = other.identityKey;
  record.signedPrekey = other.createSignedPrekey(1);

  await expectRefusal('key_mismatch');
});

test('a substituted key is refused in a lookup by address and by alias', async () => {
  const { env, alice, peer, other } = await createPeerAndSubstitute();
  env.remote.faults.substitutedIdentityKey = other.identityKey;

  for (const input of [peer.address, formatShortAddress(peer.address)]) {
    await expect(alice.client.peers.lookUpPeer(input)).rejects.toMatchObject({
      code: 'key_mismatch',
    });
  }
});

test('an alias lookup that answers with another alias or host is refused', async () => {
  const { env, alice, peer, other } = await createPeerAndSubstitute();
  const moved = new ScriptedPeer(env, alice, { server: env.home, seed: peer.identity.seed });

  for (const { address, identityKey } of [other, moved]) {
    const substituteAnswer = replaceResponseBody(() => ({ address, identityKey }));
    alice.connection.intercept(/^GET \/resolve/, substituteAnswer, 1);
    await expect(
      alice.client.peers.lookUpPeer(formatShortAddress(peer.address)),
    ).rejects.toMatchObject({ code: 'invalid_response' });
  }
});

test('a substituted key during recovery opens no session, and flags the contact', async () => {
  const { env, alice, other } = await createPeerAndSubstitute();
  const peer = await ScriptedPeer.createAccepted(env, alice);
  env.remote.faults.substitutedIdentityKey = other.identityKey;
  await deliverEnvelopes(env.home, alice, [corruptEnvelope(peer.createTextEnvelope('lost'))]);

  expect((await getProfile(alice, peer)).hasKeyMismatch).toBe(true);
  expect(await countRows(alice, 'sessions')).toBe(1);
  expect(peer.takeContents()).toEqual([]);

  env.remote.faults.substitutedIdentityKey = null;
  await alice.client.peers.openChat(peer.address);
  expect((await getProfile(alice, peer)).hasKeyMismatch).toBe(false);
});

test.each(['key_mismatch', 'invalid_keys'])(
  'a message that needs a new session fails with %s, and is not sent',
  async (failureReason) => {
    const { env, alice, peer, other, record } = await createPeerAndSubstitute();
    await deliverEnvelopes(env.home, alice, [corruptEnvelope(peer.createTextEnvelope('lost'))]);
    if (failureReason === 'key_mismatch') record.identityKey = other.identityKey;
    record.signedPrekey = other.createSignedPrekey(1);
    await alice.acceptRequest(peer);
    await alice.sendText(peer, 'Hi');

    expect((await alice.listMessages(peer)).at(-1)).toMatchObject({
      state: 'failed',
      failureReason,
    });
    expect(alice.connection.findRequests('POST /messages')).toEqual([]);
  },
);

test('a first message whose header carries another key opens no request', async () => {
  const { env, alice, peer, other } = await createPeerAndSubstitute();
  const keyState = await readKeyState(alice);
  const envelope = { ...other.createTextEnvelope('forged'), sender: peer.address };
  await deliverEnvelopes(env.home, alice, [envelope]);

  expect(await listRequestAddresses(alice)).toEqual([]);
  expect(await readKeyState(alice)).toEqual(keyState);
});

test('a header with another key cannot take over the session of a contact', async () => {
  const { env, alice, other } = await createPeerAndSubstitute();
  const peer = await ScriptedPeer.createAccepted(env, alice);
  const { safetyNumber } = await getProfile(alice, peer);
  const envelope = { ...other.createTextEnvelope('forged'), sender: peer.address };
  await deliverEnvelopes(env.home, alice, [envelope]);

  expect(await listTypes(alice, peer)).toEqual(['text', 'placeholder']);
  expect((await getProfile(alice, peer)).safetyNumber).toBe(safetyNumber);
});

test.each(['id', 'publicKey', 'signature'] as const)(
  'a signed prekey with a changed %s is refused',
  async (field) => {
    const { peer, record, expectRefusal } = await createPeerAndSubstitute();
    Object.assign(record.signedPrekey, { [field]: peer.createSignedPrekey(2)[field] });

    await expectRefusal('invalid_keys');
  },
);

test.each(LOW_ORDER_POINTS)('the low-order signed prekey %s is refused', async (point) => {
  const { peer, record, expectRefusal } = await createPeerAndSubstitute();
  record.signedPrekey = peer.signPublicKey(Buffer.from(point, 'hex'));

  await expectRefusal('invalid_keys');
});

test.each(LOW_ORDER_POINTS)('the low-order one-time prekey %s is refused', async (point) => {
  const { record, expectRefusal } = await createPeerAndSubstitute();
  record.oneTimePrekeys = [{ id: 1, publicKey: encodeBase64(Buffer.from(point, 'hex')) }];

  await expectRefusal('invalid_keys');
});

test.each(Object.entries(KEY_OFFSETS))(
  'a low-order %s in a header changes no key and blocks no later message',
  async (_name, offset) => {
    const { env, alice, peer } = await createPeerAndSubstitute();
    const keyState = await readKeyState(alice);
    const intact = peer.createTextEnvelope('Hi');
    const envelopes = LOW_ORDER_POINTS.map((point) =>
      overwriteBytes(intact, offset, Buffer.from(point, 'hex')),
    );
    await deliverEnvelopes(env.home, alice, envelopes);
    expect(await readKeyState(alice)).toEqual(keyState);

    await deliverEnvelopes(env.home, alice, [intact]);
    expect(await alice.listBodies(peer)).toEqual(['Hi']);
  },
);

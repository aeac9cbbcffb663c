import { expect, test } from 'vitest';

import { dropRequest, dropResponse } from '../stand-in';
import { DAY, MINUTE } from '../support/fake-clock';
import { createOneTimePrekeys } from '../support/raw-account';
import { createTestEnvironment } from '../support/vitest';
import { deliverEnvelopes, withholdEnvelopes } from './support/actions';
import { countRows, listTypes } from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

/** Bob has no socket, so that months pass with no other work. */
async function createAccount() {
  const env = createTestEnvironment();
  const bob = await env.createPhone('Bob');
  await bob.restart({ isInForeground: false });
  const getRecord = () => env.home.getAccount(bob.address);
  async function wakeAfter(durationMs = 0) {
    await env.clock.advance(durationMs);
    await bob.client.synchronizeOnce();
  }
  /** A new sender writes under a one-time prekey whose private half Bob does not have. */
  async function receiveWithUnknownPrekey() {
    getRecord().oneTimePrekeys.unshift(...createOneTimePrekeys(9999, 1));
    const sender = await env.createPhone('Sender');
    await sender.sendText(bob, 'Hi');
    await sender.stop();
    await wakeAfter();
    return sender;
  }
  const countUploads = () => bob.connection.findRequests('POST /prekeys').length;
  return { env, bob, getRecord, wakeAfter, receiveWithUnknownPrekey, countUploads };
}

test.each([
  [20, 20],
  [19, 119],
])('with %i one-time prekeys left, the server ends with %i', async (count, expectedCount) => {
  const { getRecord, wakeAfter } = await createAccount();
  getRecord().oneTimePrekeys.splice(0, 100 - count);
  await wakeAfter();

  expect(getRecord().oneTimePrekeys).toHaveLength(expectedCount);
});

test('a prekeys-low event causes an upload at once', async () => {
  const { env, bob, getRecord } = await createAccount();
  await bob.restart();
  getRecord().oneTimePrekeys.splice(0, 80);
  await (await env.createPhone('Alice')).sendText(bob, 'Hi');

  expect(getRecord().oneTimePrekeys).toHaveLength(119);
});

test('a one-time prekey is deleted with the session that it opens', async () => {
  const { env, bob, wakeAfter } = await createAccount();
  await (await env.createPhone('Alice')).sendText(bob, 'Hi');
  await wakeAfter();

  const [row] = await bob.queryDatabase('SELECT min(id) AS lowestId FROM one_time_prekeys');
  expect(row).toEqual({ lowestId: 2 });
});

test('failed uploads reuse one batch', async () => {
  const { bob, getRecord, wakeAfter } = await createAccount();
  getRecord().oneTimePrekeys.length = 0;
  bob.connection.intercept('POST /prekeys', dropRequest, 2);
  await expect(wakeAfter()).rejects.toMatchObject({ code: 'unreachable' });
  await expect(wakeAfter()).rejects.toMatchObject({ code: 'unreachable' });
  await wakeAfter();

  expect(getRecord().highestOneTimePrekeyId).toBe(200);
  expect(await countRows(bob, 'one_time_prekeys')).toBe(200);
});

test('prekeys whose upload response was lost can be used', async () => {
  const { env, bob, getRecord, wakeAfter } = await createAccount();
  getRecord().oneTimePrekeys.length = 0;
  bob.connection.intercept('POST /prekeys', dropResponse, 1);
  await expect(wakeAfter(7 * DAY)).rejects.toMatchObject({ code: 'unreachable' });
  await bob.restart();
  const alice = await env.createPhone('Alice');
  await alice.sendText(bob, 'Hi');

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('the signed prekey rotates after a week', async () => {
  const { getRecord, wakeAfter } = await createAccount();
  await wakeAfter(7 * DAY - 1);
  expect(getRecord().signedPrekey.id).toBe(1);

  await wakeAfter(1);
  expect(getRecord().signedPrekey.id).toBe(2);
});

test.each([
  [119, 'text'],
  [121, 'placeholder'],
])('%i days after its retirement, a signed prekey gives a %s', async (dayCount, expectedType) => {
  const { env, bob, wakeAfter } = await createAccount();
  const sender = new ScriptedPeer(env, bob);
  await wakeAfter(7 * DAY);
  await wakeAfter(dayCount * DAY);
  await sender.sendText('Hi');
  await wakeAfter();

  expect(await listTypes(bob, sender)).toEqual([expectedType]);
});

test('a signed prekey that the server still publishes is kept however old it is', async () => {
  const { env, bob, wakeAfter } = await createAccount();
  const sender = new ScriptedPeer(env, bob);
  await wakeAfter(200 * DAY);
  await sender.sendText('Hi');
  await wakeAfter();

  expect(await bob.listBodies(sender)).toEqual(['Hi']);
});

test('a restored server gets the current signed prekey again', async () => {
  const { env, getRecord, wakeAfter } = await createAccount();
  const backup = env.home.takeSnapshot();
  await wakeAfter(7 * DAY);
  const { signedPrekey } = getRecord();
  env.home.restoreSnapshot(backup);
  await wakeAfter();

  expect(getRecord().signedPrekey).toEqual(signedPrekey);
});

test('a rolled-back phone numbers its new prekeys above the server’s', async () => {
  const { bob, getRecord, wakeAfter } = await createAccount();
  const snapshot = bob.takeDatabaseSnapshot();
  getRecord().oneTimePrekeys.length = 0;
  await wakeAfter(7 * DAY);
  getRecord().oneTimePrekeys.length = 0;
  await bob.restoreDatabaseSnapshot(snapshot);

  expect(getRecord().signedPrekey.id).toBe(3);
  expect(getRecord().oneTimePrekeys[0]!.id).toBe(201);
});

test('an unknown prekey id replaces the prekeys only once its sender is accepted', async () => {
  const { bob, getRecord, wakeAfter, receiveWithUnknownPrekey, countUploads } =
    await createAccount();
  const sender = await receiveWithUnknownPrekey();
  expect(countUploads()).toBe(0);

  await bob.acceptRequest(sender);
  await wakeAfter();
  expect(getRecord().oneTimePrekeys).toHaveLength(100);
  expect(getRecord().oneTimePrekeys[0]!.id).toBe(101);
});

test('the prekeys are replaced at most daily', async () => {
  const { bob, wakeAfter, receiveWithUnknownPrekey, countUploads } = await createAccount();
  await bob.acceptRequest(await receiveWithUnknownPrekey());
  await wakeAfter();
  await bob.acceptRequest(await receiveWithUnknownPrekey());
  await wakeAfter(DAY - MINUTE);
  expect(countUploads()).toBe(1);

  await wakeAfter(MINUTE);
  await wakeAfter(DAY);
  expect(countUploads()).toBe(2);
});

test('replaced one-time prekeys still decrypt, and are deleted after 120 days', async () => {
  const { env, bob, wakeAfter, receiveWithUnknownPrekey } = await createAccount();
  const alice = await env.createPhone('Alice');
  const envelopes = await withholdEnvelopes(env.home, bob, () => alice.sendText(bob, 'Hi'));
  await alice.stop();
  await bob.restart({ isInForeground: false });
  await bob.acceptRequest(await receiveWithUnknownPrekey());
  await wakeAfter();
  await wakeAfter(119 * DAY);
  await deliverEnvelopes(env.home, bob, envelopes);
  await wakeAfter();
  expect(await bob.listBodies(alice)).toEqual(['Hi']);

  await wakeAfter(7 * DAY);
  expect(await countRows(bob, 'one_time_prekeys')).toBe(100);
});

import { expect, test } from 'vitest';

import { dropRequest, dropResponse, type Interceptor, refuseWith, respondWith } from '../stand-in';
import { DAY, HOUR, MINUTE, SECOND } from '../support/fake-clock';
import { createTexts, deleteMessage, retryMessage, sendTexts } from './support/actions';
import { createChat } from './support/chats';
import { listPostedBatches, listPostedEnvelopes, listStates } from './support/inspection';

/**
 * Alice has queued one message, and `interceptor` answers her attempts. Bob is stopped and Alice
 * has no socket, so that the clock can advance by days with no other work.
 */
async function createFailingSend(interceptor: Interceptor = dropRequest) {
  const { env, alice, bob } = await createChat();
  await bob.stop();
  await alice.restart({ isInForeground: false });
  const startTime = env.clock.getTime();
  const attemptTimes: number[] = [];
  const restoreNetwork = alice.connection.intercept('POST /messages', (request, forward) => {
    attemptTimes.push(env.clock.getTime() - startTime);
    return interceptor(request, forward);
  });
  const sequence = await alice.sendText(bob, 'Hi');
  const listDelays = () => attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]!);
  return { env, alice, bob, sequence, listDelays, restoreNetwork };
}

const BACKOFF_STEPS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 30 * MINUTE, 30 * MINUTE];

test('attempts follow 5 s, 30 s, 2 min, 10 min and then every 30 min', async () => {
  const { env, listDelays } = await createFailingSend();
  await env.clock.advance(90 * MINUTE);

  expect(listDelays()).toEqual(BACKOFF_STEPS);
});

test('the backoff keeps its exact steps over restarts', async () => {
  const { env, alice, listDelays } = await createFailingSend();
  for (const delayMs of BACKOFF_STEPS) {
    await env.clock.advance(delayMs - SECOND);
    await alice.restart({ isInForeground: false });
    await alice.client.synchronizeOnce();
    await env.clock.advance(SECOND);
  }

  expect(listDelays()).toEqual(BACKOFF_STEPS);
});

test.each([
  ['a network error', dropRequest, 'expired'],
  ['a full mailbox', refuseWith('mailbox_full'), 'mailbox_full'],
])('after %s, a message fails at exactly 24 hours', async (_name, interceptor, failureReason) => {
  const { env, alice, bob } = await createFailingSend(interceptor);
  await env.clock.advance(DAY - 1);
  expect(await listStates(alice, bob)).toEqual(['queued']);

  await env.clock.advance(1);
  expect(await alice.listMessages(bob)).toMatchObject([{ state: 'failed', failureReason }]);
});

test('a later message has its own 24 hours', async () => {
  const { env, alice, bob } = await createFailingSend();
  await env.clock.advance(HOUR);
  await alice.sendText(bob, 'later');
  await env.clock.advance(DAY - HOUR);

  expect(await listStates(alice, bob)).toEqual(['failed', 'queued']);
});

test.each([
  ['60', MINUTE],
  ['86400', 30 * MINUTE],
  ['1e999', 30 * MINUTE],
  ['1', 5 * SECOND],
  ['-7', 5 * SECOND],
  ['soon', 5 * SECOND],
])('Retry-After "%s" gives a first delay of %i ms', async (retryAfter, expectedDelayMs) => {
  const { env, listDelays } = await createFailingSend(respondWith({ status: 429, retryAfter }));
  await env.clock.advance(30 * MINUTE);

  expect(listDelays()[0]).toBe(expectedDelayMs);
});

test('a new message makes an early attempt that does not advance the backoff', async () => {
  const { env, alice, bob, listDelays } = await createFailingSend();
  await env.clock.advance(2 * SECOND);
  await alice.sendText(bob, 'second');
  await env.clock.advance(MINUTE);

  expect(listDelays()).toEqual([2 * SECOND, 3 * SECOND, 30 * SECOND]);
});

test('setting the clock back does not stall the outbox', async () => {
  const { env, alice, bob, restoreNetwork } = await createFailingSend();
  alice.clock.offsetMs = -DAY;
  restoreNetwork();
  await env.clock.advance(5 * SECOND);

  expect(await listStates(alice, bob)).toEqual(['sent']);
});

test('at the 30-minute step, a reported network sends at once', async () => {
  const { env, alice, bob, restoreNetwork } = await createFailingSend();
  await env.clock.advance(15 * MINUTE);
  restoreNetwork();
  await alice.goOnline();

  expect(await listStates(alice, bob)).toEqual(['sent']);
});

test('at the 30-minute step, a network that returns unreported sends within 30 s', async () => {
  const { env, alice, bob } = await createChat();
  await alice.goOffline();
  await alice.sendText(bob, 'Hi');
  await env.clock.advance(15 * MINUTE);
  alice.connection.goOnline();
  await env.clock.advance(30 * SECOND);

  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('an envelope from the contact causes an attempt at once', async () => {
  const { env, alice, bob, restoreNetwork } = await createFailingSend();
  await env.clock.advance(15 * MINUTE);
  restoreNetwork();
  await bob.start();
  await bob.sendText(alice, 'Are you there?');
  await alice.client.synchronizeOnce();

  expect(await bob.listBodies(alice)).toEqual(['Are you there?', 'Hi']);
});

test('queued messages are sent in batches of at most 20', async () => {
  const { alice, bob, restoreNetwork } = await createFailingSend();
  await sendTexts(alice, bob, createTexts(44));
  restoreNetwork();
  alice.connection.requests.length = 0;
  await alice.goOnline();

  expect(listPostedBatches(alice).map(({ length }) => length)).toEqual([20, 20, 5]);
});

test('a full batch of the longest messages fits the server’s limits', async () => {
  const { alice, bob } = await createChat();
  await sendTexts(alice, bob, Array(20).fill('\u0001'.repeat(4000)));

  expect(await listStates(alice, bob)).toEqual(Array(20).fill('delivered'));
});

test('automatic retries send the same bytes, also after a restart', async () => {
  const { env, alice } = await createFailingSend();
  await env.clock.advance(5 * SECOND);
  await alice.restart();
  await env.clock.advance(30 * SECOND);

  const [first, ...retries] = listPostedEnvelopes(alice, 'message');
  expect(retries).toEqual([first, first]);
});

test('a manual retry encrypts again under the same id', async () => {
  const { alice, bob, sequence, restoreNetwork } = await createFailingSend(refuseWith('not_found'));
  restoreNetwork();
  await bob.start();
  await retryMessage(alice, bob, sequence);

  const [first, second] = listPostedEnvelopes(alice, 'message');
  expect(second!.id).toBe(first!.id);
  expect(second!.ciphertext).not.toBe(first!.ciphertext);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('a receipt overrides "failed"', async () => {
  const { env, alice, bob } = await createFailingSend(dropResponse);
  await env.clock.advance(DAY);
  expect(await listStates(alice, bob)).toEqual(['failed']);

  await bob.start();
  await alice.client.synchronizeOnce();
  expect(await alice.listMessages(bob)).toMatchObject([
    { state: 'delivered', failureReason: null },
  ]);
});

test('deleting a queued message cancels it, and the next one still decrypts', async () => {
  const { alice, bob, restoreNetwork } = await createFailingSend();
  await deleteMessage(alice, bob, 'Hi');
  restoreNetwork();
  await bob.start();
  await alice.sendText(bob, 'next');

  expect(await bob.listBodies(alice)).toEqual(['next']);
});

test.each([
  ['refused_by_recipient_server', refuseWith('federation_refused', { refusedBy: 'recipient' })],
  ['refused_by_own_server', refuseWith('federation_refused', { refusedBy: 'sender' })],
  ['recipient_not_found', refuseWith('not_found')],
  ['own_account_suspended', refuseWith('account_suspended')],
  ['own_account_unverified', refuseWith('account_unknown')],
  ['own_account_unverified', refuseWith('sender_unverified')],
  ['rejected', refuseWith('payload_too_large')],
  ['rejected', respondWith({ status: 404, body: '<h1>Not Found</h1>' })],
  ['rejected', respondWith({ status: 307 })],
])('a refusal fails the message as %s, with no retry (%#)', async (failureReason, interceptor) => {
  const { env, alice, bob, listDelays } = await createFailingSend(interceptor);
  await env.clock.advance(HOUR);

  expect(await alice.listMessages(bob)).toMatchObject([{ state: 'failed', failureReason }]);
  expect(listDelays()).toEqual([]);
});

test.each([
  ['rate_limited', refuseWith('rate_limited')],
  ['sender_server_unreachable', refuseWith('sender_server_unreachable')],
  ['nonce_reused', refuseWith('nonce_reused')],
  ['a repeated clock_skew', refuseWith('clock_skew', { serverTime: 0 })],
  ['a proxy’s 502', respondWith({ status: 502, body: 'Bad Gateway' })],
  ['a 200 that is a web page', respondWith({ body: '<html></html>' })],
  ['a 200 that confirms no envelope', respondWith({ body: '{"serverMsgIds":[]}' })],
])('%s leaves the message queued for a retry', async (_name, interceptor) => {
  const { env, alice, bob, restoreNetwork } = await createFailingSend(interceptor);
  expect(await listStates(alice, bob)).toEqual(['queued']);

  restoreNetwork();
  await env.clock.advance(5 * SECOND);
  expect(await listStates(alice, bob)).toEqual(['sent']);
});

import type { AccountCounts } from '@waxwing/client';
import { expect, test } from 'vitest';

import { MINUTE } from '../support/fake-clock';
import { createRandomEnvelope } from '../support/raw-account';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import { acceptEnvelopes, corruptEnvelope, createTexts, deliverEnvelopes } from './support/actions';
import { createChat, createTwoAccounts, createUnknownSender } from './support/chats';
import { countRows, listChatAddresses, listStates, listTypes } from './support/inspection';
import { ScriptedPeer } from './support/scripted-peer';

const MAX_CIPHERTEXT_BYTES = 32 * 1024;

async function measureDatabase(phone: TestPhone) {
  const [row] = await phone.queryDatabase(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row!.byteCount as number;
}

test('a flood from 300 accounts leaves a conversation working, and gets no answer', async () => {
  const env = createTestEnvironment();
  const { alice, bob } = await env.createChat(env.home);
  const flood = createTexts(300).flatMap((text) => {
    const sybil = new ScriptedPeer(env, alice);
    return [sybil.createTextEnvelope(text), corruptEnvelope(sybil.createTextEnvelope(text))];
  });
  await Promise.all([
    deliverEnvelopes(env.home, alice, flood),
    bob.sendText(alice, 'from Bob'),
    alice.sendText(bob, 'from Alice'),
  ]);

  expect((await alice.listBodies(bob)).sort()).toEqual(['from Alice', 'from Bob']);
  expect((await bob.listBodies(alice)).sort()).toEqual(['from Alice', 'from Bob']);
  expect(await listChatAddresses(alice)).toEqual([bob.address]);
  expect(await alice.client.chats.getCounts()).toMatchObject({ requestCount: 300, unreadCount: 1 });
  expect(alice.connection.listContactedHosts()).toEqual([env.home.host]);
  expect(await countRows(alice, 'outbox')).toBe(0);
});

test('a read waits for at most ten key agreements of a page of first messages', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  await alice.goOffline();
  const flood = createTexts(25).map((text) =>
    new ScriptedPeer(env, alice).createTextEnvelope(text),
  );
  await deliverEnvelopes(env.home, alice, flood);
  let countsRead: Promise<AccountCounts> | undefined;
  alice.beforeOperation = ({ description }) => {
    if (description.includes('INTO contacts')) countsRead ??= alice.client.chats.getCounts();
  };

  await alice.goOnline();

  expect(await countsRead).toMatchObject({ requestCount: 10 });
  expect(await alice.client.chats.getCounts()).toMatchObject({ requestCount: 25 });
  expect(alice.connection.findRequests('POST /messages/ack')).toHaveLength(1);
});

test('a message that a flooded mailbox refuses stays queued, and arrives later', async () => {
  const { env, alice, bob } = await createChat();
  env.home.limits.mailboxTotal.envelopeCount = 20;
  await alice.stop();
  const flood = createTexts(10).map((text) =>
    new ScriptedPeer(env, alice).createTextEnvelope(text),
  );
  await deliverEnvelopes(env.home, alice, flood);
  await bob.sendText(alice, 'Hi');
  await env.clock.advance(MINUTE);
  expect(await listStates(bob, alice)).toEqual(['queued']);

  await alice.start();
  await env.clock.advance(2 * MINUTE);
  expect(await listStates(bob, alice)).toEqual(['delivered']);
});

test('receipts, control envelopes and malformed bytes from unknown senders store nothing', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const flood = createTexts(20).flatMap(() => {
    const sybil = new ScriptedPeer(env, alice);
    const malformed = { ...createRandomEnvelope('message', 40), sender: sybil.address };
    return [sybil.createEnvelope('receipt', {}), sybil.createEnvelope('control', {}), malformed];
  });
  await deliverEnvelopes(env.home, alice, flood);

  const tables = ['contacts', 'sessions', 'messages', 'processed_envelopes'];
  expect(await Promise.all(tables.map((table) => countRows(alice, table)))).toEqual([0, 0, 0, 0]);
});

test.each([100, 2000])(
  'an unknown sender’s forward jump of %i stores less than the largest envelope',
  async (skippedCount) => {
    const env = createTestEnvironment();
    const alice = await env.createPhone('Alice');
    const byteCount = await measureDatabase(alice);
    const flood = createTexts(3).map((text) => {
      const sybil = new ScriptedPeer(env, alice);
      sybil.skipMessages(skippedCount);
      return sybil.createTextEnvelope(text);
    });
    await deliverEnvelopes(env.home, alice, flood);

    const growth = (await measureDatabase(alice)) - byteCount;
    expect(growth / flood.length).toBeLessThan(MAX_CIPHERTEXT_BYTES);
  },
);

test('an unknown sender’s forward jumps add up to at most 100 skipped keys in a session', async () => {
  const { alice, unknownSender } = await createUnknownSender();
  for (const skippedCount of [60, 40, 0, 1]) {
    unknownSender.skipMessages(skippedCount);
    await unknownSender.sendText('Hi');
  }

  expect(await listTypes(alice, unknownSender)).toEqual(['text', 'text', 'text', 'placeholder']);
});

test('an unknown sender past the limit on skipped keys is recovered after Accept', async () => {
  const { alice, bob } = await createTwoAccounts('home');
  const texts = createTexts(101, 'lost');
  bob.connection.intercept('POST /messages', acceptEnvelopes(), texts.length);
  for (const text of [...texts, 'Hi']) await bob.sendText(alice, text);
  expect(await listTypes(alice, bob)).toEqual(['placeholder']);

  await alice.acceptRequest(bob);
  expect((await alice.listBodies(bob))[0]).toBe('Hi');
});

test('one unknown sender cannot store more than 40 sessions', async () => {
  const { env, alice, unknownSender } = await createUnknownSender();
  const flood = createTexts(50).map(() => {
    unknownSender.startSession();
    return unknownSender.createEnvelope('message', {});
  });
  await deliverEnvelopes(env.home, alice, flood);

  expect(await countRows(alice, 'sessions')).toBe(40);
  expect((await alice.client.chats.getCounts()).requestCount).toBe(0);
});

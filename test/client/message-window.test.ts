import { expect, test } from 'vitest';

import { buildHistory, type SeededMessage, seedMessages } from '../support/seed-messages';
import { createTestEnvironment } from '../support/vitest';

async function readWindow(history: SeededMessage[], anchorIndex: number, count: number) {
  const { alice, bob } = await createTestEnvironment().createChat();
  const sequences = await seedMessages(alice, bob, history);
  return alice.client.messages.readWindow(await alice.getContactId(bob), {
    anchorSequence: sequences[anchorIndex]!,
    olderCount: count,
    newerCount: count,
  });
}

test('a window holds the messages around its anchor, and says that more exist', async () => {
  const { entries, hasOlder, hasNewer } = await readWindow(buildHistory(9), 4, 1);
  expect(entries.map(({ body }) => body)).toEqual(['Message 4', 'Message 5']);
  expect({ hasOlder, hasNewer }).toEqual({ hasOlder: true, hasNewer: true });
});

test('a window that exactly holds the conversation says that nothing more exists', async () => {
  const window = await readWindow(buildHistory(4), 2, 2);
  expect(window).toMatchObject({ hasOlder: false, hasNewer: false });
});

test('consecutive unreadable messages of one type are one entry', async () => {
  const types = ['unrecoverable', 'placeholder', 'placeholder', 'text', 'placeholder'] as const;
  const history = types.map((type) => ({ type }));
  const { entries } = await readWindow(history, 2, 10);
  expect(entries.map(({ type, runLength }) => [type, runLength])).toEqual([
    ['unrecoverable', 1],
    ['placeholder', 2],
    ['text', 1],
    ['placeholder', 1],
  ]);
});

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { TestEnvironment } from '../support/test-environment';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import { createTexts, sendTexts } from './support/actions';
import { createChat } from './support/chats';
import { ScriptedPeer } from './support/scripted-peer';

const BODIES = {
  latin: 'Rendez-vous au Café Über',
  cyrillic: 'Привет, Москва',
  greek: 'Ο κόσμος',
  chinese: '我们明天去北京吧',
  japanese: 'ラーメンが好きです',
  korean: '내일서울에서만나요',
  thai: 'พรุ่งนี้ไปกรุงเทพกัน',
  hindi: 'कल दिल्ली चलते हैं',
  arabic: 'مَرْحَبًا يا أحمد',
  hebrew: 'שָׁלוֹם לכולם',
  emoji: 'done👍🏽🫠 ❤️',
  punctuation: 'It’s 50% off (c++)',
  operators: 'this AND "that" NEAR/2 tokens:x* ^y',
};

async function findBodies(phone: TestPhone, query: string) {
  return (await phone.client.search.searchMessages(query)).items.map(({ body }) => body);
}

describe('a search of message text', () => {
  const env = new TestEnvironment();
  let alice: TestPhone;

  beforeAll(async () => {
    const chat = await env.createChat();
    alice = chat.alice;
    await sendTexts(chat.bob, alice, Object.values(BODIES));
  });
  afterAll(() => env.dispose());

  test.each<[string, keyof typeof BODIES]>([
    ['cafe', 'latin'],
    ['ÜB caf', 'latin'],
    ['rendez-vous', 'latin'],
    ['vous', 'latin'],
    ['ПРИВ', 'cyrillic'],
    ['ΚΟΣ', 'greek'],
    ['京', 'chinese'],
    ['北京', 'chinese'],
    ['ラーメン', 'japanese'],
    ['ﾗｰﾒﾝ', 'japanese'],
    ['서울', 'korean'],
    ['กรุงเทพ', 'thai'],
    ['दिल्ली', 'hindi'],
    ['مرحبا', 'arabic'],
    ['احمد', 'arabic'],
    ['שלום', 'hebrew'],
    ['👍', 'emoji'],
    ['🫠', 'emoji'],
    ['❤', 'emoji'],
    ["it's", 'punctuation'],
    ['50%', 'punctuation'],
    ['(c++', 'punctuation'],
    ['AND', 'operators'],
    ['"that', 'operators'],
    ['NEAR/2', 'operators'],
    ['tokens:x*', 'operators'],
    ['^', 'operators'],
  ])('%s finds the %s message', async (query, name) => {
    expect(await findBodies(alice, query)).toEqual([BODIES[name]]);
  });

  test.each(['', '  ', '京北', 'cafe OR done', 'cafe NOT x', 'caf*', '_', '\u200b', '\0'])(
    '%j finds nothing',
    async (query) => {
      expect(await findBodies(alice, query)).toEqual([]);
    },
  );

  test('a query of 4,000 characters finds nothing', async () => {
    expect(await findBodies(alice, 'q '.repeat(2000))).toEqual([]);
    expect(await findBodies(alice, '京'.repeat(4000))).toEqual([]);
  });

  test('no query is a syntax error', async () => {
    const unit = fc.oneof(
      fc.constantFrom(...'"*^:(){}+-, \\\0\ud800', 'AND', 'NEAR', 'NOT'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    const property = fc.asyncProperty(fc.string({ unit }), async (query) => {
      await expect(alice.client.search.searchMessages(query)).resolves.toHaveProperty('items');
      await expect(alice.client.search.searchChats(query)).resolves.toHaveProperty('items');
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('results come a page at a time, newest first', async () => {
  const { alice, bob } = await createChat();
  await sendTexts(alice, bob, createTexts(60));

  const firstPage = await alice.client.search.searchMessages('mess');
  const secondPage = await alice.client.search.searchMessages('mess', firstPage.nextCursor!);
  const bodies = [...firstPage.items, ...secondPage.items].map(({ body }) => body);
  expect(bodies).toEqual(createTexts(60).reverse());
  expect(secondPage.nextCursor).toBeNull();
});

test('a request is found only after Accept', async () => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const unknownSender = new ScriptedPeer(env, alice);
  await unknownSender.sendText('prize');
  expect(await findBodies(alice, 'prize')).toEqual([]);
  expect((await alice.client.search.searchChats('mallory')).items).toEqual([]);

  await alice.acceptRequest(unknownSender);
  expect(await findBodies(alice, 'prize')).toEqual(['prize']);
});

test('chats are found by nickname, received name or the start of the address', async () => {
  const { alice, bob } = await createChat();
  await alice.client.contacts.setNickname(await alice.getContactId(bob), 'Señor 大家');
  const countChats = async (query: string) =>
    (await alice.client.search.searchChats(query)).items.length;

  const queries = ['SENOR', '家', ' bob ', bob.address.slice(0, 5), '%', 'carol'];
  expect(await Promise.all(queries.map(countChats))).toEqual([1, 1, 1, 1, 0, 0]);
});

import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { Page } from '../../packages/client/src/page';
import { TestEnvironment } from '../support/test-environment';
import type { TestPhone } from '../support/test-phone';
import { createTestEnvironment } from '../support/vitest';
import { blockPeer, createTexts, sendTexts } from './support/actions';
import { createChat, createScriptedChat, createUnknownSender } from './support/chats';
import { findTablesContaining, searchBodies } from './support/inspection';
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

async function readAllPages<Item>(readPage: (cursor?: number) => Promise<Page<Item>>) {
  let page = await readPage();
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await readPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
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
    ['“au café”', 'latin'],
    ['café, über?', 'latin'],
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
    expect(await searchBodies(alice, query)).toEqual([BODIES[name]]);
  });

  test.each(['', '  ', '京北', 'cafe OR done', 'cafe NOT x', 'caf*', '_', '\u200b', '\0'])(
    '%j finds nothing',
    async (query) => {
      expect(await searchBodies(alice, query)).toEqual([]);
    },
  );

  test('a query of 4,000 characters finds nothing', async () => {
    expect(await searchBodies(alice, 'q '.repeat(2000))).toEqual([]);
    expect(await searchBodies(alice, '京'.repeat(4000))).toEqual([]);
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

  const matches = await readAllPages((cursor) =>
    alice.client.search.searchMessages('mess', cursor),
  );
  expect(matches.map(({ body }) => body)).toEqual(createTexts(60).reverse());
});

test('a request is found only after Accept', async () => {
  const { alice, unknownSender } = await createUnknownSender();
  await unknownSender.sendText('prize');
  expect(await searchBodies(alice, 'prize')).toEqual([]);
  expect((await alice.client.search.searchChats('mallory')).items).toEqual([]);

  await alice.acceptRequest(unknownSender);
  expect(await searchBodies(alice, 'prize')).toEqual(['prize']);
});

async function searchNames(phone: TestPhone, query: string) {
  return (await phone.client.search.searchChats(query)).items.map(({ contact }) => contact.name);
}

describe('a search of chats', () => {
  const NICKNAME = 'Señor Κοσμάς 大家👍';
  const env = new TestEnvironment();
  let alice: TestPhone;
  let bob: TestPhone;

  beforeAll(async () => {
    ({ alice, bob } = await env.createChat());
    await alice.client.contacts.setNickname(await alice.getContactId(bob), NICKNAME);
  });
  afterAll(() => env.dispose());

  test.each(['SENOR', 'ñor', '家', '👍', 'ΚΟΣ', ' bob ', 'Bob,', '"bob"', '大家 señor'])(
    '%j finds the chat by its nickname or received name',
    async (query) => {
      expect(await searchNames(alice, query)).toEqual([NICKNAME]);
    },
  );

  test('only the start of an address matches', async () => {
    expect(await searchNames(alice, bob.address)).toEqual([NICKNAME]);
    expect(await searchNames(alice, bob.address.slice(0, 5))).toEqual([NICKNAME]);
    expect(await searchNames(alice, bob.address.slice(1))).toEqual([]);
  });

  test.each(['%', 'carol', 'señor zoe', '\u200b', 'señor '.padEnd(4000, 'ж ')])(
    'query %# finds nothing',
    async (query) => {
      expect(await searchNames(alice, query)).toEqual([]);
    },
  );
});

test('a contact is found by its new name, and its old name is stored nowhere', async () => {
  const { alice, peer } = await createScriptedChat();
  await peer.sendText('Hi', { displayName: 'Renamed' });

  expect(await searchNames(alice, 'named')).toEqual(['Renamed']);
  expect(await findTablesContaining(alice, 'allory')).toEqual([]);
});

test('a contact whose chat was deleted is found after the listed chats', async () => {
  const { env, alice, bob, contactId } = await createChat();
  const other = await ScriptedPeer.createAccepted(env, alice);
  await other.sendText('Hi', { displayName: 'Bobby' });
  await bob.sendText(alice, 'Hi');
  await alice.client.chats.deleteChat(contactId);

  expect(await searchNames(alice, 'bob')).toEqual(['Bobby', 'Bob']);
});

test('a blocked contact whose chat was deleted is not found', async () => {
  const { alice, bob, contactId } = await createChat();
  await alice.client.chats.deleteChat(contactId);
  await blockPeer(alice, bob);

  expect(await searchNames(alice, 'bob')).toEqual([]);
});

test.each([30, 70])('%i matching chats come a page at a time, most recent first', async (count) => {
  const env = createTestEnvironment();
  const alice = await env.createPhone('Alice');
  const expectedNames = createTexts(count, 'Neighbour');
  for (const displayName of [...expectedNames, 'Someone else']) {
    const peer = new ScriptedPeer(env, alice);
    await peer.sendText('Hi', { displayName });
    await alice.acceptRequest(peer);
  }
  await new ScriptedPeer(env, alice).sendText('A request', { displayName: 'Neighbour 0' });

  const chats = await readAllPages((cursor) => alice.client.search.searchChats('bour', cursor));
  expect(chats.map(({ contact }) => contact.name)).toEqual(expectedNames.reverse());
});

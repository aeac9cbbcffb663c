import { isRightToLeft, splitLinks } from './message-text';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

test('separates a link from the sentence around it', () => {
  expect(splitLinks('See https://example.org/a?b=1, please.')).toEqual([
    { text: 'See ', url: null },
    { text: 'https://example.org/a?b=1', url: 'https://example.org/a?b=1' },
    { text: ', please.', url: null },
  ]);
});

test.each([
  ['example.org/map', 'https://example.org/map'],
  ['HTTP://example.org/Map', 'http://example.org/Map'],
  ['https://пример.рф/a', 'https://пример.рф/a'],
])('opens %s as %s', (text, url) => {
  expect(listUrls(text)).toEqual([url]);
});

test.each([
  `waxwing://contact/${'a'.repeat(26)}@chat.example.org`,
  'waxwing://join/chat.example.org:8443?code=7KQ4-M2XD-9PLA',
])('links %s without the full stop after it', (link) => {
  expect(listUrls(`Use ${link}.`)).toEqual([link]);
});

test.each([
  ['another scheme', 'ftp://example.org javascript:alert(1) tel:123'],
  ['a damaged Waxwing link', 'waxwing://join waxwing://contact/k7m2@chat.example.org'],
  ['an address', 'k7m2q@chat.example.org'],
  ['a host with a Cyrillic letter among Latin ones', 'https://ex\u0430mple.org'],
  ['a link with an invisible character', 'https://example.org/a\u200bb'],
])('does not link %s', (_description, text) => {
  expect(listUrls(text)).toEqual([]);
});

test('never opens a host that is hidden behind a user name', () => {
  expect(listUrls('https://example.org@example.com/').join()).not.toContain('example.com');
});

test('removes direction overrides from a message that has a link', () => {
  expect(splitLinks('\u202ehttps://example.org/#\u202emoc.elpmaxe')).toEqual([
    { text: 'https://example.org/#moc.elpmaxe', url: 'https://example.org/#moc.elpmaxe' },
  ]);
});

test('keeps the direction marks of a message without a link', () => {
  expect(splitLinks('שלום\u200f!')).toEqual([{ text: 'שלום\u200f!', url: null }]);
});

test.each([
  ['12 👋 مرحبا hello', true],
  ['שלום', true],
  ['hello مرحبا', false],
  ['123', false],
])('takes the direction of %s from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

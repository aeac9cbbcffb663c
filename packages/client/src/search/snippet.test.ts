import { expect, it } from 'vitest';
import { buildSnippet } from './snippet';

function formatSnippet(body: string, query: string) {
  return buildSnippet(body, query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it.each([
  ['every word of the query', 'North lot, by the map', 'map nor', '[Nor]th lot, by the [map]'],
  ['only the start of a word', 'A start in art class', 'art', 'A start in [art] class'],
  ['text that differs in case and accents', 'Au CAFE\u0301 ?', 'café', 'Au [CAFE\u0301] ?'],
  ['a word after punctuation', 'see (map)', 'map', 'see ([map])'],
  ['a script without spaces', '明日は東京へ', '東京', '明日は[東京]へ'],
  ['punctuation as plain text', 'a.b and a*b', 'a*b', 'a.b and [a*b]'],
  ['a whole joined emoji', 'Hi 👩‍👩‍👧', '👩', 'Hi [👩‍👩‍👧]'],
])('highlights %s', (_, body, query, expected) => {
  expect(formatSnippet(body, query)).toBe(expected);
});

it('starts at a word shortly before a late match', () => {
  const body = `${'filler '.repeat(50)}the door code`;
  expect(formatSnippet(body, 'door')).toBe('…filler filler the [door] code');
});

it('puts a message of several lines on one line', () => {
  expect(formatSnippet('\nfirst\n\nsecond', 'sec')).toBe('first [sec]ond');
});

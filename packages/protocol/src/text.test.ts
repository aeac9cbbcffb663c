import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cleanName, countCharacters, replaceInvalidCharacters } from './text';

describe('cleanName', () => {
  it('removes direction overrides and isolates', () => {
    expect(cleanName('\u202eMara\u2069\u2066')).toBe('Mara');
  });

  it('turns line breaks into single spaces', () => {
    expect(cleanName(' Mara\r\n\tLindqvist\u2028')).toBe('Mara Lindqvist');
  });

  it.each(['\u200b\u200d', '\u3164', '\u2800', '\ufe0f', ' \u0301 '])(
    'returns the empty string for the invisible name %j',
    (name) => {
      expect(cleanName(name)).toBe('');
    },
  );

  it.each(['نور', 'می\u200cخواهم', '👩‍👩‍👧', 'José'])('keeps %s unchanged', (name) => {
    expect(cleanName(name)).toBe(name);
  });

  it('leaves a cleaned name unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (name) => {
        expect(cleanName(cleanName(name))).toBe(cleanName(name));
      }),
      { seed: 1 },
    );
  });
});

it('counts code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCharacters(text)).toBe([...text].length);
    }),
    { seed: 1 },
  );
});

it('replaces NUL and lone surrogates, and keeps surrogate pairs', () => {
  expect(replaceInvalidCharacters('a\0b\ud83dc\udc00😀')).toBe('a\ufffdb\ufffdc\ufffd😀');
});

import { base64 } from '@scure/base';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeBase64, encodeBase64 } from './bytes';

it('encodes and decodes base64 as an independent codec does', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'large' }), (bytes) => {
      expect(encodeBase64(bytes)).toBe(base64.encode(bytes));
      expect(decodeBase64(base64.encode(bytes))).toEqual(bytes);
    }),
  );
});

it('encodes a ciphertext of the largest size', () => {
  const bytes = new Uint8Array(32 * 1024).fill(0xfe);
  expect(encodeBase64(bytes)).toBe(base64.encode(bytes));
});

it.each([
  ['missing padding', 'QQ'],
  ['excess padding', 'QQ==='],
  ['non-zero padding bits', 'QR=='],
  ['white space', 'QU JD\n'],
  ['the URL alphabet', '-_-_'],
  ['a character above U+00FF', 'QUJЖ'],
])('refuses base64 with %s', (_, text) => {
  expect(() => decodeBase64(text)).toThrow();
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeUtf8, encodeUtf8 } from './bytes';
import { encodeContent, parseContent } from './content';

const ID = 'a'.repeat(21);
const TEXT = { type: 'text', body: 'hi', sentAt: '2027-01-01T12:00:00.000Z', displayName: 'Mara' };

const parseJson = (kind, value) => parseContent(kind, encodeUtf8(JSON.stringify(value)));

it.each([
  ['message', { ...TEXT, replyToId: ID }],
  ['receipt', { type: 'receipt', messageIds: [ID], displayName: 'Mara' }],
  ['control', { type: 'resendRequest', messageIds: [ID] }],
])('reads what encodeContent writes for kind %s', (kind, content) => {
  expect(parseContent(kind, encodeContent(content))).toEqual(content);
});

it('writes non-ASCII characters unescaped', () => {
  expect(decodeUtf8(encodeContent({ ...TEXT, body: 'שלום' }))).toContain('שלום');
});

it('ignores unknown fields', () => {
  expect(parseJson('message', { ...TEXT, colour: 'red' })).toEqual(TEXT);
});

it('keeps the whole content of a message of an unknown type', () => {
  const content = { type: 'poll', question: 'When?' };
  expect(parseJson('message', content)).toEqual({
    type: 'unsupported',
    json: JSON.stringify(content),
  });
});

it('accepts a body of 4,000 code points outside the basic plane', () => {
  expect(parseJson('message', { ...TEXT, body: '😀'.repeat(4000) })?.type).toBe('text');
});

it.each([['x'.repeat(41)], [7], [undefined], ['\u202e']])(
  'keeps a message whose display name is %j, without the name',
  (displayName) => {
    expect(parseJson('message', { ...TEXT, displayName })).toEqual({ ...TEXT, displayName: '' });
  },
);

it.each([
  ['an empty body', 'message', { ...TEXT, body: '' }],
  ['a body of 4,001 characters', 'message', { ...TEXT, body: 'x'.repeat(4001) }],
  ['an invalid time', 'message', { ...TEXT, sentAt: 'yesterday' }],
  ['an invalid reply id', 'message', { ...TEXT, replyToId: '1' }],
  ['a list of 101 ids', 'control', { type: 'resendRequest', messageIds: Array(101).fill(ID) }],
  ['text in a receipt envelope', 'receipt', TEXT],
  ['an unknown type in a control envelope', 'control', { type: 'poll' }],
  ['JSON that is not an object', 'message', null],
])('refuses %s', (_, kind, value) => {
  expect(parseJson(kind, value)).toBeNull();
});

it('refuses bytes that are not UTF-8', () => {
  expect(parseContent('message', Uint8Array.of(0x22, 0xff, 0x22))).toBeNull();
});

it('never throws, for any bytes or JSON', () => {
  const kind = fc.constantFrom('message', 'receipt', 'control');
  const changedText = fc
    .tuple(fc.constantFrom(...Object.keys(TEXT)), fc.jsonValue())
    .map(([field, value]) => ({ ...TEXT, [field]: value }));
  const json = fc.oneof(fc.jsonValue(), changedText);
  const bytes = fc.oneof(
    fc.uint8Array(),
    json.map((value) => encodeUtf8(JSON.stringify(value))),
  );
  fc.assert(
    fc.property(kind, bytes, (envelopeKind, input) => {
      expect(() => parseContent(envelopeKind, input)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

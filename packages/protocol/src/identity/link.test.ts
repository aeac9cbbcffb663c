import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatLink, normalizeInviteCode, parseLink } from './link';

const ADDRESS = 'jy55zhpg7qy22nwncwakg5rkfi@chat.example:8443';

describe('parseLink', () => {
  it.each([
    { kind: 'contact', address: ADDRESS },
    { kind: 'join', host: 'chat.example', inviteCode: null, contactAddress: null },
    {
      kind: 'join',
      host: 'chat.example:8443',
      inviteCode: '7KQ4-M2XD-9WTB',
      contactAddress: ADDRESS,
    },
  ])('reads what formatLink writes for %j', (link) => {
    expect(parseLink(formatLink(link))).toEqual(link);
  });

  it('reads a link in capitals, with percent-encoding and a trailing slash', () => {
    const text = ` WAXWING://CONTACT/${encodeURIComponent(ADDRESS).toUpperCase()}/\n`;
    expect(parseLink(text)).toEqual({ kind: 'contact', address: ADDRESS });
  });

  it('ignores an unknown parameter', () => {
    expect(parseLink('waxwing://join/chat.example?source=mail')?.host).toBe('chat.example');
  });

  it.each([
    `https://chat.example/contact/${ADDRESS}`,
    'waxwing://contact/jy55z@chat.example',
    'waxwing://group/chat.example',
    'waxwing://join/',
    'waxwing://join/%E0%A4%A',
    'waxwing://join/chat.example?code=short',
    'waxwing://join/chat.example?contact=nobody',
  ])('refuses %s', (text) => {
    expect(parseLink(text)).toBeNull();
  });

  it('returns null or a link that survives formatting, for any text after the scheme', () => {
    const prefix = fc.constantFrom(
      'waxwing://',
      'waxwing://join/',
      'waxwing://join/a.example?code=',
    );
    fc.assert(
      fc.property(prefix, fc.oneof(fc.string({ unit: 'binary' }), fc.string()), (start, rest) => {
        const link = parseLink(start + rest);
        expect(link && parseLink(formatLink(link))).toEqual(link);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('normalizeInviteCode', () => {
  it.each(['7kq4m2xd9wtb', ' 7KQ4 M2XD 9WTB\n', '7KQ4–M2XD—9WTB'])('reads %j', (text) => {
    expect(normalizeInviteCode(text)).toBe('7KQ4-M2XD-9WTB');
  });

  it('reads the letters O, I and L as digits', () => {
    expect(normalizeInviteCode('OIL4-M2XD-9WTB')).toBe('0114-M2XD-9WTB');
  });

  it.each(['', '7KQ4-M2XD', '7KQ4-M2XD-9WTB-0', 'UKQ4-M2XD-9WTB'])('refuses %j', (text) => {
    expect(normalizeInviteCode(text)).toBeNull();
  });
});

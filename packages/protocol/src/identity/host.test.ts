import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildServerUrl, isValidHost, normalizeHost } from './host';

describe('normalizeHost', () => {
  it.each([
    'Chat.Example',
    'https://chat.example/',
    'http://chat.example',
    'chat.example:443',
    'chat.example.',
    '  chat.example\n',
    '\u200bchat.example\u202c',
    'ｃｈａｔ．ｅｘａｍｐｌｅ',
    'https://chat.example/c/abc@other.example?x=1#y',
  ])('reads %j as chat.example', (text) => {
    expect(normalizeHost(text)).toBe('chat.example');
  });

  it('keeps a port other than 443', () => {
    expect(normalizeHost('https://chat.example:8443/')).toBe('chat.example:8443');
  });

  it('encodes other scripts with IDNA', () => {
    expect(normalizeHost('Bücher.example')).toBe('xn--bcher-kva.example');
  });

  it('accepts a loopback IP literal', () => {
    expect(normalizeHost('127.0.0.1:8101')).toBe('127.0.0.1:8101');
  });

  it.each([
    '',
    'chat example',
    'chat..example',
    '-chat.example',
    'chat_room.example',
    'chat.example:0',
    'chat.example:65536',
    'ftp://chat.example',
    'user@chat.example',
    'https://chat.example@other.example',
    '192.0.2.1',
    '2130706433',
    '0x7f.0x1',
    '[::1]',
    `${'a'.repeat(64)}.example`,
    `${'a.'.repeat(130)}example`,
  ])('refuses %j', (text) => {
    expect(normalizeHost(text)).toBeNull();
  });

  it('returns null or a host that it leaves unchanged, for any text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl(), fc.domain());
    fc.assert(
      fc.property(text, (value) => {
        const host = normalizeHost(value);
        expect(host === null ? null : normalizeHost(host)).toBe(host);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('agrees with the WHATWG parser on the host of every URL that it accepts', () => {
    fc.assert(
      fc.property(fc.webUrl({ validSchemes: ['https'], withQueryParameters: true }), (url) => {
        expect([null, new URL(url).host]).toContain(normalizeHost(url));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('isValidHost', () => {
  it.each(['Chat.example', 'chat.example:443', 'chat.example:08443', 'chat.example\n'])(
    'refuses the non-canonical form %j',
    (host) => {
      expect(isValidHost(host)).toBe(false);
    },
  );
});

describe('buildServerUrl', () => {
  it.each(['chat.example', 'localhost.example', '127.0.0.1.example'])('uses TLS for %s', (host) => {
    expect(buildServerUrl(host, 'http')).toBe(`https://${host}`);
  });

  it('uses no TLS for a loopback host', () => {
    expect(buildServerUrl('localhost:8101', 'ws')).toBe('ws://localhost:8101');
  });
});

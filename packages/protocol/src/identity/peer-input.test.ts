import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isValidAddress } from './address';
import { parsePeerInput } from './peer-input';

const ACCOUNT_ID = 'jy55zhpg7qy22nwncwakg5rkfi';
const ADDRESS = `${ACCOUNT_ID}@chat.example`;

it.each([
  ADDRESS,
  ADDRESS.toUpperCase(),
  `  ${ADDRESS}\n`,
  `${ACCOUNT_ID}\n@chat.example`,
  'jy55z hpg7q y22nw ncwak g5rkfi @ chat.example',
  'jy55z hpg7q y22nw ncwak g5rkfi@chat.example thanks',
  `${ADDRESS}:443`,
  `Write to me at ${ADDRESS}. See you!`,
  `(${ADDRESS})`,
  `<${ADDRESS}>, thanks`,
  `waxwing://contact/${ADDRESS}`,
  `My address is ${ADDRESS}\nwaxwing://contact/${ADDRESS}`,
  `waxwing://join/other.example?contact=${ADDRESS}`,
])('reads the address in %j', (text) => {
  expect(parsePeerInput(text)).toEqual({ kind: 'address', address: ADDRESS });
});

it.each(['jy55z', ' JY55Z ', '#jy55z', '@jy55z', 'Jy55z. '])(
  'reads %j as an alias on the own server',
  (text) => {
    expect(parsePeerInput(text)).toEqual({ kind: 'alias', alias: 'jy55z', host: null });
  },
);

it.each(['jy55z@chat.example', 'JY55Z @ Chat.Example', 'jy55z@https://chat.example/'])(
  'reads %j as an alias on another server',
  (text) => {
    expect(parsePeerInput(text)).toEqual({ kind: 'alias', alias: 'jy55z', host: 'chat.example' });
  },
);

it('reads the digits 0 and 1 in an alias as the letters o and l', () => {
  expect(parsePeerInput('jy01z')).toEqual({ kind: 'alias', alias: 'jyolz', host: null });
});

it('refuses text that holds two different addresses', () => {
  expect(parsePeerInput(`${ADDRESS} or ${ACCOUNT_ID}@other.example`)).toBeNull();
});

it.each([
  '',
  'jy55',
  'jy89z',
  ACCOUNT_ID,
  `a${ADDRESS}`,
  ADDRESS.slice(1),
  `${ACCOUNT_ID}@192.0.2.1`,
  'waxwing://join/chat.example',
])('refuses %j', (text) => {
  expect(parsePeerInput(text)).toBeNull();
});

it('returns only valid addresses, whatever surrounds an account id', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.domain());
  fc.assert(
    fc.property(text, text, (before, after) => {
      const input = parsePeerInput(`${before}${ACCOUNT_ID}@${after}`);
      expect(input?.kind !== 'address' || isValidAddress(input.address)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import { readScannedCode } from './read-scanned-code';

const ADDRESS = 'p3vnd6ty2hkqa7wm4xe5zbc3rs@relay.example.net';
const CONTACT_LINK = `waxwing://contact/${ADDRESS}`;
const INVITE_LINK = 'waxwing://join/chat.example.org?code=7KQ4-M2XD-9WTB';

test.each([
  ['invite', INVITE_LINK, INVITE_LINK],
  ['contact', CONTACT_LINK, ADDRESS],
  ['contact', `${INVITE_LINK}&contact=${ADDRESS}`, ADDRESS],
  ['verification', CONTACT_LINK, ADDRESS],
] as const)('the purpose %s accepts %s', (purpose, text, value) => {
  expect(readScannedCode(purpose, text)).toEqual({ value });
});

test.each([
  ['invite', CONTACT_LINK, 'expectedInvite'],
  ['invite', 'https://example.org', 'foreignCode'],
  ['contact', INVITE_LINK, 'expectedContact'],
  ['contact', 'hello@example.org', 'foreignCode'],
  ['verification', INVITE_LINK, 'expectedContact'],
] as const)('the purpose %s rejects %s', (purpose, text, rejection) => {
  expect(readScannedCode(purpose, text)).toEqual({ rejection });
});

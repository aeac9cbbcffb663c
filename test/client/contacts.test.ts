import { formatLink, formatShortAddress, getAlias } from '@waxwing/protocol';
import { expect, test } from 'vitest';

import { refuseWith } from '../stand-in';
import { corruptEnvelope, deliverEnvelopes } from './support/actions';
import { createScriptedChat, createTwoAccounts } from './support/chats';
import { countRows, getProfile } from './support/inspection';

test('an address, alias or link finds the same person however it is pasted', async () => {
  const { alice, bob } = await createTwoAccounts('home');
  const { address } = bob;
  const inputs = [
    address.toUpperCase(),
    `  ${address}\n`,
    `${address.slice(0, 13)} \n${address.slice(13)}`,
    `Write to me at ${address}. See you!`,
    formatLink({ kind: 'contact', address }),
    ` ${getAlias(address).toUpperCase()} `,
    formatShortAddress(address),
  ];

  for (const input of inputs) {
    expect(await alice.client.peers.lookUpPeer(input)).toMatchObject({ address, contact: null });
  }
  expect(await countRows(alice, 'contacts')).toBe(0);
});

test('a lookup and the chat that follows it use one prekey', async () => {
  const { env, alice, bob } = await createTwoAccounts('home');
  await alice.client.peers.lookUpPeer(bob.address);
  await alice.sendText(bob, 'Hi');

  expect(env.home.getAccount(bob.address).oneTimePrekeys).toHaveLength(99);
  expect(await bob.listBodies(alice)).toEqual(['Hi']);
});

test('a failed lookup names its cause', async () => {
  const { env, alice } = await createTwoAccounts('home');
  env.remote.state.federation = { mode: 'allowlist', domains: [] };
  alice.connection.intercept('GET /resolve/bbbbb', refuseWith('alias_ambiguous'));
  const accountId = 'a'.repeat(26);
  const codeByInput = {
    'hello there': 'invalid_address',
    [alice.address]: 'own_address',
    [getAlias(alice.address)]: 'own_address',
    aaaaa: 'not_found',
    bbbbb: 'alias_ambiguous',
    [`${accountId}@${env.home.host}`]: 'not_found',
    [`${accountId}@${env.remote.host}`]: 'federation_refused',
    [`${accountId}@absent.example.org`]: 'unreachable',
  };

  for (const [input, code] of Object.entries(codeByInput)) {
    await expect(alice.client.peers.lookUpPeer(input)).rejects.toMatchObject({ code });
  }
});

test('both phones show the same safety number', async () => {
  const { alice, bob } = await createTwoAccounts('home');
  const { safetyNumber } = await alice.client.peers.lookUpPeer(bob.address);
  await alice.sendText(bob, 'Hi');

  expect(safetyNumber).toMatch(/^\d{60}$/);
  expect((await getProfile(alice, bob)).safetyNumber).toBe(safetyNumber);
  expect((await getProfile(bob, alice)).safetyNumber).toBe(safetyNumber);
});

test('only the contact’s own code verifies it', async () => {
  const { alice, peer, contactId } = await createScriptedChat();
  const verifyCode = (text: string) => alice.client.contacts.verifyScannedCode(contactId, text);
  const formatCode = (address: string) => formatLink({ kind: 'contact', address });

  expect(await verifyCode('https://example.org')).toBe('not_a_contact_code');
  expect(await verifyCode(formatShortAddress(peer.address))).toBe('not_a_contact_code');
  expect(await verifyCode(formatCode(alice.address))).toBe('mismatch');
  expect((await getProfile(alice, peer)).isVerified).toBe(false);

  expect(await verifyCode(formatCode(peer.address))).toBe('match');
  expect((await getProfile(alice, peer)).isVerified).toBe(true);
});

test('a nickname overrides the received name until it is cleared', async () => {
  const { alice, peer, contactId } = await createScriptedChat();
  await alice.client.contacts.setNickname(contactId, ' Landlord ');
  await peer.sendText('Hi', { displayName: 'Renamed' });
  expect((await getProfile(alice, peer)).name).toBe('Landlord');

  await alice.client.contacts.setNickname(contactId, '');
  expect((await getProfile(alice, peer)).name).toBe('Renamed');
});

test('a nickname of more than 40 characters is refused', async () => {
  const { alice, contactId } = await createScriptedChat();
  const { contacts } = alice.client;

  await expect(contacts.setNickname(contactId, '🙂'.repeat(40))).resolves.toBeUndefined();
  await expect(contacts.setNickname(contactId, 'a'.repeat(41))).rejects.toMatchObject({
    code: 'text_too_long',
  });
});

test('a nickname is in no request and in no encrypted content', async () => {
  const { alice, peer, contactId } = await createScriptedChat();
  await alice.client.contacts.setNickname(contactId, 'Landlord');
  await peer.sendText('Hi');
  await alice.sendText(peer, 'Hi');
  await alice.client.contacts.reportContact(contactId, 'spam', '');

  const contents = peer.takeContents();
  expect(contents).toHaveLength(2);
  expect(JSON.stringify([contents, alice.connection.requests])).not.toContain('Landlord');
});

test.each([
  ['a direction override', 'Bob\u202egpj.exe', 'Bobgpj.exe'],
  ['line breaks and NUL', 'Bob\n\0 Smith', 'Bob Smith'],
  ['Arabic', 'ليلى', 'ليلى'],
  ['a joined emoji', '👩‍💻 Kim', '👩‍💻 Kim'],
  ['only zero-width characters', '\u200b\u200d\u2060', null],
  ['41 characters', 'a'.repeat(41), null],
  ['a number in place of text', 7, null],
])('a received name with %s is safe to show', async (_name, displayName, expectedName) => {
  const { alice, peer } = await createScriptedChat();
  await peer.sendText('Hi', { displayName });

  expect((await getProfile(alice, peer)).name).toBe(expectedName ?? getAlias(peer.address));
  expect(await alice.listBodies(peer)).toEqual(['Hello', 'Hi']);
});

test('a name changes only through an envelope that decrypts', async () => {
  const { env, alice, peer } = await createScriptedChat();
  const envelope = peer.createTextEnvelope('Hi', { displayName: 'Renamed' });
  await deliverEnvelopes(env.home, alice, [corruptEnvelope(envelope)]);

  expect((await getProfile(alice, peer)).name).toBe('Mallory');
});

test('a report goes to the contact’s server with its reason and note, and nothing else', async () => {
  const { env, alice, peer, contactId } = await createScriptedChat();
  await alice.client.contacts.reportContact(contactId, 'harassment', ' Daily threats ');

  const [request] = alice.connection.findRequests('POST /reports');
  expect(request).toMatchObject({ host: env.remote.host, response: { status: 204 } });
  expect(JSON.parse(request!.body)).toEqual({
    reportedAddress: peer.address,
    reason: 'harassment',
    note: 'Daily threats',
  });
});

test('a report note of more than 500 characters is refused before any request', async () => {
  const { alice, contactId } = await createScriptedChat();

  await expect(
    alice.client.contacts.reportContact(contactId, 'other', 'a'.repeat(501)),
  ).rejects.toMatchObject({ code: 'text_too_long' });
  expect(alice.connection.findRequests('POST /reports')).toEqual([]);
});

import { screen } from '@testing-library/react-native';

import { refuseWith } from '../../../../../test/stand-in';
import { enterText, pressControl, pressInModal } from '../../../test/interactions';
import { actAndSettle, createEnvironment, renderApp } from '../../../test/render-app';

const FIELD_LABEL = 'Address or alias';
const KEY_MATCHES = 'Key matches this address';

async function openNewChat() {
  const environment = createEnvironment();
  const alex = await environment.createPhone('Alex');
  const mara = await environment.createPhone('Mara', environment.remote);
  const app = await renderApp(alex, { route: { name: 'NewChat' } });
  const shortAddress = `${mara.address.slice(0, 5)}@relay.example.net`;
  return { environment, app, alex, mara, shortAddress };
}

async function findPeer(text: string) {
  await enterText(FIELD_LABEL, text);
  await pressControl('Find');
}

test('a link fills the field and names its host, which gets no request', async () => {
  const { app, alex, mara } = await openNewChat();

  await app.openRoute({ name: 'NewChat', params: { input: mara.address } });

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(mara.address);
  expect(screen.getByText(/on relay\.example\.net/)).toBeOnTheScreen();
  expect(alex.connection.listContactedHosts()).not.toContain('relay.example.net');
});

test('an alias shows the full address, with a note that it is only a shortcut', async () => {
  const { mara, shortAddress } = await openNewChat();

  await findPeer(shortAddress);

  expect(screen.getByText(mara.address.slice(0, 26))).toBeOnTheScreen();
  expect(screen.getByText(/An alias is only a shortcut/)).toBeOnTheScreen();
});

test('Open chat replaces the screen with the conversation', async () => {
  const { mara } = await openNewChat();
  await findPeer(`Write to me at ${mara.address.toUpperCase()}, thanks`);

  await pressControl('Open chat');
  await screen.findByLabelText('Message');
  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('Open chat returns to a conversation that is open already, not to a second copy', async () => {
  const { alice, bob } = await createEnvironment().createChat();
  const contactId = await alice.getContactId(bob);
  const { platform } = await renderApp(alice, {
    route: { name: 'Conversation', params: { contactId } },
  });
  await actAndSettle(() => platform.links.openAppLink(`waxwing://contact/${bob.address}`));
  await pressControl('Find');

  await pressControl('Open chat');
  await screen.findByLabelText('Message');
  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('Back asks before it discards a typed address', async () => {
  const { mara } = await openNewChat();
  await enterText(FIELD_LABEL, mara.address);

  await pressControl('Back');
  await pressInModal('Keep editing');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(mara.address);
});

test('Back asks nothing about an address that a link filled in', async () => {
  const { app, mara } = await openNewChat();
  await app.openRoute({ name: 'NewChat', params: { input: mara.address } });

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('editing the field removes the result', async () => {
  const { mara } = await openNewChat();
  await findPeer(mara.address);
  await screen.findByText(KEY_MATCHES);

  await enterText(FIELD_LABEL, 'abcde');

  expect(screen.queryByText(KEY_MATCHES)).not.toBeOnTheScreen();
});

test.each([
  ['not_found', undefined, /Not found on relay\.example\.net/],
  ['alias_ambiguous', undefined, /Ask for their full address/],
  ['federation_refused', 'recipient', /relay\.example\.net doesn’t accept messages/],
  ['federation_refused', 'sender', /your server doesn’t allow contact/],
] as const)('explains the refusal %s (refusedBy: %s)', async (code, refusedBy, expected) => {
  const { alex, shortAddress } = await openNewChat();
  alex.connection.intercept(/resolve/, refuseWith(code, { refusedBy }));

  await findPeer(shortAddress);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('names the host that cannot be reached', async () => {
  const { environment, mara } = await openNewChat();
  environment.remote.stop();

  await findPeer(mara.address);

  expect(screen.getByText(/Can’t reach relay\.example\.net/)).toBeOnTheScreen();
});

test('refuses the own address', async () => {
  const { alex } = await openNewChat();

  await findPeer(alex.address);

  expect(screen.getByText(/That’s your own address/)).toBeOnTheScreen();
});

test.each([
  ['waxwing://join/relay.example.net', /an invite to a server, not a person/],
  ['waxwing://contact/p3vnd6ty', /link is incomplete or damaged/],
  ['k7m9q', /never has an 8 or a 9/],
  ['p3vnd6ty2hkqa7wm4xe5zbc3rs', /server is missing/],
  ['p3vnd@relay example', /after the @ should be a server/],
  ['p3vnd6ty2hkqa@relay.example.net', /before the @ is cut off/],
  ['Mara Lindqvist', /can’t be found by name/],
  ['', /^Enter one full address/],
])('names the mistake in "%s"', async (text, expected) => {
  await openNewChat();

  await findPeer(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offers Unblock for a blocked address, and then finds it', async () => {
  const { alice, bob } = await createEnvironment().createChat();
  await alice.client.blocks.blockContact(await alice.getContactId(bob));
  await renderApp(alice, { route: { name: 'NewChat' } });
  await findPeer(bob.address);

  await pressControl('Unblock');

  expect(await screen.findByText(KEY_MATCHES)).toBeOnTheScreen();
});

test('a key that is substituted between the lookup and Open chat withdraws the match', async () => {
  const { environment, alex, shortAddress } = await openNewChat();
  await findPeer(shortAddress);
  const { faults } = environment.remote;
  faults.substitutedIdentityKey = environment.home.state.accounts[alex.address]?.identityKey;

  await pressControl('Open chat');
  await screen.findByRole('heading', { name: 'Identity key does not match address.' });
  await pressControl('Back');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(shortAddress);
  expect(screen.queryByText(KEY_MATCHES)).not.toBeOnTheScreen();
});

test('Check again opens the chat once the server gives the matching key', async () => {
  const { environment, alex, mara } = await openNewChat();
  const { faults } = environment.remote;
  faults.substitutedIdentityKey = environment.home.state.accounts[alex.address]?.identityKey;
  await findPeer(mara.address);
  faults.substitutedIdentityKey = undefined;

  await pressControl('Check again');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

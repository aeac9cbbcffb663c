import { screen } from '@testing-library/react-native';

import { enterText, pressControl, pressInModal } from '../../../test/interactions';
import { createEnvironment, renderApp } from '../../../test/render-app';

async function openProfile() {
  const { alice, bob } = await createEnvironment().createChat();
  await bob.sendText(alice, 'See you at eight');
  const contactId = await alice.getContactId(bob);
  const app = await renderApp(alice, { route: { name: 'Conversation', params: { contactId } } });
  await app.openRoute({ name: 'Profile', params: { contactId } });
  return { app, alice, bob, readProfile: () => alice.client.contacts.getProfile(contactId) };
}

describe('nickname', () => {
  test('is saved as it is typed, and shown above the received name', async () => {
    const { readProfile } = await openProfile();

    await enterText('Nickname', 'Uncle Bob');

    expect(await readProfile()).toMatchObject({ nickname: 'Uncle Bob' });
    expect(screen.getByRole('heading', { name: /Uncle Bob/ })).toBeOnTheScreen();
    expect(screen.getByText(/Calls themself “.Bob.”/)).toBeOnTheScreen();
  });

  test('is cleared by empty text', async () => {
    const { readProfile } = await openProfile();
    await enterText('Nickname', 'Uncle Bob');

    await enterText('Nickname', '');

    expect(await readProfile()).toMatchObject({ nickname: null, name: 'Bob' });
  });

  test('over 40 characters is refused, and leaving then asks first', async () => {
    await openProfile();

    await enterText('Nickname', 'x'.repeat(41));
    expect(screen.getByText(/40 characters at most/)).toBeOnTheScreen();
    await pressControl('Back');
    await pressInModal('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('x'.repeat(41));
  });
});

test('copies the full address', async () => {
  const { app, bob } = await openProfile();

  await pressControl('Copy address');

  expect(app.platform.clipboard.text).toBe(bob.address);
});

test('copies an alias on another server together with its host', async () => {
  const { app, bob } = await openProfile();

  await pressControl('Copy alias');

  expect(app.platform.clipboard.text).toBe(`${bob.address.slice(0, 5)}@relay.example.net`);
});

test('Mark as verified is stored', async () => {
  const { readProfile } = await openProfile();

  await pressControl('Mark as verified');

  expect(await readProfile()).toMatchObject({ isVerified: true });
});

test('Delete chat deletes the messages and returns to the chat list', async () => {
  const { alice, bob } = await openProfile();

  await pressControl('Delete chat');
  await pressInModal('Delete chat');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  expect(await alice.listBodies(bob)).toEqual([]);
});

test('blocking an opened request returns to the list of requests', async () => {
  const environment = createEnvironment();
  const alex = await environment.createPhone('Alex');
  await (await environment.createPhone('Prize Desk')).sendText(alex, 'You have won');
  await renderApp(alex, { route: { name: 'Requests' } });
  await pressControl(/^Request from/);
  await pressControl(/Open profile/);

  await pressControl('Block', 'switch');
  await pressInModal('Block');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

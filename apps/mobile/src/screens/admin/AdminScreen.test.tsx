import { screen } from '@testing-library/react-native';

import { refuseWith } from '../../../../../test/stand-in';
import { createStaffChat, renderAdminTab } from '../../../test/admin';
import { pressControl } from '../../../test/interactions';

test('an admin changes who can join', async () => {
  const { server, alice } = await createStaffChat();
  await renderAdminTab(alice, 'Registration');

  await pressControl(/^Closed/, 'radio');

  expect(await screen.findByText('Registration is closed')).toBeOnTheScreen();
  expect(server.state.registrationPolicy).toBe('closed');
});

test('a failed change shows its cause and the saved policy', async () => {
  const { alice } = await createStaffChat();
  await renderAdminTab(alice, 'Registration');
  alice.connection.intercept('PUT /admin/policy', refuseWith('unavailable'));

  await pressControl(/^Closed/, 'radio');

  expect(await screen.findByText(/is unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Open to all/ })).toBeChecked();
});

test('a policy that could not be read again after a change is marked as out of date', async () => {
  const { alice } = await createStaffChat();
  await renderAdminTab(alice, 'Registration');
  alice.connection.intercept('GET /admin/policy', refuseWith('unavailable'));

  await pressControl(/^Closed/, 'radio');

  expect(await screen.findByText(/^This may be out of date/)).toBeOnTheScreen();
});

test.each(['Registration', 'Federation'])('%s is read-only for a moderator', async (tab) => {
  const { alice } = await createStaffChat('moderator');
  await renderAdminTab(alice, tab);

  expect(await screen.findByText('Only an admin can change this.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
});

test('a 403 refreshes the role and returns to the chat list with a message', async () => {
  const { server, alice } = await createStaffChat();
  await renderAdminTab(alice, 'Invites');
  // Unlike `updateAccount`, this sends no socket event.
  server.getAccount(alice.address).role = 'member';

  await pressControl('Users', 'tab');

  expect(await screen.findByText(/You no longer have the admin tools/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  expect(await alice.client.account.getProfile()).toMatchObject({ role: 'member' });
});

test('a list that failed offline loads when the connection returns', async () => {
  const { alice } = await createStaffChat();
  const app = await renderAdminTab(alice, 'Invites');
  await app.setOnline(false);
  await pressControl('Users', 'tab');
  await screen.findByText('Couldn’t load the users');

  await app.setOnline(true);

  expect(await screen.findByRole('button', { name: /Bob/ })).toBeOnTheScreen();
});

import { fireEvent, screen, within } from '@testing-library/react-native';

import { createHold, refuseWith } from '../../../../../../test/stand-in';
import { createStaffChat, renderAdminTab } from '../../../../test/admin';
import { dismissSheet, enterText, pressControl, pressInModal } from '../../../../test/interactions';
import { actAndSettle } from '../../../../test/render-app';

async function openInviteForm() {
  const { alice } = await createStaffChat('moderator');
  const app = await renderAdminTab(alice, 'Invites');
  await pressControl('Create invite');
  const sheet = within(await screen.findByTestId('modal'));
  return { alice, app, submitButton: sheet.getByRole('button', { name: 'Create invite' }) };
}

test('a new invite that adds its creator is shared with the address in its link', async () => {
  const { alice, app, submitButton } = await openInviteForm();
  await pressControl(/^Add me as a contact/, 'switch');
  await actAndSettle(() => fireEvent.press(submitButton));
  await screen.findByLabelText('QR code of this invite');

  await pressInModal('Share invite');

  const link = `waxwing://join/chat.example.org?code=7KQ4-M2XD-9WTB&contact=${alice.address}`;
  expect(app.platform.sharing.sharedTexts).toEqual([expect.stringContaining(link)]);
});

test('a double tap creates one invite', async () => {
  const { alice, submitButton } = await openInviteForm();

  await actAndSettle(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  await screen.findByLabelText('QR code of this invite');
  expect(alice.connection.findRequests('POST /admin/invites')).toHaveLength(1);
});

test('a failed creation keeps the form and its values', async () => {
  const { alice, submitButton } = await openInviteForm();
  alice.connection.intercept('POST /admin/invites', refuseWith('rate_limited'));
  await enterText('Maximum uses', '25');

  await actAndSettle(() => fireEvent.press(submitButton));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Maximum uses')).toHaveDisplayValue('25');
});

test('the QR code of an invite created behind another screen opens on returning', async () => {
  const { alice, submitButton } = await openInviteForm();
  const hold = createHold('response');
  alice.connection.intercept('POST /admin/invites', hold.interceptor);
  await actAndSettle(() => fireEvent.press(submitButton));
  await dismissSheet();
  await pressControl(/^Reports/);

  await actAndSettle(hold.release);
  expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
  await pressControl('Back');

  expect(await screen.findByLabelText('QR code of this invite')).toBeOnTheScreen();
});

test('Revoke asks first, then marks the invite', async () => {
  const { alice } = await createStaffChat();
  await alice.client.admin.invites.createInvite({ kind: 'server', maxUses: 5 });
  await renderAdminTab(alice, 'Invites');

  await pressControl(/^More options/);
  await pressInModal('Revoke');
  expect(alice.connection.findRequests(/revoke/)).toEqual([]);
  await pressInModal('Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('another creator’s invite can be revoked, but not shared', async () => {
  const { server, alice, bob } = await createStaffChat('moderator');
  server.updateAccount(bob.address, { role: 'admin' });
  await bob.client.admin.invites.createInvite({ kind: 'server', maxUses: 5 });
  await renderAdminTab(alice, 'Invites');
  await screen.findByText(/only \w{5} can share it$/);
  expect(screen.queryByRole('button', { name: /^Show QR code/ })).toBeNull();

  await pressControl('More options for 7KQ4-••••-••••');

  expect(await screen.findByRole('button', { name: 'Revoke' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Share invite|Copy link)$/)).toBeNull();
});

test('says that invites do not work while registration is closed', async () => {
  const { server, alice } = await createStaffChat();
  server.state.registrationPolicy = 'closed';

  await renderAdminTab(alice, 'Invites');

  expect(await screen.findByText(/invites don’t work for now/)).toBeOnTheScreen();
});

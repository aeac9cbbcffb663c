import { fireEvent, screen } from '@testing-library/react-native';

import { refuseWith } from '../../../../../../test/stand-in';
import { createStaffChat, renderAdminTab } from '../../../../test/admin';
import { pressControl, pressInModal } from '../../../../test/interactions';
import { actAndSettle } from '../../../../test/render-app';

async function stepDown(role: RegExp) {
  await pressControl(/You/);
  await pressControl(role, 'radio');
  await screen.findByText('Step down as admin?');
  await pressInModal('Step down');
}

test('an admin who steps down to moderator keeps the tools as read-only', async () => {
  const { alice } = await createStaffChat();
  await renderAdminTab(alice, 'Users');

  await stepDown(/^Moderator/);
  await pressControl('Registration', 'tab');

  expect(await screen.findByText('Only an admin can change this.')).toBeOnTheScreen();
});

test('pulling the list down shows a user who has joined since', async () => {
  const { environment, alice } = await createStaffChat();
  await renderAdminTab(alice, 'Users');
  const row = await screen.findByRole('button', { name: /Bob/ });
  const { address } = await actAndSettle(() => environment.createPhone('Carol'));

  await actAndSettle(() => fireEvent(row, 'refresh'));

  expect(await screen.findByText(address.slice(0, 5))).toBeOnTheScreen();
});

test('the last admin is told to appoint another first', async () => {
  const { alice } = await createStaffChat();
  await renderAdminTab(alice, 'Users');
  alice.connection.intercept(/\/role$/, refuseWith('last_admin'));

  await stepDown(/^Member/);

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});

test('a moderator can suspend a member, but cannot change the role', async () => {
  const { alice } = await createStaffChat('moderator');
  await renderAdminTab(alice, 'Users');

  await pressControl(/Bob/);

  expect(await screen.findByRole('button', { name: 'Suspend' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('a moderator cannot suspend an admin', async () => {
  const { server, alice, bob } = await createStaffChat('moderator');
  server.updateAccount(bob.address, { role: 'admin' });
  await renderAdminTab(alice, 'Users');

  await pressControl(/Bob/);

  expect(await screen.findByText(/^Only an admin can/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Suspend' })).not.toBeOnTheScreen();
});

import { getAlias } from '@waxwing/protocol';

import type { OnlinePhone } from '../../dev/node/online-phone';
import { openAdminTab, selectTab } from '../e2e/support/admin-page';
import { closeModal, pressButton, pressInDialog } from '../e2e/support/controls';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests, refuseNextRequest } from './support/network-faults';

const LONGEST_NOTE = 'Keeps writing after I asked them to stop, also at night. '.repeat(8);

async function sendReport(
  reporter: OnlinePhone,
  reported: OnlinePhone,
  reason: 'spam' | 'harassment' | 'other',
  note = '',
) {
  await reporter.addMutualContact(reported);
  await reporter.client.contacts.reportContact(await reporter.getContactId(reported), reason, note);
}

test('reports and users, as an admin', async ({ createPeer, openPhone, servers, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const noor = await createPeer('Noor Haddad', { server, role: 'moderator' });
  const idris = await createPeer('Idris', { server: servers.remote });
  await alex.addMutualContact(noor);
  await noor.sendText(alex, 'Hello');
  await alex.waitForMessage(noor, 'Hello');
  await sendReport(idris, await createPeer('Coin Tips', { server }), 'harassment', LONGEST_NOTE);
  const prizeDesk = await createPeer('Prize Desk', { server });
  await sendReport(noor, prizeDesk, 'spam', 'Asked for my card details.');
  const page = await openPhone({ from: alex });

  await openAdminTab(page, 'Users');
  await pressButton(page, /^Reports/);
  await selectTab(page, 'Handled');
  await captureText(page, 'reports-handled-empty', 'Nothing handled yet');
  await selectTab(page, 'Open');
  await captureText(page, 'reports', 'Asked for my card');
  await pressButton(page, /^Suspend/);
  await captureScreen(page, 'report-suspend');
  const endHold = await holdRequests(page, '**/admin/reports/**');
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await captureScreen(page, 'report-suspending');
  await endHold('continue');
  await captureToast(page, 'report-suspended', 'Account suspended');
  await pressButton(page, /^Dismiss: Harassment/);
  await captureToast(page, 'report-dismissed', 'Report dismissed');
  await captureText(page, 'reports-empty', 'No open reports');
  await selectTab(page, 'Handled');
  await captureText(page, 'reports-handled', 'Led to suspension');
  await captureText(page, 'reports-dismissed', /^Dismissed$/);
  await pressButton(page, 'Back');

  await captureText(page, 'users', 'Suspended');
  await pressButton(page, /Suspended/);
  await captureText(page, 'user-suspended', 'Restore');
  await pressInDialog(page, 'Restore');
  await captureToast(page, 'user-restored', 'Account restored');
  await pressButton(page, /Noor Haddad/);
  await captureScreen(page, 'user');
  await page.getByRole('radio', { name: /^Admin/ }).click();
  await captureText(page, 'user-role', /an admin\?$/);
  await closeModal(page);
  await pressButton(page, /Noor Haddad/);
  await pressInDialog(page, 'Suspend');
  await captureText(page, 'user-suspend', /^Suspend .*\?$/);
  await closeModal(page);
  await pressButton(page, /You/);
  await captureText(page, 'user-self', /^You can’t suspend yourself/);
  await page.getByRole('radio', { name: /^Member/ }).click();
  await captureText(page, 'step-down', 'Step down as admin?');
  await pressInDialog(page, 'Step down');
  await captureToast(page, 'step-down-refused', /^A server needs an admin/);
  await page.getByRole('searchbox').fill('00000');
  await captureText(page, 'users-no-match', 'No user matches');
});

test('reports and users, as a moderator', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const noor = await createPeer('Noor', { server, role: 'moderator' });
  await sendReport(noor, alex, 'other');
  await createPeer('Mara', { server });
  const page = await openPhone({ from: noor });

  await openAdminTab(page, 'Users');
  await pressButton(page, /Member/);
  await captureText(page, 'user-as-moderator', 'Only an admin can change a role.');
  await pressInDialog(page, 'Suspend');
  await refuseNextRequest(page, '**/suspension', 'role_required');
  await pressInDialog(page, 'Suspend');
  await captureToast(page, 'role-required', /^Your role on this server/);
  await pressButton(page, /Admin · Joined/);
  await captureText(page, 'admin-as-moderator', /^Only an admin can change a role, or/);
  await closeModal(page);
  await pressButton(page, /^Reports/);
  await captureText(page, 'report-about-admin', /^Only an admin can suspend/);
  const prizeDesk = await createPeer('Prize Desk', { server });
  await sendReport(alex, prizeDesk, 'spam');
  await page.getByText('Spam', { exact: true }).waitFor();
  await prizeDesk.manager.deleteServerAccount(prizeDesk.client.id);
  await selectTab(page, 'Handled');
  await selectTab(page, 'Open');
  await captureText(page, 'report-about-deleted-account', 'Deleted their account');
  await pressButton(page, /^Suspend: Spam/);
  await captureText(page, 'suspend-deleted-account', /^They deleted their account/);
  await closeModal(page);
  await alex.client.admin.moderation.setUserRole(noor.address, 'member');
  await captureToast(page, 'access-ended', /^You no longer have the admin tools/);
});

test('changes of role', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const noor = await createPeer('Noor', { server, role: 'admin' });
  const page = await openPhone({ from: alex });
  await openAdminTab(page, 'Users');

  for (const [name, user, role, text] of [
    ['user-to-member', getAlias(noor.address), /^Member/, /a member\?$/],
    ['step-down-to-moderator', 'You', /^Moderator/, 'Step down as admin?'],
  ] as const) {
    await pressButton(page, new RegExp(user));
    await page.getByRole('radio', { name: role }).click();
    await captureText(page, name, text);
    await closeModal(page);
  }
  await pressButton(page, new RegExp(getAlias(noor.address)));
  await page.getByRole('radio', { name: /^Moderator/ }).click();
  await captureText(page, 'user-to-moderator', /a moderator\?$/);
  await pressInDialog(page, 'Change role');
  await captureToast(page, 'role-changed', 'Role changed');
});

import { queryDatabase } from '../../dev/servers/postgres';
import { openAdminTab, selectTab } from '../e2e/support/admin-page';
import { pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings } from '../e2e/support/device';
import { createInvite, test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests, refuseNextRequest } from './support/network-faults';

const WEEK_SECONDS = 7 * 24 * 60 * 60;

test('invites and registration', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street', registrationPolicy: 'invite_only' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const { invites } = alex.client.admin;
  const mara = await createPeer('Mara');
  for (const [maxUses, uses, kind] of [
    [5, 2, 'server'],
    [1, 1, 'server'],
    [1, 0, 'contact'],
    [10, 3, 'server'],
  ] as const) {
    const invite = await invites.createInvite({ kind, maxUses, expiresInSeconds: WEEK_SECONDS });
    for (let index = 0; index < uses; index += 1) {
      await mara.createAccount({ host: server.host, displayName: 'Mara', inviteCode: invite.code });
    }
    if (maxUses === 5) await invites.revokeInvite(invite.id);
  }
  const page = await openPhone({ from: alex });

  await openAdminTab(page, 'Invites');
  await captureText(page, 'invites', '3 of 10 used');
  await pressButton(page, /^More options/);
  await captureScreen(page, 'invite-menu');
  await pressInDialog(page, 'Revoke');
  await captureText(page, 'invite-revoke', 'Revoke this invite?');
  await pressInDialog(page, 'Revoke');
  await captureToast(page, 'invite-revoked', 'Invite revoked');

  await pressButton(page, 'Create invite');
  await captureScreen(page, 'invite-form');
  const submitButton = page.getByRole('dialog').getByRole('button', { name: 'Create invite' });
  await page.getByLabel('Maximum uses').fill('0');
  await submitButton.click();
  await captureText(page, 'invite-form-invalid', /^Enter a whole number/);
  await page.getByLabel('Maximum uses').fill('100000');
  await page.getByRole('switch').click();
  await refuseNextRequest(page, '**/admin/invites', 'rate_limited');
  await submitButton.click();
  await captureText(page, 'invite-form-refused', /^Too many attempts/);
  await pressInDialog(page, 'Create invite');
  await captureText(page, 'invite-qr', /^Invite to/);
  await pressInDialog(page, 'Copy link');
  await captureToast(page, 'invite-copied', 'Invite link copied');

  await selectTab(page, 'Registration');
  await captureText(page, 'registration', 'Who can join');
  await page.getByRole('radio', { name: /^Open/ }).click();
  await captureToast(page, 'registration-saved-open', 'Anyone can join now');
  await page.getByRole('radio', { name: /^Invite only/ }).click();
  await captureToast(page, 'registration-saved-invite-only', 'Joining now needs an invite');
  const endHold = await holdRequests(page, '**/admin/policy');
  await page.getByRole('radio', { name: /^Closed/ }).click();
  await captureScreen(page, 'registration-saving');
  await endHold('continue');
  await captureToast(page, 'registration-saved-closed', 'Registration is closed');
  await changeSettings(page, { isInAirplaneMode: true });
  await page.getByRole('radio', { name: /^Open/ }).click();
  await captureToast(page, 'registration-offline', /^Can’t reach/);
  await page.route('**/admin/policy', (route) => route.abort());
  await changeSettings(page, { isInAirplaneMode: false });
  await captureText(page, 'registration-out-of-date', /^This may be out of date/);
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await selectTab(page, 'Invites');
  await captureText(page, 'invites-closed', /invites don’t work for now/);
});

test('invites of another admin', async ({ createPeer, openPhoneWithAccount, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const { invites } = (await createPeer('Noor', { server, role: 'admin' })).client.admin;
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });
  const terms = { kind: 'server', maxUses: 5, expiresInSeconds: WEEK_SECONDS } as const;
  const { id } = await invites.createInvite(terms);
  await queryDatabase(server.databaseUrl, 'UPDATE invite SET expires_at = now() WHERE id = $1', [
    id,
  ]);
  await invites.createInvite(terms);

  await openAdminTab(page, 'Invites');
  await captureText(page, 'invites-of-other-admin', /^Expired$/);
});

test('invites and registration, as a moderator', async ({ openPhoneWithAccount, startServer }) => {
  const server = await startServer({ name: 'Harbour Street Allotment and Gardening Society' });
  const { page } = await openPhoneWithAccount('Noor', { server, role: 'moderator' });

  await openAdminTab(page, 'Invites');
  await captureText(page, 'invites-empty', 'No invites yet');
  await selectTab(page, 'Registration');
  await captureText(page, 'registration-read-only', 'Who can join');
  await createInvite(server, 'member');
  await selectTab(page, 'Invites');
  await captureText(page, 'invite-of-operator', /operator can share it/);
});

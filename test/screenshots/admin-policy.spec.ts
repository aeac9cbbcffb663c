import { openAdminTab, selectTab } from '../e2e/support/admin-page';
import { closeModal, pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings } from '../e2e/support/device';
import { createInvite, test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests, refuseNextRequest } from './support/network-faults';

const WEEK_SECONDS = 7 * 24 * 60 * 60;
const LONG_HOST = 'messages.international-prize-notification-desk.example.com:8443';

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
  await closeModal(page);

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
  const endHold = await holdRequests(page, '**/admin/policy');
  await page.getByRole('radio', { name: /^Closed/ }).click();
  await captureScreen(page, 'registration-saving');
  await endHold('continue');
  await captureToast(page, 'registration-saved', 'Registration is closed.');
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

test('federation', async ({ openPhoneWithAccount, servers, startServer }) => {
  const server = await startServer({ name: 'Harbour Street Allotment and Gardening Society' });
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });

  await openAdminTab(page, 'Invites');
  await captureText(page, 'invites-empty', 'No invites yet');
  await selectTab(page, 'Federation');
  await captureText(page, 'federation-open', 'Other servers');
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(servers.remote.host);
  await pressButton(page, 'Test');
  await captureText(page, 'federation-test-passed', /^It works/);
  await closeModal(page);

  await page.getByRole('radio', { name: /^Allowlist/ }).click();
  await pressInDialog(page, 'Switch to allowlist');
  await captureText(page, 'federation-empty', 'The list is empty');
  await pressButton(page, 'Allow servers');
  const field = page.getByLabel('Servers to allow');
  await field.fill('relay.example.net, talk example');
  await pressButton(page, 'Add to the list');
  await captureText(page, 'federation-invalid', 'isn’t a server address');
  await field.fill(`https://relay.example.net/ talk.example.com ${LONG_HOST}`);
  await pressInDialog(page, 'Add to the list');
  await captureText(page, 'federation', LONG_HOST);
  await pressButton(page, `Remove ${LONG_HOST}`);
  await captureScreen(page, 'federation-remove');
  await closeModal(page);
  await page.getByRole('radio', { name: /^Open/ }).click();
  await captureText(page, 'federation-switch-to-open', 'This deletes your');
  await closeModal(page);
  await page.getByRole('radio', { name: /^Blocklist/ }).click();
  await captureText(page, 'federation-switch-to-blocklist', 'This deletes your');
  await page.getByLabel('Servers to block').fill(server.host);
  await captureText(page, 'federation-own-host', /is this server/);
  await closeModal(page);
  await pressButton(page, 'Back');
  await captureText(page, 'federation-discard', /^Discard .*\?$/);
  await pressInDialog(page, 'Keep editing');
  await pressButton(page, 'Test a server');
  await pressButton(page, 'Test');
  await captureText(page, 'federation-test-refused', 'Your server refuses');

  const moderator = await openPhoneWithAccount('Noor', { server, role: 'moderator' });
  await openAdminTab(moderator.page, 'Federation');
  await captureText(moderator.page, 'federation-read-only', 'Only an admin');
  await selectTab(moderator.page, 'Registration');
  await captureText(moderator.page, 'registration-read-only', 'Who can join');
  await createInvite(server, 'member');
  await selectTab(moderator.page, 'Invites');
  await captureText(moderator.page, 'invite-of-operator', /operator can share it/);
});

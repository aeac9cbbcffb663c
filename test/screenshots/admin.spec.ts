import type { Page } from '@playwright/test';

import { openAdminTab, selectTab } from '../e2e/support/admin-page';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';
import { pressButton, pressInDialog } from './support/contact-steps';

const WEEK_SECONDS = 7 * 24 * 60 * 60;
const LONG_HOST = 'messages.international-prize-notification-desk.example.com:8443';

async function closeModal(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('registration and invites', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer({ name: 'Harbour Street', registrationPolicy: 'invite_only' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const { invites } = alex.client.admin;
  const newcomer = await createPeer('Mara');
  for (const [maxUses, uses, kind] of [
    [5, 2, 'server'],
    [1, 1, 'server'],
    [1, 0, 'contact'],
    [10, 3, 'server'],
  ] as const) {
    const { code } = await invites.createInvite({ kind, maxUses, expiresInSeconds: WEEK_SECONDS });
    for (let index = 0; index < uses; index += 1) {
      await newcomer.createAccount({ host: server.host, displayName: 'Mara', inviteCode: code });
    }
    if (maxUses === 5) await invites.revokeInvite((await invites.listInvites()).items[0].id);
  }
  const page = await openPhone({ from: alex });

  await openAdminTab(page, 'Invites');
  await captureWithText(page, '3 of 10 used', 'invites');
  await pressButton(page, /^More options/);
  await captureScreen(page, 'invite-menu');
  await pressInDialog(page, 'Revoke');
  await captureWithText(page, 'Revoke this invite?', 'invite-revoke');
  await closeModal(page);
  await pressButton(page, 'Create invite');
  await captureScreen(page, 'invite-form');
  await pressInDialog(page, 'Create invite');
  await captureWithText(page, 'Share invite', 'invite-qr');
  await closeModal(page);

  await selectTab(page, 'Registration');
  await captureWithText(page, 'Who can join', 'registration');
  await page.evaluate(() => window.phone.changeSettings({ isInAirplaneMode: true }));
  await selectTab(page, 'Users');
  await captureWithText(page, 'Couldn’t load the users', 'offline');
});

test('users and reports', async ({ createPeer, openPhone, servers, startServer }) => {
  const server = await startServer({ name: 'Harbour Street' });
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const noor = await createPeer('Noor Haddad', { server, role: 'moderator' });
  const coinTips = await createPeer('Coin Tips', { server });
  const prizeDesk = await createPeer('Prize Desk', { server });
  const idris = await createPeer('Idris', { server: servers.remote });
  await alex.addMutualContact(noor);
  await noor.sendText(alex, 'Hello');
  await alex.waitForMessage(noor, 'Hello');
  for (const [reporter, reported, reason, note] of [
    [idris, coinTips, 'harassment', 'Keeps writing after I asked them to stop. '.repeat(11)],
    [noor, prizeDesk, 'spam', 'Asked for my card details.'],
  ] as const) {
    await reporter.addMutualContact(reported);
    const contactId = await reporter.getContactId(reported);
    await reporter.client.contacts.reportContact(contactId, reason, note);
  }
  const page = await openPhone({ from: alex });

  await openAdminTab(page, 'Invites');
  await captureWithText(page, 'No invites yet', 'invites-empty');
  await pressButton(page, /^Reports/);
  await captureWithText(page, 'Asked for my card', 'reports');
  await pressButton(page, /^Suspend/);
  await captureScreen(page, 'report-suspend');
  await pressInDialog(page, 'Suspend');
  await pressButton(page, /^Dismiss: Harassment/);
  await captureWithText(page, 'No open reports', 'reports-empty');
  await selectTab(page, 'Handled');
  await captureWithText(page, 'Led to suspension', 'reports-handled');
  await pressButton(page, 'Back');

  await selectTab(page, 'Users');
  await captureWithText(page, 'Noor Haddad', 'users');
  await pressButton(page, /Noor Haddad/);
  await captureScreen(page, 'user');
  await closeModal(page);
  await pressButton(page, /You/);
  await page.getByRole('radio', { name: /^Member/ }).click();
  await captureWithText(page, 'Step down as admin?', 'step-down');
  await closeModal(page);
  await page.getByRole('searchbox').fill('00000');
  await captureWithText(page, 'No user matches', 'users-no-match');
});

test('federation', async ({ openPhoneWithAccount, servers, startServer }) => {
  const server = await startServer({ name: 'Harbour Street Allotment and Gardening Society' });
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });

  await openAdminTab(page, 'Federation');
  await page.getByRole('radio', { name: /^Allowlist/ }).click();
  await pressInDialog(page, 'Switch to allowlist');
  await captureWithText(page, 'The list is empty', 'federation-empty');
  await pressButton(page, 'Allow servers');
  const field = page.getByLabel('Servers to allow');
  await field.fill('relay.example.net, talk example');
  await pressButton(page, 'Add to the list');
  await captureWithText(page, 'isn’t a server address', 'federation-invalid');
  await field.fill(`https://relay.example.net/ talk.example.com ${LONG_HOST}`);
  await pressInDialog(page, 'Add to the list');
  await page.getByText('Federation rules saved').waitFor({ state: 'hidden' });
  await captureWithText(page, LONG_HOST, 'federation');
  await page.getByRole('radio', { name: /^Blocklist/ }).click();
  await captureWithText(page, 'This deletes your allowlist', 'federation-switch');
  await closeModal(page);
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(servers.remote.host);
  await pressButton(page, 'Test');
  await captureWithText(page, 'Your server refuses', 'federation-test');

  const moderator = await openPhoneWithAccount('Noor', { server, role: 'moderator' });
  await openAdminTab(moderator.page, 'Federation');
  await captureWithText(moderator.page, LONG_HOST, 'federation-read-only');
});

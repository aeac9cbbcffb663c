import type { Page } from '@playwright/test';
import { getAlias } from '@waxwing/protocol';

import type { OnlinePhone } from '../../dev/node/online-phone';
import { EMPTY_CHAT_LIST, submitConnectForm } from './support/account-page';
import { openAdminTab, selectTab } from './support/admin-page';
import { closeModal, pressButton, pressInDialog } from './support/controls';
import { openChat, sendMessage } from './support/conversation-page';
import { setForeground } from './support/device';
import { expect, test } from './support/fixtures';

async function openUser(page: Page, address: string) {
  await page.getByRole('searchbox').fill(address);
  await pressButton(page, new RegExp(getAlias(address)));
}

async function changeRole(page: Page, address: string, role: string) {
  await openUser(page, address);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await pressInDialog(page, 'Change role');
}

async function reportAsSpam(reporter: OnlinePhone, reported: OnlinePhone) {
  await reported.sendText(reporter, 'You have won');
  await reporter.waitForMessage(reported, 'You have won');
  await reporter.client.contacts.reportContact(await reporter.getContactId(reported), 'spam', '');
}

async function switchMode(page: Page, mode: 'allowlist' | 'blocklist', domains: string) {
  await page.getByRole('radio', { name: mode }).click();
  await page.getByLabel(/^Servers to/).fill(domains);
  await pressInDialog(page, `Switch to ${mode}`);
}

async function expectTestResult(page: Page, host: string, expected: string) {
  await pressButton(page, 'Test a server');
  await page.getByLabel('Server to test').fill(`http://${host}/`);
  await pressButton(page, 'Test');
  await expect(page.getByText(expected)).toBeVisible();
  await closeModal(page);
}

test('an invite with one use is rejected the second time', async ({
  openPhone,
  openPhoneWithAccount,
  startServer,
}) => {
  const server = await startServer({ registrationPolicy: 'invite_only' });
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });
  await openAdminTab(page, 'Invites');
  await pressButton(page, 'Create invite');
  await page.getByLabel('Maximum uses').fill('1');
  await pressInDialog(page, 'Create invite');
  await pressInDialog(page, 'Copy link');
  await expect(page.getByText('Invite link copied')).toBeVisible();
  const link = await page.evaluate(() => window.phone.clipboard.text);

  for (const expected of [EMPTY_CHAT_LIST, 'This invite has been used up.']) {
    const newPhone = await openPhone();
    await pressButton(newPhone, 'Connect to a server');
    await submitConnectForm(newPhone, link!, 'Priya');
    await expect(newPhone.getByText(expected)).toBeVisible();
  }

  await selectTab(page, 'Users');
  await selectTab(page, 'Invites');
  await expect(page.getByText('Used up')).toBeVisible();
});

test('a spam report from another server reaches the inbox of the reported user’s admin', async ({
  createPeer,
  openPhone,
  openPhoneWithAccount,
  servers,
  startServer,
}) => {
  const server = await startServer();
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });
  const spammer = await createPeer('Prize Desk', { server });
  const idris = await createPeer('Idris', { server: servers.remote });
  await spammer.sendText(idris, 'You have won');
  await idris.waitForMessage(spammer, 'You have won');
  await openAdminTab(page, 'Invites');

  const reporterPage = await openPhone({ from: idris });
  await pressButton(reporterPage, /^Requests/);
  await pressButton(reporterPage, /^Report/);
  await reporterPage.getByRole('radio', { name: 'Spam' }).click();
  await reporterPage.getByLabel('Note (optional)').fill('Asked for my card details.');
  await pressButton(reporterPage, 'Send report');

  await pressButton(page, 'Reports, 1 open');
  await expect(page.getByText('Spam', { exact: true })).toBeVisible();
  await expect(page.getByText(getAlias(spammer.address))).toBeVisible();
  await expect(page.getByText('Asked for my card details.')).toBeVisible();
  await expect(page.getByText(`Reported by ${getAlias(idris.address)}@`)).toBeVisible();
});

test('Suspend closes every report about the user and shows on their phone, until Restore', async ({
  createPeer,
  openPhone,
  openPhoneWithAccount,
  startServer,
}) => {
  const server = await startServer();
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });
  const spammer = await createPeer('Prize Desk', { server });
  await reportAsSpam(await createPeer('Mara', { server }), spammer);
  await reportAsSpam(await createPeer('Noor', { server }), spammer);
  const spammerPage = await openPhone({ from: spammer });
  const notice = spammerPage.getByRole('alert').filter({ hasText: /suspended/ });
  await openAdminTab(page, 'Invites');
  await pressButton(page, 'Reports, 2 open');

  await pressButton(page, /^Suspend/);
  await pressInDialog(page, 'Suspend');

  await expect(page.getByText('No open reports')).toBeVisible();
  await expect(notice).toBeVisible();

  await pressButton(page, 'Back');
  await selectTab(page, 'Users');
  await openUser(page, spammer.address);
  await pressInDialog(page, 'Restore');
  await expect(page.getByText('Account restored')).toBeVisible();
  await setForeground(spammerPage, false);
  await setForeground(spammerPage, true);
  await expect(notice).toBeHidden();
});

test('a promotion shows the tools without a restart, and a demotion hides them', async ({
  openPhoneWithAccount,
}) => {
  const alex = await openPhoneWithAccount('Alex', { role: 'admin' });
  const noor = await openPhoneWithAccount('Noor');
  await openAdminTab(alex.page, 'Users');

  await changeRole(alex.page, noor.address, 'Moderator');
  await openAdminTab(noor.page, 'Registration');
  await expect(noor.page.getByText('Only an admin can change this.')).toBeVisible();

  await changeRole(alex.page, noor.address, 'Member');
  await expect(noor.page.getByText(/You no longer have the admin tools/)).toBeVisible();
  await pressButton(noor.page, /^Accounts and settings/);
  await expect(noor.page.getByRole('button', { name: 'My identity' })).toBeVisible();
  await expect(noor.page.getByRole('button', { name: /^Server admin/ })).toBeHidden();
});

test('a message to a server on the blocklist fails, and says that the own server refuses', async ({
  createPeer,
  openPhone,
  servers: { remote },
  startServer,
}) => {
  const alex = await createPeer('Alex', { server: await startServer(), role: 'admin' });
  const idris = await createPeer('Idris', { server: remote });
  // Alex has not called the other server, which would cache the permission for five minutes.
  await idris.sendText(alex, 'Are you there?');
  await alex.waitForMessage(idris, 'Are you there?');
  const page = await openPhone({ from: alex });
  await openAdminTab(page, 'Federation');
  await expectTestResult(page, remote.host, 'It works.');

  await switchMode(page, 'blocklist', `HTTP://${remote.host.toUpperCase()}/`);

  await expectTestResult(page, remote.host, `Your server refuses ${remote.host}.`);
  await pressButton(page, 'Back');
  await pressButton(page, /^Requests/);
  await pressButton(page, /^Accept/);
  await sendMessage(page, 'Hello');
  await expect(page.getByText(`doesn’t allow contact with ${remote.host}`)).toBeVisible();
});

test('a message from a server outside the allowlist fails, and says that the other refuses', async ({
  createPeer,
  openPhone,
  servers: { remote },
  startServer,
}) => {
  const server = await startServer();
  const alex = await createPeer('Alex', { server, role: 'admin' });
  const idris = await createPeer('Idris', { server: remote, role: 'moderator' });
  await idris.addMutualContact(alex);
  const alexPage = await openPhone({ from: alex });
  await openAdminTab(alexPage, 'Federation');

  await switchMode(alexPage, 'allowlist', 'talk.example.com');

  const page = await openPhone({ from: idris });
  await openAdminTab(page, 'Federation');
  await expectTestResult(page, server.host, `${server.host} refuses your server.`);
  await pressButton(page, 'Back');
  await openChat(page, getAlias(alex.address));
  await sendMessage(page, 'Hello');
  await expect(page.getByText(`${server.host} doesn’t accept messages from`)).toBeVisible();
});

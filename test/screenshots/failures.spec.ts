import type { Page } from '@playwright/test';

import { chooseInSwitcher } from '../e2e/support/account-page';
import { selectTab } from '../e2e/support/admin-page';
import { pressButton } from '../e2e/support/controls';
import { openChat, sendMessage } from '../e2e/support/conversation-page';
import { changeSettings, scanCode, tapNotification } from '../e2e/support/device';
import { expect, test as base } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { holdRequests } from './support/network-faults';

/** The app reports each injected fault to the console, as it should. */
const test = base.extend({
  consoleProblems: async ({ consoleProblems }, use) => {
    await use(consoleProblems);
    const unexpected = consoleProblems.filter((text) => !text.includes('Injected fault'));
    consoleProblems.splice(0, Infinity, ...unexpected);
  },
});

/** Captures the screen that `openScreen` opens while its read is pending, and after it fails. */
async function captureFailingRead(page: Page, name: string, openScreen: () => Promise<void>) {
  await changeSettings(page, { databaseState: 'stalled' });
  await openScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, `${name}-loading`);

  await changeSettings(page, { databaseState: 'failing' });
  const heading = page.getByRole('heading', { name: /^Couldn’t/ });
  await heading.waitFor();
  await captureScreen(page, `${name}-error`);

  await changeSettings(page, { databaseState: 'working' });
  await pressButton(page, 'Try again');
  await expect(heading).toBeHidden();
}

test('slow and failed reads', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  await alex.createAccount({ host: servers.remote.host, displayName: 'Work' });
  const mara = await createPeer('Mara');
  await alex.addMutualContact(mara);
  for (const sender of [mara, await createPeer('Priya')]) {
    await sender.sendText(alex, 'Hello');
    await alex.waitForMessage(sender, 'Hello');
  }
  const page = await openPhone({ from: alex });
  await chooseInSwitcher(page, /Work/);
  await page.getByText(/^No chats yet/).waitFor();
  await pressButton(page, /^Accounts and settings/);
  const alexRow = page.getByRole('dialog').getByRole('button', { name: /Alex/ });
  await alexRow.waitFor();

  await captureFailingRead(page, 'chats', () => alexRow.click());
  await expect(page.getByRole('button', { name: 'Requests (1)' })).toBeVisible();
  await captureFailingRead(page, 'search', () => page.getByRole('searchbox').fill('hello'));
  await pressButton(page, 'Clear search');
  await page.getByRole('button', { name: /Mara/ }).waitFor();

  await captureFailingRead(page, 'conversation', () => pressButton(page, /Mara/));
  await page.getByRole('article').waitFor();
  await captureFailingRead(page, 'profile', () => pressButton(page, /Open profile/));
  await pressButton(page, 'Scan their code');
  await changeSettings(page, { databaseState: 'failing' });
  await scanCode(page, `waxwing://contact/${mara.address}`);
  await captureText(page, 'verification-error', 'Couldn’t check the code');
  await changeSettings(page, { databaseState: 'working' });
  await page.reload();
  await page.getByRole('button', { name: /^Requests/ }).waitFor();

  await captureFailingRead(page, 'requests', () => pressButton(page, /^Requests/));
  await page.getByRole('button', { name: /^Report/ }).waitFor();
  await captureFailingRead(page, 'report', () => pressButton(page, /^Report/));
  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await captureFailingRead(page, 'blocked', () => pressButton(page, /^Blocked/));
});

test('a slow and failed read of the own profile', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex', { role: 'admin' });
  const notificationId = `${alex.client.id}:reports`;
  const page = await openPhone({ from: alex });
  // The first screen reads the profile and caches it, so the stall must start before that read.
  await page.addInitScript(() => {
    new MutationObserver((_mutations, observer) => {
      if (document.querySelector('[role=heading]') === null) return;
      observer.disconnect();
      window.phone.changeSettings({ databaseState: 'stalled' });
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await chooseInSwitcher(page, 'My identity');
  await captureText(page, 'identity-loading', 'My identity');
  await pressButton(page, 'Back');
  await chooseInSwitcher(page, /^Settings/);
  await captureFailingRead(page, 'display-name', () => pressButton(page, /Edit display name/));

  await page.reload();
  await page.getByRole('heading', { name: 'Chats' }).waitFor();
  await captureFailingRead(page, 'admin-tools', () => tapNotification(page, notificationId));
});

test('a failed write', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex');
  const contactId = await alex.client.peers.openChat((await createPeer('Mara')).address);
  await alex.client.contacts.setNickname(contactId, 'Mara');
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');
  await page.getByText('End-to-end encrypted').waitFor();

  await changeSettings(page, { databaseState: 'failing' });
  await sendMessage(page, 'Bringing the good coffee');
  await captureToast(page, 'message-not-saved', /^Something went wrong/);
});

test('unreadable storage and a crash', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const page = await openPhone({ from: alex });

  await pressButton(page, 'New chat');
  await page.evaluate(() =>
    Object.assign(window.phone.qrScanner, {
      Camera: () => {
        throw new Error('Injected fault: the camera view throws.');
      },
    }),
  );
  await pressButton(page, 'Scan a code');
  await page.getByRole('button', { name: /^Switch to .Alex/ }).waitFor();
  await captureScreen(page, 'crash');

  await changeSettings(page, { databaseState: 'failing' });
  await page.reload();
  await captureText(page, 'database-unreadable', 'Your chats can’t be read');

  await changeSettings(page, { settingsStorageState: 'failing' });
  // The `demo` parameter would read the settings before the app starts.
  await page.goto(page.url().replace('demo=', 'profile='));
  await captureText(page, 'storage-unreadable', 'Waxwing can’t read its storage');
});

test('a slow and an unreachable server', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex', { role: 'admin' });
  await chooseInSwitcher(page, /^Server admin/);

  for (const [name, openList] of [
    ['users', () => selectTab(page, 'Users')],
    ['registration', () => selectTab(page, 'Registration')],
    ['invites', () => selectTab(page, 'Invites')],
    ['federation', () => selectTab(page, 'Federation')],
    ['reports', () => pressButton(page, /^Reports/)],
  ] as const) {
    const endHold = await holdRequests(page, '**/admin/**');
    await openList();
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, `${name}-loading`);
    await endHold('abort');
    await captureText(page, `${name}-error`, /^Couldn’t load/);
  }
});

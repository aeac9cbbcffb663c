import type { Page } from '@playwright/test';

import type { PreviewSettings } from '../../dev/preview/platform';
import { chooseInSwitcher } from '../e2e/support/account-page';
import { expect, test as base } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';
import { pressButton } from './support/contact-steps';

/** The app reports each injected fault to the console, as it should. */
const test = base.extend({
  consoleProblems: async ({ consoleProblems }, use) => {
    await use(consoleProblems);
    const unexpected = consoleProblems.filter((text) => !text.includes('Injected fault'));
    consoleProblems.splice(0, Infinity, ...unexpected);
  },
});

function changeSettings(page: Page, changes: Partial<PreviewSettings>) {
  return page.evaluate((settings) => window.phone.changeSettings(settings), changes);
}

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
  await page.reload();
  await page.getByRole('button', { name: /^Requests/ }).waitFor();

  await captureFailingRead(page, 'requests', () => pressButton(page, /^Requests/));
  await pressButton(page, 'More options');
  await captureFailingRead(page, 'blocked', () => pressButton(page, /^Blocked/));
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
  await page.getByText('Your chats can’t be read').waitFor();
  await captureScreen(page, 'database-unreadable');

  await changeSettings(page, { settingsStorageState: 'failing' });
  // The `demo` parameter would read the settings before the app starts.
  await page.goto(page.url().replace('demo=', 'profile='));
  await page.getByText('Waxwing can’t read its storage').waitFor();
  await captureScreen(page, 'storage-unreadable');
  await pressButton(page, 'Try again');
  await page.getByText(/^It still can’t be opened/).waitFor();
  await captureScreen(page, 'error-toast');
});

test('a slow and an unreachable server', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex', { role: 'admin' });
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/admin/**', (route) => failure.then(() => route.abort()));
  await chooseInSwitcher(page, /^Server admin/);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'admin-loading');

  failRequests();
  await page.getByRole('heading', { name: /invites/ }).waitFor();
  await captureScreen(page, 'admin-error');
  await pressButton(page, /^Reports/);
  await page.getByRole('heading', { name: /the reports/ }).waitFor();
  await captureScreen(page, 'reports-error');
});

import { queryDatabase } from '../../dev/servers/postgres';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';

test('accounts that the server refuses', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer();
  const alex = await createPeer('Alex', { server });
  await alex.addMutualContact(await createPeer('Mara'));
  const page = await openPhone({ from: alex });

  await queryDatabase(server.databaseUrl, 'UPDATE account SET suspended = true');
  await page.reload();
  await expect(page.getByText(/^Your account is suspended/)).toBeVisible();
  await captureScreen(page, 'suspended');

  await queryDatabase(server.databaseUrl, 'TRUNCATE account CASCADE');
  await page.reload();
  await expect(page.getByText(/no longer knows your account/)).toBeVisible();
  await captureScreen(page, 'unknown');
  await page.getByRole('button', { name: 'Register again' }).click();
  await captureScreen(page, 'register-again');
});

test('accounts that cannot be opened', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const { id } = alex.client;
  const page = await openPhone({ from: alex });
  await expect(page.getByText(/^No chats yet/)).toBeVisible();

  await page.evaluate(() => window.phone.changeSettings({ isKeychainLocked: true }));
  await page.reload();
  await expect(page.getByText('Your keys are locked')).toBeVisible();
  await captureScreen(page, 'keychain-locked');

  await page.evaluate(() => window.phone.changeSettings({ isKeychainLocked: false }));
  await page.evaluate((name) => window.phone.databaseFiles.deleteDatabase(name), id);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('This account’s chats are gone')).toBeVisible();
  await captureScreen(page, 'database-missing');

  await page.evaluate((key) => window.phone.secureStorage.removeItem(key), id);
  await page.reload();
  await expect(page.getByText('This account’s key is gone')).toBeVisible();
  await captureScreen(page, 'key-missing');
  await page.getByRole('button', { name: 'Remove account' }).click();
  await captureScreen(page, 'key-missing-removal');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Accounts and settings/ }).click();
  await captureScreen(page, 'switcher-with-unavailable-account');
});

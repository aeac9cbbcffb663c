import { queryDatabase } from '../../dev/servers/postgres';
import { chooseInSwitcher } from '../e2e/support/account-page';
import { closeModal, pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';
import { refuseNextRequest } from './support/network-faults';

test('accounts that the server refuses', async ({ createPeer, openPhone, startServer }) => {
  const server = await startServer();
  const alex = await createPeer('Alex', { server });
  await alex.addMutualContact(await createPeer('Mara'));
  const page = await openPhone({ from: alex });

  await queryDatabase(server.databaseUrl, 'UPDATE account SET suspended = true');
  await page.reload();
  await captureText(page, 'suspended', /^Your account is suspended/);

  await queryDatabase(server.databaseUrl, 'TRUNCATE account CASCADE');
  await page.reload();
  await captureText(page, 'unknown', /no longer knows your account/);
  await pressButton(page, 'Register again');
  await captureScreen(page, 'register-again');
  await refuseNextRequest(page, '**/register', 'invite_required');
  await pressButton(page, 'Register again');
  await captureText(page, 'register-again-invite-required', 'Invite required');
  await page.getByLabel('Invite code').fill('7KQ4');
  await pressButton(page, 'Back');
  await captureText(page, 'register-again-discard', 'Leave without registering?');
  await pressInDialog(page, 'Keep editing');
  await page.getByLabel('Invite code').clear();
  await refuseNextRequest(page, '**/register', 'registration_closed');
  await pressButton(page, 'Register again');
  await captureText(page, 'register-again-refused', /^Registration is closed/);
  await pressButton(page, 'Register again');
  await captureToast(page, 'registered-again', 'You’re registered again');
});

test('accounts that cannot be opened', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const work = await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const { id } = alex.client;
  const page = await openPhone({ from: alex });
  await page.getByText(/^No chats yet/).waitFor();

  await changeSettings(page, { isKeychainLocked: true });
  await page.reload();
  await captureText(page, 'keychain-locked', 'Your keys are locked');
  await pressButton(page, 'Try again');
  await captureToast(page, 'keychain-still-locked', /^It still can’t be opened/);
  await pressButton(page, 'Remove account');
  await pressInDialog(page, 'Remove account');
  await captureText(page, 'keychain-locked-removal', 'Couldn’t remove it from the server');
  await pressInDialog(page, 'Cancel');

  await changeSettings(page, { isKeychainLocked: false });
  await page.evaluate((name) => window.phone.databaseFiles.deleteDatabase(name), id);
  await pressButton(page, 'Try again');
  await captureText(page, 'database-missing', 'This account’s chats are gone');

  await page.evaluate((key) => window.phone.secureStorage.removeItem(key), id);
  await page.reload();
  await captureText(page, 'key-missing', 'This account’s key is gone');
  await (await createPeer('Priya')).sendText(work, 'Hello');
  await pressButton(page, /needs your attention$/);
  await captureText(page, 'switcher-with-unavailable-account', /1 request/);
  await closeModal(page);
  await pressButton(page, 'Remove account');
  await captureScreen(page, 'key-missing-removal');
  await pressInDialog(page, 'Remove account');
  await captureToast(page, 'removed', 'Account removed');
});

test('other accounts that the server refuses', async ({ createPeer, openPhone, startServer }) => {
  const { host, databaseUrl } = await startServer();
  const alex = await createPeer('Alex');
  await alex.createAccount({ host, displayName: 'Alex (club)' });
  await queryDatabase(databaseUrl, 'TRUNCATE account CASCADE');
  await alex.createAccount({ host, displayName: 'Alex (work)' });
  await queryDatabase(databaseUrl, 'UPDATE account SET suspended = true');
  const page = await openPhone({ from: alex });

  await pressButton(page, /needs your attention$/);
  await page.getByText(/Not registered$/).waitFor();
  await captureText(page, 'switcher-with-refused-accounts', /Suspended$/);
});

test('the removal of the only admin', async ({ createPeer, openPhoneWithAccount, startServer }) => {
  const server = await startServer();
  await createPeer('Mara', { server });
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });

  await chooseInSwitcher(page, /^Settings/);
  await pressButton(page, 'Remove account');
  await pressInDialog(page, 'Remove account');
  await captureText(page, 'last-admin-removal', /^You’re its only admin/);
});

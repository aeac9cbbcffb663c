import { createRequire } from 'node:module';

import { PNG } from 'pngjs';

import type * as Decoder from '../../apps/mobile/src/platform/native/qr/decode-qr-frame';
import { queryDatabase } from '../../dev/servers/postgres';
import { EMPTY_CHAT_LIST, submitConnectForm } from './support/account-page';
import { createInvite, expect, test } from './support/fixtures';

// Node loads the app's files as CommonJS, which has no named imports.
const { decodeQrFrame }: typeof Decoder = createRequire(import.meta.url)(
  '../../apps/mobile/src/platform/native/qr/decode-qr-frame.ts',
);

test('a fresh install registers on an open server, with an address that starts with its alias', async ({
  openPhone,
  servers,
}) => {
  const page = await openPhone();
  await page.getByRole('button', { name: 'Connect to a server' }).click();
  await submitConnectForm(page, `http://${servers.home.host}/`, 'Alex');
  await expect(page.getByText(EMPTY_CHAT_LIST)).toBeVisible();

  await page.getByRole('button', { name: 'Show my code' }).click();
  await page.getByRole('button', { name: 'Copy address' }).click();
  const alias = (await page.getByText(/^Alias/).innerText()).slice(-5);
  const address = await page.evaluate(() => window.phone.clipboard.text);
  expect(address).toMatch(new RegExp(`^${alias}[a-z2-7]{21}@${servers.home.host}$`));
});

test('an invite-only server stores no account without a code, and accepts an invite link', async ({
  openPhone,
  startServer,
}) => {
  const server = await startServer({ registrationPolicy: 'invite_only' });
  const page = await openPhone();
  await page.getByRole('button', { name: 'Connect to a server' }).click();
  await submitConnectForm(page, server.host, 'Alex');
  await expect(page.getByText('Invite required', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.phone.secureStorage.listKeys())).toEqual([]);
  expect(await page.evaluate(() => window.phone.databaseFiles.listDatabases())).toEqual([]);
  expect(await queryDatabase(server.databaseUrl, 'SELECT id FROM account')).toEqual([]);

  await submitConnectForm(page, (await createInvite(server, 'member')).link, 'Alex');
  await expect(page.getByText(EMPTY_CHAT_LIST)).toBeVisible();
});

test('the scanner’s decoder reads the contact link from the rendered QR code', async ({
  openPhoneWithAccount,
}) => {
  const { page, address } = await openPhoneWithAccount('Alex');
  await page.getByRole('button', { name: 'Show my code' }).click();
  await expect(page.getByRole('img', { name: 'QR code of your address' })).toBeVisible();
  expect(decodeQrFrame(PNG.sync.read(await page.screenshot()))).toBe(
    `waxwing://contact/${address}`,
  );
});

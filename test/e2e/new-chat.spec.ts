import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { substituteIdentityKey } from './support/substitute-identity-key';

async function findPeer(page: Page, text: string) {
  await page.getByRole('button', { name: 'Start a chat' }).click();
  await page.getByLabel('Address or alias').fill(text);
  await page.getByRole('button', { name: 'Find' }).click();
}

test('a key that does not match the address is refused, and nothing is sent', async ({
  createPeer,
  openPhoneWithAccount,
  servers,
}) => {
  const mara = await createPeer('Mara', { server: servers.remote });
  const { page } = await openPhoneWithAccount('Alex');
  const requestLines: string[] = [];
  page.on('request', (request) => {
    const { host, pathname } = new URL(request.url());
    if (host === servers.remote.host) requestLines.push(`${request.method()} ${pathname}`);
  });
  await substituteIdentityKey(page);
  const alias = mara.address.slice(0, 5);
  await findPeer(page, `${alias}@${servers.remote.host}`);

  await page.getByRole('button', { name: 'Open chat' }).click();

  await expect(
    page.getByRole('heading', { name: 'Identity key does not match address.' }),
  ).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await page.reload();
  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(requestLines.map(decodeURIComponent)).toEqual([
    `GET /resolve/${alias}`,
    `GET /keys/${mara.address}`,
  ]);
});

test('Check again opens the chat only once the server gives the right key', async ({
  createPeer,
  openPhoneWithAccount,
  servers,
}) => {
  const mara = await createPeer('Mara', { server: servers.remote });
  const { page } = await openPhoneWithAccount('Alex');
  await substituteIdentityKey(page);
  await findPeer(page, mara.address);

  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText(/still doesn’t match/)).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

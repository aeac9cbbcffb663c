import type { Page } from '@playwright/test';
import { formatShortAddress, getAlias, getHost } from '@waxwing/protocol';

import type { OnlinePhone } from '../../dev/node/online-phone';
import { getComposer } from './support/conversation-page';
import { expect, test } from './support/fixtures';
import { findPeer } from './support/new-chat-page';
import { substituteIdentityKey } from './support/substitute-identity-key';

let page: Page;
let mara: OnlinePhone;

test.beforeEach(async ({ createPeer, openPhoneWithAccount, servers }) => {
  mara = await createPeer('Mara', { server: servers.remote });
  ({ page } = await openPhoneWithAccount('Alex'));
  await substituteIdentityKey(page);
});

test('a key that does not match the address is refused, and nothing is sent', async () => {
  const requestLines: string[] = [];
  page.on('request', (request) => {
    const { host, pathname } = new URL(request.url());
    if (host === getHost(mara.address)) requestLines.push(`${request.method()} ${pathname}`);
  });
  await page.getByRole('button', { name: 'Start a chat' }).click();
  await findPeer(page, formatShortAddress(mara.address));

  await page.getByRole('button', { name: 'Open chat' }).click();

  await expect(
    page.getByRole('heading', { name: 'Identity key does not match address.' }),
  ).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await page.reload();
  await expect(page.getByText('No chats yet')).toBeVisible();
  expect(requestLines.map(decodeURIComponent)).toEqual([
    `GET /resolve/${getAlias(mara.address)}`,
    `GET /keys/${mara.address}`,
  ]);
});

test('Check again opens the chat only once the server gives the right key', async () => {
  await page.getByRole('button', { name: 'Start a chat' }).click();
  await findPeer(page, mara.address);

  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText(/still doesn’t match/)).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(getComposer(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});

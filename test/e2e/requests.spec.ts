import type { Page } from '@playwright/test';

import { getComposer, sendMessage } from './support/conversation-page';
import { fireWake } from './support/device';
import { expect, test } from './support/fixtures';
import { findPeer } from './support/new-chat-page';

/** Records the URL of every HTTP request and WebSocket, those of workers included. */
function recordTraffic(page: Page) {
  const urls: URL[] = [];
  page.context().on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  return urls;
}

test('a first message to an alias is a request, and a chat after Accept', async ({
  openPhoneWithAccount,
}) => {
  const { page: sender } = await openPhoneWithAccount('Priya');
  const { page, address } = await openPhoneWithAccount('Alex');
  await sender.getByRole('button', { name: 'Start a chat' }).click();
  await findPeer(sender, address.slice(0, 5));
  await sender.getByRole('button', { name: 'Open chat' }).click();
  await sendMessage(sender, 'hi');

  const requestsEntry = page.getByRole('button', { name: 'Requests (1)' });
  const chatRow = page.getByRole('button', { name: /Priya.*hi/ });
  await expect(requestsEntry).toBeVisible();
  await expect(chatRow).toBeHidden();
  await requestsEntry.click();
  await page.getByRole('button', { name: /^Accept/ }).click();
  await expect(getComposer(page)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
  await expect(chatRow).toBeVisible();
  await expect(requestsEntry).toBeHidden();
});

test('the server of an unknown sender gets no request before Accept', async ({
  createPeer,
  openPhoneWithAccount,
  servers,
}) => {
  const unknownSender = await createPeer('Priya', { server: servers.remote });
  const { page, address } = await openPhoneWithAccount('Alex');
  const urls = recordTraffic(page);
  const listContactedHosts = () => new Set(urls.map(({ host }) => host));
  const text = `Look at http://${servers.remote.host}/health`;

  await unknownSender.sendText({ address }, text);
  await expect(page.getByRole('button', { name: 'Requests (1)' })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Requests (1)' }).click();
  await page.getByRole('button', { name: /^Request from/ }).click();
  await expect(page.getByRole('article')).toContainText(text);
  await expect(page.getByRole('link')).toHaveCount(0);
  await page.getByRole('button', { name: /Open profile/ }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Allotment');
  await page.getByRole('button', { name: 'Back' }).click();
  await unknownSender.sendText({ address }, 'Are you there?');
  await expect(page.getByRole('article')).toHaveCount(2);
  await fireWake(page);

  expect(listContactedHosts()).toEqual(new Set([new URL(page.url()).host, servers.home.host]));
  await page.getByRole('button', { name: /^Accept/ }).click();
  await unknownSender.waitForMessage({ address }, text, 'delivered');
  expect(listContactedHosts()).toContain(servers.remote.host);
});

test('a request that arrives while the list is at its top is visible', async ({
  createPeer,
  openPhoneWithAccount,
}) => {
  const alex = await openPhoneWithAccount('Alex');
  const { page } = alex;
  for (const name of ['Idris', 'Noor', 'Teo', 'Jun']) {
    await (await createPeer(name)).sendText(alex, 'Hello');
  }
  await page.getByRole('button', { name: 'Requests (4)' }).click();
  await expect(page.getByRole('button', { name: /^Request from.*Jun/ })).toBeVisible();

  await (await createPeer('Priya')).sendText(alex, 'Hello');

  const newRequest = page.getByRole('button', { name: /^Request from.*Priya/ });
  await expect(newRequest).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^They won’t know/)).toBeInViewport({ ratio: 1 });
});

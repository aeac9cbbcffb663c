import type { Page } from '@playwright/test';
import { getAccountId } from '@waxwing/protocol';

import { PUSH_PRESETS } from '../../dev/stand-ins/settings';
import { chooseInSwitcher } from './support/account-page';
import { changeSettingsInBackground, fireWake, tapNotification } from './support/device';
import { expect, test as base } from './support/fixtures';
import { startPushEndpoint } from './support/push-endpoint';

type PushEndpoint = Awaited<ReturnType<typeof startPushEndpoint>>;

const test = base.extend<{ endpoint: PushEndpoint }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  endpoint: async ({}, provide) => {
    const endpoint = await startPushEndpoint();
    await provide(endpoint);
    endpoint.close();
  },
});

async function turnOnFcm(page: Page, { subscription }: PushEndpoint) {
  await chooseInSwitcher(page, /^Settings/);
  await page.getByRole('button', { name: /^Push method/ }).click();
  await changeSettingsInBackground(page, { ...PUSH_PRESETS.onlyFcm, pushEndpoint: subscription });
  await expect(page.getByText('Push is on')).toBeVisible();
}

/** Launches the app as a push does. It has no socket and does not poll, so only a wake fetches. */
async function restartInBackground(page: Page) {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'phone', {
      configurable: true,
      set(phone: Window['phone']) {
        phone.lifecycle.setForeground(false);
        Object.defineProperty(window, 'phone', { value: phone });
      },
    });
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
}

test('a push through FCM has no text or sender, and shows "New message"', async ({
  createPeer,
  endpoint,
  openPhone,
  servers,
}) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('Mara');
  const idris = await createPeer('Idris', { server: servers.remote });
  await alex.addMutualContact(mara);
  await alex.addMutualContact(idris);
  const page = await openPhone({ from: alex });
  await turnOnFcm(page, endpoint);
  await expect(page.getByRole('radio', { name: /^FCM/ })).toBeChecked();
  await restartInBackground(page);

  await mara.sendText(alex, 'Saturday works');
  await expect.poll(() => endpoint.requests.length).toBe(1);
  expect(await fireWake(page)).toHaveLength(1);
  await idris.sendText(alex, 'The door code is 4711, and the key is under the blue flowerpot');
  await expect.poll(() => endpoint.requests.length).toBe(2);
  const notifications = await fireWake(page);

  const [first, second] = endpoint.requests;
  expect(endpoint.requests.map(endpoint.decryptPayload)).toEqual(['wake', 'wake']);
  expect(first.body.length).toBe(second.body.length);
  const cleartext = JSON.stringify(endpoint.requests.map(({ url, headers }) => ({ url, headers })));
  for (const { address } of [alex, mara, idris]) {
    expect(cleartext).not.toContain(getAccountId(address));
  }
  const expected = { id: expect.any(String), title: 'New message', channelName: 'Messages' };
  expect(notifications).toEqual([expected, expected]);

  await tapNotification(page, notifications[1].id);
  await expect(page.getByRole('article', { name: /The door code is 4711/ })).toBeVisible();
});

test('a test notification goes through the server and the endpoint', async ({
  endpoint,
  openPhoneWithAccount,
}) => {
  const { page } = await openPhoneWithAccount('Alex');
  await turnOnFcm(page, endpoint);

  await page.getByRole('button', { name: 'Send a test notification' }).click();

  await expect(page.getByText(/^Sent\./)).toBeVisible();
  expect(endpoint.requests).toHaveLength(1);
  expect(await fireWake(page)).toMatchObject([{ title: 'Test notification' }]);
});

test('removing an account deletes it from the server and from the phone', async ({
  createPeer,
  endpoint,
  openPhoneWithAccount,
}) => {
  const mara = await createPeer('Mara');
  const { page, address } = await openPhoneWithAccount('Alex');
  await turnOnFcm(page, endpoint);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Remove account' }).click();
  await expect(page.getByText(/cannot be undone/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove account' }).click();

  await expect(page.getByText('Account removed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect to a server' })).toBeVisible();
  const localData = await page.evaluate(async () => ({
    keys: await window.phone.secureStorage.listKeys(),
    databases: await window.phone.databaseFiles.listDatabases(),
    registrations: [...window.phone.push.registrations.keys()],
  }));
  expect(localData).toEqual({ keys: [], databases: [], registrations: [] });
  await expect(mara.client.peers.openChat(address)).rejects.toMatchObject({ code: 'not_found' });
});

test('a report gives an admin in the background a content-free wake and a badge', async ({
  createPeer,
  endpoint,
  openPhoneWithAccount,
  startServer,
}) => {
  const server = await startServer();
  const { page } = await openPhoneWithAccount('Alex', { server, role: 'admin' });
  const mara = await createPeer('Mara', { server });
  const spammer = await createPeer('Prize Desk', { server });
  await mara.addMutualContact(spammer);
  await turnOnFcm(page, endpoint);
  await restartInBackground(page);

  await mara.client.contacts.reportContact(await mara.getContactId(spammer), 'spam', 'Daily ads.');
  await expect.poll(() => endpoint.requests.map(endpoint.decryptPayload)).toEqual(['wake']);
  const notifications = await fireWake(page);

  expect(notifications).toEqual([
    { id: expect.any(String), title: 'New report', channelName: 'Messages' },
  ]);
  await expect(page.getByRole('button', { name: /needs your attention$/ })).toBeVisible();
  await tapNotification(page, notifications[0].id);
  await expect(page.getByText('Daily ads.')).toBeVisible();
});

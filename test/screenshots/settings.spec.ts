import type { Page } from '@playwright/test';

import { PUSH_PRESETS } from '../../dev/stand-ins/settings';
import { expect, test } from '../e2e/support/fixtures';
import { changeDevice, openSettings } from '../e2e/support/settings-page';
import { captureScreen } from './support/capture-screen';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('settings', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const work = await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const mara = await createPeer('Mara');
  await work.peers.openChat(mara.address);
  for (const text of ['One', 'Two', 'Three']) await mara.sendText(work, text);
  const page = await openPhone({ from: alex });
  await openSettings(page);
  await expect(page.getByLabel('3 unread').last()).toBeVisible();
  await changeDevice(page, { ...PUSH_PRESETS.oneDistributor, notificationPermission: 'denied' });
  await expect(page.getByText('UnifiedPush · ntfy')).toBeVisible();
  await captureScreen(page, 'permission-off');
  await captureScreen(page, 'permission-off-scrolled', { scrollTo: page.getByText('Turn on') });

  await changeDevice(page, {
    ...PUSH_PRESETS.backgroundRefresh,
    notificationPermission: 'granted',
  });
  await expect(page.getByText('Background refresh')).toBeVisible();
  await captureScreen(page, 'background-refresh');

  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'appearance');
  await page.keyboard.press('Escape');

  await pressButton(page, /Edit display name/);
  await captureScreen(page, 'display-name');
  await page.getByLabel('Your name').fill('Alexandra Wolfeschlegelsteinhausenbergerdorff');
  await pressButton(page, 'Save');
  await captureScreen(page, 'display-name-too-long');
  await page.getByLabel('Your name').fill('Alexandra Wolfeschlegelsteinhausenberger');
  await pressButton(page, 'Save');

  await expect(page.getByText('Display name saved')).toBeVisible();
  await expect(page.getByText('Display name saved')).toBeHidden();
  await pressButton(page, 'About and licences');
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: /·|OFL/ }).first().click();
  await captureScreen(page, 'licence');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Remove account');
  await captureScreen(page, 'removal');
  await changeDevice(page, { isInAirplaneMode: true });
  await page.getByRole('dialog').getByRole('button', { name: 'Remove account' }).click();
  await expect(page.getByText('Couldn’t remove it from the server')).toBeVisible();
  await captureScreen(page, 'removal-offline');
});

test('push method', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex');
  await openSettings(page);
  await captureScreen(page, 'no-push');
  await pressButton(page, /^Push method/);
  await captureScreen(page, 'push-no-distributor');

  await changeDevice(page, PUSH_PRESETS.severalDistributors);
  await expect(page.getByText('Push is on')).toBeVisible();
  await captureScreen(page, 'push-on');

  const pushEndpoint = await page.evaluate(() => window.phone.settings.pushEndpoint);
  await page.route('**/push-subscription/test', (route) =>
    route.fulfill({ json: { result: 'private_address' } }),
  );
  await pressButton(page, 'Send a test notification');
  await expect(page.getByText(/private network/)).toBeVisible();
  await captureScreen(page, 'push-test-refused');

  await changeDevice(page, { pushEndpoint: null });
  await page.getByRole('radio', { name: /Sunup/ }).click();
  await expect(page.getByText(/Sunup refused/)).toBeVisible();
  await captureScreen(page, 'push-failed');

  await changeDevice(page, {
    ...PUSH_PRESETS.onlyFcm,
    pushEndpoint,
    notificationPermission: 'denied',
  });
  await expect(page.getByText('Push is on')).toBeVisible();
  await captureScreen(page, 'push-fcm-permission-off');

  await page.getByRole('radio', { name: /^None/ }).click();
  await captureScreen(page, 'push-off');
});

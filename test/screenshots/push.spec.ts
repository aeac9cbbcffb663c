import { PUSH_PRESETS } from '../../dev/stand-ins/settings';
import { chooseInSwitcher } from '../e2e/support/account-page';
import { pressButton } from '../e2e/support/controls';
import { changeSettingsInBackground } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText } from './support/capture-screen';
import { answerNextRequest, holdRequests } from './support/network-faults';

test('push method', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex');
  await chooseInSwitcher(page, /^Settings/);
  await captureScreen(page, 'no-push');
  await pressButton(page, /^Push method/);
  await captureScreen(page, 'no-distributor');

  const endHold = await holdRequests(page, '**/push-subscription');
  await changeSettingsInBackground(page, PUSH_PRESETS.severalDistributors);
  await captureText(page, 'updating', 'Setting up…');
  await endHold('continue');
  await captureText(page, 'on', 'Push is on');

  const pushEndpoint = await page.evaluate(() => window.phone.settings.pushEndpoint);
  await changeSettingsInBackground(page, { pushEndpoint: null });
  await page.getByRole('radio', { name: /Sunup/ }).click();
  await captureText(page, 'failed', /Sunup refused/);
  await pressButton(page, 'Back');
  await captureText(page, 'failed-hint', /^Push isn’t working/);
  await pressButton(page, /^Push method/);

  await changeSettingsInBackground(page, PUSH_PRESETS.onlyFcm);
  await captureText(page, 'fcm-failed', /^Google Play services didn’t answer/);
  await changeSettingsInBackground(page, { pushEndpoint, notificationPermission: 'denied' });
  await captureText(page, 'fcm-permission-off', 'Push is on');

  await page.getByRole('radio', { name: /^None/ }).click();
  await captureScreen(page, 'off');
});

test('test notifications, with two accounts', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const page = await openPhone({ from: alex });
  await chooseInSwitcher(page, /^Settings/);
  await pressButton(page, /^Push method/);
  await changeSettingsInBackground(page, PUSH_PRESETS.oneDistributor);
  await captureText(page, 'shared-choice', /^Your accounts share one push service/);

  for (const [result, text] of [
    ['accepted', /^Sent\./],
    ['gone', /had expired/],
    ['rejected', /^The push service refused/],
    ['unavailable', /^The push service is busy/],
    ['unreachable', /can’t reach the push service/],
    ['private_address', /private network/],
  ] as const) {
    await answerNextRequest(page, '**/push-subscription/test', { result });
    await pressButton(page, 'Send a test notification');
    await captureText(page, `test-${result.replaceAll('_', '-')}`, text);
  }
});

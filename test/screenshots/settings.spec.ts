import { PUSH_PRESETS } from '../../dev/stand-ins/settings';
import { chooseInSwitcher } from '../e2e/support/account-page';
import { closeModal, pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings, changeSettingsInBackground } from '../e2e/support/device';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';

test('settings', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const work = await alex.createAccount({ host: servers.remote.host, displayName: 'Alex (work)' });
  const mara = await createPeer('Mara');
  await work.peers.openChat(mara.address);
  for (const text of ['One', 'Two', 'Three']) await mara.sendText(work, text);
  const page = await openPhone({ from: alex });
  await chooseInSwitcher(page, /^Settings/);
  await expect(page.getByLabel('3 unread').last()).toBeVisible();
  await changeSettingsInBackground(page, {
    ...PUSH_PRESETS.oneDistributor,
    notificationPermission: 'denied',
  });
  await page.getByText('UnifiedPush · ntfy').waitFor();
  await captureText(page, 'permission-off', 'Turn on');

  await changeSettingsInBackground(page, {
    ...PUSH_PRESETS.backgroundRefresh,
    notificationPermission: 'granted',
  });
  await captureText(page, 'background-refresh', 'Background refresh');

  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'appearance');
  await closeModal(page);

  await pressButton(page, /Edit display name/);
  await captureScreen(page, 'display-name');
  await page.getByLabel('Your name').fill('Alexandra Wolfeschlegelsteinhausenbergerdorff');
  await pressButton(page, 'Save');
  await captureScreen(page, 'display-name-too-long');
  await pressButton(page, 'Back');
  await captureText(page, 'display-name-discard', 'Discard your changes?');
  await pressInDialog(page, 'Keep editing');
  await page.getByLabel('Your name').fill('Alexandra Wolfeschlegelsteinhausenberger');
  await pressButton(page, 'Save');
  await captureToast(page, 'display-name-saved', 'Display name saved');

  await pressButton(page, 'About and licences');
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: /·|OFL/ }).first().click();
  await captureScreen(page, 'licence');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Remove account');
  await captureScreen(page, 'removal');
  await changeSettings(page, { isInAirplaneMode: true });
  await page.getByRole('dialog').getByRole('button', { name: 'Remove account' }).click();
  await captureText(page, 'removal-offline', 'Couldn’t remove it from the server');
});

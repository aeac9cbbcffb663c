import { pressButton, pressInDialog } from '../e2e/support/controls';
import { changeSettings, scanCode } from '../e2e/support/device';
import { test } from '../e2e/support/fixtures';
import { captureScreen, captureText, captureToast } from './support/capture-screen';

test('profile and verification', async ({ createPeer, openPhone, servers }) => {
  const alex = await createPeer('Alex');
  const mara = await createPeer('mara', { server: servers.remote });
  await alex.addMutualContact(mara);
  await mara.sendText(alex, 'Saturday works.');
  await alex.waitForMessage(mara, 'Saturday works.');
  const page = await openPhone({ from: alex });
  await pressButton(page, /mara/);
  await pressButton(page, /Open profile/);
  const nickname = page.getByRole('textbox', { name: 'Nickname' });

  await nickname.waitFor();
  await captureScreen(page, 'unverified');
  await pressButton(page, 'Copy address');
  await captureToast(page, 'address-copied', 'Address copied');
  await pressButton(page, 'Copy alias');
  await captureToast(page, 'alias-copied', 'Alias copied');
  await nickname.fill('Mara Lindqvist from the Saturday walking group');
  await captureText(page, 'nickname-too-long', /40 characters at most/);
  await pressButton(page, 'Back');
  await captureText(page, 'nickname-discard', 'Discard this nickname?');
  await pressInDialog(page, 'Keep editing');
  await nickname.fill('Mara Lindqvist from the Saturday walkers');
  await nickname.blur();
  await captureText(page, 'longest-nickname', /^Calls themself/);
  await nickname.fill('Mara Lindqvist');

  await pressButton(page, 'Scan their code');
  await page.getByText(/point the camera/).waitFor();
  await captureScreen(page, 'scanner');
  await scanCode(page, `waxwing://contact/${alex.address}`);
  await captureText(page, 'code-mismatch', 'This code does not match');
  await pressButton(page, 'Scan again');
  await scanCode(page, `waxwing://contact/${mara.address}`);
  await captureToast(page, 'code-match', /^The code matches/);
  await captureText(page, 'verified', /^If their phone shows/);

  await pressButton(page, 'Delete chat');
  await captureScreen(page, 'delete-chat');
  await pressInDialog(page, 'Cancel');
  const blockSwitch = page.getByRole('switch', { name: 'Block' });
  await blockSwitch.click();
  await captureScreen(page, 'block');
  await pressInDialog(page, 'Block');
  await captureText(page, 'blocked', 'Their messages are discarded.');
  await pressButton(page, 'Delete chat');
  await captureScreen(page, 'delete-blocked-chat');
  await pressInDialog(page, 'Cancel');
  await changeSettings(page, { isInAirplaneMode: true });
  await blockSwitch.click();
  await captureText(page, 'unblock-pending', /^Unblock pending/);
  await changeSettings(page, { isInAirplaneMode: false });
  await page
    .getByText(/^Unblock pending/)
    .filter({ visible: true })
    .waitFor({ state: 'hidden' });
  await pressButton(page, 'Delete chat');
  await pressInDialog(page, 'Delete chat');
  await captureToast(page, 'chat-deleted', 'Chat deleted');
  await page.getByRole('searchbox').fill('mara');
  await captureText(page, 'search-deleted-chat', 'No messages yet');
});

test('a contact without a name or a matching key', async ({ createPeer, openPhone }) => {
  const alex = await createPeer('Alex');
  await alex.addMutualContact(await createPeer('Mara'));
  await alex.queryDatabase('UPDATE contacts SET has_key_mismatch = 1, identity_key = NULL');
  const page = await openPhone({ from: alex });

  await pressButton(page, /No messages yet/);
  await pressButton(page, /Open profile/);
  await captureText(page, 'key-mismatch', 'Hasn’t shared a name yet');
});

import { test } from '../e2e/support/fixtures';
import { captureScreen } from './support/capture-screen';
import { pressButton, pressInDialog, scanCode } from './support/contact-steps';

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
  await nickname.fill('Mara Lindqvist from the Saturday walking group');
  await page.getByText(/40 characters at most/).waitFor();
  await captureScreen(page, 'nickname-too-long');
  await nickname.fill('Mara Lindqvist');

  await pressButton(page, 'Scan their code');
  await scanCode(page, `waxwing://contact/${alex.address}`);
  await page.getByText('This code does not match').waitFor();
  await captureScreen(page, 'code-mismatch');
  await pressButton(page, 'Scan again');
  await scanCode(page, `waxwing://contact/${mara.address}`);
  await page.getByText(/The code matches/).waitFor();
  await page.getByText(/The code matches/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'verified');

  await pressButton(page, 'Delete chat');
  await captureScreen(page, 'delete-chat');
  await pressInDialog(page, 'Cancel');
  await page.getByRole('switch', { name: 'Block' }).click();
  await pressInDialog(page, 'Block');
  await page.getByRole('switch', { name: 'Block', checked: true }).waitFor();
  await captureScreen(page, 'blocked');
});

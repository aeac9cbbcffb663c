import { getBubble, getComposer } from './support/conversation-page';
import { changeSettings, fireWake, setForeground } from './support/device';
import { expect, test } from './support/fixtures';

test('a blocked sender causes no notification and no entry, until the unblock', async ({
  createPeer,
  openPhone,
  servers,
}) => {
  const alex = await createPeer('Alex');
  const teo = await createPeer('Teo', { server: servers.remote });
  await alex.addMutualContact(teo);
  await teo.sendText(alex, 'Before the block');
  await alex.waitForMessage(teo, 'Before the block');
  const page = await openPhone({ from: alex });
  await changeSettings(page, { notificationPermission: 'granted' });
  const sendInBackground = async (text: string) => {
    await setForeground(page, false);
    await teo.sendText(alex, text);
    await teo.waitForMessage(alex, text, 'sent');
  };

  await page.getByRole('button', { name: /Teo/ }).click();
  await page.getByRole('button', { name: /Open profile/ }).click();
  await page.getByRole('switch', { name: 'Block' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('switch', { name: 'Block' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();

  await sendInBackground('During the block');
  expect(await fireWake(page)).toEqual([]);
  await setForeground(page, true);
  await page.getByRole('button', { name: /Teo/ }).click();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(getComposer(page)).toBeVisible();

  await sendInBackground('After the block');
  expect(await fireWake(page)).toMatchObject([{ title: 'New message' }]);
  await setForeground(page, true);
  await expect(getBubble(page, 'After the block')).toBeVisible();
  await expect(getBubble(page, 'Before the block')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(2);
});

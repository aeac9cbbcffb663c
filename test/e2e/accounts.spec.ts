import type { Page } from '@playwright/test';

import { chooseInSwitcher, EMPTY_CHAT_LIST, submitConnectForm } from './support/account-page';
import { sendMessage } from './support/conversation-page';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('switching accounts changes the chat list, and keeps the other account’s unread badge', async ({
  createPeer,
  openPhone,
  servers,
}) => {
  const [alex, mara] = await Promise.all([createPeer('Alex'), createPeer('Mara')]);
  await alex.addMutualContact(mara);
  const page = await openPhone({ from: alex });
  await mara.sendText(alex, 'Saturday works');
  await expect(getButton(page, /Saturday works/)).toBeVisible();

  await chooseInSwitcher(page, 'Add account');
  await submitConnectForm(page, servers.remote.host, 'Work');
  await expect(page.getByText(EMPTY_CHAT_LIST)).toBeVisible();
  await expect(getButton(page, /1 unread in other accounts$/)).toBeVisible();

  await page.reload();
  await mara.sendText(alex, 'Same trailhead?');
  await expect(getButton(page, /2 unread in other accounts$/)).toBeVisible();

  await chooseInSwitcher(page, /Alex.*2/);
  await expect(getButton(page, /Same trailhead/).getByLabel('2 unread')).toBeVisible();
});

test('two accounts on one phone write to each other, and keep it over a reload', async ({
  createPeer,
  openPhone,
  servers,
}) => {
  const phone = await createPeer('Alex');
  const work = await phone.createAccount({ host: servers.remote.host, displayName: 'Work' });
  const page = await openPhone({
    from: phone,
    query: { link: `waxwing://contact/${work.address}` },
  });
  await getButton(page, 'Find').click();
  await getButton(page, 'Open chat').click();
  await sendMessage(page, 'Note for Monday');
  await getButton(page, 'Back').click();

  await chooseInSwitcher(page, /Work/);
  await getButton(page, 'Requests (1)').click();
  await getButton(page, /^Accept/).click();
  await sendMessage(page, 'Got it');
  await expect(page.getByRole('article', { name: /Got it.*Delivered/ })).toBeVisible();

  await page.goto(page.url().replace(/link=[^&]*/, ''));
  await chooseInSwitcher(page, /Alex/);
  await getButton(page, /Got it/).click();
  await expect(page.getByRole('article', { name: /Note for Monday.*Delivered/ })).toBeVisible();
});

test('a chat with a new message moves to the top of the list', async ({
  createPeer,
  openPhone,
}) => {
  const [alex, mara, idris] = await Promise.all([
    createPeer('Alex'),
    createPeer('Mara'),
    createPeer('Idris'),
  ]);
  await alex.addMutualContact(mara);
  await alex.addMutualContact(idris);
  await alex.sendText(idris, 'Earlier');
  const page = await openPhone({ from: alex });
  const getTop = async (name: RegExp) => (await getButton(page, name).boundingBox())!.y;
  const firstRowTop = await getTop(/Earlier/);

  await mara.sendText(alex, 'Later');
  await expect.poll(() => getTop(/Later/)).toBe(firstRowTop);
});

// Only a browser shows which of several overlapping views takes a touch.
import type { Page } from '@playwright/test';

import { chooseInSwitcher } from './support/account-page';
import { expect, test } from './support/fixtures';

const SCRIM_POINT = { x: 10, y: 150 };

/** Returns the centre of the sheet's handle, once the sheet has stopped moving. */
async function openSheet(page: Page) {
  await page.getByRole('button', { name: /^Accounts and settings/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Settings/ })
    .hover();
  const handle = (await page.getByRole('button', { name: 'Close' }).boundingBox())!;
  return { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };
}

test('a tap on the scrim closes a sheet', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex');
  await openSheet(page);
  await page.mouse.click(SCRIM_POINT.x, SCRIM_POINT.y);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging the handle closes a sheet', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex');
  const { x, y } = await openSheet(page);
  // Unlike a finger, a mouse selects text, which ends the gesture.
  await page.addStyleTag({ content: 'body { user-select: none }' });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 150, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap on the scrim cancels a dialog', async ({ openPhoneWithAccount }) => {
  const { page } = await openPhoneWithAccount('Alex');
  await chooseInSwitcher(page, /^Settings/);
  const removeButton = page.getByRole('button', { name: /^Remove account/ });
  await removeButton.click();
  await page.getByRole('button', { name: 'Cancel' }).hover();
  await page.mouse.click(SCRIM_POINT.x, SCRIM_POINT.y);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeHidden();
  await expect(removeButton).toBeVisible();
});

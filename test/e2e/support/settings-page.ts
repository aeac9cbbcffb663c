import type { Page } from '@playwright/test';

import type { PreviewSettings } from '../../../dev/preview/platform';

/** From the chat list. */
export async function openSettings(page: Page) {
  await page.getByRole('button', { name: /^Accounts and settings/ }).click();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
}

/** Leaves the app, changes the phone, and returns to the app. */
export function changeDevice(page: Page, changes: Partial<PreviewSettings>) {
  return page.evaluate((settings) => {
    window.phone.lifecycle.setForeground(false);
    window.phone.changeSettings(settings);
    window.phone.lifecycle.setForeground(true);
  }, changes);
}

import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Presses a button of the open dialog or sheet, and waits until that modal has closed. */
export async function pressInDialog(page: Page, name: string | RegExp) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  const element = await button.elementHandle();
  await button.click();
  await element?.waitForElementState('hidden');
}

export async function closeModal(page: Page) {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function pressInDialog(page: Page, name: string | RegExp) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  const element = await button.elementHandle();
  await button.click();
  await element?.waitForElementState('hidden');
}

export function scanCode(page: Page, text: string) {
  return page.evaluate((code) => window.phone.qrScanner.scanText(code), text);
}

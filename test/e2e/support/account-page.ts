import type { Page } from '@playwright/test';

export const EMPTY_CHAT_LIST = 'No chats yet – scan or enter an address.';

/** Fills in and submits the form that creates an account. */
export async function submitConnectForm(page: Page, server: string, displayName: string) {
  await page.getByLabel('Server address').fill(server);
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Create my identity' }).click();
}

/** Opens the account switcher from the chat list, and presses one of its rows. */
export async function chooseInSwitcher(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name: /^Accounts and settings/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name }).click();
  await sheet.waitFor({ state: 'hidden' });
}

import type { Page } from '@playwright/test';

import { chooseInSwitcher } from './account-page';

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** From the chat list. */
export async function openAdminTab(page: Page, name: string) {
  await chooseInSwitcher(page, /^Server admin/);
  await selectTab(page, name);
}

import type { Page } from '@playwright/test';

import { pressButton } from './controls';

export async function findPeer(page: Page, text: string) {
  await page.getByLabel('Address or alias').fill(text);
  await pressButton(page, 'Find');
}

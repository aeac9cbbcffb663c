import type { Page } from '@playwright/test';

/** Makes the real server's key bundles carry a valid identity key that belongs to someone else. */
export function substituteIdentityKey(page: Page) {
  return page.route('**/keys/*', async (route) => {
    const response = await route.fetch();
    const identityKey = await route.request().headerValue('Waxwing-Key');
    await route.fulfill({ response, json: { ...(await response.json()), identityKey } });
  });
}

import type { Page } from '@playwright/test';

import { createProblemResponse } from '../../stand-in/problems';

/** Keeps the requests that match `url` pending. Returns the function that ends them and the hold. */
export async function holdRequests(page: Page, url: string) {
  let endHold: (outcome: 'continue' | 'abort') => void;
  const outcome = new Promise<'continue' | 'abort'>((resolve) => (endHold = resolve));
  await page.route(url, async (route) => route[await outcome]());
  return async (action: 'continue' | 'abort') => {
    endHold(action);
    await page.unrouteAll({ behavior: 'wait' });
  };
}

/** Answers the next request that matches `url` with the server's response for an error code. */
export function refuseNextRequest(
  page: Page,
  url: string,
  ...problem: Parameters<typeof createProblemResponse>
) {
  const { status, body } = createProblemResponse(...problem);
  return page.route(url, (route) => route.fulfill({ status, body }), { times: 1 });
}

/** Answers the next request that matches `url` with the status 200 and `json`. */
export function answerNextRequest(page: Page, url: string, json: object) {
  return page.route(url, (route) => route.fulfill({ json }), { times: 1 });
}

/** Overwrites `fields` in the real server's responses to the requests that match `url`. */
export function alterResponses(page: Page, url: string, fields: object) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

import type { Page } from '@playwright/test';

import { buildHistory, seedMessages } from '../support/seed-messages';
import { getBubble, getComposer, openChat, test } from './support/conversation-page';
import { expect } from './support/fixtures';

/** Presses the bubble with `text` and moves `distance` pixels to the right, without releasing. */
async function dragBubble(page: Page, text: string, distance: number) {
  await getBubble(page, text).hover();
  const { x, y } = (await getBubble(page, text).boundingBox())!;
  await page.mouse.move(x + 40, y + 15);
  await page.mouse.down();
  await page.mouse.move(x + 40 + distance, y + 15, { steps: 6 });
}

for (const [description, messageCount] of [
  ['shorter', 3],
  ['longer', 300],
] as const) {
  test(`a swipe replies to its message, in a chat ${description} than the screen`, async ({
    chat: { alex, mara },
    openPhone,
  }) => {
    await seedMessages(alex, mara, buildHistory(messageCount));
    const page = await openPhone({ from: alex });
    await openChat(page, 'Mara');
    const text = `Message ${messageCount - 2}`;

    await dragBubble(page, text, 120);
    await page.mouse.up();

    await expect(page.getByText(/^Replying to/).locator('..')).toContainText(text);
    await expect(getComposer(page)).toBeFocused();
  });
}

test('a short swipe returns the bubble and starts no reply', async ({
  chat: { alex, mara },
  openPhone,
}) => {
  await seedMessages(alex, mara, [{ body: 'Question' }]);
  const page = await openPhone({ from: alex });
  await openChat(page, 'Mara');
  const bubbleAndCopy = page.getByRole('article', { includeHidden: true });

  await dragBubble(page, 'Question', 45);
  await expect(bubbleAndCopy).toHaveCount(2);
  await page.mouse.up();

  await expect(bubbleAndCopy).toHaveCount(1);
  await expect(page.getByText(/^Replying to/)).toBeHidden();
});

import type { Page } from '@playwright/test';

import { buildHistory, type SeededMessage, seedMessages } from '../support/seed-messages';
import {
  getBubble,
  getComposer,
  openChat,
  sendMessage,
  test as base,
} from './support/conversation-page';
import { changeSettings } from './support/device';
import { expect } from './support/fixtures';

const MESSAGE_COUNT = 5000;
const SCROLL_STEP = 400;
const STEP_POLLING = { intervals: [50], timeout: 5000 };

interface LongChat {
  page: Page;
  receiveMessage(text: string): Promise<unknown>;
  waitUntilSent(text: string): Promise<unknown>;
}

const test = base.extend<{
  openLongChat(overrides?: Record<number, SeededMessage>): Promise<LongChat>;
}>({
  openLongChat: ({ chat: { alex, mara }, openPhone }, use) =>
    use(async (overrides) => {
      // Rows of different heights make the list correct its estimates as it scrolls.
      const history = buildHistory(MESSAGE_COUNT, overrides).map((message, index) =>
        index % 7 === 6 ? { ...message, body: message.body + '\nmore'.repeat(index % 9) } : message,
      );
      await seedMessages(alex, mara, history);
      const page = await openPhone({ from: alex });
      await openChat(page, 'Mara');
      return {
        page,
        receiveMessage: (text) => mara.sendText(alex, text),
        waitUntilSent: (text) => mara.waitForMessage(alex, text, 'sent'),
      };
    }),
});

/** The number in the lowest bubble that starts in the list. Rows below it may be recycled. */
function readLastVisibleNumber(page: Page) {
  return page.getByTestId('message-list').evaluate((list) => {
    const { bottom } = list.getBoundingClientRect();
    const numbers = [...list.querySelectorAll('[role=article]')]
      .filter((bubble) => bubble.getBoundingClientRect().top < bottom)
      .map((bubble) => Number(/Message (\d+)/.exec(bubble.ariaLabel ?? '')?.[1]));
    return Math.max(...numbers);
  });
}

/** Scrolls a step at a time until `lastNumber`, and returns how many messages each step passed. */
async function scrollToNumber(page: Page, lastNumber: number) {
  const stepSizes: number[] = [];
  let number = await readLastVisibleNumber(page);
  const direction = Math.sign(lastNumber - number);
  await page.mouse.move(200, 400);
  while (Math.sign(lastNumber - number) === direction) {
    const previousNumber = number;
    // In a browser, FlashList sets an absolute offset after a page loads, which can undo one step.
    await expect(async () => {
      await page.mouse.wheel(0, direction * SCROLL_STEP);
      await expect
        .poll(async () => (number = await readLastVisibleNumber(page)), STEP_POLLING)
        .not.toBe(previousNumber);
    }).toPass({ timeout: 30_000 });
    stepSizes.push((number - previousNumber) * direction);
  }
  return stepSizes;
}

test('paging far back and forward again never jumps', async ({ openLongChat }) => {
  const { page } = await openLongChat();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport({ ratio: 1 });

  const stepSizes = [...(await scrollToNumber(page, 4660)), ...(await scrollToNumber(page, 4980))];

  expect(stepSizes.filter((size) => size < 1 || size > 20)).toEqual([]);
});

test('a chat opens at the end of a last message taller than the screen', async ({
  openLongChat,
}) => {
  const { page } = await openLongChat({ 5000: { body: 'Line\n'.repeat(80) + 'example.org' } });

  await expect(page.getByRole('link')).toBeInViewport({ ratio: 1 });
});

test('a quote jumps to a distant original, and the button returns', async ({ openLongChat }) => {
  const { page } = await openLongChat({ 5000: { replyToIndex: 999 } });

  await page.getByRole('button', { name: /^Reply to .*Message 1000$/ }).click();
  await expect(page.getByTestId('message-highlight')).toBeInViewport();
  await expect(getBubble(page, 'Message 1000')).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeHidden();
});

test('a jump in the first frame of the list is not undone', async ({ openLongChat }) => {
  const { page } = await openLongChat({ 5000: { replyToIndex: 4974 } });
  await page.getByRole('button', { name: 'Back' }).click();

  // Playwright's own click would wait until the list is still.
  const quoteClick = page.waitForFunction(() => {
    const quote = document.querySelector<HTMLElement>('[aria-label^="Reply to"]');
    quote?.click();
    return quote !== null;
  });
  await openChat(page, 'Mara');
  await quoteClick;

  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await expect(page.getByTestId('message-highlight')).toBeHidden();
  await expect(getBubble(page, 'Message 4975')).toBeInViewport({ ratio: 1 });
});

test('the pinned bar steps through near and distant pins', async ({ openLongChat }) => {
  const isPinned = true;
  const { page } = await openLongChat({ 1: { isPinned }, 2500: { isPinned }, 4975: { isPinned } });

  for (const text of ['Message 4975', 'Message 2500', 'Message 1', 'Message 4975']) {
    await page.getByRole('button', { name: new RegExp(`^Pinned · . of 3 ${text}$`) }).click();
    await expect(getBubble(page, text)).toBeInViewport({ ratio: 1 });
  }
});

test('a chat opens at its first unread message, and counts those not yet seen', async ({
  openLongChat,
}) => {
  const unreadMessages = Array.from({ length: 200 }, (_, index) => [
    4801 + index,
    { direction: 'in', isUnread: true },
  ]);
  const { page } = await openLongChat(Object.fromEntries(unreadMessages));

  await expect(page.getByRole('heading', { name: '200 unread' })).toBeInViewport();
  await expect(getBubble(page, 'Message 4801')).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole('button', { name: /^Jump to latest, 1[89]\d unread$/ }),
  ).toBeVisible();
});

test('a new message moves the list only while it is at the end', async ({ openLongChat }) => {
  const { page, receiveMessage } = await openLongChat();
  await receiveMessage('Seen at once');
  await expect(getBubble(page, 'Seen at once')).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -SCROLL_STEP);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  const number = await readLastVisibleNumber(page);
  await receiveMessage('Out of sight');
  await expect(page.getByRole('button', { name: 'Jump to latest, 1 unread' })).toBeVisible();
  expect(await readLastVisibleNumber(page)).toBe(number);

  await sendMessage(page, 'Back at the end');
  await expect(getBubble(page, 'Back at the end')).toBeInViewport({ ratio: 1 });
});

test('the list stays at the end through a burst larger than the window', async ({
  openLongChat,
}) => {
  const { page, receiveMessage } = await openLongChat();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport();

  for (let number = 1; number <= 150; number += 1) await receiveMessage(`Burst ${number}`);

  await expect(getBubble(page, 'Burst 150')).toBeInViewport({ ratio: 1 });
});

test('the list stays at the end while several mailbox pages arrive', async ({ openLongChat }) => {
  const { page, receiveMessage, waitUntilSent } = await openLongChat();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport();
  await changeSettings(page, { isInAirplaneMode: true });
  for (let number = 1; number <= 1000; number += 1) await receiveMessage(`Waiting ${number}`);
  await waitUntilSent('Waiting 1000');

  await changeSettings(page, { isInAirplaneMode: false });

  await expect(getBubble(page, 'Waiting 1000')).toBeInViewport({ ratio: 1, timeout: 60_000 });
});

test('the last message stays visible when the composer grows and the window shrinks', async ({
  openLongChat,
}) => {
  const { page } = await openLongChat();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });
  await getComposer(page).fill('One\nTwo\nThree');

  await expect(getBubble(page, 'Message 5000')).toBeInViewport({ ratio: 1 });
});

test('returning from the profile keeps the position', async ({ openLongChat }) => {
  const { page } = await openLongChat();
  await expect(getBubble(page, 'Message 5000')).toBeInViewport();
  await scrollToNumber(page, 4980);
  const number = await readLastVisibleNumber(page);

  await page.getByRole('button', { name: /Open profile$/ }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => readLastVisibleNumber(page)).toBe(number);
});

import type { Page } from '@playwright/test';

import type { OnlinePhone } from '../../../dev/node/online-phone';
import { test as base, expect } from './fixtures';

interface Chat {
  alex: OnlinePhone;
  mara: OnlinePhone;
  /** Mara's id on Alex's phone. */
  contactId: number;
}

/** `chat`: two accepted contacts on two servers. Alex knows the other as "Mara Lindqvist". */
export const test = base.extend<{ chat: Chat }>({
  chat: async ({ createPeer, servers }, use) => {
    const alex = await createPeer('Alex');
    const mara = await createPeer('Mara', { server: servers.remote });
    await alex.addMutualContact(mara);
    const contactId = await alex.getContactId(mara);
    await alex.client.contacts.setNickname(contactId, 'Mara Lindqvist');
    await alex.client.contacts.setVerified(contactId, true);
    await use({ alex, mara, contactId });
  },
});

/** Opens a chat from the chat list. */
export async function openChat(page: Page, name: string) {
  await page.getByRole('button').filter({ hasText: name }).first().click();
  await expect(page.getByRole('button', { name: /Open profile$/ })).toBeVisible();
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** The bubble whose own text, not its quote, is `text`. */
export function getBubble(page: Page, text: string) {
  return page.getByRole('article', { name: `: ${text}, ` }).filter({
    hasNot: page.getByRole('button', { name: `: ${text}` }),
  });
}

export async function sendMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function openMessageSheet(page: Page, text: string) {
  const bubble = getBubble(page, text);
  await bubble.hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Delete for me' })).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
}

export async function runMessageAction(page: Page, text: string, action: string) {
  await openMessageSheet(page, text);
  await page.getByRole('button', { name: action, exact: true }).click();
  await expect(page.getByRole('button', { name: 'Delete for me' })).toBeHidden();
}

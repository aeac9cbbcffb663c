// Drives the preview's stand-ins for the phone's hardware and system.
import type { Page } from '@playwright/test';

import type { PreviewSettings } from '../../../dev/preview/platform';

export function changeSettings(page: Page, changes: Partial<PreviewSettings>) {
  return page.evaluate((settings) => window.phone.changeSettings(settings), changes);
}

export function setForeground(page: Page, isInForeground: boolean) {
  return page.evaluate((value) => window.phone.lifecycle.setForeground(value), isInForeground);
}

/** Leaves the app, applies `changes`, and returns to the app, which then reads them. */
export async function changeSettingsInBackground(page: Page, changes: Partial<PreviewSettings>) {
  await setForeground(page, false);
  await changeSettings(page, changes);
  await setForeground(page, true);
}

/** Returns the notifications that are showing when the wake has ended. */
export function fireWake(page: Page) {
  return page.evaluate(async () => {
    await window.phone.push.fireWake();
    return window.phone.notifications.listNotifications();
  });
}

/** Also brings the app to the foreground, as the system does. */
export async function tapNotification(page: Page, notificationId: string) {
  await setForeground(page, true);
  await page.evaluate((id) => window.phone.notifications.tapNotification(id), notificationId);
}

export function scanCode(page: Page, text: string) {
  return page.evaluate((code) => window.phone.qrScanner.scanText(code), text);
}

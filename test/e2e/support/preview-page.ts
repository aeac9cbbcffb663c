import type { BrowserContext, ConsoleMessage } from '@playwright/test';

import type { PhoneImage } from '../../../dev/demo/phone-image';
import type {} from '../../../dev/preview/phone';

/** Messages of the browser and of libraries, which no change to the app can remove. */
const THIRD_PARTY_MESSAGES = [
  // Chromium logs every failed request and every error status.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Chromium logs a frame that is sent between the loss of a connection and its close event.
  /^WebSocket is already in CLOSING or CLOSED state/,
  // react-native-modal.
  /^Accessing element\.ref was removed in React 19/,
  // react-native-web, about props that are right on a phone.
  /^props\.pointerEvents is deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
];

export interface PreviewOptions {
  /** The accounts and data that the phone starts with. */
  image?: PhoneImage;
  /** Parameters of the preview's URL, such as `fontScale`, `insets` and `link`. */
  query?: Record<string, string>;
}

function isOwnProblem(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()))
  );
}

/** Appends each uncaught exception, console error and console warning to `problems`. */
export function recordProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (event) => problems.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => isOwnProblem(message) && problems.push(message.text()));
}

/** Resolves once the app has started and `window.phone` is set. */
export async function openPreviewPage(
  context: BrowserContext,
  previewUrl: string,
  { image, query }: PreviewOptions,
) {
  const parameters = new URLSearchParams(query);
  if (image) {
    parameters.set('demo', image.id);
    await context.route(`**/demo/${image.id}.json`, (route) => route.fulfill({ json: image }));
  }
  const page = await context.newPage();
  await page.goto(`${previewUrl}/?${parameters}`);
  await page.waitForFunction(() => 'phone' in window);
  return page;
}

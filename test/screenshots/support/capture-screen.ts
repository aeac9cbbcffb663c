import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page, test } from '@playwright/test';

import type {} from '../../../dev/preview/phone';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const LIGHT = { name: 'light', colorScheme: 'light', viewport: PHONE, fontScale: 1 } as const;
const VARIANTS = [
  LIGHT,
  { name: 'dark', colorScheme: 'dark', viewport: PHONE, fontScale: 1 },
  { name: 'large', colorScheme: 'light', viewport: SMALL_PHONE, fontScale: 2 },
] as const;

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A phone scrolls by touch and by its screen reader's gestures, without keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

interface CaptureOptions {
  /** An element to bring into view in each variant, for a screen that large text makes long. */
  scrollTo?: Locator;
}

/** Resolves once no element has moved or faded for several frames. Spinners do not count. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 8;
    const MAX_FRAME_COUNT = 180;
    await document.fonts.ready;
    let previousLayout = '';
    let stableCount = 0;
    for (let frame = 0; frame < MAX_FRAME_COUNT && stableCount < STABLE_FRAME_COUNT; frame += 1) {
      await new Promise(requestAnimationFrame);
      const layout = JSON.stringify(
        [...document.querySelectorAll<HTMLElement>('div:not([role=progressbar] *)')].map(
          (element) => [element.getBoundingClientRect(), element.style.opacity],
        ),
      );
      stableCount = layout === previousLayout ? stableCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await page.evaluate((fontScale) => window.display.setFontScale(fontScale), variant.fontScale);
  await waitForStableLayout(page);
}

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second tab, for frames that the app does not have.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html.slice(0, 300)}`),
  );
}

async function captureVariants(page: Page, name: string, { scrollTo }: CaptureOptions = {}) {
  const directory = join(OUTPUT_DIRECTORY, basename(test.info().file, '.spec.ts'));
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await scrollTo?.scrollIntoViewIfNeeded();
    const path = join(directory, `${name}.${variant.name}.png`);
    await page.screenshot({ path, animations: 'disabled' });
    expect.soft(await listViolations(page), `${name} (${variant.name})`).toEqual([]);
  }
  await applyVariant(page, LIGHT);
}

function getToast(page: Page) {
  return page.getByTestId('toastAnimatedContainer').getByRole('alert');
}

/** Dispatches the click directly, because the toast may expire or be behind a modal. */
function dismissToast(page: Page) {
  return getToast(page).evaluateAll((toasts: HTMLElement[]) => toasts[0]?.click());
}

/**
 * Saves what `page` shows as `screenshots/<spec>/<name>.<variant>.png`, in light, in dark, and on a
 * small phone with 200% text. An accessibility violation fails the test without ending it.
 */
export async function captureScreen(page: Page, name: string, options?: CaptureOptions) {
  await dismissToast(page);
  // The pointer would leave a hover state on whatever it last clicked.
  await page.mouse.move(0, 0);
  await captureVariants(page, name, options);
}

/** Like `captureScreen`, but waits for `text` and keeps it in view. */
export async function captureText(page: Page, name: string, text: string | RegExp) {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.waitFor();
  await captureScreen(page, name, { scrollTo: element });
}

/** Like `captureScreen`, but waits for a toast with `text` and keeps it from expiring. */
export async function captureToast(page: Page, name: string, text: string | RegExp) {
  const toast = getToast(page).filter({ hasText: text });
  await toast.hover({ position: { x: 4, y: 20 } });
  // A toast does not expire during a drag, and a sideways drag does not move it.
  const { x, y } = (await toast.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 12, y + 20, { steps: 2 });
  await captureVariants(page, name);
  await expect(toast).toBeVisible();
  await page.mouse.up();
  await dismissToast(page);
}

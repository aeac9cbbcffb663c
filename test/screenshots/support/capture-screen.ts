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
  await page.evaluate((fontScale) => {
    window.display.simulateInsets();
    window.display.setFontScale(fontScale);
  }, variant.fontScale);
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

/**
 * Saves what `page` shows as `screenshots/<spec>/<name>.<variant>.png`, in light, in dark, and on a
 * small phone with 200% text. An accessibility violation fails the test without ending it.
 */
export async function captureScreen(page: Page, name: string, { scrollTo }: CaptureOptions = {}) {
  const directory = join(OUTPUT_DIRECTORY, basename(test.info().file, '.spec.ts'));
  // The pointer would leave a hover state on whatever it last clicked.
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await scrollTo?.scrollIntoViewIfNeeded();
    const path = join(directory, `${name}.${variant.name}.png`);
    await page.screenshot({ path, animations: 'disabled' });
    expect.soft(await listViolations(page), `${name} (${variant.name})`).toEqual([]);
  }
  await applyVariant(page, LIGHT);
}

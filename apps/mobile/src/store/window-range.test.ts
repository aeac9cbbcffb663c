import type { WindowEntry } from '@waxwing/client';

import { createRange, extendRange, MAX_WINDOW_SIZE, PAGE_SIZE } from './window-range';

test.each([
  ['older', -1],
  ['newer', 1],
] as const)('paging to %s messages keeps the window bounded and resizes it', (side, direction) => {
  let range = createRange(50_000);
  for (let page = 0; page < 50; page += 1) {
    const size = range.olderCount + range.newerCount;
    const firstSequence = range.anchorSequence - range.olderCount;
    const entries = Array.from(
      { length: size },
      (_, index) => ({ sequence: firstSequence + index }) as WindowEntry,
    );
    range = extendRange(range, { entries, hasOlder: true, hasNewer: true }, side);
    expect(range.olderCount + range.newerCount).not.toBe(size);
    expect(range.olderCount + range.newerCount).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
  }
  expect((range.anchorSequence - 50_000) * direction).toBeGreaterThan(40 * PAGE_SIZE);
});

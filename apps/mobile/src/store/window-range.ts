import type { MessageWindow, WindowRange } from '@waxwing/client';

/** More rows than two screens hold. */
export const PAGE_SIZE = 60;

/** A window of this many entries shrinks to two pages instead of growing. */
export const MAX_WINDOW_SIZE = 5 * PAGE_SIZE;

export function createRange(anchorSequence: number): WindowRange {
  return { anchorSequence, olderCount: PAGE_SIZE, newerCount: PAGE_SIZE };
}

/**
 * The range that reaches one page further on `side`. The window never slides at a constant size,
 * because FlashList restores the scroll position only when the number of rows changes.
 */
export function extendRange(
  range: WindowRange,
  { entries }: MessageWindow,
  side: 'older' | 'newer',
): WindowRange {
  const edgeEntry = entries.at(side === 'older' ? 0 : -1);
  if (edgeEntry && entries.length >= MAX_WINDOW_SIZE) return createRange(edgeEntry.sequence);
  return side === 'older'
    ? { ...range, olderCount: range.olderCount + PAGE_SIZE }
    : { ...range, newerCount: range.newerCount + PAGE_SIZE };
}

/** The entry that holds `sequence`, or the next one if that message has been deleted, or -1. */
export function findEntryIndex({ entries }: MessageWindow, sequence: number): number {
  return entries.findIndex((entry) => entry.lastSequence >= sequence);
}

/** Whether the list can scroll to the entry at `index` without loading a page on the way. */
export function isClearOfPageEdges(window: MessageWindow, index: number): boolean {
  const margin = PAGE_SIZE / 2;
  return (
    (!window.hasOlder || index >= margin) &&
    (!window.hasNewer || index < window.entries.length - margin)
  );
}

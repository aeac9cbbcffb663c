/** One page of a list. Pass `nextCursor` back to read the following page. */
export interface Page<Item, Cursor = number> {
  readonly items: Item[];
  readonly nextCursor: Cursor | null;
}

/** Lists are ordered by a descending integer, so the first page starts above every value. */
export const FIRST_CURSOR = Number.MAX_SAFE_INTEGER;

export const PAGE_SIZE = 50;

/** Builds a page from the result of a query whose limit is `pageSize`. */
export function buildPage<Row extends { cursor: number }, Item>(
  rows: Row[],
  convertRow: (row: Row) => Item,
  pageSize = PAGE_SIZE,
): Page<Item> {
  return { items: rows.map(convertRow), nextCursor: rows[pageSize - 1]?.cursor ?? null };
}

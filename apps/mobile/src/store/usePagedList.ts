import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedList<Item> {
  /** Undefined until the first page has been read. */
  readonly items: Item[] | undefined;
  readonly error: Error | null;
  readonly hasMore: boolean;
  /** Reads the next page, if there is one. Give it to a list's `onEndReached`. */
  readonly loadMore: () => void;
  /** Repeats every read that failed: the counts and names beside a list usually fail with it. */
  readonly reload: () => void;
}

/**
 * A list that is read a page at a time. `readPage` gets no cursor for the first page. With
 * `keepsPreviousItems`, the items of the last `queryKey` stay until those of the new one are read.
 */
export function usePagedList<Item, Cursor>(
  queryKey: QueryKey,
  readPage: (cursor?: Cursor) => Promise<{ items: Item[]; nextCursor: Cursor | null }>,
  { keepsPreviousItems = false } = {},
): PagedList<Item> {
  const queryCache = useQueryClient();
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    items,
    error,
    hasMore: hasNextPage,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    reload: () =>
      void queryCache.refetchQueries({ predicate: ({ state }) => state.error !== null }),
  };
}

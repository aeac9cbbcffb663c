// What the screens show is read from each account's database through TanStack Query, and read again
// when the client reports a change. The scope in a query's key says which changes concern it.
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Change, Client } from '@waxwing/client';

export const queryKeys = {
  /** Read again when the account's name, role or status changes. */
  forAccount: (client: Client, ...name: QueryKey): QueryKey => [client.id, 'account', ...name],
  /** Read again when any conversation or contact changes. */
  forLists: (client: Client, ...name: QueryKey): QueryKey => [client.id, 'lists', ...name],
  /** Read again when this contact or its messages change. */
  forContact: (client: Client, contactId: number, ...name: QueryKey): QueryKey => [
    client.id,
    'contact',
    contactId,
    ...name,
  ],
  /** Comes from the account's server. The screen that changes it reads it again. */
  forServer: (client: Client, ...name: QueryKey): QueryKey => [client.id, 'server', ...name],
};

export function createQueryCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Nothing outlives its screen, so no screen opens on stale rows or on deleted text.
      queries: { gcTime: 0, staleTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

function isAffected([, scope, contactId]: QueryKey, change: Change): boolean {
  if (scope === 'account') return change.hasAccountChange;
  if (scope === 'lists') return change.contactIds.size > 0;
  return scope === 'contact' && change.contactIds.has(contactId as number);
}

/** Keeps the queries of `client` current. Returns a function that stops it. */
export function watchChanges(queryCache: QueryClient, client: Client): () => void {
  return client.addListener('change', (change) => {
    const filters = {
      queryKey: [client.id],
      predicate: ({ queryKey }: { queryKey: QueryKey }) => isAffected(queryKey, change),
    };
    // Invalidation alone would keep the result of a first read that started before the change.
    void queryCache.cancelQueries(filters);
    void queryCache.invalidateQueries(filters);
  });
}

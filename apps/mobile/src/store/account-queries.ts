import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { AccountCounts, AccountProfile, Client, ConnectionState } from '@waxwing/client';
import { useCallback, useSyncExternalStore } from 'react';

import { queryKeys } from './query-cache';

export function buildProfileQuery(client: Client): UseQueryOptions<AccountProfile> {
  return {
    queryKey: queryKeys.forAccount(client, 'profile'),
    queryFn: () => client.account.getProfile(),
  };
}

export function buildCountsQuery(client: Client): UseQueryOptions<AccountCounts> {
  return {
    queryKey: queryKeys.forLists(client, 'counts'),
    queryFn: () => client.chats.getCounts(),
  };
}

export function useAccountProfile(client: Client): UseQueryResult<AccountProfile> {
  return useQuery(buildProfileQuery(client));
}

export function useAccountCounts(client: Client): UseQueryResult<AccountCounts> {
  return useQuery(buildCountsQuery(client));
}

export function useConnectionState(client: Client): ConnectionState {
  const subscribe = useCallback(
    (onChange: () => void) => client.addListener('connection', onChange),
    [client],
  );
  return useSyncExternalStore(subscribe, () => client.connectionState);
}

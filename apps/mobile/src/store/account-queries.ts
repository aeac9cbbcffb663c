import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AccountCounts, AccountProfile, Client, ConnectionState } from '@waxwing/client';
import { useCallback, useSyncExternalStore } from 'react';

import { queryKeys } from './query-cache';

export function useAccountProfile(client: Client): UseQueryResult<AccountProfile> {
  return useQuery({
    queryKey: queryKeys.forAccount(client, 'profile'),
    queryFn: () => client.account.getProfile(),
  });
}

export function useAccountCounts(client: Client): UseQueryResult<AccountCounts> {
  return useQuery({
    queryKey: queryKeys.forLists(client, 'counts'),
    queryFn: () => client.chats.getCounts(),
  });
}

export function useConnectionState(client: Client): ConnectionState {
  const subscribe = useCallback(
    (onChange: () => void) => client.addListener('connection', onChange),
    [client],
  );
  return useSyncExternalStore(subscribe, () => client.connectionState);
}

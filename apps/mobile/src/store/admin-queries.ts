// What the admin screens show comes from the account's server, and is never stored on the phone.
import { useFocusEffect } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchServerInfo,
  type Client,
  type FederationRules,
  type Invite,
  type RegistrationPolicy,
  type Report,
  type ReportFilter,
  type ServerInfo,
  type ServerUser,
} from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import { useCallback } from 'react';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';
import { usePagedList, type PagedList } from './usePagedList';
import { useServices } from './useServices';

function buildAdminKey(client: Client, ...name: QueryKey): QueryKey {
  return queryKeys.forServer(client, 'admin', ...name);
}

export function useOwnServerInfo(): UseQueryResult<ServerInfo> {
  const client = useClient();
  const { platform } = useServices();
  return useQuery({
    queryKey: queryKeys.forServer(client, 'ownInfo'),
    queryFn: () => fetchServerInfo(platform, getHost(client.address)),
  });
}

export function useRegistrationPolicy(): UseQueryResult<RegistrationPolicy> {
  const client = useClient();
  return useQuery({
    queryKey: buildAdminKey(client, 'policy'),
    queryFn: () => client.admin.policy.getRegistrationPolicy(),
  });
}

export function useFederationRules(): UseQueryResult<FederationRules> {
  const client = useClient();
  return useQuery({
    queryKey: buildAdminKey(client, 'federation'),
    queryFn: () => client.admin.policy.getFederationRules(),
  });
}

export function useInvites(): PagedList<Invite> {
  const client = useClient();
  return usePagedList(buildAdminKey(client, 'invites'), (cursor?: string) =>
    client.admin.invites.listInvites(cursor),
  );
}

export function useServerUsers(query: string): PagedList<ServerUser> {
  const client = useClient();
  return usePagedList(
    buildAdminKey(client, 'users', query),
    (cursor?: string) => client.admin.moderation.listUsers(query, cursor),
    { keepsPreviousItems: true },
  );
}

export function useReports(filter: ReportFilter): PagedList<Report> {
  const client = useClient();
  return usePagedList(buildAdminKey(client, 'reports', filter), (cursor?: string) =>
    client.admin.moderation.listReports(filter, cursor),
  );
}

/** Returns the function that reads every admin query again. Its promise never rejects. */
export function useAdminReload(): () => Promise<void> {
  const client = useClient();
  const queryCache = useQueryClient();
  return useCallback(async () => {
    const filters = { queryKey: buildAdminKey(client) };
    // Invalidation alone would keep the result of a first read that is still in progress.
    await queryCache.cancelQueries(filters);
    await queryCache.invalidateQueries(filters);
  }, [client, queryCache]);
}

/** Reloads the screen in view when the count of reports changes, or after time away or offline. */
export function useAutomaticAdminReload(): void {
  const client = useClient();
  const { lifecycle } = useServices().platform;
  const reload = useAdminReload();
  useFocusEffect(
    useCallback(() => {
      function reloadIf(condition: boolean): void {
        if (condition) void reload();
      }
      const subscriptions = [
        client.addListener('change', ({ hasAccountChange }) => reloadIf(hasAccountChange)),
        client.addListener('connection', (state) => reloadIf(state === 'connected')),
        lifecycle.onChange(reloadIf),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [client, lifecycle, reload]),
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ContactProfile } from '@waxwing/client';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';

export function useContactProfile(contactId: number): UseQueryResult<ContactProfile> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'profile'),
    queryFn: () => client.contacts.getProfile(contactId),
  });
}

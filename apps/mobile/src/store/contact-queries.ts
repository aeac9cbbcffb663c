import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Contact, ContactProfile, MessageRequest } from '@waxwing/client';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';
import { usePagedList, type PagedList } from './usePagedList';

export function useContactProfile(contactId: number): UseQueryResult<ContactProfile> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'profile'),
    queryFn: () => client.contacts.getProfile(contactId),
  });
}

export function useRequests(): PagedList<MessageRequest> {
  const client = useClient();
  return usePagedList(queryKeys.forLists(client, 'requests'), (cursor?: number) =>
    client.requests.listRequests(cursor),
  );
}

export function useBlockedContacts(): PagedList<Contact> {
  const client = useClient();
  return usePagedList(queryKeys.forLists(client, 'blocked'), (cursor?: number) =>
    client.blocks.listBlockedContacts(cursor),
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Conversation, Message } from '@waxwing/client';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';

export function useConversation(contactId: number): UseQueryResult<Conversation> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'conversation'),
    queryFn: () => client.chats.getConversation(contactId),
  });
}

/** Newest first. */
export function usePinnedMessages(contactId: number): UseQueryResult<Message[]> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'pins'),
    queryFn: async () => (await client.messages.listPinnedMessages(contactId)).reverse(),
  });
}

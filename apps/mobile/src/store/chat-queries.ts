import type { Conversation, MessageMatch } from '@waxwing/client';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';
import { usePagedList, type PagedList } from './usePagedList';

export function useChatList(): PagedList<Conversation> {
  const client = useClient();
  return usePagedList(queryKeys.forLists(client, 'chats'), (cursor?: number) =>
    client.chats.listChats(cursor),
  );
}

export function useChatMatches(query: string): PagedList<Conversation> {
  const client = useClient();
  return usePagedList(
    queryKeys.forLists(client, 'chatMatches', query),
    (cursor?: number) => client.search.searchChats(query, cursor),
    { keepsPreviousItems: true },
  );
}

export function useMessageMatches(query: string): PagedList<MessageMatch> {
  const client = useClient();
  return usePagedList(
    queryKeys.forLists(client, 'messageMatches', query),
    (cursor?: number) => client.search.searchMessages(query, cursor),
    { keepsPreviousItems: true },
  );
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Conversation, Message } from '@waxwing/client';

import { queryKeys } from './query-cache';
import { useClient } from './useClient';

export interface ConversationWithPins extends Conversation {
  /** Newest first. */
  readonly pins: readonly Message[];
}

/** One query for both, so that a change renders the screen once. */
export function useConversation(contactId: number): UseQueryResult<ConversationWithPins> {
  const client = useClient();
  return useQuery({
    queryKey: queryKeys.forContact(client, contactId, 'conversation'),
    queryFn: async () => {
      const [conversation, pins] = await Promise.all([
        client.chats.getConversation(contactId),
        client.messages.listPinnedMessages(contactId),
      ]);
      return { ...conversation, pins: pins.reverse() };
    },
  });
}

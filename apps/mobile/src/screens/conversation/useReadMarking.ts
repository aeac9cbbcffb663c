import type { Conversation } from '@waxwing/client';
import { useEffect } from 'react';

import { useClient } from '../../store/useClient';
import { useServices } from '../../store/useServices';

/** Marks the messages up to `seenSequence` as read. Null means that the user sees none. */
export function useReadMarking(conversation: Conversation, seenSequence: number | null): void {
  const client = useClient();
  const { reportError } = useServices().platform;
  const { firstUnreadSequence, contact } = conversation;
  useEffect(() => {
    if (seenSequence === null || firstUnreadSequence === null) return;
    if (firstUnreadSequence > seenSequence) return;
    client.chats.markRead(contact.id, seenSequence).catch(reportError);
  }, [client, contact.id, firstUnreadSequence, seenSequence, reportError]);
}

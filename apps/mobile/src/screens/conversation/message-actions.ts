import type { Message } from '@waxwing/client';

import { isPendingEntry } from '../../store/usePendingMessages';

export type MessageAction = 'retry' | 'reply' | 'pin' | 'unpin' | 'copy' | 'delete';

/** What the sheet and a screen reader offer for `message`, in order. */
export function listMessageActions(message: Message, canSend: boolean): MessageAction[] {
  if (isPendingEntry(message)) return [];
  if (message.type !== 'text') return ['delete'];
  const actions: MessageAction[] = [];
  if (canSend && message.state === 'failed') actions.push('retry');
  if (canSend) actions.push('reply');
  return [...actions, message.isPinned ? 'unpin' : 'pin', 'copy', 'delete'];
}

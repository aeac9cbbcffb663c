import { isBlocked, type Conversation, type MessageState } from '@waxwing/client';

import { describeContent, formatSingleLine, i18n } from '../../i18n';

export interface ChatPreview {
  readonly kind: 'message' | 'draft' | 'blocked' | 'notice';
  readonly text: string;
  /** The state of the last message, if the user sent it and the preview is about it. */
  readonly state: MessageState | null;
}

/** Chooses a chat's second line. A failed or an unread message takes priority over a draft. */
export function getChatPreview({
  contact,
  lastMessage,
  draft,
  unreadCount,
}: Conversation): ChatPreview {
  if (isBlocked(contact))
    return { kind: 'blocked', text: i18n.t('chats:row.blocked'), state: null };
  if (draft.trim() !== '' && unreadCount === 0 && lastMessage?.state !== 'failed')
    return { kind: 'draft', text: formatSingleLine(draft), state: null };
  if (lastMessage === null)
    return { kind: 'notice', text: i18n.t('chats:row.noMessages'), state: null };
  const { type, preview, state } = lastMessage;
  return { kind: 'message', text: formatSingleLine(describeContent(type, preview)), state };
}

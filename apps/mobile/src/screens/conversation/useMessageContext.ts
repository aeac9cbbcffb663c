import type { Message } from '@waxwing/client';
import { createContext, use } from 'react';

import type { MessageAction } from './message-actions';

/** What all the messages of a conversation share. A change renders every row again. */
export interface MessageContextValue {
  /** The name of each direction's author, isolated for use inside a sentence. */
  readonly authors: Readonly<Record<Message['direction'], string>>;
  /** Translated once, because every bubble lists them for screen readers. */
  readonly actionLabels: Readonly<Record<MessageAction, string>>;
  readonly contactHost: string;
  readonly ownHost: string;
  readonly canSend: boolean;
  readonly canOpenLinks: boolean;
  readonly openActions: (message: Message) => void;
  readonly runAction: (action: MessageAction, message: Message) => void;
  readonly jumpToMessage: (sequence: number) => void;
  readonly openLink: (url: string) => void;
}

export const MessageContext = createContext<MessageContextValue | null>(null);

export function useMessageContext(): MessageContextValue {
  const value = use(MessageContext);
  if (value === null) throw new Error('useMessageContext needs a MessageContext above it');
  return value;
}

import {
  buildQuotePreview,
  type DraftOriginal,
  type Message,
  type WindowEntry,
} from '@waxwing/client';
import { useMemo, useRef, useState } from 'react';

import { useClient } from './useClient';
import { useServices } from './useServices';

interface PendingMessage {
  readonly entry: WindowEntry;
  /** Null until the database has stored the message. */
  readonly storedSequence: number | null;
}

interface PendingMessages {
  readonly pendingEntries: readonly WindowEntry[];
  /** Rejects if the message could not be stored. */
  readonly sendMessage: (text: string, original: DraftOriginal | null) => Promise<void>;
}

/** A pending entry has a negative sequence, because the database has not given it one. */
export function isPendingEntry({ sequence }: Message): boolean {
  return sequence < 0;
}

/**
 * Sends messages, and keeps a pending entry for each until `lastWindowSequence` reaches it. The
 * database may be busy decrypting a batch, and the bubble must not wait for that.
 */
export function usePendingMessages(contactId: number, lastWindowSequence: number): PendingMessages {
  const client = useClient();
  const { clock } = useServices().platform;
  const [messages, setMessages] = useState<readonly PendingMessage[]>([]);
  const sentCount = useRef(0);

  const remainingMessages = messages.filter(
    ({ storedSequence }) => storedSequence === null || storedSequence > lastWindowSequence,
  );
  if (remainingMessages.length < messages.length) setMessages(remainingMessages);

  async function sendMessage(text: string, original: DraftOriginal | null): Promise<void> {
    sentCount.current += 1;
    const entry: WindowEntry = {
      sequence: -sentCount.current,
      lastSequence: -sentCount.current,
      runLength: 1,
      contactId,
      direction: 'out',
      type: 'text',
      body: text.trim(),
      time: clock.getTime(),
      state: 'queued',
      failureReason: null,
      isPinned: false,
      isUnread: false,
      quote: original && {
        isDeleted: false,
        sequence: original.sequence,
        direction: original.direction,
        type: 'text',
        preview: buildQuotePreview(original.body),
      },
    };
    setMessages((current) => [...current, { entry, storedSequence: null }]);
    try {
      const storedSequence = await client.messages.sendMessage(contactId, text, original?.sequence);
      setMessages((current) =>
        current.map((message) => (message.entry === entry ? { entry, storedSequence } : message)),
      );
    } catch (error) {
      setMessages((current) => current.filter((message) => message.entry !== entry));
      throw error;
    }
  }

  const pendingEntries = useMemo(() => messages.map(({ entry }) => entry), [messages]);
  return { pendingEntries, sendMessage };
}

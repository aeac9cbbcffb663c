import type { FlashListProps } from '@shopify/flash-list';
import type { Conversation } from '@waxwing/client';
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useClient } from '../../store/useClient';
import { useServices } from '../../store/useServices';
import type { Row } from './build-rows';

const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

interface ReadMarkingOptions {
  readonly isEnabled: boolean;
  /** The last loaded message, while the list follows its end. */
  readonly followedSequence: number | undefined;
}

/** Marks messages as read, up to the last one that has been visible. Returns props for the list. */
export function useReadMarking(
  { contact, firstUnreadSequence }: Conversation,
  { isEnabled, followedSequence = 0 }: ReadMarkingOptions,
): Partial<FlashListProps<Row>> {
  const client = useClient();
  const { reportError } = useServices().platform;
  // Not state, so that scrolling does not render the list again.
  const lastVisibleSequence = useRef(0);

  const markSeenMessages = useLatestCallback(() => {
    const seenSequence = Math.max(lastVisibleSequence.current, followedSequence);
    if (!isEnabled || firstUnreadSequence === null || firstUnreadSequence > seenSequence) return;
    client.chats.markRead(contact.id, seenSequence).catch(reportError);
  });
  useEffect(() => {
    markSeenMessages();
  }, [isEnabled, followedSequence, firstUnreadSequence, markSeenMessages]);

  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) => {
      const sequences = viewableItems.map(({ item }) => item.entry.lastSequence);
      lastVisibleSequence.current = Math.max(0, ...sequences);
      markSeenMessages();
    },
  };
}

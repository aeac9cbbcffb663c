import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Conversation, MessageWindow } from '@waxwing/client';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import {
  useMessageWindow,
  type MessageWindowControls,
  type ScrollTarget,
} from '../../store/useMessageWindow';
import { isClearOfPageEdges } from '../../store/window-range';
import { useDuration } from '../../theme';
import type { Row, UnreadMarker } from './build-rows';
import { useEndFollowing } from './useEndFollowing';

const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Added to a target's scroll offset, in dp. A negative one shows some context above the target. The
 * scroll view clamps the one for `latest`, which has to pass the end of the tallest message.
 */
const VIEW_OFFSETS = { latest: 100_000, unread: -48, message: -120 };

/** The route's parameters. A new object means that the route was opened again. */
export interface OpeningParameters {
  readonly sequence?: number;
}

export interface Timeline extends Pick<
  MessageWindowControls,
  'window' | 'isOpening' | 'error' | 'reload'
> {
  readonly listRef: RefObject<FlashListRef<Row> | null>;
  readonly listProps: Partial<FlashListProps<Row>>;
  readonly unreadMarker: UnreadMarker | null;
  readonly highlightedSequence: number | null;
  readonly isFollowing: boolean;
  readonly jumpToMessage: (sequence: number) => void;
  readonly jumpToLatest: () => void;
}

function getUnreadMarker({ firstUnreadSequence, unreadCount }: Conversation): UnreadMarker | null {
  return firstUnreadSequence === null
    ? null
    : { sequence: firstUnreadSequence, count: unreadCount };
}

function getOpeningTarget(conversation: Conversation, sequence?: number): ScrollTarget {
  const { firstUnreadSequence, lastSequence } = conversation;
  if (sequence !== undefined) return { kind: 'message', sequence };
  if (firstUnreadSequence !== null) return { kind: 'unread', sequence: firstUnreadSequence };
  return { kind: 'latest', sequence: lastSequence ?? 0 };
}

/** The entry that holds `sequence`, or the next one if that message has been deleted. */
function findEntryIndex({ entries }: MessageWindow, sequence: number): number {
  return entries.findIndex((entry) => entry.lastSequence >= sequence);
}

/** Which messages are loaded, and where in them the list is. */
export function useTimeline(
  conversation: Conversation,
  parameters: OpeningParameters,
  isActive: boolean,
): Timeline {
  const { window, isOpening, error, reload, loadPage, moveTo, openAt } = useMessageWindow(
    conversation.contact.id,
    getOpeningTarget(conversation, parameters.sequence),
  );
  const hasNewer = window?.hasNewer ?? false;
  const lastSequence = conversation.lastSequence ?? 0;
  const listRef = useRef<FlashListRef<Row>>(null);
  const { isFollowing, setFollowing, followIfAtEnd, listHandlers } = useEndFollowing(
    listRef,
    window,
  );
  const [unreadMarker, setUnreadMarker] = useState(() => getUnreadMarker(conversation));
  const [highlight, setHighlight] = useState<{ sequence: number } | null>(null);
  const animated = useDuration('sheet') > 0;

  // Opening the route again, or returning to messages that arrived meanwhile, reopens the list.
  const [previous, setPrevious] = useState({ parameters, isActive });
  if (previous.parameters !== parameters || previous.isActive !== isActive) {
    setPrevious({ parameters, isActive });
    const isReopened = previous.parameters !== parameters;
    if (isReopened || (isActive && isFollowing && conversation.unreadCount > 0)) {
      setUnreadMarker(getUnreadMarker(conversation));
      openAt(getOpeningTarget(conversation, isReopened ? parameters.sequence : undefined));
    }
  }

  const moveToLatest = useEffectEvent(() => moveTo(lastSequence));
  useEffect(() => {
    if (isFollowing && hasNewer) moveToLatest();
  }, [isFollowing, hasNewer, lastSequence, window]);

  useEffect(() => {
    if (highlight === null) return;
    const timer = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlight]);

  function jumpToMessage(sequence: number): void {
    const index = window ? findEntryIndex(window, sequence) : -1;
    if (!window || index === -1 || !isClearOfPageEdges(window, index)) {
      openAt({ kind: 'message', sequence });
      return;
    }
    setHighlight({ sequence });
    setFollowing(false);
    void listRef.current
      ?.scrollToIndex({ index, animated, viewOffset: VIEW_OFFSETS.message })
      .then(followIfAtEnd);
  }

  function jumpToLatest(): void {
    setFollowing(true);
    if (hasNewer) openAt({ kind: 'latest', sequence: lastSequence });
    else listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const target = window?.target;
  const targetIndex = window ? findEntryIndex(window, window.target.sequence) : -1;
  return {
    window,
    isOpening,
    error,
    reload,
    listRef,
    listProps: {
      ...listHandlers,
      initialScrollIndex: targetIndex === -1 ? undefined : targetIndex,
      initialScrollIndexParams: { viewOffset: VIEW_OFFSETS[target?.kind ?? 'latest'] },
      onLoad: () => {
        if (target?.kind === 'message') setHighlight({ sequence: target.sequence });
        followIfAtEnd();
      },
      onStartReached: () => loadPage('older'),
      onEndReached: () => loadPage('newer'),
    },
    unreadMarker,
    highlightedSequence: highlight?.sequence ?? null,
    isFollowing,
    jumpToMessage,
    jumpToLatest,
  };
}

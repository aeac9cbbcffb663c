import type { Conversation } from '@waxwing/client';
import { useRef, useState, type RefObject } from 'react';

import {
  useMessageWindow,
  type MessageWindowControls,
  type OpenWindow,
  type ScrollTarget,
} from '../../store/useMessageWindow';
import { findEntryIndex, isClearOfPageEdges } from '../../store/window-range';
import type { UnreadMarker } from './build-rows';

/** The route's parameters. A new object means that the route was opened again. */
export interface OpeningParameters {
  readonly sequence?: number;
}

interface MessageListHandle {
  /** `target` must be in the list's window. */
  readonly scrollToTarget: (target: ScrollTarget) => void;
}

export interface Timeline extends Omit<MessageWindowControls, 'openAt'> {
  readonly listHandle: RefObject<MessageListHandle | null>;
  readonly unreadMarker: UnreadMarker | null;
  readonly jumpToMessage: (sequence: number) => void;
  readonly jumpToLatest: () => void;
  /** Opens a new list as opening the chat does, with a new unread divider. */
  readonly reopenChat: () => void;
}

function getUnreadMarker({ firstUnreadSequence, unreadCount }: Conversation): UnreadMarker | null {
  return firstUnreadSequence === null
    ? null
    : { sequence: firstUnreadSequence, count: unreadCount };
}

function getLatestTarget({ lastSequence }: Conversation): ScrollTarget {
  return { kind: 'latest', sequence: lastSequence ?? 0 };
}

function getOpeningTarget(conversation: Conversation, sequence?: number): ScrollTarget {
  const { firstUnreadSequence } = conversation;
  if (sequence !== undefined) return { kind: 'message', sequence };
  if (firstUnreadSequence !== null) return { kind: 'unread', sequence: firstUnreadSequence };
  return getLatestTarget(conversation);
}

function canScrollToTarget(window: OpenWindow, { kind, sequence }: ScrollTarget): boolean {
  if (kind === 'latest') return !window.hasNewer;
  const index = findEntryIndex(window, sequence);
  return index !== -1 && isClearOfPageEdges(window, index);
}

/** The loaded messages of a chat, and the jumps between them. */
export function useTimeline(conversation: Conversation, parameters: OpeningParameters): Timeline {
  const { openAt, ...controls } = useMessageWindow(
    conversation.contact.id,
    getOpeningTarget(conversation, parameters.sequence),
  );
  const listHandle = useRef<MessageListHandle>(null);
  const [unreadMarker, setUnreadMarker] = useState(() => getUnreadMarker(conversation));

  function reopenChat(sequence?: number): void {
    setUnreadMarker(getUnreadMarker(conversation));
    openAt(getOpeningTarget(conversation, sequence));
  }

  const [previousParameters, setPreviousParameters] = useState(parameters);
  if (previousParameters !== parameters) {
    setPreviousParameters(parameters);
    reopenChat(parameters.sequence);
  }

  /** Scrolls the list if it holds `target`, and replaces the list otherwise. */
  function jumpToTarget(target: ScrollTarget): void {
    const { window, isOpening } = controls;
    if (window && !isOpening && canScrollToTarget(window, target)) {
      listHandle.current?.scrollToTarget(target);
    } else {
      openAt(target);
    }
  }

  return {
    ...controls,
    listHandle,
    unreadMarker,
    jumpToMessage: (sequence) => jumpToTarget({ kind: 'message', sequence }),
    jumpToLatest: () => jumpToTarget(getLatestTarget(conversation)),
    reopenChat,
  };
}

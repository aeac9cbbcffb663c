import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { OpenWindow, ScrollTarget } from '../../store/useMessageWindow';
import { findEntryIndex } from '../../store/window-range';
import { useDuration } from '../../theme';
import type { Row } from './build-rows';

/** Within this distance from the end, in dp, the list counts as being at the end. */
const END_TOLERANCE = 16;

const HIGHLIGHT_DURATION_MS = 2000;

/**
 * Added to a target's scroll offset, in dp. A negative one shows some context above the target. The
 * scroll view clamps the one for `latest`, which has to pass the end of the tallest message.
 */
const VIEW_OFFSETS = { latest: 100_000, unread: -48, message: -120 };

interface ScrollPosition {
  /** Whether the list has drawn its first frame. */
  readonly hasAppeared: boolean;
  /** Whether the list stays at its end when a message arrives or the keyboard opens. */
  readonly isFollowing: boolean;
  readonly highlightedSequence: number | null;
  readonly scrollToTarget: (target: ScrollTarget) => void;
  readonly listProps: Partial<FlashListProps<Row>>;
}

/**
 * Scrolls one list to its targets, and keeps it at its end until the user scrolls up. FlashList's
 * option for the latter cannot tell a new message from a newly loaded page, and skips that page.
 */
export function useScrollPosition(
  list: RefObject<FlashListRef<Row> | null>,
  window: OpenWindow,
): ScrollPosition {
  const animated = useDuration('sheet') > 0;
  const [hasAppeared, setHasAppeared] = useState(false);
  const [target, setTarget] = useState(window.target);
  const [isFollowing, setIsFollowing] = useState(target.kind === 'latest');
  // The list's events come faster than renders, so their handlers read these.
  const isFollowingNow = useRef(isFollowing);
  const animatedTarget = useRef<ScrollTarget | null>(null);
  const hasCommitted = useRef(false);
  const lastEvent = useRef({ offset: 0, maxOffset: 0 });

  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget | null>(null);
  const isHighlighted = target.kind === 'message' && target !== expiredTarget;
  useEffect(() => {
    if (!isHighlighted) return undefined;
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isHighlighted, target]);

  function setFollowing(value: boolean): void {
    if (isFollowingNow.current === value) return;
    isFollowingNow.current = value;
    setIsFollowing(value);
  }

  function keepEndVisible(): void {
    if (!isFollowingNow.current) return;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const previous = lastEvent.current;
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    lastEvent.current = { offset, maxOffset };
    if (animatedTarget.current !== null) return;
    if (maxOffset - offset <= END_TOLERANCE) {
      if (!window.hasNewer) setFollowing(true);
    } else if (offset < previous.offset && maxOffset === previous.maxOffset) {
      // A change of size also moves the offset, so only a move at the same size is the user's.
      setFollowing(false);
    }
  }

  /** For a list that has reached its end without a scroll event. */
  function followIfAtEnd(): void {
    if (list.current === null || window.hasNewer || animatedTarget.current !== null) return;
    const bottom = list.current.getAbsoluteLastScrollOffset() + list.current.getWindowSize().height;
    const { height } = list.current.getChildContainerDimensions();
    if (height - bottom <= END_TOLERANCE) setFollowing(true);
  }

  async function animateToTarget(nextTarget: ScrollTarget): Promise<void> {
    const index = findEntryIndex(window, nextTarget.sequence);
    const viewOffset = VIEW_OFFSETS[nextTarget.kind];
    animatedTarget.current = nextTarget;
    await list.current?.scrollToIndex({ index, viewOffset, animated });
    if (animatedTarget.current !== nextTarget) return;
    animatedTarget.current = null;
    followIfAtEnd();
    // Rows that were first measured during the animation have moved the target.
    await list.current?.scrollToIndex({ index, viewOffset });
  }

  function scrollToTarget(nextTarget: ScrollTarget): void {
    setTarget(nextTarget);
    setFollowing(nextTarget.kind === 'latest');
    animatedTarget.current = null;
    if (nextTarget.kind === 'latest') keepEndVisible();
    else void animateToTarget(nextTarget);
  }

  // Without an index, the list starts at its last row.
  const targetIndex = target.kind === 'latest' ? -1 : findEntryIndex(window, target.sequence);

  /** FlashList's first frame would lack the rows above the target, until the first scroll event. */
  function fillFirstFrame(): void {
    if (hasCommitted.current || list.current === null) return;
    hasCommitted.current = true;
    const lastIndex = (list.current.props.data?.length ?? 0) - 1;
    void list.current.scrollToIndex(
      targetIndex === -1
        ? { index: lastIndex, viewPosition: 1 }
        : { index: targetIndex, viewOffset: VIEW_OFFSETS[target.kind] },
    );
  }

  return {
    hasAppeared,
    isFollowing,
    highlightedSequence: isHighlighted ? target.sequence : null,
    scrollToTarget,
    listProps: {
      // FlashList repeats its initial scroll for 100 ms, so these follow the newest target.
      initialScrollIndex: targetIndex === -1 ? undefined : targetIndex,
      initialScrollIndexParams: { viewOffset: VIEW_OFFSETS[target.kind] },
      onCommitLayoutEffect: fillFirstFrame,
      onLoad: () => {
        setHasAppeared(true);
        followIfAtEnd();
      },
      onScroll: handleScroll,
      onLayout: keepEndVisible,
      onContentSizeChange: keepEndVisible,
    },
  };
}

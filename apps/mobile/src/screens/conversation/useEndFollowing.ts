import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';

import type { OpenWindow } from '../../store/useMessageWindow';
import type { Row } from './build-rows';

/** Within this distance from the end, in dp, the list counts as being at the end. */
const END_TOLERANCE = 16;

interface EndFollowing {
  /** Whether the list stays at its end when a message arrives or the keyboard opens. */
  readonly isFollowing: boolean;
  readonly setFollowing: (isFollowing: boolean) => void;
  /** For when the list may have come to rest at its end without a scroll event. */
  readonly followIfAtEnd: () => void;
  readonly listHandlers: Required<
    Pick<FlashListProps<Row>, 'onScroll' | 'onContentSizeChange' | 'onLayout'>
  >;
}

/**
 * Keeps the list at its end until the user scrolls away. FlashList's own option cannot tell a new
 * message from a newly loaded page, and would skip that page.
 */
export function useEndFollowing(
  list: RefObject<FlashListRef<Row> | null>,
  window: OpenWindow | undefined,
): EndFollowing {
  const generation = window?.generation;
  // A choice holds for one generation only, so an update that React renders late cannot undo a jump.
  const [choice, setChoice] = useState<{ generation?: number; isFollowing: boolean }>({
    isFollowing: false,
  });
  const isFollowing =
    choice.generation === generation ? choice.isFollowing : window?.target.kind === 'latest';
  // The list's events come faster than renders, so they read this copy.
  const position = useRef({ isFollowing: false, offset: 0, contentHeight: 0, height: 0 });

  const hasNewer = window?.hasNewer ?? false;

  const mountedGeneration = useRef(generation);
  useLayoutEffect(() => {
    position.current.isFollowing = isFollowing;
    mountedGeneration.current = generation;
  }, [isFollowing, generation]);

  /** A list that a jump replaced can still call its handlers, with its own measurements. */
  function isListReplaced(): boolean {
    return mountedGeneration.current !== generation;
  }

  function setFollowing(value: boolean): void {
    if (position.current.isFollowing === value) return;
    position.current.isFollowing = value;
    setChoice({ generation: mountedGeneration.current, isFollowing: value });
  }

  function keepEndVisible(): void {
    if (!position.current.isFollowing) return;
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    isFollowing,
    setFollowing,
    followIfAtEnd: () => {
      if (list.current === null || hasNewer || isListReplaced()) return;
      const bottom =
        list.current.getAbsoluteLastScrollOffset() + list.current.getWindowSize().height;
      const { height } = list.current.getChildContainerDimensions();
      if (height - bottom <= END_TOLERANCE) setFollowing(true);
    },
    listHandlers: {
      onContentSizeChange: keepEndVisible,
      onLayout: keepEndVisible,
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        if (isListReplaced()) return;
        const previous = position.current;
        const next = {
          offset: contentOffset.y,
          contentHeight: contentSize.height,
          height: layoutMeasurement.height,
        };
        position.current = { ...previous, ...next };
        const isAtEnd = next.contentHeight - next.height - next.offset <= END_TOLERANCE;
        // A change of size also moves the offset, and that is not the user's doing.
        const hasSameSize =
          next.contentHeight === previous.contentHeight && next.height === previous.height;
        const hasMovedUp = next.offset < previous.offset;
        if (isAtEnd && !hasNewer && !hasMovedUp) setFollowing(true);
        else if (!isAtEnd && hasSameSize && hasMovedUp) setFollowing(false);
      },
    },
  };
}

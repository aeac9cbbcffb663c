import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Conversation, WindowEntry } from '@waxwing/client';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenWindow } from '../../store/useMessageWindow';
import { buildRows, type Row } from './build-rows';
import { JumpButton } from './JumpButton';
import { ListCell } from './ListCell';
import { MessageRow } from './MessageRow';
import { SwipeArea } from './SwipeToReply';
import { useReadMarking } from './useReadMarking';
import { useScrollPosition } from './useScrollPosition';
import type { Timeline } from './useTimeline';

/** The next page loads this many list heights before an edge. */
const PAGING_THRESHOLD = 1;
/** How far beyond each edge of the viewport rows are rendered, in dp. */
const DRAW_DISTANCE = 250;
const POSITION_OPTIONS = { startRenderingFromBottom: true };
/** FlashList renders and measures a new list in passes of this many rows. Its default is 2. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

interface MessageListProps {
  readonly conversation: Conversation;
  readonly timeline: Timeline;
  readonly window: OpenWindow;
  readonly pendingEntries: readonly WindowEntry[];
  /** Whether the screen is focused and the app is in the foreground. */
  readonly isActive: boolean;
}

function getRowKey({ entry }: Row): string {
  return String(entry.sequence);
}

/** The index of the row at `y` dp below the top of the list's viewport, or -1. */
function findIndexAt(list: FlashListRef<Row> | null, y: number): number {
  if (list === null) return -1;
  const freeHeight = list.getWindowSize().height - list.getChildContainerDimensions().height;
  // Rows that do not fill the viewport are aligned with its bottom.
  const contentY = freeHeight > 0 ? y - freeHeight : y + list.getAbsoluteLastScrollOffset();
  return (list.props.data ?? []).findIndex((_row, index) => {
    const layout = list.getLayout(index);
    return layout !== undefined && layout.y <= contentY && contentY < layout.y + layout.height;
  });
}

/**
 * The messages of one window generation, oldest first. The scroll state belongs to the list, so its
 * late events cannot move the next.
 *
 * It is not `inverted`, because TalkBack would read it backwards. Recycling reorders the rows in the
 * view tree, but TalkBack and VoiceOver sort them by position.
 */
export function MessageList({
  conversation,
  timeline: { listHandle, unreadMarker, isOpening, loadPage, jumpToLatest, reopenChat },
  window,
  pendingEntries,
  isActive,
}: MessageListProps): ReactElement {
  // Depends on all of `window`, because FlashList repeats `onEndReached` only for new data.
  const rows = useMemo(
    () => buildRows([...window.entries, ...pendingEntries], window.hasOlder, unreadMarker),
    [window, pendingEntries, unreadMarker],
  );
  const list = useRef<FlashListRef<Row>>(null);
  const { hasAppeared, isFollowing, highlightedSequence, scrollToTarget, listProps } =
    useScrollPosition(list, window);
  useImperativeHandle(listHandle, () => ({ scrollToTarget }));

  const [wasActive, setWasActive] = useState(isActive);
  const hasMissedMessages = isActive && !wasActive && isFollowing && conversation.unreadCount > 0;
  if (wasActive !== isActive && !hasMissedMessages) setWasActive(isActive);

  // A list that follows its end is replaced when its window is full. If the window moved instead,
  // FlashList would ignore scroll events for 100 ms, and not render the rows at the new end.
  useLayoutEffect(() => {
    if (isOpening || !isActive) return;
    if (hasMissedMessages) reopenChat();
    else if (isFollowing && window.hasNewer) jumpToLatest();
  });

  const readMarkingProps = useReadMarking(conversation, {
    isEnabled: isActive && !isOpening && !hasMissedMessages,
    followedSequence: isFollowing ? window.entries.at(-1)?.lastSequence : undefined,
  });

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => (
      <MessageRow row={item} isHighlighted={item.entry.sequence === highlightedSequence} />
    ),
    [highlightedSequence],
  );

  return (
    <View style={styles.container}>
      <SwipeArea findMessageAt={(y) => rows[findIndexAt(list.current, y)]?.entry}>
        <FlashList
          {...listProps}
          {...readMarkingProps}
          ref={list}
          testID="message-list"
          data={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          // The rows outside the viewport are rendered after the visible ones have appeared.
          drawDistance={hasAppeared ? DRAW_DISTANCE : 0}
          overrideProps={OVERRIDE_PROPS}
          maintainVisibleContentPosition={POSITION_OPTIONS}
          onStartReached={() => loadPage('older')}
          onStartReachedThreshold={PAGING_THRESHOLD}
          onEndReached={isFollowing ? undefined : () => loadPage('newer')}
          onEndReachedThreshold={PAGING_THRESHOLD}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
        />
      </SwipeArea>
      {!isFollowing && hasAppeared && (
        <JumpButton unreadCount={conversation.unreadCount} onPress={jumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import type { Conversation, WindowEntry } from '@waxwing/client';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Touchable } from '../../components';
import type { OpenWindow } from '../../store/useMessageWindow';
import { createUseStyles, radius, spacing } from '../../theme';
import { buildRows, type Row } from './build-rows';
import { MessageRow } from './MessageRow';
import { useReadMarking } from './useReadMarking';
import type { Timeline } from './useTimeline';

/** The next page loads this many list heights before an edge. */
const PAGING_THRESHOLD = 1;
const POSITION_OPTIONS = { startRenderingFromBottom: true };
const VIEWABILITY_OPTIONS = { minimumViewTime: 100 };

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

/** The messages, oldest first. The list is not inverted, so screen readers read it in order. */
export function MessageList({
  conversation,
  timeline: { listRef, listProps, ...timeline },
  window: { entries, hasOlder, hasNewer },
  pendingEntries,
  isActive,
}: MessageListProps): ReactElement {
  const styles = useStyles();
  const { unreadMarker, highlightedSequence, isFollowing, isOpening } = timeline;
  const rows = useMemo(
    () => buildRows([...entries, ...pendingEntries], hasOlder, unreadMarker),
    [entries, pendingEntries, hasOlder, unreadMarker],
  );

  const [lastVisibleSequence, setLastVisibleSequence] = useState<number | null>(null);
  const recordVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
      const sequences = viewableItems.map(({ item }) => item.entry.lastSequence);
      setLastVisibleSequence(sequences.length > 0 ? Math.max(...sequences) : null);
    },
    [],
  );
  const showsEnd = isFollowing && !hasNewer;
  const seenSequence = showsEnd ? (entries.at(-1)?.lastSequence ?? null) : lastVisibleSequence;
  useReadMarking(conversation, isActive && !isOpening ? seenSequence : null);

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Row>) => (
      <MessageRow row={item} isHighlighted={item.entry.sequence === highlightedSequence} />
    ),
    [highlightedSequence],
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onViewableItemsChanged={recordVisibleRows}
        viewabilityConfig={VIEWABILITY_OPTIONS}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && lastVisibleSequence !== null && (
        <JumpButton unreadCount={conversation.unreadCount} onPress={timeline.jumpToLatest} />
      )}
    </View>
  );
}

interface JumpButtonProps {
  readonly unreadCount: number;
  readonly onPress: () => void;
}

function JumpButton({ unreadCount: count, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t('jumpToLatestUnread', { count }) : t('jumpToLatest')}
      onPress={onPress}
      feedback="fade"
      style={styles.jumpButton}
    >
      <Icon icon={ChevronDown} color="textPrimary" />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { flex: 1 },
  jumpButton: {
    position: 'absolute',
    end: 14,
    bottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  badge: { position: 'absolute', top: -spacing.md },
}));

import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorView, LoadingView, Text } from '../../components';
import { describeError } from '../../i18n';
import type { PagedList } from '../../store/usePagedList';
import { spacing } from '../../theme';

/** A list that is at its top shows a new first item instead of keeping the old one in view. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };

interface CardListProps<Item> {
  readonly list: PagedList<Item>;
  /** Drawn above the first card. */
  readonly explanation?: string;
  readonly errorTitle: string;
  readonly emptyState: ReactElement;
  readonly getKey: (item: Item) => string;
  readonly renderItem: ListRenderItem<Item>;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A paged list of cards, with its loading, error and empty states. */
export function CardList<Item>({
  list,
  explanation,
  errorTitle,
  emptyState,
  getKey,
  renderItem,
}: CardListProps<Item>): ReactElement {
  const { items, error, reload, loadMore } = list;
  if (error)
    return <ErrorView title={errorTitle} message={describeError(error)} onRetry={reload} />;
  if (items === undefined) return <LoadingView />;
  if (items.length === 0) return emptyState;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        explanation === undefined ? null : (
          <Text variant="note" color="textSecondary" style={styles.explanation}>
            {explanation}
          </Text>
        )
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  explanation: { paddingBottom: spacing.lg },
  separator: { height: spacing.md },
});

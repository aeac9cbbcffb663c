import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../i18n';
import type { PagedList } from '../store/usePagedList';
import { spacing } from '../theme';
import { ErrorView, LoadingView } from './StateView';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

/**
 * The header is a row, because FlashList keeps its first visible row in place: at the top, a new
 * card then appears under the header, and further down it moves nothing.
 */
const HEADER = 'header';

interface CardListProps<Item> {
  readonly list: PagedList<Item>;
  /** Drawn above the first card. */
  readonly explanation?: string;
  readonly errorTitle: string;
  readonly emptyState: ReactElement;
  /** Enables pull-to-refresh, for a list that is not told of changes. It must not reject. */
  readonly onRefresh?: () => Promise<void>;
  readonly getKey: (item: Item) => string;
  readonly renderItem: (info: { item: Item }) => ReactElement;
}

/** A paged list of cards, with its loading, error and empty states. */
export function CardList<Item extends object>({
  list,
  explanation,
  errorTitle,
  emptyState,
  onRefresh,
  getKey,
  renderItem,
}: CardListProps<Item>): ReactElement {
  const { items, error, reload, loadMore } = list;
  const rows = useMemo<(Item | typeof HEADER)[]>(() => [HEADER, ...(items ?? [])], [items]);
  const paddingBottom = spacing.xs + useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh?.().then(() => setIsRefreshing(false));
  }

  if (error)
    return <ErrorView title={errorTitle} message={describeError(error)} onRetry={reload} />;
  if (items === undefined) return <LoadingView />;
  if (items.length === 0) return emptyState;

  const header = (
    <View style={styles.header}>
      {Boolean(explanation) && (
        <Text variant="note" color="textSecondary" style={styles.explanation}>
          {explanation}
        </Text>
      )}
    </View>
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row === HEADER ? HEADER : getKey(row))}
      getItemType={(row) => (row === HEADER ? HEADER : 'card')}
      renderItem={({ item }) =>
        item === HEADER ? header : <View style={styles.card}>{renderItem({ item })}</View>
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshList}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  explanation: { paddingBottom: spacing.lg },
  card: { paddingBottom: spacing.md },
});

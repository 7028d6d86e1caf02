import { FlashList } from '@shopify/flash-list';
import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import { useContentPadding } from '../layout/use-content-padding.ts';
import { ErrorState } from '../states/empty-state.tsx';
import type { QueryState } from '../states/query-view.tsx';
import { Skeleton } from '../states/skeleton.tsx';
import { createStyles } from '../theme.ts';
import { Divider } from './card.tsx';

interface CardListProps<Item> {
  query: QueryState<Item[]> & { loadMore?: () => void };
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Splits the rows into a card for each run of one key, below a header made from the run's first item. */
  groups?: { getKey: (item: Item) => string; renderHeader: (item: Item) => ReactElement };
  emptyState?: ReactElement;
  header?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A virtualised, paged list whose rows look like one card. */
export function CardList<Item>({
  query,
  getKey,
  renderRow,
  groups,
  emptyState,
  header,
  refreshControl,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const items = query.status === 'success' ? query.data : [];

  function renderPlaceholder(): ReactElement | undefined {
    if (query.status === 'loading') return <Skeleton />;
    return query.status === 'error' ? <ErrorState onRetry={query.retry} /> : emptyState;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isInSameCard = (other: Item | undefined): boolean =>
      other !== undefined && groups?.getKey(other) === groups?.getKey(item);
    const isFirst = !isInSameCard(items[index - 1]);
    const isLast = !isInSameCard(items[index + 1]);
    return (
      <View style={isFirst && index > 0 && styles.laterGroup}>
        {isFirst && groups?.renderHeader(item)}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={renderPlaceholder()}
      onEndReached={query.loadMore}
      refreshControl={refreshControl}
      // New rows arrive at the top, where they should be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  laterGroup: { paddingTop: spacing.xl },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));

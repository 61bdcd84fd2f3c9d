import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components/common/Skeleton';
import { spacing } from '../../../constants/theme';
import { flattenPages } from '../../../domain/pages';
import { useSocialRefreshControl } from '../hooks/useSocialRefreshControl';
import { QueryContent } from './QueryContent';

interface PagedListProps<Item> {
  query: {
    currentData?: { pages: readonly { items: readonly Item[] }[] };
    error?: unknown;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  getId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header: ReactNode;
  empty: ReactNode;
}

/** A virtualized list of an infinite query, with pull to refresh. It fills its parent. */
export function PagedList<Item>({
  query,
  getId,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useSocialRefreshControl();
  const items = flattenPages(query.currentData?.pages ?? [], getId);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getId}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      tabIndex={0}
      // The default keeps the first row in view, which would scroll a growing header away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <QueryContent query={query} skeletonHeights={[72, 72, 72]} isInline>
          {() => (
            <>
              {items.length === 0 && empty}
              {query.isFetchingNextPage && <Skeleton heights={[72]} />}
            </>
          )}
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
});

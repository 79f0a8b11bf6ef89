import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { spacing } from '@/theme/themes';

interface CardListProps<Item> extends FlashListProps<Item> {
  onRefresh: () => Promise<unknown>;
}

function CardGap() {
  return <View style={{ height: spacing.md }} />;
}

/** A virtualised list of cards, newest first, with pull to refresh. */
export function CardList<Item extends { id: string }>({
  onRefresh,
  ...props
}: CardListProps<Item>) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={CardGap}
      // By default the list holds its position, which would leave a new first card out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: spacing.lg }}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}

interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

/** A CardList that loads the next page as its end comes into view. */
export function PagedCardList<Item extends { id: string }>({
  query,
  ...props
}: FlashListProps<Item> & { query: PagedQuery }) {
  const { colors } = useTheme();
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const footer = isFetching ? (
    <ActivityIndicator aria-label="Loading more" color={colors.brand} />
  ) : (
    <Button
      size="small"
      variant="text"
      label={isFetchNextPageError ? 'Could not load more. Retry' : 'Show more'}
      onPress={() => fetchNextPage()}
    />
  );
  return (
    <CardList
      {...props}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListFooterComponent={hasNextPage ? footer : null}
      ListFooterComponentStyle={{ paddingTop: spacing.md }}
    />
  );
}

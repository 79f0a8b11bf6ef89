import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { ListCell } from '@/components/common/ListCell';
import { getPagingProps, type PagedQuery } from '@/components/common/getPagingProps';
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
      CellRendererComponent={ListCell}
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

/** A CardList that loads the next page as its end comes into view. */
export function PagedCardList<Item extends { id: string }>({
  query,
  ...props
}: FlashListProps<Item> & { query: PagedQuery & { refetch: () => Promise<unknown> } }) {
  return <CardList {...props} {...getPagingProps(query)} onRefresh={query.refetch} />;
}

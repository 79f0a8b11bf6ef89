import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { spacing } from '@/theme/themes';

import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';
import { GroupedItem } from './RowGroup';

interface GroupedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'onRefresh'
> {
  data: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list whose rows form one card. */
export function GroupedList<Item>({
  data,
  renderRow,
  onRefresh,
  ...props
}: GroupedListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={data}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </GroupedItem>
      )}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      // The default follows a row that a new ranking moves, and scrolls the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: spacing.lg }}
      {...props}
    />
  );
}

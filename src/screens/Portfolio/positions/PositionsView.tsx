import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { ListCell } from '@/components/common/ListCell';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { QueryState } from '@/components/common/QueryState';
import { GroupedItem } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Column } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { PendingRequestCards } from '@/components/orders/PendingRequestCards';
import { RefreshableContent } from '@/components/orders/RefreshableContent';
import { SummarySkeleton } from '@/components/portfolio/SummarySkeleton';
import { isPositionOpen } from '@/domain/portfolio/positions';
import { useHoldings } from '@/hooks/queries/holdings';
import { usePositions } from '@/hooks/queries/positions';
import { spacing } from '@/theme/themes';

import { useSnapshotInterval } from '../streamingLimits';
import { ExitAllButton } from './ExitAllButton';
import { getPositionKey, listPositionItems, type PositionListItem } from './positionListItems';
import { PositionRow } from './PositionRow';
import { PositionSheets } from './PositionSheets';
import { PositionsSummary } from './PositionsSummary';

export function PositionsView() {
  const navigation = useNavigation();
  const openPositions = usePositions().data?.filter(isPositionOpen) ?? [];
  const query = usePositions({ refetchInterval: useSnapshotInterval(openPositions.length) });
  const holdings = useHoldings().data ?? [];
  const [selectedKey, setSelectedKey] = useState<string>();
  const selected = query.data?.find((position) => getPositionKey(position) === selectedKey);

  function renderListItem(item: PositionListItem) {
    if (item.type === 'exitAll') return <ExitAllButton openPositions={openPositions} />;
    const { key, position, title, isFirst, isLast } = item;
    const holding = holdings.find(({ token }) => token === position.token);
    return (
      <Column gap="sm" style={isFirst && { paddingTop: spacing.lg }}>
        {isFirst && <SectionLabel>{title}</SectionLabel>}
        <GroupedItem isFirst={isFirst} isLast={isLast}>
          <PositionRow
            position={position}
            isInHoldings={Boolean(holding?.boughtTodayQty)}
            onPress={() => setSelectedKey(key)}
          />
        </GroupedItem>
      </Column>
    );
  }

  if (!query.data?.length) {
    return (
      <RefreshableContent onRefresh={query.refetch}>
        <PendingRequestCards />
        <QueryState query={query} skeleton={<SummarySkeleton />}>
          {() => (
            <StateMessage
              icon="business-center"
              title="No positions"
              message="Today’s trades and the contracts that you carry forward appear here."
              action={{ label: 'Find an instrument', onPress: () => navigation.navigate('Search') }}
            />
          )}
        </QueryState>
      </RefreshableContent>
    );
  }

  return (
    <>
      <QueryState query={query}>
        {(positions) => (
          <FlashList
            CellRendererComponent={ListCell}
            data={listPositionItems(positions)}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom: spacing.lg }}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListHeaderComponent={
              <Column gap="md">
                <PendingRequestCards />
                <PositionsSummary positions={positions} />
              </Column>
            }
            renderItem={({ item }) => renderListItem(item)}
          />
        )}
      </QueryState>
      {selected && <PositionSheets position={selected} onClose={() => setSelectedKey(undefined)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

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
import { type Position, usePositions } from '@/hooks/queries/positions';
import { spacing } from '@/theme/themes';

import { useSnapshotInterval } from '../streamingLimits';
import { ExitAllButton } from './ExitAllButton';
import { PositionRow } from './PositionRow';
import { PositionSheets } from './PositionSheets';
import { PositionsSummary } from './PositionsSummary';

const SECTION_TITLES = ['Today', 'Carried forward', 'Closed or moved today'] as const;

function getPositionKey({ token, product }: Position): string {
  return `${token}:${product}`;
}

function getSectionTitle(position: Position): (typeof SECTION_TITLES)[number] {
  if (!isPositionOpen(position)) return 'Closed or moved today';
  return position.carryForward ? 'Carried forward' : 'Today';
}

function listRows(positions: Position[]) {
  return SECTION_TITLES.flatMap((title) =>
    positions
      .filter((position) => getSectionTitle(position) === title)
      .map((position, index, section) => ({
        position,
        title,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      })),
  );
}

export function PositionsView() {
  const navigation = useNavigation();
  const openCount = usePositions().data?.filter(isPositionOpen).length ?? 0;
  const query = usePositions({ refetchInterval: useSnapshotInterval(openCount) });
  const [selectedKey, setSelectedKey] = useState<string>();
  const selected = query.data?.find((position) => getPositionKey(position) === selectedKey);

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
            data={listRows(positions)}
            keyExtractor={({ position }) => getPositionKey(position)}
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
            ListFooterComponent={openCount > 0 ? <ExitAllButton openCount={openCount} /> : null}
            renderItem={({ item: { position, title, isFirst, isLast } }) => (
              <Column gap="sm" style={isFirst && { paddingTop: spacing.lg }}>
                {isFirst && <SectionLabel>{title}</SectionLabel>}
                <GroupedItem isFirst={isFirst} isLast={isLast}>
                  <PositionRow
                    position={position}
                    onPress={() => setSelectedKey(getPositionKey(position))}
                  />
                </GroupedItem>
              </Column>
            )}
          />
        )}
      </QueryState>
      {selected && <PositionSheets position={selected} onClose={() => setSelectedKey(undefined)} />}
    </>
  );
}

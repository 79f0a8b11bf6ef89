import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { GroupedList } from '@/components/common/GroupedList';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { SummarySkeleton } from '@/components/portfolio/SummarySkeleton';
import { type HoldingSort, sortHoldings } from '@/domain/portfolio/holdings';
import { useHoldingPrices, useHoldings } from '@/hooks/queries/holdings';
import { spacing } from '@/theme/themes';

import { useSnapshotInterval } from '../streamingLimits';
import { AllocationCard } from './AllocationCard';
import { HoldingRow } from './HoldingRow';
import { HoldingSheet } from './HoldingSheet';
import { HoldingsSummary } from './HoldingsSummary';

const SORT_OPTIONS = [
  { value: 'current', label: 'Value' },
  { value: 'overallPnl', label: 'P&L' },
  { value: 'todayPnl', label: 'Today' },
  { value: 'name', label: 'A to Z' },
] as const;

export function HoldingsView() {
  const navigation = useNavigation();
  const holdingsQuery = useHoldings();
  const refetchInterval = useSnapshotInterval(holdingsQuery.data?.length ?? 0);
  const pricesQuery = useHoldingPrices({ refetchInterval });
  const [sort, setSort] = useState<HoldingSort>('current');
  const [selectedToken, setSelectedToken] = useState<string>();

  // The order follows the snapshot, not the stream, so that no row moves under a finger.
  const prices = pricesQuery.data ?? {};
  const selected = holdingsQuery.data?.find(({ token }) => token === selectedToken);
  const query = {
    data: pricesQuery.data && holdingsQuery.data,
    error: holdingsQuery.error ?? pricesQuery.error,
    isFetching: holdingsQuery.isFetching || pricesQuery.isFetching,
    dataUpdatedAt: Math.min(holdingsQuery.dataUpdatedAt, pricesQuery.dataUpdatedAt),
    refetch: () => Promise.all([holdingsQuery.refetch(), pricesQuery.refetch()]),
  };

  function changeSort(nextSort: HoldingSort) {
    setSort(nextSort);
    if (pricesQuery.isStale) void pricesQuery.refetch();
  }

  return (
    <>
      <QueryState
        query={query}
        skeleton={<SummarySkeleton />}
        isEmpty={(holdings) => holdings.length === 0}
        empty={
          <StateMessage
            icon="pie-chart"
            title="No holdings yet"
            message="Shares that you buy with Simple or CNC move here from Positions after the market closes."
            action={{ label: 'Find a share', onPress: () => navigation.navigate('Search') }}
          />
        }
      >
        {(holdings) => (
          <GroupedList
            data={sortHoldings(holdings, prices, sort)}
            keyExtractor={({ token }) => token}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <Column gap="md" style={{ paddingBottom: spacing.md }}>
                <HoldingsSummary holdings={holdings} prices={prices} />
                {holdings.length > 1 && (
                  <>
                    <AllocationCard holdings={holdings} prices={prices} />
                    <SegmentedControl
                      label="Sort by"
                      options={SORT_OPTIONS}
                      value={sort}
                      onChange={changeSort}
                    />
                  </>
                )}
              </Column>
            }
            renderRow={(item) => (
              <HoldingRow
                holding={item}
                snapshotPrice={prices[item.token]}
                showsToday={sort === 'todayPnl'}
                onPress={() => setSelectedToken(item.token)}
              />
            )}
          />
        )}
      </QueryState>
      {selected && (
        <HoldingSheet
          holding={selected}
          snapshotPrice={prices[selected.token]}
          onClose={() => setSelectedToken(undefined)}
        />
      )}
    </>
  );
}

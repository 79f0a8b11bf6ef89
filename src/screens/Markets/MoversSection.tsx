import styled from 'styled-components/native';

import { CompactTextView } from '@/components/common/CompactTextView';
import { GroupedList } from '@/components/common/GroupedList';
import { QueryState } from '@/components/common/QueryState';
import { StateMessage } from '@/components/common/StateMessage';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { InstrumentRow } from '@/components/market/InstrumentRow';
import { PriceColumn } from '@/components/market/PriceColumn';
import { UniverseSelector } from '@/components/market/UniverseSelector';
import { formatCompactRupees } from '@/domain/numberFormat';
import { formatListTime, formatUniverse, type Universe } from '@/domain/universe';
import { type MoverKind, useMovers } from '@/hooks/queries/movers';
import { useConnection } from '@/hooks/useConnection';
import { useMarketState } from '@/hooks/useMarketState';
import { getServerTime } from '@/services/realtime/serverTime';
import { sizes, spacing } from '@/theme/themes';

const TABS: { kind: MoverKind; label: string }[] = [
  { kind: 'gainers', label: 'Gainers' },
  { kind: 'losers', label: 'Losers' },
  { kind: 'value', label: 'Value' },
];

const EMPTY_TITLES: Record<MoverKind, string> = {
  gainers: 'No gainers yet',
  losers: 'No losers yet',
  value: 'No trades yet',
};

interface MoversSectionProps {
  universe: Universe;
  kind: MoverKind;
  onChangeUniverse: (universe: Universe) => void;
  onChangeKind: (kind: MoverKind) => void;
}

export function MoversSection({
  universe,
  kind,
  onChangeUniverse,
  onChangeKind,
}: MoversSectionProps) {
  const query = useMovers(universe, kind);
  const isStale = useConnection().isOffline || query.isError;
  const isClosed = useMarketState(universe) === 'closed';

  return (
    <>
      <UniverseSelector universe={universe} onChange={onChangeUniverse} />
      <TabRow role="tablist">
        {TABS.map((tab) => (
          <Tab
            key={tab.kind}
            role="tab"
            aria-selected={tab.kind === kind}
            onPress={() => onChangeKind(tab.kind)}
            $isSelected={tab.kind === kind}
          >
            <Text weight="semibold" color={tab.kind === kind ? 'brand' : 'foregroundMuted'}>
              {tab.label}
            </Text>
          </Tab>
        ))}
      </TabRow>
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateMessage
            icon="insights"
            title={EMPTY_TITLES[kind]}
            message={`Nothing in ${formatUniverse(universe)} ranks here in this session. Try another list or segment.`}
            action={{
              label: 'Refresh',
              onPress: () => void query.refetch(),
              loading: query.isFetching,
            }}
          />
        }
      >
        {(movers) => (
          <GroupedList
            key={`${formatUniverse(universe)} ${kind}`}
            data={movers.items}
            keyExtractor={({ token }) => token}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <Text variant="caption" color="foregroundMuted" style={{ marginBottom: spacing.sm }}>
                {`Top ${movers.items.length} by ${kind === 'value' ? 'traded value' : 'change'} · ${formatListTime(movers, getServerTime(), isClosed)}`}
              </Text>
            }
            renderRow={({ instrument, ltp, close, tradedValue }) => (
              <InstrumentRow
                testID="mover-row"
                instrument={instrument}
                marks={
                  kind === 'value' && (
                    <Text numeric variant="caption" color="highlight">
                      {formatCompactRupees(tradedValue)}
                    </Text>
                  )
                }
                trailing={<PriceColumn instrument={instrument} price={{ ltp, close, isStale }} />}
              />
            )}
          />
        )}
      </QueryState>
    </>
  );
}

const TabRow = styled(CompactTextView)(({ theme }) => ({
  flexDirection: 'row',
  marginTop: -spacing.xs,
  borderBottomWidth: 1,
  borderColor: theme.colors.divider,
}));

const Tab = styled(Touchable)<{ $isSelected: boolean }>(({ theme, $isSelected }) => ({
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  minHeight: sizes.touchTarget,
  marginBottom: -1,
  borderBottomWidth: 2,
  borderColor: $isSelected ? theme.colors.brand : 'transparent',
}));

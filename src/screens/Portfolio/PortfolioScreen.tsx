import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { isPositionOpen } from '@/domain/portfolio/positions';
import { useHoldings } from '@/hooks/queries/holdings';
import { usePositions } from '@/hooks/queries/positions';

import { HoldingsView } from './holdings/HoldingsView';
import { PositionsView } from './positions/PositionsView';

export type PortfolioParams = { section: 'positions' | 'holdings' };

// These trade on after equity has closed, so a position in one decides the status. Latest first.
const LATE_SEGMENTS = ['COM', 'CDS'] as const;

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

export function PortfolioScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<{ Portfolio: PortfolioParams | undefined }>>();
  const { setParams } = useNavigation<{ setParams: (params: PortfolioParams) => void }>();
  const positions = usePositions().data;
  const openPositions = positions?.filter(isPositionOpen) ?? [];
  const holdingCount = useHoldings().data?.length;
  // "No positions" would read to an investor as if the shares were gone.
  const section =
    params?.section ?? (positions?.length === 0 && holdingCount ? 'holdings' : 'positions');
  const lateSegment = LATE_SEGMENTS.find((segment) =>
    openPositions.some(({ instrument }) => instrument.segment === segment),
  );

  return (
    <Screen
      kind="tab"
      title="Portfolio"
      scroll={false}
      titleAccessory={<MarketStatusPill segment={section === 'positions' ? lateSegment : 'EQ'} />}
      actions={
        <IconButton
          icon="description"
          label="Reports"
          onPress={() => navigation.navigate('Reports')}
        />
      }
    >
      <SegmentedControl
        label="Portfolio section"
        layout="equal"
        value={section}
        onChange={(nextSection) => setParams({ section: nextSection })}
        options={[
          { value: 'positions', label: appendCount('Positions', openPositions.length) },
          { value: 'holdings', label: appendCount('Holdings', holdingCount) },
        ]}
      />
      {section === 'positions' ? <PositionsView /> : <HoldingsView />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { isPositionOpen } from '@/domain/portfolio/positions';
import { useHoldings } from '@/hooks/queries/holdings';
import { usePositions } from '@/hooks/queries/positions';

import { HoldingsView } from './holdings/HoldingsView';
import { PositionsView } from './positions/PositionsView';

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

export function PortfolioScreen() {
  const navigation = useNavigation();
  const [section, setSection] = useState<'positions' | 'holdings'>('positions');
  const positionCount = usePositions().data?.filter(isPositionOpen).length;
  const holdingCount = useHoldings().data?.length;

  return (
    <Screen
      kind="tab"
      title="Portfolio"
      scroll={false}
      titleAccessory={<MarketStatusPill />}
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
        onChange={setSection}
        options={[
          { value: 'positions', label: appendCount('Positions', positionCount) },
          { value: 'holdings', label: appendCount('Holdings', holdingCount) },
        ]}
      />
      {section === 'positions' ? <PositionsView /> : <HoldingsView />}
    </Screen>
  );
}

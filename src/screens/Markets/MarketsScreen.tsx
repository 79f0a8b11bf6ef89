import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { DEFAULT_UNIVERSE } from '@/domain/universe';
import type { MoverKind } from '@/hooks/queries/movers';

import { MoversSection } from './MoversSection';
import { ScannerSection } from './ScannerSection';

const SECTIONS = [
  { value: 'movers', label: 'Movers' },
  { value: 'scanner', label: 'Scanner' },
] as const;

export function MarketsScreen() {
  const navigation = useNavigation();
  const [section, setSection] = useState<'movers' | 'scanner'>('movers');
  const [universe, setUniverse] = useState(DEFAULT_UNIVERSE);
  const [moverKind, setMoverKind] = useState<MoverKind>('gainers');
  return (
    <Screen
      kind="tab"
      title="Markets"
      titleAccessory={<MarketStatusPill segment={universe.segment} />}
      actions={
        <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      }
      scroll={false}
    >
      <SegmentedControl
        label="Section"
        layout="equal"
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
      {section === 'movers' ? (
        <MoversSection
          universe={universe}
          kind={moverKind}
          onChangeUniverse={setUniverse}
          onChangeKind={setMoverKind}
        />
      ) : (
        <ScannerSection />
      )}
    </Screen>
  );
}

import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { InstrumentPickerSheet } from '@/components/market/InstrumentPickerSheet';
import { CardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import {
  type StandingInstruction,
  useStandingInstructions,
} from '@/hooks/queries/standingInstructions';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';

import { CancelInstructionDialog } from './CancelInstructionDialog';
import { InstructionCard } from './InstructionCard';

const TABS = {
  gtt: {
    label: 'GTT',
    newKind: 'single',
    actionLabel: 'New GTT',
    empty: {
      icon: 'bolt',
      title: 'No GTT orders',
      message: 'A GTT waits up to a year for your price, then places your order.',
    },
  },
  alerts: {
    label: 'Alerts',
    newKind: 'alert',
    actionLabel: 'New alert',
    empty: {
      icon: 'add-alert',
      title: 'No price alerts',
      message: 'We tell you in your inbox and by e-mail when a price trades.',
    },
  },
} as const;

type Tab = keyof typeof TABS;

export type StandingInstructionsParams = { tab: Tab } | undefined;

export function StandingInstructionsScreen() {
  const route = useRoute<RouteProp<{ StandingInstructions: StandingInstructionsParams }>>();
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const query = useStandingInstructions();
  const [tab, setTab] = useState<Tab>(route.params?.tab ?? 'gtt');
  const [isPicking, setIsPicking] = useState(false);
  const [instructionToCancel, setInstructionToCancel] = useState<StandingInstruction>();
  const { actionLabel, newKind, empty } = TABS[tab];

  const listTabInstructions = (candidate: Tab) =>
    query.data?.filter(({ kind }) => (kind === 'alert') === (candidate === 'alerts')) ?? [];
  const options = (['gtt', 'alerts'] as const).map((value) => {
    const activeCount = listTabInstructions(value).filter(
      ({ status }) => status === 'active',
    ).length;
    return { value, label: `${TABS[value].label}${activeCount ? ` ${activeCount}` : ''}` };
  });
  const instructions = listTabInstructions(tab);
  const openPicker = () => setIsPicking(true);

  return (
    <Screen
      title="GTT and alerts"
      scroll={false}
      actions={<IconButton icon="add" label={actionLabel} onPress={openPicker} />}
    >
      <SegmentedControl
        label="Kind"
        layout="equal"
        options={options}
        value={tab}
        onChange={setTab}
      />
      <QueryState
        query={query}
        skeleton={<CardSkeletons />}
        isEmpty={() => instructions.length === 0}
        empty={
          <StateMessage
            {...empty}
            action={{ label: 'Choose an instrument', onPress: openPicker }}
          />
        }
      >
        {() => (
          <CardList
            key={tab}
            data={instructions}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              <InstructionCard
                instruction={item}
                onCancel={() => guard(() => setInstructionToCancel(item))}
              />
            )}
          />
        )}
      </QueryState>
      {isPicking && (
        <InstrumentPickerSheet
          title={actionLabel}
          tradableOnly={tab === 'gtt'}
          onClose={() => setIsPicking(false)}
          onSelect={(instrument) => {
            setIsPicking(false);
            navigation.navigate('InstructionEditor', { instrument, terms: { kind: newKind } });
          }}
        />
      )}
      {instructionToCancel && (
        <CancelInstructionDialog
          instruction={instructionToCancel}
          onClose={() => setInstructionToCancel(undefined)}
        />
      )}
    </Screen>
  );
}

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { RetryNote } from '@/components/common/RetryNote';
import { Skeleton } from '@/components/common/Skeleton';
import { Column, Row } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { SimulatedPricesMark } from '@/components/market/SimulatedPricesMark';
import { TradeButtons } from '@/components/market/TradeButtons';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import { getInstrumentDescription, type InstrumentSummary } from '@/domain/instrumentSummary';
import { useInstrument } from '@/hooks/queries/instruments';
import { refetchActiveQueries } from '@/hooks/queries/refetchActiveQueries';
import { useWatchlists } from '@/stores/watchlists';

import { AddToListSheet } from './AddToListSheet';
import { DepthCard } from './DepthCard';
import { PriceCard } from './PriceCard';
import { StatsCard } from './StatsCard';

/** `instrument` lets the screen draw before its request returns, and offline. */
export type QuoteParams = { token: string; instrument?: InstrumentSummary };

export function QuoteScreen({ route }: StaticScreenProps<QuoteParams>) {
  const { token } = route.params;
  const navigation = useNavigation();
  const query = useInstrument(token);
  const instrument = query.data ?? route.params.instrument;
  const isListed = useWatchlists().some(({ tokens }) => tokens.includes(token));
  const [isChoosingList, setIsChoosingList] = useState(false);

  if (!instrument) {
    return (
      <Screen title="Quote">
        <QueryState query={query} skeleton={<QuoteSkeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const isTradable = instrument.instType !== 'INDEX';
  return (
    <Screen
      title={getInstrumentTitle(instrument)}
      subtitle={`${getInstrumentSubtitle(instrument)} · ${getInstrumentDescription(instrument)}`}
      onRefresh={refetchActiveQueries}
      actions={
        <>
          <IconButton
            icon="add-alert"
            label={isTradable ? 'Set an alert or GTT' : 'Set an alert'}
            onPress={() =>
              navigation.navigate('InstructionEditor', { instrument, terms: { kind: 'alert' } })
            }
          />
          <IconButton
            icon={isListed ? 'bookmark' : 'bookmark-border'}
            color={isListed ? 'brand' : 'foreground'}
            label={isListed ? 'Change lists' : 'Add to list'}
            onPress={() => setIsChoosingList(true)}
          />
        </>
      }
      footer={isTradable && <TradeButtons instrument={instrument} />}
    >
      <PriceCard instrument={instrument} />
      {query.isError && !query.data && (
        <RetryNote message="The circuit limits did not load." query={query} />
      )}
      <Row gap="sm" align="stretch">
        <Button
          grow
          size="small"
          variant="secondary"
          icon="candlestick-chart"
          label="Chart"
          onPress={() => navigation.navigate('Chart', { token })}
        />
        {query.data?.hasOptions && (
          <Button
            grow
            size="small"
            variant="secondary"
            icon="table-rows"
            label="Option chain"
            onPress={() => navigation.navigate('OptionChain', { token })}
          />
        )}
      </Row>
      {isTradable && <DepthCard instrument={instrument} />}
      <StatsCard instrument={instrument} limits={query.data} />
      <Row justify="center">
        <SimulatedPricesMark />
      </Row>
      {isChoosingList && (
        <AddToListSheet instrument={instrument} onClose={() => setIsChoosingList(false)} />
      )}
    </Screen>
  );
}

function QuoteSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {[168, 44, 200, 170].map((height) => (
        <Skeleton key={height} height={height} />
      ))}
    </Column>
  );
}

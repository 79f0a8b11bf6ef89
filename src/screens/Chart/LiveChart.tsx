import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActivityIndicator, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { isIntraday } from '@/charting/candle';
import type { TapAction } from '@/charting/frame/types';
import type { ChartLayout } from '@/charting/layout';
import { InteractiveChart } from '@/components/charts/InteractiveChart';
import type { ChartFonts } from '@/components/charts/paintFrame';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { CachedDataNote, QueryState } from '@/components/common/QueryState';
import { StateMessage } from '@/components/common/StateMessage';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { listOrderActions } from '@/domain/orders/status';
import { MINUTE_MS } from '@/domain/time';
import { useOrders } from '@/hooks/queries/orders';
import { useCandles } from '@/hooks/useCandles';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useQuote } from '@/hooks/useQuote';
import { changeChartLayout } from '@/stores/chartLayouts';
import { useSettings } from '@/stores/settings';
import { spacing } from '@/theme/themes';

import { ChartSkeleton } from './ChartSkeleton';
import { usePriceLines } from './usePriceLines';

interface LiveChartProps {
  instrument: InstrumentSummary;
  layout: ChartLayout;
  fonts: ChartFonts | null;
  onEditIndicator: (settingIndex: number) => void;
  onCrosshairPriceChange: (price: number | null) => void;
}

/** The part of the screen that renders on each tick. */
export function LiveChart({
  instrument,
  layout,
  fonts,
  onEditIndicator,
  onCrosshairPriceChange,
}: LiveChartProps) {
  const { token } = instrument;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const guardOrderAction = useOrderActionGuard();
  const { dataSaver } = useSettings();
  const { query, candles, olderCandles } = useCandles(token, layout.interval);
  const isStale = useQuote(token)?.isStale ?? true;
  const priceLines = usePriceLines(token);
  const { data: orders } = useOrders();

  const handleTap = useCallback(
    (action: TapAction) => {
      if (action.kind === 'indicator') return onEditIndicator(action.settingIndex);
      const order = orders?.find(({ id }) => id === action.orderId);
      if (!order || !listOrderActions(order).includes('modify')) {
        return navigation.navigate('OrderDetail', { orderId: action.orderId });
      }
      guardOrderAction(() =>
        navigation.navigate('OrderTicket', { token, side: order.side, modifyOrderId: order.id }),
      );
    },
    [token, orders, navigation, guardOrderAction, onEditIndicator],
  );

  function loadOlderCandles() {
    if (query.data?.hasOlder && !olderCandles.isPending) olderCandles.mutate();
  }

  const history = query.data;
  if (!history || candles.length === 0) {
    const showDaily = () => changeChartLayout(token, { interval: '1D' });
    return (
      <QueryState query={query} skeleton={<ChartSkeleton />}>
        {() => (
          <StateMessage
            icon="candlestick-chart"
            title="No trades to chart yet"
            message="Candles appear here as soon as it trades."
            action={
              isIntraday(layout.interval)
                ? { label: 'Show daily candles', onPress: showDaily }
                : undefined
            }
          />
        )}
      </QueryState>
    );
  }

  const isCoarse = dataSaver && isIntraday(layout.interval);
  return (
    <>
      {(isCoarse || query.error) && (
        <Notes>
          {isCoarse && (
            <Note icon="data-saver-on">{`Data saver: ${history.spanMs / MINUTE_MS}-minute candles`}</Note>
          )}
          <CachedDataNote query={query} />
        </Notes>
      )}
      <InteractiveChart
        // Kagi lines do not map to candles, so a scroll position cannot carry over.
        key={String(layout.chartType === 'aagi')}
        candles={candles}
        layout={layout}
        fonts={fonts}
        tickSize={instrument.tickSize}
        isStale={isStale}
        priceLines={priceLines}
        onTap={handleTap}
        onCrosshairPriceChange={onCrosshairPriceChange}
        onReachStart={loadOlderCandles}
      >
        <View style={{ position: 'absolute', left: spacing.md, top: '45%' }}>
          {olderCandles.isPending && (
            <ActivityIndicator aria-label="Loading older candles" color={colors.brand} />
          )}
          {olderCandles.isError && (
            <Button
              label="Retry older candles"
              icon="refresh"
              variant="secondary"
              size="small"
              onPress={loadOlderCandles}
            />
          )}
        </View>
      </InteractiveChart>
    </>
  );
}

const Notes = styled.View({
  gap: spacing.xs,
  paddingTop: spacing.sm,
  paddingHorizontal: spacing.md,
});

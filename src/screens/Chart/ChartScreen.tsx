import { type StaticScreenProps, useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { CANDLE_INTERVALS } from '@/charting/candle';
import type { ChartLayout } from '@/charting/layout';
import { useChartFonts } from '@/components/charts/useChartFonts';
import { CompactTextView } from '@/components/common/CompactTextView';
import { IconButton } from '@/components/common/IconButton';
import { ModalWindow } from '@/components/common/ModalWindow';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Background, Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { QuoteLine } from '@/components/market/QuoteLine';
import { TradeButtons } from '@/components/market/TradeButtons';
import { getPricePlaces, toDecimalString, toScaled } from '@/domain/decimal';
import { getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { useInstrument } from '@/hooks/queries/instruments';
import { useMarketState } from '@/hooks/useMarketState';
import { getDeviceServices } from '@/services/device/deviceServices';
import { changeChartLayout, useChartLayout } from '@/stores/chartLayouts';
import { spacing } from '@/theme/themes';

import { ChartSkeleton } from './ChartSkeleton';
import { ChartTypeSheet } from './ChartTypeSheet';
import { IndicatorEditor } from './IndicatorEditor';
import { IndicatorSheet } from './IndicatorSheet';
import { LiveChart } from './LiveChart';

const INTERVAL_OPTIONS = CANDLE_INTERVALS.map((value) => ({ value, label: value }));

function lockOrientation(orientation: 'portrait' | 'landscape'): void {
  const { orientationLock, crashReporter } = getDeviceServices();
  orientationLock.lockOrientation(orientation).catch(crashReporter.reportError);
}

export function ChartScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const instrumentQuery = useInstrument(token);
  const layout = useChartLayout(token);
  // Every other screen is portrait only.
  useFocusEffect(useCallback(() => () => lockOrientation('portrait'), []));

  if (instrumentQuery.data && layout) {
    return <InstrumentChart key={token} instrument={instrumentQuery.data} layout={layout} />;
  }
  return (
    <Screen title="Chart" scroll={false}>
      <QueryState query={instrumentQuery} skeleton={<ChartSkeleton />}>
        {() => <ChartSkeleton />}
      </QueryState>
    </Screen>
  );
}

function InstrumentChart({
  instrument,
  layout,
}: {
  instrument: InstrumentSummary;
  layout: ChartLayout;
}) {
  const { token } = instrument;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fonts = useChartFonts();
  const marketState = useMarketState(instrument);
  const [openSheet, setOpenSheet] = useState<'chartType' | 'indicators'>();
  const [editedIndex, setEditedIndex] = useState<number>();
  const [crosshairPrice, setCrosshairPrice] = useState<number | null>(null);
  const isLandscape = width > height;
  const closeSheet = () => setOpenSheet(undefined);

  const limitPrice =
    crosshairPrice !== null && crosshairPrice > 0
      ? toDecimalString(toScaled(crosshairPrice), getPricePlaces(instrument.tickSize))
      : undefined;
  const tradeButtons = instrument.instType !== 'INDEX' && (
    <TradeButtons instrument={instrument} limitPrice={limitPrice} />
  );
  const intervalControl = (
    <SegmentedControl
      label="Interval"
      layout={isLandscape ? 'natural' : 'fill'}
      options={INTERVAL_OPTIONS}
      value={layout.interval}
      onChange={(interval) => changeChartLayout(token, { interval })}
    />
  );
  const actions = (
    <>
      {isLandscape && intervalControl}
      <IconButton
        icon="candlestick-chart"
        label="Chart type"
        onPress={() => setOpenSheet('chartType')}
      />
      <IconButton
        icon="stacked-line-chart"
        label="Indicators"
        onPress={() => setOpenSheet('indicators')}
      />
    </>
  );

  return (
    <Background>
      <ScreenHeader
        title={getInstrumentTitle(instrument)}
        titleAccessory={marketState !== 'open' && <MarketStatusPill segment={instrument.segment} />}
        subtitle={<QuoteLine instrument={instrument} />}
        actions={actions}
      />
      {!isLandscape && <IntervalBar>{intervalControl}</IntervalBar>}
      <ChartFrame>
        <LiveChart
          key={layout.interval}
          instrument={instrument}
          layout={layout}
          fonts={fonts}
          onEditIndicator={setEditedIndex}
          onCrosshairPriceChange={setCrosshairPrice}
        />
        {isLandscape && limitPrice && <FloatingBar>{tradeButtons}</FloatingBar>}
        <OrientationButton
          icon={isLandscape ? 'fullscreen-exit' : 'fullscreen'}
          label={isLandscape ? 'Portrait view' : 'Landscape view'}
          color="foregroundMuted"
          size={22}
          onPress={() => lockOrientation(isLandscape ? 'portrait' : 'landscape')}
        />
      </ChartFrame>
      {!isLandscape && tradeButtons && <TradeBar>{tradeButtons}</TradeBar>}
      <BottomInset style={{ height: insets.bottom }} />

      {openSheet === 'chartType' && (
        <ModalWindow label="Chart type" onClose={closeSheet}>
          <ChartTypeSheet token={token} layout={layout} onClose={closeSheet} />
        </ModalWindow>
      )}
      {openSheet === 'indicators' && (
        <ModalWindow label="Indicators" onClose={closeSheet}>
          <IndicatorSheet token={token} indicators={layout.indicators} onClose={closeSheet} />
        </ModalWindow>
      )}
      {editedIndex !== undefined && (
        <IndicatorEditor
          token={token}
          indicators={layout.indicators}
          settingIndex={editedIndex}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Background>
  );
}

const IntervalBar = styled(CompactTextView)({
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.md,
});

// The icon sits in the corner between the two axes.
const OrientationButton = styled(IconButton)({
  position: 'absolute',
  right: spacing.xs,
  bottom: 1,
  justifyContent: 'flex-end',
});

const ChartFrame = styled.View(({ theme }) => ({
  flex: 1,
  borderTopWidth: 1,
  borderColor: theme.colors.divider,
  backgroundColor: theme.colors.cardBackground,
}));

const TradeBar = styled.View(({ theme }) => ({
  paddingVertical: spacing.md,
  paddingHorizontal: spacing.lg,
  borderTopWidth: 1,
  borderColor: theme.colors.divider,
  backgroundColor: theme.colors.cardBackground,
}));

// In landscape the buttons float, because resizing the chart would move the crosshair's price.
const FloatingBar = styled.View({
  position: 'absolute',
  left: spacing.lg,
  bottom: spacing.xxl,
  width: 340,
});

const BottomInset = styled.View(({ theme }) => ({ backgroundColor: theme.colors.cardBackground }));

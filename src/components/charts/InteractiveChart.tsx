import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, View, type LayoutChangeEvent } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import styled from 'styled-components/native';

import type { Candle } from '@/charting/candle';
import { ChartModel } from '@/charting/ChartModel';
import { TIME_AXIS_HEIGHT } from '@/charting/frame/panes';
import type { PriceLine, TapAction } from '@/charting/frame/types';
import type { ChartLayout } from '@/charting/layout';
import { formatFloat } from '@/charting/valueScale';
import { IconButton } from '@/components/common/IconButton';
import { getPricePlaces, toFloat } from '@/domain/decimal';
import { sizes, spacing } from '@/theme/themes';

import { ChartCanvas, type RestingView } from './ChartCanvas';
import type { ChartFonts } from './paintFrame';
import { applyChartUpdate, useChartState, type ChartState } from './useChartState';

const AXIS_CHARACTER_WIDTH = 6;
const MIN_AXIS_CHARACTER_COUNT = 7;
const AXIS_PADDING = 16;
const PREFETCH_BAR_COUNT = 40;

interface InteractiveChartProps {
  candles: readonly Candle[];
  layout: ChartLayout;
  fonts: ChartFonts | null;
  tickSize: string;
  isStale: boolean;
  priceLines: PriceLine[];
  onTap: (action: TapAction) => void;
  onCrosshairPriceChange: (price: number | null) => void;
  /** Called when the chart comes to rest near its oldest bar. */
  onReachStart: () => void;
  children?: ReactNode;
}

function scrollToLatest({ scrollOffset, crosshair, motionCount }: ChartState): void {
  'worklet';
  crosshair.set(null);
  motionCount.set(motionCount.get() + 1);
  scrollOffset.set(withTiming(0, {}, () => motionCount.set(motionCount.get() - 1)));
}

/** Computes bars and indicators on the JavaScript thread, and hands them to the canvas. */
export function InteractiveChart({
  candles,
  layout,
  fonts,
  tickSize,
  isStale,
  priceLines,
  onTap,
  onCrosshairPriceChange,
  onReachStart,
  children,
}: InteractiveChartProps) {
  const state = useChartState();
  const model = useMemo(() => new ChartModel(layout), [layout]);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [view, setView] = useState<RestingView>();

  const pricePlaces = getPricePlaces(tickSize);
  const labelLength = formatFloat(candles[candles.length - 1]?.high ?? 0, pricePlaces).length;
  const axisWidth =
    Math.max(labelLength, MIN_AXIS_CHARACTER_COUNT) * AXIS_CHARACTER_WIDTH + AXIS_PADDING;
  const options = useMemo(
    () => ({
      ...size,
      axisWidth,
      pricePlaces,
      isStale,
      priceLines,
      tickSize: toFloat(tickSize),
      pixelRatio: PixelRatio.get(),
    }),
    [size, axisWidth, pricePlaces, isStale, priceLines, tickSize],
  );

  const plotWidth = size.width - axisWidth;
  useEffect(() => {
    // Waits for the canvas, whose first render would copy existing data back from the UI thread.
    if (plotWidth > 0) scheduleOnUI(applyChartUpdate, state, model.update(candles), plotWidth);
  }, [state, model, candles, plotWidth]);
  useEffect(() => {
    if (view) state.profiles.set(model.computeProfiles(view));
  }, [state, model, candles, view]);

  const notifyReachStart = useEffectEvent(onReachStart);
  useEffect(() => {
    if (view && view.first < PREFETCH_BAR_COUNT) notifyReachStart();
  }, [view]);
  useEffect(() => () => onCrosshairPriceChange(null), [onCrosshairPriceChange]);

  function updateSize({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A covered screen can be laid out at size zero.
    if (width > 0) setSize({ width, height });
  }

  return (
    <View testID="chart-area" style={{ flex: 1, overflow: 'hidden' }} onLayout={updateSize}>
      {size.width > 0 && (
        <ChartCanvas
          state={state}
          fonts={fonts}
          options={options}
          label={model.description}
          onTap={onTap}
          onViewChange={setView}
          onCrosshairPriceChange={onCrosshairPriceChange}
        />
      )}
      {view && !view.isAtLatest && (
        <FloatingButton
          icon="last-page"
          label="Go to the latest candle"
          onPress={() => scheduleOnUI(scrollToLatest, state)}
          style={{ right: axisWidth + spacing.sm }}
        />
      )}
      {children}
    </View>
  );
}

const FloatingButton = styled(IconButton)(({ theme }) => ({
  position: 'absolute',
  bottom: TIME_AXIS_HEIGHT + spacing.sm,
  borderRadius: sizes.touchTarget / 2,
  borderWidth: 1,
  borderColor: theme.colors.outline,
  backgroundColor: theme.colors.elevatedBackground,
}));

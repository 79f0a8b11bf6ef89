import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from 'styled-components/native';

import { buildFrame, EMPTY_FRAME } from '@/charting/frame/buildFrame';
import type { FrameOptions, TapAction } from '@/charting/frame/types';
import { getVisibleRange, type IndexRange } from '@/charting/viewport';

import { createChartGesture } from './createChartGesture';
import { createTextMeasurer, paintFrame, type ChartFonts } from './paintFrame';
import { getViewport, type ChartState } from './useChartState';

/** The bars on screen while the chart is at rest. */
export interface RestingView extends IndexRange {
  barCount: number;
  isAtLatest: boolean;
}

interface ChartCanvasProps {
  state: ChartState;
  fonts: ChartFonts | null;
  options: Omit<FrameOptions, 'profiles'>;
  /** Describes the chart to a screen reader. */
  label: string;
  onTap: (action: TapAction) => void;
  /** These two are never called during a gesture. */
  onViewChange: (view: RestingView) => void;
  onCrosshairPriceChange: (price: number | null) => void;
}

export const ChartCanvas = memo(function ChartCanvas({
  state,
  fonts,
  options,
  label,
  onTap,
  onViewChange,
  onCrosshairPriceChange,
}: ChartCanvasProps) {
  const { colors } = useTheme();
  const { width, height } = options;
  const plotWidth = width - options.axisWidth;

  const frame = useDerivedValue(() => {
    const data = state.data.get();
    if (!data || !fonts) return EMPTY_FRAME;
    const frameOptions = { ...options, profiles: state.profiles.get() };
    const viewport = getViewport(state, plotWidth);
    return buildFrame(
      data,
      viewport,
      state.crosshair.get(),
      frameOptions,
      createTextMeasurer(fonts),
    );
  }, [state, options, fonts, plotWidth]);

  const picture = useDerivedValue(
    () =>
      createPicture(
        (canvas) => {
          if (fonts) paintFrame(canvas, frame.get(), colors, fonts);
        },
        { width, height },
      ),
    [frame, colors, fonts, width, height],
  );

  useAnimatedReaction(
    (): RestingView | undefined => {
      const viewport = getViewport(state, plotWidth);
      if (state.motionCount.get() > 0 || viewport.barCount === 0) return undefined;
      const isAtLatest = Math.abs(viewport.scrollOffset) < 1;
      return { ...getVisibleRange(viewport), barCount: viewport.barCount, isAtLatest };
    },
    (view, previousView) => {
      if (view && JSON.stringify(view) !== JSON.stringify(previousView))
        scheduleOnRN(onViewChange, view);
    },
    [state, plotWidth, onViewChange],
  );

  useAnimatedReaction(
    () => (state.motionCount.get() > 0 ? undefined : frame.get().crosshairPrice),
    (price, previousPrice) => {
      if (price !== undefined && price !== previousPrice)
        scheduleOnRN(onCrosshairPriceChange, price);
    },
    [state, frame, onCrosshairPriceChange],
  );

  const gesture = useMemo(
    () => createChartGesture({ state, frame, plotWidth, height, onTap }),
    [state, frame, plotWidth, height, onTap],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={{ width, height }}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
});

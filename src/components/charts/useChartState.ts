import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { applyChartTick, type ChartData } from '@/charting/chartData';
import type { ChartUpdate } from '@/charting/ChartModel';
import type { Point } from '@/charting/frame/types';
import type { VolumeProfile } from '@/charting/indicators/volumeProfile';
import { countLaterBars, DEFAULT_BAR_WIDTH, panViewport, type Viewport } from '@/charting/viewport';

/** Lives on the UI thread, where gestures change it and frames are drawn from it. */
export interface ChartState {
  data: SharedValue<ChartData | null>;
  profiles: SharedValue<VolumeProfile[]>;
  barWidth: SharedValue<number>;
  scrollOffset: SharedValue<number>;
  crosshair: SharedValue<Point | null>;
  /** How many gestures and inertial scrolls are running. */
  motionCount: SharedValue<number>;
}

export function useChartState(): ChartState {
  const data = useSharedValue<ChartData | null>(null);
  const profiles = useSharedValue<VolumeProfile[]>([]);
  const barWidth = useSharedValue(DEFAULT_BAR_WIDTH);
  const scrollOffset = useSharedValue(0);
  const crosshair = useSharedValue<Point | null>(null);
  const motionCount = useSharedValue(0);
  return useMemo(
    () => ({ data, profiles, barWidth, scrollOffset, crosshair, motionCount }),
    [data, profiles, barWidth, scrollOffset, crosshair, motionCount],
  );
}

export function getViewport(state: ChartState, plotWidth: number): Viewport {
  'worklet';
  return {
    plotWidth,
    barCount: state.data.get()?.barCount ?? 0,
    barWidth: state.barWidth.get(),
    scrollOffset: state.scrollOffset.get(),
  };
}

/** Call on the UI thread. New bars move the view only while it shows the latest one. */
export function applyChartUpdate(state: ChartState, update: ChartUpdate, plotWidth: number): void {
  'worklet';
  const previousData = state.data.get();
  if ('tick' in update) {
    if (previousData) applyChartTick(previousData, update.tick);
    state.data.modify();
    return;
  }

  state.data.set(update.data);
  const previousTime = previousData?.time[previousData.barCount - 1];
  const scrollOffset = state.scrollOffset.get();
  if (previousTime === undefined || scrollOffset < 1) return;
  const addedWidth = countLaterBars(update.data.time, previousTime) * state.barWidth.get();
  const newOffset = panViewport(getViewport(state, plotWidth), addedWidth).scrollOffset;
  // Setting the value would stop an inertial scroll, as when an older page arrives during one.
  if (newOffset !== scrollOffset) state.scrollOffset.set(newOffset);
}

import type { ColorName } from '@/theme/themes';

import type { Candle } from './candle';
import type { PlotStyle } from './indicators/definition';
import type { ChartType } from './layout';

export interface Plot {
  /** One value a bar, and NaN for a gap. */
  values: Float64Array;
  style: PlotStyle;
  color: ColorName;
  shift: number;
  label: string;
}

export interface IndicatorPlots {
  /** The index in the layout's list of indicators. */
  settingIndex: number;
  title: string;
  color: ColorName;
  isOverlay: boolean;
  levels: number[];
  plots: Plot[];
  /** `first` and `second` are indices into `plots`. */
  fill: { first: number; second: number; isDirectional: boolean } | null;
}

/** All that a frame is drawn from. Typed arrays reach the UI thread as one copy of their bytes. */
export interface ChartData {
  chartType: ChartType;
  isIntraday: boolean;
  barCount: number;
  time: Float64Array;
  timeWeight: Float64Array;
  open: Float64Array;
  high: Float64Array;
  low: Float64Array;
  close: Float64Array;
  volume: Float64Array;
  /** For Kagi only: 1 where a line ends thick. */
  isYang: Float64Array;
  /** The traded price, which a Heikin-Ashi or Kagi close is not. */
  lastPrice: number;
  indicators: IndicatorPlots[];
}

/** A new version of the last bar. `plotValues` is by indicator, then by plot. */
export interface ChartTick {
  bar: Candle;
  lastPrice: number;
  plotValues: number[][];
}

/** Mutates `data`, so that a tick costs the same however much history is loaded. */
export function applyChartTick(data: ChartData, { bar, lastPrice, plotValues }: ChartTick): void {
  'worklet';
  const lastIndex = data.barCount - 1;
  for (const field of ['open', 'high', 'low', 'close', 'volume'] as const) {
    data[field][lastIndex] = bar[field];
  }
  data.lastPrice = lastPrice;
  data.indicators.forEach(({ plots }, indicatorIndex) =>
    plots.forEach(({ values }, plotIndex) => {
      values[lastIndex] = plotValues[indicatorIndex]![plotIndex]!;
    }),
  );
}

import { z } from 'zod';

import { CANDLE_INTERVALS, type CandleInterval } from './candle';

export const CHART_TYPES = [
  'candle',
  'hollowCandle',
  'heikinAshi',
  'bar',
  'coloredBar',
  'volume',
  'line',
  'mountain',
  'aagi',
] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const CHART_TYPE_LABELS: Record<ChartType, string> = {
  candle: 'Candle',
  hollowCandle: 'Hollow candle',
  heikinAshi: 'Heikin-Ashi',
  bar: 'Bar',
  coloredBar: 'Coloured bar',
  volume: 'Volume candle',
  line: 'Line',
  mountain: 'Mountain',
  aagi: 'Aagi (Kagi)',
};

export const MAX_INDICATOR_COUNT = 5;

export const chartLayoutSchema = z.object({
  chartType: z.enum(CHART_TYPES),
  interval: z.enum(CANDLE_INTERVALS),
  indicators: z
    .array(z.object({ id: z.string(), params: z.record(z.number()) }))
    .max(MAX_INDICATOR_COUNT),
  /** By interval, since an amount that suits daily candles leaves an intraday chart blank. */
  kagiReversalPercents: z.record(z.enum(CANDLE_INTERVALS), z.number().positive()),
});

export type ChartLayout = z.infer<typeof chartLayoutSchema>;
export type IndicatorSetting = ChartLayout['indicators'][number];

export const DEFAULT_CHART_LAYOUT: ChartLayout = {
  chartType: 'candle',
  interval: '5m',
  indicators: [],
  kagiReversalPercents: {},
};

const DEFAULT_KAGI_REVERSAL_PERCENTS: Record<CandleInterval, number> = {
  '1m': 0.1,
  '5m': 0.2,
  '15m': 0.3,
  '1h': 0.5,
  '1D': 2,
  '1W': 4,
};

export function getKagiReversalPercent({ interval, kagiReversalPercents }: ChartLayout): number {
  return kagiReversalPercents[interval] ?? DEFAULT_KAGI_REVERSAL_PERCENTS[interval];
}

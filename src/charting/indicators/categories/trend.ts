import {
  Alligator,
  ChandeKrollStop,
  ChandelierExit,
  GannHiLo,
  IchimokuCloud,
  PSAR,
  SuperTrend,
  TradingSignal,
  type TradingSignals,
  VolatilityStop,
} from 'trading-signals';

import { feedCandles, mapResult } from '../calculators';
import { defineIndicator, type IndicatorResult, type Outputs } from '../definition';
import { defineDecimal, defineMultiplier, definePeriod } from '../parameters';

export const ALLIGATOR_PARAMETERS = {
  jawInterval: definePeriod(13, 'Jaw period'),
  teethInterval: definePeriod(8, 'Teeth period'),
  lipsInterval: definePeriod(5, 'Lips period'),
  jawShift: definePeriod(8, 'Jaw shift', 1),
  teethShift: definePeriod(5, 'Teeth shift', 1),
  lipsShift: definePeriod(3, 'Lips shift', 1),
};

const STOP_OUTPUTS: Outputs = { long: { color: 'gain' }, short: { color: 'loss' } };

function splitByTrend(value: number, trend: TradingSignals): IndicatorResult {
  return trend === TradingSignal.BULLISH ? { long: value } : { short: value };
}

export const TREND = [
  defineIndicator({
    id: 'supertrend',
    name: 'Supertrend',
    shortName: 'Supertrend',
    description: 'A trailing stop that flips with the trend.',
    placement: 'overlay',
    parameters: { period: definePeriod(10), multiplier: defineMultiplier(3) },
    outputs: STOP_OUTPUTS,
    createCalculator: ({ period, multiplier }) =>
      mapResult(feedCandles(new SuperTrend({ interval: period, multiplier })), (result) =>
        splitByTrend(result.supertrend, result.trend),
      ),
  }),
  defineIndicator({
    id: 'parabolic-sar',
    name: 'Parabolic SAR',
    shortName: 'SAR',
    description: 'Dots that trail price and flip on a reversal.',
    placement: 'overlay',
    parameters: {
      step: defineDecimal(0.02, 'Step', 0.001, 0.09),
      maximum: defineDecimal(0.2, 'Maximum', 0.1, 1),
    },
    outputs: { value: { style: 'dots' } },
    createCalculator: ({ step, maximum }) =>
      feedCandles(new PSAR({ accelerationStep: step, accelerationMax: maximum })),
  }),
  defineIndicator({
    id: 'ichimoku',
    name: 'Ichimoku Cloud',
    shortName: 'Ichimoku',
    description: 'Trend, support and momentum in one view.',
    placement: 'overlay',
    parameters: {
      conversionInterval: definePeriod(9, 'Conversion period'),
      baseInterval: definePeriod(26, 'Base period'),
      spanBInterval: definePeriod(52, 'Span B period'),
      displacement: definePeriod(26, 'Displacement', 1),
    }, // The displacement counts the current candle, as on TradingView.
    outputs: ({ displacement }) => ({
      conversion: {},
      base: {},
      spanA: { color: 'gain', shift: displacement - 1 },
      spanB: { color: 'loss', shift: displacement - 1 },
      lagging: { color: 'foregroundMuted', shift: 1 - displacement },
    }),
    fill: { between: ['spanA', 'spanB'], isDirectional: true },
    createCalculator: (periods) =>
      mapResult(feedCandles(new IchimokuCloud(periods)), (lines, { close }) => ({
        ...lines,
        lagging: close,
      })),
  }),
  defineIndicator({
    id: 'alligator',
    name: 'Williams Alligator',
    shortName: 'Alligator',
    description: 'Three averages that fan out as a trend begins.',
    placement: 'overlay',
    parameters: ALLIGATOR_PARAMETERS,
    outputs: { jaw: {}, teeth: { color: 'loss' }, lips: { color: 'gain' } },
    createCalculator: (periods) => feedCandles(new Alligator(periods)),
  }),
  defineIndicator({
    id: 'chandelier-exit',
    name: 'Chandelier Exit',
    shortName: 'Chandelier',
    description: 'Stops set some ATRs from the recent extreme.',
    placement: 'overlay',
    parameters: { period: definePeriod(22), multiplier: defineMultiplier(3) },
    outputs: STOP_OUTPUTS,
    createCalculator: ({ period, multiplier }) =>
      feedCandles(new ChandelierExit({ interval: period, multiplier })),
  }),
  defineIndicator({
    id: 'chande-kroll-stop',
    name: 'Chande Kroll Stop',
    shortName: 'CKS',
    description: 'Volatility stops for long and short positions.',
    placement: 'overlay',
    parameters: {
      period: definePeriod(10),
      multiplier: defineMultiplier(1),
      stopPeriod: definePeriod(9, 'Stop period'),
    },
    outputs: { longStop: { color: 'gain' }, shortStop: { color: 'loss' } },
    createCalculator: ({ period, multiplier, stopPeriod }) =>
      feedCandles(new ChandeKrollStop({ interval: period, multiplier, stopInterval: stopPeriod })),
  }),
  defineIndicator({
    id: 'volatility-stop',
    name: 'Volatility Stop (ATR Trailing Stop)',
    shortName: 'VStop',
    description: 'A stop that trails the close by a multiple of ATR.',
    placement: 'overlay',
    parameters: { period: definePeriod(20), multiplier: defineMultiplier(2) },
    outputs: STOP_OUTPUTS,
    createCalculator: ({ period, multiplier }) =>
      mapResult(feedCandles(new VolatilityStop({ interval: period, multiplier })), (result) =>
        splitByTrend(result.stop, result.signal),
      ),
  }),
  defineIndicator({
    id: 'gann-hilo',
    name: 'Gann HiLo Activator',
    shortName: 'HiLo',
    description: 'Switches between averages of highs and lows.',
    placement: 'overlay',
    parameters: {
      highInterval: definePeriod(13, 'High period'),
      lowInterval: definePeriod(21, 'Low period'),
    },
    outputs: STOP_OUTPUTS,
    createCalculator: (periods) =>
      mapResult(feedCandles(new GannHiLo(periods)), (result) =>
        splitByTrend(result.line, result.trend),
      ),
  }),
];

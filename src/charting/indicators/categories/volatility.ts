import {
  ATR,
  BollingerBands,
  BollingerBandsWidth,
  CVI,
  GAPO,
  getLogReturns,
  getStandardDeviation,
  MassIndex,
  NATR,
  PercentB,
  RelativeVolatilityIndex,
  TR,
  TTMSqueeze,
  UlcerIndex,
} from 'trading-signals';

import {
  collectCloses,
  convertToPercent,
  feedCandles,
  feedCloses,
  mapResult,
} from '../calculators';
import { defineIndicator } from '../definition';
import { defineMultiplier, definePeriod } from '../parameters';

export const VOLATILITY = [
  defineIndicator({
    id: 'atr',
    name: 'Average True Range',
    shortName: 'ATR',
    description: 'How far price usually moves in one candle.',
    placement: 'pane',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) => feedCandles(new ATR(period)),
  }),
  defineIndicator({
    id: 'natr',
    name: 'Normalised ATR',
    shortName: 'NATR',
    description: 'ATR as a percentage of the price.',
    placement: 'pane',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) => feedCandles(new NATR(period)),
  }),
  defineIndicator({
    id: 'true-range',
    name: 'True Range',
    shortName: 'TR',
    description: "Each candle's range, including any gap.",
    placement: 'pane',
    createCalculator: () => feedCandles(new TR()),
  }),
  defineIndicator({
    id: 'standard-deviation',
    name: 'Standard Deviation',
    shortName: 'StdDev',
    description: 'How widely closes spread around their average.',
    placement: 'pane',
    parameters: { period: definePeriod(20) },
    createCalculator: ({ period }) =>
      mapResult(collectCloses(period), (closes) => getStandardDeviation(closes)),
  }),
  defineIndicator({
    id: 'historical-volatility',
    name: 'Historical Volatility',
    shortName: 'HV',
    description: 'Past volatility as a yearly percentage.',
    placement: 'pane',
    parameters: {
      period: definePeriod(20),
      barsPerYear: { ...definePeriod(252, 'Candles a year'), maximum: 250_000 },
    },
    createCalculator: ({ period, barsPerYear }) =>
      mapResult(collectCloses(period + 1), (closes) =>
        // Commodity futures can trade at or below zero, where a log return is undefined.
        closes.every((close) => close > 0)
          ? getStandardDeviation(getLogReturns(closes)) * Math.sqrt(barsPerYear) * 100
          : null,
      ),
  }),
  defineIndicator({
    id: 'bollinger-percent-b',
    name: 'Bollinger %B',
    shortName: '%B',
    description: 'Where price sits between the Bollinger Bands.',
    placement: 'pane',
    parameters: { period: definePeriod(20), multiplier: defineMultiplier(2) },
    levels: [0, 1],
    createCalculator: ({ period, multiplier }) =>
      feedCloses(new PercentB({ interval: period, deviationMultiplier: multiplier })),
  }),
  defineIndicator({
    id: 'bollinger-bandwidth',
    name: 'Bollinger Bandwidth',
    shortName: 'BBW',
    description: 'The width of the bands. Lows precede big moves.',
    placement: 'pane',
    parameters: { period: definePeriod(20), multiplier: defineMultiplier(2) },
    createCalculator: ({ period, multiplier }) =>
      convertToPercent(feedCloses(new BollingerBandsWidth(new BollingerBands(period, multiplier)))),
  }),
  defineIndicator({
    id: 'chaikin-volatility',
    name: 'Chaikin Volatility',
    shortName: 'CHV',
    description: 'How fast the high-low range is changing.',
    placement: 'pane',
    parameters: { period: definePeriod(10) },
    levels: [0],
    createCalculator: ({ period }) => feedCandles(new CVI(period)),
  }),
  defineIndicator({
    id: 'mass-index',
    name: 'Mass Index',
    shortName: 'Mass',
    description: 'A bulge in the range warns of a reversal.',
    placement: 'pane',
    parameters: { period: definePeriod(25) },
    createCalculator: ({ period }) => feedCandles(new MassIndex(period)),
  }),
  defineIndicator({
    id: 'ulcer-index',
    name: 'Ulcer Index',
    shortName: 'Ulcer',
    description: 'The depth and length of recent falls.',
    placement: 'pane',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) => feedCloses(new UlcerIndex(period)),
  }),
  defineIndicator({
    id: 'relative-volatility-index',
    name: 'Relative Volatility Index',
    shortName: 'RVI',
    description: 'Whether volatility comes with rises or falls.',
    placement: 'pane',
    parameters: {
      interval: definePeriod(14),
      stddevInterval: definePeriod(10, 'Deviation period'),
    },
    levels: [20, 80],
    createCalculator: (periods) => feedCloses(new RelativeVolatilityIndex(periods)),
  }),
  defineIndicator({
    id: 'gopalakrishnan-range-index',
    name: 'Gopalakrishnan Range Index',
    shortName: 'GAPO',
    description: "The period's range on a log scale.",
    placement: 'pane',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) => feedCandles(new GAPO(period)),
  }),
  defineIndicator({
    id: 'ttm-squeeze',
    name: 'TTM Squeeze',
    shortName: 'Squeeze',
    description: 'Momentum, with dots while volatility is coiled.',
    placement: 'pane',
    parameters: {
      bbInterval: definePeriod(20, 'Bollinger period'),
      bbMultiplier: defineMultiplier(2, 'Bollinger multiplier'),
      kcInterval: definePeriod(20, 'Keltner period'),
      kcMultiplier: defineMultiplier(1.5, 'Keltner multiplier'),
    },
    outputs: { momentum: { style: 'histogram' }, squeeze: { style: 'dots' } },
    createCalculator: (values) =>
      mapResult(feedCandles(new TTMSqueeze(values)), ({ momentum, isSqueezed }) => ({
        momentum,
        squeeze: isSqueezed ? 0 : null,
      })),
  }),
];

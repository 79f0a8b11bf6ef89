import {
  AccelerationBands,
  ATR,
  BollingerBands,
  DonchianChannels,
  getMedianPrice,
  getTypicalPrice,
  getWeightedClose,
  KeltnerChannels,
  LinearRegression,
  SMA,
} from 'trading-signals';

import { feedCandles, feedCloses, mapResult } from '../calculators';
import { defineIndicator, type Fill, type IndicatorResult, type Outputs } from '../definition';
import { defineDecimal, defineMultiplier, definePeriod } from '../parameters';

const BAND_DRAWING: { outputs: Outputs; fill: Fill } = {
  outputs: { upper: { color: 0 }, middle: { color: 'foregroundMuted' }, lower: { color: 0 } },
  fill: { between: ['upper', 'lower'] },
};

function createBand(middle: number, distance: number): IndicatorResult {
  return { upper: middle + distance, middle, lower: middle - distance };
}

export const BANDS = [
  defineIndicator({
    id: 'bollinger-bands',
    name: 'Bollinger Bands',
    shortName: 'BB',
    description: 'Bands that widen and narrow with volatility.',
    placement: 'overlay',
    parameters: { period: definePeriod(20), multiplier: defineMultiplier(2) },
    ...BAND_DRAWING,
    createCalculator: ({ period, multiplier }) =>
      feedCloses(new BollingerBands(period, multiplier)),
  }),
  defineIndicator({
    id: 'keltner-channels',
    name: 'Keltner Channels',
    shortName: 'KC',
    description: 'An EMA with bands set by the true range.',
    placement: 'overlay',
    parameters: {
      period: definePeriod(20),
      atrPeriod: definePeriod(10, 'ATR period'),
      multiplier: defineMultiplier(2),
    },
    ...BAND_DRAWING,
    createCalculator: ({ period, atrPeriod, multiplier }) =>
      feedCandles(new KeltnerChannels({ emaInterval: period, atrInterval: atrPeriod, multiplier })),
  }),
  defineIndicator({
    id: 'donchian-channels',
    name: 'Donchian Channels',
    shortName: 'DC',
    description: 'The highest high and lowest low of the period.',
    placement: 'overlay',
    parameters: { period: definePeriod(20) },
    ...BAND_DRAWING,
    createCalculator: ({ period }) => feedCandles(new DonchianChannels(period)),
  }),
  defineIndicator({
    id: 'acceleration-bands',
    name: 'Acceleration Bands',
    shortName: 'ABands',
    description: 'A close outside them marks a breakout.',
    placement: 'overlay',
    parameters: { period: definePeriod(20), width: defineMultiplier(4, 'Width') },
    ...BAND_DRAWING,
    createCalculator: ({ period, width }) => feedCandles(new AccelerationBands(period, width)),
  }),
  defineIndicator({
    id: 'ma-envelope',
    name: 'Moving Average Envelope',
    shortName: 'Envelope',
    description: 'Bands a fixed percentage from an average.',
    placement: 'overlay',
    parameters: { period: definePeriod(20), percent: defineDecimal(2.5, 'Distance (%)', 0.01, 50) },
    ...BAND_DRAWING,
    createCalculator: ({ period, percent }) =>
      mapResult(feedCloses(new SMA(period)), (middle) =>
        createBand(middle, (middle * percent) / 100),
      ),
  }),
  defineIndicator({
    id: 'starc-bands',
    name: 'STARC Bands',
    shortName: 'STARC',
    description: 'A short average with bands set by ATR.',
    placement: 'overlay',
    parameters: {
      period: definePeriod(6),
      atrPeriod: definePeriod(15, 'ATR period'),
      multiplier: defineMultiplier(2),
    },
    ...BAND_DRAWING,
    createCalculator: ({ period, atrPeriod, multiplier }) => {
      const getAverage = feedCloses(new SMA(period));
      const getRange = feedCandles(new ATR(atrPeriod));
      return (candle, isReplacement) => {
        const middle = getAverage(candle, isReplacement);
        const range = getRange(candle, isReplacement);
        return middle === null || range === null ? null : createBand(middle, multiplier * range);
      };
    },
  }),
  defineIndicator({
    id: 'linear-regression',
    name: 'Linear Regression Curve',
    shortName: 'LinReg',
    description: 'The end of the best-fit line through recent closes.',
    placement: 'overlay',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) =>
      mapResult(feedCloses(new LinearRegression(period)), (fit) => fit.prediction - fit.slope),
  }),
  defineIndicator({
    id: 'time-series-forecast',
    name: 'Time Series Forecast',
    shortName: 'TSF',
    description: 'The best-fit line carried one candle ahead.',
    placement: 'overlay',
    parameters: { period: definePeriod(14) },
    createCalculator: ({ period }) =>
      mapResult(feedCloses(new LinearRegression(period)), (fit) => fit.prediction),
  }),
  defineIndicator({
    id: 'typical-price',
    name: 'Typical Price',
    shortName: 'Typical',
    description: 'The average of high, low and close.',
    placement: 'overlay',
    createCalculator: () => getTypicalPrice,
  }),
  defineIndicator({
    id: 'median-price',
    name: 'Median Price',
    shortName: 'Median',
    description: "The midpoint of each candle's range.",
    placement: 'overlay',
    createCalculator: () => getMedianPrice,
  }),
  defineIndicator({
    id: 'weighted-close',
    name: 'Weighted Close',
    shortName: 'WClose',
    description: 'High, low and close, with the close counted twice.',
    placement: 'overlay',
    createCalculator: () => getWeightedClose,
  }),
];

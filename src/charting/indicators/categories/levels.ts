import { SwingHigh, SwingLow, VWAP } from 'trading-signals';

import { MINUTE_MS } from '@/domain/time';

import { isIntraday, type Candle, type CandleInterval } from '../../candle';
import { getPeriodStart, type CalendarPeriod } from '../../periods';
import { feedCandles, mapResult, reduceCandles } from '../calculators';
import {
  defineIndicator,
  type Calculator,
  type IndicatorResult,
  type Outputs,
} from '../definition';
import { defineDecimal, definePeriod } from '../parameters';
import { computeVolumeProfile } from '../volumeProfile';
import { computeZigZag } from '../zigzag';

type PeriodRange = Pick<Candle, 'high' | 'low' | 'close'>;

const PIVOT_PERIODS: Record<CandleInterval, CalendarPeriod> = {
  '1m': 'day',
  '5m': 'day',
  '15m': 'day',
  '1h': 'week',
  '1D': 'month',
  '1W': 'year',
};

/** Starts a new calculator with each trading day. Daily and weekly charts get no values. */
function restartEachSession(
  interval: CandleInterval,
  createCalculator: () => Calculator,
): Calculator {
  if (!isIntraday(interval)) return () => null;
  let sessionDay: number | undefined;
  let calculator: Calculator;
  return (candle, isReplacement) => {
    const day = getPeriodStart(candle.time, 'day');
    if (day !== sessionDay) calculator = createCalculator();
    sessionDay = day;
    return calculator(candle, isReplacement);
  };
}

function extendRange(range: PeriodRange | undefined, { high, low, close }: Candle): PeriodRange {
  return {
    high: Math.max(high, range?.high ?? high),
    low: Math.min(low, range?.low ?? low),
    close,
  };
}

/** Computes levels from the range of the previous day, week, month or year, by `interval`. */
function derivePivots(
  interval: CandleInterval,
  getLevels: (range: PeriodRange) => IndicatorResult,
): Calculator {
  const period = PIVOT_PERIODS[interval];
  const trackPeriods = reduceCandles<{
    start: number;
    isLoadedInFull: boolean;
    range: PeriodRange;
    previousRange?: PeriodRange;
  }>((state, candle) => {
    const start = getPeriodStart(candle.time, period);
    if (state?.start === start) return { ...state, range: extendRange(state.range, candle) };
    return {
      start,
      // Pages hold whole days, but the oldest week, month or year may be cut short.
      isLoadedInFull: period === 'day' || state !== undefined,
      range: extendRange(undefined, candle),
      previousRange: state?.isLoadedInFull ? state.range : undefined,
    };
  });
  return mapResult(trackPeriods, ({ previousRange }) =>
    previousRange ? getLevels(previousRange) : null,
  );
}

/** Takes labels such as "R1". Resistances get the loss colour, and supports the gain colour. */
function defineLevels(...labels: string[]): Outputs {
  return Object.fromEntries(
    labels.map((label) => {
      const color = label.startsWith('R') ? 'loss' : label.startsWith('S') ? 'gain' : 0;
      return [label.toLowerCase(), { style: 'level', color, label }];
    }),
  );
}

export const LEVELS = [
  defineIndicator({
    id: 'vwap',
    name: 'Volume Weighted Average Price',
    shortName: 'VWAP',
    description: "Today's average price by volume. Intraday only.",
    placement: 'overlay',
    createCalculator: (_, interval) => restartEachSession(interval, () => feedCandles(new VWAP())),
  }),
  defineIndicator({
    id: 'twap',
    name: 'Time Weighted Average Price',
    shortName: 'TWAP',
    description: "Today's average price by time. Intraday only.",
    placement: 'overlay',
    createCalculator: (_, interval) =>
      restartEachSession(interval, () =>
        mapResult(
          reduceCandles<{ sum: number; count: number }>((state, { open, high, low, close }) => ({
            sum: (state?.sum ?? 0) + (open + high + low + close) / 4,
            count: (state?.count ?? 0) + 1,
          })),
          ({ sum, count }) => sum / count,
        ),
      ),
  }),
  defineIndicator({
    id: 'pivot-points',
    name: 'Pivot Points (Standard)',
    shortName: 'Pivots',
    description: 'Support and resistance from the last period.',
    placement: 'overlay',
    outputs: defineLevels('P', 'R1', 'S1', 'R2', 'S2', 'R3', 'S3'),
    createCalculator: (_, interval) =>
      derivePivots(interval, ({ high, low, close }) => {
        const pivot = (high + low + close) / 3;
        return {
          p: pivot,
          r1: 2 * pivot - low,
          s1: 2 * pivot - high,
          r2: pivot + (high - low),
          s2: pivot - (high - low),
          r3: high + 2 * (pivot - low),
          s3: low - 2 * (high - pivot),
        };
      }),
  }),
  defineIndicator({
    id: 'camarilla-pivots',
    name: 'Camarilla Pivots',
    shortName: 'Camarilla',
    description: 'Eight tight levels around the last close.',
    placement: 'overlay',
    outputs: defineLevels('R1', 'S1', 'R2', 'S2', 'R3', 'S3', 'R4', 'S4'),
    createCalculator: (_, interval) =>
      derivePivots(interval, ({ high, low, close }) =>
        Object.fromEntries(
          [12, 6, 4, 2].flatMap((divisor, index) => [
            [`r${index + 1}`, close + (1.1 * (high - low)) / divisor],
            [`s${index + 1}`, close - (1.1 * (high - low)) / divisor],
          ]),
        ),
      ),
  }),
  defineIndicator({
    id: 'cpr',
    name: 'Central Pivot Range',
    shortName: 'CPR',
    description: 'A narrow range hints at a trending day.',
    placement: 'overlay',
    outputs: defineLevels('TC', 'P', 'BC'),
    createCalculator: (_, interval) =>
      derivePivots(interval, ({ high, low, close }) => {
        const pivot = (high + low + close) / 3;
        const halfWidth = Math.abs(pivot - (high + low) / 2);
        return { tc: pivot + halfWidth, p: pivot, bc: pivot - halfWidth };
      }),
  }),
  defineIndicator({
    id: 'opening-range',
    name: 'Opening Range',
    shortName: 'OR',
    description: "The first minutes' high and low. Intraday only.",
    placement: 'overlay',
    parameters: { minutes: definePeriod(15, 'Minutes', 1) },
    outputs: defineLevels('High', 'Low'),
    createCalculator: ({ minutes }, interval) =>
      restartEachSession(interval, () =>
        reduceCandles<PeriodRange & { endTime: number }>((state, candle) => {
          const endTime = state?.endTime ?? candle.time + minutes * MINUTE_MS;
          return state && candle.time >= endTime
            ? state
            : { ...extendRange(state, candle), endTime };
        }),
      ),
  }),
  defineIndicator({
    id: 'volume-profile',
    name: 'Volume Profile',
    shortName: 'Profile',
    description: 'Volume at each price, for the candles on screen.',
    placement: 'overlay',
    parameters: {
      rowCount: { ...definePeriod(24, 'Rows'), maximum: 100 },
      valueAreaPercent: defineDecimal(70, 'Value area (%)', 1, 100),
    },
    outputs: {},
    computeProfile: computeVolumeProfile,
  }),
  defineIndicator({
    id: 'zigzag',
    name: 'ZigZag',
    shortName: 'ZigZag',
    description: 'Joins the big swings. The last leg can change.',
    placement: 'overlay',
    parameters: { deviationPercent: defineDecimal(5, 'Deviation (%)', 0.05, 50) },
    computeSeries: computeZigZag,
  }),
  defineIndicator({
    id: 'williams-fractals',
    name: 'Williams Fractals',
    shortName: 'Fractals',
    description: 'Marks local highs and lows once confirmed.',
    placement: 'overlay',
    parameters: { period: definePeriod(2, 'Period', 1) },
    outputs: ({ period }) => ({
      high: { style: 'dots', color: 'gain', shift: -period },
      low: { style: 'dots', color: 'loss', shift: -period },
    }),
    createCalculator: ({ period }) => {
      const findHigh = feedCandles(new SwingHigh({ lookback: period }));
      const findLow = feedCandles(new SwingLow({ lookback: period }));
      return (candle, isReplacement) => ({
        high: findHigh(candle, isReplacement),
        low: findLow(candle, isReplacement),
      });
    },
  }),
];

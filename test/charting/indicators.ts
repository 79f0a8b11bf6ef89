import type { Candle, CandleInterval } from '@/charting/candle';
import { findIndicator } from '@/charting/indicators/catalogue';
import { IndicatorSeries } from '@/charting/indicators/IndicatorSeries';
import { resolveParameters, type ParameterValues } from '@/charting/indicators/parameters';

function createIndicatorSeries(
  id: string,
  values: ParameterValues = {},
  interval: CandleInterval = '5m',
): IndicatorSeries {
  const definition = findIndicator(id);
  if (!definition) throw new Error(`No indicator has the id "${id}".`);
  return new IndicatorSeries(
    definition,
    resolveParameters(definition.parameters, values),
    interval,
  );
}

export function computeIndicator(
  id: string,
  candles: Candle[],
  values?: ParameterValues,
  interval?: CandleInterval,
): Record<string, number[]> {
  const series = createIndicatorSeries(id, values, interval);
  series.update(candles);
  return series.columns;
}

/** Feeds each candle as three ticks: its open, a spike that is then withdrawn, and its close. */
export function computeIndicatorFromTicks(id: string, candles: Candle[]) {
  const series = createIndicatorSeries(id);
  const liveCandles: Candle[] = [];
  candles.forEach((candle, index) => {
    const { open, high, low } = candle;
    for (const version of [
      { ...candle, high: open, low: open, close: open, volume: 0 },
      { ...candle, high: high * 1.02, low: low * 0.98, close: index % 2 ? high : low },
      candle,
    ]) {
      liveCandles[index] = version;
      series.update(liveCandles, index);
    }
  });
  return series.columns;
}

/** Returns the indices at which the values differ by more than the relative `tolerance`. */
export function findMismatches(actual: number[], expected: number[], tolerance: number): number[] {
  return expected.flatMap((expectedValue, index) => {
    const actualValue = actual[index] ?? Infinity;
    const isMatch = Number.isNaN(expectedValue)
      ? Number.isNaN(actualValue)
      : Math.abs(actualValue - expectedValue) <= tolerance * Math.max(1, Math.abs(expectedValue));
    return isMatch ? [] : [index];
  });
}

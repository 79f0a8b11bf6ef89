import type { Candle } from '../candle';

interface Pivot {
  index: number;
  price: number;
}

function findPivots(candles: readonly Candle[], deviation: number): Pivot[] {
  const pivots: Pivot[] = [];
  let direction: 'up' | 'down' | undefined;
  let peak: Pivot = { index: 0, price: -Infinity };
  let trough: Pivot = { index: 0, price: Infinity };
  candles.forEach(({ high, low }, index) => {
    if (high > peak.price) peak = { index, price: high };
    if (low < trough.price) trough = { index, price: low };
    if (direction !== 'down' && peak.index < index && low <= peak.price * (1 - deviation)) {
      pivots.push(peak);
      direction = 'down';
      trough = { index, price: low };
    } else if (
      direction !== 'up' &&
      trough.index < index &&
      high >= trough.price * (1 + deviation)
    ) {
      pivots.push(trough);
      direction = 'up';
      peak = { index, price: high };
    }
  });
  if (direction) pivots.push(direction === 'up' ? peak : trough);
  return pivots;
}

/** Returns the line through the swing highs and lows. Its last leg moves until price reverses. */
export function computeZigZag(
  { deviationPercent }: { deviationPercent: number },
  candles: readonly Candle[],
): number[] {
  const line = candles.map(() => NaN);
  const pivots = findPivots(candles, deviationPercent / 100);
  pivots.slice(1).forEach((end, legIndex) => {
    const start = pivots[legIndex]!;
    const slope = (end.price - start.price) / (end.index - start.index);
    for (let index = start.index; index <= end.index; index++) {
      line[index] = start.price + slope * (index - start.index);
    }
  });
  return line;
}

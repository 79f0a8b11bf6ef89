import type { Candle } from './candle';

/** `previous` is the Heikin-Ashi candle before `candle`, if there is one. */
export function convertToHeikinAshi(candle: Candle, previous: Candle | undefined): Candle {
  const basis = previous ?? candle;
  const open = (basis.open + basis.close) / 2;
  const close = (candle.open + candle.high + candle.low + candle.close) / 4;
  return {
    ...candle,
    open,
    high: Math.max(candle.high, open),
    low: Math.min(candle.low, open),
    close,
  };
}

/** A vertical line from `open` to `close`. Its `time` is that of the candle at `sourceIndex`. */
export interface KagiLine extends Candle {
  /** The index of the candle that set `close`. */
  sourceIndex: number;
  /** Whether the line ends thick: price last broke above a peak, and not below a trough. */
  isYang: boolean;
}

/** A new line starts once the close moves `reversalPercent` against the current one. */
export function convertToKagi(candles: readonly Candle[], reversalPercent: number): KagiLine[] {
  const lines: KagiLine[] = [];
  candles.forEach(({ time, close, oi }, sourceIndex) => {
    const current = lines[lines.length - 1];
    const move = close - (current?.close ?? close);
    const isExtension = !current || move * (current.close - current.open) >= 0;
    if (!isExtension && Math.abs(move) < (Math.abs(current.close) * reversalPercent) / 100) return;

    if (isExtension) lines.pop();
    const open = isExtension ? (current?.open ?? close) : current.close;
    const previous = lines[lines.length - 1];
    const isRising = close >= open;
    const hasBrokenOut = !previous || (isRising ? close > previous.open : close < previous.open);
    lines.push({
      time,
      open,
      high: Math.max(open, close),
      low: Math.min(open, close),
      close,
      volume: 0,
      oi,
      sourceIndex,
      isYang: hasBrokenOut ? isRising : previous.isYang,
    });
  });
  return lines;
}

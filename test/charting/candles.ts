import type { Candle } from '@/charting/candle';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

export const FIRST_OPEN = Date.parse('2027-01-04T09:15:00+05:30');
const CANDLES_PER_SESSION = 75;

function getCandleTime(index: number): number {
  const day = Math.floor(index / CANDLES_PER_SESSION);
  return FIRST_OPEN + day * DAY_MS + (index % CANDLES_PER_SESSION) * 5 * MINUTE_MS;
}

export function createCandle(fields: Partial<Candle> & { close: number }): Candle {
  const { close } = fields;
  return { time: FIRST_OPEN, open: close, high: close, low: close, volume: 0, oi: null, ...fields };
}

/** Returns consecutive 5-minute candles. A number stands for a flat candle at that price. */
export function createCandles(rows: (number | Parameters<typeof createCandle>[0])[]): Candle[] {
  return rows.map((row, index) =>
    createCandle({
      time: getCandleTime(index),
      ...(typeof row === 'number' ? { close: row } : row),
    }),
  );
}

/** Returns the same random walk of 5-minute candles on every run and engine. */
export function generateCandles(count: number, volatility = 0.003): Candle[] {
  let seed = 11;
  const getRandom = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const roundToTick = (price: number) => Math.round(price * 10) / 10;
  let close = 1400;
  return Array.from({ length: count }, (_, index) => {
    const open = close;
    close = roundToTick(open * (1 + (getRandom() - 0.5) * 2 * volatility));
    return {
      time: getCandleTime(index),
      open,
      high: roundToTick(Math.max(open, close) * (1 + (getRandom() * volatility) / 2)),
      low: roundToTick(Math.min(open, close) * (1 - (getRandom() * volatility) / 2)),
      close,
      volume: Math.round(2000 + getRandom() * getRandom() * 60_000),
      oi: Math.round(500_000 + getRandom() * 20_000),
    };
  });
}

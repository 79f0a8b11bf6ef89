import { parseDecimal, SCALE, toFloat } from '@/domain/decimal';
import type { Quote } from '@/domain/quote';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import type { Candle } from './candle';

export interface CandleHistory {
  /** Oldest first. */
  candles: Candle[];
  spanMs: number;
  /** A new candle starts a whole number of spans after this time. */
  alignedTo: number;
  hasOlder: boolean;
}

/** The reply of GET /candles, whose OpenAPI description defines each column. */
interface CandlePage {
  candles: Record<'t' | 'o' | 'h' | 'l' | 'c' | 'v', number[]> & {
    priceUnit: string;
    oi: (number | null)[] | null;
  };
  spanMinutes: number;
  alignedTo: string;
  hasOlder: boolean;
}

export function decodeCandlePage(page: CandlePage): CandleHistory {
  const { priceUnit, t, o, h, l, c, v, oi } = page.candles;
  const scaledUnit = parseDecimal(priceUnit);
  const convertToRupees = (units: number) => (units * scaledUnit) / SCALE;
  let minutes = 0;
  let close = 0;
  const candles = t.map((elapsedMinutes, index) => {
    minutes += elapsedMinutes;
    const open = close + o[index]!;
    close = open + c[index]!;
    return {
      time: minutes * MINUTE_MS,
      open: convertToRupees(open),
      high: convertToRupees(Math.max(open, close) + h[index]!),
      low: convertToRupees(Math.min(open, close) - l[index]!),
      close: convertToRupees(close),
      volume: v[index]!,
      oi: oi?.[index] ?? null,
    };
  });
  return {
    candles,
    spanMs: page.spanMinutes * MINUTE_MS,
    alignedTo: Date.parse(page.alignedTo),
    hasOlder: page.hasOlder,
  };
}

/**
 * Continues `history` with `tail`, which must start at one of its candles. Returns null if it does
 * not, or if that candle's open has changed, as it does when a split adjusts all past prices.
 */
export function appendTail(history: CandleHistory, tail: CandleHistory): CandleHistory | null {
  const [firstCandle] = tail.candles;
  const joinIndex = history.candles.findIndex(({ time }) => time === firstCandle?.time);
  if (joinIndex < 0 || history.candles[joinIndex]!.open !== firstCandle!.open) return null;
  return {
    ...tail,
    candles: [...history.candles.slice(0, joinIndex), ...tail.candles],
    hasOlder: history.hasOlder,
  };
}

/** Applies the last trade of `quote`. `addedVolume` is what has traded since the previous one. */
export function applyQuote(
  candles: Candle[],
  { spanMs, alignedTo }: CandleHistory,
  quote: Quote,
  addedVolume: number,
): Candle[] {
  const time = alignedTo + Math.floor((quote.tradedAt - alignedTo) / spanMs) * spanMs;
  const lastCandle = candles[candles.length - 1];
  if (lastCandle && time < lastCandle.time) return candles;

  const current = lastCandle?.time === time ? lastCandle : undefined;
  const price = toFloat(quote.ltp);
  // Quotes skip trades, but a daily or weekly candle can take the day's own extremes from them.
  const getDayPrice = (value: number | null) =>
    spanMs >= DAY_MS && value ? toFloat(value) : price;
  const candle = {
    time,
    open: current?.open ?? getDayPrice(quote.open),
    high: Math.max(current?.high ?? price, getDayPrice(quote.high)),
    low: Math.min(current?.low ?? price, getDayPrice(quote.low)),
    close: price,
    volume: spanMs === DAY_MS ? quote.volume : (current?.volume ?? 0) + addedVolume,
    oi: quote.oi,
  };
  return [...(current ? candles.slice(0, -1) : candles), candle];
}

/** Takes the server's candles, and keeps what live quotes added while its reply was under way. */
export function reconcileCandles(serverCandles: Candle[], liveCandles: Candle[]): Candle[] {
  const last = serverCandles[serverCandles.length - 1];
  if (!last) return liveCandles;
  const live = liveCandles.find(({ time }) => time === last.time);
  const mergedCandle = live && {
    ...live,
    open: last.open,
    high: Math.max(last.high, live.high),
    low: Math.min(last.low, live.low),
  };
  return [
    ...serverCandles.slice(0, -1),
    // More volume on the server means that it has seen later trades than the quotes have.
    mergedCandle && live.volume >= last.volume ? mergedCandle : last,
    ...liveCandles.filter(({ time }) => time > last.time),
  ];
}

export const CANDLE_INTERVALS = ['1m', '5m', '15m', '1h', '1D', '1W'] as const;
export type CandleInterval = (typeof CANDLE_INTERVALS)[number];

/** Prices are floats in rupees: candles are drawn and analysed, and never enter order arithmetic. */
export interface Candle {
  /** The start of the candle, in epoch milliseconds. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
  oi: number | null;
}

export function isIntraday(interval: CandleInterval): boolean {
  return interval !== '1D' && interval !== '1W';
}

import { MINUTE_MS } from '@/domain/time';
import type { Schema } from '@/services/api/types';

/** Returns consecutive flat 5-minute candles at `prices`, in whole rupees, with a volume of 10. */
export function createCandlePage(
  startTime: number,
  prices: number[],
  hasOlder = false,
): Schema<'CandlePage'> {
  const zeros = prices.map(() => 0);
  return {
    candles: {
      priceUnit: '1',
      t: prices.map((_, index) => (index === 0 ? startTime / MINUTE_MS : 5)),
      o: prices.map((price, index) => price - (prices[index - 1] ?? 0)),
      h: zeros,
      l: zeros,
      c: zeros,
      v: prices.map(() => 10),
      oi: null,
    },
    spanMinutes: 5,
    alignedTo: '2027-01-12T09:15:00+05:30',
    hasOlder,
  };
}

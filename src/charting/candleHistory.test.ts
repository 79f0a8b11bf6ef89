import { toScaled } from '@/domain/decimal';
import type { Quote } from '@/domain/quote';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { createCandle, createCandles, FIRST_OPEN } from '../../test/charting/candles';
import { appendTail, applyQuote, decodeCandlePage, reconcileCandles } from './candleHistory';

const candles = createCandles([
  100,
  101,
  { open: 101, high: 103, low: 100, close: 102, volume: 50 },
]);
const history = { candles, spanMs: 5 * MINUTE_MS, alignedTo: FIRST_OPEN, hasOlder: true };

function createQuote(price: number, minutesAfterOpen: number): Quote {
  return {
    ...{ token: '1', segment: 'EQ', ltp: toScaled(price), close: null, volume: 900, oi: null },
    ...{ open: toScaled(99), high: toScaled(110), low: toScaled(95) },
    tradedAt: FIRST_OPEN + minutesAfterOpen * MINUTE_MS,
  };
}

it('decodes the columns of a page', () => {
  const page = {
    candles: {
      priceUnit: '0.05',
      t: [FIRST_OPEN / MINUTE_MS, 5],
      o: [2000, -1],
      h: [2, 0],
      l: [1, 3],
      c: [10, -4],
      v: [7, 8],
      oi: null,
    },
    ...{ spanMinutes: 5, alignedTo: '2027-01-04T09:15:00+05:30', hasOlder: false },
  };

  expect(decodeCandlePage(page).candles).toEqual(
    createCandles([
      { open: 100, high: 100.6, low: 99.95, close: 100.5, volume: 7 },
      { open: 100.45, high: 100.45, low: 100.1, close: 100.25, volume: 8 },
    ]),
  );
});

describe('applyQuote', () => {
  it('extends the current candle', () => {
    const result = applyQuote(candles, history, createQuote(104, 14), 5);

    expect(result.slice(2)).toMatchObject([
      { open: 101, high: 104, low: 100, close: 104, volume: 55 },
    ]);
  });

  it('starts an hourly candle a whole number of hours after the open', () => {
    const result = applyQuote(
      [],
      { ...history, spanMs: 60 * MINUTE_MS },
      createQuote(104, 24 * 60 + 70),
      5,
    );

    expect(result).toEqual([
      createCandle({ time: FIRST_OPEN + 25 * 60 * MINUTE_MS, close: 104, volume: 5 }),
    ]);
  });

  it("gives a daily candle the day's totals", () => {
    const [candle] = applyQuote([], { ...history, spanMs: DAY_MS }, createQuote(104, 70), 5);

    expect(candle).toMatchObject({ open: 99, high: 110, low: 95, close: 104, volume: 900 });
  });

  it('ignores a trade from before the last candle', () => {
    expect(applyQuote(candles, history, createQuote(1, 9), 5)).toBe(candles);
  });
});

describe('appendTail', () => {
  const longerCandles = createCandles([100, 101, 105, 106]);

  it('replaces the candles from the start of the tail', () => {
    const result = appendTail(history, { ...history, candles: longerCandles.slice(1) });

    expect(result?.candles).toEqual(longerCandles);
  });

  it('refuses a tail that leaves a gap', () => {
    expect(appendTail(history, { ...history, candles: longerCandles.slice(3) })).toBeNull();
  });

  it('refuses a tail whose prices were adjusted for a split', () => {
    expect(
      appendTail(history, { ...history, candles: createCandles([50, 50.5]).slice(1) }),
    ).toBeNull();
  });
});

describe('reconcileCandles', () => {
  it('keeps the trades and candles that the server has yet to store', () => {
    const liveCandles = createCandles([
      100,
      101,
      { open: 102, high: 102, low: 98, close: 98, volume: 60 },
      97,
    ]);

    expect(reconcileCandles(candles, liveCandles).slice(2)).toMatchObject([
      { open: 101, high: 103, low: 98, close: 98, volume: 60 },
      { close: 97 },
    ]);
  });

  it('prefers a server candle that has seen more trades', () => {
    expect(
      reconcileCandles(candles, createCandles([100, 101, { close: 100.5, volume: 10 }])),
    ).toEqual(candles);
  });
});

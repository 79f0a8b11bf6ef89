import { DAY_MS } from '@/domain/time';

import { createCandles, FIRST_OPEN } from '../../../test/charting/candles';
import { computeIndicator } from '../../../test/charting/indicators';
import { computeVolumeProfile } from './volumeProfile';

const NEXT_OPEN = FIRST_OPEN + DAY_MS;
// The first day has a high of 120, a low of 90 and a close of 114.
const twoDays = createCandles([
  { open: 100, high: 120, low: 100, close: 104, volume: 10 },
  { open: 104, high: 116, low: 90, close: 114, volume: 30 },
  { time: NEXT_OPEN, open: 112, high: 118, low: 110, close: 114, volume: 5 },
]);

function getRow(columns: Record<string, number[]>, index: number) {
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, Number(column[index]!.toFixed(2))]),
  );
}

it('computes RSI(3) with Wilder smoothing', () => {
  const rsi = computeIndicator('rsi', createCandles([100, 102, 101, 104, 102]), { period: 3 });

  expect([2, 3, 4].map((index) => getRow(rsi, index).value)).toEqual([NaN, 83.33, 55.56]);
});

it('draws no EMA during its warm-up', () => {
  const { value } = computeIndicator('ema', createCandles([10, 10, 10]), { period: 3 });

  expect(value).toEqual([NaN, NaN, 10]);
});

it('restarts VWAP with each session', () => {
  expect(computeIndicator('vwap', twoDays).value).toEqual([108, 107, 114]);
});

it('restarts TWAP with each session', () => {
  expect(computeIndicator('twap', twoDays).value).toEqual([106, 106, 113.5]);
});

it('computes standard pivots from the previous day', () => {
  const expected = { p: 108, r1: 126, s1: 96, r2: 138, s2: 78, r3: 156, s3: 66 };

  expect(getRow(computeIndicator('pivot-points', twoDays), 2)).toEqual(expected);
});

it('computes Camarilla pivots from the previous day', () => {
  expect(getRow(computeIndicator('camarilla-pivots', twoDays), 2)).toEqual({
    ...{ r1: 116.75, r2: 119.5, r3: 122.25, r4: 130.5 },
    ...{ s1: 111.25, s2: 108.5, s3: 105.75, s4: 97.5 },
  });
});

it('computes the central pivot range from the previous day', () => {
  expect(getRow(computeIndicator('cpr', twoDays), 2)).toEqual({ tc: 111, p: 108, bc: 105 });
});

it('computes no pivots from a month that may be partly loaded', () => {
  const candles = createCandles(
    ['2027-01-29', '2027-02-01', '2027-03-01'].map((date, index) => ({
      time: Date.parse(`${date}T00:00:00+05:30`),
      close: 100 + index,
    })),
  );

  expect(computeIndicator('pivot-points', candles, {}, '1D').p).toEqual([NaN, NaN, 101]);
});

it('fixes the opening range after its minutes', () => {
  const range = computeIndicator('opening-range', createCandles([100, 103, 98, 120]));

  expect(range).toEqual({ high: [100, 103, 103, 103], low: [100, 100, 98, 98] });
});

it('has no opening range on a daily chart', () => {
  expect(computeIndicator('opening-range', createCandles([100]), {}, '1D').high).toEqual([NaN]);
});

it('joins the ZigZag pivots and ignores a swing below the deviation', () => {
  const { value } = computeIndicator('zigzag', createCandles([100, 108, 106, 112, 105, 102, 103]));

  expect(value).toEqual([100, 104, 108, 112, 107, 102, NaN]);
});

it('gives open interest and its change', () => {
  const candles = createCandles([500, 650, 600].map((oi) => ({ close: 100, oi })));

  expect(computeIndicator('open-interest', candles)).toEqual({
    value: [500, 650, 600],
    change: [NaN, 150, -50],
  });
});

describe('volume profile', () => {
  const parameters = { rowCount: 4, valueAreaPercent: 70 };

  it('spreads volume over each range and grows the value area towards the busier side', () => {
    const candles = createCandles([
      { low: 100, high: 104, close: 102, volume: 40 },
      { low: 101, high: 103, close: 102, volume: 40 },
      { close: 102.5, volume: 20 },
    ]);

    expect(computeVolumeProfile(parameters, candles)).toEqual({
      low: 100,
      rowHeight: 1,
      rowVolumes: [10, 30, 50, 10],
      pointOfControlRow: 2,
      valueAreaLowRow: 1,
      valueAreaHighRow: 2,
    });
  });

  it('is absent without volume', () => {
    expect(computeVolumeProfile(parameters, createCandles([100, 101]))).toBeNull();
  });
});

import { createCandles } from '../../test/charting/candles';
import type { Candle } from './candle';
import { convertToHeikinAshi, convertToKagi } from './transforms';

it('averages each Heikin-Ashi candle with the one before', () => {
  const candles = createCandles([
    { open: 100, high: 110, low: 95, close: 105 },
    { open: 105, high: 112, low: 104, close: 111 },
    { open: 111, high: 113, low: 106, close: 107 },
  ]);

  const third = candles.reduce<Candle | undefined>(
    (previous, candle) => convertToHeikinAshi(candle, previous),
    undefined,
  );

  expect(third).toMatchObject({ open: 105.25, high: 113, low: 105.25, close: 109.25 });
});

describe('Kagi', () => {
  it('extends a line until the close reverses by the set amount', () => {
    const lines = convertToKagi(createCandles([100, 105, 102, 110, 105, 103]), 4);

    expect(lines.map(({ open, close, sourceIndex }) => [open, close, sourceIndex])).toEqual([
      [100, 110, 3],
      [110, 103, 5],
    ]);
  });

  it('turns thin below the last trough and thick above the last peak', () => {
    const lines = convertToKagi(createCandles([100, 110, 103, 109, 98, 105, 99, 106]), 4);

    expect(lines.map(({ isYang }) => isYang)).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
      true,
    ]);
  });
});

import { generateCandles } from '../../../test/charting/candles';
import { computeIndicator, findMismatches } from '../../../test/charting/indicators';
import { runOnHermes } from '../../../test/hermes';
import { INDICATORS } from './catalogue';

it('computes every indicator on Hermes as it does on Node', () => {
  const results = runOnHermes<Record<string, Record<string, (number | null)[]>>>(
    'test/charting/hermesEntry.ts',
  );

  const candles = generateCandles(160, 0.01);
  const mismatchedIds = INDICATORS.map(({ id }) => id).filter((id) =>
    Object.entries(computeIndicator(id, candles)).some(([key, expected]) => {
      const actual = results[id]![key]!.map((value) => value ?? NaN);
      return findMismatches(actual, expected, 1e-9).length > 0;
    }),
  );
  expect(Object.keys(results)).toHaveLength(INDICATORS.length);
  expect(mismatchedIds).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCandle } from '../../../test/charting/candles';
import { computeIndicator, findMismatches } from '../../../test/charting/indicators';

function readReferenceFile(name: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error('REFERENCE_DATA_DIRECTORY is not set.');
  return readFileSync(join(directory, 'reference', name), 'utf8');
}

const [, ...rows] = readReferenceFile('indicator-input.csv').trim().split('\n');
const candles = rows.map((row) => {
  const [date = '', ...fields] = row.split(',');
  const [open, high, low, close = NaN, volume] = fields.map(Number);
  return createCandle({ time: Date.parse(date), open, high, low, close, volume });
});
const references: { id: string; outputs: Record<string, number[]> }[] = JSON.parse(
  readReferenceFile('indicator-expected.json'),
).indicators;
// TA-Lib smooths CMO as it does RSI. The catalogue keeps Chande's unsmoothed sums.
const comparableReferences = references.filter(({ id }) => id !== 'cmo');

it('compares 43 indicators', () => {
  expect(comparableReferences).toHaveLength(43);
});

it.each(comparableReferences)('$id matches TA-Lib within 1e-6', ({ id, outputs }) => {
  // TA-Lib starts OBV at the first candle's volume, and the catalogue at zero.
  const offset = id === 'obv' ? candles[0]!.volume : 0;

  for (const [key, column] of Object.entries(computeIndicator(id, candles, {}, '1D'))) {
    const expected = outputs[key]!;
    const actual = column.slice(-expected.length).map((value) => value + offset);
    expect(findMismatches(actual, expected, 1e-6)).toEqual([]);
  }
});

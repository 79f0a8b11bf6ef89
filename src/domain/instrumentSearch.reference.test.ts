import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildInstrument, buildMaster } from '../../test/instruments';
import { buildSearchIndex, searchIndex } from './instrumentSearch';

const namesPath = path.join(process.env.REFERENCE_DATA_DIRECTORY ?? '', 'exchange', 'EQUITY_L.csv');
const [, ...lines] = readFileSync(namesPath, 'utf8').trim().split('\n');
const shares = lines.map((line, index) => {
  const [symbol = '', name = ''] = line.split(',');
  return buildInstrument(index, symbol, { name });
});
const INDEX = buildSearchIndex(buildMaster(shares));

test.each([
  ['reliance', 'RELIANCE'],
  ['relaince', 'RELIANCE'],
  ['m&m', 'M&M'],
  ['l&t', 'LT'],
  ['infosys', 'INFY'],
  ['state bank', 'SBIN'],
  ['hdfcbnak', 'HDFCBANK'],
  ['maruthi', 'MARUTI'],
])('among the real company names, "%s" finds %s first', (text, expected) => {
  expect(searchIndex(INDEX, text)[0]?.symbol).toBe(expected);
});

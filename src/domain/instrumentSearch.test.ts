import { buildInstrument, buildMaster, INFY, RELIANCE } from '../../test/instruments';
import { buildSearchIndex, searchIndex } from './instrumentSearch';

const COMMODITY = { exchange: 'MCX', segment: 'COM', instType: 'COM' } as const;
const INDEX = buildSearchIndex(
  buildMaster(
    [
      buildInstrument(11, 'RELAXO'),
      buildInstrument(12, 'RELINFRA', { name: 'Reliance Infrastructure' }),
      RELIANCE,
      INFY,
      buildInstrument(13, 'M&MFIN'),
      buildInstrument(14, 'M&M'),
      buildInstrument(15, 'GOLDBEES'),
      buildInstrument(16, 'GOLD', { ...COMMODITY, expiry: '2027-04-05' }),
      buildInstrument(17, 'GOLD', { ...COMMODITY, expiry: '2027-02-05' }),
    ],
    ['RELIANCE'],
  ),
);

test.each([
  ['reliance', 'RELIANCE'],
  ['rel', 'RELIANCE'],
  ['relaince', 'RELIANCE'],
  ['rdliance', 'RELIANCE'],
  ['m&m', 'M&M'],
  ['infosys', 'INFY'],
  ['reliance infra', 'RELINFRA'],
])('"%s" finds %s first', (text, expected) => {
  expect(searchIndex(INDEX, text)[0]?.symbol).toBe(expected);
});

test('a result is a whole summary', () => {
  expect(searchIndex(INDEX, 'infy')).toEqual([INFY]);
});

test('the exact symbol comes first, nearest expiry first', () => {
  expect(searchIndex(INDEX, 'gold').map(({ token }) => token)).toEqual(['17', '16', '15']);
});

test('a segment leaves the others out', () => {
  expect(searchIndex(INDEX, 'gold', 'EQ').map(({ symbol }) => symbol)).toEqual(['GOLDBEES']);
});

test.each(['r', '%%', '__', `"'`, '.*', 're'.repeat(5000)])('query %# finds nothing', (text) => {
  expect(searchIndex(INDEX, text)).toEqual([]);
});

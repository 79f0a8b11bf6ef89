import { buildInstrument, buildShares, INFY, RELIANCE } from '../../test/instruments';
import { toScaled } from './decimal';
import {
  buildWatchlist,
  checkWatchlistName,
  insertInstrument,
  reorderInstruments,
  sortTokens,
} from './watchlists';

const WATCHLIST = { id: '1', name: 'Banks', instruments: [RELIANCE, INFY] };

test('a 51st instrument is refused', () => {
  const fullWatchlist = { ...WATCHLIST, instruments: buildShares(50) };

  expect(() => insertInstrument(fullWatchlist, INFY)).toThrow('Banks is full at 50 instruments');
});

test('an instrument is listed once', () => {
  expect(insertInstrument(WATCHLIST, INFY)).toBe(WATCHLIST);
});

test('a sixth list is refused', () => {
  expect(() => buildWatchlist('Sixth', Array(5).fill(WATCHLIST))).toThrow('up to 5 lists');
});

test('a reorder keeps a row that it does not name', () => {
  expect(reorderInstruments(WATCHLIST, [INFY.token, '999']).instruments).toEqual([INFY, RELIANCE]);
});

test.each([
  ['  ', 'Give the list a name.'],
  [' banks ', 'You already have a list with this name.'],
  ['Metals', undefined],
])('the name "%s" gives %s', (name, expected) => {
  expect(checkWatchlistName(name, [WATCHLIST])).toBe(expected);
});

test.each([
  ['name', ['9', '2', '1']],
  ['gain', ['2', '1', '9']],
  ['loss', ['1', '2', '9']],
  ['price', ['1', '2', '9']],
  ['exchange', ['9', '1', '2']],
] as const)('sorting by %s', (order, expected) => {
  const unpriced = buildInstrument(9, 'ABB', { exchange: 'BSE' });
  const quotes = {
    [RELIANCE.token]: { ltp: toScaled(990), close: toScaled(1000) },
    [INFY.token]: { ltp: toScaled(102), close: toScaled(100) },
  };

  expect(sortTokens([RELIANCE, unpriced, INFY], order, quotes)).toEqual(expected);
});

import { buildInstrument, buildShares, INFY, RELIANCE } from '../../test/instruments';
import { toScaled } from './decimal';
import {
  buildWatchlist,
  checkWatchlistName,
  insertToken,
  reorderTokens,
  sortTokens,
} from './watchlists';

const WATCHLIST = { id: '1', name: 'Banks', position: 3, tokens: [RELIANCE.token, INFY.token] };

test('a 51st instrument is refused', () => {
  const fullWatchlist = { ...WATCHLIST, tokens: buildShares(50).map(({ token }) => token) };

  expect(() => insertToken(fullWatchlist, INFY.token)).toThrow('Banks is full at 50 instruments');
});

test('an instrument is listed once', () => {
  expect(insertToken(WATCHLIST, INFY.token)).toBe(WATCHLIST);
});

test('a sixth list is refused', () => {
  expect(() => buildWatchlist('Sixth', Array(5).fill(WATCHLIST))).toThrow('up to 5 lists');
});

test('a new list takes the last position', () => {
  expect(buildWatchlist('Metals', [WATCHLIST]).position).toBe(4);
});

test('a reorder keeps a row that it does not name', () => {
  expect(reorderTokens(WATCHLIST, [INFY.token, '999']).tokens).toEqual([
    INFY.token,
    RELIANCE.token,
  ]);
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

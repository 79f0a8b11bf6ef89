import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { reportMeasurement } from '../../../benchmarks/measurement';
import { buildShares, NIFTY } from '../../../test/instruments';
import { goLive, publishQuote } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { fillWatchlist } from '../../../test/watchlists';
import type { WatchlistRow } from './WatchlistRow';
import { WatchlistScreen } from './WatchlistScreen';

const mockRenderedTokens = new Set<string>();

// A Profiler reports a render of any component inside the row.
jest.mock('./WatchlistRow', () => {
  const { Profiler } = jest.requireActual('react');
  const { WatchlistRow: RealRow } = jest.requireActual('./WatchlistRow');
  return {
    WatchlistRow: (props: ComponentProps<typeof WatchlistRow>) => (
      <Profiler id={props.instrument.token} onRender={(id: string) => mockRenderedTokens.add(id)}>
        <RealRow {...props} />
      </Profiler>
    ),
  };
});

test('one row renders when one of 50 tokens ticks', async () => {
  const shares = buildShares(50);
  await renderScreen(<WatchlistScreen />, { 'GET /instruments/indices': { items: [NIFTY] } });
  goLive();
  await fillWatchlist(shares);
  await screen.findByText(NIFTY.name);
  shares.forEach(({ token }) => publishQuote(token, 100));
  const drawnRowCount = screen.getAllByTestId('watchlist-row').length;

  mockRenderedTokens.clear();
  publishQuote('103', 101, 100);

  if (process.env.IS_BENCHMARK) {
    const baseline = `rows drawn: ${drawnRowCount} of ${shares.length}`;
    reportMeasurement({ figure: mockRenderedTokens.size, baseline });
  }
  expect([...mockRenderedTokens]).toEqual(['103']);
});

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InstrumentPickerSheet } from '@/components/market/InstrumentPickerSheet';
import { recordRecentInstrument } from '@/stores/recentInstruments';

import { NO_REPLY, type StubRequest } from '../../../test/apiStub';
import { buildMaster, buildShares, INFY, NIFTY_FUTURE, RELIANCE } from '../../../test/instruments';
import { goLive } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { fillWatchlist, getWatchlistSymbols } from '../../../test/watchlists';
import { SearchScreen } from './SearchScreen';

async function renderSearch(searchReply: object, element = <SearchScreen />) {
  const result = await renderScreen(element, {
    'GET /instruments/master': buildMaster([RELIANCE, INFY]),
    'GET /instruments': searchReply,
  });
  goLive();
  return result;
}

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search instruments'), text);
}

const findAddButton = (symbol: string) =>
  screen.findByRole('button', { name: `Add ${symbol}, NSE` });

test('one character shows the prompt and no results', async () => {
  await renderSearch({ items: [RELIANCE] });

  typeQuery('r');

  expect(screen.getByText('Type at least 2 characters')).toBeVisible();
});

test('the cached master answers when the server cannot', async () => {
  await renderSearch(NO_REPLY);

  typeQuery('relaince');

  expect(await screen.findByText(/Showing matches saved on this phone/)).toBeVisible();
  expect(screen.getByText('RELIANCE')).toBeVisible();
});

test('the server answers for a contract in the chosen segment', async () => {
  const { api } = await renderSearch({ items: [NIFTY_FUTURE] });

  await userEvent.press(screen.getByRole('radio', { name: 'F&O' }));
  typeQuery('Nifty fut');

  expect(await screen.findByText('NIFTY JAN FUT')).toBeVisible();
  expect(api.getRequests('GET /instruments')[0]?.query).toEqual({ q: 'nifty fut', segment: 'FO' });
});

test('a late reply does not replace a newer one', async () => {
  let releaseLateReply = () => {};
  const lateReply = new Promise((resolve) => (releaseLateReply = () => resolve({ items: [INFY] })));
  const { api } = await renderSearch(({ query }: StubRequest) =>
    query.q === 'slow' ? lateReply : { items: [NIFTY_FUTURE] },
  );
  typeQuery('slow');
  await waitFor(() => expect(api.getRequests('GET /instruments')).toHaveLength(1));
  typeQuery('nifty fut');
  await screen.findByText('NIFTY JAN FUT');

  await act(async () => {
    releaseLateReply();
    // A later round trip to the same server outlasts the released reply.
    await fetch(`${api.url}/client`);
  });

  expect(screen.queryByText('INFY')).toBeNull();
  expect(screen.getByText('NIFTY JAN FUT')).toBeVisible();
});

test('a query without a match says so', async () => {
  await renderSearch({ items: [] });

  typeQuery('%_');

  expect(await screen.findByText('No match')).toBeVisible();
});

test('a failed contract search offers Retry', async () => {
  const { api } = await renderSearch(NO_REPLY);
  typeQuery('nifty fut');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.replies['GET /instruments'] = { items: [NIFTY_FUTURE] };
  await userEvent.press(retryButton);

  expect(await screen.findByText('NIFTY JAN FUT')).toBeVisible();
});

test('the add button puts a result in the current list', async () => {
  await renderSearch({ items: [INFY] });
  typeQuery('infy');

  await userEvent.press(await findAddButton('INFY'));

  expect(getWatchlistSymbols()).toEqual(['INFY']);
});

test('a 51st instrument is refused and the list is unchanged', async () => {
  await renderSearch({ items: [INFY] });
  await fillWatchlist(buildShares(50));
  typeQuery('infy');

  await userEvent.press(await findAddButton('INFY'));

  expect(screen.getByText(/My list is full at 50 instruments/)).toBeOnTheScreen();
  expect(getWatchlistSymbols()).toEqual(buildShares(50).map(({ symbol }) => symbol));
});

test('an opened result becomes a recent one', async () => {
  const { onNavigate } = await renderSearch({ items: [INFY] });
  typeQuery('infy');

  await userEvent.press(await screen.findByText('INFY'));
  typeQuery('');

  expect(onNavigate).toHaveBeenCalledWith('Quote', { token: INFY.token, instrument: INFY });
  expect(screen.getByText('Recent')).toBeVisible();
  expect(screen.getByText('INFY')).toBeVisible();
});

test('Undo restores the cleared recent searches', async () => {
  await renderSearch({ items: [] });
  await act(() => recordRecentInstrument(INFY));

  await userEvent.press(screen.getByRole('button', { name: 'Clear recent searches' }));
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('INFY')).toBeVisible();
});

test('the picker hands over the chosen instrument', async () => {
  const onSelect = jest.fn();
  const picker = <InstrumentPickerSheet title="Add" onSelect={onSelect} onClose={jest.fn()} />;
  await renderSearch({ items: [INFY] }, picker);
  typeQuery('infy');

  await userEvent.press(await screen.findByText('INFY'));

  expect(onSelect).toHaveBeenCalledWith(INFY);
});

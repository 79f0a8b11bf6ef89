import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '@/stores/session';
import { createWatchlist, useWatchlistStore } from '@/stores/watchlists';

import { SESSION } from '../../../test/accountData';
import { INFY, NIFTY, NIFTY_FUTURE, RELIANCE } from '../../../test/instruments';
import { goLive, publishQuote } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { fillWatchlist, getWatchlistSymbols } from '../../../test/watchlists';
import { WatchlistScreen } from './WatchlistScreen';

async function renderWatchlist(instruments = [RELIANCE, INFY], replies = {}) {
  const result = await renderScreen(<WatchlistScreen />, {
    'GET /instruments/indices': { items: [NIFTY] },
    'GET /holdings': { items: [] },
    'GET /positions': { items: [] },
    ...replies,
  });
  goLive();
  await fillWatchlist(instruments);
  if (instruments.length > 0) await screen.findByText('NIFTY 50');
  return result;
}

async function switchClient(clientId: string) {
  act(() => {
    endSession('signOut');
    startSession({ ...SESSION, clientId });
  });
  await waitFor(() => expect(useWatchlistStore.getState().isLoaded).toBe(true));
}

test('an empty list prompts a search and shows no indices', async () => {
  const { onNavigate } = await renderWatchlist([]);

  await screen.findByText('Add instruments from Search');
  await pressButton('Search instruments');

  expect(screen.queryByText('NIFTY 50')).toBeNull();
  expect(onNavigate).toHaveBeenCalledWith('Search', undefined);
});

test('a row shows the live price and change', async () => {
  await renderWatchlist();

  publishQuote(RELIANCE.token, 1412.6, 1394.2);

  expect(screen.getByText('1,412.60')).toBeVisible();
  expect(screen.getByText('+18.40 (+1.32%)')).toBeVisible();
});

test('a row opens its quote', async () => {
  const { onNavigate } = await renderWatchlist();

  await pressButton(/INFY/);

  expect(onNavigate).toHaveBeenCalledWith('Quote', { token: INFY.token, instrument: INFY });
});

test('holding a row opens the list editor', async () => {
  const { onNavigate } = await renderWatchlist();

  fireEvent(screen.getByRole('button', { name: /INFY/ }), 'longPress');

  expect(onNavigate).toHaveBeenCalledWith('EditWatchlist', undefined);
});

test('held and open quantities are marked', async () => {
  await renderWatchlist([RELIANCE, INFY], {
    'GET /holdings': { items: [{ token: RELIANCE.token, qty: 50 }] },
    'GET /positions': { items: [{ token: INFY.token, netQty: -130 }] },
  });

  expect(await screen.findByText('50 held')).toBeVisible();
  expect(await screen.findByText('−130 open')).toBeVisible();
});

test('an expired contract is marked', async () => {
  await renderWatchlist([{ ...NIFTY_FUTURE, expiry: '2027-01-11' }]);

  expect(screen.getByText('EXPIRED')).toBeVisible();
});

test('Undo puts a removed row back at its index', async () => {
  await renderWatchlist();

  fireEvent(screen.getByRole('button', { name: /RELIANCE/ }), 'accessibilityAction');
  await waitFor(() => expect(getWatchlistSymbols()).toEqual(['INFY']));
  await pressButton('Undo');

  expect(getWatchlistSymbols()).toEqual(['RELIANCE', 'INFY']);
});

test('sorting by gain reorders the rows', async () => {
  await renderWatchlist();
  publishQuote(RELIANCE.token, 99, 100);
  publishQuote(INFY.token, 103, 100);

  await pressButton('Sort');
  await pressButton(/Gainers first/);

  expect(getWatchlistSymbols()).toEqual(['INFY', 'RELIANCE']);
});

test('a new list becomes the current one', async () => {
  await renderWatchlist();

  await pressButton('New list');
  fireEvent.changeText(screen.getByLabelText('List name'), 'Banks');
  await pressButton('Create list');

  expect(screen.getByRole('radio', { name: 'Banks' })).toBeChecked();
});

test('a sixth list is refused with the reason', async () => {
  await renderWatchlist();
  await act(() => Promise.all(['B', 'C', 'D', 'E'].map(createWatchlist)));

  await pressButton('New list');

  expect(
    screen.getByText('You can keep up to 5 lists. Delete one to add another.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(5);
});

test('a list can be renamed', async () => {
  await renderWatchlist();

  await pressButton('List options');
  await pressButton(/Rename list/);
  fireEvent.changeText(screen.getByLabelText('List name'), 'Core');
  await pressButton('Save name');

  expect(screen.getByRole('radio', { name: 'Core' })).toBeChecked();
});

test('a list is deleted only after a confirmation', async () => {
  await renderWatchlist();

  await pressButton('List options');
  await pressButton(/Delete list/);
  expect(getWatchlistSymbols()).toHaveLength(2);
  await pressButton('Delete');

  expect(screen.getByText('Add instruments from Search')).toBeVisible();
});

test('each client has its own lists, which outlive sign-out', async () => {
  await renderWatchlist();

  await switchClient('OTHER1');
  expect(getWatchlistSymbols()).toEqual([]);

  await switchClient(SESSION.clientId);
  expect(getWatchlistSymbols()).toEqual(['RELIANCE', 'INFY']);
});

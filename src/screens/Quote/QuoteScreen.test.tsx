import { screen, userEvent } from '@testing-library/react-native';

import { toScaled } from '@/domain/decimal';
import type { InstrumentSummary } from '@/domain/instrumentSummary';

import { CLIENT } from '../../../test/accountData';
import { NO_REPLY } from '../../../test/apiStub';
import { NIFTY, NIFTY_FUTURE, RELIANCE } from '../../../test/instruments';
import { goLive, goOffline, publishDepth, publishQuote } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { getWatchlistSymbols } from '../../../test/watchlists';
import { QuoteScreen } from './QuoteScreen';

const DETAIL = { circuitLow: '1254.80', circuitHigh: '1533.60', hasOptions: true };

async function renderQuote(instrument: InstrumentSummary, replies = {}) {
  const { token } = instrument;
  const result = await renderScreen(<QuoteScreen route={{ params: { token } }} />, {
    [`GET /instruments/${token}`]: { ...instrument, ...DETAIL },
    ...replies,
  });
  goLive();
  await screen.findByRole('button', { name: 'Chart' });
  return result;
}

test('shows the price, the figures of the day and the limits', async () => {
  await renderQuote(RELIANCE);

  const dayPrices = { open: toScaled(1395.5), high: toScaled(1416.8), low: toScaled(1392.1) };
  publishQuote(RELIANCE.token, 1412.6, 1394.2, { ...dayPrices, volume: 4_820_000 });

  expect(screen.getByText('₹1,412.60')).toBeVisible();
  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
    ...['Low: 1,392.10', 'High: 1,416.80', 'Open: 1,395.50', 'Prev. close: 1,394.20'],
    ...['Volume: 48.2 L', 'Lower circuit: 1,254.80', 'Upper circuit: 1,533.60'],
    'Lot · tick: 1 · 0.05',
  ]);
});

test('a derivative shows its open interest', async () => {
  await renderQuote(NIFTY_FUTURE);

  publishQuote(NIFTY_FUTURE.token, 25388.2, 25275.5, { oi: 1_300_000 });

  expect(screen.getByLabelText('Open interest: 13.0 L')).toBeVisible();
});

test('a held share shows its quantity', async () => {
  await renderQuote(RELIANCE, { 'GET /holdings': { items: [{ token: RELIANCE.token, qty: 50 }] } });

  expect(await screen.findByText('50 held')).toBeVisible();
});

test('shows each level of the market depth', async () => {
  await renderQuote(RELIANCE);

  publishDepth({
    token: RELIANCE.token,
    bids: [{ price: toScaled(1412.5), qty: 812, orders: 4 }],
    asks: [{ price: toScaled(1412.6), qty: 1290, orders: 1 }],
  });

  expect(screen.getByLabelText('Bid 1,412.50, quantity 812, 4 orders')).toBeVisible();
  expect(screen.getByLabelText('Offer 1,412.60, quantity 1,290, 1 order')).toBeVisible();
});

test('Sell opens the ticket', async () => {
  const { onNavigate } = await renderQuote(RELIANCE);

  await userEvent.press(screen.getByRole('button', { name: 'Sell' }));

  expect(onNavigate).toHaveBeenCalledWith('OrderTicket', { token: RELIANCE.token, side: 'SELL' });
});

test('offline, it draws from the summary and blocks Buy with a toast', async () => {
  const params = { token: RELIANCE.token, instrument: RELIANCE };
  const { onNavigate } = await renderScreen(<QuoteScreen route={{ params }} />, {
    'GET /instruments/1': NO_REPLY,
  });
  goOffline();

  await userEvent.press(screen.getByRole('button', { name: 'Buy' }));

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

test('Retry fetches the circuit limits after a failure', async () => {
  const params = { token: RELIANCE.token, instrument: RELIANCE };
  const { api } = await renderScreen(<QuoteScreen route={{ params }} />, {
    'GET /instruments/1': NO_REPLY,
  });
  await screen.findByText('The circuit limits did not load.');
  api.replies['GET /instruments/1'] = { ...RELIANCE, ...DETAIL };

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Upper circuit: 1,533.60')).toBeVisible();
});

test('an index has no Buy or Sell', async () => {
  await renderQuote(NIFTY);

  expect(screen.queryByRole('button', { name: /Buy|Sell/ })).toBeNull();
});

test('a segment that is not enabled shows a note in place of Buy and Sell', async () => {
  await renderQuote(NIFTY_FUTURE, { 'GET /client': { ...CLIENT, segmentsEnabled: ['EQ'] } });

  expect(await screen.findByText(/F&O trading is not active.*contact us/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Buy|Sell/ })).toBeNull();
});

test('an expired contract cannot be traded', async () => {
  await renderQuote({ ...NIFTY_FUTURE, expiry: '2027-01-11' });

  expect(screen.getByText(/This contract has expired/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Buy|Sell/ })).toBeNull();
});

test('Add to list puts the instrument in the chosen list', async () => {
  await renderQuote(RELIANCE);

  await userEvent.press(screen.getByRole('button', { name: 'Add to list' }));
  await userEvent.press(screen.getByRole('checkbox', { name: /My list/ }));

  expect(getWatchlistSymbols()).toEqual(['RELIANCE']);
});

test('fetches the circuit limits again when the price passes one', async () => {
  const { api } = await renderQuote(RELIANCE);
  api.replies[`GET /instruments/${RELIANCE.token}`] = {
    ...RELIANCE,
    ...DETAIL,
    circuitHigh: '1610.00',
  };

  publishQuote(RELIANCE.token, 1540);

  expect(await screen.findByLabelText('Upper circuit: 1,610.00')).toBeVisible();
});

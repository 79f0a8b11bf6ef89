import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/services/api/types';
import * as subscriptions from '@/stores/subscriptions';

import type { StubRequest } from '../../../test/apiStub';
import { RELIANCE } from '../../../test/instruments';
import { goLive, publishQuote } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { OptionChainScreen } from './OptionChainScreen';

const EXPIRIES = ['2027-01-13', '2027-01-25'];

/** Strikes run from 1,000 in steps of 10, and the spot price is 1,025. */
function createChain({ query: { expiry = EXPIRIES[0]! } }: StubRequest): Schema<'OptionChain'> {
  const rows = Array.from({ length: 80 }, (_, index) => ({
    strike: String(1000 + index * 10),
    call: { token: `C${index}`, ltp: '20', oi: 3_940_000 },
    put: { token: `P${index}`, ltp: '12', oi: 500 },
  }));
  return {
    expiries: EXPIRIES,
    chain: {
      ...{ expiry, expiresAt: `${expiry}T15:30:00+05:30`, rows, underlying: RELIANCE },
      ...{ spotPrice: '1025', forwardPrice: '1025', putCallRatio: '0.94' },
      sampleOption: { ...RELIANCE, segment: 'FO', instType: 'OPT', expiry, lotSize: 500 },
    },
  };
}

async function renderChain(reply: object = createChain) {
  goLive();
  return renderScreen(<OptionChainScreen route={{ params: { token: '1' } }} />, {
    'GET /option-chain': reply,
  });
}

it('shows the live price over the snapshot', async () => {
  await renderChain();
  await screen.findByLabelText('1,020 Call, price 20.00, open interest 39.4 L');

  publishQuote('C2', 21.5, 20, { oi: 4_000_000 });

  expect(screen.getByLabelText('1,020 Call, price 21.50, open interest 40.0 L')).toBeOnTheScreen();
});

it('streams only the strikes in view', async () => {
  const subscribeToQuotes = jest.spyOn(subscriptions, 'subscribeToQuotes');
  const listTokens = () => subscribeToQuotes.mock.calls.flatMap(([tokens]) => tokens);

  await renderChain();

  await waitFor(() => expect(listTokens()).toContain('P2'));
  expect(listTokens()).not.toContain('P20');
});

it('opens the ticket for a tapped option', async () => {
  const { onNavigate } = await renderChain();

  fireEvent.press(await screen.findByLabelText(/^1,030 Put/));
  fireEvent.press(screen.getByRole('button', { name: 'Sell' }));

  expect(onNavigate).toHaveBeenCalledWith('OrderTicket', { token: 'P3', side: 'SELL' });
});

it('shows a dash for the IV of an option priced below its intrinsic value', async () => {
  await renderChain();

  fireEvent.press(await screen.findByLabelText(/^1,000 Call/));

  expect(screen.getByLabelText('IV: –')).toBeOnTheScreen();
});

it('raises the at-the-money IV when the live premiums rise', async () => {
  await renderChain();
  await screen.findByLabelText(/^ATM IV: \d/);
  const getAtmIv = () =>
    parseFloat(screen.getByLabelText(/^ATM IV/).props['aria-label'].split(': ')[1]);
  const snapshotIv = getAtmIv();

  publishQuote('C2', 30);
  publishQuote('P2', 22);

  expect(getAtmIv()).toBeGreaterThan(snapshotIv);
});

it('loads another expiry', async () => {
  await renderChain();
  await screen.findByLabelText('Expires: Tomorrow');

  fireEvent.press(screen.getByText('25 Jan'));

  expect(await screen.findByLabelText('Expires: In 13 days')).toBeOnTheScreen();
});

it('says so when no options are listed', async () => {
  await renderChain({ expiries: [], chain: null });

  expect(await screen.findByText('No options listed')).toBeOnTheScreen();
});

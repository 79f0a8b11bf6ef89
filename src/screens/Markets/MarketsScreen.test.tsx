import { useIsFocused } from '@react-navigation/native';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query/queryClient';

import { goLive } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { LIST_TIME, PRICED_RELIANCE, SAVED_SCAN, SCAN_CATALOG } from '../../../test/scans';
import { MarketsScreen } from './MarketsScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const MOVER = { ...PRICED_RELIANCE, changePct: '3.00', tradedValue: '1250000000.00' };

async function renderMarkets() {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const result = await renderScreen(<MarketsScreen />, {
    'GET /movers': { items: [MOVER], ...LIST_TIME },
    'GET /scans': { items: [SAVED_SCAN] },
    'GET /scans/catalog': SCAN_CATALOG,
  });
  await screen.findByText('RELIANCE');
  return result;
}

function getMoversPolling() {
  const [query] = queryClient.getQueryCache().findAll({ queryKey: ['movers'] });
  return { isActive: query?.isActive(), intervalMs: query?.observers[0]?.options.refetchInterval };
}

test('a mover shows its price and change', async () => {
  await renderMarkets();

  expect(screen.getByTestId('mover-row')).toHaveTextContent(/1,030\.00\+30\.00 \(\+3\.00%\)/);
});

test('the Value tab shows the traded value', async () => {
  await renderMarkets();

  await userEvent.press(screen.getByRole('tab', { name: 'Value' }));

  expect(await screen.findByText('₹125.00 Cr')).toBeVisible();
});

test('after the close, the list is dated by its session', async () => {
  await renderMarkets();

  goLive({ EQ: 'closed' });

  expect(screen.getByText(/At the close on 12 Jan/)).toBeVisible();
});

test('choosing MCX asks for commodity futures', async () => {
  const { api } = await renderMarkets();

  await userEvent.press(screen.getByRole('tab', { name: 'Losers' }));
  await userEvent.press(screen.getByRole('button', { name: 'Exchange: NSE' }));
  await userEvent.press(screen.getByRole('radio', { name: /MCX/ }));

  const expected = { exchange: 'MCX', segment: 'COM', contractType: 'futures', kind: 'losers' };
  await waitFor(() => expect(api.getRequests('GET /movers').at(-1)?.query).toEqual(expected));
});

test('movers refresh every 30 s while visible', async () => {
  await renderMarkets();

  expect(getMoversPolling()).toEqual({ isActive: true, intervalMs: 30_000 });
});

test('movers stop refreshing when the screen loses the focus', async () => {
  await renderMarkets();

  jest.mocked(useIsFocused).mockReturnValue(false);
  await userEvent.press(screen.getByRole('tab', { name: 'Losers' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Gainers' }));

  expect(getMoversPolling().isActive).toBe(false);
});

test('a saved scan opens its results', async () => {
  const { onNavigate } = await renderMarkets();

  await userEvent.press(screen.getByRole('radio', { name: 'Scanner' }));
  await userEvent.press(await screen.findByText('Risers'));

  expect(onNavigate).toHaveBeenCalledWith('ScanResults', { scan: SAVED_SCAN });
});

test('a template runs on the segment of its group', async () => {
  const { onNavigate } = await renderMarkets();

  await userEvent.press(screen.getByRole('radio', { name: 'Scanner' }));
  await userEvent.press(await screen.findByText('Long build-up'));

  const universe = { exchange: 'NSE', segment: 'FO', contractType: 'futures' };
  expect(onNavigate.mock.calls[0]).toMatchObject(['ScanResults', { scan: { universe } }]);
});

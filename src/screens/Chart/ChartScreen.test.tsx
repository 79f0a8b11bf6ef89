import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { NO_REPLY, type StubReplies } from '../../../test/apiStub';
import { createCandlePage } from '../../../test/charting/replies';
import { RELIANCE } from '../../../test/instruments';
import { goLive, SERVER_TIME } from '../../../test/market';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { ChartScreen } from './ChartScreen';

async function renderChart(replies: StubReplies = {}) {
  const result = await renderScreen(<ChartScreen route={{ params: { token: RELIANCE.token } }} />, {
    [`GET /instruments/${RELIANCE.token}`]: RELIANCE,
    'GET /candles': createCandlePage(SERVER_TIME - 5 * MINUTE_MS, [100, 101]),
    'GET /orders': { items: [] },
    'GET /positions': { items: [] },
    'GET /holdings': { items: [] },
    ...replies,
  });
  goLive();
  return result;
}

async function addIndicator(name: string) {
  await pressButton('Indicators');
  await pressButton(`Add ${name}`);
}

async function findChart(name: string) {
  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByTestId('chart-area'), 'layout', { nativeEvent: { layout } });
  return screen.findByLabelText(name);
}

it('saves an edited parameter', async () => {
  await renderChart();
  await addIndicator('Exponential Moving Average');
  await pressButton('Indicators');
  await pressButton('Edit EMA 20');

  fireEvent.changeText(screen.getByLabelText('Period'), '50');
  await pressButton('Save');
  await pressButton('Close');

  expect(await findChart('Candle chart, 5m, EMA 50')).toBeOnTheScreen();
});

it('refuses a parameter outside its range', async () => {
  await renderChart();
  await addIndicator('Exponential Moving Average');
  await pressButton('Indicators');
  await pressButton('Edit EMA 20');

  fireEvent.changeText(screen.getByLabelText('Period'), '');

  expect(screen.getByText('Enter a whole number from 2 to 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('allows no sixth indicator', async () => {
  await renderChart();
  for (let count = 0; count < 5; count++) await addIndicator('Simple Moving Average');

  await pressButton('Indicators');

  expect(screen.getByRole('button', { name: 'Add Relative Strength Index' })).toBeDisabled();
});

it('offers Retry when the candles do not load', async () => {
  const { api } = await renderChart({ 'GET /candles': NO_REPLY });
  await screen.findByText('This did not load');

  api.replies['GET /candles'] = createCandlePage(SERVER_TIME, [100]);
  await pressButton('Retry');

  expect(await findChart('Candle chart, 5m')).toBeOnTheScreen();
});

it('returns to portrait when it is left in landscape', async () => {
  const { services } = await renderChart();
  await pressButton('Landscape view');

  screen.unmount();

  await waitFor(() =>
    expect(services.orientationLock.lockOrientation.mock.calls).toEqual([
      ['landscape'],
      ['portrait'],
    ]),
  );
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { RiskLimitsScreen } from './RiskLimitsScreen';

const STATUS = { dailyLossLimit: '5000.00', isKillSwitchOn: false, dayPnl: '0', scheduled: null };

it('shows that only exits work once the loss reaches the limit', async () => {
  await renderScreen(<RiskLimitsScreen />, { 'GET /risk-limits': { ...STATUS, dayPnl: '-5000' } });

  expect(await screen.findByText('EXITS ONLY')).toBeOnTheScreen();
});

it('keeps a scheduled limit when the kill switch is turned on', async () => {
  const scheduled = { dailyLossLimit: '8000.00', isKillSwitchOn: false, effectiveOn: '2027-01-13' };
  const { api } = await renderScreen(<RiskLimitsScreen />, {
    'GET /risk-limits': { ...STATUS, scheduled },
    'PUT /risk-limits': STATUS,
  });

  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  await screen.findByText('Risk limits saved');
  expect(api.getRequests('PUT /risk-limits')).toMatchObject([
    { body: { dailyLossLimit: '8000.00', isKillSwitchOn: true } },
  ]);
});

it.each(['0', '12.5', 'abc'])('refuses the limit "%s"', async (text) => {
  await renderScreen(<RiskLimitsScreen />, { 'GET /risk-limits': STATUS });

  fireEvent.changeText(await screen.findByLabelText(/after a loss of/), text);

  expect(screen.getByRole('button', { name: 'Save limit' })).toBeDisabled();
});

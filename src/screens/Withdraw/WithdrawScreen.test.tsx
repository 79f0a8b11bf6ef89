import { fireEvent, screen } from '@testing-library/react-native';

import { NO_REPLY } from '../../../test/apiStub';
import { buildTransfer, FUNDS } from '../../../test/portfolioData';
import { renderScreen } from '../../../test/render';
import { WithdrawScreen } from './WithdrawScreen';

async function renderWithAmount(amount: string) {
  const result = await renderScreen(<WithdrawScreen />, { 'GET /funds': FUNDS });
  fireEvent.changeText(await screen.findByLabelText('Amount'), amount);
  return result;
}

function confirmWithdrawal() {
  fireEvent.press(screen.getByRole('button', { name: 'Withdraw ₹5,000.00' }));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm withdrawal' }));
}

it('refuses more than the withdrawable amount', async () => {
  await renderWithAmount('6000.01');

  expect(screen.getByText('You can withdraw up to ₹6,000.00 today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
});

it('repeats the same request after a lost reply, although it has lowered the limit', async () => {
  const { api } = await renderWithAmount('5000');
  api.replies['POST /funds/withdraw'] = NO_REPLY;
  api.replies['GET /funds'] = { ...FUNDS, withdrawableAmount: '1000.00' };
  confirmWithdrawal();
  await screen.findByText(/safe to try again/);
  await screen.findByLabelText('Withdrawable today: ₹1,000.00');
  api.replies['POST /funds/withdraw'] = buildTransfer({ direction: 'out' });

  confirmWithdrawal();

  expect(await screen.findByText('Withdrawal requested')).toBeOnTheScreen();
  const [first, second] = api.getRequests('POST /funds/withdraw');
  expect(second?.body).toEqual(first?.body);
});

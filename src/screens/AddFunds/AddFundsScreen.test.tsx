import { fireEvent, screen } from '@testing-library/react-native';

import { NO_REPLY, type StubRequest } from '../../../test/apiStub';
import { buildTransfer, FUNDS } from '../../../test/portfolioData';
import { renderScreen } from '../../../test/render';
import { AddFundsScreen } from './AddFundsScreen';

const UPI_URL = 'upi://pay?am=5000.00';
const RESULT_ROUTE = 'POST /funds/pay-ins/7/result';

async function renderAddFunds() {
  let transfer = buildTransfer({ status: 'initiated' });
  return renderScreen(<AddFundsScreen route={{ params: { amount: '5000' } }} />, {
    'GET /funds': FUNDS,
    'POST /funds/pay-ins': { ...transfer, upiUrl: UPI_URL },
    'GET /funds/transfers/7': () => transfer,
    [RESULT_ROUTE]: ({ body }: StubRequest) => {
      const isFailure = (body as { outcome: string }).outcome === 'failure';
      transfer = buildTransfer({ status: isFailure ? 'failed' : 'processing' });
      return transfer;
    },
  });
}

function pressPay() {
  fireEvent.press(screen.getByRole('button', { name: 'Pay ₹5,000.00 by UPI' }));
}

it.each([
  ['Status=SUCCESS', 'Waiting for your bank'],
  [null, 'Waiting for your bank'],
  ['Status=FAILURE', 'Payment failed'],
])('after the UPI reply %p shows "%s"', async (response, expectedTitle) => {
  const { services } = await renderAddFunds();
  services.upiLauncher.launchPayment.mockResolvedValue(response);

  pressPay();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(services.upiLauncher.launchPayment).toHaveBeenCalledWith(UPI_URL);
});

it('keeps following the payment when its result cannot be reported', async () => {
  const { api } = await renderAddFunds();
  api.replies[RESULT_ROUTE] = NO_REPLY;
  api.replies['GET /funds/transfers/7'] = buildTransfer({ status: 'success' });

  pressPay();

  expect(await screen.findByText('Funds added')).toBeOnTheScreen();
});

it('says so when the phone has no UPI app, and fails the transfer', async () => {
  const { api, services } = await renderAddFunds();
  services.upiLauncher.launchPayment.mockRejectedValue(new Error('No activity found'));

  pressPay();

  expect(await screen.findByText(/no UPI app/)).toBeOnTheScreen();
  expect(api.getRequests(RESULT_ROUTE)[0]?.body).toEqual({ outcome: 'failure' });
});

it('refuses more than the UPI limit', async () => {
  await renderAddFunds();
  await screen.findByLabelText('Available now: ₹7,500.00');

  fireEvent.changeText(screen.getByLabelText('Amount'), '500001');

  expect(screen.getByText('UPI allows up to ₹5,00,000 in one payment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay by UPI' })).toBeDisabled();
});

it('starts one payment for a double tap', async () => {
  const { api } = await renderAddFunds();

  pressPay();
  pressPay();

  await screen.findByText('Waiting for your bank');
  expect(api.getRequests('POST /funds/pay-ins')).toHaveLength(1);
});

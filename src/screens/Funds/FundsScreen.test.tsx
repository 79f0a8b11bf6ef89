import { fireEvent, screen } from '@testing-library/react-native';

import type { StubReplies } from '../../../test/apiStub';
import { buildTransfer, FUNDS } from '../../../test/portfolioData';
import { renderScreen } from '../../../test/render';
import { FundsScreen } from './FundsScreen';

function renderFunds(replies: StubReplies = {}) {
  return renderScreen(<FundsScreen />, {
    'GET /funds': FUNDS,
    'GET /funds/transfers': { items: [] },
    ...replies,
  });
}

it('breaks used margin down into orders and positions', async () => {
  await renderFunds();

  expect(await screen.findByLabelText('Open orders: −₹500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Positions: −₹2,000.00')).toBeOnTheScreen();
});

it('names a shortfall', async () => {
  await renderFunds({ 'GET /funds': { ...FUNDS, available: '-320.00' } });

  expect(await screen.findByText(/You are short by ₹320.00/)).toBeOnTheScreen();
});

it("shows a failed withdrawal's reason", async () => {
  const fields = { direction: 'out', status: 'failed', failureReason: 'Account closed' } as const;
  await renderFunds({ 'GET /funds/transfers': { items: [buildTransfer(fields)] } });

  fireEvent.press(await screen.findByTestId('transfer-row'));

  expect(screen.getByText(/^Account closed\. The amount is back/)).toBeOnTheScreen();
});

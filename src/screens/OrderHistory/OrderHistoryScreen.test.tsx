import { fireEvent, screen } from '@testing-library/react-native';

import type { StubRequest } from '../../../test/apiStub';
import { goLive } from '../../../test/market';
import { buildOrder } from '../../../test/orderData';
import { renderScreen } from '../../../test/render';
import { OrderHistoryScreen } from './OrderHistoryScreen';

const FILLED_ORDER = buildOrder({ status: 'filled', filledQty: 100 });

function renderHistory(getPage: (request: StubRequest) => object) {
  goLive();
  return renderScreen(<OrderHistoryScreen />, { 'GET /orders': getPage });
}

it('lists the orders of the picked dates', async () => {
  await renderHistory(({ query: { from, to } }) => ({
    items: from === '2027-01-04' && to === '2027-01-08' ? [FILLED_ORDER] : [],
  }));

  fireEvent.press(await screen.findByRole('button', { name: 'Choose other dates' }));
  fireEvent.press(screen.getByLabelText('8 Jan 2027'));
  fireEvent.press(screen.getByLabelText('4 Jan 2027'));
  fireEvent.press(screen.getByRole('button', { name: 'Show 4 Jan – 8 Jan 2027' }));

  expect(await screen.findByText('FILLED')).toBeOnTheScreen();
});

it('loads the next page when the end of the list is in view', async () => {
  await renderHistory(({ query }) =>
    query.cursor
      ? { items: [buildOrder({ id: '0', status: 'rejected' })] }
      : { items: [FILLED_ORDER], nextCursor: 'next' },
  );

  expect(await screen.findByText('REJECTED')).toBeOnTheScreen();
});

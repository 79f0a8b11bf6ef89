import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOrderSync } from '@/hooks/useOrderSync';
import type { Order } from '@/stores/orderUpdates';
import { useToastStore } from '@/stores/toasts';

import { NO_REPLY, type StubReplies } from '../../../test/apiStub';
import { goLive, goOffline, publishClientEvent } from '../../../test/market';
import { buildOrder, SHARE } from '../../../test/orderData';
import { renderScreen } from '../../../test/render';
import { OrdersScreen } from './OrdersScreen';

const FILLED = { status: 'filled', filledQty: 100, avgPrice: '500.00' } as const;
const PARTLY_FILLED = { ...FILLED, status: 'partiallyFilled', filledQty: 40 } as const;

function SyncedOrdersScreen() {
  useOrderSync();
  return <OrdersScreen />;
}

async function renderOrders(orders: Order[], replies: StubReplies = {}) {
  const result = await renderScreen(<SyncedOrdersScreen />, {
    'GET /orders': { items: orders },
    'GET /positions': { items: [] },
    ...replies,
  });
  goLive();
  return result;
}

async function pressByRole(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('Acceptance check 11: Cancel order', async () => {
  const cancelling = buildOrder({ version: 2, pendingAction: 'cancel' });
  await renderOrders([buildOrder()], { 'DELETE /orders/1': cancelling });

  await pressByRole('button', /^Cancel: /);
  await pressByRole('button', 'Cancel order');
  await screen.findByText('CANCELLING');
  publishClientEvent('order', buildOrder({ version: 3, status: 'cancelled' }));

  await screen.findByText('No open orders');
  await pressByRole('radio', 'Rejected/Cancelled');
  expect(await screen.findByText('CANCELLED')).toBeOnTheScreen();
});

it('shows the highest version, with one toast, when events arrive out of order', async () => {
  await renderOrders([buildOrder()]);
  await screen.findByText('OPEN');
  const onToast = jest.fn();
  const unsubscribe = useToastStore.subscribe(({ toast }) => toast && onToast(toast.message));

  publishClientEvent('order', buildOrder({ ...FILLED, version: 3 }));
  publishClientEvent('order', buildOrder({ ...PARTLY_FILLED, version: 2 }));
  publishClientEvent('order', buildOrder({ ...FILLED, version: 3 }));
  unsubscribe();

  await pressByRole('radio', 'Executed 1');
  expect(await screen.findByLabelText('Filled: 100 / 100')).toBeOnTheScreen();
  expect(onToast.mock.calls).toEqual([['Bought 100 RELIANCE at ₹500.00']]);
});

it('keeps an event that overtakes the list reply', async () => {
  await renderOrders([], {
    'GET /orders': () => {
      publishClientEvent('order', buildOrder({ ...FILLED, version: 3 }));
      return { items: [buildOrder()] };
    },
  });

  expect(await screen.findByRole('radio', { name: 'Executed 1' })).toBeOnTheScreen();
});

it('loads every page of the day', async () => {
  await renderOrders([], {
    'GET /orders': ({ query }) =>
      query.cursor
        ? { items: [buildOrder({ id: '1' })] }
        : { items: [buildOrder({ id: '2' })], nextCursor: 'next' },
  });

  expect(await screen.findByRole('radio', { name: 'Open 2' })).toBeOnTheScreen();
});

it('opens a ticket for what was still unfilled when the cancel was confirmed', async () => {
  const { onNavigate } = await renderOrders([buildOrder(PARTLY_FILLED)], {
    'DELETE /orders/1': buildOrder({ ...PARTLY_FILLED, version: 2, pendingAction: 'cancel' }),
    'GET /orders/1': buildOrder({ version: 4, status: 'cancelled', filledQty: 70 }),
  });

  await pressByRole('button', /^Cancel the rest and place again/);
  await pressByRole('button', 'Cancel the rest');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(onNavigate.mock.calls).toMatchObject([['OrderTicket', { draft: { qty: '30' } }]]);
});

it('opens no ticket when the fill wins the race with the cancel', async () => {
  const { onNavigate } = await renderOrders([buildOrder(PARTLY_FILLED)], {
    'DELETE /orders/1': buildOrder({ ...PARTLY_FILLED, version: 2, pendingAction: 'cancel' }),
    'GET /orders/1': buildOrder({ ...FILLED, version: 3 }),
  });

  await pressByRole('button', /^Cancel the rest and place again/);
  await pressByRole('button', 'Cancel the rest');

  await screen.findByText('No open orders');
  await waitFor(() => expect(screen.queryAllByText('Keep order').length).toBe(0));
  expect(onNavigate).not.toHaveBeenCalled();
});

it('does not call a cancel failed when its reply is lost', async () => {
  await renderOrders([buildOrder()], { 'DELETE /orders/1': NO_REPLY });

  await pressByRole('button', /^Cancel: /);
  await pressByRole('button', 'Cancel order');

  expect(await screen.findByText(/We could not confirm that/)).toBeOnTheScreen();
});

it('blocks a cancel while offline, and dates the list', async () => {
  await renderOrders([buildOrder()]);
  await screen.findByText('OPEN');
  goOffline();

  await pressByRole('button', /^Cancel: /);

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this order?')).toBeNull();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it('keeps the warning about a refused stop on every tab', async () => {
  const warning = 'The exchange refused your stop-loss.';
  const position = { token: SHARE.token, instrument: SHARE, product: 'BO', warning };
  await renderOrders([buildOrder()], { 'GET /positions': { items: [position] } });
  await screen.findByText('OPEN');
  await screen.findByText(warning);

  await pressByRole('radio', 'Executed');

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

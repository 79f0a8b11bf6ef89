import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { POSITIONS_KEY } from '@/hooks/queries/positions';
import { queryClient } from '@/services/query/queryClient';

import { CLIENT } from '../../../test/accountData';
import { buildErrorReply, NO_REPLY, type StubReplies } from '../../../test/apiStub';
import { goLive, goOffline, publishQuote } from '../../../test/market';
import { buildOrder, FUTURE, PREVIEW, SHARE } from '../../../test/orderData';
import { buildPosition } from '../../../test/portfolioData';
import { renderScreen } from '../../../test/render';
import { OrderTicketScreen } from './OrderTicketScreen';
import type { OrderTicketParams } from './ticketParams';

const CONFIRM_BUTTON = ['button', { name: /^Confirm/ }] as const;

async function renderTicket(
  params: Partial<OrderTicketParams> = {},
  replies: StubReplies = {},
  marketStates: Parameters<typeof goLive>[0] = {},
) {
  goLive(marketStates);
  const route = { params: { token: SHARE.token, side: 'BUY' as const, ...params } };
  const result = await renderScreen(<OrderTicketScreen route={route} />, {
    'GET /instruments/101': SHARE,
    'GET /instruments/102': FUTURE,
    'GET /calendar': { sessions: [], holidays: [] },
    'POST /orders/preview': PREVIEW,
    'POST /orders': buildOrder({ status: 'pending' }),
    ...replies,
  });
  publishQuote(route.params.token, 100);
  return result;
}

async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function findEnabledConfirmButton() {
  return screen.findByRole('button', { name: /^Confirm/, disabled: false });
}

beforeEach(() => jest.clearAllMocks());

it('Acceptance check 3: Lot validation', async () => {
  await renderTicket({ token: FUTURE.token });
  await findEnabledConfirmButton();

  await typeInto('Quantity', '30');

  expect(screen.getByRole('alert', { name: /multiple of 50/ })).toBeOnTheScreen();
  expect(screen.getByRole(...CONFIRM_BUTTON)).toBeDisabled();
});

it('Acceptance check 4: SL trigger rule', async () => {
  await renderTicket({ orderType: 'SL' });

  await typeInto('Price', '100');
  await typeInto('Trigger', '101');

  expect(screen.getByRole('alert', { name: /at or below the price/ })).toBeOnTheScreen();
});

it('Acceptance check 5: AMO timing', async () => {
  const { api } = await renderTicket();
  expect(await screen.findByRole('radio', { name: 'AMO' })).toBeDisabled();

  goLive({ EQ: 'closed' });
  fireEvent.press(screen.getByRole('radio', { name: 'AMO' }));
  fireEvent.press(await findEnabledConfirmButton());

  await waitFor(() =>
    expect(api.getRequests('POST /orders')).toMatchObject([
      { body: { product: 'AMO', amoProduct: 'CNC' } },
    ]),
  );
});

it.each([
  ['Acceptance check 6: Zero-brokerage preview', { brokerage: '0.00' }, 'Brokerage: ₹0.00'],
  ['Acceptance check 7: Flat-fee preview', { brokerage: '9.00' }, 'Brokerage: ₹9.00'],
  ['Acceptance check 8: Leverage margin', { requiredMargin: '1000' }, 'Required margin: ₹1,000.00'],
])("%s shows the server's figure", async (_, figures, expected) => {
  await renderTicket({}, { 'POST /orders/preview': { ...PREVIEW, ...figures } });

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

it('disables Confirm when the price moves past the trigger', async () => {
  await renderTicket({ orderType: 'SLM' });
  await typeInto('Trigger', '101');
  await findEnabledConfirmButton();

  publishQuote(SHARE.token, 102);

  expect(screen.getByRole('alert', { name: /above the last price/ })).toBeOnTheScreen();
  expect(screen.getByRole(...CONFIRM_BUTTON)).toBeDisabled();
});

it('does not enable Confirm with a preview of older inputs', async () => {
  const { api } = await renderTicket();
  await findEnabledConfirmButton();
  api.replies['POST /orders/preview'] = NO_REPLY;

  await typeInto('Quantity', '7');

  expect(screen.getByRole('button', { name: /^Checking margin/ })).toBeDisabled();
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole(...CONFIRM_BUTTON)).toBeDisabled();
});

it('offers to add the shortfall, charges included', async () => {
  const refusal = { rejectCode: 'INSUFFICIENT_FUNDS', rejectReason: 'Not enough funds.' };
  const { onNavigate } = await renderTicket(
    {},
    { 'POST /orders/preview': { ...PREVIEW, ...refusal, available: '4000.00' } },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Add funds' }));

  expect(screen.getByRole(...CONFIRM_BUTTON)).toBeDisabled();
  expect(onNavigate).toHaveBeenCalledWith('AddFunds', { amount: '1007' });
});

it('places one order, with one haptic, for a double tap', async () => {
  const { api, onNavigate } = await renderTicket();
  const button = await findEnabledConfirmButton();

  // Both taps arrive before the render that disables the button.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.getRequests('POST /orders')).toHaveLength(1);
  expect(
    Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync,
  ).toHaveBeenCalledTimes(1);
});

it('sends nothing while offline', async () => {
  const { api } = await renderTicket();
  const button = await findEnabledConfirmButton();
  goOffline();

  fireEvent.press(button);

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(api.getRequests('POST /orders')).toEqual([]);
});

it('stays open with the reason when the server refuses the request', async () => {
  const replies = {
    'POST /orders': buildErrorReply(422, 'ORDER_EXPIRED', 'This order was too late.'),
  };
  const { onNavigate } = await renderTicket({}, replies);

  fireEvent.press(await findEnabledConfirmButton());

  expect(await screen.findByText('This order was too late.')).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

it('leaves for Orders when it is resumed after its order was sent', async () => {
  const { onNavigate } = await renderTicket({ isSubmitted: true });

  expect(onNavigate).toHaveBeenCalledWith('Tabs', expect.objectContaining({ screen: 'Orders' }));
});

it('hides the helper text when hints are off', async () => {
  await renderTicket({}, { 'GET /client': { ...CLIENT, hintsOn: false } });
  await screen.findByText(/^ZERO PLAN/);

  expect(screen.queryByText(/^Trades now/)).toBeNull();
});

it('modifies a triggered stop as a limit order, with its version', async () => {
  const order = buildOrder({ orderType: 'SL', trigger: '499.00', version: 4 });
  const { api } = await renderTicket(
    { modifyOrderId: order.id },
    { 'GET /orders': { items: [order] }, 'PUT /orders/1': order },
  );

  await typeInto('Price', '501');
  fireEvent.press(await findEnabledConfirmButton());

  await waitFor(() => expect(api.getRequests('PUT /orders/1')).toHaveLength(1));
  expect(api.getRequests('PUT /orders/1')[0]?.body).toEqual({
    version: 4,
    qty: 100,
    price: '501.0000',
  });
});

it('accepts a price inside a circuit limit that the server has widened', async () => {
  const { api } = await renderTicket({ price: '100' });
  await findEnabledConfirmButton();
  api.replies['GET /instruments/101'] = { ...SHARE, circuitHigh: '950.00' };

  await typeInto('Price', '920');

  expect(await findEnabledConfirmButton()).toHaveAccessibleName(/at ₹920.00$/);
});

it('reuses the clientOrderId of an attempt that was not placed', async () => {
  const clientOrderId = '7b0c1f0e-52a6-4f0b-9d35-3f6f0f6a8c11';
  const { api } = await renderTicket({ clientOrderId });

  fireEvent.press(await findEnabledConfirmButton());

  await waitFor(() =>
    expect(api.getRequests('POST /orders')).toMatchObject([{ body: { clientOrderId } }]),
  );
});

it('hides Buy and Sell in an inactive segment', async () => {
  await renderTicket({ side: 'SELL' }, { 'GET /client': { ...CLIENT, segmentsEnabled: ['COM'] } });

  expect(await screen.findByText(/^Equity trading is not active/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Buy' })).toBeNull();
});

it('has nothing to confirm until a modified order differs', async () => {
  const order = buildOrder();
  await renderTicket({ modifyOrderId: order.id }, { 'GET /orders': { items: [order] } });

  expect(await screen.findByRole('button', { name: 'Confirm changes' })).toBeDisabled();
});

it('shows no figures of the previous order while a field has an error', async () => {
  await renderTicket();
  await findEnabledConfirmButton();

  fireEvent.press(screen.getByRole('radio', { name: 'BO' }));

  expect(screen.queryByLabelText(/^Required margin: ₹/)).toBeNull();
});

it('shows the proceeds of a sale of shares, after charges', async () => {
  const preview = { ...PREVIEW, orderValue: '1000.00', totalCharges: '16.50' };
  await renderTicket({ side: 'SELL' }, { 'POST /orders/preview': preview });

  expect(await screen.findByText('You get about ₹983.50')).toBeOnTheScreen();
});

it('opens as an AMO while the market is closed', async () => {
  await renderTicket({}, {}, { EQ: 'closed' });

  expect(await screen.findByRole('radio', { name: 'AMO' })).toBeChecked();
});

describe('changing the side against an MIS long', () => {
  async function renderSellTicket() {
    queryClient.setQueryData(POSITIONS_KEY, [buildPosition({ token: SHARE.token })]);
    await renderTicket({ side: 'SELL' });
    await screen.findByRole('radio', { name: 'MIS', checked: true });
  }

  it('takes the default product of the new side', async () => {
    await renderSellTicket();

    fireEvent.press(screen.getByRole('radio', { name: 'Buy' }));

    expect(screen.getByRole('radio', { name: 'Simple' })).toBeChecked();
  });

  it('keeps a product that the client chose', async () => {
    await renderSellTicket();
    fireEvent.press(screen.getByRole('radio', { name: 'CO' }));

    fireEvent.press(screen.getByRole('radio', { name: 'Buy' }));

    expect(screen.getByRole('radio', { name: 'CO' })).toBeChecked();
  });
});

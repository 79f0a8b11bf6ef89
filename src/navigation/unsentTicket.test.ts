import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NavigationState } from '@react-navigation/native';

import { createDraft } from '@/domain/orders/draft';
import type { OrderTicketParams } from '@/screens/OrderTicket/ticketParams';

import { SHARE } from '../../test/orderData';
import { MAX_UNSENT_TICKET_AGE_MS, saveUnsentTicket, takeUnsentTicket } from './unsentTicket';

const CLIENT_ID = 'AB1234';
const TICKET = {
  token: SHARE.token,
  side: 'SELL',
  draft: createDraft({ side: 'SELL', qty: 7, price: '101' }, SHARE),
} as const;

function saveTicket(params: Partial<OrderTicketParams> = {}) {
  const routes = [
    { key: 'ticket', name: 'OrderTicket', params: { ...TICKET, ...params } },
    { key: 'payment', name: 'AddFunds' },
  ];
  return saveUnsentTicket(CLIENT_ID, { routes } as NavigationState);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => AsyncStorage.clear());

test('restores a ticket that was under another screen', async () => {
  await saveTicket();

  expect(await takeUnsentTicket(CLIENT_ID)).toEqual(TICKET);
});

test('restores a ticket only once', async () => {
  await saveTicket();
  await takeUnsentTicket(CLIENT_ID);

  expect(await takeUnsentTicket(CLIENT_ID)).toBeNull();
});

test.each([{ isSubmitted: true }, { modifyOrderId: '1' }, { basketId: '1' }])(
  'does not restore a ticket with %j as a new order',
  async (params) => {
    await saveTicket(params);

    expect(await takeUnsentTicket(CLIENT_ID)).toBeNull();
  },
);

test('does not restore a ticket above the maximum age', async () => {
  await saveTicket();

  jest.advanceTimersByTime(MAX_UNSENT_TICKET_AGE_MS + 1);

  expect(await takeUnsentTicket(CLIENT_ID)).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/client';
import { recordServerTime } from '@/services/realtime/serverTime';

import { SESSION } from '../../test/accountData';
import { buildErrorReply, NO_REPLY, StubReply, type StubReplies } from '../../test/apiStub';
import { SERVER_TIME } from '../../test/market';
import { buildOrder } from '../../test/orderData';
import { setUpDevice } from '../../test/render';
import {
  CLOCK_TOLERANCE_MS,
  reconcilePendingRequests,
  REQUEST_VALIDITY_MS,
  submitOrderRequest,
} from './orderSubmission';
import { usePendingOrderStore } from './pendingOrders';
import { endSession, startSession } from './session';
import { useToastStore } from './toasts';

const PAST_DEADLINE = SERVER_TIME + REQUEST_VALIDITY_MS + CLOCK_TOLERANCE_MS + 60_000;
const TERMS = { token: '101', side: 'BUY', product: 'CNC', orderType: 'MARKET', qty: 10 } as const;

const getPendingRequests = () => usePendingOrderStore.getState().data;

/** Also stands for a restart: memory is emptied and the stored requests are read again. */
async function startNewSession() {
  endSession('expired');
  startSession(SESSION);
  await waitFor(() => expect(usePendingOrderStore.getState().isLoaded).toBe(true));
}

async function submitOrder(replies: StubReplies) {
  const device = await setUpDevice(replies);
  await startNewSession();
  recordServerTime(SERVER_TIME, true);
  const outcome = await submitOrderRequest({
    description: 'Buy 10 RELIANCE',
    send: async (key) => [await api.post('/orders', { body: { ...TERMS, ...key } })],
  });
  return { stub: device.api, outcome };
}

it('stores the request before it is sent', async () => {
  let storedText: string | null = null;
  const { stub } = await submitOrder({
    'POST /orders': async () => {
      storedText = await AsyncStorage.getItem(`sauda/${SESSION.clientId}/pendingOrders`);
      return buildOrder();
    },
  });

  const { clientOrderId } = stub.getRequests('POST /orders')[0]?.body as Record<string, string>;
  expect(storedText).toContain(clientOrderId);
  expect(getPendingRequests()).toEqual([]);
});

it('resolves a lost reply after a restart without sending the order again', async () => {
  const { stub } = await submitOrder({
    'POST /orders': NO_REPLY,
    'GET /orders': { items: [buildOrder({ qty: 10 })] },
  });

  await startNewSession();
  await reconcilePendingRequests();

  const [placement, ...otherPlacements] = stub.getRequests('POST /orders');
  expect(otherPlacements).toEqual([]);
  expect(placement?.body).toMatchObject(stub.getRequests('GET /orders')[0]!.query);
  expect(getPendingRequests()).toEqual([]);
  expect(useToastStore.getState().toast?.message).toBe('Order placed: Buy 10 RELIANCE');
});

it.each([
  ['a 401', buildErrorReply(401, 'SESSION_EXPIRED', 'Sign in again.')],
  ['a 503', buildErrorReply(503, 'SERVICE_UNAVAILABLE', 'Try again.')],
  ["a proxy's 504", new StubReply(504)],
])('keeps the request for reconciliation after %s', async (_, reply) => {
  const { outcome } = await submitOrder({ 'POST /orders': reply });

  await startNewSession();

  expect(outcome.kind).toBe('unconfirmed');
  expect(getPendingRequests()).toMatchObject([{ isNotPlaced: false }]);
});

it('drops a request that the server refused', async () => {
  const { outcome } = await submitOrder({
    'POST /orders': buildErrorReply(422, 'ORDER_EXPIRED', 'Late.'),
  });

  expect(outcome.kind).toBe('refused');
  expect(getPendingRequests()).toEqual([]);
});

it('reports an order as not placed when a lookup after the deadline finds nothing', async () => {
  await submitOrder({ 'POST /orders': NO_REPLY, 'GET /orders': { items: [] } });
  recordServerTime(PAST_DEADLINE, true);

  await reconcilePendingRequests();

  expect(getPendingRequests()).toMatchObject([{ isNotPlaced: true }]);
});

it('keeps checking when the deadline passes during a lookup that finds nothing', async () => {
  await submitOrder({
    'POST /orders': NO_REPLY,
    'GET /orders': () => {
      recordServerTime(PAST_DEADLINE, true);
      return { items: [] };
    },
  });
  recordServerTime(SERVER_TIME, true);

  await reconcilePendingRequests();

  expect(getPendingRequests()).toMatchObject([{ isNotPlaced: false }]);
});

it('keeps checking past the deadline while lookups fail', async () => {
  await submitOrder({ 'POST /orders': NO_REPLY, 'GET /orders': NO_REPLY });
  recordServerTime(PAST_DEADLINE, true);

  await reconcilePendingRequests();

  expect(getPendingRequests()).toMatchObject([{ isNotPlaced: false }]);
});

it('still sends the order when storage is full', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  const { outcome } = await submitOrder({ 'POST /orders': buildOrder() });

  expect(outcome.kind).toBe('answered');
});

import { useMutation, useQuery } from '@tanstack/react-query';

import { isAwaitingExchange, isWorking, type OrderGroup } from '@/domain/orders/status';
import { type DateRange, SECOND_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';
import {
  CURRENT_ORDERS_KEY,
  mergeConcurrentUpdates,
  type Order,
  receiveOrders,
} from '@/stores/orderUpdates';
import { pushToast } from '@/stores/toasts';

import { usePagedQuery } from './usePagedQuery';

const CURRENT_ORDERS_PAGE_SIZE = 200;
const AWAITED_ANSWER_POLL_INTERVAL_MS = 5 * SECOND_MS;
const CANCEL_POLL_INTERVAL_MS = SECOND_MS / 2;
const MAX_CANCEL_POLL_COUNT = 16;

async function fetchCurrentOrders(signal: AbortSignal): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: string | undefined;
  do {
    const query = { limit: CURRENT_ORDERS_PAGE_SIZE, cursor };
    const page = await api.get('/orders', { query, signal });
    orders.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return orders;
}

/** Today's orders and every order that is still working, newest first. Events keep it current. */
export function useOrders() {
  return useQuery({
    queryKey: CURRENT_ORDERS_KEY,
    queryFn: ({ signal }) => mergeConcurrentUpdates(() => fetchCurrentOrders(signal)),
    // Events are not acknowledged, so a lost one must not leave an order pending on screen.
    refetchInterval: ({ state }) =>
      state.data?.some(isAwaitingExchange) ? AWAITED_ANSWER_POLL_INTERVAL_MS : false,
  });
}

export function useOrderHistory(range: DateRange, group?: OrderGroup) {
  return usePagedQuery(['orderHistory', range, group ?? 'all'], (cursor) =>
    api.get('/orders', { query: { ...range, group, cursor } }),
  );
}

function fetchOrder(id: string, signal?: AbortSignal) {
  return api.get('/orders/{id}', { path: { id: Number(id) }, signal });
}

export function useOrderDetail(id: string) {
  return useQuery({
    queryKey: ['orderDetail', id],
    queryFn: ({ signal }) => fetchOrder(id, signal),
  });
}

/** Without the server's answer, a modify or cancel may still have gone through. */
function reportWriteFailure(error: Error): void {
  const isRefusal = error instanceof ApiError && error.isRefusal;
  pushToast(
    isRefusal
      ? { message: error.message, tone: 'error' }
      : { message: 'We could not confirm that. Check the order’s status.', tone: 'warning' },
  );
  void queryClient.invalidateQueries({ queryKey: CURRENT_ORDERS_KEY });
  void queryClient.invalidateQueries({ queryKey: ['orderDetail'] });
}

export function useModifyOrder(id: string) {
  return useMutation({
    mutationFn: (body: Schema<'OrderModification'>) =>
      api.put('/orders/{id}', { path: { id: Number(id) }, body }),
    onSuccess: (order) => receiveOrders([order]),
    onError: reportWriteFailure,
  });
}

async function cancelOrder(id: string): Promise<Order> {
  const order = await api.delete('/orders/{id}', { path: { id: Number(id) } });
  receiveOrders([order]);
  return order;
}

export function useCancelOrder() {
  return useMutation({ mutationFn: cancelOrder, onError: reportWriteFailure });
}

/** Resolves once the exchange has answered, since more can fill until then, or on a timeout. */
export function useConfirmedCancel() {
  return useMutation({
    mutationFn: async (id: string) => {
      let order = await cancelOrder(id);
      for (let count = 0; isWorking(order) && count < MAX_CANCEL_POLL_COUNT; count += 1) {
        await new Promise((resolve) => setTimeout(resolve, CANCEL_POLL_INTERVAL_MS));
        order = await fetchOrder(id);
      }
      receiveOrders([order]);
      return order;
    },
    onError: reportWriteFailure,
  });
}

export function useCancelAllOrders() {
  return useMutation({
    mutationFn: () => api.post('/orders/cancel-all'),
    onSuccess: ({ items }) => receiveOrders(items),
    onError: reportWriteFailure,
  });
}

export async function placeOrder(body: Schema<'OrderRequest'>): Promise<Order[]> {
  return [await api.post('/orders', { body })];
}

export async function exitBracket(id: string, body: Schema<'ExitRequest'>): Promise<Order[]> {
  return (await api.post('/orders/{id}/exit', { path: { id: Number(id) }, body })).items;
}

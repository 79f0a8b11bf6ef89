import { getOrderNotice, type OrderNotice } from '@/domain/orders/descriptions';
import { mergeOrders } from '@/domain/orders/status';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';

import { onClientChange } from './session';
import { pushToast } from './toasts';

export type Order = Schema<'Order'>;

export const CURRENT_ORDERS_KEY = ['orders'];

const DEPENDENT_QUERY_ROOTS: unknown[] = [
  'orderDetail',
  'orderHistory',
  'trades',
  'positions',
  'holdings',
  'funds',
  'riskLimits',
  'preview',
];
// One fill sends several events in a burst; they share one refetch.
const REFETCH_DELAY_MS = 250;
const MAX_RECEIVED_ORDER_COUNT = 500;

/** The highest version of each order from events and write replies, least recently changed first. */
const receivedOrders = new Map<string, Order>();
let refetchTimer: ReturnType<typeof setTimeout> | undefined;

onClientChange(() => {
  receivedOrders.clear();
  clearTimeout(refetchTimer);
  refetchTimer = undefined;
});

function refetchDependentQueries(): void {
  refetchTimer = undefined;
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => DEPENDENT_QUERY_ROOTS.includes(queryKey[0]),
  });
}

function recordOrder(order: Order): void {
  receivedOrders.delete(order.id);
  receivedOrders.set(order.id, order);
  const [oldestId = order.id] = receivedOrders.keys();
  if (receivedOrders.size > MAX_RECEIVED_ORDER_COUNT) receivedOrders.delete(oldestId);
}

/** Runs a list request and merges in the updates that arrived while it was in flight. */
export async function mergeConcurrentUpdates(fetchOrders: () => Promise<Order[]>) {
  const earlierUpdates = new Set(receivedOrders.values());
  const orders = await fetchOrders();
  const updates = [...receivedOrders.values()].filter((order) => !earlierUpdates.has(order));
  return mergeOrders(orders, updates);
}

/** Applies orders from an event or a reply. Each change gives one toast, however often it arrives. */
export function receiveOrders(orders: Order[]): void {
  const listedOrders = queryClient.getQueryData<Order[]>(CURRENT_ORDERS_KEY);
  const notices: OrderNotice[] = [];

  for (const order of orders) {
    const received = receivedOrders.get(order.id);
    if (received && received.version >= order.version) continue;
    const listed = listedOrders?.find(({ id }) => id === order.id);
    if (listed && listed.version > order.version) continue;
    // A list can hold this version before its event arrives; the client has still not been told.
    const previous = listed && listed.version < order.version ? listed : received;
    const notice = getOrderNotice(order, previous);
    if (notice) notices.push(notice);
    recordOrder(order);
    refetchTimer ??= setTimeout(refetchDependentQueries, REFETCH_DELAY_MS);
  }

  if (listedOrders) {
    const wasStale = queryClient.getQueryState(CURRENT_ORDERS_KEY)?.isInvalidated;
    queryClient.setQueryData(CURRENT_ORDERS_KEY, mergeOrders(listedOrders, orders));
    // One order's update does not make the rest of a restored list current.
    if (wasStale) {
      void queryClient.invalidateQueries({ queryKey: CURRENT_ORDERS_KEY, refetchType: 'none' });
    }
  }

  const notice = notices.find(({ tone }) => tone === 'error') ?? notices[0];
  if (notice) pushToast(notice);
}

import { SECOND_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { createRandomId } from '@/services/device/randomId';
import { getServerTime } from '@/services/realtime/serverTime';

import { type Order, receiveOrders } from './orderUpdates';
import {
  addPendingRequest,
  markRequestNotPlaced,
  type PendingRequest,
  removePendingRequest,
  usePendingOrderStore,
} from './pendingOrders';
import { getClientId } from './session';
import { pushToast } from './toasts';

export const REQUEST_VALIDITY_MS = 30 * SECOND_MS;
// Covers the error of the app's estimate of server time, and skew between server processes.
export const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** The fields that make a request idempotent and give it a deadline. */
interface RequestKey {
  clientOrderId: string;
  validUntil: string;
}

export interface OrderRequest extends Pick<PendingRequest, 'description' | 'ticket'> {
  /** The ID of an earlier attempt that this one repeats. Defaults to a new ID. */
  clientOrderId?: string;
  /** Sends the request with `key` in its body, and resolves to the orders that it made. */
  send: (key: RequestKey) => Promise<Order[]>;
}

export type SubmissionOutcome =
  | { kind: 'answered'; orders: Order[] }
  | { kind: 'refused'; error: ApiError }
  | { kind: 'unconfirmed' };

const inFlightIds = new Set<string>();

/**
 * Stores the request, then sends it once. Without the server's answer it stays stored, and
 * `reconcilePendingRequests` finds out what became of it.
 */
export async function submitOrderRequest({
  send,
  clientOrderId = createRandomId(),
  ...details
}: OrderRequest): Promise<SubmissionOutcome> {
  const clientId = getClientId();
  const validUntil = getServerTime() + REQUEST_VALIDITY_MS;
  inFlightIds.add(clientOrderId);
  try {
    // A full disk must not stop an exit: the request is then reconciled from memory alone.
    await addPendingRequest({ ...details, clientOrderId, validUntil, isNotPlaced: false });
    const orders = await send({ clientOrderId, validUntil: new Date(validUntil).toISOString() });
    if (clientId !== getClientId()) return { kind: 'unconfirmed' };
    receiveOrders(orders);
    void removePendingRequest(clientOrderId);
    return { kind: 'answered', orders };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!error.isRefusal || error.status === 401) return { kind: 'unconfirmed' };
    void removePendingRequest(clientOrderId);
    return { kind: 'refused', error };
  } finally {
    inFlightIds.delete(clientOrderId);
  }
}

async function reconcileRequest({ clientOrderId, validUntil, description }: PendingRequest) {
  const clientId = getClientId();
  // Read before the lookup: "not found" is final only if the lookup started after the deadline.
  const isPastDeadline = getServerTime() > validUntil + CLOCK_TOLERANCE_MS;
  const { items } = await api.get('/orders', { query: { clientOrderId } });
  if (clientId !== getClientId()) return;
  if (items.length > 0) {
    receiveOrders(items);
    await removePendingRequest(clientOrderId);
  } else if (isPastDeadline) {
    pushToast({ message: `Not placed: ${description}. Nothing was traded.`, tone: 'warning' });
    await markRequestNotPlaced(clientOrderId);
  }
}

/**
 * Looks each unanswered request up once; a failed lookup changes nothing.
 * Call it only while the server time is known, since the deadline is compared with it.
 */
export async function reconcilePendingRequests(): Promise<void> {
  const requests = usePendingOrderStore
    .getState()
    .data.filter((request) => !request.isNotPlaced && !inFlightIds.has(request.clientOrderId));
  await Promise.allSettled(requests.map(reconcileRequest));
}

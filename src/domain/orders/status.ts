import type { InstrumentIdentity } from '../instrument';
import type { OrderType, Product, Side } from './terms';

export type OrderStatus =
  'pending' | 'open' | 'triggerPending' | 'partiallyFilled' | 'filled' | 'cancelled' | 'rejected';

export const ORDER_GROUPS = ['open', 'executed', 'closed'] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];

/** `replace` cancels the unfilled part and opens a ticket for it. */
export type OrderAction = 'modify' | 'cancel' | 'replace' | 'exit';

/** The fields of an order that the display rules read. */
export interface OrderState {
  id: string;
  version: number;
  instrument: InstrumentIdentity & { tickSize: string };
  side: Side;
  product: Product;
  orderType: OrderType;
  role: 'regular' | 'stopLoss' | 'target' | 'exit';
  parentId: string | null;
  status: OrderStatus;
  pendingAction: string | null;
  qty: number;
  filledQty: number;
  price: string | null;
  trigger: string | null;
  avgPrice: string | null;
  rejectReason: string | null;
  message: string | null;
}

export const STATUS_LABELS: Record<OrderStatus, string> = {
  pending: 'Pending',
  open: 'Open',
  triggerPending: 'Trigger pending',
  partiallyFilled: 'Partly filled',
  filled: 'Filled',
  cancelled: 'Cancelled',
  rejected: 'Rejected',
};

const FINAL_STATUSES: OrderStatus[] = ['filled', 'cancelled', 'rejected'];

export function isWorking({ status }: Pick<OrderState, 'status'>): boolean {
  return !FINAL_STATUSES.includes(status);
}

/** An AMO is pending for hours by design; other pending orders are answered within moments. */
export function isAwaitingExchange(order: OrderState): boolean {
  const isNew = order.status === 'pending' && order.product !== 'AMO';
  return isWorking(order) && (isNew || order.pendingAction !== null);
}

/** A leg is the stop-loss or target of a bracket or cover order. */
export function isLeg({ parentId, role }: OrderState): boolean {
  return parentId !== null && role !== 'exit';
}

/** A leg is created with its entry, so once it has ended, the time that matters is its end. */
export function getDisplayTime(
  order: OrderState & Record<'createdAt' | 'updatedAt', string>,
): string {
  return isLeg(order) && !isWorking(order) ? order.updatedAt : order.createdAt;
}

/** A cancelled order that has fills belongs to both `executed` and `closed`. */
export function isInGroup(order: OrderState, group: OrderGroup): boolean {
  if (isWorking(order)) return group === 'open';
  if (group === 'executed') return order.filledQty > 0;
  return group === 'closed' && order.status !== 'filled';
}

export function getStatusLabel(order: OrderState): string {
  if (!isWorking(order) || !order.pendingAction) return STATUS_LABELS[order.status];
  return order.pendingAction === 'cancel' ? 'Cancelling' : 'Modifying';
}

export function hasModifiableStatus({ status }: OrderState): boolean {
  return status === 'open' || status === 'triggerPending';
}

export function listOrderActions(order: OrderState): OrderAction[] {
  if (!isWorking(order) || order.pendingAction === 'cancel') return [];
  const isModifiable = hasModifiableStatus(order) && !order.pendingAction;
  const modifyActions: OrderAction[] = isModifiable ? ['modify'] : [];
  if (isLeg(order)) return [...modifyActions, 'exit'];
  const isReplaceable = order.status === 'partiallyFilled' && order.role === 'regular';
  return isReplaceable ? ['replace', 'cancel'] : [...modifyActions, 'cancel'];
}

/** Returns one entry per order, the highest version of each, newest order first. */
export function mergeOrders<Order extends Pick<OrderState, 'id' | 'version'>>(
  orders: readonly Order[],
  updates: readonly Order[],
): Order[] {
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  for (const update of updates) {
    const knownVersion = ordersById.get(update.id)?.version ?? 0;
    if (update.version > knownVersion) ordersById.set(update.id, update);
  }
  return [...ordersById.values()].sort((first, second) => Number(second.id) - Number(first.id));
}

export const GROUP_LABELS: Record<OrderGroup, string> = {
  open: 'Open',
  executed: 'Executed',
  closed: 'Rejected/Cancelled',
};

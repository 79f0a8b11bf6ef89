import { getInstrumentTitle, type InstrumentIdentity } from '../instrument';
import { formatCount, formatInstrumentPrice, formatQuantity } from '../numberFormat';
import { isLeg, isWorking, type OrderState } from './status';
import { type Contract, getProductLabel, ORDER_TYPE_LABELS, type Side, SIDE_LABELS } from './terms';

export interface OrderNotice {
  message: string;
  tone: 'info' | 'success' | 'warning' | 'error';
}

const ROLE_LABELS = { stopLoss: 'stop-loss', target: 'target', exit: 'exit' };

/** "130", or "2 lots" where the exchange counts in lots. */
export function formatSize(qty: number, contract: Pick<Contract, 'instType' | 'lotSize'>): string {
  const isCountedInLots = contract.instType === 'COM' || contract.instType === 'CUR';
  return isCountedInLots ? formatCount(qty / contract.lotSize, 'lot') : formatQuantity(qty);
}

/** "Buy 10 RELIANCE" */
export function describeOrder(order: { side: Side; qty: number; instrument: InstrumentIdentity }) {
  const { side, qty, instrument } = order;
  return `${SIDE_LABELS[side]} ${formatQuantity(qty)} ${getInstrumentTitle(instrument)}`;
}

/** "MIS · Limit", or "BO stop-loss" for an order that only reduces a position. */
export function describeOrderKind(order: Pick<OrderState, 'product' | 'orderType' | 'role'>) {
  const product = getProductLabel(order.product);
  return order.role === 'regular'
    ? `${product} · ${ORDER_TYPE_LABELS[order.orderType]}`
    : `${product} ${ROLE_LABELS[order.role]}`;
}

function describeFill(order: OrderState): string {
  const { side, qty, filledQty, instrument, avgPrice, role } = order;
  const prefix = { stopLoss: 'Stop-loss hit. ', target: 'Target hit. ', exit: '', regular: '' };
  const verb = side === 'BUY' ? 'Bought' : 'Sold';
  const total = filledQty < qty ? ` of ${formatQuantity(qty)}` : '';
  const price = formatInstrumentPrice(avgPrice, instrument);
  const title = getInstrumentTitle(instrument);
  return `${prefix[role]}${verb} ${formatQuantity(filledQty)}${total} ${title} at ₹${price}`;
}

function getStatusNotice(order: OrderState, previous?: OrderState): OrderNotice {
  const summary = describeOrder(order);
  if (order.status === 'cancelled') {
    const filled = order.filledQty ? ` after ${formatQuantity(order.filledQty)} filled` : '';
    return order.rejectReason
      ? { message: `Cancelled${filled}: ${summary}. ${order.rejectReason}`, tone: 'warning' }
      : { message: `Cancelled${filled}: ${summary}`, tone: 'info' };
  }
  if (order.status === 'pending') {
    const heading = order.product === 'AMO' ? 'AMO saved for the next open' : 'Order sent';
    return { message: `${heading}: ${summary}`, tone: 'info' };
  }
  const heading = previous?.status === 'triggerPending' ? 'Order triggered' : 'Order placed';
  return { message: `${heading}: ${summary}`, tone: 'success' };
}

/** Returns what to tell the client about a new version of an order, or null for nothing. */
export function getOrderNotice(order: OrderState, previous?: OrderState): OrderNotice | null {
  const hasNewStatus = order.status !== previous?.status;
  if (order.status === 'rejected') {
    const message = `Rejected: ${describeOrder(order)}. ${order.rejectReason ?? ''}`.trim();
    return hasNewStatus ? { message, tone: 'error' } : null;
  }
  if (order.filledQty > (previous?.filledQty ?? 0) && order.status !== 'cancelled') {
    return {
      message: describeFill(order),
      tone: order.role === 'stopLoss' ? 'warning' : 'success',
    };
  }
  if (isWorking(order) && order.message && order.message !== previous?.message) {
    return { message: `${describeOrder(order)}: ${order.message}`, tone: 'error' };
  }
  // Legs open, grow and end with their entry's fills, whose notice they must not replace.
  if (isLeg(order) || (isWorking(order) && order.pendingAction)) return null;
  if (hasNewStatus) return getStatusNotice(order, previous);
  const isModified = previous?.pendingAction === 'modify' && !order.message;
  return isModified ? { message: `Order changed: ${describeOrder(order)}`, tone: 'success' } : null;
}

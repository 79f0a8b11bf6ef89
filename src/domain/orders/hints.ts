import { formatShortDate, formatShortTime } from '../time';
import type { OrderType, Product } from './terms';

const ORDER_TYPE_HINTS: Record<OrderType, string> = {
  MARKET: 'Trades now, at the best price on offer.',
  LIMIT: 'Waits until it can get your price or better.',
  SL: 'Becomes a limit order at your trigger.',
  SLM: 'Becomes a market order at your trigger.',
};

interface HintContext {
  isShareSale: boolean;
  /** The current or next session; undefined until the calendar has loaded. */
  session: { opensAt: string; squareOffAt: string } | undefined;
}

export function getOrderTypeHint(orderType: OrderType, product: Product): string {
  const isAmoAtMarket = orderType === 'MARKET' && product === 'AMO';
  return isAmoAtMarket
    ? 'Trades at the open, at the best price on offer.'
    : ORDER_TYPE_HINTS[orderType];
}

/** "on 13 Jan at 09:15" */
export function describeNextOpen(session: HintContext['session']): string {
  if (!session) return 'at the next open';
  return `on ${formatShortDate(session.opensAt)} at ${formatShortTime(session.opensAt)}`;
}

export function getProductHint(product: Product, { isShareSale, session }: HintContext): string {
  if (isShareSale && (product === 'SIMPLE' || product === 'CNC'))
    return 'Sells shares that you hold.';
  const deadline = session ? `at ${formatShortTime(session.squareOffAt)}` : 'near the close';
  return {
    SIMPLE: 'No extra leverage. You can keep it overnight.',
    CNC: 'Delivery. Pay in full and keep the shares.',
    NRML: 'Carry it up to expiry, on the exchange’s margin.',
    MIS: `Intraday. We close it for you if it is open ${deadline}.`,
    BO: `Intraday, with a target and a stop-loss in rupees from your fill price. Closes ${deadline}.`,
    CO: `Intraday, with a stop-loss price. Closes ${deadline}.`,
    AMO: `After-market order. We send it ${describeNextOpen(session)}.`,
  }[product];
}

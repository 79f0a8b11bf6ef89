import type { OrderType, Product } from './terms';

export const ORDER_TYPE_HINTS: Record<OrderType, string> = {
  MARKET: 'Trades now, at the best price on offer.',
  LIMIT: 'Waits until it can get your price or better.',
  SL: 'Becomes a limit order at your trigger.',
  SLM: 'Becomes a market order at your trigger.',
};

/** `squareOffTime` is such as "15:20"; undefined until the calendar has loaded. */
export function getProductHint(product: Product, squareOffTime?: string): string {
  const deadline = squareOffTime ? `at ${squareOffTime}` : 'near the close';
  return {
    SIMPLE: 'No extra leverage. You can keep it overnight.',
    CNC: 'Delivery. Pay in full and keep the shares.',
    NRML: 'Carry it up to expiry, on the exchange’s margin.',
    MIS: `Intraday. We close it for you if it is open ${deadline}.`,
    BO: `Intraday with a target and stop-loss. Closes ${deadline}.`,
    CO: `Intraday with a stop-loss. Closes ${deadline}.`,
    AMO: 'After-market order. We send it at the next open.',
  }[product];
}

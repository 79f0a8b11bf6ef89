import type { OrderType, Product } from './terms';

export const ORDER_TYPE_HINTS: Record<OrderType, string> = {
  MARKET: 'Trades now, at the best price on offer.',
  LIMIT: 'Trades only at your price or better. It may wait.',
  SL: 'Waits for the trigger, then trades at your price or better.',
  SLM: 'Waits for the trigger, then trades at the market price.',
};

/** `squareOffTime` is such as "15:20"; undefined until the calendar has loaded. */
export function getProductHint(product: Product, squareOffTime?: string): string {
  const deadline = squareOffTime ? `at ${squareOffTime}` : 'near the close';
  return {
    SIMPLE: 'No extra leverage, and we do not close it at the end of the day.',
    CNC: 'Delivery. Pay in full and keep the shares as long as you like.',
    NRML: 'Carry it overnight, up to expiry, on the exchange’s margin.',
    MIS: `Intraday. We close it for you if it is open ${deadline}.`,
    BO: `Intraday, with a target and a stop-loss. We close it ${deadline}.`,
    CO: `Intraday, with a compulsory stop-loss. We close it ${deadline}.`,
    AMO: 'After-market order. We send it when the market next opens.',
  }[product];
}

/** In the order in which a heartbeat lists their states. */
export const SEGMENTS = ['EQ', 'FO', 'CDS', 'COM'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** Prices are integers scaled by 10,000. */
export interface Quote {
  token: string;
  segment: Segment;
  ltp: number;
  /** The day's open, high and low are null until the instrument trades. */
  open: number | null;
  high: number | null;
  low: number | null;
  /** The previous trading day's close; null for a new listing. */
  close: number | null;
  volume: number;
  oi: number | null;
  /** The last trade's time, in epoch milliseconds. */
  tradedAt: number;
}

export interface DepthLevel {
  price: number;
  qty: number;
  orders: number;
}

/** Up to five levels a side, best price first. */
export interface Depth {
  token: string;
  bids: DepthLevel[];
  asks: DepthLevel[];
}

export type MarketState = 'open' | 'closed' | 'feedDown';

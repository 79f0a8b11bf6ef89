import type { Scaled } from './decimal';
import type { Segment } from './instrument';

/** In the order in which a heartbeat lists their states. */
export const SEGMENTS = ['EQ', 'FO', 'CDS', 'COM'] as const satisfies Segment[];

export interface Quote {
  token: string;
  segment: Segment;
  ltp: Scaled;
  /** The day's open, high and low are null until the instrument trades. */
  open: Scaled | null;
  high: Scaled | null;
  low: Scaled | null;
  /** The previous trading day's close; null for a new listing. */
  close: Scaled | null;
  volume: number;
  oi: number | null;
  /** The last trade's time, in epoch milliseconds. */
  tradedAt: number;
}

export interface LiveQuote extends Quote {
  /** True when the server has not confirmed the quote within the last 5 s. */
  isStale: boolean;
}

export interface DepthLevel {
  price: Scaled;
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

export type MarketStates = Partial<Record<Segment, MarketState>>;

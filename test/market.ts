/** Feeds the stores as the socket does, for tests of screens. */
import { act } from '@testing-library/react-native';

import { toScaled } from '@/domain/decimal';
import type { Depth, MarketStates, Quote } from '@/domain/quote';
import { recordServerTime } from '@/services/realtime/serverTime';
import { useConnectionStore } from '@/stores/connection';
import { clearQuotes } from '@/stores/quotes';
import { createStreamListener } from '@/stores/streamListener';

export const SERVER_TIME = Date.parse('2027-01-12T11:00:00+05:30');

const listener = createStreamListener();

afterEach(() => {
  act(() => {
    clearQuotes();
    useConnectionStore.setState(useConnectionStore.getInitialState());
  });
});

/** Connects, with every segment open unless `marketStates` says otherwise. */
export function goLive(marketStates: MarketStates = {}, serverTime = SERVER_TIME): void {
  const openStates: MarketStates = { EQ: 'open', FO: 'open', CDS: 'open', COM: 'open' };
  act(() => {
    recordServerTime(serverTime, true);
    listener.onHeartbeat({ serverTime, marketStates: { ...openStates, ...marketStates } }, []);
    listener.onStatusChange('live');
  });
}

export function goOffline(): void {
  act(() => listener.onStatusChange('offline'));
}

/** `ltp` and `close` are in rupees; `fields` are as in a Quote. */
export function publishQuote(token: string, ltp: number, close = ltp, fields: Partial<Quote> = {}) {
  const price = toScaled(ltp);
  const quote: Quote = {
    token,
    segment: 'EQ',
    ltp: price,
    open: price,
    high: price,
    low: price,
    close: toScaled(close),
    volume: 1000,
    oi: null,
    tradedAt: SERVER_TIME,
    ...fields,
  };
  act(() => listener.onQuotes([quote]));
}

export function publishDepth(depth: Depth): void {
  act(() => listener.onDepth(depth));
}

export function publishClientEvent(name: string, payload?: unknown): void {
  act(() => listener.onClientEvent(name, payload));
}

import { create } from 'zustand';

import type { Depth, LiveQuote, Quote } from '@/domain/quote';

import { useConnectionStore } from './connection';

export const MAX_CACHED_QUOTE_COUNT = 400;
// Checked at each heartbeat, which comes at most 2 s later: a quote is grey within 5 s.
const UNCONFIRMED_LIMIT_MS = 3000;

interface QuoteState {
  quotes: Record<string, LiveQuote>;
  depth: Depth | null;
}

export const useQuoteStore = create<QuoteState>(() => ({ quotes: {}, depth: null }));

/** The monotonic time at which the server last confirmed each quote. */
const confirmationTimes = new Map<string, number>();

function isQuoteStale({ token, segment }: Quote): boolean {
  const { status, marketStates } = useConnectionStore.getState();
  const ageMs = performance.now() - (confirmationTimes.get(token) ?? -Infinity);
  return status !== 'live' || marketStates[segment] === 'feedDown' || ageMs > UNCONFIRMED_LIMIT_MS;
}

function mergeQuotes(changedQuotes: Quote[]): void {
  if (changedQuotes.length === 0) return;
  const quotes = { ...useQuoteStore.getState().quotes };
  for (const quote of changedQuotes) {
    quotes[quote.token] = { ...quote, isStale: isQuoteStale(quote) };
  }
  useQuoteStore.setState({ quotes });
}

export function confirmQuotes(tokens: string[]): void {
  const now = performance.now();
  tokens.forEach((token) => confirmationTimes.set(token, now));
}

/** Applies one batch from the server as one store update. */
export function receiveQuotes(quotes: Quote[]): void {
  confirmQuotes(quotes.map(({ token }) => token));
  mergeQuotes(quotes);
}

/** Adds saved quotes, which show as stale, where the server has sent none yet. */
export function restoreQuotes(savedQuotes: Quote[]): void {
  const { quotes } = useQuoteStore.getState();
  mergeQuotes(savedQuotes.filter(({ token }) => !quotes[token]));
}

export function updateStaleFlags(): void {
  const quotes = Object.values(useQuoteStore.getState().quotes);
  mergeQuotes(quotes.filter((quote) => quote.isStale !== isQuoteStale(quote)));
}

/** Drops the quotes that were confirmed longest ago, beyond `MAX_CACHED_QUOTE_COUNT`. */
export function evictOldQuotes(): void {
  const entries = Object.entries(useQuoteStore.getState().quotes);
  if (entries.length <= MAX_CACHED_QUOTE_COUNT) return;
  const getTime = (token: string) => confirmationTimes.get(token) ?? 0;
  entries.sort(([first], [second]) => getTime(second) - getTime(first));
  entries.splice(MAX_CACHED_QUOTE_COUNT).forEach(([token]) => confirmationTimes.delete(token));
  useQuoteStore.setState({ quotes: Object.fromEntries(entries) });
}

export function clearQuotes(): void {
  confirmationTimes.clear();
  useQuoteStore.setState({ quotes: {}, depth: null });
}

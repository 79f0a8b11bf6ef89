import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Depth, LiveQuote } from '@/domain/quote';
import { useQuoteStore } from '@/stores/quotes';
import { subscribeToDepth, subscribeToQuotes } from '@/stores/subscriptions';

/** Streams `tokens` while the screen has the focus, without rendering when they tick. */
export function useQuoteSubscription(tokens: readonly string[]): void {
  // A string compares by value, so callers need not memoise the array.
  const tokenList = tokens.join();
  useFocusEffect(
    useCallback(
      () => (tokenList ? subscribeToQuotes(tokenList.split(',')) : undefined),
      [tokenList],
    ),
  );
}

/** Returns the quote of `token`, and renders only when that one changes. */
export function useQuote(token: string | undefined): LiveQuote | undefined {
  useQuoteSubscription(token ? [token] : []);
  return useQuoteStore(({ quotes }) => (token ? quotes[token] : undefined));
}

/** Returns the known quotes of `tokens`, for a total. It renders when any of them changes. */
export function useQuotes(tokens: readonly string[]): Record<string, LiveQuote> {
  useQuoteSubscription(tokens);
  return useQuoteStore(
    useShallow(({ quotes }) =>
      Object.fromEntries(
        tokens.flatMap((token) => (quotes[token] ? [[token, quotes[token]]] : [])),
      ),
    ),
  );
}

/** Returns the market depth of `token`. One token at a time has depth. */
export function useDepth(token: string): Depth | undefined {
  useFocusEffect(useCallback(() => subscribeToDepth(token), [token]));
  return useQuoteStore(({ depth }) => (depth?.token === token ? depth : undefined));
}

import { act } from '@testing-library/react-native';

import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { addToWatchlist, useWatchlistStore } from '@/stores/watchlists';

/** Adds `instruments` to the signed-in client's first list. */
export async function fillWatchlist(instruments: InstrumentSummary[]): Promise<void> {
  await act(async () => {
    for (const instrument of instruments) await addToWatchlist('1', instrument);
  });
}

export function getWatchlistSymbols(): string[] {
  const { watchlists, instrumentsByToken } = useWatchlistStore.getState().data;
  return watchlists[0]!.tokens.map((token) => instrumentsByToken[token]!.symbol);
}

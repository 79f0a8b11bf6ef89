import { useShallow } from 'zustand/react/shallow';

import { getInstrumentTitle } from '@/domain/instrument';
import { type InstrumentSummary, instrumentSummarySchema } from '@/domain/instrumentSummary';
import {
  buildWatchlist,
  insertToken,
  removeToken,
  reorderTokens,
  type Watchlist,
  WatchlistError,
} from '@/domain/watchlists';

import { createClientStore } from './createClientStore';
import { pushToast } from './toasts';
import { DEFAULT_WATCHLIST, type WatchlistData, watchlistRecord } from './watchlistRecord';

const { useStore, updateData } = createClientStore<WatchlistData>(watchlistRecord);

export const useWatchlistStore = useStore;

function sortByPosition(watchlists: Watchlist[]): Watchlist[] {
  return [...watchlists].sort((first, second) => first.position - second.position);
}

export function useWatchlists(): Watchlist[] {
  return useStore(useShallow(({ data }) => sortByPosition(data.watchlists)));
}

export function useActiveWatchlist(): Watchlist {
  return useStore(
    ({ data }) => data.watchlists.find(({ id }) => id === data.activeId) ?? DEFAULT_WATCHLIST,
  );
}

/** Returns the summaries of the list's tokens, in its order. */
export function useWatchlistInstruments({ tokens }: Watchlist): InstrumentSummary[] {
  return useStore(
    useShallow(({ data }) => tokens.flatMap((token) => data.instrumentsByToken[token] ?? [])),
  );
}

function dropUnlistedInstruments(data: WatchlistData): WatchlistData {
  const tokens = new Set(data.watchlists.flatMap((watchlist) => watchlist.tokens));
  const entries = Object.entries(data.instrumentsByToken).filter(([token]) => tokens.has(token));
  return { ...data, instrumentsByToken: Object.fromEntries(entries) };
}

/** Resolves to false, after a toast that says why, when the change was refused or not saved. */
async function applyChange(change: (data: WatchlistData) => WatchlistData): Promise<boolean> {
  try {
    return await updateData((data) => dropUnlistedInstruments(change(data)));
  } catch (error) {
    if (!(error instanceof WatchlistError)) throw error;
    pushToast({ message: error.message, tone: 'warning' });
    return false;
  }
}

function changeWatchlist(
  id: string,
  change: (watchlist: Watchlist) => Watchlist,
  addedInstruments: WatchlistData['instrumentsByToken'] = {},
) {
  return applyChange((data) => ({
    ...data,
    instrumentsByToken: { ...data.instrumentsByToken, ...addedInstruments },
    watchlists: data.watchlists.map((list) => (list.id === id ? change(list) : list)),
  }));
}

export function selectWatchlist(id: string) {
  return applyChange((data) => ({ ...data, activeId: id }));
}

export function createWatchlist(name: string) {
  return applyChange((data) => {
    const watchlist = buildWatchlist(name, data.watchlists);
    return { ...data, watchlists: [...data.watchlists, watchlist], activeId: watchlist.id };
  });
}

export function renameWatchlist(id: string, name: string) {
  return changeWatchlist(id, (watchlist) => ({ ...watchlist, name: name.trim() }));
}

/** Deleting the only list leaves an empty default one. */
export function deleteWatchlist(id: string) {
  return applyChange((data) => {
    const remaining = data.watchlists.filter((list) => list.id !== id);
    const [first = DEFAULT_WATCHLIST, ...others] = sortByPosition(remaining);
    const activeId = data.activeId === id ? first.id : data.activeId;
    return { ...data, watchlists: [first, ...others], activeId };
  });
}

export function addToWatchlist(id: string, instrument: InstrumentSummary, index?: number) {
  const { token } = instrument;
  return changeWatchlist(id, (watchlist) => insertToken(watchlist, token, index), {
    [token]: instrumentSummarySchema.parse(instrument),
  });
}

export function removeFromWatchlist(id: string, token: string) {
  return changeWatchlist(id, (watchlist) => removeToken(watchlist, token));
}

export function removeFromWatchlistWithUndo(id: string, instrument: InstrumentSummary) {
  const index = useStore
    .getState()
    .data.watchlists.find((watchlist) => watchlist.id === id)
    ?.tokens.indexOf(instrument.token);
  pushToast({
    message: `Removed ${getInstrumentTitle(instrument)}`,
    action: { label: 'Undo', onPress: () => void addToWatchlist(id, instrument, index) },
  });
  return removeFromWatchlist(id, instrument.token);
}

export function reorderWatchlist(id: string, tokens: string[]) {
  return changeWatchlist(id, (watchlist) => reorderTokens(watchlist, tokens));
}

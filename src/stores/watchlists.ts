import { z } from 'zod';

import { getInstrumentTitle } from '@/domain/instrument';
import { type InstrumentSummary, instrumentSummarySchema } from '@/domain/instrumentSummary';
import {
  buildWatchlist,
  insertInstrument,
  removeInstrument,
  reorderInstruments,
  type Watchlist,
  WatchlistError,
} from '@/domain/watchlists';

import { createClientStore } from './createClientStore';
import { pushToast } from './toasts';

interface WatchlistData {
  watchlists: Watchlist[];
  activeId: string;
}

const DEFAULT_WATCHLIST: Watchlist = { id: '1', name: 'My list', instruments: [] };

const { useStore, updateData } = createClientStore<WatchlistData>({
  name: 'watchlists',
  version: 1,
  schema: z.object({
    watchlists: z.array(
      z.object({ id: z.string(), name: z.string(), instruments: z.array(instrumentSummarySchema) }),
    ),
    activeId: z.string(),
  }),
  initialData: { watchlists: [DEFAULT_WATCHLIST], activeId: DEFAULT_WATCHLIST.id },
});

export const useWatchlistStore = useStore;

export function useWatchlists(): Watchlist[] {
  return useStore((state) => state.data.watchlists);
}

export function useActiveWatchlist(): Watchlist {
  return useStore(
    ({ data }) => data.watchlists.find(({ id }) => id === data.activeId) ?? DEFAULT_WATCHLIST,
  );
}

/** Resolves to false, after a toast that says why, when the change was refused or not saved. */
async function applyChange(change: (data: WatchlistData) => WatchlistData): Promise<boolean> {
  try {
    return await updateData(change);
  } catch (error) {
    if (!(error instanceof WatchlistError)) throw error;
    pushToast({ message: error.message, tone: 'warning' });
    return false;
  }
}

function changeWatchlist(id: string, change: (watchlist: Watchlist) => Watchlist) {
  return applyChange((data) => ({
    ...data,
    watchlists: data.watchlists.map((list) => (list.id === id ? change(list) : list)),
  }));
}

export function selectWatchlist(id: string) {
  return applyChange((data) => ({ ...data, activeId: id }));
}

export function createWatchlist(name: string) {
  return applyChange(({ watchlists }) => {
    const watchlist = buildWatchlist(name, watchlists);
    return { watchlists: [...watchlists, watchlist], activeId: watchlist.id };
  });
}

export function renameWatchlist(id: string, name: string) {
  return changeWatchlist(id, (watchlist) => ({ ...watchlist, name: name.trim() }));
}

/** Deleting the only list leaves an empty default one. */
export function deleteWatchlist(id: string) {
  return applyChange((data) => {
    const [first = DEFAULT_WATCHLIST, ...others] = data.watchlists.filter((list) => list.id !== id);
    const activeId = data.activeId === id ? first.id : data.activeId;
    return { watchlists: [first, ...others], activeId };
  });
}

export function addToWatchlist(id: string, instrument: InstrumentSummary, index?: number) {
  const summary = instrumentSummarySchema.parse(instrument);
  return changeWatchlist(id, (watchlist) => insertInstrument(watchlist, summary, index));
}

export function removeFromWatchlist(id: string, token: string) {
  return changeWatchlist(id, (watchlist) => removeInstrument(watchlist, token));
}

export function removeFromWatchlistWithUndo(id: string, instrument: InstrumentSummary) {
  const index = useStore
    .getState()
    .data.watchlists.find((watchlist) => watchlist.id === id)
    ?.instruments.findIndex(({ token }) => token === instrument.token);
  pushToast({
    message: `Removed ${getInstrumentTitle(instrument)}`,
    action: { label: 'Undo', onPress: () => void addToWatchlist(id, instrument, index) },
  });
  return removeFromWatchlist(id, instrument.token);
}

export function reorderWatchlist(id: string, tokens: string[]) {
  return changeWatchlist(id, (watchlist) => reorderInstruments(watchlist, tokens));
}

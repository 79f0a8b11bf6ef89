import { z } from 'zod';

import { instrumentSummarySchema } from '@/domain/instrumentSummary';
import type { Watchlist } from '@/domain/watchlists';

const schema = z.object({
  watchlists: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      position: z.number(),
      tokens: z.array(z.string()),
    }),
  ),
  /** A summary of each listed token, so that rows draw before any request and offline. */
  instrumentsByToken: z.record(instrumentSummarySchema),
  activeId: z.string(),
});

export type WatchlistData = z.infer<typeof schema>;

const version1Schema = z.object({
  watchlists: z.array(
    z.object({ id: z.string(), name: z.string(), instruments: z.array(instrumentSummarySchema) }),
  ),
  activeId: z.string(),
});

function migrateVersion1(data: unknown): WatchlistData {
  const { watchlists, activeId } = version1Schema.parse(data);
  const summaries = watchlists.flatMap(({ instruments }) => instruments);
  return {
    watchlists: watchlists.map(({ id, name, instruments }, position) => ({
      id,
      name,
      position,
      tokens: instruments.map(({ token }) => token),
    })),
    instrumentsByToken: Object.fromEntries(summaries.map((summary) => [summary.token, summary])),
    activeId,
  };
}

export const DEFAULT_WATCHLIST: Watchlist = { id: '1', name: 'My list', position: 0, tokens: [] };

/** How a client's watchlists are stored on the phone. */
export const watchlistRecord = {
  name: 'watchlists',
  version: 2,
  schema,
  migrations: { 1: migrateVersion1 },
  initialData: {
    watchlists: [DEFAULT_WATCHLIST],
    instrumentsByToken: {},
    activeId: DEFAULT_WATCHLIST.id,
  },
};

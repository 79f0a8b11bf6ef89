import { z } from 'zod';

import type { CandleHistory } from '@/charting/candleHistory';
import { defineRecord } from '@/services/storage/records';

import { createClientStore } from './createClientStore';
import { getClientId } from './session';

export const MAX_SAVED_SERIES_COUNT = 8;
// VWAP needs the whole of the last session, and MCX's longest has 895 one-minute candles.
export const MAX_SAVED_CANDLE_COUNT = 900;

const savedCandlesSchema = z.object({
  /** By the phone's clock, as React Query's timestamps are. */
  savedAt: z.number(),
  history: z.object({
    candles: z.array(
      z.object({
        time: z.number(),
        open: z.number(),
        high: z.number(),
        low: z.number(),
        close: z.number(),
        volume: z.number(),
        oi: z.number().nullable(),
      }),
    ),
    spanMs: z.number(),
    alignedTo: z.number(),
    hasOlder: z.boolean(),
  }),
});

// Each series has a record of its own, so that a save neither reads nor rewrites the others.
function defineSeriesRecord(seriesId: string) {
  return defineRecord({
    name: `candles/${seriesId}`,
    version: 1,
    isCache: true,
    schema: savedCandlesSchema,
  });
}

/** The IDs of the saved series, newest first. */
const seriesIndex = createClientStore({
  name: 'candleSeries',
  version: 1,
  isCache: true,
  schema: z.array(z.string()),
  initialData: [],
});

/** Saves the latest candles of a series for offline use, and evicts the least recently saved. */
export async function saveCandles(seriesId: string, history: CandleHistory): Promise<void> {
  const clientId = getClientId();
  if (!clientId || history.candles.length === 0) return;

  let evictedIds: string[] = [];
  const isIndexed = await seriesIndex.updateData((savedIds) => {
    const seriesIds = [seriesId, ...savedIds.filter((id) => id !== seriesId)];
    evictedIds = seriesIds.slice(MAX_SAVED_SERIES_COUNT);
    return seriesIds.slice(0, MAX_SAVED_SERIES_COUNT);
  });
  await Promise.all(evictedIds.map((id) => defineSeriesRecord(id).remove(clientId)));
  if (!isIndexed) return;

  const candles = history.candles.slice(-MAX_SAVED_CANDLE_COUNT);
  const hasOlder = history.hasOlder || candles.length < history.candles.length;
  const saved = { savedAt: Date.now(), history: { ...history, candles, hasOlder } };
  await defineSeriesRecord(seriesId).write(clientId, saved);
}

export async function readSavedCandles(seriesId: string) {
  const clientId = getClientId();
  return clientId ? defineSeriesRecord(seriesId).read(clientId) : null;
}

import { useMutation, useQuery } from '@tanstack/react-query';

import type { CandleInterval } from '@/charting/candle';
import { appendTail, decodeCandlePage, type CandleHistory } from '@/charting/candleHistory';
import { MINUTE_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import { queryClient, TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';
import { readSavedCandles, saveCandles } from '@/stores/savedCandles';

const MAX_CANDLE_COUNT = 10_000;

interface CandleSeries {
  token: string;
  interval: CandleInterval;
  dataSaver: boolean;
}

function getQueryKey(series: CandleSeries) {
  return ['candles', series];
}

function getCachedHistory(series: CandleSeries) {
  return queryClient.getQueryData<CandleHistory>(getQueryKey(series));
}

async function fetchPage(series: CandleSeries, bounds: { before?: string; since?: string } = {}) {
  return decodeCandlePage(await api.get('/candles', { query: { ...series, ...bounds } }));
}

/** Fetches only the candles that can have changed, when they join the ones already held. */
async function fetchHistory(series: CandleSeries): Promise<CandleHistory> {
  // The candle before the last is fetched too: its final trades may not have been stored yet.
  const joinCandle = getCachedHistory(series)?.candles.slice(-2)[0];
  if (!joinCandle) return fetchPage(series);
  const tail = await fetchPage(series, { since: new Date(joinCandle.time).toISOString() });
  // Read again, since an older page may have arrived meanwhile.
  const history = getCachedHistory(series);
  return (history && appendTail(history, tail)) ?? fetchPage(series);
}

function getStorageId({ token, interval, dataSaver }: CandleSeries): string {
  return `${token}-${interval}${dataSaver ? '-coarse' : ''}`;
}

async function restoreSavedHistory(series: CandleSeries): Promise<void> {
  const saved = await readSavedCandles(getStorageId(series));
  if (!saved) return;
  queryClient.setQueryData(getQueryKey(series), saved.history, { updatedAt: saved.savedAt });
}

/** Saved candles can be days old, so they appear only with a failure, which shows their age. */
async function loadHistory(series: CandleSeries): Promise<CandleHistory> {
  try {
    const history = await fetchHistory(series);
    void saveCandles(getStorageId(series), history);
    return history;
  } catch (error) {
    if (!getCachedHistory(series)) await restoreSavedHistory(series);
    throw error;
  }
}

async function fetchOlderCandles(series: CandleSeries): Promise<void> {
  const oldestTime = getCachedHistory(series)?.candles[0]?.time;
  if (oldestTime === undefined) return;
  const page = await fetchPage(series, { before: new Date(oldestTime).toISOString() });
  queryClient.setQueryData<CandleHistory>(getQueryKey(series), (history) => {
    if (history?.candles[0]?.time !== oldestTime) return undefined;
    const candles = [...page.candles, ...history.candles];
    return { ...history, candles, hasOlder: page.hasOlder && candles.length < MAX_CANDLE_COUNT };
  });
}

export function useCandleHistory(series: CandleSeries, isFocused: boolean) {
  return useQuery({
    // A few charts would push the client's orders and holdings out of the saved query cache.
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 30 * MINUTE_MS,
    queryKey: getQueryKey(series),
    // Becoming enabled refetches, which fills the gap left while another screen was on top.
    enabled: isFocused,
    queryFn: () => loadHistory(series),
    // Sharing compares by index, so each older page would copy every candle.
    structuralSharing: false,
  });
}

export function useOlderCandles(series: CandleSeries) {
  return useMutation({
    mutationKey: getQueryKey(series),
    mutationFn: () => fetchOlderCandles(series),
  });
}

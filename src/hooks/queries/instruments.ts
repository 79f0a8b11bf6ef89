import { useIsFocused } from '@react-navigation/native';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { Segment } from '@/domain/instrument';
import { buildSearchIndex, type SearchIndex } from '@/domain/instrumentSearch';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';
import { loadInstrumentMaster } from '@/services/instrumentMaster';

export type Instrument = Schema<'InstrumentDetail'>;

const CIRCUIT_LIMIT_POLL_INTERVAL_MS = 3 * SECOND_MS;

function createInstrumentQuery(token: string | undefined) {
  return queryOptions({
    queryKey: ['instruments', 'detail', token],
    queryFn: token
      ? ({ signal }) => api.get('/instruments/{token}', { path: { token: Number(token) }, signal })
      : skipToken,
    // Only the circuit limits change during a day.
    staleTime: 5 * MINUTE_MS,
  });
}

export function useInstrument(token: string | undefined) {
  return useQuery(createInstrumentQuery(token));
}

/** The server widens limits during the day, so they are polled while a price lies outside them. */
export function useCircuitLimitPolling(token: string, isPriceOutsideLimits: boolean): void {
  useQuery({
    ...createInstrumentQuery(token),
    enabled: useIsFocused() && isPriceOutsideLimits,
    staleTime: 0,
    refetchInterval: CIRCUIT_LIMIT_POLL_INTERVAL_MS,
  });
}

export function useHeadlineIndices() {
  return useQuery({
    queryKey: ['instruments', 'indices'],
    queryFn: async ({ signal }) => (await api.get('/instruments/indices', { signal })).items,
    staleTime: DAY_MS,
  });
}

/** Each text has its own query, so a late reply can never replace a newer one. */
export function useServerSearch(text: string | undefined, segment: Segment | undefined) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['instruments', 'search', text, segment],
    queryFn: text
      ? async ({ signal }) =>
          (await api.get('/instruments', { query: { q: text, segment }, signal })).items
      : skipToken,
    staleTime: MINUTE_MS,
  });
}

/** The index over the compact master, which is stored apart from the query cache for its size. */
export function useSearchIndex(): SearchIndex | undefined {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['instruments', 'searchIndex'],
    queryFn: async () => buildSearchIndex(await loadInstrumentMaster()),
    staleTime: DAY_MS,
    gcTime: DAY_MS,
    structuralSharing: false,
  }).data;
}

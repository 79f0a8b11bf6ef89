import { skipToken, useQuery } from '@tanstack/react-query';

import type { Segment } from '@/domain/instrument';
import { buildSearchIndex, type SearchIndex } from '@/domain/instrumentSearch';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';
import { loadInstrumentMaster } from '@/services/instrumentMaster';

export type Instrument = Schema<'InstrumentDetail'>;

export function useInstrument(token: string | undefined) {
  return useQuery({
    queryKey: ['instruments', 'detail', token],
    queryFn: token
      ? ({ signal }) => api.get('/instruments/{token}', { path: { token: Number(token) }, signal })
      : skipToken,
    // Only the circuit limits change during a day.
    staleTime: 5 * MINUTE_MS,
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

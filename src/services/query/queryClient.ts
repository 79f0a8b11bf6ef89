import { QueryClient } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const MAX_INACTIVE_QUERY_COUNT = 100;

/** Spread into a query that is not worth keeping across launches, such as a search or a preview. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: MINUTE_MS, meta: { isTransient: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries reads. The default network mode would pause an offline read behind
    // a skeleton, and would send an offline write later, when the client no longer expects it.
    queries: { networkMode: 'always', retry: false, staleTime: 15 * SECOND_MS, gcTime: Infinity },
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});

// The cache is bounded by count, not by age, because old data is what an offline screen shows.
const queryCache = queryClient.getQueryCache();
queryCache.subscribe((event) => {
  if (event.type !== 'observerRemoved') return;
  queryCache
    .findAll({ fetchStatus: 'idle', predicate: (query) => query.getObserversCount() === 0 })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_INACTIVE_QUERY_COUNT)
    .forEach((query) => queryCache.remove(query));
});

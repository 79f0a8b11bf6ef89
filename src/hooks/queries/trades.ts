import type { DateRange } from '@/domain/time';
import { api } from '@/services/api/client';

import { usePagedQuery } from './usePagedQuery';

/** Fills in `range`, or today's without one, newest first. */
export function useTrades(range?: DateRange) {
  return usePagedQuery(['trades', range ?? 'today'], (cursor) =>
    api.get('/trades', { query: { ...range, cursor } }),
  );
}

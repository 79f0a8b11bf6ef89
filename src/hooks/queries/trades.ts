import { useInfiniteQuery } from '@tanstack/react-query';

import type { DateRange } from '@/domain/time';
import { api } from '@/services/api/client';

import { CURSOR_PAGING } from './orders';

/** Fills in `range`, or today's without one, newest first. */
export function useTrades(range?: DateRange) {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['trades', range ?? 'today'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/trades', { query: { ...range, cursor: pageParam }, signal }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

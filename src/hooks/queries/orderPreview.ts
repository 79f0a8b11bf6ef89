import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';

import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

/** A preview depends on prices and funds, so it is refreshed while shown and never reused. */
export const PREVIEW_QUERY_OPTIONS = {
  ...TRANSIENT_QUERY_OPTIONS,
  gcTime: 0,
  refetchInterval: 10 * SECOND_MS,
  placeholderData: keepPreviousData,
};

export type OrderPreview = Schema<'OrderPreview'>;
export type OrderPreviewState = ReturnType<typeof useOrderPreview>;

/** Pass null while the ticket has field errors. */
export function useOrderPreview(request: Schema<'OrderPreviewRequest'> | null) {
  const requestKey = JSON.stringify(request);
  const isSettled = useDebouncedValue(requestKey, DEBOUNCE_DELAY_MS) === requestKey;
  const query = useQuery({
    ...PREVIEW_QUERY_OPTIONS,
    queryKey: ['preview', 'order', requestKey],
    queryFn: request
      ? ({ signal }) => api.post('/orders/preview', { body: request, signal })
      : skipToken,
    enabled: isSettled,
  });
  return {
    /** The latest figures, which may be for older inputs; none while the inputs have errors. */
    preview: request ? query.data : undefined,
    isCurrent: query.data !== undefined && !query.isPlaceholderData,
    error: query.isFetching ? null : query.error,
    refetch: query.refetch,
  };
}

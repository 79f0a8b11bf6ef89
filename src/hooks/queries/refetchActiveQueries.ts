import { queryClient } from '@/services/query/queryClient';

/** Pull to refresh for a screen whose parts each make their own request. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

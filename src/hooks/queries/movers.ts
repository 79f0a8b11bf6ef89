import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time';
import type { Universe } from '@/domain/universe';
import { api } from '@/services/api/client';

const MOVERS_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export type MoverKind = 'gainers' | 'losers' | 'value';

/** Refreshes only while its screen is focused and the app is in the foreground. */
export function useMovers({ exchange, segment, contractType }: Universe, kind: MoverKind) {
  const query = { exchange, segment, contractType: contractType ?? undefined, kind };
  return useQuery({
    queryKey: ['movers', query],
    queryFn: ({ signal }) => api.get('/movers', { query, signal }),
    enabled: useIsFocused(),
    refetchInterval: MOVERS_REFRESH_INTERVAL_MS,
  });
}

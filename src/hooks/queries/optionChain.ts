import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { useSettings } from '@/stores/settings';

export type ExpiryChain = Schema<'ExpiryChain'>;
export type ChainRow = ExpiryChain['rows'][number];
export type ChainOption = NonNullable<ChainRow['call']>;

/** Without an `expiry`, the server picks the instrument's own, or else the nearest. */
export function useOptionChain(token: string, expiry?: string) {
  const { dataSaver } = useSettings();
  return useQuery({
    queryKey: ['optionChain', token, expiry ?? null],
    queryFn: ({ signal }) => api.get('/option-chain', { query: { token, expiry }, signal }),
    enabled: useIsFocused(),
    // The totals cover strikes that do not stream.
    refetchInterval: (dataSaver ? 5 : 1) * MINUTE_MS,
  });
}

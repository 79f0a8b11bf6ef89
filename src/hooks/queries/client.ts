import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Segment } from '@/domain/instrument';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import { fetchClientAndSyncSettings } from '@/stores/settings';

export const clientQuery = queryOptions({
  queryKey: ['client'],
  queryFn: fetchClientAndSyncSettings,
  staleTime: 5 * MINUTE_MS,
});

const DEVICES_KEY = ['devices'];

export function useClient() {
  return useQuery(clientQuery);
}

/** True until the client has loaded; the server checks every order in any case. */
export function useIsSegmentEnabled(segment: Segment): boolean {
  return useClient().data?.segmentsEnabled.includes(segment) ?? true;
}

export function useBroker() {
  return useQuery({ queryKey: ['broker'], queryFn: () => api.get('/broker'), staleTime: HOUR_MS });
}

export function useDevices() {
  return useQuery({ queryKey: DEVICES_KEY, queryFn: () => api.get('/client/devices') });
}

export function useSignOutDevice() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/client/devices/{id}', { path: { id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ScanDefinition } from '@/domain/scans';
import { DAY_MS } from '@/domain/time';
import { api } from '@/services/api/client';

const SAVED_SCANS_KEY = ['scans', 'saved'];

export function useScanCatalog() {
  return useQuery({
    queryKey: ['scans', 'catalog'],
    queryFn: ({ signal }) => api.get('/scans/catalog', { signal }),
    staleTime: DAY_MS,
  });
}

export function useSavedScans() {
  return useQuery({
    queryKey: SAVED_SCANS_KEY,
    queryFn: async ({ signal }) => (await api.get('/scans', { signal })).items,
  });
}

export function useScanResults({ id, universe, conditions }: ScanDefinition) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['scans', 'results', id, universe, conditions],
    queryFn: async ({ signal }) => {
      const body = { scanId: id, universe, conditions };
      const results = await api.post('/scans/run', { body, signal });
      // The run changed the saved scan's lastRun.
      if (id) void queryClient.invalidateQueries({ queryKey: SAVED_SCANS_KEY });
      return results;
    },
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}

export function useSaveScan() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, name, universe, conditions }: ScanDefinition) => {
      const body = { name, universe, conditions };
      return id
        ? api.put('/scans/{id}', { path: { id: Number(id) }, body })
        : api.post('/scans', { body });
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SAVED_SCANS_KEY }),
  });
}

export function useDeleteScan() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete('/scans/{id}', { path: { id: Number(id) } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SAVED_SCANS_KEY }),
  });
}

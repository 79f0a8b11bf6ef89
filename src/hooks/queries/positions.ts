import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';

import { FUNDS_KEY } from './funds';

export type Position = Schema<'Position'>;

export const POSITIONS_KEY = ['positions'];

export function usePositions({ refetchInterval }: { refetchInterval?: number } = {}) {
  return useQuery({
    queryKey: POSITIONS_KEY,
    queryFn: async () => (await api.get('/positions')).items,
    refetchInterval,
  });
}

export function useConvertPosition() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ConversionRequest'>) => api.post('/positions/convert', { body }),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: FUNDS_KEY });
      void queryClient.invalidateQueries({ queryKey: POSITIONS_KEY });
    },
  });
}

export function useProtectPosition() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'ProtectionRequest'>) => api.put('/positions/protection', { body }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: POSITIONS_KEY }),
  });
}

import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/query/queryClient';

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

export function getCachedPositions(): Position[] | undefined {
  return queryClient.getQueryData(POSITIONS_KEY);
}

export async function squareOffPosition(body: Schema<'SquareOffRequest'>) {
  return (await api.post('/positions/square-off', { body })).items;
}

export async function exitAllPositions(body: Schema<'ExitRequest'>) {
  return (await api.post('/positions/exit-all', { body })).items;
}

export function useConvertPosition() {
  return useMutation({
    mutationFn: (body: Schema<'ConversionRequest'>) => api.post('/positions/convert', { body }),
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: FUNDS_KEY });
      void queryClient.invalidateQueries({ queryKey: POSITIONS_KEY });
    },
  });
}

export function useProtectPosition() {
  return useMutation({
    mutationFn: (body: Schema<'ProtectionRequest'>) => api.put('/positions/protection', { body }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: POSITIONS_KEY }),
  });
}

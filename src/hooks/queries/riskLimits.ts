import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';

const RISK_LIMITS_KEY = ['riskLimits'];

export function useRiskLimits() {
  return useQuery({
    queryKey: RISK_LIMITS_KEY,
    queryFn: ({ signal }) => api.get('/risk-limits', { signal }),
    staleTime: 0,
  });
}

export function useSaveRiskLimits() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schema<'RiskLimits'>) => api.put('/risk-limits', { body }),
    onSuccess: (status) => queryClient.setQueryData(RISK_LIMITS_KEY, status),
    onError: () => void queryClient.invalidateQueries({ queryKey: RISK_LIMITS_KEY }),
  });
}

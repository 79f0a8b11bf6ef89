import { useQuery } from '@tanstack/react-query';

import { HOUR_MS } from '@/domain/time';
import { api } from '@/services/api/client';

export function useCalendar() {
  return useQuery({
    queryKey: ['calendar'],
    queryFn: () => api.get('/calendar'),
    staleTime: HOUR_MS,
  });
}

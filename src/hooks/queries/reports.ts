import { useMutation, useQuery } from '@tanstack/react-query';

import { type DateRange, MINUTE_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';
import type { Schema } from '@/services/api/types';
import { getDeviceServices } from '@/services/device/deviceServices';
import { pushToast } from '@/stores/toasts';

import { usePagedQuery } from './usePagedQuery';

export type PnlReport = Schema<'PnlReport'>;
export type InstrumentPnl = Schema<'InstrumentPnl'>;

export const MAX_REPORT_DAY_COUNT = 366;

const REPORTS_KEY = ['reports'];
// The timeout covers the whole reply, and a year of trades takes a while on a weak signal.
const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

export function usePnlReport(range: DateRange) {
  return useQuery({
    queryKey: [...REPORTS_KEY, 'pnl', range],
    queryFn: () => api.get('/reports/pnl', { query: range }),
    staleTime: 0,
  });
}

export function useInstrumentPnls(range: DateRange) {
  return usePagedQuery([...REPORTS_KEY, 'instruments', range], (cursor) =>
    api.get('/reports/pnl/instruments', { query: { ...range, cursor } }),
  );
}

/** Downloads a statement as CSV and opens the phone's share sheet. */
export function useShareStatement(name: 'trades' | 'ledger') {
  return useMutation({
    mutationFn: async (range: DateRange) => {
      const content = await api.get(`/reports/${name}.csv`, {
        query: range,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      await getDeviceServices().fileSharer.shareFile({
        name: `sauda-${name}-${range.from}-to-${range.to}.csv`,
        mimeType: 'text/csv',
        content,
      });
    },
    onError: (error) => pushToast({ message: getErrorMessage(error), tone: 'error' }),
  });
}

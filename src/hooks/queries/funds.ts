import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { parseUpiOutcome } from '@/domain/portfolio/transfers';
import { type DateRange, SECOND_MS } from '@/domain/time';
import { api } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { getDeviceServices } from '@/services/device/deviceServices';
import { TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';

import { usePagedQuery } from './usePagedQuery';

export type Funds = Schema<'Funds'>;
export type FundTransfer = Schema<'FundTransfer'>;
export type LedgerEntry = Schema<'LedgerEntry'>;

export const FUNDS_KEY = ['funds'];
export const TRANSFERS_KEY = ['transfers'];
export const LEDGER_KEY = ['ledger'];

const TRANSFER_POLL_INTERVAL_MS = 10 * SECOND_MS;

export class UpiAppUnavailableError extends Error {}

export function useFunds() {
  return useQuery({ queryKey: FUNDS_KEY, queryFn: () => api.get('/funds') });
}

export function useTransfers() {
  return usePagedQuery(TRANSFERS_KEY, (cursor) =>
    api.get('/funds/transfers', { query: { cursor } }),
  );
}

/** Follows `transfer` to its outcome. The poll covers a confirmation that the socket missed. */
export function useLiveTransfer(transfer: FundTransfer): FundTransfer {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...TRANSFERS_KEY, transfer.id],
    queryFn: () => api.get('/funds/transfers/{id}', { path: { id: Number(transfer.id) } }),
    initialData: transfer,
    // The bank can answer before this hook mounts, so the first value may already be old.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'success' || state.data?.status === 'failed'
        ? false
        : TRANSFER_POLL_INTERVAL_MS,
  }).data;
}

export function useLedger(range: DateRange) {
  return usePagedQuery([...LEDGER_KEY, range], (cursor) =>
    api.get('/ledger', { query: { ...range, cursor } }),
  );
}

async function payWithUpi(
  body: Schema<'TransferRequest'>,
  onLaunch: (transfer: FundTransfer) => void,
): Promise<FundTransfer> {
  const { upiUrl, ...transfer } = await api.post('/funds/pay-ins', { body });
  const reportOutcome = (outcome: Schema<'PayInResult'>['outcome']) =>
    api
      .post('/funds/pay-ins/{id}/result', { path: { id: Number(transfer.id) }, body: { outcome } })
      // Only the bank's confirmation moves money, so a lost report changes no balance.
      .catch(() => transfer);

  onLaunch(transfer);
  let response: string | null;
  try {
    response = await getDeviceServices().upiLauncher.launchPayment(upiUrl);
  } catch (cause) {
    await reportOutcome('failure');
    throw new UpiAppUnavailableError('launchPayment found no app for the UPI URL', { cause });
  }
  return reportOutcome(parseUpiOutcome(response));
}

function useTransferMutation(send: (body: Schema<'TransferRequest'>) => Promise<FundTransfer>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: FUNDS_KEY });
      void queryClient.invalidateQueries({ queryKey: TRANSFERS_KEY });
    },
  });
}

/** `onLaunch` receives the transfer just before the UPI app opens. */
export function useAddFunds(onLaunch: (transfer: FundTransfer) => void) {
  return useTransferMutation((body) => payWithUpi(body, onLaunch));
}

export function useWithdrawFunds() {
  return useTransferMutation((body) => api.post('/funds/withdraw', { body }));
}

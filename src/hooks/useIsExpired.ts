import { type InstrumentSummary, isExpired } from '@/domain/instrumentSummary';
import { useConnectionStore } from '@/stores/connection';

/** Follows the server's date, so a wrong phone clock cannot mark a live contract as expired. */
export function useIsExpired(instrument: Pick<InstrumentSummary, 'expiry'>): boolean {
  return useConnectionStore(
    ({ lastConfirmedAt }) => lastConfirmedAt !== null && isExpired(instrument, lastConfirmedAt),
  );
}

import type { Segment } from '@/domain/instrument';
import type { MarketState } from '@/domain/quote';
import { useConnectionStore } from '@/stores/connection';

/** Returns the state that the server last reported for the instrument's segment. */
export function useMarketState(
  instrument: { segment: Segment } | undefined,
): MarketState | undefined {
  return useConnectionStore(({ marketStates }) => instrument && marketStates[instrument.segment]);
}

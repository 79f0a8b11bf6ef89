import { useIsFocused } from '@react-navigation/native';

import { SECOND_MS } from '@/domain/time';

/** How many instruments a total streams. The rest of the 100 subscriptions serve visible rows. */
export const MAX_STREAMED_COUNT = 70;

const SNAPSHOT_INTERVAL_MS = 30 * SECOND_MS;

/** Returns how often to refetch prices, or undefined when all of them stream. */
export function useSnapshotInterval(instrumentCount: number): number | undefined {
  const isFocused = useIsFocused();
  return isFocused && instrumentCount > MAX_STREAMED_COUNT ? SNAPSHOT_INTERVAL_MS : undefined;
}

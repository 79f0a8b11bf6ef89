import { useEffect } from 'react';
import { z } from 'zod';

import { getIstDate } from '@/domain/time';
import { getServerTime } from '@/services/realtime/serverTime';

import { createClientStore } from './createClientStore';

const dataUsageStore = createClientStore({
  name: 'dataUsage',
  version: 1,
  isCache: true,
  schema: z.object({ date: z.string(), byteCount: z.number().nonnegative() }),
  initialData: { date: '', byteCount: 0 },
});

let unsavedByteCount = 0;

/** Counts in memory, since it runs for every frame. `saveDataUsage` adds the count to the day. */
export function recordDataUsage(byteCount: number): void {
  unsavedByteCount += byteCount;
}

export function saveDataUsage(): void {
  const addedByteCount = unsavedByteCount;
  unsavedByteCount = 0;
  const today = getIstDate(getServerTime());
  void dataUsageStore.updateData(({ date, byteCount }) => ({
    date: today,
    byteCount: (date === today ? byteCount : 0) + addedByteCount,
  }));
}

/** Returns the bytes that the socket and HTTP requests have carried on this IST date. */
export function useDataUsedToday(): number {
  useEffect(saveDataUsage, []);
  return dataUsageStore.useStore(({ data }) => data.byteCount);
}

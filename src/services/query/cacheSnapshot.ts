import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { defineRecord } from '@/services/storage/records';

// Android's AsyncStorage cannot read a row above 2 MB, and a character may take several bytes.
export const MAX_SNAPSHOT_LENGTH = 600_000;
const MAX_ENTRY_LENGTH = 200_000;

const snapshotSchema = z.object({
  appVersion: z.string(),
  entries: z.array(
    z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() }),
  ),
});

const snapshotRecord = defineRecord({
  name: 'queries',
  version: 1,
  isCache: true,
  schema: snapshotSchema,
});

export type CacheEntry = z.infer<typeof snapshotSchema>['entries'][number];

/**
 * Saves the newest replies that fit. React Query's own persister is not used: it has no size
 * limit, and by default drops the data of a query whose refetch failed, as offline refetches do.
 */
export function saveSnapshot(client: QueryClient, clientId: string, appVersion: string) {
  const queries = client
    .getQueryCache()
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && !meta?.isTransient })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const entries: CacheEntry[] = [];
  let remainingLength = MAX_SNAPSHOT_LENGTH;
  for (const { queryKey, state } of queries) {
    const entry = { queryKey: [...queryKey], data: state.data, updatedAt: state.dataUpdatedAt };
    const { length } = JSON.stringify(entry);
    if (length > Math.min(MAX_ENTRY_LENGTH, remainingLength)) continue;
    entries.push(entry);
    remainingLength -= length;
  }
  return snapshotRecord.write(clientId, { appVersion, entries });
}

/** Another app version may have stored replies of another shape, so its snapshot is ignored. */
export async function readSnapshot(clientId: string, appVersion: string): Promise<CacheEntry[]> {
  const snapshot = await snapshotRecord.read(clientId);
  return snapshot?.appVersion === appVersion ? snapshot.entries : [];
}

/** Fills the queries that have no data yet, and marks them stale so that they refetch on use. */
export function restoreEntries(client: QueryClient, entries: CacheEntry[]): void {
  for (const { queryKey, data, updatedAt } of entries) {
    if (client.getQueryData(queryKey) !== undefined) continue;
    client.setQueryData(queryKey, data, { updatedAt });
    void client.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

export const removeSnapshot = snapshotRecord.remove;

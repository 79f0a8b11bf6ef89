import { AppState } from 'react-native';

import {
  readSnapshot,
  removeSnapshot,
  restoreEntries,
  saveSnapshot,
} from '@/services/query/cacheSnapshot';
import { queryClient } from '@/services/query/queryClient';

import { onClientChange } from './session';

export const SAVE_DELAY_MS = 2000;

/** Restores one client's cache, then saves it after changes. Returns the function that stops it. */
function persistClientCache(clientId: string, appVersion: string): () => void {
  let isStopped = false;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const restoring = readSnapshot(clientId, appVersion).then((entries) => {
    if (!isStopped) restoreEntries(queryClient, entries);
  });

  async function saveCache(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    await restoring;
    if (!isStopped) await saveSnapshot(queryClient, clientId, appVersion);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && !event.query.meta?.isTransient) {
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });

  const appStateSubscription = AppState.addEventListener('change', () => {
    // Timers stop in the background, where the system may end the process.
    if (saveTimer) void saveCache();
  });

  return () => {
    isStopped = true;
    clearTimeout(saveTimer);
    unsubscribe();
    appStateSubscription.remove();
  };
}

/**
 * Ties the query cache to the signed-in client: restored when a session starts, and erased from
 * memory and storage when it ends. Returns the function that stops it.
 */
export function startQueryPersistence(appVersion: string): () => void {
  let current: { clientId: string; stop: () => void } | null = null;

  const unsubscribe = onClientChange((clientId) => {
    if (current) {
      current.stop();
      queryClient.clear();
      void removeSnapshot(current.clientId);
    }
    current = clientId ? { clientId, stop: persistClientCache(clientId, appVersion) } : null;
  });

  return () => {
    unsubscribe();
    current?.stop();
  };
}

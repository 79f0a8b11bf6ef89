import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import { lockSession } from '@/stores/session';
import { isSavedSessionExpired } from '@/stores/signIn';

import { useConnection } from './useConnection';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Locks a session that expires while offline, when the server cannot end it. */
export function useOfflineExpiryLock(): void {
  const { isOffline } = useConnection();

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => isSavedSessionExpired() && lockSession(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}

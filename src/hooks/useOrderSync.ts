import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import { reconcilePendingRequests } from '@/stores/orderSubmission';
import { receiveOrders } from '@/stores/orderUpdates';
import { useHasUnresolvedRequest } from '@/stores/pendingOrders';

import { useClientEvent } from './useClientEvent';
import { useConnection } from './useConnection';

const LOOKUP_INTERVAL_MS = 2 * SECOND_MS;

/** Applies live order events and resolves unanswered requests. Mount it once while signed in. */
export function useOrderSync(): void {
  const { isLive } = useConnection();
  const hasUnresolvedRequest = useHasUnresolvedRequest();

  useClientEvent('order', (order) => receiveOrders([order]));

  useEffect(() => {
    if (!isLive || !hasUnresolvedRequest) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function pollRequests() {
      await reconcilePendingRequests();
      if (!isStopped) timer = setTimeout(pollRequests, LOOKUP_INTERVAL_MS);
    }
    void pollRequests();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isLive, hasUnresolvedRequest]);
}

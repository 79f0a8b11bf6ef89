import { shallow } from 'zustand/shallow';

import { SECOND_MS } from '@/domain/time';
import { queryClient } from '@/services/query/queryClient';
import { dispatchClientEvent } from '@/services/realtime/clientEvents';
import type { ConnectionStatus, StreamClientListener } from '@/services/realtime/StreamClient';

import { useConnectionStore } from './connection';
import { recordDataUsage, saveDataUsage } from './dataUsage';
import { saveQuotes } from './quotePersistence';
import {
  confirmQuotes,
  evictOldQuotes,
  receiveQuotes,
  updateStaleFlags,
  useQuoteStore,
} from './quotes';
import { blockSession, endSession } from './session';

const SAVE_INTERVAL_MS = 30 * SECOND_MS;
/** The reads that client events keep current, and that a gap therefore leaves wrong. */
const EVENT_DRIVEN_QUERY_KEYS: unknown[] = [
  'orders',
  'orderDetail',
  'trades',
  'positions',
  'holdings',
  'funds',
  'transfers',
  'ledger',
  'preview',
  'notifications',
  'standingInstructions',
];

export function setConnectionStatus(status: ConnectionStatus): void {
  const wasLive = useConnectionStore.getState().status === 'live';
  useConnectionStore.setState({ status });
  updateStaleFlags();
  if (wasLive) saveStreamState();
}

/** Call it when client events may have been missed. It also retries the reads that failed. */
export function invalidateEventDrivenQueries(): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey, state }) =>
      EVENT_DRIVEN_QUERY_KEYS.includes(queryKey[0]) || state.status === 'error',
  });
}

function saveStreamState(): void {
  saveQuotes();
  saveDataUsage();
}

/** Returns the listener that applies the stream to the stores. */
export function createStreamListener(): StreamClientListener {
  let savedAt = -Infinity;
  return {
    onQuotes: receiveQuotes,
    onDepth: (depth) => useQuoteStore.setState({ depth }),
    onClientEvent: dispatchClientEvent,
    onBytesTransferred: recordDataUsage,
    onStatusChange: setConnectionStatus,

    onHeartbeat({ serverTime, marketStates }, confirmedTokens) {
      const previous = useConnectionStore.getState();
      useConnectionStore.setState({ marketStates, lastConfirmedAt: serverTime });
      // A preview made before the open would keep refusing the order as "market closed".
      if (previous.status === 'live' && !shallow(previous.marketStates, marketStates)) {
        void queryClient.invalidateQueries({ queryKey: ['preview'] });
      }
      confirmQuotes(confirmedTokens);
      updateStaleFlags();
      evictOldQuotes();
      if (confirmedTokens.length > 0 && performance.now() - savedAt >= SAVE_INTERVAL_MS) {
        savedAt = performance.now();
        saveStreamState();
      }
    },

    onConnect() {
      invalidateEventDrivenQueries();
      dispatchClientEvent('reconnect');
    },

    onRefusal(code) {
      if (code === 'ACCOUNT_BLOCKED') blockSession();
      if (code === 'SESSION_ENDED' || code === 'PIN_REQUIRED') endSession('expired');
    },
  };
}

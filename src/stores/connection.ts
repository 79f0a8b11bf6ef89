import { create } from 'zustand';

import type { MarketStates } from '@/domain/quote';
import type { ConnectionStatus } from '@/services/realtime/StreamClient';

interface ConnectionState {
  status: ConnectionStatus;
  /** As of the last heartbeat. */
  marketStates: MarketStates;
  /** The server's time at the last heartbeat. It survives a restart, with the cached quotes. */
  lastConfirmedAt: number | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  marketStates: {},
  lastConfirmedAt: null,
}));

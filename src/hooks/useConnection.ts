import { useShallow } from 'zustand/react/shallow';

import { useConnectionStore } from '@/stores/connection';

/** Neither flag is set while the first attempt to connect is under way. */
export function useConnection() {
  return useConnectionStore(
    useShallow(({ status, lastConfirmedAt }) => ({
      isLive: status === 'live',
      isOffline: status === 'offline',
      /** Null while live, so that heartbeats cause no render. */
      lastConfirmedAt: status === 'live' ? null : lastConfirmedAt,
    })),
  );
}

import { useEffect, useEffectEvent } from 'react';

import {
  addClientEventListener,
  type ClientEventName,
  type ClientEventPayloads,
} from '@/services/realtime/clientEvents';

export function useClientEvent<Name extends ClientEventName>(
  name: Name,
  listener: (payload: ClientEventPayloads[Name]) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => addClientEventListener(name, (payload) => onEvent(payload)), [name]);
}

/** Calls `listener` whenever a socket connects, since ticks and events may have been missed. */
export function useReconnect(listener: () => void): void {
  useClientEvent('reconnect', listener);
}

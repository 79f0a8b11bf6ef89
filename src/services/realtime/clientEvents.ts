import type { Schema } from '@/services/api/types';

/** The payload of each event that the server publishes for the signed-in client. */
export interface ClientEventPayloads {
  order: Schema<'Order'>;
  notification: Schema<'Notification'>;
  transfer: { ref: string };
  /** A conversion or a day job has changed positions, holdings or cash. */
  portfolio: Record<string, never>;
  /** Raised by the app when a socket connects, since earlier events may have been missed. */
  reconnect: undefined;
}

export type ClientEventName = keyof ClientEventPayloads;

type Listener = (payload: never) => void;

const listenersByName = new Map<string, Set<Listener>>();

/** Returns the function that removes the listener. */
export function addClientEventListener<Name extends ClientEventName>(
  name: Name,
  listener: (payload: ClientEventPayloads[Name]) => void,
): () => void {
  const listeners = listenersByName.get(name) ?? new Set();
  listenersByName.set(name, listeners.add(listener));
  return () => void listeners.delete(listener);
}

/** Like an HTTP reply, a payload is trusted to match its declared type. */
export function dispatchClientEvent(name: string, payload?: unknown): void {
  listenersByName.get(name)?.forEach((listener) => listener(payload as never));
}

/** Stands in for socket.io-client, so that tests of the connection can use fake timers. */
import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

type AuthFunction = (sendAuth: (auth: object) => void) => void;

export const sockets: FakeSocket[] = [];

export class FakeSocket {
  connected = false;
  isClosed = false;
  readonly sentEvents: unknown[][] = [];
  readonly io = { engine: new EventEmitter() };
  private readonly handlers = new EventEmitter();

  constructor(private readonly getAuth: AuthFunction) {}

  /** Opens the WebSocket, and returns what the app then sends to authenticate. */
  open(): unknown {
    const sendAuth = jest.fn();
    this.getAuth(sendAuth);
    return sendAuth.mock.lastCall?.[0];
  }

  on(event: string, handler: (...args: unknown[]) => void): void {
    this.handlers.on(event, handler);
  }

  emit(...args: unknown[]): void {
    this.sentEvents.push(args);
  }

  removeAllListeners(): void {
    this.handlers.removeAllListeners();
  }

  disconnect(): void {
    this.isClosed = true;
  }

  /** Delivers an event from the server. */
  receive(event: string, ...args: unknown[]): void {
    this.connected ||= event === 'connect';
    act(() => void this.handlers.emit(event, ...args));
  }
}

export function io(_url: string, { auth }: { auth: AuthFunction }): FakeSocket {
  const socket = new FakeSocket(auth);
  sockets.push(socket);
  return socket;
}

export function getLatestSocket(): FakeSocket {
  const socket = sockets[sockets.length - 1];
  if (!socket) throw new Error('No socket has been opened');
  return socket;
}

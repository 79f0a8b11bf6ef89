import { io, type Socket } from 'socket.io-client';

import type { Depth, Quote } from '@/domain/quote';

import {
  decodeDeltas,
  decodeDepth,
  decodeHeartbeat,
  decodeSnapshots,
  type Heartbeat,
} from './quoteCodec';
import { TokenThrottle } from './TokenThrottle';
import { MalformedFrameError } from './varint';

// The WebSocket header and Engine.IO's type character. A frame from the phone adds a 4-byte mask.
const RECEIVED_FRAME_OVERHEAD_BYTES = 3;
const SENT_FRAME_OVERHEAD_BYTES = 7;
// Just under the server's second, so that steady batches pass at once and a delay does not persist.
const DATA_SAVER_INTERVAL_MS = 900;

export interface Subscription {
  tokens: string[];
  depthToken: string | null;
  dataSaver: boolean;
}

export interface StreamListener {
  onQuotes(quotes: Quote[]): void;
  onDepth(depth: Depth): void;
  /** `confirmedTokens` are those whose quotes are current as of this heartbeat. */
  onHeartbeat(heartbeat: Heartbeat, confirmedTokens: string[]): void;
  onClientEvent(name: string, payload: unknown): void;
  onBytesTransferred(byteCount: number): void;
}

export interface ConnectionListener extends StreamListener {
  onFrame(): void;
  /** `refusalCode` is the API error code when the server refused the connection. */
  onClose(refusalCode?: string): void;
}

/** One socket, from connect to close. docs/realtime.md describes its protocol. */
export class StreamConnection {
  private readonly socket: Socket;
  /** The quotes that the server's deltas on this socket refer to. */
  private readonly quotes = new Map<string, Quote>();
  // The server sends one batch a second in data saver, but a stalled link delivers several at once.
  private readonly dataSaverThrottle = new TokenThrottle(DATA_SAVER_INTERVAL_MS, (tokens) =>
    this.listener.onQuotes(tokens.flatMap((token) => this.quotes.get(token) ?? [])),
  );
  private sentSubscription: Subscription;

  constructor(
    url: string,
    sessionToken: string,
    private subscription: Subscription,
    private readonly listener: ConnectionListener,
  ) {
    this.sentSubscription = subscription;
    this.socket = io(url, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      // Called once the WebSocket is open, by when the first screen has asked for its tokens.
      auth: (sendAuth) => {
        this.sentSubscription = this.subscription;
        sendAuth({ sessionToken, ...this.subscription });
      },
    });
    this.socket.on('connect', () => this.sendSubscriptionChanges());
    this.socket.on('disconnect', () => listener.onClose());
    this.socket.on('connect_error', (error: Error & { data?: { code?: string } }) =>
      listener.onClose(error.data?.code),
    );
    this.addFrameHandlers();
    this.addByteCounters();
  }

  setSubscription(subscription: Subscription): void {
    this.subscription = subscription;
    if (this.socket.connected) this.sendSubscriptionChanges();
  }

  close(): void {
    this.dataSaverThrottle.discardDeferredChanges();
    this.socket.removeAllListeners();
    this.socket.disconnect();
  }

  private sendSubscriptionChanges(): void {
    const { tokens, depthToken, dataSaver } = this.subscription;
    const sent = this.sentSubscription;
    this.sentSubscription = this.subscription;

    const removedTokens = sent.tokens.filter((token) => !tokens.includes(token));
    const addedTokens = tokens.filter((token) => !sent.tokens.includes(token));
    removedTokens.forEach((token) => this.quotes.delete(token));
    // Removals go first, to make room under the server's limit.
    if (removedTokens.length > 0) this.socket.emit('unsubscribe', { tokens: removedTokens });
    if (addedTokens.length > 0) this.socket.emit('subscribe', { tokens: addedTokens });
    if (depthToken !== sent.depthToken) this.socket.emit('depth', { depthToken });
    if (dataSaver !== sent.dataSaver) this.socket.emit('data_saver', { dataSaver });
  }

  private addFrameHandlers(): void {
    const { listener } = this;
    this.onFrame('snapshot', (payload) =>
      listener.onQuotes(this.storeQuotes(decodeSnapshots(payload))),
    );
    this.onFrame('q', (payload) => this.receiveDeltas(payload));
    this.onFrame('d', (payload) => listener.onDepth(decodeDepth(payload)));
    this.onFrame('event', (name, payload) => listener.onClientEvent(String(name), payload));
    this.onFrame('h', (serverTime, stateCodes, acknowledge) => {
      // The server pauses quotes for a socket that leaves heartbeats unacknowledged.
      if (typeof acknowledge === 'function') acknowledge();
      listener.onHeartbeat(decodeHeartbeat(serverTime, stateCodes), [...this.quotes.keys()]);
    });
  }

  private onFrame(event: string, handleFrame: (...args: unknown[]) => void): void {
    this.socket.on(event, (...args: unknown[]) => {
      try {
        this.listener.onFrame();
        handleFrame(...args);
      } catch (error) {
        if (!(error instanceof MalformedFrameError)) throw error;
        // Later deltas would build on the lost one. A new socket starts from snapshots.
        this.listener.onClose();
      }
    });
  }

  /** Returns the quotes that were stored, which are those still subscribed. */
  private storeQuotes(quotes: Quote[]): Quote[] {
    const subscribed = quotes.filter(({ token }) => this.sentSubscription.tokens.includes(token));
    subscribed.forEach((quote) => this.quotes.set(quote.token, quote));
    return subscribed;
  }

  private receiveDeltas(payload: unknown): void {
    const quotes = this.storeQuotes(decodeDeltas(payload, (token) => this.quotes.get(token)));
    if (this.subscription.dataSaver) {
      this.dataSaverThrottle.addChanges(quotes.map(({ token }) => token));
    } else {
      this.listener.onQuotes(quotes);
    }
  }

  private addByteCounters(): void {
    const createCounter = (overheadBytes: number) => (packet: { data?: unknown }) => {
      const textLength = typeof packet.data === 'string' ? packet.data.length : 0;
      this.listener.onBytesTransferred(textLength + overheadBytes);
    };
    this.socket.io.engine.on('packet', createCounter(RECEIVED_FRAME_OVERHEAD_BYTES));
    this.socket.io.engine.on('packetCreate', createCounter(SENT_FRAME_OVERHEAD_BYTES));
  }
}

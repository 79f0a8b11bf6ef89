import { getReconnectDelayMs } from './backoff';
import { recordServerTime } from './serverTime';
import { StreamConnection, type StreamListener, type Subscription } from './StreamConnection';

const STALE_AFTER_MS = 5000;
// A stalled 2G link often recovers, and waiting for it costs less than a new handshake.
const RECONNECT_AFTER_MS = 12_000;

/** `connecting` lasts from the start until the first heartbeat, failure or 5 s of silence. */
export type ConnectionStatus = 'connecting' | 'live' | 'offline';

export interface StreamClientListener extends StreamListener {
  onStatusChange(status: 'live' | 'offline'): void;
  /** A new socket is live. Client events from before it may have been missed. */
  onConnect(): void;
  onRefusal(code: string): void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Keeps one socket connected and subscribed until `stop`, and reports when it falls silent. */
export class StreamClient {
  private connection: StreamConnection | null = null;
  private status: ConnectionStatus = 'connecting';
  private hasHeartbeat = false;
  private failureCount = 0;
  private staleTimer: Timer;
  private reconnectTimer: Timer;

  constructor(
    private readonly url: string,
    private readonly sessionToken: string,
    private subscription: Subscription,
    private readonly listener: StreamClientListener,
  ) {
    this.connect();
  }

  setSubscription(subscription: Subscription): void {
    this.subscription = subscription;
    this.connection?.setSubscription(subscription);
  }

  stop(): void {
    clearTimeout(this.staleTimer);
    clearTimeout(this.reconnectTimer);
    this.connection?.close();
    this.connection = null;
  }

  private connect(): void {
    this.hasHeartbeat = false;
    this.restartSilenceTimers();
    this.connection = new StreamConnection(this.url, this.sessionToken, this.subscription, {
      ...this.listener,
      onFrame: () => {
        this.restartSilenceTimers();
        if (this.hasHeartbeat) this.setStatus('live');
      },
      onHeartbeat: (heartbeat, confirmedTokens) => {
        const isNewConnection = !this.hasHeartbeat;
        this.hasHeartbeat = true;
        // A socket that fails right after connecting must keep backing off.
        if (!isNewConnection) this.failureCount = 0;
        recordServerTime(heartbeat.serverTime, isNewConnection);
        this.listener.onHeartbeat(heartbeat, confirmedTokens);
        this.setStatus('live');
        if (isNewConnection) this.listener.onConnect();
      },
      onClose: (refusalCode) => {
        this.scheduleReconnect();
        if (refusalCode) this.listener.onRefusal(refusalCode);
      },
    });
  }

  private restartSilenceTimers(): void {
    clearTimeout(this.staleTimer);
    clearTimeout(this.reconnectTimer);
    this.staleTimer = setTimeout(() => this.setStatus('offline'), STALE_AFTER_MS);
    this.reconnectTimer = setTimeout(() => this.scheduleReconnect(), RECONNECT_AFTER_MS);
  }

  private scheduleReconnect(): void {
    this.stop();
    this.reconnectTimer = setTimeout(() => this.connect(), getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
    this.setStatus('offline');
  }

  private setStatus(status: 'live' | 'offline'): void {
    if (status === this.status) return;
    this.status = status;
    this.listener.onStatusChange(status);
  }
}

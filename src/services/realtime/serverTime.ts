/** The server's time minus the phone's monotonic time. Null until the first heartbeat. */
let offsetMs: number | null = null;

/** Returns the server's time in epoch milliseconds, or the phone's until the server has answered. */
export function getServerTime(): number {
  return offsetMs === null ? Date.now() : Math.round(offsetMs + performance.now());
}

/** A heartbeat can only arrive late, so within one connection the latest time seen is the best. */
export function recordServerTime(serverTime: number, isNewConnection: boolean): void {
  const measuredOffsetMs = serverTime - performance.now();
  offsetMs =
    isNewConnection || offsetMs === null ? measuredOffsetMs : Math.max(offsetMs, measuredOffsetMs);
}

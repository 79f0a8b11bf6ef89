/** The server's time minus the phone's monotonic time. Null until the first heartbeat. */
let offsetMs: number | null = null;
/** The phone's wall time minus its monotonic time, when `offsetMs` was last set. */
let wallOffsetMs = 0;

function measureWallOffsetMs(): number {
  return Date.now() - performance.now();
}

/** Returns the server's time in epoch milliseconds, or the phone's until the server has answered. */
export function getServerTime(): number {
  return offsetMs === null ? Date.now() : Math.round(offsetMs + performance.now());
}

/** A heartbeat can only arrive late, so within one connection the latest time seen is the best. */
export function recordServerTime(serverTime: number, isNewConnection: boolean): void {
  wallOffsetMs = measureWallOffsetMs();
  const measuredOffsetMs = serverTime - performance.now();
  offsetMs =
    isNewConnection || offsetMs === null ? measuredOffsetMs : Math.max(offsetMs, measuredOffsetMs);
}

/**
 * Adds the time that the device slept, during which the monotonic clock stops. The wall clock is
 * the only measure of it until the next connection, whose first heartbeat replaces the offset.
 */
export function compensateForDeviceSleep(): void {
  const previousWallOffsetMs = wallOffsetMs;
  wallOffsetMs = measureWallOffsetMs();
  if (offsetMs !== null) offsetMs += Math.max(0, wallOffsetMs - previousWallOffsetMs);
}

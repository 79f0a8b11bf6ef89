const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns 1 to 2 s, then 2 to 4 s, up to 15 to 30 s. Jitter spreads out a restart's reconnects. */
export function getReconnectDelayMs(failureCount: number, random = Math.random()): number {
  const longestDelayMs = Math.min(MIN_DELAY_MS * 2 ** (failureCount + 1), MAX_DELAY_MS);
  return (longestDelayMs * (1 + random)) / 2;
}

import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getServerTime } from '@/services/realtime/serverTime';

import { useConnectionStore } from './connection';
import { lockSession, useSessionStore } from './session';

export const AUTO_LOCK_MS = 5 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 5 * SECOND_MS;

function readClocks() {
  return { wall: Date.now(), monotonic: performance.now(), server: getServerTime() };
}

type Clocks = ReturnType<typeof readClocks>;

function shouldLock(left: Clocks, returned: Clocks): boolean {
  const wallMs = returned.wall - left.wall;
  const monotonicMs = returned.monotonic - left.monotonic;
  const wasClockSetBack = wallMs < monotonicMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallMs, monotonicMs) >= AUTO_LOCK_MS;
}

/**
 * Locks the session after AUTO_LOCK_MS in the background. The wall clock can be changed and the
 * monotonic clock stops while the phone sleeps, so the first heartbeat after a return checks both
 * against the server's clock. Returns the function that stops it.
 */
export function startAutoLock(): () => void {
  let left: Clocks | null = null;
  let uncheckedAbsence: { left: Clocks; returned: Clocks } | null = null;

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') left ??= readClocks();
    if (state !== 'active' || !left) return;

    const returned = readClocks();
    if (shouldLock(left, returned)) lockSession();
    const isUnlocked = useSessionStore.getState().status === 'active';
    uncheckedAbsence = isUnlocked ? { left, returned } : null;
    left = null;
  });

  const unsubscribe = useConnectionStore.subscribe(({ lastConfirmedAt }, previous) => {
    if (!uncheckedAbsence || !lastConfirmedAt) return;
    if (lastConfirmedAt === previous.lastConfirmedAt) return;

    const msSinceReturn = performance.now() - uncheckedAbsence.returned.monotonic;
    const absenceMs = lastConfirmedAt - msSinceReturn - uncheckedAbsence.left.server;
    uncheckedAbsence = null;
    if (absenceMs >= AUTO_LOCK_MS) lockSession();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribe();
  };
}

import type { Segment } from '../instrument';
import { formatCount } from '../numberFormat';
import { formatShortTime, MINUTE_MS, toEpochMs } from '../time';

const NOTICE_PERIOD_MS = 10 * MINUTE_MS;

interface SessionTimes {
  segment: Segment;
  squareOffAt: string;
  closesAt: string;
}

/** Returns the banner's text, from ten minutes before a square-off of `segments` to its close. */
export function getSquareOffNotice(
  sessions: readonly SessionTimes[],
  segments: readonly Segment[],
  now: number,
): string | null {
  const squareOffTimes = sessions
    .filter(({ segment, closesAt }) => segments.includes(segment) && now < toEpochMs(closesAt))
    .map(({ squareOffAt }) => toEpochMs(squareOffAt));
  const squareOffTime = Math.min(...squareOffTimes);
  const remainingMs = squareOffTime - now;
  if (remainingMs > NOTICE_PERIOD_MS) return null;
  if (remainingMs <= 0) return 'We are closing your intraday positions';
  const minutes = formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute');
  return `Intraday positions close at ${formatShortTime(squareOffTime)}, in ${minutes}`;
}

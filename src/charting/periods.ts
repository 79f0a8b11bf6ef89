'worklet';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const IST_OFFSET_MS = 330 * MINUTE_MS;
// 1970-01-01 was a Thursday.
const EPOCH_DAYS_AFTER_MONDAY = 3;

export type CalendarPeriod = 'day' | 'week' | 'month' | 'year';

/** Returns a Date whose UTC fields read as the IST wall clock at `time`. */
export function shiftToIst(time: number): Date {
  return new Date(time + IST_OFFSET_MS);
}

/** Returns the epoch milliseconds at which the IST `period` containing `time` starts. */
export function getPeriodStart(time: number, period: CalendarPeriod): number {
  const dayNumber = Math.floor((time + IST_OFFSET_MS) / DAY_MS);
  if (period === 'day') return dayNumber * DAY_MS - IST_OFFSET_MS;
  if (period === 'week') {
    return (dayNumber - ((dayNumber + EPOCH_DAYS_AFTER_MONDAY) % 7)) * DAY_MS - IST_OFFSET_MS;
  }
  const date = shiftToIst(time);
  const month = period === 'month' ? date.getUTCMonth() : 0;
  return Date.UTC(date.getUTCFullYear(), month) - IST_OFFSET_MS;
}

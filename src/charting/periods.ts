import { DAY_MS, getIstParts, IST_OFFSET_MS } from '@/domain/time';

export type CalendarPeriod = 'day' | 'week' | 'month' | 'year';

/** Returns the epoch milliseconds at which the IST `period` containing `time` starts. */
export function getPeriodStart(time: number, period: CalendarPeriod): number {
  const dayStart = time - ((time + IST_OFFSET_MS) % DAY_MS);
  if (period === 'day') return dayStart;
  const { year, month, weekday } = getIstParts(time);
  if (period === 'week') return dayStart - ((weekday + 6) % 7) * DAY_MS;
  return Date.UTC(year, period === 'month' ? month - 1 : 0) - IST_OFFSET_MS;
}

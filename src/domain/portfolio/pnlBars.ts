import { parseDecimal, type Scaled } from '../decimal';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  formatDate,
  formatMonth,
  getIstParts,
  getMonthStart,
  type IsoDate,
} from '../time';

// More bars than this would be too narrow to tell apart on a small phone.
const MAX_DAILY_BAR_COUNT = 45;

export interface PnlBar {
  label: string;
  /** Null for a period without trades. */
  netPnl: Scaled | null;
}

/** Returns one bar for each day of `range`, or for each month of a long range. */
export function listPnlBars(
  days: readonly { date: IsoDate; netPnl: string }[],
  range: DateRange,
): PnlBar[] {
  const isDaily = countDaysBetween(range.from, range.to) < MAX_DAILY_BAR_COUNT;
  const bars: PnlBar[] = [];
  let start = range.from;
  while (start <= range.to) {
    const end = isDaily ? addDays(start, 1) : getMonthStart(start, 1);
    const amounts = days
      .filter(({ date }) => date >= start && date < end)
      .map(({ netPnl }) => parseDecimal(netPnl));
    bars.push({
      label: isDaily ? formatDate(start) : `${formatMonth(start)} ${getIstParts(start).year}`,
      netPnl: amounts.length === 0 ? null : amounts.reduce((sum, amount) => sum + amount),
    });
    start = end;
  }
  return bars;
}

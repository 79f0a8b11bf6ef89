import {
  addDays,
  countDaysBetween,
  type DateRange,
  getIstParts,
  getMonthStart,
  type IsoDate,
} from './time';

const DAYS_PER_WEEK = 7;
const FINANCIAL_YEAR_START_MONTH = 4;

export interface DateRangePreset {
  label: string;
  range: DateRange;
}

/** A range being picked. `to` is null between the first and the second tap. */
export interface DateSelection {
  from: IsoDate;
  to: IsoDate | null;
}

/** India's financial year runs from 1 April to 31 March. */
export function getFinancialYearStart(date: IsoDate): IsoDate {
  const { month } = getIstParts(date);
  return getMonthStart(date, -((month - FINANCIAL_YEAR_START_MONTH + 12) % 12));
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentRange(today: IsoDate, dayCount: number): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function listDateRangePresets(today: IsoDate): DateRangePreset[] {
  const yearStart = getFinancialYearStart(today);
  return [
    { label: 'Today', range: getRecentRange(today, 1) },
    { label: '7 days', range: getRecentRange(today, 7) },
    { label: '30 days', range: getRecentRange(today, 30) },
    { label: 'This FY', range: { from: yearStart, to: today } },
    {
      label: 'Last FY',
      range: { from: getMonthStart(yearStart, -12), to: addDays(yearStart, -1) },
    },
  ];
}

/** The first tap starts a range, and the second ends it on either side of the first. */
export function selectDate(selection: DateSelection, date: IsoDate): DateSelection {
  if (selection.to !== null) return { from: date, to: null };
  return date < selection.from ? { from: date, to: selection.from } : { ...selection, to: date };
}

/** Returns six weeks from Monday, with null for days of other months, so the height is constant. */
export function listMonthWeeks(monthStart: IsoDate): (IsoDate | null)[][] {
  const leadingDayCount = (getIstParts(monthStart).weekday + 6) % DAYS_PER_WEEK;
  const dayCount = countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const dayOffset = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingDayCount;
      return dayOffset >= 0 && dayOffset < dayCount ? addDays(monthStart, dayOffset) : null;
    }),
  );
}

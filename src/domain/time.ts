// The chart calls these on the UI thread, so each function must be defined above its callers.
'worklet';

/** Epoch milliseconds, an ISO 8601 time with an offset, or an IsoDate. */
export type Instant = number | string;

/** A calendar date in IST, as "YYYY-MM-DD". Such strings sort in date order. */
export type IsoDate = string;

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// India has no daylight saving, so a fixed offset replaces the phone's zone database.
export const IST_OFFSET_MS = 330 * MINUTE_MS;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** An IsoDate parses as midnight UTC, which is 05:30 on the same date in IST. */
export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** Returns a Date whose UTC fields read as the IST wall clock. */
function shiftToIst(instant: Instant): Date {
  return new Date(toEpochMs(instant) + IST_OFFSET_MS);
}

/** `month` counts from 1, and `weekday` from 0 for Sunday. */
export function getIstParts(instant: Instant) {
  const date = shiftToIst(instant);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

export function getIstDate(instant: Instant): IsoDate {
  return shiftToIst(instant).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getIstDate(toEpochMs(date) + dayCount * DAY_MS);
}

/** Returns the first day of the month that lies `monthOffset` months from `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const { year, month } = getIstParts(date);
  return getIstDate(Date.UTC(year, month - 1 + monthOffset, 1));
}

/** Counts IST calendar days; negative when `to` is earlier. */
export function countDaysBetween(from: Instant, to: Instant): number {
  return (toEpochMs(getIstDate(to)) - toEpochMs(getIstDate(from))) / DAY_MS;
}

/** "11:42:08" */
export function formatTime(instant: Instant): string {
  return shiftToIst(instant).toISOString().slice(11, 19);
}

/** "11:42" */
export function formatShortTime(instant: Instant): string {
  return formatTime(instant).slice(0, 5);
}

/** "Jan" */
export function formatMonth(instant: Instant): string {
  return MONTH_NAMES[shiftToIst(instant).getUTCMonth()] ?? '';
}

/** "12 Jan" */
export function formatShortDate(instant: Instant): string {
  return `${getIstParts(instant).day} ${formatMonth(instant)}`;
}

/** "12 Jan 2027" */
export function formatDate(instant: Instant): string {
  return `${formatShortDate(instant)} ${getIstParts(instant).year}`;
}

/** "12 Jan 2027, 11:42" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatShortTime(instant)}`;
}

/** "11:42:08" on the IST date of `now`, otherwise "12 Jan, 11:42". */
export function formatTimestamp(instant: Instant, now: Instant): string {
  return getIstDate(instant) === getIstDate(now)
    ? formatTime(instant)
    : `${formatShortDate(instant)}, ${formatShortTime(instant)}`;
}

/** "5 Jan – 12 Jan 2027" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  const isSameYear = getIstParts(from).year === getIstParts(to).year;
  return `${isSameYear ? formatShortDate(from) : formatDate(from)} – ${formatDate(to)}`;
}

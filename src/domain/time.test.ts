import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTime,
  formatTimestamp,
  getIstDate,
  getMonthStart,
} from './time';

it('shows a time in IST whatever offset it came with', () => {
  expect(formatTime('2027-01-11T05:30:00Z')).toBe('11:00:00');
  expect(formatTime('2027-01-11T11:00:00.123456+05:30')).toBe('11:00:00');
});

it('changes the date at midnight IST', () => {
  expect(getIstDate('2027-01-11T18:29:59Z')).toBe('2027-01-11');
  expect(getIstDate('2027-01-11T18:30:00Z')).toBe('2027-01-12');
});

it('keeps a plain date on its day', () => {
  expect(formatDate('2027-01-01')).toBe('1 Jan 2027');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('finds the start of a month in the previous year', () => {
  expect(getMonthStart('2027-01-31', -2)).toBe('2026-11-01');
});

it('counts calendar days, not 24-hour periods', () => {
  expect(countDaysBetween('2027-01-11T23:59:00+05:30', '2027-01-12')).toBe(1);
});

it('adds the date to a timestamp from another day', () => {
  const now = '2027-01-12T09:00:00+05:30';

  expect(formatTimestamp('2027-01-12T08:59:30+05:30', now)).toBe('08:59:30');
  expect(formatTimestamp('2027-01-11T15:30:00+05:30', now)).toBe('11 Jan, 15:30');
});

it('names both years of a range only when they differ', () => {
  expect(formatDateRange({ from: '2027-01-05', to: '2027-01-12' })).toBe('5 Jan – 12 Jan 2027');
  expect(formatDateRange({ from: '2026-12-31', to: '2027-01-01' })).toBe(
    '31 Dec 2026 – 1 Jan 2027',
  );
});

import { getFinancialYearStart, listMonthWeeks, selectDate } from './dateRange';

it.each([
  ['2027-03-31', '2026-04-01'],
  ['2027-04-01', '2027-04-01'],
])('starts the financial year of %s on %s', (date, expected) => {
  expect(getFinancialYearStart(date)).toBe(expected);
});

it('orders a range that was picked backwards', () => {
  expect(selectDate({ from: '2027-01-08', to: null }, '2027-01-04')).toEqual({
    from: '2027-01-04',
    to: '2027-01-08',
  });
});

it('starts a new range after a complete one', () => {
  expect(selectDate({ from: '2027-01-04', to: '2027-01-08' }, '2027-01-06')).toEqual({
    from: '2027-01-06',
    to: null,
  });
});

it('lays a month out in weeks that start on Monday', () => {
  const weeks = listMonthWeeks('2027-01-01');

  expect(weeks[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
  expect(weeks.flat().filter(Boolean)).toHaveLength(31);
});

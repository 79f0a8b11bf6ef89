import { generateCandles } from '../../test/charting/candles';
import { createModel, getChartData } from '../../test/charting/frames';
import { formatTimeMark, getTimeWeight, selectTimeMarks } from './timeAxis';
import {
  createValueScale,
  formatCompactFloat,
  formatFloat,
  formatRoundFloat,
  getRoundStep,
  getValueY,
  listAxisValues,
} from './valueScale';

describe('value axis', () => {
  it('rounds a step up to 1, 2 or 5 times a power of ten', () => {
    expect([0.7, 1, 1.3, 3.2, 61, 1900].map(getRoundStep)).toEqual([1, 1, 2, 5, 100, 2000]);
  });

  it('lists the round values inside the pane', () => {
    expect(listAxisValues(createValueScale(1402, 1417, 0, 300), 5, 0, 300)).toEqual([
      1405, 1410, 1415,
    ]);
  });

  it('centres a flat series', () => {
    expect(getValueY(createValueScale(0, 0, 0, 300), 0)).toBe(150);
  });

  it('groups digits the Indian way and shows no negative zero', () => {
    expect([formatFloat(-138420, 2), formatFloat(-0.001, 2)]).toEqual(['−1,38,420.00', '0.00']);
  });

  it('shortens values of any magnitude', () => {
    const values = [0.001234, 47.3, 9400.4, 4_820_000, -13_000_000];

    expect(values.map(formatCompactFloat)).toEqual([
      '0.00123',
      '47.30',
      '9,400',
      '48.20 L',
      '−1.30 Cr',
    ]);
  });

  it('drops trailing zeros from round values', () => {
    expect([70, 0.5, 2000, 2_000_000].map(formatRoundFloat)).toEqual([
      '70',
      '0.5',
      '2,000',
      '20 L',
    ]);
  });
});

describe('time axis', () => {
  const { time, timeWeight } = getChartData(createModel(), generateCandles(300));

  it('runs from one close to the next open in IST, without a gap', () => {
    const marks = selectTimeMarks(timeWeight, { first: 50, last: 110 }, 8);

    expect(
      marks.map((index) => [index, formatTimeMark(time[index]!, timeWeight[index]!, true).text]),
    ).toEqual([
      [57, '14:00'],
      [75, '5 Jan'],
      [84, '10:00'],
      [96, '11:00'],
      [108, '12:00'],
    ]);
  });

  it('keeps its labels while the range moves', () => {
    const marks = selectTimeMarks(timeWeight, { first: 50, last: 110 }, 8);

    expect(selectTimeMarks(timeWeight, { first: 58, last: 110 }, 8)).toEqual(marks.slice(1));
  });

  it.each([
    ['2027-01-14', '2027-01-15', '15 Jan'],
    ['2027-01-29', '2027-02-01', 'Feb'],
    ['2026-12-31', '2027-01-04', '2027'],
  ])('labels the daily candle after %s, on %s, as %s', (previousDate, date, expected) => {
    const weight = getTimeWeight(Date.parse(previousDate), Date.parse(date));

    expect(formatTimeMark(Date.parse(date), weight, false).text).toBe(expected);
  });
});

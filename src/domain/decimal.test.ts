import {
  getPricePlaces,
  parseDecimal,
  parseDecimalInput,
  roundToTick,
  toDecimalString,
  toScaled,
} from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['294.65', 2_946_500],
    ['73.7725', 737_725],
    ['-0.05', -500],
    ['12', 120_000],
    ['306.66666', 3_066_667],
    ['-0.00', 0],
  ])('scales %s exactly', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'NaN', '1e3', '1,000'])('throws on "%s"', (text) => {
    expect(() => parseDecimal(text)).toThrow(RangeError);
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['96.', 960_000],
    ['.5', 5000],
    [' 1.250000 ', 12_500],
  ])('accepts "%s"', (text, expected) => {
    expect(parseDecimalInput(text)).toBe(expected);
  });

  it.each(['', '.', '-1', '1.00001', '1.2.3', '1,5', 'abc', '999999999999'])(
    'returns null for "%s"',
    (text) => {
      expect(parseDecimalInput(text)).toBeNull();
    },
  );
});

describe('toDecimalString', () => {
  it.each([
    [500, 2, '0.05'],
    [10_050, 2, '1.01'],
    [-10_050, 2, '-1.01'],
    [-40, 2, '0.00'],
    [15_000, 0, '2'],
    [737_725, 4, '73.7725'],
  ])('writes %d at %d places as %s', (value, places, expected) => {
    expect(toDecimalString(value, places)).toBe(expected);
  });
});

it('removes float error when scaling', () => {
  expect(toScaled(0.1 + 0.2)).toBe(3000);
});

it('rounds to the nearest tick', () => {
  expect(roundToTick(parseDecimal('294.63'), parseDecimal('0.05'))).toBe(parseDecimal('294.65'));
});

it('uses four places only for a sub-paisa tick', () => {
  expect(['5', '0.01', '0.0025'].map(getPricePlaces)).toEqual([2, 2, 4]);
});

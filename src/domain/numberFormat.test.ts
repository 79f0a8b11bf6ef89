import {
  formatChange,
  formatCompactQuantity,
  formatCompactRupees,
  formatDecimal,
  formatInstrumentPrice,
  formatRupees,
  formatSignedRupees,
  MISSING_VALUE,
} from './numberFormat';

const SHARE = { tickSize: '0.05' };
const CURRENCY_PAIR = { tickSize: '0.0025' };

it('groups digits as the en-IN locale does', () => {
  const formatter = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });
  const amounts = Array.from({ length: 11 }, (_, index) => `${'12345678901'.slice(index)}.78`);

  expect(amounts.map((amount) => formatDecimal(amount))).toEqual(
    amounts.map((amount) => formatter.format(Number(amount))),
  );
});

it('puts the sign before the rupee symbol', () => {
  expect(formatRupees('-213.32')).toBe('−₹213.32');
  expect(formatSignedRupees('4213.18')).toBe('+₹4,213.18');
});

it('gives no sign to an amount that rounds to zero', () => {
  expect(formatSignedRupees('-0.004')).toBe('₹0.00');
});

it("shows a price at the instrument's precision", () => {
  expect(formatInstrumentPrice('90.2175', CURRENCY_PAIR)).toBe('90.2175');
  expect(formatInstrumentPrice('1412.6000', SHARE)).toBe('1,412.60');
});

it.each([
  [99_999, '99,999'],
  [4_820_000, '48.2 L'],
  [9_999_999, '1.0 Cr'],
  [12_345_000_000, '1,234.5 Cr'],
])('abbreviates the quantity %d as %s', (quantity, expected) => {
  expect(formatCompactQuantity(quantity)).toBe(expected);
});

it('abbreviates a negative amount', () => {
  expect(formatCompactRupees('-1248000')).toBe('−₹12.48 L');
});

it('shows the change from the previous close with its sign', () => {
  expect(formatChange('204', '200', SHARE)).toBe('+4.00 (+2.00%)');
  expect(formatChange('90.2175', '90.28', CURRENCY_PAIR)).toBe('−0.0625 (−0.07%)');
});

it('shows a dash for the change when there is no previous close', () => {
  expect(formatChange('204', null, SHARE)).toBe(MISSING_VALUE);
});

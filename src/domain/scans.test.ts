import { formatCondition, formatFieldValue, parseThreshold, type ScanField } from './scans';

function buildField(unit: ScanField['unit']): ScanField {
  return { id: 'field', label: 'Field', description: '', unit, supportsCrossing: true };
}

test.each([
  ['2.5', '2.5000'],
  ['-3', '-3.0000'],
  ['-0', '0.0000'],
  ['', null],
  ['-', null],
  ['1.23456', null],
  ['1e3', null],
])('the threshold "%s" parses as %s', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected);
});

test.each([
  ['percent', '-1.50', 'Field crosses above −1.5%'],
  ['price', '1200.00', 'Field crosses above ₹1,200'],
] as const)('a %s condition reads as a phrase', (unit, value, expected) => {
  const condition = { field: 'field', op: 'crossesAbove' as const, value };

  expect(formatCondition(condition, [buildField(unit)])).toBe(expected);
});

test.each([
  ['percent', '2.3456', '+2.35%'],
  ['ratio', '3.10', '3.10×'],
  ['quantity', '4820000.00', '48.2 L'],
] as const)('a matched %s value has its unit', (unit, value, expected) => {
  expect(formatFieldValue(value, buildField(unit))).toBe(expected);
});

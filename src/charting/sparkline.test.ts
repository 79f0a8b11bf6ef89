import { buildSparklinePaths } from './sparkline';

const SIZE = { width: 100, height: 24 };

test('the line spans the width, and the height less the inset', () => {
  expect(buildSparklinePaths([10, 30, 20], SIZE, 2).line).toBe('M0.0 22.0L50.0 2.0L100.0 12.0');
});

test('a constant price is a line through the middle', () => {
  expect(buildSparklinePaths([5, 5], SIZE, 2).line).toBe('M0.0 12.0L100.0 12.0');
});

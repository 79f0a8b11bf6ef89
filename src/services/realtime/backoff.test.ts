import { getReconnectDelayMs } from './backoff';

test.each([
  [0, 1000, 2000],
  [1, 2000, 4000],
  [3, 8000, 16_000],
  [4, 15_000, 30_000],
  [5000, 15_000, 30_000],
])('after %i failures the delay is from %i to %i ms', (failureCount, shortest, longest) => {
  expect([0, 1].map((random) => getReconnectDelayMs(failureCount, random))).toEqual([
    shortest,
    longest,
  ]);
});

import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

jest.useFakeTimers();

function renderDebouncedValue() {
  return renderHook((value: string) => useDebouncedValue(value, 200), { initialProps: 'first' });
}

test('a value that stays the same for the delay is returned', () => {
  const { result, rerender } = renderDebouncedValue();

  rerender('second');
  act(() => jest.advanceTimersByTime(200));

  expect(result.current).toBe('second');
});

test('each change restarts the delay', () => {
  const { result, rerender } = renderDebouncedValue();

  for (const value of ['second', 'third']) {
    rerender(value);
    act(() => jest.advanceTimersByTime(199));
  }

  expect(result.current).toBe('first');
});

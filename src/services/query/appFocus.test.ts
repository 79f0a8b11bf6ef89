import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { startFocusTracking } from './appFocus';

test.each<[AppStateStatus, boolean]>([
  ['background', false],
  ['active', true],
])('in the %s state, React Query has isFocused=%s', (state, isFocused) => {
  focusManager.setFocused(!isFocused);
  startFocusTracking();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(focusManager.isFocused()).toBe(isFocused);
});

import { renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { useConnectionStore } from '@/stores/connection';
import { startSession, unlockSession, useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

import { SESSION } from '../../test/accountData';
import { useOfflineExpiryLock } from './useOfflineExpiryLock';

test.each([
  [4, 'active'],
  [6, 'locked'],
])('after %i minutes offline, a session with 5 left is %s', (minuteCount, expectedStatus) => {
  jest.useFakeTimers({ now: Date.parse(SESSION.expiresAt) - 5 * MINUTE_MS });
  startSession(SESSION);
  unlockSession();
  useSignInStore.setState({
    savedSession: { ...SESSION, pinHash: '', wrongPinCount: 0, hasAcceptedRisk: true },
  });
  useConnectionStore.setState({ status: 'offline' });
  renderHook(useOfflineExpiryLock);

  jest.advanceTimersByTime(minuteCount * MINUTE_MS);

  expect(useSessionStore.getState().status).toBe(expectedStatus);
});

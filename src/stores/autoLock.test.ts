import { AppState, type AppStateStatus } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { SESSION } from '../../test/accountData';
import { goLive, SERVER_TIME } from '../../test/market';
import { AUTO_LOCK_MS, startAutoLock } from './autoLock';
import { startSession, unlockSession, useSessionStore } from './session';

let setAppState: (state: AppStateStatus) => void;
let stopAutoLock: () => void;

const getStatus = () => useSessionStore.getState().status;

/** `awakeMs` passes on every clock of the phone; `wallOffsetMs` moves only its wall clock. */
function leaveAndReturn(awakeMs: number, wallOffsetMs = 0) {
  setAppState('background');
  jest.advanceTimersByTime(awakeMs);
  jest.setSystemTime(Date.now() + wallOffsetMs);
  setAppState('active');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    setAppState = listener;
    return { remove: jest.fn() };
  });
  startSession(SESSION);
  unlockSession();
  goLive();
  stopAutoLock = startAutoLock();
});

afterEach(() => {
  stopAutoLock();
  jest.useRealTimers();
});

test('stays unlocked after less than 5 minutes in the background', () => {
  leaveAndReturn(AUTO_LOCK_MS - 1000);
  goLive({}, SERVER_TIME + AUTO_LOCK_MS - 1000);

  expect(getStatus()).toBe('active');
});

test('locks after 5 minutes in the background', () => {
  leaveAndReturn(AUTO_LOCK_MS);

  expect(getStatus()).toBe('locked');
});

test('locks after a sleep during which the monotonic clock stopped', () => {
  leaveAndReturn(1000, HOUR_MS);

  expect(getStatus()).toBe('locked');
});

test('locks when the phone clock was set back', () => {
  leaveAndReturn(MINUTE_MS, -HOUR_MS);

  expect(getStatus()).toBe('locked');
});

test('locks at the first heartbeat when a changed clock hid a long sleep', () => {
  leaveAndReturn(1000, MINUTE_MS);
  goLive({}, SERVER_TIME + HOUR_MS);

  expect(getStatus()).toBe('locked');
});

test('does not count a slow reconnection as time in the background', () => {
  leaveAndReturn(MINUTE_MS);
  jest.advanceTimersByTime(HOUR_MS);
  goLive({}, SERVER_TIME + MINUTE_MS + HOUR_MS);

  expect(getStatus()).toBe('active');
});

test('does not lock again once the PIN has been entered', () => {
  leaveAndReturn(HOUR_MS);
  unlockSession();
  goLive({}, SERVER_TIME + HOUR_MS);

  expect(getStatus()).toBe('active');
});

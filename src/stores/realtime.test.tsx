import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { SESSION } from '../../test/accountData';
import { getLatestSocket, sockets } from '../../test/fakeSocket';

import { AppThemeProvider } from '@/components/layout/AppThemeProvider';
import { ConnectionBanner } from '@/components/market/ConnectionBanner';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { formatShortTime, HOUR_MS } from '@/domain/time';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { queryClient } from '@/services/query/queryClient';
import { getServerTime } from '@/services/realtime/serverTime';

import { useDataUsedToday } from './dataUsage';
import { MAX_CACHED_QUOTE_COUNT, useQuoteStore } from './quotes';
import { startRealtime } from './realtime';
import { endSession, startSession, unlockSession, useSessionStore } from './session';
import { settingsStore } from './settings';
import { useSignInStore } from './signIn';
import { subscribeToDepth, subscribeToQuotes, useSubscriptionStore } from './subscriptions';
import { useToastStore } from './toasts';

jest.mock('socket.io-client', () => jest.requireActual('../../test/fakeSocket'));
jest.mock('@/services/auth/savedSession', () => ({
  deleteSavedSession: async () => undefined,
  writeSavedSession: async () => undefined,
}));

const SERVER_TIME = Date.parse('2027-01-12T11:00:00+05:30');

let stopRealtime: () => void;
let releaseFunctions: (() => void)[];

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const getQuote = (token: string) => useQuoteStore.getState().quotes[token];
const buildSnapshot = (token: string) => [token, 102, 100, 103, 99, 101, 5000, null, 1799731800];

async function watchTokens(tokens: string[]): Promise<() => void> {
  let isReleased = false;
  const releaseTokens = subscribeToQuotes(tokens);
  function release() {
    if (!isReleased) releaseTokens();
    isReleased = true;
  }
  releaseFunctions.push(release);
  await advanceTime(50);
  return release;
}

function sendHeartbeat(stateCodes = 'oooo', serverTime = SERVER_TIME): jest.Mock {
  const acknowledge = jest.fn();
  getLatestSocket().receive('h', serverTime, stateCodes, acknowledge);
  return acknowledge;
}

/** Answers the latest socket as the server does, with a snapshot of token 7. */
function acceptConnection(): void {
  getLatestSocket().open();
  getLatestSocket().receive('connect');
  getLatestSocket().receive('snapshot', { EQ: [buildSnapshot('7')] });
  sendHeartbeat();
}

function setNetwork(isConnected: boolean): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => listener?.({ isConnected } as NetInfoState));
}

function setAppState(state: AppStateStatus): void {
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));
}

function tryOrderAction(): jest.Mock {
  const action = jest.fn();
  const { result } = renderHook(useOrderActionGuard);
  result.current(action);
  return action;
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets.length = 0;
  releaseFunctions = [];
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  stopRealtime = startRealtime('http://127.0.0.1');
  await watchTokens(['7']);
  startSession(SESSION);
  unlockSession();
  await advanceTime(0);
  render(
    <AppThemeProvider>
      <ConnectionBanner />
      <MarketStatusPill />
    </AppThemeProvider>,
  );
  acceptConnection();
});

afterEach(async () => {
  act(() => endSession('signOut'));
  releaseFunctions.forEach((release) => release());
  await advanceTime(50);
  stopRealtime();
  queryClient.clear();
  await AsyncStorage.clear();
  jest.useRealTimers();
});

describe('freshness', () => {
  test('a heartbeat is acknowledged and makes the market live', () => {
    expect(sendHeartbeat()).toHaveBeenCalledTimes(1);
    expect(screen.getByText('LIVE')).toBeOnTheScreen();
  });

  test('worked case: a quiet contract stays fresh for 60 s and takes orders', async () => {
    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 2000) {
      await advanceTime(2000);
      sendHeartbeat();
    }

    expect(getQuote('7')?.isStale).toBe(false);
    expect(tryOrderAction()).toHaveBeenCalled();
  });

  test('worked case: a phone clock 10 minutes fast changes neither the time nor freshness', async () => {
    jest.setSystemTime(SERVER_TIME + 600_000);
    await advanceTime(1000);

    expect(formatShortTime(getServerTime())).toBe('11:00');
    expect(getQuote('7')?.isStale).toBe(false);
  });

  test('5 s of silence greys the quotes and shows the offline banner', async () => {
    await advanceTime(4999);
    expect(getQuote('7')?.isStale).toBe(false);

    await advanceTime(1);

    expect(getQuote('7')?.isStale).toBe(true);
    expect(screen.getByText('You are offline. Prices as of 11:00:00')).toBeOnTheScreen();
  });

  test('offline, an order action is blocked with a toast', () => {
    setNetwork(false);

    expect(tryOrderAction()).not.toHaveBeenCalled();
    expect(useToastStore.getState().toast?.message).toMatch(/You are offline/);
  });

  test('a stalled socket that resumes is live again without a new handshake', async () => {
    await advanceTime(8000);

    sendHeartbeat();

    expect([getQuote('7')?.isStale, sockets.length]).toEqual([false, 1]);
  });

  test('a feed outage greys only its segment, and leaves order actions on', () => {
    sendHeartbeat('oood');
    expect(getQuote('7')?.isStale).toBe(false);

    sendHeartbeat('dooo');

    expect(getQuote('7')?.isStale).toBe(true);
    expect(screen.getByText(/^Equity prices are not updating/)).toBeOnTheScreen();
    expect(tryOrderAction()).toHaveBeenCalled();
  });

  test('a closed market keeps its quotes fresh', () => {
    sendHeartbeat('ccco');

    expect(getQuote('7')?.isStale).toBe(false);
    expect(screen.getByText('MARKET CLOSED')).toBeOnTheScreen();
  });

  test('heartbeats do not confirm a quote that is no longer subscribed', async () => {
    releaseFunctions.forEach((release) => release());

    await advanceTime(4000);
    sendHeartbeat();

    expect(getQuote('7')?.isStale).toBe(true);
  });
});

describe('reconnection', () => {
  test('a dropped socket reconnects within 2 s, with its subscriptions', async () => {
    getLatestSocket().receive('disconnect');

    await advanceTime(2000);

    expect(sockets).toHaveLength(2);
    expect(getLatestSocket().open()).toMatchObject({ sessionToken: SESSION.token, tokens: ['7'] });
  });

  test('tokens requested during the handshake go with it, and cost no round trip', async () => {
    setAppState('background');
    setAppState('active');

    await watchTokens(['8']);

    expect(getLatestSocket().open()).toMatchObject({ tokens: ['7', '8'] });
  });

  test('a silent socket is replaced', async () => {
    await advanceTime(14_000);

    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('a malformed batch changes no price and replaces the socket', async () => {
    getLatestSocket().receive('q', 'HDKUHD');
    await advanceTime(2000);

    expect([getQuote('7')?.ltp, sockets.length]).toEqual([1_020_000, 2]);
  });

  test('a returning network reconnects at once, and orders are refetched', () => {
    queryClient.setQueryData(['orders'], []);
    setNetwork(false);

    setNetwork(true);
    acceptConnection();

    expect(sockets).toHaveLength(2);
    expect(queryClient.getQueryState(['orders'])?.isInvalidated).toBe(true);
  });

  test('nothing streams in the background', async () => {
    setAppState('background');
    await advanceTime(60_000);
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);

    setAppState('active');

    expect(sockets).toHaveLength(2);
  });

  test.each([
    ['SESSION_ENDED', 'signedOut'],
    ['ACCOUNT_BLOCKED', 'blocked'],
    ['STREAM_UNAVAILABLE', 'active'],
  ])('a refusal with %s leaves the session %s', (code, status) => {
    getLatestSocket().receive('connect_error', { data: { code } });

    expect(useSessionStore.getState().status).toBe(status);
  });
});

describe('behind the PIN', () => {
  function startLockedSession({ isSaved }: { isSaved: boolean }): void {
    const savedSession = { ...SESSION, pinHash: '', wrongPinCount: 0, hasAcceptedRisk: true };
    act(() => {
      endSession('signOut');
      sockets.length = 0;
      if (isSaved) useSignInStore.setState({ savedSession });
      startSession(SESSION);
    });
  }

  test('a session whose PIN the server has not accepted opens no socket', () => {
    startLockedSession({ isSaved: false });

    expect(sockets).toHaveLength(0);
  });

  test('a saved session connects, and is live as soon as it is unlocked', () => {
    startLockedSession({ isSaved: true });
    acceptConnection();

    act(unlockSession);

    expect(sockets).toHaveLength(1);
    expect(screen.getByText('LIVE')).toBeOnTheScreen();
  });

  test('unlocking refetches the reads whose events had no listener', () => {
    startLockedSession({ isSaved: true });
    acceptConnection();
    queryClient.setQueryData(['orders'], []);

    act(unlockSession);

    expect(queryClient.getQueryState(['orders'])?.isInvalidated).toBe(true);
  });
});

describe('data saver', () => {
  const setDataSaver = (dataSaver: boolean) =>
    act(() => settingsStore.updateData((settings) => ({ ...settings, dataSaver })));

  /** Each frame raises token 7 by 5 paise, from Rs 102. */
  function sendFrames(frameCount: number): void {
    for (let index = 0; index < frameCount; index += 1) getLatestSocket().receive('q', 'HDKU');
  }

  beforeEach(() => setDataSaver(true));

  test('a burst shows its first frame at once, and defers the others', async () => {
    sendFrames(3);
    await advanceTime(800);

    expect(getQuote('7')?.ltp).toBe(1_020_500);
  });

  test('after the second, the price includes every delta of the burst', async () => {
    sendFrames(3);
    await advanceTime(1000);

    expect(getQuote('7')?.ltp).toBe(1_021_500);
  });

  test('batches a second apart show at once, also right after a snapshot and with jitter', async () => {
    getLatestSocket().receive('snapshot', { EQ: [buildSnapshot('7')] });
    const prices = [];
    for (const gapMs of [100, 1040, 960]) {
      await advanceTime(gapMs);
      sendFrames(1);
      prices.push(getQuote('7')?.ltp);
    }

    expect(prices).toEqual([1_020_500, 1_021_000, 1_021_500]);
  });

  test('one token does not delay the first quote of another', async () => {
    await watchTokens(['8']);
    sendFrames(2);

    getLatestSocket().receive('snapshot', { EQ: [buildSnapshot('8')] });

    expect(getQuote('8')?.ltp).toBe(1_020_000);
  });

  test('turning it off never brings back an older price', async () => {
    sendFrames(2);
    await setDataSaver(false);
    sendFrames(1);

    await advanceTime(1000);

    expect(getQuote('7')?.ltp).toBe(1_021_500);
  });

  test('a deferred quote does not outlive sign-out', async () => {
    sendFrames(2);
    act(() => endSession('signOut'));

    await advanceTime(1000);

    expect(getQuote('7')).toBeUndefined();
  });
});

describe('subscriptions', () => {
  test('a token is unsubscribed only when its last user leaves', async () => {
    const [releaseFirst, releaseSecond] = [await watchTokens(['8']), await watchTokens(['8'])];
    releaseFirst();
    await advanceTime(50);
    expect(getLatestSocket().sentEvents).toEqual([['subscribe', { tokens: ['8'] }]]);

    releaseSecond();
    await advanceTime(50);

    expect(getLatestSocket().sentEvents[1]).toEqual(['unsubscribe', { tokens: ['8'] }]);
  });

  test('past 100 tokens, the newest are streamed', async () => {
    const tokens = Array.from({ length: 100 }, (_, index) => String(1000 + index));

    await watchTokens(tokens);

    expect(useSubscriptionStore.getState().tokens).toEqual(tokens);
  });

  test('depth and data saver are requested from the server', async () => {
    releaseFunctions.push(subscribeToDepth('7'));
    await advanceTime(50);
    await act(() => settingsStore.updateData((settings) => ({ ...settings, dataSaver: true })));

    expect(getLatestSocket().sentEvents).toEqual([
      ['depth', { depthToken: '7' }],
      ['data_saver', { dataSaver: true }],
    ]);
  });

  test('the quote cache is bounded', async () => {
    for (let page = 1; page <= 6; page += 1) {
      const tokens = Array.from({ length: 99 }, (_, index) => String(page * 1000 + index));
      const release = await watchTokens(tokens);
      getLatestSocket().receive('snapshot', { EQ: tokens.map(buildSnapshot) });
      sendHeartbeat();
      release();
    }

    expect(Object.keys(useQuoteStore.getState().quotes)).toHaveLength(MAX_CACHED_QUOTE_COUNT);
    expect(getQuote('7')).toBeDefined();
  });
});

describe('storage', () => {
  test('a cold start shows the last prices as stale', async () => {
    setAppState('background');
    stopRealtime();

    act(() => void (stopRealtime = startRealtime('http://127.0.0.1')));
    await advanceTime(0);

    expect(getQuote('7')).toMatchObject({ ltp: 1_020_000, isStale: true });
  });

  test('sign-out erases the saved prices', async () => {
    act(() => endSession('signOut'));
    await advanceTime(0);

    expect(useQuoteStore.getState().quotes).toEqual({});
    expect(await AsyncStorage.getItem(`sauda/${SESSION.clientId}/quotes`)).toBeNull();
  });

  test('socket traffic counts towards the data used today', async () => {
    getLatestSocket().io.engine.emit('packet', { data: 'x'.repeat(97) });

    const { result } = renderHook(useDataUsedToday);
    await advanceTime(0);

    expect(result.current).toBe(100);
  });
});

test('counts device sleep in the server time before the next heartbeat', async () => {
  act(acceptConnection);
  setAppState('background');

  jest.setSystemTime(Date.now() + HOUR_MS);
  setAppState('active');

  expect(formatShortTime(getServerTime())).toBe('12:00');
});

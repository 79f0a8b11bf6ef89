import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_SNAPSHOT_LENGTH } from '@/services/query/cacheSnapshot';
import { queryClient, TRANSIENT_QUERY_OPTIONS } from '@/services/query/queryClient';

import { SAVE_DELAY_MS, startQueryPersistence } from './queryPersistence';
import { endSession, startSession } from './session';

const STORAGE_KEY = 'sauda/AB1234/queries';

let stopPersistence: () => void;

const waitForSave = () => jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

async function restartApp(appVersion = '1.0.0') {
  stopPersistence();
  queryClient.clear();
  stopPersistence = startQueryPersistence(appVersion);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  stopPersistence = startQueryPersistence('1.0.0');
  startSession({ clientId: 'AB1234', token: 't', expiresAt: '2027-01-11T19:00Z', hasPin: true });
});

afterEach(() => {
  endSession('signOut');
  stopPersistence();
  jest.useRealTimers();
});

it('restores a reply and its timestamp after a restart', async () => {
  queryClient.setQueryData(['funds'], { available: '10.00' }, { updatedAt: 1234 });
  await waitForSave();

  await restartApp();

  expect(queryClient.getQueryState(['funds'])).toMatchObject({
    data: { available: '10.00' },
    dataUpdatedAt: 1234,
    isInvalidated: true,
  });
});

it('keeps a reply whose refetch failed', async () => {
  queryClient.setQueryData(['funds'], 'cached');
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient.prefetchQuery({ queryKey: ['funds'], queryFn, staleTime: 0 });
  await waitForSave();

  await restartApp();

  expect(queryClient.getQueryData(['funds'])).toBe('cached');
});

it('does not save a transient query', async () => {
  queryClient.setQueryData(['funds'], 'cached');
  const queryFn = () => 'result';
  await queryClient.prefetchQuery({ queryKey: ['search'], queryFn, ...TRANSIENT_QUERY_OPTIONS });
  await waitForSave();

  await restartApp();

  expect(queryClient.getQueryData(['search'])).toBeUndefined();
});

it('ignores the snapshot of another app version', async () => {
  queryClient.setQueryData(['funds'], 'cached');
  await waitForSave();

  await restartApp('1.1.0');

  expect(queryClient.getQueryData(['funds'])).toBeUndefined();
});

it('drops the oldest replies past the size limit', async () => {
  for (let index = 1; index <= 10; index += 1) {
    queryClient.setQueryData(['page', index], 'x'.repeat(100_000), { updatedAt: index });
  }
  await waitForSave();

  await restartApp();

  expect((await AsyncStorage.getItem(STORAGE_KEY))?.length).toBeLessThan(MAX_SNAPSHOT_LENGTH);
  expect(queryClient.getQueryData(['page', 10])).toBeDefined();
  expect(queryClient.getQueryData(['page', 1])).toBeUndefined();
});

it('erases the cache from memory and storage on sign-out, with a save pending', async () => {
  queryClient.setQueryData(['funds'], 'saved');
  await waitForSave();
  queryClient.setQueryData(['funds'], 'not yet saved');

  endSession('signOut');
  await waitForSave();

  expect(queryClient.getQueryData(['funds'])).toBeUndefined();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { onStorageWriteFailure } from '@/services/storage/records';

import { createClientStore } from './createClientStore';
import { endSession, startSession } from './session';

const STORAGE_KEY = 'sauda/AB1234/symbols';

const { useStore, updateData } = createClientStore({
  name: 'symbols',
  version: 2,
  schema: z.array(z.string()),
  initialData: [],
});

function startClientSession(clientId: string) {
  startSession({ clientId, token: clientId, expiresAt: '2027-01-11T19:00:00Z', hasPin: true });
}

async function loadSymbols(clientId: string) {
  endSession('signOut');
  startClientSession(clientId);
  await waitFor(() => expect(useStore.getState().isLoaded).toBe(true));
  return useStore.getState().data;
}

beforeEach(async () => {
  endSession('signOut');
  await AsyncStorage.clear();
});

it('keeps data across sign-out', async () => {
  await loadSymbols('AB1234');
  await updateData(() => ['INFY']);

  expect(await loadSymbols('AB1234')).toEqual(['INFY']);
});

it("shows a second client nothing of the first one's data", async () => {
  await loadSymbols('AB1234');
  await updateData(() => ['INFY']);

  expect(await loadSymbols('CD5678')).toEqual([]);
});

it('applies a change made during loading to the stored data', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"version":2,"data":["INFY"]}');
  startClientSession('AB1234');

  await updateData((symbols) => [...symbols, 'TCS']);

  expect(useStore.getState().data).toEqual(['INFY', 'TCS']);
});

it.each([
  ['truncated', '{"version":2,"data":["IN'],
  ['of the wrong shape', '{"version":2,"data":[7]}'],
  ['outdated', '{"version":1,"data":["INFY"]}'],
  ['not an object', 'null'],
])('starts from the initial data when the record is %s', async (_, text) => {
  await AsyncStorage.setItem(STORAGE_KEY, text);

  expect(await loadSymbols('AB1234')).toEqual([]);
});

it('reports a failed write and keeps the change in memory', async () => {
  await loadSymbols('AB1234');
  const listener = jest.fn();
  const removeListener = onStorageWriteFailure(listener);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  const isSaved = await updateData(() => ['INFY']);
  removeListener();

  expect(isSaved).toBe(false);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(useStore.getState().data).toEqual(['INFY']);
});

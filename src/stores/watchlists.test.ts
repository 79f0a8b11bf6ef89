import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { SESSION } from '../../test/accountData';
import { INFY, RELIANCE } from '../../test/instruments';
import { endSession, startSession } from './session';
import { deleteWatchlist, removeFromWatchlist, useWatchlistStore } from './watchlists';

const VERSION_1_DATA = {
  watchlists: [
    { id: '2', name: 'Core', instruments: [INFY, RELIANCE] },
    { id: '4', name: 'IT', instruments: [INFY] },
  ],
  activeId: '4',
};

const getData = () => useWatchlistStore.getState().data;

async function restartSession() {
  endSession('signOut');
  startSession(SESSION);
  await waitFor(() => expect(useWatchlistStore.getState().isLoaded).toBe(true));
}

beforeEach(async () => {
  const record = JSON.stringify({ version: 1, data: VERSION_1_DATA });
  await AsyncStorage.setItem(`sauda/${SESSION.clientId}/watchlists`, record);
  await restartSession();
});

afterAll(() => endSession('signOut'));

it('migrates a version 1 record whole', () => {
  expect(getData()).toEqual({
    watchlists: [
      { id: '2', name: 'Core', position: 0, tokens: [INFY.token, RELIANCE.token] },
      { id: '4', name: 'IT', position: 1, tokens: [INFY.token] },
    ],
    instrumentsByToken: { [INFY.token]: INFY, [RELIANCE.token]: RELIANCE },
    activeId: '4',
  });
});

it('reads back a migrated record after a change', async () => {
  await removeFromWatchlist('2', INFY.token);
  const expected = getData();

  await restartSession();

  expect(getData()).toEqual(expected);
});

it('keeps a summary only while a list holds its token', async () => {
  await deleteWatchlist('2');

  expect(getData().instrumentsByToken).toEqual({ [INFY.token]: INFY });
});

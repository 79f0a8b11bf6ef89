import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeCandlePage } from '@/charting/candleHistory';

import { SESSION } from '../../test/accountData';
import { createCandlePage } from '../../test/charting/replies';
import {
  MAX_SAVED_CANDLE_COUNT,
  MAX_SAVED_SERIES_COUNT,
  readSavedCandles,
  saveCandles,
} from './savedCandles';
import { endSession, startSession } from './session';

function createHistory(candleCount: number) {
  const closes = Array.from({ length: candleCount }, (_, index) => 100 + index);
  return decodeCandlePage(createCandlePage(0, closes));
}

beforeEach(() => startSession(SESSION));

afterEach(async () => {
  endSession('signOut');
  await AsyncStorage.clear();
});

it('keeps only the latest candles of a long history, and marks that older ones exist', async () => {
  const history = createHistory(MAX_SAVED_CANDLE_COUNT + 1);

  await saveCandles('1-5m', history);

  const expected = { ...history, candles: history.candles.slice(1), hasOlder: true };
  expect((await readSavedCandles('1-5m'))?.history).toEqual(expected);
});

it('evicts the least recently saved series at the limit', async () => {
  const seriesIds = Array.from({ length: MAX_SAVED_SERIES_COUNT }, (_, index) => `${index}-5m`);

  for (const id of [...seriesIds, '0-5m', 'new-5m']) await saveCandles(id, createHistory(1));

  expect(await readSavedCandles('1-5m')).toBeNull();
  expect(await readSavedCandles('0-5m')).not.toBeNull();
});

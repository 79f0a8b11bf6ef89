import { act, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { queryClient } from '@/services/query/queryClient';

import { NO_REPLY, type StubRequest } from '../../test/apiStub';
import { createCandlePage } from '../../test/charting/replies';
import {
  goLive,
  goOffline,
  publishClientEvent,
  publishQuote,
  SERVER_TIME,
} from '../../test/market';
import { renderScreen } from '../../test/render';
import { useCandles } from './useCandles';

const SPAN_MS = 5 * MINUTE_MS;
const FIRST_TIME = SERVER_TIME - 2 * SPAN_MS;

/** The server holds three candles, the last of them current. `laterReply` answers the next request. */
async function renderCandles(
  laterReply: object = createCandlePage(SERVER_TIME - SPAN_MS, [101, 102]),
) {
  const onRender = jest.fn<void, [ReturnType<typeof useCandles>]>();
  function Probe() {
    onRender(useCandles('1', '5m'));
    return null;
  }
  const { api } = await renderScreen(<Probe />, {
    'GET /candles': ({ query }: StubRequest) =>
      query.since || query.before
        ? laterReply
        : createCandlePage(FIRST_TIME, [100, 101, 102], true),
  });
  const getResult = () => onRender.mock.lastCall![0];
  const listCloses = () => getResult().candles.map(({ close }) => close);
  await waitFor(() => expect(listCloses()).toEqual([100, 101, 102]));
  return { api, getResult, listCloses };
}

it('moves the last candle with each quote', async () => {
  const { getResult } = await renderCandles();
  goLive();

  publishQuote('1', 105, 100, { volume: 1000 });
  publishQuote('1', 103, 100, { volume: 1025 });

  expect(getResult().candles.slice(2)).toMatchObject([
    { open: 102, high: 105, close: 103, volume: 35 },
  ]);
});

it('makes no candle from a quote while the market is closed', async () => {
  const { listCloses } = await renderCandles();
  goLive({ EQ: 'closed' });

  publishQuote('1', 105, 100, { tradedAt: SERVER_TIME + SPAN_MS });

  expect(listCloses()).toEqual([100, 101, 102]);
});

it("replaces a finished candle by the server's when the next one starts", async () => {
  const { listCloses } = await renderCandles(
    createCandlePage(SERVER_TIME - SPAN_MS, [101, 104, 105]),
  );
  goLive();

  publishQuote('1', 106, 100, { tradedAt: SERVER_TIME + SPAN_MS });

  await waitFor(() => expect(listCloses()).toEqual([100, 101, 104, 106]));
});

it('fetches only the missed candles after a reconnection', async () => {
  const { api, listCloses } = await renderCandles(
    createCandlePage(SERVER_TIME - SPAN_MS, [101, 102, 103, 104]),
  );
  goOffline();

  publishClientEvent('reconnect');

  await waitFor(() => expect(listCloses()).toEqual([100, 101, 102, 103, 104]));
  expect(api.getRequests('GET /candles').map(({ query }) => query.since)).toEqual([
    undefined,
    new Date(SERVER_TIME - SPAN_MS).toISOString(),
  ]);
});

it('falls back to the saved candles when memory is empty and the request fails', async () => {
  const { api, getResult, listCloses } = await renderCandles();
  api.replies['GET /candles'] = NO_REPLY;

  await act(() => queryClient.resetQueries({ queryKey: ['candles'] }));

  await waitFor(() => expect(getResult().query.isError).toBe(true));
  expect(listCloses()).toEqual([100, 101, 102]);
});

it('keeps the live candle when an older page is prepended', async () => {
  const { getResult, listCloses } = await renderCandles(
    createCandlePage(FIRST_TIME - 2 * SPAN_MS, [98, 99]),
  );
  goLive();
  publishQuote('1', 110);
  publishQuote('1', 103);

  act(() => getResult().olderCandles.mutate());

  await waitFor(() => expect(listCloses()).toEqual([98, 99, 100, 101, 103]));
  expect(getResult().candles[4]?.high).toBe(110);
});

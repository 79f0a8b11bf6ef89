import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Candle, CandleInterval } from '@/charting/candle';
import { applyQuote, reconcileCandles, type CandleHistory } from '@/charting/candleHistory';
import type { LiveQuote } from '@/domain/quote';
import { useSettings } from '@/stores/settings';

import { useCandleHistory, useOlderCandles } from './queries/candles';
import { useReconnect } from './useClientEvent';
import { useMarketState } from './useMarketState';
import { useQuote } from './useQuote';

interface LiveState {
  seriesKey: string;
  history: CandleHistory | undefined;
  quote: LiveQuote | undefined;
  candles: Candle[];
  /** The start of the latest candle that a quote has changed. */
  liveTime?: number;
}

/** Derives the candles after a change of series, history or quote. */
function advanceState(state: LiveState, inputs: Omit<LiveState, 'candles'>): LiveState {
  const { seriesKey, history, quote } = inputs;
  if (!history) return { ...inputs, candles: [] };
  const previous = seriesKey === state.seriesKey ? state : undefined;
  const candles =
    history === previous?.history
      ? previous.candles
      : reconcileCandles(history.candles, previous?.quote ? previous.candles.slice(-2) : []);
  if (!quote) return { ...inputs, candles };
  const addedVolume = Math.max(0, quote.volume - (previous?.quote ?? quote).volume);
  const liveCandles = applyQuote(candles, history, quote, addedVolume);
  return { ...inputs, candles: liveCandles, liveTime: liveCandles[liveCandles.length - 1]?.time };
}

/** Returns the candles of `token`, oldest first. The last one follows the quote. */
export function useCandles(token: string, interval: CandleInterval) {
  const { dataSaver } = useSettings();
  const series = { token, interval, dataSaver };
  const isFocused = useIsFocused();
  const query = useCandleHistory(series, isFocused);
  const olderCandles = useOlderCandles(series);
  const latestQuote = useQuote(token);
  const isMarketOpen = useMarketState(latestQuote) === 'open';

  // A quote without an open repeats an earlier day's price, and is not a trade.
  const isTrading = isFocused && isMarketOpen && latestQuote?.open && !latestQuote.isStale;
  const inputs = {
    seriesKey: JSON.stringify(series),
    history: query.data,
    quote: isTrading ? latestQuote : undefined,
  };
  const [state, setState] = useState(() =>
    advanceState({ ...inputs, seriesKey: '', candles: [] }, inputs),
  );
  const { seriesKey, history, quote } = inputs;
  if (seriesKey !== state.seriesKey || history !== state.history || quote !== state.quote) {
    setState(advanceState(state, inputs));
  }

  // Quotes skip trades, so the server's version replaces each candle once the next one starts.
  const { refetch } = query;
  const isAheadOfHistory = (state.liveTime ?? 0) > (history?.candles.slice(-1)[0]?.time ?? 0);
  const unconfirmedTime = isAheadOfHistory ? state.liveTime : undefined;
  useEffect(() => {
    if (unconfirmedTime !== undefined) void refetch();
  }, [unconfirmedTime, refetch]);
  useReconnect(() => {
    if (isFocused) void refetch();
  });

  return { query, candles: state.candles, olderCandles };
}

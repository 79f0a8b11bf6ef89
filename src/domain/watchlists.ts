import { getInstrumentTitle } from './instrument';
import type { InstrumentSummary } from './instrumentSummary';
import { getChangePercent } from './numberFormat';
import type { Quote } from './quote';

export const MAX_WATCHLIST_COUNT = 5;
export const MAX_INSTRUMENT_COUNT = 50;
export const MAX_NAME_LENGTH = 20;

export interface Watchlist {
  id: string;
  name: string;
  /** Lists are shown in ascending order of position. */
  position: number;
  tokens: string[];
}

export type SortOrder = 'name' | 'gain' | 'loss' | 'price' | 'exchange';

/** A refused change. Its message is written for the client. */
export class WatchlistError extends Error {}

export function insertToken(
  watchlist: Watchlist,
  token: string,
  index = watchlist.tokens.length,
): Watchlist {
  const { tokens, name } = watchlist;
  if (tokens.includes(token)) return watchlist;
  if (tokens.length >= MAX_INSTRUMENT_COUNT) {
    throw new WatchlistError(
      `${name} is full at ${MAX_INSTRUMENT_COUNT} instruments. Remove one or use another list.`,
    );
  }
  return { ...watchlist, tokens: [...tokens.slice(0, index), token, ...tokens.slice(index)] };
}

export function removeToken(watchlist: Watchlist, token: string): Watchlist {
  return { ...watchlist, tokens: watchlist.tokens.filter((other) => other !== token) };
}

/** Orders the rows as `tokens`. A row that `tokens` omits is kept, at the end. */
export function reorderTokens(watchlist: Watchlist, tokens: string[]): Watchlist {
  const getIndex = (token: string) =>
    tokens.includes(token) ? tokens.indexOf(token) : tokens.length;
  return { ...watchlist, tokens: [...watchlist.tokens].sort((a, b) => getIndex(a) - getIndex(b)) };
}

/** Returns the tokens in `order`. Rows without the needed quote go last. */
export function sortTokens(
  instruments: InstrumentSummary[],
  order: SortOrder,
  quotes: Record<string, Pick<Quote, 'ltp' | 'close'> | undefined>,
): string[] {
  function getSortKey(instrument: InstrumentSummary): string | number {
    const quote = quotes[instrument.token];
    const change = quote ? getChangePercent(quote.ltp, quote.close) : null;
    return {
      name: getInstrumentTitle(instrument),
      exchange: instrument.exchange,
      price: quote ? -quote.ltp : Infinity,
      gain: change === null ? Infinity : -change,
      loss: change ?? Infinity,
    }[order];
  }
  return instruments
    .map((instrument) => ({ token: instrument.token, key: getSortKey(instrument) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ token }) => token);
}

/** Returns what is wrong with `name` among `otherWatchlists`, if anything. */
export function checkWatchlistName(name: string, otherWatchlists: Watchlist[]): string | undefined {
  const key = name.trim().toLowerCase();
  if (!key) return 'Give the list a name.';
  if (otherWatchlists.some((watchlist) => watchlist.name.toLowerCase() === key)) {
    return 'You already have a list with this name.';
  }
  return undefined;
}

export const WATCHLIST_LIMIT_MESSAGE = `You can keep up to ${MAX_WATCHLIST_COUNT} lists. Delete one to add another.`;

export function buildWatchlist(name: string, watchlists: Watchlist[]): Watchlist {
  if (watchlists.length >= MAX_WATCHLIST_COUNT) throw new WatchlistError(WATCHLIST_LIMIT_MESSAGE);
  const id = String(Math.max(0, ...watchlists.map((watchlist) => Number(watchlist.id))) + 1);
  const position = Math.max(-1, ...watchlists.map((watchlist) => watchlist.position)) + 1;
  return { id, name: name.trim(), position, tokens: [] };
}

import Fuse from 'fuse.js';
import { z } from 'zod';

import type { Segment } from './instrument';
import { type InstrumentSummary, instrumentSummarySchema } from './instrumentSummary';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 60;

const MAX_RESULT_COUNT = 30;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_CANDIDATE_COUNT = 120;
const FUSE_OPTIONS = { keys: ['symbolKey', 'nameKey'], threshold: 0.3, distance: 10 };

export const instrumentMasterSchema = z.object({
  groups: z.array(
    instrumentSummarySchema
      .omit({ token: true, symbol: true, name: true, strike: true, optType: true })
      // One check for all rows: a schema for each would take a slow phone most of a second.
      .extend({ rows: z.custom<string[][]>(Array.isArray) }),
  ),
  symbolsWithFutures: z.array(z.string()),
});

export type InstrumentMaster = z.infer<typeof instrumentMasterSchema>;

interface IndexEntry {
  instrument: InstrumentSummary;
  symbolKey: string;
  nameKey: string;
  isLiquid: boolean;
}

export type SearchIndex = IndexEntry[];

function toSearchKey(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function buildSearchIndex(master: InstrumentMaster): SearchIndex {
  const liquidSymbols = new Set(master.symbolsWithFutures);
  return master.groups.flatMap(({ rows, ...attributes }) =>
    rows.map(([token = '', symbol = '', name = '']) => ({
      instrument: { ...attributes, token, symbol, name, strike: null, optType: null },
      symbolKey: toSearchKey(symbol),
      nameKey: toSearchKey(name),
      isLiquid: liquidSymbols.has(symbol),
    })),
  );
}

function getMatchRank({ symbolKey, nameKey }: IndexEntry, key: string): number {
  if (symbolKey === key || nameKey === key) return 0;
  if (symbolKey.startsWith(key)) return 1;
  return nameKey.startsWith(key) ? 2 : 3;
}

/** Breaks ties as the server does, so that its reply rarely moves a row under the thumb. */
function compareEntries(first: IndexEntry, second: IndexEntry): number {
  const [a, b] = [first.instrument, second.instrument];
  return (
    compareText(a.expiry ?? '', b.expiry ?? '') ||
    Number(second.isLiquid) - Number(first.isLiquid) ||
    a.symbol.length - b.symbol.length ||
    compareText(a.symbol, b.symbol) ||
    Number(b.exchange === 'NSE') - Number(a.exchange === 'NSE')
  );
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function findLiteralMatches(entries: IndexEntry[], text: string, key: string): IndexEntry[] {
  const words = text.split(' ').map(toSearchKey).filter(Boolean);
  // Two letters occur inside most names, so such a short key must start the symbol or name.
  const isMatch =
    key.length <= MIN_QUERY_LENGTH
      ? (entry: IndexEntry) => entry.symbolKey.startsWith(key) || entry.nameKey.startsWith(key)
      : (entry: IndexEntry) =>
          entry.symbolKey.includes(key) || words.every((word) => entry.nameKey.includes(word));
  return entries
    .filter(isMatch)
    .map((entry) => ({ entry, rank: getMatchRank(entry, key) }))
    .sort((a, b) => a.rank - b.rank || compareEntries(a.entry, b.entry))
    .map(({ entry }) => entry);
}

/** Fuse is too slow for every row, so it sees those that share the key's start or its tail. */
function findFuzzyMatches(entries: IndexEntry[], key: string): IndexEntry[] {
  const [start, tail] = [key.slice(0, 2), key.slice(2, 6)];
  const candidates = entries
    .filter(
      ({ symbolKey, nameKey }) =>
        symbolKey.startsWith(start) ||
        nameKey.startsWith(start) ||
        (symbolKey[0] === key[0] && symbolKey.includes(tail)),
    )
    .sort((a, b) => Number(b.isLiquid) - Number(a.isLiquid))
    .slice(0, MAX_FUZZY_CANDIDATE_COUNT);
  return new Fuse(candidates, FUSE_OPTIONS).search(key).map(({ item }) => item);
}

/** Searches the cached master. It holds no F&O contracts or options: the server finds those. */
export function searchIndex(
  index: SearchIndex,
  text: string,
  segment?: Segment,
): InstrumentSummary[] {
  const key = toSearchKey(text);
  if (key.length < MIN_QUERY_LENGTH || text.length > MAX_QUERY_LENGTH) return [];
  const entries = segment ? index.filter((entry) => entry.instrument.segment === segment) : index;
  const literalMatches = findLiteralMatches(entries, text, key);
  const needsFuzzySearch = literalMatches.length === 0 && key.length >= MIN_FUZZY_LENGTH;
  return (needsFuzzySearch ? findFuzzyMatches(entries, key) : literalMatches)
    .slice(0, MAX_RESULT_COUNT)
    .map((entry) => entry.instrument);
}

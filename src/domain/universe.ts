import { type Exchange, type Segment, SEGMENT_LABELS } from './instrument';
import { formatShortDate, formatTime, getIstDate } from './time';

export type ContractType = 'futures' | 'options';

/** The instruments that a movers list or a scan covers. */
export interface Universe {
  exchange: Exchange;
  segment: Segment;
  contractType?: ContractType | null;
}

export const DEFAULT_UNIVERSE: Universe = { exchange: 'NSE', segment: 'EQ' };

export const SEGMENTS_BY_EXCHANGE: Record<Exchange, [Segment, ...Segment[]]> = {
  NSE: ['EQ', 'FO', 'CDS'],
  BSE: ['EQ', 'FO'],
  MCX: ['COM'],
};

/** Applies `change`, then replaces any part that the exchange or segment does not offer. */
export function changeUniverse(universe: Universe, change: Partial<Universe>): Universe {
  const { exchange, segment: requestedSegment, contractType } = { ...universe, ...change };
  const segments = SEGMENTS_BY_EXCHANGE[exchange];
  const segment = segments.includes(requestedSegment) ? requestedSegment : segments[0];
  if (segment === 'EQ') return { exchange, segment };
  return { exchange, segment, contractType: contractType ?? 'futures' };
}

/** "NSE Equity", "MCX Commodity futures" */
export function formatUniverse({ exchange, segment, contractType }: Universe): string {
  return [exchange, SEGMENT_LABELS[segment], contractType].filter(Boolean).join(' ');
}

/** "As of 11:42:08" while the list's session is running, or "At the close on 8 Jan" after it. */
export function formatListTime(
  list: { asOf: string; tradingDate: string },
  now: number,
  isClosed: boolean,
): string {
  return list.tradingDate === getIstDate(now) && !isClosed
    ? `As of ${formatTime(list.asOf)}`
    : `At the close on ${formatShortDate(list.tradingDate)}`;
}

import type { InstrumentMaster } from '@/domain/instrumentSearch';
import type { InstrumentSummary } from '@/domain/instrumentSummary';

export function buildInstrument(
  token: number,
  symbol: string,
  fields: Partial<InstrumentSummary> = {},
): InstrumentSummary {
  return {
    token: String(token),
    symbol,
    name: symbol,
    exchange: 'NSE',
    segment: 'EQ',
    instType: 'EQ',
    expiry: null,
    strike: null,
    optType: null,
    lotSize: 1,
    tickSize: '0.05',
    priceMultiplier: '1.00',
    ...fields,
  };
}

/** Shares with tokens from 101, and symbols from SHARE1. */
export function buildShares(count: number): InstrumentSummary[] {
  return Array.from({ length: count }, (_, index) =>
    buildInstrument(101 + index, `SHARE${index + 1}`),
  );
}

export function buildMaster(
  instruments: InstrumentSummary[],
  symbolsWithFutures: string[] = [],
): InstrumentMaster {
  const groups = instruments.map(({ token, symbol, name, ...attributes }) => ({
    ...attributes,
    rows: [[token, symbol, name]],
  }));
  return { groups, symbolsWithFutures };
}

export const RELIANCE = buildInstrument(1, 'RELIANCE', { name: 'Reliance Industries' });
export const INFY = buildInstrument(2, 'INFY', { name: 'Infosys' });
export const NIFTY = buildInstrument(3, 'NIFTY', { name: 'NIFTY 50', instType: 'INDEX' });
export const NIFTY_FUTURE = buildInstrument(4, 'NIFTY', {
  name: 'NIFTY 50',
  segment: 'FO',
  instType: 'FUT',
  expiry: '2027-01-25',
  lotSize: 65,
});

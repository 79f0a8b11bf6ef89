import { type DecimalValue, toFloat } from './decimal';
import { formatMonth, formatShortDate, type IsoDate } from './time';

export type Exchange = 'NSE' | 'BSE' | 'MCX';
export type Segment = 'EQ' | 'FO' | 'CDS' | 'COM';
export type InstrumentType = 'EQ' | 'FUT' | 'OPT' | 'CUR' | 'COM' | 'INDEX';
export type OptionType = 'CE' | 'PE';

/** The fields that name an instrument. Both the full record and its summary have them. */
export interface InstrumentIdentity {
  symbol: string;
  name?: string;
  exchange: Exchange;
  instType: InstrumentType;
  expiry?: IsoDate | null;
  strike?: DecimalValue | null;
  optType?: OptionType | null;
}

export const SEGMENT_LABELS: Record<Segment, string> = {
  EQ: 'Equity',
  FO: 'F&O',
  CDS: 'Currency',
  COM: 'Commodity',
};

export function isDerivative({ instType }: Pick<InstrumentIdentity, 'instType'>): boolean {
  return instType !== 'EQ' && instType !== 'INDEX';
}

/** "RELIANCE", "NIFTY 50", "NIFTY JAN FUT", "NIFTY 25400 CE" */
export function getInstrumentTitle(instrument: InstrumentIdentity): string {
  const { symbol, name, instType, expiry, strike, optType } = instrument;
  if (instType === 'INDEX') return name ?? symbol;
  if (instType === 'OPT') return `${symbol} ${toFloat(strike ?? 0)} ${optType}`;
  if (!isDerivative(instrument)) return symbol;
  return expiry ? `${symbol} ${formatMonth(expiry).toUpperCase()} FUT` : `${symbol} FUT`;
}

/** "NSE", or "NSE · 12 Jan" for a contract. */
export function getInstrumentSubtitle({ exchange, expiry }: InstrumentIdentity): string {
  return expiry ? `${exchange} · ${formatShortDate(expiry)}` : exchange;
}

import { z } from 'zod';

import { getIstDate, type Instant } from './time';

/** What the phone stores of an instrument. Parsing a full record drops its other fields. */
export const instrumentSummarySchema = z.object({
  token: z.string(),
  symbol: z.string(),
  name: z.string(),
  exchange: z.enum(['NSE', 'BSE', 'MCX']),
  segment: z.enum(['EQ', 'FO', 'CDS', 'COM']),
  instType: z.enum(['EQ', 'FUT', 'OPT', 'CUR', 'COM', 'INDEX']),
  expiry: z.string().nullable(),
  strike: z.string().nullable(),
  optType: z.enum(['CE', 'PE']).nullable(),
  lotSize: z.number(),
  tickSize: z.string(),
  priceMultiplier: z.string(),
});

export type InstrumentSummary = z.infer<typeof instrumentSummarySchema>;

/** A contract trades through its expiry day. */
export function isExpired({ expiry }: Pick<InstrumentSummary, 'expiry'>, now: Instant): boolean {
  return expiry !== null && expiry < getIstDate(now);
}

/** The name that goes with the title. An index's title is already its name. */
export function getInstrumentDescription({ instType, name }: InstrumentSummary): string {
  return instType === 'INDEX' ? 'Index' : name;
}

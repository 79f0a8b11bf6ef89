/** Decodes the quote stream, described in docs/realtime.md. The server holds the encoder. */
import { z } from 'zod';

import { SCALE, toScaled } from '@/domain/decimal';
import {
  type Depth,
  type DepthLevel,
  type MarketState,
  type MarketStates,
  type Quote,
  SEGMENTS,
} from '@/domain/quote';

import { MalformedFrameError, VarintReader } from './varint';

const SCALED_PAISA = SCALE / 100;
const MAX_DEPTH_LEVELS = 5;

const LTP_BIT = 1;
const VOLUME_BIT = 2;
const TIME_BIT = 4;
const OI_BIT = 8;
const SUB_PAISA_BIT = 16;
const HIGH_BIT = 32;
const LOW_BIT = 64;
const MAX_MASK = 127;

const STATES_BY_CODE: Record<string, MarketState> = { o: 'open', c: 'closed', d: 'feedDown' };

const price = z.number().transform(toScaled).refine(Number.isSafeInteger);
const dayPrice = price.nullable();
const count = z.number().int().safe();
const snapshotSchema = z
  .tuple([
    z.string(),
    price,
    dayPrice,
    dayPrice,
    dayPrice,
    dayPrice,
    count,
    count.nullable(),
    count,
  ])
  .transform(([token, ltp, open, high, low, close, volume, oi, seconds]) => {
    return { token, ltp, open, high, low, close, volume, oi, tradedAt: seconds * 1000 };
  });
const snapshotsSchema = z.record(z.enum(SEGMENTS), z.array(snapshotSchema));

export function decodeSnapshots(payload: unknown): Quote[] {
  const result = snapshotsSchema.safeParse(payload);
  if (!result.success) throw new MalformedFrameError(`invalid snapshot: ${result.error.message}`);
  return SEGMENTS.flatMap((segment) =>
    (result.data[segment] ?? []).map((snapshot) => ({ ...snapshot, segment })),
  );
}

/** Returns the quotes that a batch of deltas changes. A token without a snapshot is skipped. */
export function decodeDeltas(
  payload: unknown,
  getQuote: (token: string) => Quote | undefined,
): Quote[] {
  const reader = createReader(payload);
  const quotes: Quote[] = [];
  while (!reader.isAtEnd) {
    const previous = getQuote(String(reader.readUnsigned()));
    const change = readChange(reader);
    if (!previous) continue;
    quotes.push({
      ...previous,
      ltp: previous.ltp + change.ltp,
      high: previous.high === null ? null : previous.high + change.high,
      low: previous.low === null ? null : previous.low + change.low,
      volume: previous.volume + change.volume,
      oi: previous.oi === null ? null : previous.oi + change.oi,
      tradedAt: previous.tradedAt + change.seconds * 1000,
    });
  }
  return quotes;
}

export function decodeDepth(payload: unknown): Depth {
  const reader = createReader(payload);
  const token = String(reader.readUnsigned());
  const bidCount = reader.readUnsigned();
  const askCount = reader.readUnsigned();
  if (Math.max(bidCount, askCount) > MAX_DEPTH_LEVELS) {
    throw new MalformedFrameError(`depth has ${bidCount} bids and ${askCount} asks`);
  }
  let levelPrice = 0;
  const levels = Array.from({ length: bidCount + askCount }, (): DepthLevel => {
    levelPrice += reader.readSigned();
    return { price: levelPrice, qty: reader.readSigned(), orders: reader.readSigned() };
  });
  return { token, bids: levels.slice(0, bidCount), asks: levels.slice(bidCount) };
}

export interface Heartbeat {
  serverTime: number;
  marketStates: MarketStates;
}

export function decodeHeartbeat(serverTime: unknown, stateCodes: unknown): Heartbeat {
  if (typeof serverTime !== 'number' || typeof stateCodes !== 'string') {
    throw new MalformedFrameError('a heartbeat needs a numeric time and a string of state codes');
  }
  const entries = SEGMENTS.map((segment, index) => [
    segment,
    STATES_BY_CODE[stateCodes.charAt(index)] ?? 'feedDown',
  ]);
  return { serverTime, marketStates: Object.fromEntries(entries) };
}

function readChange(reader: VarintReader) {
  const mask = reader.readUnsigned();
  if (mask > MAX_MASK) throw new MalformedFrameError(`unknown bits in field mask ${mask}`);
  const readField = (bit: number) => (mask & bit ? reader.readSigned() : 0);
  const priceUnit = mask & SUB_PAISA_BIT ? 1 : SCALED_PAISA;
  return {
    ltp: readField(LTP_BIT) * priceUnit,
    volume: readField(VOLUME_BIT),
    seconds: readField(TIME_BIT),
    oi: readField(OI_BIT),
    high: readField(HIGH_BIT) * priceUnit,
    low: readField(LOW_BIT) * priceUnit,
  };
}

function createReader(payload: unknown): VarintReader {
  if (typeof payload !== 'string') {
    throw new MalformedFrameError(`expected a string payload, got ${typeof payload}`);
  }
  return new VarintReader(payload);
}

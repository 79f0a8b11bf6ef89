import caseFile from '../../../server/tests/cases/quote_codec.json';

import { parseDecimal } from '@/domain/decimal';
import type { Quote } from '@/domain/quote';

import { decodeDeltas, decodeDepth, decodeHeartbeat, decodeSnapshots } from './quoteCodec';
import { MalformedFrameError } from './varint';

const QUOTE_WITH_LTP_102 = ['7', 102, 100, 103.5, 99.25, 101, 5000, null, 1799731800];

function decodeQuote(snapshot: unknown): Quote | undefined {
  return decodeSnapshots({ EQ: [snapshot] })[0];
}

/** Returns the same strings in every run, mostly of the codec's own alphabet. */
function generateTexts(count: number): string[] {
  const characters = 'ABCDHKUZabgz09-__ "é';
  let state = 1;
  const getRandomIndex = (length: number) => (state = (state * 48_271) % 2_147_483_647) % length;
  return Array.from({ length: count }, () =>
    Array.from({ length: getRandomIndex(24) }, () =>
      characters.charAt(getRandomIndex(characters.length)),
    ).join(''),
  );
}

function collectNumbers(decode: () => unknown): number[] {
  const numbers: number[] = [];
  try {
    JSON.stringify(decode(), (_, value: unknown) => {
      if (typeof value === 'number') numbers.push(value);
      return value;
    });
  } catch (error) {
    if (!(error instanceof MalformedFrameError)) throw error;
  }
  return numbers;
}

test('a snapshot becomes a quote with scaled prices', () => {
  expect(decodeQuote(QUOTE_WITH_LTP_102)).toEqual({
    token: '7',
    segment: 'EQ',
    ltp: 1_020_000,
    open: 1_000_000,
    high: 1_035_000,
    low: 992_500,
    close: 1_010_000,
    volume: 5000,
    oi: null,
    tradedAt: 1_799_731_800_000,
  });
});

test.each(caseFile.deltas)('delta: $name', ({ previous, current, delta }) => {
  expect(decodeDeltas(delta, () => decodeQuote(previous))).toEqual([decodeQuote(current)]);
});

test.each(caseFile.depths)('depth: $name', ({ token, bids, asks, encoded }) => {
  const parseLevels = (levels: (string | number)[][]) =>
    levels.map(([price, qty, orders]) => ({ price: parseDecimal(String(price)), qty, orders }));

  expect(decodeDepth(encoded)).toEqual({ token, bids: parseLevels(bids), asks: parseLevels(asks) });
});

test('worked case: a partial frame with volume only leaves the LTP at 102', () => {
  const [quote] = decodeDeltas('HCU', () => decodeQuote(QUOTE_WITH_LTP_102));

  expect(quote).toMatchObject({ ltp: 1_020_000, volume: 5010 });
});

test('a delta without a snapshot is skipped, and the rest of its batch applies', () => {
  const quote = decodeQuote(QUOTE_WITH_LTP_102);

  const quotes = decodeDeltas('IDKUHCU', (token) => (token === '7' ? quote : undefined));

  expect(quotes).toMatchObject([{ token: '7', volume: 5010 }]);
});

test('a heartbeat gives the state of each segment', () => {
  expect(decodeHeartbeat(5, 'ocdo').marketStates).toEqual({
    EQ: 'open',
    FO: 'closed',
    CDS: 'feedDown',
    COM: 'open',
  });
});

test.each([null, 'text', { EQ: [['7', 102]] }, { XX: [QUOTE_WITH_LTP_102] }, { EQ: [null] }])(
  'the snapshot payload %j is refused',
  (payload) => {
    expect(() => decodeSnapshots(payload)).toThrow(MalformedFrameError);
  },
);

test('generated text decodes to integers or is refused', () => {
  const quote = decodeQuote(QUOTE_WITH_LTP_102);

  const numbers = generateTexts(5000).flatMap((text) => [
    ...collectNumbers(() => decodeDeltas(text, () => quote)),
    ...collectNumbers(() => decodeDepth(text)),
  ]);

  expect(numbers.length).toBeGreaterThan(100);
  expect(numbers.filter((value) => !Number.isInteger(value))).toEqual([]);
});

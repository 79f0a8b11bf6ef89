import { createCandles, generateCandles } from '../../../test/charting/candles';
import {
  computeIndicator,
  computeIndicatorFromTicks,
  findMismatches,
} from '../../../test/charting/indicators';
import { INDICATORS, searchIndicators } from './catalogue';
import { defineFastAndSlow, resolveParameters, validateParameters } from './parameters';

const candles = generateCandles(240, 0.01);
const DEGENERATE_SERIES = [
  [],
  candles.slice(0, 1),
  createCandles(new Array(160).fill(100)),
  candles.map((candle) => ({ ...candle, volume: 0, oi: null })),
];

it('has at least 128 indicators, with distinct ids', () => {
  expect(INDICATORS.length).toBeGreaterThanOrEqual(128);
  expect(new Set(INDICATORS.map(({ id }) => id)).size).toBe(INDICATORS.length);
});

describe.each(INDICATORS)('$id', ({ id, parameters }) => {
  it('gives every declared output a value', () => {
    const emptyOutputs = Object.entries(computeIndicator(id, candles)).filter(
      ([, column]) => !column.some(Number.isFinite),
    );

    expect(emptyOutputs.map(([key]) => key)).toEqual([]);
  });

  it('gives the same values from live ticks as from a full recompute', () => {
    const liveColumns = computeIndicatorFromTicks(id, candles);

    const mismatches = Object.entries(computeIndicator(id, candles)).flatMap(([key, expected]) =>
      findMismatches(liveColumns[key]!, expected, 1e-9),
    );
    expect(mismatches).toEqual([]);
  });

  it('accepts empty, one-candle, flat and zero-volume series', () => {
    for (const series of DEGENERATE_SERIES) {
      expect(() => computeIndicatorFromTicks(id, series)).not.toThrow();
    }
  });

  it('has valid defaults', () => {
    expect(validateParameters(parameters, resolveParameters(parameters))).toEqual({});
  });

  it('accepts each parameter at both ends of its range', () => {
    for (const [key, parameter] of Object.entries(parameters)) {
      for (const value of [parameter.minimum, parameter.maximum]) {
        expect(() => computeIndicator(id, candles, { [key]: value })).not.toThrow();
      }
    }
  });
});

describe('searchIndicators', () => {
  it('puts the exact abbreviation first', () => {
    expect(searchIndicators(' rsi')[0]?.id).toBe('rsi');
  });

  it('matches words in any order', () => {
    expect(searchIndicators('range true av').map(({ id }) => id)).toEqual(['atr']);
  });
});

describe('parameters', () => {
  const period = INDICATORS[0]!.parameters.period!;

  it.each([1, 501, 2.5, NaN])('refuses a period of %p', (value) => {
    expect(validateParameters({ period }, { period: value })).toEqual({
      period: 'Enter a whole number from 2 to 500',
    });
  });

  it('refuses a fast period that is not below the slow one', () => {
    expect(validateParameters(defineFastAndSlow(5, 34), { fast: 34, slow: 34 })).toEqual({
      fast: 'Keep this below the slow period',
    });
  });

  it('replaces an invalid stored value by the default and drops unknown keys', () => {
    expect(resolveParameters({ period }, { period: -3, removed: 1 })).toEqual({ period: 20 });
  });
});

import { toFloat, toScaled, type DecimalValue } from '../decimal';
import type { OptionType } from '../instrument';
import { formatDecimal, MISSING_VALUE } from '../numberFormat';
import { DAY_MS, toEpochMs } from '../time';
import { calculateGreeks, calculateImpliedVolatility, type Greeks } from './black76';

// It only discounts the premium: the forward price already carries the market's own rate.
const DISCOUNT_RATE = 0.06;
const YEAR_MS = 365 * DAY_MS;
const GREEK_PLACES: Record<keyof Greeks, number> = { delta: 2, gamma: 4, theta: 2, vega: 2 };

type OptionAnalysis = Greeks & { impliedVolatility: number };

interface ChainSnapshot {
  expiresAt: string;
  spotPrice: string | null;
  forwardPrice: string | null;
}

interface PricedOption {
  optionType: OptionType;
  strike: DecimalValue;
  price: DecimalValue | null;
}

/** `spotPrice` may be newer than `chain`, whose forward price then moves by as much. */
export function analyseOption(
  chain: ChainSnapshot,
  { optionType, strike, price }: PricedOption,
  now: number,
  spotPrice?: DecimalValue,
): OptionAnalysis | null {
  if (price === null || chain.forwardPrice === null || chain.spotPrice === null) return null;
  const spotChange = toFloat(spotPrice ?? chain.spotPrice) - toFloat(chain.spotPrice);
  const inputs = {
    optionType,
    forward: toFloat(chain.forwardPrice) + spotChange,
    strike: toFloat(strike),
    yearsToExpiry: (toEpochMs(chain.expiresAt) - now) / YEAR_MS,
    rate: DISCOUNT_RATE,
  };
  const impliedVolatility = calculateImpliedVolatility(inputs, toFloat(price));
  if (impliedVolatility === null) return null;
  return { impliedVolatility, ...calculateGreeks(inputs, impliedVolatility) };
}

/** "12.8%" */
export function formatVolatility(volatility: number | undefined): string {
  return volatility === undefined
    ? MISSING_VALUE
    : `${formatDecimal(toScaled(volatility * 100), 1)}%`;
}

export function formatGreek(analysis: OptionAnalysis | null, name: keyof Greeks): string {
  return analysis ? formatDecimal(toScaled(analysis[name]), GREEK_PLACES[name]) : MISSING_VALUE;
}

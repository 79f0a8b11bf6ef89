import type { OptionType } from '../instrument';

const DAYS_PER_YEAR = 365;
const MIN_VOLATILITY = 0.0001;
const MAX_VOLATILITY = 10;
const BISECTION_STEP_COUNT = 30;
const NORMAL_CDF_COEFFICIENTS = [1.330274429, -1.821255978, 1.781477937, -0.356563782, 0.31938153];

/** Floats in rupees. `rate` and volatilities are yearly fractions: 0.2 is 20%. */
export interface OptionInputs {
  optionType: OptionType;
  forward: number;
  strike: number;
  yearsToExpiry: number;
  rate: number;
}

export interface Greeks {
  /** Per rupee of the forward price. */
  delta: number;
  gamma: number;
  /** Per calendar day. */
  theta: number;
  /** Per percentage point of volatility. */
  vega: number;
}

function getNormalDensity(x: number): number {
  return Math.exp((-x * x) / 2) / Math.sqrt(2 * Math.PI);
}

/** The Zelen and Severo approximation, whose error is below 7.5e-8. */
function getNormalCdf(x: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(x));
  const polynomial = NORMAL_CDF_COEFFICIENTS.reduce(
    (sum, coefficient) => (sum + coefficient) * t,
    0,
  );
  const tail = getNormalDensity(x) * polynomial;
  return x < 0 ? tail : 1 - tail;
}

function getTerms(
  { optionType, forward, strike, yearsToExpiry, rate }: OptionInputs,
  volatility: number,
) {
  const deviation = volatility * Math.sqrt(yearsToExpiry);
  const d1 = Math.log(forward / strike) / deviation + deviation / 2;
  const sign = optionType === 'CE' ? 1 : -1;
  return { deviation, d1, d2: d1 - deviation, sign, discount: Math.exp(-rate * yearsToExpiry) };
}

export function calculateOptionPrice(inputs: OptionInputs, volatility: number): number {
  const { d1, d2, sign, discount } = getTerms(inputs, volatility);
  return (
    sign *
    discount *
    (inputs.forward * getNormalCdf(sign * d1) - inputs.strike * getNormalCdf(sign * d2))
  );
}

export function calculateGreeks(inputs: OptionInputs, volatility: number): Greeks {
  const { forward, yearsToExpiry, rate } = inputs;
  const { deviation, d1, sign, discount } = getTerms(inputs, volatility);
  const density = discount * getNormalDensity(d1);
  const vega = forward * density * Math.sqrt(yearsToExpiry);
  const yearlyTheta =
    rate * calculateOptionPrice(inputs, volatility) - (vega * volatility) / (2 * yearsToExpiry);
  return {
    delta: sign * discount * getNormalCdf(sign * d1),
    gamma: density / (forward * deviation),
    theta: yearlyTheta / DAYS_PER_YEAR,
    vega: vega / 100,
  };
}

/** Returns null where no volatility gives `price`: at or below intrinsic value, or after expiry. */
export function calculateImpliedVolatility(inputs: OptionInputs, price: number): number | null {
  const { optionType, forward, strike, yearsToExpiry } = inputs;
  const intrinsicValue = Math.max(0, optionType === 'CE' ? forward - strike : strike - forward);
  const isSolvable =
    yearsToExpiry > 0 &&
    price > intrinsicValue &&
    price < calculateOptionPrice(inputs, MAX_VOLATILITY);
  if (!isSolvable) return null;

  // Bisection, because Newton's method diverges where vega is near zero.
  let low = MIN_VOLATILITY;
  let high = MAX_VOLATILITY;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (calculateOptionPrice(inputs, middle) < price) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

// Floats in rupees: the payoff is an estimate for drawing, and no order is priced from it.
import type { OptionType } from '../instrument';

export interface PayoffLeg {
  optType: OptionType;
  strike: number;
  premium: number;
  /** Units times the price multiplier; negative for a sale. */
  signedSize: number;
}

interface PayoffPoint {
  price: number;
  profit: number;
}

export interface Payoff {
  /** The corners of the profit line at expiry, over a price range around the strikes. */
  points: PayoffPoint[];
  breakEvens: number[];
  /** Infinity when profit rises without limit. */
  maxProfit: number;
  /** A positive amount, or Infinity. It is 0 when no price gives a loss. */
  maxLoss: number;
}

const RANGE_PADDING_RATIO = 0.35;
const MIN_RANGE_PADDING_RATIO = 0.01;

/** Rounds to the paisa, so that a strike which breaks even gives exactly 0. */
export function calculateProfit(legs: PayoffLeg[], price: number): number {
  const profit = legs.reduce((total, { optType, strike, premium, signedSize }) => {
    const intrinsicValue = Math.max(optType === 'CE' ? price - strike : strike - price, 0);
    return total + (intrinsicValue - premium) * signedSize;
  }, 0);
  return Math.round(profit * 100) / 100 + 0;
}

function findBreakEvens(corners: PayoffPoint[], finalSlope: number): number[] {
  return corners.flatMap((corner, index) => {
    const previous = corners[index - 1];
    const next = corners[index + 1];
    const slope = next ? (next.profit - corner.profit) / (next.price - corner.price) : finalSlope;
    if (corner.profit === 0) {
      // Of a flat stretch at zero, only the ends are break-evens.
      return previous && (previous.profit !== 0 || slope !== 0) ? [corner.price] : [];
    }
    const crossesZero = corner.profit * (next ? next.profit : slope) < 0;
    return crossesZero ? [corner.price - corner.profit / slope] : [];
  });
}

function sortUnique(values: number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** Profit at expiry is linear between strikes, so its extremes lie at 0, a strike or infinity. */
export function calculatePayoff(legs: PayoffLeg[], spot?: number): Payoff {
  const getPoint = (price: number) => ({ price, profit: calculateProfit(legs, price) });
  const strikes = legs.map(({ strike }) => strike);
  const corners = sortUnique([0, ...strikes]).map(getPoint);
  const profits = corners.map(({ profit }) => profit);
  const finalSlope = legs.reduce(
    (sum, leg) => sum + (leg.optType === 'CE' ? leg.signedSize : 0),
    0,
  );
  const breakEvens = findBreakEvens(corners, finalSlope);

  const markedPrices = [...strikes, ...breakEvens, ...(spot === undefined ? [] : [spot])];
  const low = Math.min(...markedPrices);
  const high = Math.max(...markedPrices);
  const padding = Math.max((high - low) * RANGE_PADDING_RATIO, high * MIN_RANGE_PADDING_RATIO);

  return {
    points: sortUnique([Math.max(low - padding, 0), ...strikes, high + padding]).map(getPoint),
    breakEvens,
    maxProfit: finalSlope > 0 ? Infinity : Math.max(...profits),
    maxLoss: finalSlope < 0 ? Infinity : Math.max(0, -Math.min(...profits)),
  };
}

export function getPriceRange({ points }: Payoff) {
  const prices = points.map(({ price }) => price);
  return { low: Math.min(...prices), high: Math.max(...prices) };
}

import { parseDecimal, type Scaled } from '../decimal';

interface HoldingAmounts {
  token: string;
  qty: number;
  cost: string;
  /** The part of the holding that was bought in the latest session, and what it cost. */
  boughtTodayQty: number;
  boughtTodayCost: string;
  instrument: { symbol: string };
}

export interface HoldingPrice {
  ltp: Scaled;
  /** The previous close; null for a new listing. */
  close: Scaled | null;
}

export type HoldingPrices = Record<string, HoldingPrice | undefined>;

export interface Valuation {
  invested: Scaled;
  current: Scaled;
  overallPnl: Scaled;
  todayPnl: Scaled;
}

interface AllocationShare {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export type HoldingSort = 'name' | 'current' | 'overallPnl' | 'todayPnl';

/** A holding without a price is valued at its cost. */
export function valueHolding(holding: HoldingAmounts, price: HoldingPrice | undefined): Valuation {
  const invested = parseDecimal(holding.cost);
  if (!price) return { invested, current: invested, overallPnl: 0, todayPnl: 0 };
  const current = holding.qty * price.ltp;
  const openingValue =
    (holding.qty - holding.boughtTodayQty) * (price.close ?? price.ltp) +
    parseDecimal(holding.boughtTodayCost);
  return { invested, current, overallPnl: current - invested, todayPnl: current - openingValue };
}

export function valueHoldings(holdings: readonly HoldingAmounts[], prices: HoldingPrices) {
  const totals: Valuation = { invested: 0, current: 0, overallPnl: 0, todayPnl: 0 };
  for (const holding of holdings) {
    const valuation = valueHolding(holding, prices[holding.token]);
    totals.invested += valuation.invested;
    totals.current += valuation.current;
    totals.overallPnl += valuation.overallPnl;
    totals.todayPnl += valuation.todayPnl;
  }
  return totals;
}

/** Returns `pnl` as a plain percentage of the value that it was gained on. */
export function getReturnPercent(pnl: Scaled, current: Scaled): number {
  const startValue = current - pnl;
  return startValue === 0 ? 0 : (pnl * 100) / startValue;
}

/** Names sort from A to Z, and amounts from the highest down. */
export function sortHoldings<Holding extends HoldingAmounts>(
  holdings: readonly Holding[],
  prices: HoldingPrices,
  sort: HoldingSort,
): Holding[] {
  if (sort === 'name') {
    // localeCompare is slow on Hermes, and symbols are upper-case ASCII.
    return [...holdings].sort((first, second) =>
      first.instrument.symbol < second.instrument.symbol ? -1 : 1,
    );
  }
  return holdings
    .map((holding) => ({ holding, amount: valueHolding(holding, prices[holding.token])[sort] }))
    .sort((first, second) => second.amount - first.amount)
    .map(({ holding }) => holding);
}

/** Returns at most `maxShareCount` shares by value. The last one combines the smaller holdings. */
export function listAllocation(
  holdings: readonly HoldingAmounts[],
  prices: HoldingPrices,
  maxShareCount: number,
): AllocationShare[] {
  const sorted = sortHoldings(holdings, prices, 'current');
  const total = valueHoldings(sorted, prices).current;
  const namedCount = sorted.length > maxShareCount ? maxShareCount - 1 : sorted.length;
  const groups = sorted
    .slice(0, namedCount)
    .map((holding) => ({ label: holding.instrument.symbol, members: [holding] }));
  const others = sorted.slice(namedCount);
  if (others.length > 0) groups.push({ label: `${others.length} others`, members: others });
  return groups.map(({ label, members }) => ({
    label,
    fraction: total === 0 ? 0 : valueHoldings(members, prices).current / total,
  }));
}

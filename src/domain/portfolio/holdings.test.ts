import { buildHolding } from '../../../test/portfolioData';
import { toScaled } from '../decimal';
import { listAllocation, sortHoldings, valueHolding } from './holdings';

function buildPrice(ltp: number, close = ltp) {
  return { ltp: toScaled(ltp), close: toScaled(close) };
}

describe('valueHolding', () => {
  it('counts T1 and pledged shares once', () => {
    const holding = buildHolding({ t1Qty: 5, collateralQty: 20 });

    expect(valueHolding(holding, buildPrice(110))).toMatchObject({
      current: toScaled(2750),
      overallPnl: toScaled(250),
    });
  });

  it('uses the total cost, not a rounded average, after a bonus', () => {
    const holding = buildHolding({ qty: 108, avgCost: '306.67', cost: '33120' });

    expect(valueHolding(holding, buildPrice(306)).overallPnl).toBe(toScaled(-72));
  });

  it("counts today's P&L of shares bought today from their cost", () => {
    const holding = buildHolding({ boughtTodayQty: 5, boughtTodayCost: '545' });

    expect(valueHolding(holding, buildPrice(110, 100)).todayPnl).toBe(toScaled(20 * 10 + 5));
  });

  it('values a holding without a price at its cost', () => {
    expect(valueHolding(buildHolding(), undefined).current).toBe(toScaled(2500));
  });
});

const HOLDINGS = ['1', '2', '3', '4'].map((token) => buildHolding({ token }));
const PRICES = {
  1: buildPrice(10, 1),
  2: buildPrice(50),
  3: buildPrice(30, 40),
  4: buildPrice(10),
};

it.each([
  ['current', ['2', '3', '1', '4']],
  ['todayPnl', ['1', '2', '4', '3']],
  ['name', ['1', '2', '3', '4']],
] as const)('sorts by %s', (sort, expected) => {
  expect(sortHoldings(HOLDINGS, PRICES, sort).map(({ token }) => token)).toEqual(expected);
});

it('combines the smallest holdings into the last share of the allocation', () => {
  expect(listAllocation(HOLDINGS, PRICES, 3)).toEqual([
    { label: 'SHARE2', fraction: 0.5 },
    { label: 'SHARE3', fraction: 0.3 },
    { label: '2 others', fraction: 0.2 },
  ]);
});

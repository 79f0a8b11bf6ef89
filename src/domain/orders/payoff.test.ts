import { calculatePayoff, type PayoffLeg } from './payoff';

function createLeg(signedSize: number, strike: number, optType: 'CE' | 'PE', premium: number) {
  return { signedSize, strike, optType, premium };
}

it.each<[string, PayoffLeg[], number[], number, number]>([
  ['long call', [createLeg(65, 25000, 'CE', 100)], [25100], Infinity, 6500],
  ['long put', [createLeg(10, 100, 'PE', 5)], [95], 950, 50],
  [
    'bull call spread',
    [createLeg(65, 25000, 'CE', 150), createLeg(-65, 25200, 'CE', 70)],
    [25080],
    7800,
    5200,
  ],
  [
    'short straddle',
    [createLeg(-65, 25000, 'CE', 120), createLeg(-65, 25000, 'PE', 80)],
    [24800, 25200],
    13000,
    Infinity,
  ],
  [
    'iron condor',
    [
      createLeg(1, 90, 'PE', 1),
      createLeg(-1, 95, 'PE', 2),
      createLeg(-1, 105, 'CE', 2),
      createLeg(1, 110, 'CE', 1),
    ],
    [93, 107],
    2,
    3,
  ],
  [
    'zero-cost ratio spread',
    [createLeg(1, 100, 'CE', 4), createLeg(-2, 110, 'CE', 2)],
    [100, 120],
    10,
    Infinity,
  ],
  ['pair that cancels out', [createLeg(1, 100, 'CE', 4), createLeg(-1, 100, 'CE', 4)], [], 0, 0],
])('finds the break-evens and extremes of a %s', (_, legs, breakEvens, maxProfit, maxLoss) => {
  expect(calculatePayoff(legs)).toMatchObject({ breakEvens, maxProfit, maxLoss });
});

it('covers a spot price that lies far from the strikes', () => {
  const { points } = calculatePayoff([createLeg(65, 25000, 'CE', 100)], 23000);

  expect(points[0]?.price).toBeLessThan(23000);
  expect(points.at(-1)?.price).toBeGreaterThan(25100);
});

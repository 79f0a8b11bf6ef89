import { analyseOption, formatGreek, formatVolatility } from './analysis';
import {
  calculateGreeks,
  calculateImpliedVolatility,
  calculateOptionPrice,
  type OptionInputs,
} from './black76';

const call: OptionInputs = {
  optionType: 'CE',
  forward: 105,
  strike: 100,
  yearsToExpiry: 0.5,
  rate: 0.1,
};
const put: OptionInputs = { ...call, optionType: 'PE' };

describe('textbook values', () => {
  it("prices Hull's put on a crude oil future", () => {
    const inputs = { ...put, forward: 20, strike: 20, yearsToExpiry: 4 / 12, rate: 0.09 };

    expect(calculateOptionPrice(inputs, 0.25)).toBeCloseTo(1.12, 2);
  });

  it("prices Haug's at-the-money call on a future", () => {
    const inputs = { ...call, forward: 19, strike: 19, yearsToExpiry: 0.75 };

    expect(calculateOptionPrice(inputs, 0.28)).toBeCloseTo(1.7011, 4);
  });

  it("gives Haug's deltas of options on a future", () => {
    expect(calculateGreeks(call, 0.36).delta).toBeCloseTo(0.5946, 4);
    expect(calculateGreeks(put, 0.36).delta).toBeCloseTo(-0.3566, 4);
  });

  it("gives Hull's Greeks of a call on a share at 49, once converted from the forward", () => {
    const [yearsToExpiry, rate] = [0.3846, 0.05];
    const growth = Math.exp(rate * yearsToExpiry);
    const forward = 49 * growth;

    const greeks = calculateGreeks({ ...call, forward, strike: 50, yearsToExpiry, rate }, 0.2);

    expect(greeks.delta * growth).toBeCloseTo(0.522, 3);
    expect(greeks.gamma * growth ** 2).toBeCloseTo(0.066, 3);
    expect(greeks.vega * 100).toBeCloseTo(12.1, 1);
    expect(greeks.theta * 365 - rate * forward * greeks.delta).toBeCloseTo(-4.31, 2);
  });
});

describe('implied volatility', () => {
  it.each([0.15, 0.36, 2.5])('inverts the price at a volatility of %p', (volatility) => {
    for (const inputs of [call, put, { ...call, strike: 140 }, { ...put, yearsToExpiry: 0.02 }]) {
      const price = calculateOptionPrice(inputs, volatility);

      expect(calculateImpliedVolatility(inputs, price)).toBeCloseTo(volatility, 6);
    }
  });

  it.each([
    ['below intrinsic value', call, 4.9],
    ['above the forward price', call, 106],
    ['after expiry', { ...call, yearsToExpiry: -0.001 }, 6],
  ])('is absent for a price %s', (_, inputs, price) => {
    expect(calculateImpliedVolatility(inputs, price)).toBeNull();
  });
});

describe('analyseOption', () => {
  const now = Date.parse('2027-01-05T15:30:00+05:30');
  const chain = {
    expiresAt: '2027-01-12T15:30:00+05:30',
    spotPrice: '25000',
    forwardPrice: '25030',
  };

  it('shows dashes for a price below intrinsic value', () => {
    const analysis = analyseOption(chain, { optionType: 'CE', strike: '24900', price: '120' }, now);

    expect([formatVolatility(analysis?.impliedVolatility), formatGreek(analysis, 'delta')]).toEqual(
      ['–', '–'],
    );
  });

  it('moves the forward price with the live spot price', () => {
    const option = { optionType: 'CE', strike: '25100', price: '180' } as const;
    const laterChain = { ...chain, spotPrice: '25070', forwardPrice: '25100' };

    expect(analyseOption(chain, option, now, '25070')).toEqual(
      analyseOption(laterChain, option, now),
    );
  });
});

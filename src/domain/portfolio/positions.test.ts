import { buildPosition, SHARE } from '../../../test/portfolioData';
import { toScaled } from '../decimal';
import { calculatePositionPnl, describeNetQty, getConversionProduct } from './positions';

const GOLD = { ...SHARE, instType: 'COM', priceMultiplier: '100.00' } as const;

describe('calculatePositionPnl', () => {
  it('counts overall P&L from the entry and today from the last settlement', () => {
    const carried = buildPosition({ netQty: 65, cost: '6500', markCost: '7150' });

    expect(calculatePositionPnl(carried, toScaled(120))).toMatchObject({
      overall: toScaled(1300),
      today: toScaled(650),
    });
  });

  it('applies the price multiplier', () => {
    const gold = buildPosition({ instrument: GOLD, netQty: 1, cost: '1000000' });

    expect(calculatePositionPnl(gold, toScaled(10_100)).unrealised).toBe(toScaled(10_000));
  });

  it('gains on a short position as the price falls', () => {
    const short = buildPosition({ netQty: -40 });

    expect(calculatePositionPnl(short, toScaled(98.5)).unrealised).toBe(toScaled(60));
  });

  it('counts only realised P&L without a price', () => {
    expect(calculatePositionPnl(buildPosition({ realised: '12' }), null).overall).toBe(
      toScaled(12),
    );
  });
});

it.each([
  ['MIS shares', {}, 'CNC'],
  ['MIS futures', { instrument: GOLD, netQty: -1 }, 'NRML'],
  ['CNC shares', { product: 'CNC' }, 'MIS'],
  ['short shares', { netQty: -40 }, undefined],
  ['a bracket', { product: 'BO' }, undefined],
] as const)('getConversionProduct: %s', (_, fields, expected) => {
  expect(getConversionProduct(buildPosition(fields))).toBe(expected);
});

it('describes a commodity position in lots', () => {
  expect(describeNetQty(buildPosition({ instrument: GOLD, netQty: -2 }))).toBe('2 lots short');
});

import { SHARE } from '../../../test/portfolioData';
import { toScaled } from '../decimal';
import { checkProtection } from './protection';

it.each([
  [40, { stopLoss: toScaled(95), target: toScaled(105) }, {}],
  [-40, { stopLoss: toScaled(105), target: toScaled(95) }, {}],
  [40, { stopLoss: toScaled(100) }, { stopLoss: 'Stop-loss must be below the last price' }],
  [-40, { target: toScaled(105) }, { target: 'Target must be below the last price' }],
  [40, { target: toScaled(105.02) }, { target: 'Target must be a multiple of 0.05' }],
  [40, { trailStep: toScaled(1) }, { trailStep: 'Set a stop-loss to trail' }],
])('for netQty %i checks %j', (netQty, levels, expected) => {
  expect(checkProtection(levels, { netQty, instrument: SHARE }, toScaled(100))).toEqual(expected);
});

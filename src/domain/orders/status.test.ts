import { buildOrder } from '../../../test/orderData';
import { getOrderNotice } from './descriptions';
import { isInGroup, listOrderActions, ORDER_GROUPS } from './status';

type Fields = Parameters<typeof buildOrder>[0];

const STOP_LEG = { role: 'stopLoss', parentId: '9', status: 'triggerPending' } as const;

it('lists a cancelled order that has fills as both executed and cancelled', () => {
  const order = buildOrder({ status: 'cancelled', filledQty: 40 });

  expect(ORDER_GROUPS.filter((group) => isInGroup(order, group))).toEqual(['executed', 'closed']);
});

it.each<[Fields, string[]]>([
  [{ status: 'open' }, ['modify', 'cancel']],
  [{ status: 'pending' }, ['cancel']],
  [{ status: 'partiallyFilled' }, ['replace', 'cancel']],
  [{ pendingAction: 'modify' }, ['cancel']],
  [{ pendingAction: 'cancel' }, []],
  [{ status: 'filled' }, []],
  [STOP_LEG, ['modify', 'exit']],
])('offers an order with %j the actions %j', (fields, expected) => {
  expect(listOrderActions(buildOrder(fields))).toEqual(expected);
});

it.each<[Fields, Fields, string | undefined]>([
  [
    {},
    { status: 'partiallyFilled', filledQty: 40, avgPrice: '499.50' },
    'Bought 40 of 100 RELIANCE at ₹499.50',
  ],
  [{}, { status: 'cancelled', filledQty: 40 }, 'Cancelled after 40 filled: Buy 100 RELIANCE'],
  [{ status: 'triggerPending' }, {}, 'Order triggered: Buy 100 RELIANCE'],
  [{ pendingAction: 'modify' }, { qty: 5 }, 'Order changed: Buy 5 RELIANCE'],
  [{ pendingAction: 'modify' }, { message: 'Too late.' }, 'Buy 100 RELIANCE: Too late.'],
  [{}, { pendingAction: 'cancel' }, undefined],
  [{ ...STOP_LEG, status: 'pending' }, STOP_LEG, undefined],
  [
    STOP_LEG,
    { ...STOP_LEG, status: 'rejected', rejectReason: 'Outside the band.' },
    'Rejected: Buy 100 RELIANCE. Outside the band.',
  ],
])('announces a change from %j to %j as %s', (previous, next, expected) => {
  expect(getOrderNotice(buildOrder(next), buildOrder(previous))?.message).toBe(expected);
});

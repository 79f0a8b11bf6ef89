/** Replies of the portfolio and funds routes, for tests of screens. */
import type { Schema } from '@/services/api/types';

import { buildInstrument } from './instruments';

export const SHARE = buildInstrument(1, 'INFY');

/** 40 long at 100, in MIS, with Rs 10 of charges. */
export function buildPosition(fields: Partial<Schema<'Position'>> = {}): Schema<'Position'> {
  return {
    token: SHARE.token,
    instrument: SHARE,
    product: 'MIS',
    netQty: 40,
    averagePrice: '100.00',
    cost: '4000.00',
    markCost: '4000.00',
    buyQty: 40,
    buyAvg: '100.00',
    sellQty: 0,
    sellAvg: '0.00',
    realised: '0.00',
    dayRealised: '0.00',
    charges: '10.00',
    carryForward: false,
    isSquareOffOverdue: false,
    isDeliveryNear: false,
    warning: null,
    protection: null,
    ltp: '100.00',
    mtm: '0.00',
    dayPnl: '0.00',
    margin: '800.00',
    ...fields,
  };
}

/** 25 shares at 100. */
export function buildHolding(fields: Partial<Schema<'Holding'>> = {}): Schema<'Holding'> {
  const token = fields.token ?? SHARE.token;
  return {
    token,
    instrument: { ...SHARE, token, symbol: fields.token ? `SHARE${token}` : SHARE.symbol },
    qty: 25,
    t1Qty: 0,
    collateralQty: 0,
    avgCost: '100.00',
    cost: '2500.00',
    boughtTodayQty: 0,
    boughtTodayCost: '0.00',
    ...fields,
  };
}

export const FUNDS: Schema<'Funds'> = {
  available: '7500.00',
  availableCash: '7500.00',
  cash: '10000.00',
  collateral: '0.00',
  usedMargin: '2500.00',
  orderMargin: '500.00',
  positionMargin: '2000.00',
  blockedPremium: '0.00',
  unrealisedLoss: '0.00',
  pendingWithdrawals: '0.00',
  payinToday: '0.00',
  withdrawableAmount: '6000.00',
};

export function buildTransfer(
  fields: Partial<Schema<'FundTransfer'>> = {},
): Schema<'FundTransfer'> {
  return {
    id: '7',
    direction: 'in',
    amount: '5000.00',
    method: 'UPI',
    status: 'processing',
    ref: 'SD000000000007',
    bankReference: null,
    failureReason: null,
    ts: '2027-01-12T11:00:00.000+05:30',
    updatedAt: '2027-01-12T11:00:00.000+05:30',
    ...fields,
  };
}

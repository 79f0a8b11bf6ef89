import type { Schema } from '@/services/api/types';

import { buildInstrument } from './instruments';

export const SHARE: Schema<'InstrumentDetail'> = {
  ...buildInstrument(101, 'RELIANCE', { name: 'Reliance Industries' }),
  underlyingToken: null,
  maxOrderQty: null,
  maxLeverage: 60,
  marginPercent: '100',
  circuitLow: '50.00',
  circuitHigh: '900.00',
  hasOptions: false,
};

export const FUTURE: Schema<'InstrumentDetail'> = {
  ...SHARE,
  token: '102',
  symbol: 'MARUTI',
  segment: 'FO',
  instType: 'FUT',
  expiry: '2027-01-25',
  lotSize: 50,
};

/** An open CNC buy of 100 at 500, unless `fields` say otherwise. */
export function buildOrder(fields: Partial<Schema<'Order'>> = {}): Schema<'Order'> {
  return {
    id: '1',
    clientOrderId: '5a0c1f0e-6f0b-4d0e-9a51-0c7f3c1d2e4b',
    requestKey: null,
    version: 1,
    token: SHARE.token,
    instrument: SHARE,
    parentId: null,
    role: 'regular',
    side: 'BUY',
    product: 'CNC',
    amoProduct: null,
    positionProduct: 'CNC',
    orderType: 'LIMIT',
    qty: 100,
    price: '500.00',
    trigger: null,
    target: null,
    stopLoss: null,
    limitPrice: '500.00',
    status: 'open',
    pendingAction: null,
    filledQty: 0,
    avgPrice: null,
    charges: '0.00',
    rejectReason: null,
    message: null,
    tradingDate: '2027-01-12',
    createdAt: '2027-01-12T10:05:12+05:30',
    updatedAt: '2027-01-12T10:05:12+05:30',
    ...fields,
  };
}

export const PREVIEW: Schema<'OrderPreview'> = {
  requiredMargin: '5000.00',
  available: '10000.00',
  orderValue: '5000.00',
  exitQty: 0,
  sliceCount: 1,
  brokerage: '0.00',
  depositoryCharge: '0.00',
  charges: {
    stt: '5.00',
    exchangeCharge: '0.15',
    sebiFee: '0.01',
    stampDuty: '1.00',
    gst: '0.03',
    statutoryTotal: '6.19',
  },
  totalCharges: '6.19',
  breakEvenPrice: '502.70',
  protectionLimit: null,
  rejectCode: null,
  rejectReason: null,
};

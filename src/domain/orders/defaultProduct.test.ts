import { getDefaultProduct, type ProductContext } from './defaultProduct';

const INTRADAY_BUY: ProductContext = {
  side: 'BUY',
  lastProduct: 'MIS',
  positions: [],
  mayHaveHolding: false,
  isIntradayOpen: true,
};

test.each<[string, Partial<ProductContext>, string]>([
  ['a first order', { lastProduct: undefined }, 'SIMPLE'],
  ['an entry after an MIS entry', {}, 'MIS'],
  ['an entry after square-off time', { isIntradayOpen: false }, 'SIMPLE'],
  ['a sale of a held share', { side: 'SELL', mayHaveHolding: true }, 'SIMPLE'],
  ['a buy of a held share', { mayHaveHolding: true }, 'MIS'],
  ['a buy against an NRML short', { positions: [{ product: 'NRML', netQty: -65 }] }, 'NRML'],
  ['a buy beside an NRML long', { positions: [{ product: 'NRML', netQty: 65 }] }, 'MIS'],
  ['a buy against a BO short', { positions: [{ product: 'BO', netQty: -65 }] }, 'MIS'],
  [
    'a buy against shorts in two products',
    {
      positions: [
        { product: 'NRML', netQty: -65 },
        { product: 'MIS', netQty: -65 },
      ],
    },
    'MIS',
  ],
])('the default product of %s', (_, context, expected) => {
  expect(getDefaultProduct({ ...INTRADAY_BUY, ...context })).toBe(expected);
});

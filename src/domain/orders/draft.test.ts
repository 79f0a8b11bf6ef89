import { FUTURE, SHARE } from '../../../test/orderData';
import { changeProduct, createDraft, parseDraft, stepPrice, stepQty } from './draft';
import { findFieldErrors } from './fieldChecks';

it('opens as one lot at market, without leverage', () => {
  expect(parseDraft(createDraft({ side: 'BUY' }, FUTURE))).toEqual({
    side: 'BUY',
    product: 'SIMPLE',
    orderType: 'MARKET',
    qty: 50,
  });
});

it('leaves out the fields that the choices hide', () => {
  const bracket = createDraft({ side: 'BUY', product: 'BO', price: '100', target: '5' }, SHARE);

  const terms = parseDraft({ ...bracket, product: 'MIS', orderType: 'MARKET' });

  expect(Object.keys(terms)).toEqual(['side', 'product', 'orderType', 'qty']);
});

it('turns a market order into a limit order at the last price for BO', () => {
  const draft = changeProduct(createDraft({ side: 'BUY' }, SHARE), 'BO', '100.05');

  expect(draft).toMatchObject({ orderType: 'LIMIT', price: '100.05' });
});

it("does not take a bracket's stop distance for a cover order's stop price", () => {
  const draft = createDraft({ side: 'BUY', product: 'BO', price: '100', stopLoss: '5' }, SHARE);

  expect(changeProduct(draft, 'CO', '').stopLoss).toBe('');
});

it('sends an MIS order that became an AMO as MIS', () => {
  const draft = changeProduct(createDraft({ side: 'BUY', product: 'MIS' }, SHARE), 'AMO', '');

  expect(parseDraft(draft)).toMatchObject({ product: 'AMO', amoProduct: 'MIS' });
});

it.each(['1e2', '1.5', '-1', '1,000'])('finds an error in the quantity "%s"', (qty) => {
  const draft = { ...createDraft({ side: 'BUY' }, SHARE), qty };

  expect(findFieldErrors(parseDraft(draft), SHARE)).toHaveProperty('qty');
});

it.each(['1e2', '100.00001', '-100', '100,05'])('finds an error in the price "%s"', (price) => {
  const draft = { ...createDraft({ side: 'BUY', orderType: 'LIMIT' }, SHARE), price };

  expect(findFieldErrors(parseDraft(draft), SHARE)).toHaveProperty('price');
});

it.each<[string, 1 | -1, string]>([
  ['50', 1, '100'],
  ['30', 1, '50'],
  ['130', -1, '100'],
  ['50', -1, '50'],
  ['', 1, '50'],
])('steps the quantity "%s" by %d lot to %s', (text, direction, expected) => {
  expect(stepQty(text, direction, FUTURE)).toBe(expected);
});

it.each<[string, 1 | -1, string]>([
  ['294.65', 1, '294.70'],
  ['294.614', -1, '294.60'],
  ['0.05', -1, '0.05'],
  ['', 1, '100.05'],
])('steps the price "%s" by %d tick to %s', (text, direction, expected) => {
  expect(stepPrice(text, direction, SHARE, 1_000_000)).toBe(expected);
});

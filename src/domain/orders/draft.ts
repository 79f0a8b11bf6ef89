import { z } from 'zod';

import {
  type DecimalValue,
  getPricePlaces,
  parseDecimal,
  parseDecimalInput,
  roundToTick,
  type Scaled,
  toDecimalString,
} from '../decimal';
import {
  AMO_PRODUCTS,
  type Contract,
  getCarryProduct,
  hasPrice,
  hasTrigger,
  isBracketProduct,
  isOrderTypeAllowed,
  ORDER_TYPES,
  type OrderTerms,
  type OrderType,
  type Product,
  PRODUCTS,
  type Side,
  SIDES,
} from './terms';

export const orderDraftSchema = z.object({
  side: z.enum(SIDES),
  product: z.enum(PRODUCTS),
  amoProduct: z.enum(AMO_PRODUCTS),
  orderType: z.enum(ORDER_TYPES),
  qty: z.string(),
  price: z.string(),
  trigger: z.string(),
  target: z.string(),
  stopLoss: z.string(),
});

/** The ticket as the client typed it, including the fields that the current choices hide. */
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export type PriceField = 'price' | 'trigger' | 'target' | 'stopLoss';

/** The values that a ticket opens with. An existing order has this shape too. */
interface DraftDefaults extends Partial<Record<PriceField, DecimalValue | null>> {
  side: Side;
  product?: Product;
  amoProduct?: Product | null;
  orderType?: OrderType;
  qty?: number;
}

type Steps = Pick<Contract, 'instType' | 'lotSize' | 'tickSize'>;

export function toPriceText(price: DecimalValue | null | undefined, contract: Steps): string {
  if (price === null || price === undefined || price === '') return '';
  const tickSize = parseDecimal(contract.tickSize);
  return toDecimalString(roundToTick(parseDecimal(price), tickSize), getPricePlaces(tickSize));
}

export function createDraft(defaults: DraftDefaults, contract: Steps): OrderDraft {
  const { product = 'SIMPLE' } = defaults;
  const heldAs = defaults.amoProduct ?? product;
  const needsPrice = Boolean(defaults.price) || !isOrderTypeAllowed('MARKET', product);
  return {
    side: defaults.side,
    product,
    amoProduct: heldAs === 'MIS' ? 'MIS' : getCarryProduct(contract),
    orderType: defaults.orderType ?? (needsPrice ? 'LIMIT' : 'MARKET'),
    qty: String(defaults.qty ?? contract.lotSize),
    price: toPriceText(defaults.price, contract),
    trigger: toPriceText(defaults.trigger, contract),
    target: toPriceText(defaults.target, contract),
    stopLoss: toPriceText(defaults.stopLoss, contract),
  };
}

export function changeOrderType(
  draft: OrderDraft,
  orderType: OrderType,
  ltpText: string,
): OrderDraft {
  return { ...draft, orderType, price: draft.price || (hasPrice(orderType) ? ltpText : '') };
}

export function changeProduct(draft: OrderDraft, product: Product, ltpText: string): OrderDraft {
  if (product === draft.product) return draft;
  const orderType = isOrderTypeAllowed(draft.orderType, product) ? draft.orderType : 'LIMIT';
  return {
    ...changeOrderType(draft, orderType, ltpText),
    product,
    amoProduct: AMO_PRODUCTS.find((candidate) => candidate === draft.product) ?? draft.amoProduct,
    // It is a distance for BO and a price for CO, so it never carries over.
    stopLoss: '',
  };
}

/** True when the quantity or a price differs, which would take typing to enter again. */
export function hasEditedFields(draft: OrderDraft, initialDraft: OrderDraft): boolean {
  return (['qty', ...listPriceFields(draft)] as const).some(
    (field) => draft[field] !== initialDraft[field],
  );
}

/** Returns the price fields that the draft's product and order type use. */
export function listPriceFields({ product, orderType }: OrderDraft): PriceField[] {
  const isUsed = {
    price: hasPrice(orderType),
    trigger: hasTrigger(orderType),
    target: product === 'BO',
    stopLoss: isBracketProduct(product),
  };
  return (['price', 'trigger', 'target', 'stopLoss'] as const).filter((field) => isUsed[field]);
}

/** Returns 0 for no text and NaN for unreadable text; both fail the field checks. */
export function parseQty(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

/** Returns undefined for no text and NaN for unreadable text; both fail the field checks. */
export function parsePrice(text: string): Scaled | undefined {
  return text.trim() === '' ? undefined : (parseDecimalInput(text) ?? NaN);
}

export function parseDraft(draft: OrderDraft): OrderTerms {
  const { side, product, orderType } = draft;
  const terms: OrderTerms = { side, product, orderType, qty: parseQty(draft.qty) };
  if (product === 'AMO') terms.amoProduct = draft.amoProduct;
  for (const field of listPriceFields(draft)) terms[field] = parsePrice(draft[field]);
  return terms;
}

/** Returns terms that passed the field checks in the API's form. */
export function serializeTerms({ price, trigger, target, stopLoss, ...rest }: OrderTerms) {
  const serialize = (value?: Scaled) => (value === undefined ? undefined : toDecimalString(value));
  return {
    ...rest,
    price: serialize(price),
    trigger: serialize(trigger),
    target: serialize(target),
    stopLoss: serialize(stopLoss),
  };
}

/** Moves to the next multiple of `step` in `direction`, and never below one step. */
function stepToMultiple(value: number, step: number, direction: 1 | -1): number {
  const stepCount = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return Math.max(stepCount, 1) * step;
}

export function stepQty(
  text: string,
  direction: 1 | -1,
  { lotSize }: Pick<Contract, 'lotSize'>,
): string {
  return String(stepToMultiple(parseQty(text) || 0, lotSize, direction));
}

/** An empty or unreadable field steps from `start`. */
export function stepPrice(text: string, direction: 1 | -1, contract: Steps, start: Scaled): string {
  const price = parseDecimalInput(text) ?? start;
  return toPriceText(stepToMultiple(price, parseDecimal(contract.tickSize), direction), contract);
}

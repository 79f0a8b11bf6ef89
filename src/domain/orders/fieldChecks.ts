// The server makes the same checks. Both test suites read server/tests/cases/order_fields.json.
import { getPricePlaces, parseDecimal, SCALE, type Scaled, toDecimalString } from '../decimal';
import {
  type Contract,
  getSign,
  hasPrice,
  hasTrigger,
  isOrderTypeAllowed,
  isProductAllowed,
  type OrderTerms,
  type Product,
} from './terms';

const MAX_QTY = 10_000_000;
const MAX_PRICE = 10_000_000 * SCALE;

type FieldErrors = Partial<Record<keyof OrderTerms | 'token', string>>;

/** The prices that a trigger or a leg is compared with; undefined when unknown or invalid. */
interface ReferencePrices {
  entryPrice: Scaled | undefined;
  ltp: Scaled | undefined;
}

function formatLimit(value: string): string {
  return toDecimalString(value, getPricePlaces(value));
}

export function checkQty(qty: number, { lotSize }: Pick<Contract, 'lotSize'>) {
  if (qty <= 0) return 'Quantity must be more than 0';
  if (qty > MAX_QTY) return 'Quantity is too large';
  return qty % lotSize === 0 ? undefined : `Quantity must be a multiple of ${lotSize}`;
}

/** Checks that `value` is a positive whole number of ticks. NaN stands for unreadable text. */
export function checkTicks(value: Scaled | undefined, { tickSize }: Contract, label: string) {
  if (value === undefined) return `Enter a ${label.toLowerCase()}`;
  if (value <= 0) return `${label} must be more than 0`;
  if (value > MAX_PRICE) return `${label} is too large`;
  if (value % parseDecimal(tickSize) === 0) return undefined;
  return `${label} must be a multiple of ${formatLimit(tickSize)}`;
}

function checkPrice(price: Scaled | undefined, contract: Contract, label: string) {
  const error = checkTicks(price, contract, label);
  if (error || price === undefined) return error;
  const { circuitLow, circuitHigh } = contract;
  if (circuitLow && price < parseDecimal(circuitLow)) {
    return `${label} is below the lower circuit, ${formatLimit(circuitLow)}`;
  }
  if (circuitHigh && price > parseDecimal(circuitHigh)) {
    return `${label} is above the upper circuit, ${formatLimit(circuitHigh)}`;
  }
  return undefined;
}

/** Checks that `value` is strictly above `reference` for sign 1, or below it for sign -1. */
export function checkBeyond(
  value: Scaled,
  reference: Scaled | undefined,
  sign: number,
  label: string,
  referenceLabel: string,
) {
  if (reference === undefined || (value - reference) * sign > 0) return undefined;
  return `${label} must be ${sign > 0 ? 'above' : 'below'} ${referenceLabel}`;
}

function checkProduct(product: Product | undefined, contract: Contract) {
  if (!product || isProductAllowed(product, contract)) return undefined;
  return product === 'CNC'
    ? 'CNC is only for shares. Choose NRML'
    : 'NRML is only for derivatives. Choose CNC';
}

function checkOrderType({ orderType, product }: OrderTerms) {
  if (isOrderTypeAllowed(orderType, product)) return undefined;
  return product === 'BO'
    ? 'A bracket order must be Limit or SL'
    : 'A cover order must be Market or Limit';
}

function checkTrigger({ trigger, side }: OrderTerms, contract: Contract, prices: ReferencePrices) {
  const error = checkPrice(trigger, contract, 'Trigger');
  if (error || trigger === undefined) return error;
  if (prices.entryPrice !== undefined && (trigger - prices.entryPrice) * getSign(side) > 0) {
    return `Trigger must be at or ${side === 'BUY' ? 'below' : 'above'} the price`;
  }
  return checkBeyond(trigger, prices.ltp, getSign(side), 'Trigger', 'the last price');
}

function checkTargetDistance(terms: OrderTerms, contract: Contract, entryPrice?: Scaled) {
  const error = checkTicks(terms.target, contract, 'Target');
  if (error || terms.target === undefined || entryPrice === undefined) return error;
  const isBelowZero = terms.side === 'SELL' && terms.target >= entryPrice;
  return isBelowZero ? 'Target must be less than the price' : undefined;
}

function checkStopDistance(terms: OrderTerms, contract: Contract, entryPrice?: Scaled) {
  const error = checkTicks(terms.stopLoss, contract, 'Stop-loss');
  if (error || terms.stopLoss === undefined || entryPrice === undefined) return error;
  const stopPrice = entryPrice - getSign(terms.side) * terms.stopLoss;
  if (stopPrice <= 0) return 'Stop-loss must be less than the price';
  return checkPrice(stopPrice, contract, 'Stop-loss');
}

function checkCoverTrigger(terms: OrderTerms, contract: Contract, prices: ReferencePrices) {
  const { stopLoss, side } = terms;
  const error = checkPrice(stopLoss, contract, 'Stop-loss');
  if (error || stopLoss === undefined) return error;
  return (
    checkBeyond(stopLoss, prices.entryPrice, -getSign(side), 'Stop-loss', 'the price') ??
    checkBeyond(stopLoss, prices.ltp, -getSign(side), 'Stop-loss', 'the last price')
  );
}

/** Returns the first error of each field. Checks against `ltp` are skipped without one. */
export function findFieldErrors(terms: OrderTerms, contract: Contract, ltp?: Scaled): FieldErrors {
  if (contract.instType === 'INDEX') {
    return { token: 'An index cannot be traded. Choose one of its futures or options' };
  }
  const isPriced = hasPrice(terms.orderType);
  const priceError = isPriced ? checkPrice(terms.price, contract, 'Price') : undefined;
  const prices = { entryPrice: isPriced && !priceError ? terms.price : undefined, ltp };
  const errors: FieldErrors = {
    product: checkProduct(terms.product, contract),
    amoProduct: checkProduct(terms.amoProduct, contract),
    orderType: checkOrderType(terms),
    qty: checkQty(terms.qty, contract),
    price: priceError,
    trigger: hasTrigger(terms.orderType) ? checkTrigger(terms, contract, prices) : undefined,
  };
  if (terms.product === 'BO') {
    errors.target = checkTargetDistance(terms, contract, prices.entryPrice);
    errors.stopLoss = checkStopDistance(terms, contract, prices.entryPrice);
  }
  if (terms.product === 'CO') errors.stopLoss = checkCoverTrigger(terms, contract, prices);
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

/** True when the circuit limits are the reason for at least one field error. */
export function hasCircuitError(terms: OrderTerms, contract: Contract): boolean {
  const contractWithoutLimits = { ...contract, circuitLow: null, circuitHigh: null };
  const otherErrors = Object.values(findFieldErrors(terms, contractWithoutLimits));
  return Object.values(findFieldErrors(terms, contract)).some(
    (error) => !otherErrors.includes(error),
  );
}

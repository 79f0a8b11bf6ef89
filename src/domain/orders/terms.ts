import type { Scaled } from '../decimal';
import { type InstrumentType, isDerivative } from '../instrument';

export const SIDES = ['BUY', 'SELL'] as const;
export const PRODUCTS = ['SIMPLE', 'CNC', 'MIS', 'NRML', 'BO', 'CO', 'AMO'] as const;
export const AMO_PRODUCTS = ['CNC', 'MIS', 'NRML'] as const;
export const ORDER_TYPES = ['MARKET', 'LIMIT', 'SL', 'SLM'] as const;

export type Side = (typeof SIDES)[number];
export type Product = (typeof PRODUCTS)[number];
type AmoProduct = (typeof AMO_PRODUCTS)[number];
export type OrderType = (typeof ORDER_TYPES)[number];

/** An order as the client states it. `stopLoss` is a distance for BO and a price for CO. */
export interface OrderTerms {
  side: Side;
  product: Product;
  orderType: OrderType;
  qty: number;
  price?: Scaled;
  trigger?: Scaled;
  target?: Scaled;
  stopLoss?: Scaled;
  amoProduct?: AmoProduct;
}

/** The attributes of an instrument that the field checks read. */
export interface Contract {
  instType: InstrumentType;
  lotSize: number;
  tickSize: string;
  circuitLow?: string | null;
  circuitHigh?: string | null;
}

export const SIDE_LABELS: Record<Side, string> = { BUY: 'Buy', SELL: 'Sell' };

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  MARKET: 'Market',
  LIMIT: 'Limit',
  SL: 'SL',
  SLM: 'SL-M',
};

export function getProductLabel(product: Product): string {
  return product === 'SIMPLE' ? 'Simple' : product;
}

export function getSign(side: Side): 1 | -1 {
  return side === 'BUY' ? 1 : -1;
}

export function hasPrice(orderType: OrderType): boolean {
  return orderType === 'LIMIT' || orderType === 'SL';
}

export function hasTrigger(orderType: OrderType): boolean {
  return orderType === 'SL' || orderType === 'SLM';
}

/** A bracket or cover order brings its own stop, and cannot be converted. */
export function isBracketProduct(product: Product): boolean {
  return product === 'BO' || product === 'CO';
}

export function isIntradayProduct(product: Product): boolean {
  return product === 'MIS' || isBracketProduct(product);
}

/** Returns the product that holds a position overnight. */
export function getCarryProduct(contract: Pick<Contract, 'instType'>): 'CNC' | 'NRML' {
  return isDerivative(contract) ? 'NRML' : 'CNC';
}

export function isProductAllowed(product: Product, contract: Contract): boolean {
  return (product !== 'CNC' && product !== 'NRML') || product === getCarryProduct(contract);
}

export function isOrderTypeAllowed(orderType: OrderType, product: Product): boolean {
  if (product === 'BO') return hasPrice(orderType);
  return product !== 'CO' || !hasTrigger(orderType);
}

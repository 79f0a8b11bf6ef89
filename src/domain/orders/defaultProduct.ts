import { getSign, isBracketProduct, type Product, type Side } from './terms';

export interface ProductContext {
  side: Side;
  /** The product of the client's last entry in the instrument's segment. */
  lastProduct: Product | undefined;
  /** The client's positions in the instrument. */
  positions: readonly { product: Product; netQty: number }[];
  /** True also while the holdings are unknown. */
  mayHaveHolding: boolean;
  /** False from square-off time until the next open. */
  isIntradayOpen: boolean;
}

/**
 * Returns the product that a new ticket opens with. An order that can reduce what the client owns
 * takes that product, since any other would open an opposite position beside it.
 */
export function getDefaultProduct(context: ProductContext): Product {
  const { side, lastProduct = 'SIMPLE', positions, mayHaveHolding, isIntradayOpen } = context;
  const exitProducts = positions
    .filter(({ product, netQty }) => netQty * getSign(side) < 0 && !isBracketProduct(product))
    .map(({ product }) => product);
  const exitProduct = exitProducts.find((product) => product === lastProduct) ?? exitProducts[0];
  if (exitProduct) return exitProduct;

  const sellsHolding = side === 'SELL' && mayHaveHolding;
  return lastProduct === 'MIS' && (sellsHolding || !isIntradayOpen) ? 'SIMPLE' : lastProduct;
}

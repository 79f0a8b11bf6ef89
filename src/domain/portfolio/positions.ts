import { parseDecimal, type Scaled, toFloat } from '../decimal';
import { formatCount } from '../numberFormat';
import { formatSize } from '../orders/descriptions';
import {
  type Contract,
  getCarryProduct,
  isBracketProduct,
  type Product,
  type Side,
} from '../orders/terms';

/** The fields of a position that its P&L depends on. Both costs are unsigned totals. */
interface PositionAmounts {
  netQty: number;
  /** At the entry prices. */
  cost: string;
  /** At the last settlement price, for quantity that was carried. */
  markCost: string;
  realised: string;
  dayRealised: string;
  charges: string;
  instrument: { priceMultiplier: string };
}

interface PositionPnl {
  realised: Scaled;
  unrealised: Scaled;
  /** Realised and unrealised since the entry, before charges. */
  overall: Scaled;
  /** Realised and unrealised since the last settlement, before charges. */
  today: Scaled;
  charges: Scaled;
}

interface PositionKind {
  netQty: number;
  product: Product;
  instrument: Pick<Contract, 'instType' | 'lotSize'>;
}

/** Without a price, the open quantity counts as neither gain nor loss. */
export function calculatePositionPnl(position: PositionAmounts, ltp: Scaled | null): PositionPnl {
  const { netQty, instrument } = position;
  function calculateMtm(cost: string): Scaled {
    if (ltp === null || netQty === 0) return 0;
    const value = Math.round(netQty * ltp * toFloat(instrument.priceMultiplier));
    return value - Math.sign(netQty) * parseDecimal(cost);
  }
  const realised = parseDecimal(position.realised);
  const unrealised = calculateMtm(position.cost);
  return {
    realised,
    unrealised,
    overall: realised + unrealised,
    today: parseDecimal(position.dayRealised) + calculateMtm(position.markCost),
    charges: parseDecimal(position.charges),
  };
}

export function sumPositionPnls(pnls: readonly PositionPnl[]): PositionPnl {
  const sumField = (name: keyof PositionPnl) => pnls.reduce((sum, pnl) => sum + pnl[name], 0);
  return {
    realised: sumField('realised'),
    unrealised: sumField('unrealised'),
    overall: sumField('overall'),
    today: sumField('today'),
    charges: sumField('charges'),
  };
}

export function isPositionOpen({ netQty }: { netQty: number }): boolean {
  return netQty !== 0;
}

export function getExitSide({ netQty }: { netQty: number }): Side {
  return netQty > 0 ? 'SELL' : 'BUY';
}

/** Returns the product that the position can be converted to, if there is one. */
export function getConversionProduct({ netQty, product, instrument }: PositionKind) {
  if (netQty === 0 || isBracketProduct(product)) return undefined;
  if (product !== 'MIS') return 'MIS';
  const carryProduct = getCarryProduct(instrument);
  return carryProduct === 'CNC' && netQty < 0 ? undefined : carryProduct;
}

/** "130 long", "10 shares" in CNC, or "2 lots short" where the exchange counts in lots. */
export function describeNetQty({ netQty, product, instrument }: PositionKind): string {
  if (product === 'CNC') return formatCount(netQty, 'share');
  return `${formatSize(Math.abs(netQty), instrument)} ${netQty > 0 ? 'long' : 'short'}`;
}

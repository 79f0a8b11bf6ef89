import { parseDecimal, type Scaled } from '@/domain/decimal';
import { calculatePositionPnl } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';
import { useQuote } from '@/hooks/useQuote';

/** Prefers the streamed price to the one that came with the position. */
export function getPositionPrice(position: Position, quote: { ltp: Scaled } | undefined) {
  return quote?.ltp ?? (position.ltp === null ? null : parseDecimal(position.ltp));
}

export function usePositionPnl(position: Position) {
  const quote = useQuote(position.token);
  const ltp = getPositionPrice(position, quote);
  return { ltp, pnl: calculatePositionPnl(position, ltp), isStale: quote?.isStale ?? false };
}

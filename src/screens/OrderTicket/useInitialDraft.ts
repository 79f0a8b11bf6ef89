import { isDerivative } from '@/domain/instrument';
import { getDefaultProduct } from '@/domain/orders/defaultProduct';
import { changeProduct, createDraft, type OrderDraft } from '@/domain/orders/draft';
import type { Product, Side } from '@/domain/orders/terms';
import { toEpochMs } from '@/domain/time';
import { getCachedHoldings } from '@/hooks/queries/holdings';
import { getCachedPositions } from '@/hooks/queries/positions';
import { useMarketState } from '@/hooks/useMarketState';
import { useUpcomingSession } from '@/hooks/useUpcomingSession';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';
import { useLastProduct } from '@/stores/lastProducts';

import type { OrderTicketParams } from './ticketParams';

/** Reads positions and holdings from the cache, so that opening a ticket waits for no request. */
function useDefaultProduct(instrument: Schema<'Instrument'>, side: Side): Product {
  const { token, segment } = instrument;
  const lastProduct = useLastProduct(segment);
  const isClosed = useMarketState(instrument) === 'closed';
  const session = useUpcomingSession(segment);
  const isPastSquareOff =
    session !== undefined && getServerTime() >= toEpochMs(session.squareOffAt);
  const hasHolding = getCachedHoldings()?.some((holding) => holding.token === token);

  return getDefaultProduct({
    side,
    lastProduct,
    positions: getCachedPositions()?.filter((position) => position.token === token) ?? [],
    mayHaveHolding: hasHolding ?? !isDerivative(instrument),
    isIntradayOpen: !isClosed && !isPastSquareOff,
  });
}

/** The draft that a new order's ticket opens with. A closed market accepts only an AMO. */
export function useInitialDraft(
  instrument: Schema<'Instrument'>,
  params: OrderTicketParams,
): OrderDraft {
  const defaultProduct = useDefaultProduct(instrument, params.side);
  const isClosed = useMarketState(instrument) === 'closed';
  if (params.draft) return params.draft;
  const draft = createDraft({ ...params, product: params.product ?? defaultProduct }, instrument);
  return isClosed ? changeProduct(draft, 'AMO', '') : draft;
}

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
export function useTicketDefaults(instrument: Schema<'Instrument'>, params: OrderTicketParams) {
  const { token, segment } = instrument;
  const lastProduct = useLastProduct(segment);
  const isClosed = useMarketState(instrument) === 'closed';
  const session = useUpcomingSession(segment);

  function getProduct(side: Side): Product {
    const isPastSquareOff = session && getServerTime() >= toEpochMs(session.squareOffAt);
    const hasHolding = getCachedHoldings()?.some((holding) => holding.token === token);
    return getDefaultProduct({
      side,
      lastProduct,
      positions: getCachedPositions()?.filter((position) => position.token === token) ?? [],
      mayHaveHolding: hasHolding ?? !isDerivative(instrument),
      isIntradayOpen: !isClosed && !isPastSquareOff,
    });
  }

  /** A closed market accepts only an AMO. */
  function createDefaultDraft(side: Side): OrderDraft {
    const product = params.product ?? getProduct(side);
    const draft = createDraft({ ...params, side, product }, instrument);
    return isClosed ? changeProduct(draft, 'AMO', '') : draft;
  }

  /** A default product is safe only for its own side, so it changes with it. A chosen one stays. */
  function changeSide(draft: OrderDraft, side: Side): OrderDraft {
    const previousDefault = createDefaultDraft(draft.side);
    const isDefault =
      draft.product === previousDefault.product &&
      (draft.product !== 'AMO' || draft.amoProduct === previousDefault.amoProduct);
    const { product, amoProduct } = isDefault ? createDefaultDraft(side) : draft;
    return { ...draft, side, product, amoProduct };
  }

  return { initialDraft: params.draft ?? createDefaultDraft(params.side), changeSide };
}

import type { StaticScreenProps } from '@react-navigation/native';

import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/layout/Screen';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { createDraft } from '@/domain/orders/draft';
import { useInstrument } from '@/hooks/queries/instruments';
import { useRedirectIfSubmitted } from '@/hooks/useRedirectIfSubmitted';

import { BasketLegTicket } from './BasketLegTicket';
import { ModificationTicket } from './ModificationTicket';
import { PlacementTicket } from './PlacementTicket';
import type { OrderTicketParams } from './ticketParams';

export function OrderTicketScreen({ route: { params } }: StaticScreenProps<OrderTicketParams>) {
  const query = useInstrument(params.token);
  const instrument = query.data;
  const isRedirecting = useRedirectIfSubmitted(params.isSubmitted);

  if (!instrument || isRedirecting) {
    return (
      <Screen kind="modal" title="Order">
        <QueryState query={query} skeleton={<CardSkeletons />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const { modifyOrderId, basketId, legId, draft } = params;
  if (modifyOrderId) {
    return (
      <ModificationTicket instrument={instrument} orderId={modifyOrderId} resumedDraft={draft} />
    );
  }
  if (basketId) {
    const initialDraft = draft ?? createDraft(params, instrument);
    return <BasketLegTicket {...{ instrument, initialDraft, basketId, legId }} />;
  }
  return <PlacementTicket instrument={instrument} params={params} />;
}

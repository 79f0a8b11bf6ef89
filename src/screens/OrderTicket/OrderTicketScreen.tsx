import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/layout/Screen';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { createDraft } from '@/domain/orders/draft';
import { useInstrument } from '@/hooks/queries/instruments';
import { useOpenOrdersTab } from '@/hooks/useOpenOrdersTab';

import { BasketLegTicket } from './BasketLegTicket';
import { ModificationTicket } from './ModificationTicket';
import { PlacementTicket } from './PlacementTicket';
import type { OrderTicketParams } from './ticketParams';

export function OrderTicketScreen({ route: { params } }: StaticScreenProps<OrderTicketParams>) {
  const openOrdersTab = useOpenOrdersTab();
  const query = useInstrument(params.token);
  const instrument = query.data;
  const [wasSubmittedBeforeMount] = useState(params.isSubmitted);

  useEffect(() => {
    if (wasSubmittedBeforeMount) openOrdersTab();
  }, [wasSubmittedBeforeMount, openOrdersTab]);

  if (!instrument || wasSubmittedBeforeMount) {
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
  const props = { instrument, initialDraft: draft ?? createDraft(params, instrument) };
  return basketId ? (
    <BasketLegTicket {...props} basketId={basketId} legId={legId} />
  ) : (
    <PlacementTicket {...props} />
  );
}

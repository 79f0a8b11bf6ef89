import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmBar } from '@/components/orders/ConfirmBar';
import { getPricePlaces } from '@/domain/decimal';
import { formatRupees } from '@/domain/numberFormat';
import { describeOrder, formatSize } from '@/domain/orders/descriptions';
import { changeProduct } from '@/domain/orders/draft';
import { useOrderPreview } from '@/hooks/queries/orderPreview';
import { placeOrder } from '@/hooks/queries/orders';
import { useOpenOrdersTab } from '@/hooks/useOpenOrdersTab';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';
import { useUndoableDiscard } from '@/hooks/useUndoableDiscard';
import { createRandomId } from '@/services/device/randomId';
import { saveLastProduct } from '@/stores/lastProducts';

import { AddToBasketButton } from './AddToBasketButton';
import { CostLine } from './CostLine';
import { PreviewCard } from './PreviewCard';
import { TicketChoices } from './TicketChoices';
import { TicketFields } from './TicketFields';
import type { OrderTicketParams } from './ticketParams';
import { TicketScreenFrame } from './TicketScreenFrame';
import { type Ticket, type TicketProps, useTicket, useTicketParamsSetter } from './useTicket';
import { useTicketBlocker } from './useTicketBlocker';
import { useTicketDefaults } from './useTicketDefaults';

/** "Confirm buy · 130 at ₹96.00" */
function getConfirmLabel({ terms, instrument, firstError }: Ticket): string {
  const action = `Confirm ${terms.product === 'AMO' ? 'AMO ' : ''}${terms.side.toLowerCase()}`;
  if (firstError) return action;
  const places = getPricePlaces(instrument.tickSize);
  const price = terms.price ? formatRupees(terms.price, places) : 'market';
  return `${action} · ${formatSize(terms.qty, instrument)} at ${price}`;
}

interface PlacementTicketProps extends Pick<TicketProps, 'instrument'> {
  params: OrderTicketParams;
}

export function PlacementTicket({ instrument, params }: PlacementTicketProps) {
  const navigation = useNavigation();
  const setParams = useTicketParamsSetter();
  const openOrdersTab = useOpenOrdersTab();
  const { initialDraft, changeSide } = useTicketDefaults(instrument, params);
  const ticket = useTicket({ instrument, initialDraft });
  const previewState = useOrderPreview(ticket.request);
  const blocker = useTicketBlocker(ticket, previewState, {
    label: 'Use AMO',
    onPress: () => ticket.setDraft(changeProduct(ticket.draft, 'AMO', '')),
  });
  const { submit, isSubmitting } = useOrderSubmission();
  useUndoableDiscard(ticket.isEdited && !isSubmitting, 'Order not sent');

  // One ID for the life of the ticket, so that a copy restored from storage cannot be a second order.
  const [clientOrderId] = useState(() => params.clientOrderId ?? createRandomId());
  useEffect(() => setParams({ clientOrderId }), [clientOrderId, setParams]);

  async function confirmOrder() {
    const { request, draft } = ticket;
    if (!request) return;
    // An exit takes its position's product, which says nothing about the next entry.
    const isEntry = previewState.preview?.exitQty === 0;
    const outcome = await submit({
      clientOrderId,
      description: describeOrder({ ...request, instrument }),
      ticket: { token: instrument.token, draft },
      send: (key) => {
        setParams({ isSubmitted: true });
        return placeOrder({ ...request, ...key });
      },
    });
    if (outcome.kind === 'answered' && isEntry) saveLastProduct(instrument.segment, draft.product);
    if (outcome.kind === 'blocked' || !navigation.isFocused()) return;
    if (outcome.kind === 'refused') {
      setParams({ isSubmitted: false });
      void previewState.refetch();
    } else {
      openOrdersTab(outcome.kind === 'answered' ? outcome.orders[0]?.id : undefined);
    }
  }

  return (
    <TicketScreenFrame
      ticket={ticket}
      actions={<AddToBasketButton ticket={ticket} />}
      footer={
        <>
          {!blocker && (
            <CostLine
              ticket={ticket}
              preview={previewState.preview}
              isCurrent={previewState.isCurrent}
            />
          )}
          <ConfirmBar
            label={getConfirmLabel(ticket)}
            variant={ticket.draft.side === 'BUY' ? 'primary' : 'danger'}
            blocker={blocker}
            isReady={previewState.isCurrent}
            isSubmitting={isSubmitting}
            onConfirm={confirmOrder}
          />
        </>
      }
    >
      <TicketChoices
        ticket={ticket}
        onSideChange={(side) => ticket.setDraft(changeSide(ticket.draft, side))}
      />
      <TicketFields ticket={ticket} />
      <PreviewCard
        instrument={instrument}
        isAmo={ticket.draft.product === 'AMO'}
        preview={previewState.preview}
        isCurrent={previewState.isCurrent}
      />
    </TicketScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/common/Card';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { ConfirmBar } from '@/components/orders/ConfirmBar';
import { OrderSummary } from '@/components/orders/OrderCard';
import { createDraft, hasEditedFields, type OrderDraft } from '@/domain/orders/draft';
import { getStatusLabel, hasModifiableStatus } from '@/domain/orders/status';
import { isBracketProduct } from '@/domain/orders/terms';
import { useOrderPreview } from '@/hooks/queries/orderPreview';
import { useModifyOrder, useOrders } from '@/hooks/queries/orders';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { playConfirmHaptic } from '@/hooks/useOrderSubmission';
import { useUndoableDiscard } from '@/hooks/useUndoableDiscard';
import type { Order } from '@/stores/orderUpdates';

import { PreviewCard } from './PreviewCard';
import { TicketFields } from './TicketFields';
import { TicketScreenFrame } from './TicketScreenFrame';
import { type TicketProps, useTicket } from './useTicket';
import { useTicketBlocker } from './useTicketBlocker';

/** Only the quantity, price and trigger can change, so a bracket's own fields are left out. */
function createModificationDraft(order: Order): OrderDraft {
  const { side, qty, positionProduct, instrument } = order;
  const product = isBracketProduct(positionProduct) ? 'MIS' : positionProduct;
  if (order.status === 'triggerPending') {
    const { orderType, price, trigger } = order;
    return createDraft({ side, product, qty, orderType, price, trigger }, instrument);
  }
  // What rests at the exchange is a limit order by now, and never tests a trigger again.
  const price = order.price ?? order.limitPrice;
  return createDraft({ side, product, qty, orderType: 'LIMIT', price }, instrument);
}

function ModificationForm({ order, ...props }: TicketProps & { order: Order }) {
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const modify = useModifyOrder(order.id);
  const ticket = useTicket(props);
  const { request } = ticket;
  const previewState = useOrderPreview(request && { ...request, modifyOrderId: order.id });
  const blocker = useTicketBlocker(ticket, previewState);
  useUndoableDiscard(ticket.isEdited && modify.isIdle, 'Changes not sent');

  function confirmChanges() {
    if (!request) return;
    const { qty, price, trigger } = request;
    playConfirmHaptic();
    modify.mutate(
      { version: order.version, qty, price, trigger },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <TicketScreenFrame
      ticket={ticket}
      footer={
        <ConfirmBar
          label="Confirm changes"
          blocker={blocker}
          isReady={previewState.isCurrent}
          disabled={!hasEditedFields(ticket.draft, createModificationDraft(order))}
          isSubmitting={modify.isPending}
          onConfirm={() => guard(confirmChanges)}
        />
      }
    >
      <Card>
        <OrderSummary order={order} />
      </Card>
      <SectionLabel>Change to</SectionLabel>
      <TicketFields ticket={ticket} isQtyFixed={order.role !== 'regular'} />
      <PreviewCard
        instrument={ticket.instrument}
        preview={previewState.preview}
        isCurrent={previewState.isCurrent}
      />
    </TicketScreenFrame>
  );
}

interface ModificationTicketProps extends Pick<TicketProps, 'instrument'> {
  orderId: string;
  resumedDraft?: OrderDraft;
}

/** Follows the live order, so the version that it sends is the one on screen. */
export function ModificationTicket({ instrument, orderId, resumedDraft }: ModificationTicketProps) {
  const navigation = useNavigation();
  const query = useOrders();
  const order = query.data?.find(({ id }) => id === orderId);

  if (order && hasModifiableStatus(order)) {
    const draft = createModificationDraft(order);
    const initialDraft = resumedDraft?.orderType === draft.orderType ? resumedDraft : draft;
    return <ModificationForm key={draft.orderType} {...{ order, instrument, initialDraft }} />;
  }
  return (
    <Screen kind="modal" title="Modify order">
      <QueryState query={query} skeleton={<CardSkeletons />}>
        {() => (
          <StateMessage
            icon="info-outline"
            title="This order can no longer be changed"
            message={order && `It is now ${getStatusLabel(order).toLowerCase()}.`}
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { getInstrumentTitle } from '@/domain/instrument';
import { formatQuantity } from '@/domain/numberFormat';
import { describeOrder } from '@/domain/orders/descriptions';
import { createDraft } from '@/domain/orders/draft';
import { isWorking } from '@/domain/orders/status';
import { exitBracket, useCancelOrder, useConfirmedCancel } from '@/hooks/queries/orders';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useOrderSubmission } from '@/hooks/useOrderSubmission';
import type { Order } from '@/stores/orderUpdates';
import { pushToast } from '@/stores/toasts';

import type { OrderActionHandler } from './OrderActionButtons';

interface DialogProps {
  order: Order;
  onClose: () => void;
}

/** Returns the params of a ticket with the order's terms, for the quantity that did not fill. */
export function getRemainderTicketParams(order: Order) {
  const qty = order.qty - order.filledQty;
  const draft = createDraft({ ...order, qty }, order.instrument);
  return { token: order.token, side: order.side, draft };
}

function describeCancel(order: Order): string {
  if (order.role === 'stopLoss') return 'Your position will be left without this stop-loss.';
  if (order.filledQty === 0) return 'It can still fill until the exchange confirms.';
  return `The ${formatQuantity(order.filledQty)} that filled will stay yours.`;
}

function CancelDialog({ order, onClose }: DialogProps) {
  const guard = useOrderActionGuard();
  const cancel = useCancelOrder();
  return (
    <ConfirmDialog
      visible
      destructive
      title="Cancel this order?"
      message={`${describeOrder(order)}. ${describeCancel(order)}`}
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      loading={cancel.isPending}
      onConfirm={() => guard(() => cancel.mutate(order.id, { onSettled: onClose }))}
      onCancel={onClose}
    />
  );
}

function ReplaceDialog({ order, onClose }: DialogProps) {
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const cancel = useConfirmedCancel();

  function openTicket(latestOrder: Order) {
    if (latestOrder.status === 'cancelled') {
      navigation.navigate('OrderTicket', getRemainderTicketParams(latestOrder));
    } else if (isWorking(latestOrder)) {
      const message = 'The exchange has not confirmed the cancel. Wait before you place it again.';
      pushToast({ message, tone: 'warning' });
    }
  }

  return (
    <ConfirmDialog
      visible
      title="Cancel the rest and place again?"
      message="A partly filled order cannot be modified. We cancel what is left, then open a new order for it, which you can change before you confirm."
      confirmLabel="Cancel the rest"
      cancelLabel="Keep order"
      loading={cancel.isPending}
      onConfirm={() =>
        guard(() => cancel.mutate(order.id, { onSuccess: openTicket, onSettled: onClose }))
      }
      onCancel={onClose}
    />
  );
}

function ExitDialog({ order, onClose }: DialogProps) {
  const { submit, isSubmitting } = useOrderSubmission();
  const title = getInstrumentTitle(order.instrument);

  async function confirmExit() {
    const outcome = await submit({
      description: `Exit ${title}`,
      send: (key) => exitBracket(order.id, key),
    });
    if (outcome.kind !== 'blocked') onClose();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Exit ${title}?`}
      message={`We close this ${order.product} order’s position at the market price and remove its legs.`}
      confirmLabel="Exit at market"
      loading={isSubmitting}
      onConfirm={confirmExit}
      onCancel={onClose}
    />
  );
}

const DIALOGS = { cancel: CancelDialog, replace: ReplaceDialog, exit: ExitDialog };

/** Runs a card's actions. The screen renders `dialog`, since a list recycles its cards. */
export function useOrderActions() {
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const [request, setRequest] = useState<{ order: Order; action: keyof typeof DIALOGS }>();

  const startAction = useCallback<OrderActionHandler>(
    (order, action) =>
      guard(() => {
        if (action !== 'modify') return setRequest({ order, action });
        const { token, side, id } = order;
        navigation.navigate('OrderTicket', { token, side, modifyOrderId: id });
      }),
    [guard, navigation],
  );

  const Dialog = request && DIALOGS[request.action];
  const dialog = Dialog && <Dialog order={request.order} onClose={() => setRequest(undefined)} />;
  return { startAction, dialog };
}

import { useNavigation } from '@react-navigation/native';

import { ConfirmBar } from '@/components/orders/ConfirmBar';
import { useSaveBasketLeg } from '@/hooks/queries/baskets';
import { useUndoableDiscard } from '@/hooks/useUndoableDiscard';

import { TicketChoices } from './TicketChoices';
import { TicketFields } from './TicketFields';
import { TicketScreenFrame } from './TicketScreenFrame';
import { type TicketProps, useTicket } from './useTicket';

interface BasketLegTicketProps extends TicketProps {
  basketId: string;
  legId?: string;
}

/** Edits an order of a basket. The basket's screen shows the margin and charges. */
export function BasketLegTicket({ basketId, legId, ...props }: BasketLegTicketProps) {
  const navigation = useNavigation();
  const ticket = useTicket(props);
  const saveLeg = useSaveBasketLeg();
  const { request, firstError } = ticket;
  useUndoableDiscard(ticket.isEdited && saveLeg.isIdle, 'Order not saved');

  function saveToBasket() {
    if (!request) return;
    saveLeg.mutate({ basketId, legId, body: request }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <TicketScreenFrame
      ticket={ticket}
      footer={
        <ConfirmBar
          isReady
          label={legId ? 'Save changes' : 'Add to basket'}
          blocker={firstError ? { message: firstError } : undefined}
          isSubmitting={saveLeg.isPending}
          onConfirm={saveToBasket}
        />
      }
    >
      <TicketChoices
        ticket={ticket}
        onSideChange={(side) => ticket.setDraft({ ...ticket.draft, side })}
      />
      <TicketFields ticket={ticket} />
    </TicketScreenFrame>
  );
}

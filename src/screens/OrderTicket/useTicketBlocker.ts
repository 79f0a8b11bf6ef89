import {
  type Blocker,
  getPreviewErrorBlocker,
  useAddFundsAction,
} from '@/components/orders/blockers';
import type { OrderPreviewState } from '@/hooks/queries/orderPreview';

import type { Ticket } from './useTicket';

/** Returns the reason that Confirm is disabled: a field error first, then the server's verdict. */
export function useTicketBlocker(
  { firstError }: Ticket,
  { preview, isCurrent, error, refetch }: OrderPreviewState,
  marketClosedAction?: Blocker['action'],
): Blocker | undefined {
  const getAddFundsAction = useAddFundsAction();

  if (firstError) return { message: firstError };
  if (!preview || !isCurrent) return error ? getPreviewErrorBlocker(error, refetch) : undefined;
  if (!preview.rejectReason) return undefined;

  const actionsByCode: Record<string, Blocker['action']> = {
    INSUFFICIENT_FUNDS: getAddFundsAction(preview),
    MARKET_CLOSED: marketClosedAction,
  };
  return { message: preview.rejectReason, action: actionsByCode[preview.rejectCode ?? ''] };
}

import {
  type Blocker,
  getPreviewErrorBlocker,
  getShortfall,
  useAddFundsAction,
} from '@/components/orders/blockers';
import { formatRupees } from '@/domain/numberFormat';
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

  if (preview.rejectCode === 'INSUFFICIENT_FUNDS') {
    // Shorter than the server's reason, which repeats the preview and crowds a form above a keyboard.
    const message = `You need ${formatRupees(getShortfall(preview))} more. Add funds or lower the quantity.`;
    return { message, action: getAddFundsAction(preview) };
  }
  const action = preview.rejectCode === 'MARKET_CLOSED' ? marketClosedAction : undefined;
  return { message: preview.rejectReason, action };
}

import type { NavigationState } from '@react-navigation/native';
import { z } from 'zod';

import { orderDraftSchema } from '@/domain/orders/draft';
import { HOUR_MS } from '@/domain/time';
import type { OrderTicketParams } from '@/screens/OrderTicket/ticketParams';
import { defineRecord } from '@/services/storage/records';

/** An older ticket is more likely abandoned than interrupted, and its prices are out of date. */
export const MAX_UNSENT_TICKET_AGE_MS = HOUR_MS;

const record = defineRecord({
  name: 'unsentTicket',
  version: 1,
  schema: z.object({
    savedAt: z.number(),
    token: z.string(),
    draft: orderDraftSchema,
    clientOrderId: z.string().optional(),
  }),
});

/** Saves the open ticket of a new order in `state`, or erases the saved one if there is none. */
export async function saveUnsentTicket(clientId: string, state: NavigationState): Promise<void> {
  const route = state.routes.findLast(({ name }) => name === 'OrderTicket');
  const params = route?.params as OrderTicketParams | undefined;
  if (!params?.draft || params.isSubmitted || params.modifyOrderId || params.basketId) {
    await record.remove(clientId);
    return;
  }
  const { token, draft, clientOrderId } = params;
  await record.write(clientId, { savedAt: Date.now(), token, draft, clientOrderId });
}

export const removeUnsentTicket = record.remove;

/** Resolves to the saved ticket's params at most once, so that it cannot reopen after it is sent. */
export async function takeUnsentTicket(clientId: string): Promise<OrderTicketParams | null> {
  const saved = await record.read(clientId);
  if (!saved || !(await record.remove(clientId))) return null;
  const { savedAt, ...params } = saved;
  const isRecent = Math.abs(Date.now() - savedAt) <= MAX_UNSENT_TICKET_AGE_MS;
  return isRecent ? { ...params, side: params.draft.side } : null;
}

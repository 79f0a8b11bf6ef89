import { z } from 'zod';

import { orderDraftSchema } from '@/domain/orders/draft';

import { createClientStore } from './createClientStore';

const MAX_NOT_PLACED_COUNT = 10;

const pendingRequestSchema = z.object({
  clientOrderId: z.string().uuid(),
  /** Server time, in epoch milliseconds, after which the server refuses the request. */
  validUntil: z.number(),
  description: z.string(),
  /** Lets the client place the order again. Absent for a square-off or a basket. */
  ticket: z.object({ token: z.string(), draft: orderDraftSchema }).optional(),
  /** The server had no such order after `validUntil`. Kept until the client dismisses it. */
  isNotPlaced: z.boolean(),
});

/** An order request whose outcome the client has not yet been shown. */
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

const { useStore, updateData } = createClientStore({
  name: 'pendingOrders',
  version: 1,
  schema: z.array(pendingRequestSchema),
  initialData: [],
});

export const usePendingOrderStore = useStore;

export function useHasUnresolvedRequest(): boolean {
  return useStore(({ data }) => data.some(({ isNotPlaced }) => !isNotPlaced));
}

export function addPendingRequest(request: PendingRequest): Promise<boolean> {
  return updateData((requests) => {
    const evicted = requests.filter(({ isNotPlaced }) => isNotPlaced).slice(MAX_NOT_PLACED_COUNT);
    return [request, ...requests.filter((other) => !evicted.includes(other))];
  });
}

export function removePendingRequest(clientOrderId: string): Promise<boolean> {
  return updateData((requests) =>
    requests.filter((request) => request.clientOrderId !== clientOrderId),
  );
}

export function markRequestNotPlaced(clientOrderId: string): Promise<boolean> {
  return updateData((requests) =>
    requests.map((request) =>
      request.clientOrderId === clientOrderId ? { ...request, isNotPlaced: true } : request,
    ),
  );
}

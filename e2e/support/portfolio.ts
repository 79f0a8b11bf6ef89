import { randomUUID } from 'node:crypto';

import type { DevServer, TestClient } from './devServer';
import { placeOrder } from './orders';

/** Places a market order, and resolves once the exchange has filled it. */
export async function fillOrder(
  client: TestClient,
  token: string,
  side: 'BUY' | 'SELL',
  qty: number,
  product = 'MIS',
): Promise<void> {
  let order = await placeOrder(client, token, { side, qty, product, orderType: 'MARKET' });
  while (order.status !== 'filled') {
    if (order.rejectReason) throw new Error(`Order was not filled: ${order.rejectReason}`);
    order = await client.request('GET', `/orders/${order.id}`);
  }
}

export async function startTransfer(client: TestClient, path: string, amount: string) {
  return client.request<{ ref: string }>('POST', path, { clientTransferId: randomUUID(), amount });
}

/** Makes the stand-in bank answer the client's latest transfer. */
export async function answerLatestTransfer(
  server: DevServer,
  client: TestClient,
  status: 'success' | 'failed',
  reason?: string,
): Promise<void> {
  type Transfers = { items: { ref: string; amount: string }[] };
  const [transfer] = (await client.request<Transfers>('GET', '/funds/transfers')).items;
  const body = { ref: transfer?.ref, amount: transfer?.amount, status, reason };
  await server.request('POST', '/dev/bank/confirmations', body);
}

import { randomUUID } from 'node:crypto';

import type { DevServer } from './devServer';
import { createBasket, placeOrder } from './orders';
import { fillOrder, startTransfer } from './portfolio';

/** A client with a row in every list, whose names are long and whose amounts run to crores. */
export async function createLargeAccount(server: DevServer) {
  const share = await server.createInstrument({ symbol: 'BAJAJ-AUTO-DVR', ltp: '9120' });
  const option = await server.createInstrument({
    ...{ symbol: 'MIDCPNIFTY', optType: 'CE', strike: '13125', expiry: '2027-01-19' },
    ...{ lotSize: 120, ltp: '1296.45' },
  });
  const client = await server.createClient({
    cash: '987654321',
    holdings: [{ token: share.token, qty: 54_000, avgCost: '4100', t1Qty: 12_000 }],
  });
  for (const terms of [
    { kind: 'alert', lowerTrigger: '9000' },
    { kind: 'oco', side: 'SELL', qty: 54_000, lowerTrigger: '7500', upperTrigger: '10250' },
  ]) {
    const body = { ...terms, token: share.token, clientInstructionId: randomUUID() };
    await client.request('POST', '/standing-instructions', body);
  }
  await fillOrder(client, share.token, 'BUY', 40_000);
  await server.printTrade(share.token, '8300');
  await fillOrder(client, share.token, 'SELL', 15_000);
  await placeOrder(client, option.token, { qty: 12_000, price: '1290' });
  await createBasket(client, 'Midcap monthly hedge for the family fund', [
    { token: option.token, qty: 12_000 },
  ]);
  await startTransfer(client, '/funds/withdraw', '12500000');
  return { client, share };
}

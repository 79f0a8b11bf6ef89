import { useMemo } from 'react';

import type { PriceLine } from '@/charting/frame/types';
import { toFloat } from '@/domain/decimal';
import { formatQuantity } from '@/domain/numberFormat';
import { isWorking, type OrderState } from '@/domain/orders/status';
import { hasTrigger } from '@/domain/orders/terms';
import { useHoldings } from '@/hooks/queries/holdings';
import { useOrders } from '@/hooks/queries/orders';
import { usePositions } from '@/hooks/queries/positions';

function createOrderLine(order: OrderState): PriceLine[] {
  const { id, side, role, orderType, status, qty, filledQty } = order;
  const isStop = hasTrigger(orderType) && (status === 'triggerPending' || status === 'pending');
  const price = isStop ? order.trigger : order.price;
  if (price === null) return [];
  const kind = isStop ? 'STOP-LOSS' : role === 'target' ? 'TARGET' : 'LIMIT';
  return [
    {
      price: toFloat(price),
      label: `${kind} · ${side} ${formatQuantity(qty - filledQty)}`,
      color: isStop ? 'warning' : side === 'BUY' ? 'gain' : 'loss',
      orderId: id,
    },
  ];
}

function createAverageLine(price: string, kind: string, qty: number): PriceLine {
  const label = `AVG · ${kind} ${formatQuantity(Math.abs(qty))}`;
  return { price: toFloat(price), label, color: 'chartViolet' };
}

/** Returns the client's open orders in `token`, and the average prices of what they own. */
export function usePriceLines(token: string): PriceLine[] {
  const { data: orders } = useOrders();
  const { data: positions } = usePositions();
  const { data: holdings } = useHoldings();
  return useMemo(
    () => [
      ...(orders ?? [])
        .filter((order) => order.token === token && isWorking(order))
        .flatMap(createOrderLine),
      ...(positions ?? [])
        .filter((position) => position.token === token && position.netQty !== 0)
        .map(({ averagePrice, netQty }) =>
          createAverageLine(averagePrice, netQty > 0 ? 'LONG' : 'SHORT', netQty),
        ),
      ...(holdings ?? [])
        .filter((holding) => holding.token === token)
        .map(({ avgCost, qty }) => createAverageLine(avgCost, 'HELD', qty)),
    ],
    [token, orders, positions, holdings],
  );
}

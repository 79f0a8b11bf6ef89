import type { StaticScreenProps } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { useOrderActions } from '@/components/orders/OrderActionDialogs';
import { OrderCard } from '@/components/orders/OrderCard';
import { STATUS_LABELS } from '@/domain/orders/status';
import { useOrders } from '@/hooks/queries/orders';
import { useOpenOrdersTab } from '@/hooks/useOpenOrdersTab';
import type { Order } from '@/stores/orderUpdates';

export type BasketOutcomeParams = {
  name: string;
  /** In the sequence of sending. */
  orderIds: string[];
};

/** "1 open · 3 filled" */
function summarizeStatuses(orders: Order[]): string {
  return Object.entries(STATUS_LABELS)
    .flatMap(([status, label]) => {
      const count = orders.filter((order) => order.status === status).length;
      return count > 0 ? [`${count} ${label.toLowerCase()}`] : [];
    })
    .join(' · ');
}

/** The live outcome of each order of a basket that was just placed. */
export function BasketOutcomeScreen({ route }: StaticScreenProps<BasketOutcomeParams>) {
  const { name, orderIds } = route.params;
  const query = useOrders();
  const openOrdersTab = useOpenOrdersTab();
  const { startAction, dialog } = useOrderActions();
  const orders = orderIds.flatMap((id) => query.data?.find((order) => order.id === id) ?? []);

  return (
    <Screen
      kind="modal"
      title={name}
      subtitle={summarizeStatuses(orders)}
      scroll={false}
      footer={<Button label="Go to Orders" onPress={() => openOrdersTab(orderIds[0])} />}
    >
      <QueryState query={query} skeleton={<CardSkeletons />}>
        {() => (
          <CardList
            data={orders}
            renderItem={({ item }) => <OrderCard order={item} onAction={startAction} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {dialog}
    </Screen>
  );
}

import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Column } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { useOrderActions } from '@/components/orders/OrderActionDialogs';
import { OrderCard } from '@/components/orders/OrderCard';
import { PendingRequestCards } from '@/components/orders/PendingRequestCards';
import { RefreshableContent } from '@/components/orders/RefreshableContent';
import { StopWarnings } from '@/components/orders/StopWarnings';
import {
  getDisplayTime,
  GROUP_LABELS,
  isInGroup,
  listOrderActions,
  ORDER_GROUPS,
  type OrderGroup,
} from '@/domain/orders/status';
import { toEpochMs } from '@/domain/time';
import { useOrders } from '@/hooks/queries/orders';
import type { Order } from '@/stores/orderUpdates';
import { spacing } from '@/theme/themes';

import { CancelAllButton } from './CancelAllButton';
import { OrdersEmptyMessage } from './OrdersEmptyMessage';
import { OrdersMenu } from './OrdersMenu';

export type OrdersParams = {
  group?: OrderGroup;
  /** An order just placed. Its tab is shown, also as it fills, until the client picks a tab. */
  followedOrderId?: string;
};

function listGroupOptions(orders: Order[]) {
  return ORDER_GROUPS.map((group) => {
    const count = orders.filter((order) => isInGroup(order, group)).length;
    const hasCount = count > 0 && group !== 'closed';
    return { value: group, label: `${GROUP_LABELS[group]}${hasCount ? ` ${count}` : ''}` };
  });
}

function listOrdersInGroup(orders: Order[], group: OrderGroup): Order[] {
  return orders
    .filter((order) => isInGroup(order, group))
    .map((order) => ({ order, time: toEpochMs(getDisplayTime(order)) }))
    .sort(
      (first, second) =>
        second.time - first.time || Number(second.order.id) - Number(first.order.id),
    )
    .map(({ order }) => order);
}

function getVisibleGroup(orders: Order[], { group, followedOrderId }: OrdersParams): OrderGroup {
  const followed = orders.find(({ id }) => id === followedOrderId);
  return (
    ORDER_GROUPS.find((candidate) => followed && isInGroup(followed, candidate)) ?? group ?? 'open'
  );
}

export function OrdersScreen() {
  const route = useRoute<RouteProp<{ Orders: OrdersParams | undefined }>>();
  const navigation = useNavigation();
  const { setParams } = useNavigation<{ setParams: (params: OrdersParams) => void }>();
  const query = useOrders();
  const { startAction, dialog } = useOrderActions();
  const group = getVisibleGroup(query.data ?? [], route.params ?? {});
  const orders = listOrdersInGroup(query.data ?? [], group);
  const cancellableOrders = orders.filter((order) => listOrderActions(order).includes('cancel'));
  const alerts = (
    <>
      <PendingRequestCards />
      <StopWarnings />
    </>
  );

  return (
    <Screen
      kind="tab"
      title="Orders"
      scroll={false}
      actions={
        <>
          <Button
            size="small"
            variant="text"
            label="Trades"
            onPress={() => navigation.navigate('Trades')}
          />
          <IconButton
            icon="calendar-month"
            label="Order history"
            onPress={() => navigation.navigate('OrderHistory')}
          />
          <OrdersMenu />
        </>
      }
    >
      <SegmentedControl
        label="Order status"
        options={listGroupOptions(query.data ?? [])}
        value={group}
        onChange={(nextGroup) => setParams({ group: nextGroup, followedOrderId: undefined })}
      />
      {orders.length === 0 ? (
        <RefreshableContent onRefresh={query.refetch}>
          {alerts}
          <QueryState query={query} skeleton={<CardSkeletons />}>
            {() => <OrdersEmptyMessage group={group} />}
          </QueryState>
        </RefreshableContent>
      ) : (
        <QueryState query={query}>
          {() => (
            <CardList
              key={group}
              data={orders}
              renderItem={({ item }) => <OrderCard order={item} onAction={startAction} />}
              onRefresh={query.refetch}
              // The zero-height last child gives the alerts their gap only when there are any.
              ListHeaderComponent={
                <Column gap="md">
                  {alerts}
                  <Column />
                </Column>
              }
              ListFooterComponent={cancellableOrders.length > 1 ? <CancelAllButton /> : null}
              ListFooterComponentStyle={{ paddingTop: spacing.sm }}
            />
          )}
        </QueryState>
      )}
      {dialog}
    </Screen>
  );
}

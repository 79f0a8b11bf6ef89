import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { HeroCard } from '@/components/common/Card';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Screen } from '@/components/layout/Screen';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import {
  OrderActionButtons,
  type OrderActionHandler,
} from '@/components/orders/OrderActionButtons';
import { getRemainderTicketParams, useOrderActions } from '@/components/orders/OrderActionDialogs';
import { OrderCard, OrderSummary } from '@/components/orders/OrderCard';
import { StopWarnings } from '@/components/orders/StopWarnings';
import { isInGroup, listOrderActions } from '@/domain/orders/status';
import { useOrderDetail } from '@/hooks/queries/orders';
import type { Schema } from '@/services/api/types';

import { FillList } from './FillList';
import { OrderTermsCard } from './OrderTermsCard';
import { StatusTimeline } from './StatusTimeline';

interface OrderSectionsProps {
  order: Schema<'OrderDetail'>;
  onAction: OrderActionHandler;
}

function OrderSections({ order, onAction }: OrderSectionsProps) {
  const navigation = useNavigation();
  const { legs, trades, history, parentId } = order;
  return (
    <>
      <StopWarnings token={order.token} />
      <HeroCard>
        <OrderSummary order={order} />
      </HeroCard>
      {parentId && (
        <Button
          size="small"
          variant="secondary"
          label="View the entry order"
          onPress={() =>
            navigation.dispatch(StackActions.replace('OrderDetail', { orderId: parentId }))
          }
        />
      )}
      {legs.length > 0 && <SectionLabel>Legs</SectionLabel>}
      {legs.map((leg) => (
        <OrderCard key={leg.id} order={leg} onAction={onAction} />
      ))}
      <SectionLabel>Status history</SectionLabel>
      <StatusTimeline history={history} />
      {trades.length > 0 && (
        <>
          <SectionLabel>Fills</SectionLabel>
          <FillList trades={trades} />
        </>
      )}
      <SectionLabel>Details</SectionLabel>
      <OrderTermsCard order={order} />
    </>
  );
}

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const navigation = useNavigation();
  const query = useOrderDetail(route.params.orderId);
  const { startAction, dialog } = useOrderActions();

  function renderFooter() {
    const order = query.data;
    if (!order) return null;
    if (listOrderActions(order).length > 0) {
      return <OrderActionButtons order={order} onAction={startAction} />;
    }
    if (order.role !== 'regular' || !isInGroup(order, 'closed')) return null;
    return (
      <Button
        label={order.filledQty > 0 ? 'Place the rest again' : 'Place again'}
        onPress={() => navigation.navigate('OrderTicket', getRemainderTicketParams(order))}
      />
    );
  }

  return (
    <Screen title="Order details" onRefresh={query.refetch} footer={renderFooter()}>
      <QueryState query={query} skeleton={<CardSkeletons />}>
        {(order) => <OrderSections order={order} onAction={startAction} />}
      </QueryState>
      {dialog}
    </Screen>
  );
}

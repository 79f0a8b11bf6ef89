import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Touchable } from '@/components/common/Touchable';
import { describeOrderKind } from '@/domain/orders/descriptions';
import { describeNextOpen } from '@/domain/orders/hints';
import { getDisplayTime, isWorking } from '@/domain/orders/status';
import { formatTimestamp } from '@/domain/time';
import { useUpcomingSession } from '@/hooks/useUpcomingSession';
import { getServerTime } from '@/services/realtime/serverTime';
import type { Order } from '@/stores/orderUpdates';
import { spacing } from '@/theme/themes';

import { OrderActionButtons, type OrderActionHandler } from './OrderActionButtons';
import { OrderHeading } from './OrderHeading';
import { OrderStatusPill } from './OrderPills';
import { OrderStats } from './OrderStats';

/** Why the order ended, or why its latest modify or cancel was refused. */
function OrderReason({ order }: { order: Order }) {
  const reason = isWorking(order) ? order.message : order.rejectReason;
  if (!reason) return null;
  return (
    <Note icon="error-outline" color={order.status === 'rejected' ? 'loss' : 'warning'}>
      {reason}
    </Note>
  );
}

function AmoReleaseNote({ order }: { order: Order }) {
  const session = useUpcomingSession(order.instrument.segment);
  return <Note icon="schedule">{`We send it ${describeNextOpen(session)}.`}</Note>;
}

export function OrderSummary({ order }: { order: Order }) {
  return (
    <>
      <OrderHeading
        side={order.side}
        instrument={order.instrument}
        details={[
          describeOrderKind(order),
          formatTimestamp(getDisplayTime(order), getServerTime()),
        ]}
        trailing={<OrderStatusPill order={order} />}
      />
      <OrderStats order={order} />
      <OrderReason order={order} />
      {order.product === 'AMO' && order.status === 'pending' && <AmoReleaseNote order={order} />}
    </>
  );
}

interface OrderCardProps {
  order: Order;
  /** Without it, the card has no buttons. */
  onAction?: OrderActionHandler;
}

export const OrderCard = memo(function OrderCard({ order, onAction }: OrderCardProps) {
  const navigation = useNavigation();
  return (
    <Card testID={`order-${order.id}`} style={{ gap: spacing.md }}>
      <Touchable
        accessibilityHint="Opens the order's details"
        style={{ gap: spacing.sm }}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      >
        <OrderSummary order={order} />
      </Touchable>
      {onAction && <OrderActionButtons order={order} size="small" onAction={onAction} />}
    </Card>
  );
});

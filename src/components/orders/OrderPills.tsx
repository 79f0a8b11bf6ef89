import { Pill } from '@/components/common/Pill';
import {
  getStatusLabel,
  isWorking,
  type OrderState,
  type OrderStatus,
} from '@/domain/orders/status';
import { type Side, SIDE_LABELS, SIDES } from '@/domain/orders/terms';
import type { ColorName } from '@/theme/themes';

export const SIDE_COLORS: Record<Side, ColorName> = { BUY: 'brand', SELL: 'loss' };

export const SIDE_OPTIONS = SIDES.map((side) => ({
  value: side,
  label: SIDE_LABELS[side],
  color: SIDE_COLORS[side],
}));

export const STATUS_COLORS: Record<OrderStatus, ColorName> = {
  pending: 'warning',
  open: 'brand',
  triggerPending: 'warning',
  partiallyFilled: 'highlight',
  filled: 'gain',
  cancelled: 'foregroundMuted',
  rejected: 'loss',
};

export function SidePill({ side }: { side: Side }) {
  return <Pill label={side} color={SIDE_COLORS[side]} />;
}

export function OrderStatusPill({ order }: { order: OrderState }) {
  const color = isWorking(order) && order.pendingAction ? 'warning' : STATUS_COLORS[order.status];
  return <Pill label={getStatusLabel(order).toUpperCase()} color={color} />;
}

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { describeOrder } from '@/domain/orders/descriptions';
import { listOrderActions, type OrderAction } from '@/domain/orders/status';
import type { Order } from '@/stores/orderUpdates';
import { spacing } from '@/theme/themes';

const ACTION_BUTTONS = {
  modify: { label: 'Modify', variant: 'secondary', flex: 1 },
  replace: { label: 'Cancel the rest and place again', variant: 'secondary', flex: 4 },
  cancel: { label: 'Cancel', variant: 'secondaryDanger', flex: 1 },
  exit: { label: 'Exit', variant: 'secondaryDanger', flex: 1 },
} as const;

export type OrderActionHandler = (order: Order, action: OrderAction) => void;

interface OrderActionButtonsProps {
  order: Order;
  size?: 'regular' | 'small';
  onAction: OrderActionHandler;
}

export function OrderActionButtons({ order, size, onAction }: OrderActionButtonsProps) {
  const actions = listOrderActions(order);
  if (actions.length === 0) return null;
  return (
    <Row gap="sm" align="stretch">
      {actions.map((action) => {
        const { label, variant, flex } = ACTION_BUTTONS[action];
        return (
          <Button
            key={action}
            label={label}
            aria-label={`${label}: ${describeOrder(order)}`}
            variant={variant}
            size={size}
            style={{ flex, minWidth: 72, paddingHorizontal: spacing.xs }}
            onPress={() => onAction(order, action)}
          />
        );
      })}
    </Row>
  );
}

import { ValueRow } from '@/components/common/LabelledValue';
import { formatInstrumentPrice, formatQuantity } from '@/domain/numberFormat';
import { isWorking } from '@/domain/orders/status';
import { getExitSide } from '@/domain/portfolio/positions';
import { useOrders } from '@/hooks/queries/orders';
import type { Position } from '@/hooks/queries/positions';

const ROLE_LABELS = {
  stopLoss: 'Stop-loss order',
  target: 'Target order',
  exit: 'Exit order',
  regular: 'Exit order',
};

/** The working orders that would reduce the position, such as a bracket's legs. */
export function ExitOrderRows({ position }: { position: Position }) {
  const exitOrders = (useOrders().data ?? []).filter(
    (order) =>
      isWorking(order) &&
      order.token === position.token &&
      order.positionProduct === position.product &&
      order.side === getExitSide(position),
  );

  return exitOrders.map(({ id, role, qty, filledQty, trigger, price, limitPrice }) => {
    const level = formatInstrumentPrice(trigger ?? price ?? limitPrice, position.instrument);
    return (
      <ValueRow
        key={id}
        label={ROLE_LABELS[role]}
        value={`${formatQuantity(qty - filledQty)} at ${level}`}
      />
    );
  });
}

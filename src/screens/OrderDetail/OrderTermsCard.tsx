import { Card } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { formatInstrumentPrice, formatRupees } from '@/domain/numberFormat';
import { getProductLabel, hasPrice, ORDER_TYPE_LABELS } from '@/domain/orders/terms';
import { formatDateTime } from '@/domain/time';
import type { Order } from '@/stores/orderUpdates';

export function OrderTermsCard({ order }: { order: Order }) {
  const { product, positionProduct, orderType, instrument } = order;
  const prices = {
    'Limit price': order.price,
    'Protection limit': hasPrice(orderType) ? null : order.limitPrice,
    'Trigger price': order.trigger,
    'Target distance': order.target,
    [product === 'BO' ? 'Stop-loss distance' : 'Stop-loss trigger']: order.stopLoss,
    'Average price': order.avgPrice,
  };
  const heldAs = product === positionProduct ? '' : `, as ${positionProduct}`;
  return (
    <Card>
      <ValueRow label="Product" value={`${getProductLabel(product)}${heldAs}`} />
      <ValueRow label="Order type" value={ORDER_TYPE_LABELS[orderType]} />
      {Object.entries(prices).map(
        ([label, price]) =>
          price && (
            <ValueRow key={label} label={label} value={formatInstrumentPrice(price, instrument)} />
          ),
      )}
      <ValueRow label="Charges" value={formatRupees(order.charges)} />
      <ValueRow label="Placed" value={formatDateTime(order.createdAt)} />
      <ValueRow label="Order number" value={order.id} />
    </Card>
  );
}

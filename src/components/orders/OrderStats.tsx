import { Stat } from '@/components/common/LabelledValue';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Stack';
import { formatInstrumentPrice, formatQuantity, formatRupees } from '@/domain/numberFormat';
import { isWorking } from '@/domain/orders/status';
import type { Order } from '@/stores/orderUpdates';

import { LastPriceStat } from './LastPriceStat';

function getPriceStat(order: Order) {
  const { instrument, trigger, price, avgPrice } = order;
  if (!isWorking(order) && avgPrice) {
    return { label: 'Avg. price', value: formatInstrumentPrice(avgPrice, instrument) };
  }
  if (trigger && (order.status === 'triggerPending' || !price)) {
    return { label: 'Trigger', value: formatInstrumentPrice(trigger, instrument) };
  }
  return { label: 'Price', value: price ? formatInstrumentPrice(price, instrument) : 'Market' };
}

/** The filled quantity, the price that matters now, and the LTP or the final charges. */
export function OrderStats({ order }: { order: Order }) {
  const { filledQty, qty } = order;
  return (
    <>
      <Row gap="sm" align="flex-start" wrap>
        <Stat label="Filled" value={`${formatQuantity(filledQty)} / ${formatQuantity(qty)}`} />
        <Stat {...getPriceStat(order)} />
        {isWorking(order) ? (
          <LastPriceStat instrument={order.instrument} />
        ) : (
          <Stat label="Charges" align="right" value={formatRupees(order.charges)} />
        )}
      </Row>
      {filledQty > 0 && filledQty < qty && <ProgressBar fraction={filledQty / qty} />}
    </>
  );
}

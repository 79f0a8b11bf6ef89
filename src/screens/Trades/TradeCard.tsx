import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/common/Card';
import { Stat } from '@/components/common/LabelledValue';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { OrderHeading } from '@/components/orders/OrderHeading';
import { formatInstrumentPrice, formatQuantity, formatRupees } from '@/domain/numberFormat';
import { formatTimestamp } from '@/domain/time';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';

export function TradeCard({ trade }: { trade: Schema<'Trade'> }) {
  const navigation = useNavigation();
  const { side, instrument, product, qty, price, charges, ts, orderId } = trade;
  return (
    <Touchable
      accessibilityHint="Opens the trade's order"
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      <Card>
        <OrderHeading
          side={side}
          instrument={instrument}
          details={[product, formatTimestamp(ts, getServerTime())]}
        />
        <Row gap="sm" align="flex-start" wrap>
          <Stat label="Quantity" value={formatQuantity(qty)} />
          <Stat label="Price" value={formatInstrumentPrice(price, instrument)} />
          <Stat label="Charges" align="right" value={formatRupees(charges)} />
        </Row>
      </Card>
    </Touchable>
  );
}

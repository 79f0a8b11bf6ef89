import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import { SEGMENT_LABELS } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatInstrumentPrice } from '@/domain/numberFormat';
import { useClient } from '@/hooks/queries/client';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';

interface TradeButtonsProps {
  instrument: InstrumentSummary;
  /** Opens the ticket as a limit order at this price. */
  limitPrice?: string;
}

/** Buy and Sell, or the reason why the client cannot trade the instrument. */
export function TradeButtons({ instrument, limitPrice }: TradeButtonsProps) {
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const client = useClient().data;
  const hasExpired = useIsExpired(instrument);

  if (instrument.instType === 'INDEX') return null;
  if (hasExpired) {
    return (
      <Note icon="event" color="warning">
        This contract has expired. Search for a later expiry to trade.
      </Note>
    );
  }
  if (client && !client.segmentsEnabled.includes(instrument.segment)) {
    return (
      <Note icon="lock" color="warning">
        {`${SEGMENT_LABELS[instrument.segment]} trading is not active on your account. Contact your broker to activate it.`}
      </Note>
    );
  }

  const limitParams = limitPrice ? { orderType: 'LIMIT' as const, price: limitPrice } : undefined;
  const priceLabel = limitPrice ? ` at ${formatInstrumentPrice(limitPrice, instrument)}` : '';
  const openTicket = (side: 'BUY' | 'SELL') =>
    guard(() =>
      navigation.navigate('OrderTicket', { token: instrument.token, side, ...limitParams }),
    );
  return (
    <Row gap="md">
      <Button grow label={`Buy${priceLabel}`} onPress={() => openTicket('BUY')} />
      <Button
        grow
        variant="danger"
        label={`Sell${priceLabel}`}
        onPress={() => openTicket('SELL')}
      />
    </Row>
  );
}

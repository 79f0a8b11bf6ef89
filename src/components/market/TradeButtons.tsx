import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Stack';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { formatInstrumentPrice } from '@/domain/numberFormat';
import { useIsSegmentEnabled } from '@/hooks/queries/client';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';

import { InactiveSegmentNote } from './InactiveSegmentNote';

interface TradeButtonsProps {
  instrument: InstrumentSummary;
  /** Opens the ticket as a limit order at this price. */
  limitPrice?: string;
}

/** Buy and Sell, or the reason why the client cannot trade the instrument. */
export function TradeButtons({ instrument, limitPrice }: TradeButtonsProps) {
  const navigation = useNavigation();
  const guardOrderAction = useOrderActionGuard();
  const isSegmentEnabled = useIsSegmentEnabled(instrument.segment);
  const hasExpired = useIsExpired(instrument);

  if (instrument.instType === 'INDEX') return null;
  if (hasExpired) {
    return (
      <Note icon="event" color="warning">
        This contract has expired. Search for a later expiry to trade.
      </Note>
    );
  }
  if (!isSegmentEnabled) return <InactiveSegmentNote segment={instrument.segment} />;

  const limitParams = limitPrice ? { orderType: 'LIMIT' as const, price: limitPrice } : undefined;
  const priceLabel = limitPrice ? ` at ${formatInstrumentPrice(limitPrice, instrument)}` : '';
  const openTicket = (side: 'BUY' | 'SELL') =>
    guardOrderAction(() =>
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

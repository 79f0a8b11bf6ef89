import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { InactiveSegmentNote } from '@/components/market/InactiveSegmentNote';
import { formatInstrumentPrice, formatQuantity } from '@/domain/numberFormat';
import type { Side } from '@/domain/orders/terms';
import { type HoldingPrice, valueHolding } from '@/domain/portfolio/holdings';
import { useIsSegmentEnabled } from '@/hooks/queries/client';
import type { Holding } from '@/hooks/queries/holdings';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';
import { useQuote } from '@/hooks/useQuote';

import { ValuationFigures } from './ValuationFigures';

interface HoldingSheetProps {
  holding: Holding;
  snapshotPrice: HoldingPrice | undefined;
  onClose: () => void;
}

export function HoldingSheet({ holding, snapshotPrice, onClose }: HoldingSheetProps) {
  const navigation = useNavigation();
  const guard = useOrderActionGuard();
  const { token, instrument, qty, t1Qty, collateralQty } = holding;
  const isSegmentEnabled = useIsSegmentEnabled(instrument.segment);
  const quote = useQuote(token);
  const price = quote ?? snapshotPrice;
  const unpledgedQty = qty - collateralQty;

  function openQuote() {
    onClose();
    navigation.navigate('Quote', { token });
  }

  function openTicket(side: Side, ticketQty?: number) {
    guard(() => {
      onClose();
      navigation.navigate('OrderTicket', { token, side, product: 'CNC', qty: ticketQty });
    });
  }

  return (
    <Sheet
      visible
      title={instrument.symbol}
      subtitle={`${instrument.exchange} · ${instrument.name}`}
      onClose={onClose}
      footer={
        <Row gap="sm" align="stretch">
          <Button grow variant="secondary" label="Quote" onPress={openQuote} />

          {isSegmentEnabled && <Button grow label="Buy" onPress={() => openTicket('BUY')} />}
          <Button
            grow
            variant="danger"
            // An inactive segment has no Buy or Sell, but the server accepts an exit in it.
            label={isSegmentEnabled ? 'Sell' : 'Exit holding'}
            disabled={unpledgedQty === 0}
            onPress={() => openTicket('SELL', unpledgedQty)}
          />
        </Row>
      }
    >
      <Column gap="sm">
        <ValuationFigures
          valuation={valueHolding(holding, price)}
          isStale={quote?.isStale ?? false}
        />
        <Divider />
        <ValueRow label="Quantity" value={formatQuantity(qty)} />
        <ValueRow label="Average cost" value={formatInstrumentPrice(holding.avgCost, instrument)} />
        <ValueRow label="Last price" value={formatInstrumentPrice(price?.ltp, instrument)} />
      </Column>
      {t1Qty > 0 && (
        <Note icon="hourglass-empty">
          {`T1: ${formatQuantity(t1Qty)} still on the way to your demat account. You can sell them.`}
        </Note>
      )}
      {collateralQty > 0 && (
        <Note icon="lock" color="brand">
          {`Pledged: ${formatQuantity(collateralQty)}. Ask support to release them before you sell.`}
        </Note>
      )}
      {!isSegmentEnabled && <InactiveSegmentNote segment={instrument.segment} />}
    </Sheet>
  );
}

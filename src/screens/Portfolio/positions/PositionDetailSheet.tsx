import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { InactiveSegmentNote } from '@/components/market/InactiveSegmentNote';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import { isBracketProduct } from '@/domain/orders/terms';
import { getConversionProduct, isPositionOpen } from '@/domain/portfolio/positions';
import { useIsSegmentEnabled } from '@/hooks/queries/client';
import type { Position } from '@/hooks/queries/positions';
import { useOrderActionGuard } from '@/hooks/useOrderActionGuard';

import { PositionFigures } from './PositionFigures';

export type PositionAction = 'squareOff' | 'convert' | 'protect';

const DELIVERY_WARNING =
  'This contract can settle by delivery. Close it before it expires, or you may have to pay for ' +
  'or deliver its full value.';

interface PositionDetailSheetProps {
  position: Position;
  onAction: (action: PositionAction) => void;
  onClose: () => void;
}

export function PositionDetailSheet({ position, onAction, onClose }: PositionDetailSheetProps) {
  const navigation = useNavigation();
  const { token, instrument, product, netQty } = position;
  const isOpen = isPositionOpen(position);
  const guard = useOrderActionGuard();
  const isSegmentEnabled = useIsSegmentEnabled(instrument.segment);

  function openQuote() {
    onClose();
    navigation.navigate('Quote', { token });
  }

  function openTicket() {
    onClose();
    navigation.navigate('OrderTicket', { token, product, side: netQty > 0 ? 'BUY' : 'SELL' });
  }

  // Natural widths, since equal thirds would break "Convert" with large text.
  const secondaryButton = { variant: 'secondary', size: 'small', style: { flexGrow: 1 } } as const;
  return (
    <Sheet
      visible
      title={getInstrumentTitle(instrument)}
      subtitle={`${getInstrumentSubtitle(instrument)} · ${product}`}
      onClose={onClose}
      footer={
        <Column gap="sm">
          <Row gap="sm" align="stretch">
            <Button {...secondaryButton} label="Quote" onPress={openQuote} />
            {isOpen && isSegmentEnabled && (
              <Button {...secondaryButton} label="Add" onPress={() => guard(openTicket)} />
            )}
            {getConversionProduct(position) && (
              <Button {...secondaryButton} label="Convert" onPress={() => onAction('convert')} />
            )}
          </Row>
          {isOpen && (
            <Row gap="sm" align="stretch">
              {!isBracketProduct(product) && (
                <Button grow icon="shield" label="Protect" onPress={() => onAction('protect')} />
              )}
              <Button
                grow
                variant="danger"
                label="Square off"
                onPress={() => onAction('squareOff')}
              />
            </Row>
          )}
        </Column>
      }
    >
      {position.warning && (
        <Note icon="error-outline" color="loss">
          {position.warning}
        </Note>
      )}
      {position.isDeliveryNear && (
        <Note icon="warning-amber" color="warning">
          {DELIVERY_WARNING}
        </Note>
      )}
      <PositionFigures position={position} />
      {!isSegmentEnabled && <InactiveSegmentNote segment={instrument.segment} />}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { Note } from '@/components/common/Note';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { type DecimalValue, parseDecimal } from '@/domain/decimal';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import {
  formatInstrumentPrice,
  formatQuantity,
  formatRupees,
  formatSignedRupees,
} from '@/domain/numberFormat';
import {
  describeNetQty,
  getConversionProduct,
  isBracketProduct,
  isPositionOpen,
} from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';

import { usePositionPnl } from './usePositionPnl';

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

  function openQuote() {
    onClose();
    navigation.navigate('Quote', { token });
  }

  function openTicket() {
    onClose();
    navigation.navigate('OrderTicket', { token, product, side: netQty > 0 ? 'BUY' : 'SELL' });
  }

  const secondaryButton = { grow: true, variant: 'secondary', size: 'small' } as const;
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
            {isOpen && <Button {...secondaryButton} label="Add" onPress={openTicket} />}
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
    </Sheet>
  );
}

function PositionFigures({ position }: { position: Position }) {
  const { instrument, protection, buyQty, sellQty } = position;
  const { ltp, pnl, isStale } = usePositionPnl(position);
  const isOpen = isPositionOpen(position);
  const showPrice = (price: DecimalValue | null) => formatInstrumentPrice(price, instrument);

  return (
    <Column gap="sm">
      <HeadlineAmount
        label="P&L before charges"
        value={formatSignedRupees(pnl.overall)}
        color={getPnlColor(pnl.overall, isStale)}
      />
      {position.carryForward && (
        <ValueRow label="Today's P&L" value={formatSignedRupees(pnl.today)} />
      )}
      <ValueRow label="Realised" value={formatSignedRupees(pnl.realised)} />
      <ValueRow label="Charges today" value={formatSignedRupees(-pnl.charges)} />
      <Divider />
      {isOpen && (
        <ValueRow
          label={describeNetQty(position)}
          value={`avg ${showPrice(position.averagePrice)}`}
        />
      )}
      {buyQty > 0 && (
        <ValueRow
          label={`${formatQuantity(buyQty)} bought today`}
          value={`avg ${showPrice(position.buyAvg)}`}
        />
      )}
      {sellQty > 0 && (
        <ValueRow
          label={`${formatQuantity(sellQty)} sold today`}
          value={`avg ${showPrice(position.sellAvg)}`}
        />
      )}
      <ValueRow label="Last price" value={showPrice(ltp)} />
      {protection?.stopLoss && (
        <ValueRow
          label={protection.trailStep ? 'Trailing stop-loss' : 'Stop-loss'}
          value={showPrice(protection.stopLoss)}
        />
      )}
      {protection?.target && <ValueRow label="Target" value={showPrice(protection.target)} />}
      {parseDecimal(position.margin) > 0 && (
        <ValueRow label="Margin used" value={formatRupees(position.margin)} />
      )}
    </Column>
  );
}

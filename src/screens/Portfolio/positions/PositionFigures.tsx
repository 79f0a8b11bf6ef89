import { Divider } from '@/components/common/Card';
import { ValueRow } from '@/components/common/LabelledValue';
import { Column } from '@/components/common/Stack';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { type DecimalValue, parseDecimal } from '@/domain/decimal';
import {
  formatInstrumentPrice,
  formatQuantity,
  formatRupees,
  formatSignedRupees,
} from '@/domain/numberFormat';
import { describeNetQty, isPositionOpen } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';

import { usePositionPnl } from './usePositionPnl';

export function PositionFigures({ position }: { position: Position }) {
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

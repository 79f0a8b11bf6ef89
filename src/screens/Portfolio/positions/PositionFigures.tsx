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

import { ExitOrderRows } from './ExitOrderRows';
import { usePositionPnl } from './usePositionPnl';

export function PositionFigures({ position }: { position: Position }) {
  const { instrument, protection, buyQty, sellQty } = position;
  const { ltp, pnl, isStale } = usePositionPnl(position);
  const isOpen = isPositionOpen(position);
  // Until part of it is exited or carried, the day's trades are the open quantity itself.
  const isSingleEntry = !position.carryForward && buyQty + sellQty === Math.abs(position.netQty);
  const formatLevel = (price: DecimalValue | null) => formatInstrumentPrice(price, instrument);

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
          value={`avg ${formatLevel(position.averagePrice)}`}
        />
      )}
      {buyQty > 0 && !isSingleEntry && (
        <ValueRow
          label={`${formatQuantity(buyQty)} bought today`}
          value={`avg ${formatLevel(position.buyAvg)}`}
        />
      )}
      {sellQty > 0 && !isSingleEntry && (
        <ValueRow
          label={`${formatQuantity(sellQty)} sold today`}
          value={`avg ${formatLevel(position.sellAvg)}`}
        />
      )}
      <ValueRow label="Last price" value={formatLevel(ltp)} />
      {protection?.stopLoss && (
        <ValueRow
          label={protection.trailStep ? 'Trailing stop-loss' : 'Stop-loss'}
          value={formatLevel(protection.stopLoss)}
        />
      )}
      {protection?.target && <ValueRow label="Target" value={formatLevel(protection.target)} />}
      {isOpen && <ExitOrderRows position={position} />}
      {parseDecimal(position.margin) > 0 && (
        <ValueRow label="Margin used" value={formatRupees(position.margin)} />
      )}
    </Column>
  );
}

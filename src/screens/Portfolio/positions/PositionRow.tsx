import { Pill } from '@/components/common/Pill';
import { AmountRow } from '@/components/portfolio/AmountRow';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import { formatInstrumentPrice, formatQuantity, formatSignedDecimal } from '@/domain/numberFormat';
import { isIntradayProduct } from '@/domain/orders/terms';
import { describeNetQty, isPositionOpen } from '@/domain/portfolio/positions';
import type { Position } from '@/hooks/queries/positions';

import { usePositionPnl } from './usePositionPnl';

interface PositionRowProps {
  position: Position;
  /** The instrument's holding includes shares that were bought today. */
  isInHoldings: boolean;
  onPress: () => void;
}

function describePosition(position: Position, isInHoldings: boolean): string {
  const { instrument, buyQty, sellQty, averagePrice } = position;
  if (isPositionOpen(position)) {
    return `${describeNetQty(position)} · avg ${formatInstrumentPrice(averagePrice, instrument)}`;
  }
  if (isInHoldings && position.product === 'CNC' && buyQty > sellQty) {
    return `${formatQuantity(buyQty - sellQty)} moved to Holdings`;
  }
  const sides = [
    buyQty > 0 && `${formatQuantity(buyQty)} bought`,
    sellQty > 0 && `${formatQuantity(sellQty)} sold`,
  ];
  return sides.filter(Boolean).join(' · ') || 'Settled';
}

export function PositionRow({ position, isInHoldings, onPress }: PositionRowProps) {
  const { instrument, product, carryForward } = position;
  const { ltp, pnl, isStale } = usePositionPnl(position);
  const isOpen = isPositionOpen(position);
  const productColor = isIntradayProduct(product) ? 'warning' : 'brand';
  const details: [string, string][] = [
    [describePosition(position, isInHoldings), `LTP ${formatInstrumentPrice(ltp, instrument)}`],
  ];
  // An option's title leaves out its expiry, and several expiries can be held at once.
  if (carryForward || instrument.instType === 'OPT') {
    const todayPnl = carryForward ? `Today ${formatSignedDecimal(pnl.today)}` : '';
    details.push([getInstrumentSubtitle(instrument), todayPnl]);
  }

  return (
    <AmountRow
      testID="position-row"
      title={getInstrumentTitle(instrument)}
      badges={
        <>
          <Pill label={product} color={isOpen ? productColor : 'foregroundMuted'} />
          {position.protection && <Pill label="PROTECTED" color="gain" />}
          {position.isDeliveryNear && <Pill label="DELIVERY DUE" color="highlight" />}
          {position.warning && <Pill label="NEEDS ATTENTION" color="loss" />}
        </>
      }
      amount={formatSignedDecimal(pnl.overall)}
      amountColor={getPnlColor(pnl.overall, isStale && isOpen)}
      details={details}
      onPress={onPress}
    />
  );
}

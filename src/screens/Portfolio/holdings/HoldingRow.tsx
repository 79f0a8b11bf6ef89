import { Pill } from '@/components/common/Pill';
import { AmountRow } from '@/components/portfolio/AmountRow';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import {
  formatCompactRupees,
  formatCount,
  formatInstrumentPrice,
  formatQuantity,
  formatSignedDecimal,
  formatSignedPercent,
} from '@/domain/numberFormat';
import { getReturnPercent, type HoldingPrice, valueHolding } from '@/domain/portfolio/holdings';
import type { Holding } from '@/hooks/queries/holdings';
import { useQuote } from '@/hooks/useQuote';

interface HoldingRowProps {
  holding: Holding;
  snapshotPrice: HoldingPrice | undefined;
  /** Shows today's P&L instead of the overall one. */
  showsToday: boolean;
  onPress: () => void;
}

export function HoldingRow({ holding, snapshotPrice, showsToday, onPress }: HoldingRowProps) {
  const { instrument, qty, t1Qty, collateralQty, avgCost } = holding;
  const quote = useQuote(holding.token);
  const price = quote ?? snapshotPrice;
  const { current, overallPnl, todayPnl } = valueHolding(holding, price);
  const pnl = showsToday ? todayPnl : overallPnl;
  const percent = formatSignedPercent(getReturnPercent(pnl, current));

  return (
    <AmountRow
      testID="holding-row"
      title={instrument.symbol}
      badges={
        <>
          {t1Qty > 0 && <Pill label={`T1: ${formatQuantity(t1Qty)}`} color="highlight" />}
          {collateralQty > 0 && <Pill label={`PLEDGED: ${formatQuantity(collateralQty)}`} />}
        </>
      }
      amount={formatSignedDecimal(pnl)}
      amountColor={getPnlColor(pnl, quote?.isStale)}
      details={[
        [
          `${formatCount(qty, 'share')} · avg ${formatInstrumentPrice(avgCost, instrument)}`,
          showsToday ? `Today ${percent}` : percent,
        ],
        [
          `Value ${formatCompactRupees(current)}`,
          `LTP ${formatInstrumentPrice(price?.ltp, instrument)}`,
        ],
      ]}
      onPress={onPress}
    />
  );
}

import { ValueRow } from '@/components/common/LabelledValue';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { type Scaled, toScaled } from '@/domain/decimal';
import { formatRupees, formatSignedPercent, formatSignedRupees } from '@/domain/numberFormat';
import { getReturnPercent, type Valuation } from '@/domain/portfolio/holdings';

const CRORE = toScaled(10_000_000);

interface ValuationFiguresProps {
  valuation: Valuation;
  isStale: boolean;
}

export function ValuationFigures({ valuation, isStale }: ValuationFiguresProps) {
  const { invested, current, overallPnl, todayPnl } = valuation;
  const getPnlProps = (pnl: Scaled) => ({
    // A crore and its percentage need the room that paise would take.
    value: `${formatSignedRupees(pnl, Math.abs(pnl) < CRORE ? 2 : 0)} (${formatSignedPercent(getReturnPercent(pnl, current))})`,
    color: getPnlColor(pnl, isStale),
  });
  return (
    <>
      <HeadlineAmount
        label="Current value"
        value={formatRupees(current)}
        color={isStale ? 'foregroundStale' : 'foreground'}
      />
      <ValueRow label="Invested" value={formatRupees(invested)} />
      <ValueRow label="Overall P&L" {...getPnlProps(overallPnl)} />
      <ValueRow label="Today's P&L" {...getPnlProps(todayPnl)} />
    </>
  );
}

import { HeroCard } from '@/components/common/Card';
import { Column } from '@/components/common/Stack';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { HeadlineAmount } from '@/components/portfolio/HeadlineAmount';
import { StatRow } from '@/components/portfolio/StatRow';
import { parseDecimal } from '@/domain/decimal';
import { formatSignedRupees } from '@/domain/numberFormat';
import { listPnlBars } from '@/domain/portfolio/pnlBars';
import type { DateRange } from '@/domain/time';
import type { PnlReport } from '@/hooks/queries/reports';

import { PnlBarChart } from './PnlBarChart';

export function PnlSummary({ report, range }: { report: PnlReport; range: DateRange }) {
  const { netPnl, realisedPnl, charges, days } = report;
  const gainDayCount = days.filter((day) => parseDecimal(day.netPnl) > 0).length;
  return (
    <Column gap="md">
      <HeroCard>
        <HeadlineAmount
          label="Realised P&L after charges"
          value={formatSignedRupees(netPnl)}
          color={getPnlColor(netPnl)}
        />
        <StatRow
          stats={[
            { label: 'Realised', value: formatSignedRupees(realisedPnl) },
            { label: 'Charges', value: formatSignedRupees(-parseDecimal(charges)) },
            { label: 'Days in profit', value: `${gainDayCount} of ${days.length}` },
          ]}
        />
      </HeroCard>
      {range.from !== range.to && <PnlBarChart bars={listPnlBars(days, range)} />}
    </Column>
  );
}

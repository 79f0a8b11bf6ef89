import { useState } from 'react';

import { getPagingProps } from '@/components/common/getPagingProps';
import { GroupedList } from '@/components/common/GroupedList';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Column } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { useDateRangeSheet } from '@/components/orders/useDateRangeSheet';
import { AmountRow } from '@/components/portfolio/AmountRow';
import { DateRangeChip, getLast30Days } from '@/components/portfolio/DateRangeChip';
import { getPnlColor } from '@/components/portfolio/getPnlColor';
import { SummarySkeleton } from '@/components/portfolio/SummarySkeleton';
import { getInstrumentSubtitle, getInstrumentTitle } from '@/domain/instrument';
import { formatDecimal, formatSignedDecimal } from '@/domain/numberFormat';
import {
  type InstrumentPnl,
  MAX_REPORT_DAY_COUNT,
  useInstrumentPnls,
  usePnlReport,
} from '@/hooks/queries/reports';
import { spacing } from '@/theme/themes';

import { PnlSummary } from './PnlSummary';
import { StatementButtons } from './StatementButtons';

function InstrumentPnlRow({ pnl: { instrument, netPnl, charges } }: { pnl: InstrumentPnl }) {
  return (
    <AmountRow
      title={getInstrumentTitle(instrument)}
      amount={formatSignedDecimal(netPnl)}
      amountColor={getPnlColor(netPnl)}
      details={[[getInstrumentSubtitle(instrument), `After charges of ${formatDecimal(charges)}`]]}
    />
  );
}

export function ReportsScreen() {
  const [range, setRange] = useState(getLast30Days);
  const { openSheet, emptyStateAction, sheet } = useDateRangeSheet(
    range,
    setRange,
    MAX_REPORT_DAY_COUNT,
  );
  const reportQuery = usePnlReport(range);
  const instrumentsQuery = useInstrumentPnls(range);

  return (
    <Screen title="Reports" scroll={false} footer={<StatementButtons range={range} />}>
      <DateRangeChip range={range} onPress={openSheet} />
      {sheet}
      <QueryState
        query={reportQuery}
        skeleton={<SummarySkeleton />}
        isEmpty={({ days }) => days.length === 0}
        empty={
          <StateMessage
            icon="bar-chart"
            title="No trades on these dates"
            message="Your profit, loss and charges show here."
            action={emptyStateAction}
          />
        }
      >
        {(report) => (
          <GroupedList
            {...getPagingProps(instrumentsQuery)}
            data={instrumentsQuery.data ?? []}
            keyExtractor={({ instrument }) => instrument.token}
            onRefresh={() => Promise.all([reportQuery.refetch(), instrumentsQuery.refetch()])}
            renderRow={(pnl) => <InstrumentPnlRow pnl={pnl} />}
            ListHeaderComponent={
              <Column gap="lg" style={{ paddingBottom: spacing.sm }}>
                <PnlSummary key={`${range.from}/${range.to}`} report={report} range={range} />
                <SectionLabel>By instrument</SectionLabel>
              </Column>
            }
            ListEmptyComponent={
              <QueryState query={instrumentsQuery} skeleton={<SkeletonRows rowCount={3} />}>
                {() => null}
              </QueryState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { getPagingProps } from '@/components/common/getPagingProps';
import { GroupedList } from '@/components/common/GroupedList';
import { QueryState } from '@/components/common/QueryState';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { useDateRangeSheet } from '@/components/orders/useDateRangeSheet';
import { AmountRow } from '@/components/portfolio/AmountRow';
import { DateRangeChip, getLast30Days } from '@/components/portfolio/DateRangeChip';
import { formatDecimal, formatSignedDecimal, getDirection } from '@/domain/numberFormat';
import { formatDateTime } from '@/domain/time';
import { type LedgerEntry, useLedger } from '@/hooks/queries/funds';
import { MAX_REPORT_DAY_COUNT, useShareStatement } from '@/hooks/queries/reports';

const KIND_LABELS: Record<LedgerEntry['kind'], string> = {
  openingBalance: 'Opening balance',
  payIn: 'Funds added',
  payout: 'Withdrawal',
  trade: 'Trade',
  charges: 'Charges',
  settlement: 'Settlement',
  adjustment: 'Adjustment',
};

function LedgerRow({ entry: { kind, amount, description, balance, ts } }: { entry: LedgerEntry }) {
  const title = KIND_LABELS[kind];
  const detail = description.replace(`${title}: `, '');
  return (
    <AmountRow
      title={title}
      amount={formatSignedDecimal(amount)}
      amountColor={getDirection(amount) === 'gain' ? 'gain' : 'foreground'}
      details={[
        ...(detail === title ? [] : [[detail, ''] as const]),
        [formatDateTime(ts), `Balance ${formatDecimal(balance)}`],
      ]}
    />
  );
}

export function LedgerScreen() {
  const [range, setRange] = useState(getLast30Days);
  const { openSheet, emptyStateAction, sheet } = useDateRangeSheet(
    range,
    setRange,
    MAX_REPORT_DAY_COUNT,
  );
  const query = useLedger(range);
  const sharing = useShareStatement('ledger');

  return (
    <Screen
      title="Ledger"
      scroll={false}
      actions={
        <Button
          variant="text"
          size="small"
          icon="share"
          label="CSV"
          aria-label="Share the ledger as CSV"
          loading={sharing.isPending}
          onPress={() => sharing.mutate(range)}
        />
      }
    >
      <DateRangeChip range={range} onPress={openSheet} />
      {sheet}
      <QueryState
        query={query}
        isEmpty={(entries) => entries.length === 0}
        empty={
          <StateMessage
            icon="receipt-long"
            title="No money moved"
            message="Nothing came in or went out on these dates."
            action={emptyStateAction}
          />
        }
      >
        {(entries) => (
          <GroupedList
            {...getPagingProps(query)}
            data={entries}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            renderRow={(entry) => <LedgerRow entry={entry} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

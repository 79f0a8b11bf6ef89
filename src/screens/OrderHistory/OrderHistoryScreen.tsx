import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { PagedCardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { OrderCard } from '@/components/orders/OrderCard';
import { useDateRangeSheet } from '@/components/orders/useDateRangeSheet';
import { getRecentRange } from '@/domain/dateRange';
import { GROUP_LABELS } from '@/domain/orders/status';
import { type DateRange, formatDateRange, getIstDate } from '@/domain/time';
import { useOrderHistory } from '@/hooks/queries/orders';
import { getServerTime } from '@/services/realtime/serverTime';

const DEFAULT_DAY_COUNT = 7;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'executed', label: GROUP_LABELS.executed },
  { value: 'closed', label: GROUP_LABELS.closed },
] as const;

function getDefaultRange(): DateRange {
  return getRecentRange(getIstDate(getServerTime()), DEFAULT_DAY_COUNT);
}

export function OrderHistoryScreen() {
  const [range, setRange] = useState(getDefaultRange);
  const [filter, setFilter] = useState<'all' | 'executed' | 'closed'>('all');
  const { openSheet, emptyStateAction, sheet } = useDateRangeSheet(range, setRange);
  const query = useOrderHistory(range, filter === 'all' ? undefined : filter);

  return (
    <Screen
      title="Order history"
      subtitle={formatDateRange(range)}
      scroll={false}
      actions={<IconButton icon="calendar-month" label="Choose dates" onPress={openSheet} />}
    >
      <SegmentedControl
        label="Order status"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      <QueryState
        query={query}
        skeleton={<CardSkeletons />}
        isEmpty={(orders) => orders.length === 0}
        empty={
          <StateMessage
            icon="history"
            title="No orders on these dates"
            message="Try a longer period."
            action={emptyStateAction}
          />
        }
      >
        {(orders) => (
          <PagedCardList
            key={`${filter}/${range.from}/${range.to}`}
            query={query}
            data={orders}
            renderItem={({ item }) => <OrderCard order={item} />}
          />
        )}
      </QueryState>
      {sheet}
    </Screen>
  );
}

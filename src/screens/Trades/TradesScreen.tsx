import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { PagedCardList } from '@/components/orders/CardList';
import { CardSkeletons } from '@/components/orders/CardSkeletons';
import { useDateRangeSheet } from '@/components/orders/useDateRangeSheet';
import { type DateRange, formatDateRange } from '@/domain/time';
import { useTrades } from '@/hooks/queries/trades';

import { TradeCard } from './TradeCard';

export function TradesScreen() {
  const [range, setRange] = useState<DateRange>();
  const { openSheet, emptyStateAction, sheet } = useDateRangeSheet(range, setRange);
  const query = useTrades(range);

  return (
    <Screen
      title="Trades"
      subtitle={range ? formatDateRange(range) : 'Today'}
      scroll={false}
      actions={<IconButton icon="calendar-month" label="Choose dates" onPress={openSheet} />}
    >
      <QueryState
        query={query}
        skeleton={<CardSkeletons />}
        isEmpty={(trades) => trades.length === 0}
        empty={
          <StateMessage
            icon="swap-horiz"
            title={range ? 'No trades on these dates' : 'No trades today'}
            message="Each fill of an order shows here, with its price and charges."
            action={emptyStateAction}
          />
        }
      >
        {(trades) => (
          <PagedCardList
            key={`${range?.from}/${range?.to}`}
            query={query}
            data={trades}
            renderItem={({ item }) => <TradeCard trade={item} />}
          />
        )}
      </QueryState>
      {sheet}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { getPagingProps } from '@/components/common/getPagingProps';
import { GroupedList } from '@/components/common/GroupedList';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Column } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { SummarySkeleton } from '@/components/portfolio/SummarySkeleton';
import { TransferReceipt } from '@/components/portfolio/TransferReceipt';
import { useFunds, useTransfers } from '@/hooks/queries/funds';
import { spacing } from '@/theme/themes';

import { FundsSummary } from './FundsSummary';
import { TransferRow } from './TransferRow';

export function FundsScreen() {
  const navigation = useNavigation();
  const fundsQuery = useFunds();
  const transfersQuery = useTransfers();
  const [selectedId, setSelectedId] = useState<string>();
  const transfers = transfersQuery.data ?? [];
  const selected = transfers.find(({ id }) => id === selectedId);

  return (
    <Screen
      title="Funds"
      scroll={false}
      actions={
        <Button
          variant="text"
          size="small"
          label="Ledger"
          onPress={() => navigation.navigate('Ledger')}
        />
      }
    >
      <QueryState query={fundsQuery} skeleton={<SummarySkeleton />}>
        {(funds) => (
          <GroupedList
            {...getPagingProps(transfersQuery)}
            data={transfers}
            keyExtractor={({ id }) => id}
            onRefresh={() => Promise.all([fundsQuery.refetch(), transfersQuery.refetch()])}
            renderRow={(transfer) => (
              <TransferRow transfer={transfer} onPress={() => setSelectedId(transfer.id)} />
            )}
            ListHeaderComponent={
              <Column gap="lg" style={{ paddingBottom: spacing.sm }}>
                <FundsSummary funds={funds} />
                <SectionLabel>Transfers</SectionLabel>
              </Column>
            }
            ListEmptyComponent={
              <QueryState query={transfersQuery} skeleton={<SkeletonRows rowCount={2} />}>
                {() => (
                  <Card>
                    <Note icon="swap-vert" color="brand">
                      Money that you add or withdraw appears here, with its status.
                    </Note>
                  </Card>
                )}
              </QueryState>
            }
          />
        )}
      </QueryState>
      {selected && (
        <Sheet visible title="Transfer" onClose={() => setSelectedId(undefined)}>
          <TransferReceipt transfer={selected} />
        </Sheet>
      )}
    </Screen>
  );
}

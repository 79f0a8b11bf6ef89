import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { GroupedList } from '@/components/common/GroupedList';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { Column } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { UniverseSelector } from '@/components/market/UniverseSelector';
import { formatQuantity } from '@/domain/numberFormat';
import { formatCondition, type ScanDefinition } from '@/domain/scans';
import { formatListTime } from '@/domain/universe';
import { useScanCatalog, useScanResults } from '@/hooks/queries/scans';
import { useConnection } from '@/hooks/useConnection';
import { useMarketState } from '@/hooks/useMarketState';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

import { ScanMatchRow } from './ScanMatchRow';

export type ScanResultsParams = {
  scan: ScanDefinition;
  /** A template's own wording, shown instead of its conditions. */
  description?: string;
  /** Marks a trial run from the editor, which is one step back. */
  isDraft?: boolean;
};

export function ScanResultsScreen({ route }: StaticScreenProps<ScanResultsParams>) {
  const { scan, description, isDraft } = route.params;
  const navigation = useNavigation();
  const fields = useScanCatalog().data?.fields ?? [];
  const query = useScanResults(scan);
  const isStale = useConnection().isOffline || query.isError;
  const isClosed = useMarketState(scan.universe) === 'closed';
  const editScan = () =>
    isDraft ? navigation.goBack() : navigation.navigate('ScanEditor', { scan });

  return (
    <Screen
      title={scan.name || 'New scan'}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="refresh"
            label="Run again"
            disabled={query.isFetching}
            onPress={() => void query.refetch()}
          />
          <IconButton icon="tune" label="Edit scan" onPress={editScan} />
        </>
      }
    >
      <UniverseSelector
        universe={scan.universe}
        onChange={(universe) => navigation.setParams({ scan: { ...scan, universe } })}
      />
      <Note icon="filter-list" color="brand">
        {description ??
          scan.conditions.map((condition) => formatCondition(condition, fields)).join(' and ')}
      </Note>
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateMessage
            icon="radar"
            title="No matches right now"
            message="Loosen a condition, try another segment or run the scan again later."
            action={{ label: 'Edit conditions', onPress: editScan }}
          />
        }
      >
        {(results) => (
          <GroupedList
            data={results.items}
            keyExtractor={({ token }) => token}
            onRefresh={query.refetch}
            ListHeaderComponent={<ResultSummary results={results} isClosed={isClosed} />}
            renderRow={(match) => <ScanMatchRow match={match} fields={fields} isStale={isStale} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

interface ResultSummaryProps {
  results: Schema<'ScanResult'>;
  isClosed: boolean;
}

function ResultSummary({ results, isClosed }: ResultSummaryProps) {
  const { items, matchCount, scannedCount } = results;
  const order = items.length < matchCount ? `The ${items.length} most traded` : 'Most traded first';
  return (
    <Column style={{ marginBottom: spacing.sm }}>
      <Text weight="semibold">
        {`${formatQuantity(matchCount)} of ${formatQuantity(scannedCount)} ${matchCount === 1 ? 'matches' : 'match'}`}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {`${order} · ${formatListTime(results, getServerTime(), isClosed)}`}
      </Text>
    </Column>
  );
}

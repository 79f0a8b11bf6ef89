import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { PullToRefresh } from '@/components/common/PullToRefresh';
import { CachedDataNote, QueryState } from '@/components/common/QueryState';
import { RetryNote } from '@/components/common/RetryNote';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SkeletonRows } from '@/components/common/Skeleton';
import { formatCount } from '@/domain/numberFormat';
import { MAX_CONDITION_COUNT } from '@/domain/scans';
import { formatTimestamp } from '@/domain/time';
import { changeUniverse, DEFAULT_UNIVERSE, formatUniverse } from '@/domain/universe';
import { useSavedScans, useScanCatalog } from '@/hooks/queries/scans';
import type { Schema } from '@/services/api/types';
import { getServerTime } from '@/services/realtime/serverTime';
import { spacing } from '@/theme/themes';

const DIRECTION_ICONS = {
  up: { icon: 'trending-up', color: 'gain' },
  down: { icon: 'trending-down', color: 'loss', titleColor: 'foreground' },
  none: { icon: 'bolt', color: 'highlight' },
} as const;

export function ScannerSection() {
  const catalogQuery = useScanCatalog();
  const scansQuery = useSavedScans();
  const refetchAll = () => Promise.all([catalogQuery.refetch(), scansQuery.refetch()]);
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={refetchAll} />}
      contentContainerStyle={{ flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg }}
    >
      <QueryState query={{ ...catalogQuery, refetch: refetchAll }} showsAge={false}>
        {({ templateGroups }) => (
          <>
            <SavedScans query={scansQuery} />
            {templateGroups.map((group) => (
              <TemplateGroup key={group.name} group={group} />
            ))}
          </>
        )}
      </QueryState>
    </ScrollView>
  );
}

function describeScan({ universe, conditions, lastRun }: Schema<'Scan'>): string {
  const runText = lastRun ? `Run ${formatTimestamp(lastRun, getServerTime())}` : 'Not run yet';
  return `${formatUniverse(universe)} · ${formatCount(conditions.length, 'condition')} · ${runText}`;
}

function SavedScans({ query }: { query: ReturnType<typeof useSavedScans> }) {
  const navigation = useNavigation();
  return (
    <>
      <CachedDataNote query={query} />
      <SectionLabel>My scans</SectionLabel>
      {query.isPending && <SkeletonRows rowCount={1} />}
      {query.isError && !query.data && (
        <RetryNote message="Your saved scans did not load." query={query} />
      )}
      <RowGroup>
        {query.data?.map((scan) => (
          <ListRow
            key={scan.id}
            icon="radar"
            title={scan.name}
            subtitle={describeScan(scan)}
            onPress={() => navigation.navigate('ScanResults', { scan })}
          />
        ))}
        <ListRow
          icon="add"
          title="New scan"
          subtitle={`Combine up to ${MAX_CONDITION_COUNT} conditions of your own`}
          onPress={() => navigation.navigate('ScanEditor', {})}
        />
      </RowGroup>
    </>
  );
}

function TemplateGroup({ group }: { group: Schema<'TemplateGroup'> }) {
  const navigation = useNavigation();
  const universe = changeUniverse(DEFAULT_UNIVERSE, { segment: group.defaultSegment });
  return (
    <>
      <SectionLabel>{group.name}</SectionLabel>
      <RowGroup>
        {group.templates.map(({ id, direction, name, description, conditions }) => (
          <ListRow
            key={id}
            {...DIRECTION_ICONS[direction]}
            title={name}
            subtitle={description}
            onPress={() =>
              navigation.navigate('ScanResults', {
                scan: { name, universe, conditions },
                description,
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

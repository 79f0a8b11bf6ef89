import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { formatTimestamp } from '@/domain/time';
import { useConnection } from '@/hooks/useConnection';
import { getErrorMessage } from '@/services/api/errors';
import { getServerTime } from '@/services/realtime/serverTime';

import { Note } from './Note';
import { SkeletonRows } from './Skeleton';
import { StateMessage } from './StateMessage';

type QueryStatus = Pick<UseQueryResult, 'error' | 'isFetching' | 'dataUpdatedAt'>;

interface QueryStateProps<Data> {
  query: QueryStatus & { data: Data | undefined; refetch: () => unknown };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Pass false for reference data, whose age tells the client nothing. */
  showsAge?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, error, empty state or data, and the age of data that may be old. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  showsAge = true,
  children,
}: QueryStateProps<Data>) {
  const { data, error } = query;
  if (data === undefined) {
    if (!error) return skeleton;
    return (
      <StateMessage
        icon="cloud-off"
        color="loss"
        title="This did not load"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: () => query.refetch(), loading: query.isFetching }}
      />
    );
  }
  return (
    <>
      {showsAge && <CachedDataNote query={query} />}
      {isEmpty?.(data) ? empty : children(data)}
    </>
  );
}

/** Queries are stamped by the phone's clock, and every other time on screen is the server's. */
function formatUpdateTime(dataUpdatedAt: number): string {
  const now = getServerTime();
  return formatTimestamp(now - (Date.now() - dataUpdatedAt), now);
}

export function CachedDataNote({ query }: { query: QueryStatus }) {
  const { isOffline } = useConnection();
  if (!(query.error || isOffline) || query.dataUpdatedAt === 0) return null;
  return (
    <Note icon="history" color="warning">
      {`Last updated ${formatUpdateTime(query.dataUpdatedAt)}`}
    </Note>
  );
}

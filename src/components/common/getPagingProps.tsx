import { spacing } from '@/theme/themes';

import { Button } from './Button';

export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** Returns the props that make a list load its next page as its end comes into view. */
export function getPagingProps(query: PagedQuery) {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  return {
    onEndReached: () => hasNextPage && !isFetching && void fetchNextPage(),
    ListFooterComponent: hasNextPage ? (
      <Button
        size="small"
        variant="text"
        label={isFetchNextPageError ? 'Could not load more. Retry' : 'Show more'}
        loading={isFetching}
        style={{ marginTop: spacing.md }}
        onPress={() => fetchNextPage()}
      />
    ) : null,
  };
}

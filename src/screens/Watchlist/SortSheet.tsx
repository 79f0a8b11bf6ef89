import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { type SortOrder, sortTokens, type Watchlist } from '@/domain/watchlists';
import { useQuotes } from '@/hooks/useQuote';
import { pushToast } from '@/stores/toasts';
import { reorderWatchlist, useWatchlistInstruments } from '@/stores/watchlists';

const SORT_OPTIONS: { order: SortOrder; label: string; icon: IconName }[] = [
  { order: 'name', label: 'Name, A to Z', icon: 'sort' },
  { order: 'gain', label: 'Gainers first', icon: 'trending-up' },
  { order: 'loss', label: 'Losers first', icon: 'trending-down' },
  { order: 'price', label: 'Highest price first', icon: 'currency-rupee' },
  { order: 'exchange', label: 'Exchange', icon: 'account-balance' },
];

/** Sorts once. Rows that kept re-sorting on live prices would move under the thumb. */
export function SortSheet({ watchlist, onClose }: { watchlist: Watchlist; onClose: () => void }) {
  const { tokens } = watchlist;
  const instruments = useWatchlistInstruments(watchlist);
  const quotes = useQuotes(tokens);

  function sortRows(order: SortOrder) {
    onClose();
    pushToast({
      message: `Sorted ${watchlist.name}`,
      action: { label: 'Undo', onPress: () => void reorderWatchlist(watchlist.id, tokens) },
    });
    void reorderWatchlist(watchlist.id, sortTokens(instruments, order, quotes));
  }

  return (
    <Sheet visible title="Sort by" subtitle={watchlist.name} onClose={onClose}>
      <RowGroup>
        {SORT_OPTIONS.map(({ order, label, icon }) => (
          <ListRow
            key={order}
            title={label}
            icon={icon}
            trailing={null}
            onPress={() => sortRows(order)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

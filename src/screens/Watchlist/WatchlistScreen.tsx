import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { GroupedList } from '@/components/common/GroupedList';
import { IconButton } from '@/components/common/IconButton';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Row } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { MarketStatusPill } from '@/components/market/MarketStatusPill';
import { SimulatedPricesMark } from '@/components/market/SimulatedPricesMark';
import {
  MAX_INSTRUMENT_COUNT,
  MAX_WATCHLIST_COUNT,
  type Watchlist,
  WATCHLIST_LIMIT_MESSAGE,
} from '@/domain/watchlists';
import { refetchActiveQueries } from '@/hooks/queries/refetchActiveQueries';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOwnershipLabels } from '@/hooks/useOwnershipLabels';
import { useConnectionStore } from '@/stores/connection';
import { pushToast } from '@/stores/toasts';
import {
  selectWatchlist,
  useActiveWatchlist,
  useWatchlistInstruments,
  useWatchlists,
  useWatchlistStore,
} from '@/stores/watchlists';
import { spacing } from '@/theme/themes';

import { IndexStrip } from './IndexStrip';
import { SearchEntry } from './SearchEntry';
import { SortSheet } from './SortSheet';
import { WatchlistMenu } from './WatchlistMenu';
import { WatchlistNameForm } from './WatchlistNameForm';
import { WatchlistRow } from './WatchlistRow';

// A drawn row is subscribed, so the list draws only one row beyond each edge of the screen.
const DRAW_DISTANCE = 60;

export function WatchlistScreen() {
  const navigation = useNavigation();
  const isLoaded = useWatchlistStore((state) => state.isLoaded);
  const watchlists = useWatchlists();
  const watchlist = useActiveWatchlist();
  const instruments = useWatchlistInstruments(watchlist);
  const isLargeText = useIsLargeText();
  const [openSheet, setOpenSheet] = useState<'sort' | 'menu' | 'create'>();
  const closeSheet = () => setOpenSheet(undefined);
  const openSearch = () => navigation.navigate('Search');
  const rowCount = instruments.length;
  // A list with commodities is still live in the evening, after NSE has closed.
  const statusSegment = useConnectionStore(({ marketStates }) => {
    const segments = instruments.map(({ segment }) => segment);
    return segments.find((segment) => marketStates[segment] === 'open') ?? segments[0];
  });

  function startNewWatchlist() {
    if (watchlists.length < MAX_WATCHLIST_COUNT) setOpenSheet('create');
    else pushToast({ message: WATCHLIST_LIMIT_MESSAGE, tone: 'warning' });
  }

  return (
    <Screen
      kind="tab"
      title="Watchlist"
      titleAccessory={<MarketStatusPill segment={statusSegment} />}
      scroll={false}
      actions={
        <>
          {rowCount > 1 && (
            <IconButton icon="swap-vert" label="Sort" onPress={() => setOpenSheet('sort')} />
          )}
          <IconButton icon="more-vert" label="List options" onPress={() => setOpenSheet('menu')} />
        </>
      }
    >
      {rowCount > 0 && !isLargeText && <IndexStrip />}
      <SearchEntry rowCount={rowCount} onPress={openSearch} />
      <SegmentedControl
        label="Lists"
        layout="scroll"
        options={watchlists.map(({ id, name }) => ({ value: id, label: name }))}
        value={watchlist.id}
        onChange={(id) => void selectWatchlist(id)}
        trailing={
          <Row gap="sm" justify="space-between" style={{ flexGrow: 1 }}>
            <Chip icon="add" aria-label="New list" onPress={startNewWatchlist} />
            <SimulatedPricesMark />
          </Row>
        }
      />
      {!isLoaded && <SkeletonRows />}
      {isLoaded && rowCount === 0 && (
        <StateMessage
          icon="bookmark-add"
          title="Add instruments from Search"
          message={`Follow live prices of up to ${MAX_INSTRUMENT_COUNT} shares and contracts in each list.`}
          action={{ label: 'Search instruments', onPress: openSearch }}
        />
      )}
      {rowCount > 0 && <WatchlistRows key={watchlist.id} watchlist={watchlist} />}

      {openSheet === 'sort' && <SortSheet watchlist={watchlist} onClose={closeSheet} />}
      {openSheet === 'menu' && <WatchlistMenu watchlist={watchlist} onClose={closeSheet} />}
      <Sheet visible={openSheet === 'create'} title="New list" onClose={closeSheet}>
        <WatchlistNameForm onDone={closeSheet} />
      </Sheet>
    </Screen>
  );
}

function WatchlistRows({ watchlist }: { watchlist: Watchlist }) {
  const instruments = useWatchlistInstruments(watchlist);
  const isLargeText = useIsLargeText();
  const ownershipLabels = useOwnershipLabels();
  return (
    <GroupedList
      data={instruments}
      keyExtractor={(instrument) => instrument.token}
      drawDistance={DRAW_DISTANCE}
      onRefresh={refetchActiveQueries}
      // With large text a fixed strip would leave no room for the rows.
      ListFooterComponent={isLargeText ? <IndexStrip /> : null}
      ListFooterComponentStyle={{ marginTop: spacing.md }}
      renderRow={(instrument) => (
        <WatchlistRow
          watchlistId={watchlist.id}
          instrument={instrument}
          ownershipLabel={ownershipLabels.get(instrument.token)}
        />
      )}
    />
  );
}

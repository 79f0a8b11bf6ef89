import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';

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
import { useConnectionStore } from '@/stores/connection';
import { pushToast } from '@/stores/toasts';
import {
  selectWatchlist,
  useActiveWatchlist,
  useWatchlists,
  useWatchlistStore,
} from '@/stores/watchlists';

import { IndexStrip } from './IndexStrip';
import { SearchEntry } from './SearchEntry';
import { SortSheet } from './SortSheet';
import { useOwnershipLabels } from './useOwnershipLabels';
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
  const [openSheet, setOpenSheet] = useState<'sort' | 'menu' | 'create'>();
  const closeSheet = () => setOpenSheet(undefined);
  const openSearch = () => navigation.navigate('Search');
  const rowCount = watchlist.instruments.length;
  // A list with commodities is still live in the evening, after NSE has closed.
  const statusSegment = useConnectionStore(({ marketStates }) => {
    const segments = watchlist.instruments.map(({ segment }) => segment);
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
      subtitle={
        <Row>
          <SimulatedPricesMark />
        </Row>
      }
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
      {rowCount > 0 && <IndexStrip />}
      <SearchEntry rowCount={rowCount} onPress={openSearch} />
      <SegmentedControl
        label="Lists"
        layout="scroll"
        options={watchlists.map(({ id, name }) => ({ value: id, label: name }))}
        value={watchlist.id}
        onChange={(id) => void selectWatchlist(id)}
        trailing={<Chip icon="add" aria-label="New list" onPress={startNewWatchlist} />}
      />
      {!isLoaded && <SkeletonRows />}
      {isLoaded && rowCount === 0 && (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <StateMessage
            icon="bookmark-add"
            title="Add instruments from Search"
            message={`Follow live prices of up to ${MAX_INSTRUMENT_COUNT} shares and contracts in each list.`}
            action={{ label: 'Search instruments', onPress: openSearch }}
          />
        </ScrollView>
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
  const queryClient = useQueryClient();
  const ownershipLabels = useOwnershipLabels();
  return (
    <GroupedList
      data={watchlist.instruments}
      keyExtractor={(instrument) => instrument.token}
      drawDistance={DRAW_DISTANCE}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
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

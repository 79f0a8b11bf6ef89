import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { MAX_INSTRUMENT_COUNT } from '@/domain/watchlists';
import { addToWatchlist, removeFromWatchlist, useWatchlists } from '@/stores/watchlists';

interface AddToListSheetProps {
  instrument: InstrumentSummary;
  onClose: () => void;
}

export function AddToListSheet({ instrument, onClose }: AddToListSheetProps) {
  const watchlists = useWatchlists();
  return (
    <Sheet
      visible
      title="Add to list"
      subtitle={getInstrumentTitle(instrument)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <RowGroup>
        {watchlists.map((watchlist) => {
          const isListed = watchlist.tokens.includes(instrument.token);
          return (
            <ListRow
              key={watchlist.id}
              role="checkbox"
              aria-checked={isListed}
              title={watchlist.name}
              value={`${watchlist.tokens.length} / ${MAX_INSTRUMENT_COUNT}`}
              trailing={
                <Icon
                  name={isListed ? 'check-box' : 'check-box-outline-blank'}
                  color={isListed ? 'brand' : 'foregroundMuted'}
                />
              }
              onPress={() =>
                void (isListed
                  ? removeFromWatchlist(watchlist.id, instrument.token)
                  : addToWatchlist(watchlist.id, instrument))
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

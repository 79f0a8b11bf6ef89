import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { checkWatchlistName, MAX_NAME_LENGTH, type Watchlist } from '@/domain/watchlists';
import { createWatchlist, renameWatchlist, useWatchlists } from '@/stores/watchlists';

interface WatchlistNameSheetProps {
  /** The list to rename. Without one, the sheet creates a list. */
  watchlist?: Watchlist;
  onClose: () => void;
}

export function WatchlistNameSheet({ watchlist, onClose }: WatchlistNameSheetProps) {
  const otherWatchlists = useWatchlists().filter(({ id }) => id !== watchlist?.id);
  const [name, setName] = useState(watchlist?.name ?? '');
  const [error, setError] = useState<string>();

  function saveName() {
    const nameError = checkWatchlistName(name, otherWatchlists);
    if (nameError) return setError(nameError);
    onClose();
    void (watchlist ? renameWatchlist(watchlist.id, name) : createWatchlist(name));
  }

  return (
    <Sheet
      visible
      title={watchlist ? 'Rename list' : 'New list'}
      onClose={onClose}
      footer={<Button label={watchlist ? 'Save name' : 'Create list'} onPress={saveName} />}
    >
      <TextField
        autoFocus
        label="List name"
        hint={`${name.length} / ${MAX_NAME_LENGTH}`}
        placeholder="Banks"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

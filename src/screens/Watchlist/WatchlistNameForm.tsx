import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { checkWatchlistName, MAX_NAME_LENGTH, type Watchlist } from '@/domain/watchlists';
import { createWatchlist, renameWatchlist, useWatchlists } from '@/stores/watchlists';

interface WatchlistNameFormProps {
  /** The list to rename. Without one, the form creates a list. */
  watchlist?: Watchlist;
  onDone: () => void;
}

export function WatchlistNameForm({ watchlist, onDone }: WatchlistNameFormProps) {
  const otherWatchlists = useWatchlists().filter(({ id }) => id !== watchlist?.id);
  const [name, setName] = useState(watchlist?.name ?? '');
  const [error, setError] = useState<string>();

  function saveName() {
    const nameError = checkWatchlistName(name, otherWatchlists);
    if (nameError) return setError(nameError);
    onDone();
    void (watchlist ? renameWatchlist(watchlist.id, name) : createWatchlist(name));
  }

  return (
    <>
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
      <Button label={watchlist ? 'Save name' : 'Create list'} onPress={saveName} />
    </>
  );
}

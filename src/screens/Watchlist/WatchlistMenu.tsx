import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/numberFormat';
import type { Watchlist } from '@/domain/watchlists';
import { deleteWatchlist } from '@/stores/watchlists';

import { WatchlistNameForm } from './WatchlistNameForm';

interface WatchlistMenuProps {
  watchlist: Watchlist;
  onClose: () => void;
}

/** Every step shares one sheet: iOS cannot present a modal while another is being dismissed. */
export function WatchlistMenu({ watchlist, onClose }: WatchlistMenuProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const { id, name, tokens } = watchlist;
  const titles = { menu: name, rename: `Rename ${name}`, delete: `Delete ${name}?` };

  function openEditor() {
    onClose();
    navigation.navigate('EditWatchlist');
  }

  function confirmDeletion() {
    onClose();
    void deleteWatchlist(id);
  }

  return (
    <Sheet
      visible
      title={titles[step]}
      subtitle={formatCount(tokens.length, 'instrument')}
      onClose={onClose}
    >
      {step === 'menu' && (
        <RowGroup>
          {tokens.length > 0 && (
            <ListRow icon="drag-handle" title="Reorder or remove" onPress={openEditor} />
          )}
          <ListRow icon="edit" title="Rename list" onPress={() => setStep('rename')} />
          <ListRow
            icon="delete"
            color="loss"
            title="Delete list"
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      )}
      {step === 'rename' && <WatchlistNameForm watchlist={watchlist} onDone={onClose} />}
      {step === 'delete' && (
        <>
          <Text color="foregroundMuted">
            This cannot be undone. Your holdings and orders stay as they are.
          </Text>
          <Button variant="danger" label="Delete" onPress={confirmDeletion} />
          <Button variant="secondary" label="Keep list" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}

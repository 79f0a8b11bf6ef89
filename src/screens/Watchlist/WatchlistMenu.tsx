import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Sheet } from '@/components/common/Sheet';
import { formatCount } from '@/domain/numberFormat';
import type { Watchlist } from '@/domain/watchlists';
import { deleteWatchlist } from '@/stores/watchlists';

import { WatchlistNameSheet } from './WatchlistNameSheet';

interface WatchlistMenuProps {
  watchlist: Watchlist;
  onClose: () => void;
}

export function WatchlistMenu({ watchlist, onClose }: WatchlistMenuProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const rowCount = watchlist.instruments.length;

  if (step === 'rename') return <WatchlistNameSheet watchlist={watchlist} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        visible
        destructive
        title={`Delete ${watchlist.name}?`}
        message={`It has ${formatCount(rowCount, 'instrument')}. Your holdings and orders stay as they are.`}
        confirmLabel="Delete list"
        onCancel={onClose}
        onConfirm={() => {
          onClose();
          void deleteWatchlist(watchlist.id);
        }}
      />
    );
  }
  return (
    <Sheet
      visible
      title={watchlist.name}
      subtitle={formatCount(rowCount, 'instrument')}
      onClose={onClose}
    >
      <RowGroup>
        {rowCount > 0 && (
          <ListRow
            icon="drag-handle"
            title="Reorder or remove"
            onPress={() => {
              onClose();
              navigation.navigate('EditWatchlist');
            }}
          />
        )}
        <ListRow icon="edit" title="Rename list" onPress={() => setStep('rename')} />
        <ListRow icon="delete" color="loss" title="Delete list" onPress={() => setStep('delete')} />
      </RowGroup>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import {
  removeFromWatchlistWithUndo,
  reorderWatchlist,
  useActiveWatchlist,
  useWatchlistInstruments,
} from '@/stores/watchlists';

import { EditableRow } from './EditableRow';
import { moveKey, ReorderableList, type WithHandle } from './ReorderableList';

export function EditWatchlistScreen() {
  const navigation = useNavigation();
  const watchlist = useActiveWatchlist();
  const instruments = useWatchlistInstruments(watchlist);
  const [selectedToken, setSelectedToken] = useState<string>();
  const { id, name, tokens } = watchlist;
  const selectedIndex = tokens.findIndex((token) => token === selectedToken);

  function moveSelectedRow(toIndex: number) {
    if (!selectedToken) return;
    void reorderWatchlist(id, moveKey(tokens, selectedToken, toIndex));
    AccessibilityInfo.announceForAccessibility(`Row ${toIndex + 1} of ${tokens.length}`);
  }

  function renderRow(index: number, withHandle: WithHandle) {
    const instrument = instruments[index];
    if (!instrument) return null;
    return (
      <EditableRow
        instrument={instrument}
        isSelected={index === selectedIndex}
        withHandle={withHandle}
        onSelect={() => setSelectedToken(instrument.token)}
        onRemove={() => void removeFromWatchlistWithUndo(id, instrument)}
      />
    );
  }

  if (tokens.length === 0) {
    return (
      <Screen title={name} scroll={false}>
        <StateMessage
          icon="bookmark-add"
          title="This list is empty"
          action={{ label: 'Search instruments', onPress: () => navigation.navigate('Search') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={name}
      subtitle="Drag a handle, or tap a row and move it"
      scroll={false}
      footer={
        // The buttons stay in one position, so that repeated taps keep moving the same row.
        <Row gap="sm">
          <Button
            grow
            variant="secondary"
            icon="keyboard-arrow-up"
            label="Up"
            aria-label="Move up"
            disabled={selectedIndex <= 0}
            onPress={() => moveSelectedRow(selectedIndex - 1)}
          />
          <Button
            grow
            variant="secondary"
            icon="keyboard-arrow-down"
            label="Down"
            aria-label="Move down"
            disabled={selectedIndex < 0 || selectedIndex === tokens.length - 1}
            onPress={() => moveSelectedRow(selectedIndex + 1)}
          />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </Row>
      }
    >
      <ReorderableList
        keys={tokens}
        revealedKey={selectedToken}
        renderRow={renderRow}
        onReorder={(nextTokens) => void reorderWatchlist(id, nextTokens)}
      />
    </Screen>
  );
}

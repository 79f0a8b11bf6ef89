import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { InstrumentLabel } from '@/components/market/InstrumentRow';
import { getInstrumentTitle } from '@/domain/instrument';
import {
  removeFromWatchlistWithUndo,
  reorderWatchlist,
  useActiveWatchlist,
} from '@/stores/watchlists';
import { sizes, spacing } from '@/theme/themes';

import { moveKey, ReorderableList, type WithHandle } from './ReorderableList';

export function EditWatchlistScreen() {
  const navigation = useNavigation();
  const { id, name, instruments } = useActiveWatchlist();
  const tokens = useMemo(() => instruments.map(({ token }) => token), [instruments]);

  function moveRow(token: string, toIndex: number) {
    void reorderWatchlist(id, moveKey(tokens, token, toIndex));
  }

  function renderRow(index: number, withHandle: WithHandle) {
    const item = instruments[index];
    if (!item) return null;
    const title = getInstrumentTitle(item);
    return (
      <RowCard testID="edit-row">
        {withHandle(
          <HandleArea testID="drag-handle" collapsable={false}>
            <Icon name="drag-indicator" color="foregroundMuted" />
          </HandleArea>,
        )}
        <InstrumentLabel instrument={item} />
        <IconButton
          icon="keyboard-arrow-up"
          label={`Move ${title} up`}
          color="foregroundMuted"
          disabled={index === 0}
          onPress={() => moveRow(item.token, index - 1)}
        />
        <IconButton
          icon="keyboard-arrow-down"
          label={`Move ${title} down`}
          color="foregroundMuted"
          disabled={index === tokens.length - 1}
          onPress={() => moveRow(item.token, index + 1)}
        />
        <IconButton
          icon="delete-outline"
          label={`Remove ${title}`}
          color="loss"
          size={22}
          onPress={() => void removeFromWatchlistWithUndo(id, item)}
        />
      </RowCard>
    );
  }

  return (
    <Screen
      title={name}
      subtitle="Drag a row by its handle to move it"
      scroll={false}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {instruments.length === 0 ? (
        <StateMessage icon="bookmark-add" title="This list is empty" />
      ) : (
        <ReorderableList
          keys={tokens}
          renderRow={renderRow}
          onReorder={(nextTokens) => void reorderWatchlist(id, nextTokens)}
        />
      )}
    </Screen>
  );
}

const RowCard = styled(Card)({
  flexDirection: 'row',
  alignItems: 'center',
  gap: 0,
  padding: 0,
  paddingVertical: spacing.xs,
});

const HandleArea = styled.View({
  width: sizes.touchTarget,
  height: sizes.control,
  alignItems: 'center',
  justifyContent: 'center',
});

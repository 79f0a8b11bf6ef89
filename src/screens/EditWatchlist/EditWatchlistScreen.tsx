import { useNavigation } from '@react-navigation/native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StateMessage } from '@/components/common/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { InstrumentLabel } from '@/components/market/InstrumentRow';
import { getInstrumentTitle } from '@/domain/instrument';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import {
  removeFromWatchlistWithUndo,
  reorderWatchlist,
  useActiveWatchlist,
} from '@/stores/watchlists';
import { sizes, spacing } from '@/theme/themes';

export function EditWatchlistScreen() {
  const navigation = useNavigation();
  const { id, name, instruments } = useActiveWatchlist();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const tokens = instruments.map(({ token }) => token);

  function moveRow(token: string, toIndex: number) {
    const nextTokens = tokens.filter((other) => other !== token);
    nextTokens.splice(toIndex, 0, token);
    void reorderWatchlist(id, nextTokens);
  }

  function renderRow({ item, index }: { item: InstrumentSummary; index: number }) {
    const title = getInstrumentTitle(item);
    return (
      <RowCard testID="edit-row">
        <Sortable.Handle>
          <HandleArea testID="drag-handle">
            <Icon name="drag-indicator" color="foregroundMuted" />
          </HandleArea>
        </Sortable.Handle>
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
        <Animated.ScrollView ref={scrollRef} contentContainerStyle={{ paddingBottom: spacing.lg }}>
          <Sortable.Grid
            customHandle
            data={instruments}
            keyExtractor={({ token }) => token}
            renderItem={renderRow}
            rowGap={spacing.sm}
            overDrag="vertical"
            activeItemScale={1}
            dragActivationDelay={0}
            scrollableRef={scrollRef}
            onDragEnd={({ indexToKey }) => void reorderWatchlist(id, indexToKey)}
          />
        </Animated.ScrollView>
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

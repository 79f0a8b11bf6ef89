import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { Text } from '@/components/common/Text';
import { InstrumentRow } from '@/components/market/InstrumentRow';
import type { InstrumentSummary } from '@/domain/instrumentSummary';
import { useIsExpired } from '@/hooks/useIsExpired';
import { removeFromWatchlistWithUndo } from '@/stores/watchlists';
import { spacing } from '@/theme/themes';

const REMOVE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from list' }];

interface WatchlistRowProps {
  watchlistId: string;
  instrument: InstrumentSummary;
  ownershipLabel: string | undefined;
}

export const WatchlistRow = memo(function WatchlistRow({
  watchlistId,
  instrument,
  ownershipLabel,
}: WatchlistRowProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const hasExpired = useIsExpired(instrument);

  function removeRow() {
    void removeFromWatchlistWithUndo(watchlistId, instrument);
    // The list recycles this view for another row, or for the same one after Undo.
    swipeable.current?.reset();
    // Only `close` disables the open row's tap gesture, which would take the next row's presses.
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={REMOVE_DISTANCE}
      renderRightActions={renderRemoveBackdrop}
      onSwipeableOpen={removeRow}
      childrenContainerStyle={{ backgroundColor: colors.cardBackground }}
    >
      <InstrumentRow
        testID="watchlist-row"
        instrument={instrument}
        onLongPress={() => navigation.navigate('EditWatchlist')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeRow}
        trailing={hasExpired ? <Pill label="EXPIRED" color="warning" /> : undefined}
        marks={ownershipLabel && <Pill label={ownershipLabel} color="highlight" />}
      />
    </ReanimatedSwipeable>
  );
});

function renderRemoveBackdrop() {
  return (
    <Backdrop aria-hidden>
      <Icon name="delete" size={20} color="brandContrast" />
      <Text weight="semibold" color="brandContrast">
        Remove
      </Text>
    </Backdrop>
  );
}

const Backdrop = styled.View(({ theme }) => ({
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-end',
  gap: spacing.xs,
  paddingHorizontal: spacing.lg,
  backgroundColor: theme.colors.loss,
}));

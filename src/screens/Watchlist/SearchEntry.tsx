import styled from 'styled-components/native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MAX_INSTRUMENT_COUNT } from '@/domain/watchlists';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, sizes, spacing } from '@/theme/themes';

/** A button drawn as a search field, with the list's row count. */
export function SearchEntry({ rowCount, onPress }: { rowCount: number; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  return (
    <Frame onPress={onPress}>
      <Icon name="search" size={22} color="foregroundMuted" />
      <Text variant="body" color="foregroundMuted" style={{ flexGrow: 1 }}>
        {isLargeText ? 'Search' : 'Search and add'}
      </Text>
      <Text numeric variant="caption" color="foregroundMuted" style={{ flexShrink: 0 }}>
        {`${rowCount} / ${MAX_INSTRUMENT_COUNT}`}
      </Text>
    </Frame>
  );
}

const Frame = styled(Touchable)(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  minHeight: sizes.touchTarget,
  paddingHorizontal: spacing.md,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: theme.colors.divider,
  backgroundColor: theme.colors.cardBackground,
}));

import styled from 'styled-components/native';

import { radii, sizes, spacing, type ColorName } from '@/theme/themes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 38;
export const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: IconName;
  selected?: boolean;
  /** The fill while selected. */
  color?: ColorName;
}

/** A chip without a `label` needs an `aria-label`. */
export function Chip({ label, icon, selected = false, color = 'brand', ...props }: ChipProps) {
  const contentColor = selected ? 'brandContrast' : 'foregroundMuted';
  return (
    <Frame hitSlop={CHIP_HIT_SLOP} {...props} $fill={selected ? color : undefined}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      {label !== undefined && (
        <Text color={contentColor} weight={selected ? 'semibold' : 'regular'} align="center">
          {label}
        </Text>
      )}
    </Frame>
  );
}

const Frame = styled(Touchable)<{ $fill?: ColorName }>(({ theme, $fill }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: spacing.xs,
  minHeight: CHIP_HEIGHT,
  minWidth: sizes.touchTarget,
  paddingHorizontal: 14,
  borderRadius: radii.chip,
  borderWidth: 1,
  borderColor: theme.colors[$fill ?? 'divider'],
  backgroundColor: theme.colors[$fill ?? 'cardBackground'],
}));

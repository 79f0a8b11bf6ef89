import styled from 'styled-components/native';

import { radii, spacing, tintColor, type ColorName } from '@/theme/themes';

import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorName;
  /** Puts a status dot before the label. */
  dot?: boolean;
}

export function Pill({ label, color = 'brand', dot = false }: PillProps) {
  return (
    <Frame $color={color}>
      {dot && <Dot $color={color} />}
      <Text variant="micro" color={color} numberOfLines={1} style={{ letterSpacing: 0.3 }}>
        {label}
      </Text>
    </Frame>
  );
}

const Frame = styled.View<{ $color: ColorName }>(({ theme, $color }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.xs,
  paddingVertical: 2,
  paddingHorizontal: 7,
  borderRadius: radii.chip,
  backgroundColor: tintColor(theme.colors[$color]),
}));

export const Dot = styled.View<{ $color: ColorName }>(({ theme, $color }) => ({
  width: 6,
  height: 6,
  borderRadius: 3,
  backgroundColor: theme.colors[$color],
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { radii, spacing } from '@/theme/themes';

export const Card = styled.View(({ theme }) => ({
  gap: spacing.sm,
  padding: spacing.lg,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: theme.colors.divider,
  backgroundColor: theme.colors.cardBackground,
}));

export const Divider = styled.View(({ theme }) => ({
  height: 1,
  backgroundColor: theme.colors.divider,
}));

export const DIAGONAL_GRADIENT = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The gradient card that holds a screen's headline figure. */
export function HeroCard(props: ViewProps) {
  const { colors } = useTheme();
  return (
    <HeroGradient
      {...props}
      {...DIAGONAL_GRADIENT}
      colors={[colors.cardBackground, colors.elevatedBackground]}
    />
  );
}

const HeroGradient = styled(LinearGradient)(({ theme }) => ({
  gap: spacing.sm,
  padding: spacing.lg,
  borderRadius: radii.hero,
  borderWidth: 1,
  borderColor: theme.colors.divider,
}));

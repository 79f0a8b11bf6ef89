import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme/themes';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the figures that it illustrates must stand beside it. */
export function ProgressBar({ fraction, color = 'brand' }: ProgressBarProps) {
  const { colors } = useTheme();
  const bar = { height: 4, borderRadius: 2 };
  return (
    <View style={[bar, { overflow: 'hidden', backgroundColor: colors.outline }]}>
      <View style={[bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

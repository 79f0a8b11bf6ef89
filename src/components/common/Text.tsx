import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme/themes';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  numeric?: boolean;
}

// Text of this size is already large; scaling it as far as body text would push figures off screen.
const LARGE_FONT_SIZE = 21;

export function Text({
  variant = 'label',
  color = 'foreground',
  weight = textVariants[variant].weight,
  align,
  numeric = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      {...props}
      style={[
        {
          fontSize,
          lineHeight,
          fontFamily: fontFamilies[weight],
          color: colors[color],
          textAlign: align,
          flexShrink: 1,
        },
        numeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

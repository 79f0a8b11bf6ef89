import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '@/theme/themes';
import {
  fontFamilies,
  getMaxFontScale,
  MAX_COMPACT_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';

import { IsCompactTextContext } from './CompactTextView';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  numeric?: boolean;
  /** Keeps a symbol or an amount on one line, and shrinks it if the line is too short. */
  fit?: boolean;
}

export function Text({
  variant = 'label',
  color = 'foreground',
  weight = textVariants[variant].weight,
  align,
  numeric = false,
  fit = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize, lineHeight } = textVariants[variant];
  const containerMaxScale = useContext(IsCompactTextContext) ? MAX_COMPACT_FONT_SCALE : Infinity;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(getMaxFontScale(fontSize), containerMaxScale)}
      {...(fit && { numberOfLines: 1, adjustsFontSizeToFit: true })}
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

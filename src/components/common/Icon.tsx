import { Text } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import glyphs from '@/theme/icons.json';
import { tintColor, type ColorName } from '@/theme/themes';
import { fontFamilies } from '@/theme/typography';

/** `npm run generate:fonts -- <name>` adds a MaterialIcons name to this set. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: fontFamilies.icons,
        fontSize: size,
        lineHeight: size,
        color: colors[color],
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

/** An icon in a tinted circle of diameter `size`. */
export function IconBadge({ name, size = 36, color = 'brand' }: IconProps) {
  return (
    <Circle $size={size} $color={color}>
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </Circle>
  );
}

const Circle = styled.View<{ $size: number; $color: ColorName }>(({ theme, $size, $color }) => ({
  width: $size,
  height: $size,
  borderRadius: $size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: tintColor(theme.colors[$color]),
}));

import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii, sizes, spacing, type ColorName } from '@/theme/themes';
import { MAX_BUTTON_FONT_SCALE } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { label: 'brandContrast', background: 'brand' },
  danger: { label: 'brandContrast', background: 'loss' },
  secondary: { label: 'foreground', background: 'elevatedBackground', border: 'outline' },
  secondaryDanger: { label: 'loss', background: 'elevatedBackground', border: 'outline' },
  text: { label: 'brand' },
  textDanger: { label: 'loss' },
} satisfies Record<string, ButtonColors>;

// A disabled button often says why, as a countdown does, so its label stays readable.
const DISABLED_COLORS: ButtonColors = { label: 'foregroundMuted', background: 'divider' };

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Shares a row's width equally with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  grow = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const variantColors: ButtonColors = VARIANTS[variant];
  const isGreyedOut = disabled && !loading && variantColors.background !== undefined;
  const colors = isGreyedOut ? DISABLED_COLORS : variantColors;
  const isSmall = size === 'small';
  // A button that shares a row needs all of its width for a large label.
  const showsIcon = !(useIsLargeText() && grow) && !loading;
  return (
    <Frame
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      style={[grow && { flex: 1 }, (loading || isGreyedOut) && { opacity: 1 }, style]}
      $colors={colors}
      $height={isSmall ? sizes.touchTarget : sizes.control}
    >
      {loading && <ActivityIndicator aria-hidden color={theme.colors[colors.label]} />}
      {icon && showsIcon && <Icon name={icon} size={20} color={colors.label} />}
      <Text
        variant={isSmall ? 'label' : 'body'}
        weight="semibold"
        color={colors.label}
        align="center"
        maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
      >
        {label}
      </Text>
    </Frame>
  );
}

const Frame = styled(Touchable)<{ $colors: ButtonColors; $height: number }>(
  ({ theme, $colors, $height }) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: $height,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: $colors.border ? 1 : 0,
    borderColor: $colors.border && theme.colors[$colors.border],
    backgroundColor: $colors.background && theme.colors[$colors.background],
  }),
);

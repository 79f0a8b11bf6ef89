import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLiveRegionAnnouncement } from '@/hooks/useLiveRegionAnnouncement';
import { radii, sizes, spacing, type ColorName } from '@/theme/themes';
import { fontFamilies, textVariants } from '@/theme/typography';

import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** A short note on the label's line, such as the tick size. */
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shares a row's width equally with its siblings. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  leading,
  trailing,
  grow,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column grow={grow} style={{ gap: 6 }}>
      {!hideLabel && (
        // Beside another field, a hint at the far edge would read as part of that field's label.
        <Row
          wrap={isLargeText}
          justify={grow ? 'flex-start' : 'space-between'}
          style={{ columnGap: 6 }}
        >
          <Text
            variant="caption"
            color="foregroundMuted"
            weight="semibold"
            style={!isLargeText && { flexShrink: 0 }}
          >
            {label}
          </Text>
          {hint !== undefined && (
            <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
              {hint}
            </Text>
          )}
        </Row>
      )}
      <InputFrame $border={getBorderColor(Boolean(error), isFocused)}>
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.brand}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            INPUT_STYLE,
            { color: props.editable === false ? colors.foregroundMuted : colors.foreground },
            style,
          ]}
        />
        {trailing}
      </InputFrame>
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message?: string }) {
  useLiveRegionAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="loss">
      {message}
    </Text>
  );
}

export function getBorderColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) return 'loss';
  return isFocused ? 'brand' : 'outline';
}

const INPUT_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  // The frame's border shows the focus.
  outlineWidth: 0,
  outlineStyle: 'solid',
  fontFamily: fontFamilies.regular,
  fontSize: textVariants.body.fontSize,
} as const;

export const InputFrame = styled.View<{ $border: ColorName }>(({ theme, $border }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  minHeight: sizes.control,
  paddingHorizontal: spacing.md,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: theme.colors[$border],
  backgroundColor: theme.colors.elevatedBackground,
}));

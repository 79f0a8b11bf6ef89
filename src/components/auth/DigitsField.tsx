import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { FieldError, getBorderColor, InputFrame } from '@/components/common/TextField';

interface DigitsFieldProps extends Omit<TextInputProps, 'onChange'> {
  label: string;
  digitCount: number;
  value: string;
  onChange: (digits: string) => void;
  /** Called when the last digit is typed, pasted or filled in. */
  onComplete: (digits: string) => void;
  error?: string;
}

/** One box per digit, drawn under a single input so that paste and autofill work. */
export function DigitsField({
  label,
  digitCount,
  value,
  onChange,
  onComplete,
  error,
  ...props
}: DigitsFieldProps) {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string) {
    const typedDigits = text.replace(/\D/g, '');
    // A refused code stays in the boxes, so typing or autofill after it starts a new one.
    const isRestart = value.length === digitCount && typedDigits.length > digitCount;
    const digits = typedDigits.slice(isRestart ? digitCount : 0).slice(0, digitCount);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === digitCount) onComplete(digits);
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: digitCount }, (_, index) => (
            <DigitBox
              key={index}
              $border={getBorderColor(Boolean(error), isFocused && index === value.length)}
            >
              {props.secureTextEntry && value[index] ? (
                <MaskedDigit />
              ) : (
                <Text variant="heading" numeric>
                  {value[index]}
                </Text>
              )}
            </DigitBox>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          {...props}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS gives no touches to a view that is less opaque than 0.01.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}

const DigitBox = styled(InputFrame)({ flex: 1, justifyContent: 'center', paddingHorizontal: 0 });

const MaskedDigit = styled.View(({ theme }) => ({
  width: 14,
  height: 14,
  borderRadius: 7,
  backgroundColor: theme.colors.foreground,
}));

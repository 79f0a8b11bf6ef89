import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Column } from '@/components/common/Stack';
import { getErrorMessage } from '@/services/api/errors';
import { PinEntryError } from '@/stores/signIn';

import { DigitsField } from './DigitsField';

const PIN_LENGTH = 4;

interface PinFieldProps {
  label: string;
  /** The field stays busy until this settles, shows its error, and is then empty again. */
  onSubmit: (pin: string) => void | Promise<void>;
}

export function PinField({ label, onSubmit }: PinFieldProps) {
  const { colors } = useTheme();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const isBusy = pin.length === PIN_LENGTH;

  async function submitPin(completePin: string) {
    try {
      await onSubmit(completePin);
    } catch (failure) {
      setError(failure instanceof PinEntryError ? failure.message : getErrorMessage(failure));
    }
    setPin('');
  }

  return (
    <Column gap="md">
      <DigitsField
        label={label}
        digitCount={PIN_LENGTH}
        secureTextEntry
        autoComplete="off"
        value={pin}
        error={error}
        // Ignoring edits while busy keeps the keyboard open, which `editable` would not.
        onChange={(digits) => {
          if (isBusy) return;
          setPin(digits);
          setError(undefined);
        }}
        onComplete={(digits) => !isBusy && void submitPin(digits)}
      />
      {isBusy && <ActivityIndicator aria-label="Checking" color={colors.brand} />}
    </Column>
  );
}

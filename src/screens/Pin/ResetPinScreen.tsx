import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PinField } from '@/components/auth/PinField';
import { SignInFrame } from '@/components/auth/SignInFrame';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useNewPin } from '@/hooks/useNewPin';
import { ApiError } from '@/services/api/errors';
import { resetPin, signOut } from '@/stores/signIn';
import { spacing } from '@/theme/themes';

const PAN_LENGTH = 10;

export function ResetPinScreen() {
  const navigation = useNavigation();
  const [pan, setPan] = useState('');
  const [panError, setPanError] = useState<string>();
  const [isPanEntered, setIsPanEntered] = useState(false);

  const { isConfirming, fieldProps } = useNewPin(async (pin) => {
    try {
      await resetPin(pan.trim(), pin);
    } catch (error) {
      if (!(error instanceof ApiError && error.fields.pan)) throw error;
      setPanError(error.fields.pan);
      setIsPanEntered(false);
    }
  });

  const cancelButton = (
    <Button
      variant="text"
      size="small"
      label="Cancel"
      onPress={() => (navigation.canGoBack() ? navigation.goBack() : signOut())}
      style={{ marginVertical: -spacing.sm }}
    />
  );

  if (isPanEntered) {
    return (
      <SignInFrame
        title={isConfirming ? 'Repeat your new PIN' : 'Choose a new PIN'}
        description="Your other devices will be signed out."
      >
        <PinField {...fieldProps} />
        {cancelButton}
      </SignInFrame>
    );
  }

  const isPanComplete = pan.trim().length === PAN_LENGTH;
  return (
    <SignInFrame title="Reset your PIN" description="Enter the PAN on your account.">
      <TextField
        label="PAN"
        placeholder="10 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus
        value={pan}
        error={panError}
        onChangeText={(text) => {
          setPan(text);
          setPanError(undefined);
        }}
        onSubmitEditing={() => setIsPanEntered(isPanComplete)}
      />
      <Button label="Continue" disabled={!isPanComplete} onPress={() => setIsPanEntered(true)} />
      {cancelButton}
    </SignInFrame>
  );
}

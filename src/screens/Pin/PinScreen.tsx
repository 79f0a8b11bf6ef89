import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PinField } from '@/components/auth/PinField';
import { SignInFrame } from '@/components/auth/SignInFrame';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Row } from '@/components/common/Stack';
import { useNewPin } from '@/hooks/useNewPin';
import { useSessionStore } from '@/stores/session';
import { enterPin, restartSignIn, setFirstPin, signOut, useSignInStore } from '@/stores/signIn';
import { spacing } from '@/theme/themes';

export function PinScreen() {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return session.hasPin ? <EnterPinStep clientId={session.clientId} /> : <FirstPinStep />;
}

function FirstPinStep() {
  const { isConfirming, fieldProps } = useNewPin(setFirstPin);
  return (
    <SignInFrame
      title={isConfirming ? 'Repeat your PIN' : 'Choose a PIN'}
      description="You will enter these 4 digits each time you open Sauda."
    >
      <PinField {...fieldProps} />
      <Row justify="center" style={{ marginVertical: -spacing.sm }}>
        <Button variant="text" size="small" label="Sign out" onPress={signOut} />
      </Row>
    </SignInFrame>
  );
}

function EnterPinStep({ clientId }: { clientId: string }) {
  const navigation = useNavigation();
  const isFromFreshCode = useSignInStore((state) => state.savedSession === null);
  const [isAskingToReset, setIsAskingToReset] = useState(false);

  return (
    <SignInFrame title="Enter your PIN" description={`You are signing in as ${clientId}.`}>
      <PinField label="PIN" onSubmit={enterPin} />
      <Row wrap justify="space-between" style={{ marginVertical: -spacing.sm }}>
        <Button
          variant="text"
          size="small"
          label="Forgot PIN?"
          onPress={() =>
            isFromFreshCode ? navigation.navigate('ResetPin') : setIsAskingToReset(true)
          }
        />
        <Button variant="text" size="small" label="Sign out" onPress={signOut} />
      </Row>
      <ConfirmDialog
        visible={isAskingToReset}
        title="Reset your PIN?"
        message="You will sign in again with a new code, then confirm your PAN and choose a PIN."
        confirmLabel="Reset PIN"
        onConfirm={() =>
          restartSignIn('Get a new code to reset your PIN.', {
            isResettingPin: true,
            isCodeRequested: true,
          })
        }
        onCancel={() => setIsAskingToReset(false)}
      />
    </SignInFrame>
  );
}

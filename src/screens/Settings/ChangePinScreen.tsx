import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PinField } from '@/components/auth/PinField';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useNewPin } from '@/hooks/useNewPin';
import { changePin, enterPin } from '@/stores/signIn';
import { pushToast } from '@/stores/toasts';
import { spacing } from '@/theme/themes';

const STEP_TITLES = ['Enter your current PIN', 'Choose a new PIN', 'Repeat your new PIN'];

export function ChangePinScreen() {
  const navigation = useNavigation();
  const [currentPin, setCurrentPin] = useState('');

  const { isConfirming, fieldProps } = useNewPin(async (pin) => {
    try {
      await changePin(currentPin, pin);
    } catch (error) {
      setCurrentPin('');
      throw error;
    }
    pushToast({ tone: 'success', message: 'Your PIN has been changed.' });
    navigation.goBack();
  });

  async function checkCurrentPin(pin: string) {
    await enterPin(pin);
    setCurrentPin(pin);
  }

  const stepIndex = currentPin === '' ? 0 : 1 + Number(isConfirming);
  return (
    <Screen title="Change PIN">
      <Card style={{ gap: spacing.lg }}>
        <Column gap="xs">
          <Text variant="caption" color="foregroundMuted">
            Step {stepIndex + 1} of {STEP_TITLES.length}
          </Text>
          <Text role="heading" aria-live="polite" variant="subheading">
            {STEP_TITLES[stepIndex]}
          </Text>
        </Column>
        <PinField
          {...(stepIndex === 0 ? { label: 'Current PIN', onSubmit: checkCurrentPin } : fieldProps)}
        />
      </Card>
      <Note icon="info-outline">Changing your PIN signs out your other devices.</Note>
    </Screen>
  );
}

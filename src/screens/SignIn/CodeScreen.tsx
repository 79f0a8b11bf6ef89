import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DigitsField } from '@/components/auth/DigitsField';
import { SignInFrame } from '@/components/auth/SignInFrame';
import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatCountdown, useCountdown } from '@/hooks/useCountdown';
import { getErrorMessage } from '@/services/api/errors';
import { requestCode, verifyCode } from '@/stores/signIn';
import { pushToast } from '@/stores/toasts';
import { spacing } from '@/theme/themes';

import { getRetryAfterSeconds } from './getRetryAfterSeconds';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ route }: StaticScreenProps<{ clientId: string }>) {
  const { clientId } = route.params;
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isCodeWithdrawn, setIsCodeWithdrawn] = useState(false);
  const [waitSeconds, startWait] = useCountdown(RESEND_DELAY_SECONDS);

  function showFailure(failure: Error) {
    setError(getErrorMessage(failure));
    const retryAfterSeconds = getRetryAfterSeconds(failure);
    if (retryAfterSeconds > 0) startWait(retryAfterSeconds);
  }

  const verification = useMutation({
    mutationFn: (digits: string) => verifyCode(clientId, digits),
    onError: (failure) => {
      showFailure(failure);
      // A lockout also withdraws the code, so only a new one can follow it.
      setIsCodeWithdrawn(getRetryAfterSeconds(failure) > 0);
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(clientId),
    onError: showFailure,
    onSuccess: () => {
      setCode('');
      setError(undefined);
      setIsCodeWithdrawn(false);
      startWait(RESEND_DELAY_SECONDS);
      pushToast({ tone: 'success', message: 'We sent you a new code.' });
    },
  });

  const resendProps = { loading: resend.isPending, onPress: () => resend.mutate() };
  const countdown = formatCountdown(waitSeconds);

  return (
    <SignInFrame
      title="Enter your code"
      description={`We sent 6 digits by SMS and e-mail to the contacts registered for ${clientId}.`}
    >
      <DigitsField
        // A field that stops being editable loses the focus, and only a new one takes it again.
        key={String(isCodeWithdrawn)}
        label="Code"
        digitCount={CODE_LENGTH}
        autoComplete="one-time-code"
        editable={!isCodeWithdrawn}
        autoFocus={!isCodeWithdrawn}
        value={code}
        error={error}
        onChange={(digits) => {
          setCode(digits);
          setError(undefined);
        }}
        onComplete={(digits) => !verification.isPending && verification.mutate(digits)}
      />
      <Column gap="xs" style={{ marginBottom: -spacing.sm }}>
        {isCodeWithdrawn ? (
          <Button
            {...resendProps}
            label={waitSeconds > 0 ? `Try again in ${countdown}` : 'Send a new code'}
            disabled={waitSeconds > 0}
          />
        ) : (
          <Button
            label="Continue"
            disabled={code.length < CODE_LENGTH}
            loading={verification.isPending}
            onPress={() => verification.mutate(code)}
          />
        )}
        <Row wrap justify={isCodeWithdrawn ? 'center' : 'space-between'}>
          <Button
            variant="text"
            size="small"
            label="Change ID"
            onPress={() => navigation.goBack()}
          />
          {!isCodeWithdrawn &&
            (waitSeconds > 0 ? (
              <Text numeric color="foregroundMuted" style={{ marginHorizontal: spacing.md }}>
                Send again in {countdown}
              </Text>
            ) : (
              <Button {...resendProps} variant="text" size="small" label="Send again" />
            ))}
        </Row>
      </Column>
    </SignInFrame>
  );
}

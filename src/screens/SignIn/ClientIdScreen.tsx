import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { SignInFrame } from '@/components/auth/SignInFrame';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { TextField } from '@/components/common/TextField';
import { formatCountdown, useCountdown } from '@/hooks/useCountdown';
import { getErrorMessage } from '@/services/api/errors';
import { requestCode, useSignInStore } from '@/stores/signIn';

import { getRetryAfterSeconds } from './getRetryAfterSeconds';

export function ClientIdScreen() {
  const navigation = useNavigation();
  const restart = useSignInStore((state) => state.restart);
  const [text, setText] = useState(restart?.clientId ?? '');
  const [waitSeconds, startWait] = useCountdown();
  const codeRequest = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, clientId) => navigation.navigate('Code', { clientId }),
    onError: (error) => startWait(getRetryAfterSeconds(error)),
  });

  const { mutate: requestCodeFor } = codeRequest;
  const requestedClientId = restart?.isCodeRequested ? restart.clientId : undefined;
  useEffect(() => {
    if (requestedClientId) requestCodeFor(requestedClientId);
  }, [requestCodeFor, requestedClientId]);

  const clientId = text.trim().toUpperCase();
  const canSubmit = clientId !== '' && waitSeconds === 0 && !codeRequest.isPending;
  const sendCode = () => canSubmit && codeRequest.mutate(clientId);

  return (
    <SignInFrame title="Sign in" description="Enter your client ID and we will send you a code.">
      {restart && (
        <Note icon="info-outline" color="warning">
          {restart.notice}
        </Note>
      )}
      <TextField
        label="Client ID"
        placeholder="From your welcome e-mail"
        autoCapitalize="characters"
        autoComplete="username"
        returnKeyType="go"
        value={text}
        error={codeRequest.error ? getErrorMessage(codeRequest.error) : undefined}
        onChangeText={(nextText) => {
          setText(nextText);
          startWait(0);
          codeRequest.reset();
        }}
        onSubmitEditing={sendCode}
      />
      <Button
        label={waitSeconds > 0 ? `Try again in ${formatCountdown(waitSeconds)}` : 'Send code'}
        disabled={!canSubmit}
        loading={codeRequest.isPending}
        onPress={sendCode}
      />
    </SignInFrame>
  );
}

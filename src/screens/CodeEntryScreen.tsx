import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../components/auth/CodeField';
import { ResendCodeButton } from '../components/auth/ResendCodeButton';
import { SignInIntro } from '../components/auth/SignInIntro';
import { Button, Screen, Text } from '../components/common';
import { useVerifySignInCode } from '../hooks/useAuth';
import { SIGN_IN_CODE_LENGTH } from '../lib/auth';
import { ApiError, getErrorMessage } from '../lib/errors';
import type { ScreenProps } from '../navigation/types';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verification = useVerifySignInCode();

  function showVerificationError(error: Error) {
    setErrorMessage(getErrorMessage(error));
    // A code that never reached the server is kept for another attempt.
    if (error instanceof ApiError) {
      setCode('');
    }
  }

  function submitCode(submittedCode: string) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('code.incomplete'));
    } else if (!verification.isPending) {
      setErrorMessage(undefined);
      verification.mutate({ email, code: submittedCode }, { onError: showVerificationError });
    }
  }

  function changeCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t('code.submit')}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
          testID="verify-code-button"
        />
      }
      testID="code-entry-screen"
    >
      <SignInIntro title={t('code.title')}>
        {t('code.message')}
        {'\n'}
        <Text variant="bodyStrong">{email}</Text>
      </SignInIntro>
      <CodeField code={code} onChange={changeCode} error={errorMessage} />
      <ResendCodeButton
        email={email}
        onSent={() => changeCode('')}
        onError={error => setErrorMessage(getErrorMessage(error))}
      />
    </Screen>
  );
}

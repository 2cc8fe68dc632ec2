import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInIntro } from '../components/auth/SignInIntro';
import { Button, Screen, TextField } from '../components/common';
import { useRequestSignInCode } from '../hooks/useAuth';
import { isEmailAddress } from '../lib/auth';
import { getErrorMessage } from '../lib/errors';
import type { ScreenProps } from '../navigation/types';
import { useSessionStore } from '../stores/session';
import { getPendingCodeEmail } from '../stores/signIn';

export function EmailEntryScreen({ navigation }: ScreenProps<'EmailEntry'>) {
  const { t } = useTranslation('auth');
  const previousEmail = useSessionStore(state => state.user?.email);
  const [text, setText] = useState(getPendingCodeEmail() ?? previousEmail ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useRequestSignInCode();

  function changeText(newText: string) {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submitEmail() {
    const email = text.trim();
    if (!isEmailAddress(email)) {
      setErrorMessage(t('email.invalid'));
    } else if (!codeRequest.isPending) {
      setErrorMessage(undefined);
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { email }),
        onError: error => setErrorMessage(getErrorMessage(error)),
      });
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t('email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
          testID="send-code-button"
        />
      }
      testID="email-entry-screen"
    >
      <SignInIntro title={t('email.title')}>{t('email.message')}</SignInIntro>
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        // A resumed sign-in mounts this screen below code entry, which needs the keyboard.
        autoFocus={navigation.isFocused()}
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        testID="email-input"
      />
    </Screen>
  );
}

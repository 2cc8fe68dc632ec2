import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { requestSignInCode, verifySignInCode } from '../lib/auth';
import { setNamePromptDue } from '../stores/namePrompt';
import { startSession } from '../stores/session';
import { setUnits, useSettingsStore } from '../stores/settings';
import { clearCodeRequest, recordCodeRequest } from '../stores/signIn';

const NEW_ACCOUNT_MAX_AGE_MINUTES = 2;

export function useRequestSignInCode() {
  const language = useSettingsStore(state => state.language);
  return useMutation({
    mutationFn: (email: string) => requestSignInCode({ email, language }),
    meta: { handlesErrors: true },
    onSuccess: (_reply, email) => recordCodeRequest(email),
  });
}

export function useVerifySignInCode() {
  const units = useSettingsStore(state => state.units);
  return useMutation({
    mutationFn: verifySignInCode,
    meta: { handlesErrors: true },
    onSuccess(session) {
      const { createdAt, displayName } = session.user;
      const isNewAccount = dayjs().diff(createdAt, 'minute') < NEW_ACCOUNT_MAX_AGE_MINUTES;
      // A new account takes the phone's units; an existing one keeps its own.
      if (isNewAccount) {
        setUnits(units);
      }
      setNamePromptDue(isNewAccount && displayName === '');
      clearCodeRequest();
      startSession(session);
    },
  });
}

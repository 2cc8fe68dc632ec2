import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isRenewalDue, refreshSession } from '../lib/auth';
import { queryKeys } from '../lib/queryKeys';
import { fetchUser } from '../lib/user';
import { replaceToken, storeUser, useSessionStore } from '../stores/session';
import { useSettingsStore } from '../stores/settings';
import { useIsOnline } from './useIsOnline';
import { useUpdateUser, useUser, useUserFingerprint } from './useUser';

const USER_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/** Keeps the stored user, token and settings consistent with the server. Mounted once. */
export function useSessionSync() {
  const { dataUpdatedAt: userFetchedAtMs } = useQuery({
    queryKey: queryKeys.me,
    async queryFn({ signal }) {
      const user = await fetchUser(signal);
      storeUser(user);
      return user;
    },
    refetchInterval: USER_REFRESH_INTERVAL_MS,
  });
  useTokenRenewal(userFetchedAtMs);
  useSettingsUpload();
  useInvalidationOnUserChange();
}

/** `tokenAcceptedAtMs` is when the server last accepted the token, or 0 before it has. */
function useTokenRenewal(tokenAcceptedAtMs: number) {
  const { mutate: renewToken } = useMutation({
    async mutationFn(token: string) {
      const session = await refreshSession();
      replaceToken(token, session.token);
    },
    // A failed renewal is repeated after the next refresh of the user.
    meta: { handlesErrors: true },
  });

  useEffect(() => {
    const { token } = useSessionStore.getState();
    if (token && tokenAcceptedAtMs > 0 && isRenewalDue(token, tokenAcceptedAtMs)) {
      renewToken(token);
    }
  }, [tokenAcceptedAtMs, renewToken]);
}

/** The phone decides the language; the account decides the units, once a change has been sent. */
function useSettingsUpload() {
  const { language, units, hasUnsyncedUnits } = useSettingsStore();
  const hasUnsyncedLanguage = useUser().language !== language;
  const isOnline = useIsOnline();
  // A failed upload is repeated on reconnection and at the next start.
  const { mutate: uploadSettings } = useUpdateUser({ handlesErrors: true });

  useEffect(() => {
    if (isOnline && (hasUnsyncedLanguage || hasUnsyncedUnits)) {
      uploadSettings({ language, units: hasUnsyncedUnits ? units : undefined });
    }
  }, [isOnline, language, units, hasUnsyncedLanguage, hasUnsyncedUnits, uploadSettings]);
}

function useInvalidationOnUserChange() {
  const queryClient = useQueryClient();
  const fingerprint = useUserFingerprint();
  const previousFingerprint = useRef(fingerprint);

  useEffect(() => {
    if (previousFingerprint.current !== fingerprint) {
      previousFingerprint.current = fingerprint;
      void queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== queryKeys.me[0],
      });
    }
  }, [fingerprint, queryClient]);
}

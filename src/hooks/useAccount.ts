import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isTransientError } from '../lib/errors';
import { invalidateCommunity, invalidateKeys } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';
import { deleteUser, fetchUserData, updateUser } from '../lib/user';
import { useServices } from '../services';
import { endSession } from '../stores/session';
import { showToast } from '../stores/toast';
import { useUserMutation } from './useUser';

const PROFILE_QUERY_KEYS = [queryKeys.me, queryKeys.riders.all, queryKeys.notifications];

/** Refetches a stale user when the screen gains focus. Returns a function that refetches it all. */
export function useProfileRefresh() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: queryKeys.me, stale: true });
    }, [queryClient]),
  );
  return async function refreshProfile() {
    await invalidateKeys(queryClient, PROFILE_QUERY_KEYS);
    const error = queryClient.getQueryState(queryKeys.me)?.error;
    // A lost connection has its banner, and a rejected token returns to sign-in.
    if (error instanceof ApiError && isTransientError(error)) {
      showToast({ message: error.message, tone: 'error' });
    }
  };
}

export function useUpdateDisplayName() {
  const queryClient = useQueryClient();

  async function updateDisplayName(displayName: string) {
    const user = await updateUser({ displayName });
    void invalidateCommunity(queryClient);
    return user;
  }

  return useUserMutation(updateDisplayName, { handlesErrors: true });
}

/** Hands everything that the server stores about the rider to the system share sheet. */
export function useDownloadUserData() {
  const { t } = useTranslation('account');
  const { share } = useServices();
  return useMutation({
    mutationFn: async () =>
      share.shareFile({
        fileName: `voral-${dayjs().format('YYYY-MM-DD')}.json`,
        mimeType: 'application/json',
        text: await fetchUserData(),
      }),
    onSuccess(isShared) {
      if (isShared) {
        showToast({ message: t('download.done') });
      }
    },
  });
}

/** Ending the session also erases what the phone stores for the account. */
export function useDeleteAccount() {
  const { t } = useTranslation('account');
  return useMutation({
    mutationFn: deleteUser,
    onSuccess() {
      endSession();
      showToast({ message: t('deletion.done') });
    },
  });
}

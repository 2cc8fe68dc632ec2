import { useMutation, useQueryClient, type MutationMeta } from '@tanstack/react-query';

import type { User } from '../lib/api.gen';
import { queryKeys } from '../lib/queryKeys';
import { updateUser } from '../lib/user';
import { storeUser, useSessionStore } from '../stores/session';

/** The signed-in user, also offline. Invalidate `queryKeys.me` to refresh it. */
export function useUser(): User {
  const user = useSessionStore(state => state.user);
  if (!user) {
    throw new Error('useUser was called without a session');
  }
  return user;
}

/** Changes with each user field from which the server derives texts, durations and premium data. */
export function useUserFingerprint(): string {
  const { language, units, entitlement, appliedPace } = useUser();
  return [
    language,
    units,
    entitlement,
    appliedPace.roadSpeedKmh,
    appliedPace.gravelSpeedKmh,
  ].join();
}

export function useUpdateUser(meta?: MutationMeta) {
  return useUserMutation(updateUser, meta);
}

/** Runs a request that changes the user, and stores its reply. */
export function useUserMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<User>,
  meta?: MutationMeta,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    // Updates in one scope run in order, so the last reply is the newest user.
    scope: { id: 'updateUser' },
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.me });
      storeUser(user);
    },
  });
}

import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '../lib/queryKeys';
import { showToast } from '../stores/toast';

/** Returns a function that confirms an action in a toast, with the XP that it earned. */
export function useXpAcknowledgement() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();

  return (message: string, xpAwarded: number) => {
    if (xpAwarded === 0) {
      showToast({ message });
      return;
    }
    showToast({ message: t('xpEarned', { message, xp: xpAwarded }) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.me });
  };
}

import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { User } from '../../lib/api.gen';
import { countRemainingAnalyses } from '../../utils/quota';
import { countTrialDaysLeft, getActiveSubscription } from '../../utils/subscription';

/** The name of the user's plan, and how much of it is left. */
export function useEntitlementLabels(user: User): { title: string; description: string } {
  const { t } = useTranslation('account', { keyPrefix: 'subscription' });
  const { formatDate } = useFormatter();
  const subscription = getActiveSubscription(user);

  if (subscription) {
    return {
      title: t(`plan.${subscription.plan}`),
      description: t('activeUntil', { date: formatDate(subscription.expiresAt) }),
    };
  }
  if (user.entitlement === 'trial') {
    return { title: t('trial'), description: t('daysLeft', { count: countTrialDaysLeft(user) }) };
  }
  const count = countRemainingAnalyses(user);
  return {
    title: t('free'),
    description:
      count > 0
        ? t('analysesLeft', { count })
        : t('noAnalysesLeft', { date: formatDate(user.quotaResetsAt) }),
  };
}

import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { User } from '../../lib/api.gen';
import { countRemainingAnalyses } from '../../utils/quota';
import { countTrialDaysLeft } from '../../utils/subscription';
import { useEntitlementLabels } from '../account/useEntitlementLabels';
import { LabelBlock, Pill } from '../common';

/** The subscription's expiry, the trial days left or the free analyses used. */
export function EntitlementStatus({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatter();
  const labels = useEntitlementLabels(user);

  if (user.entitlement === 'premium') {
    return <LabelBlock {...labels} />;
  }
  if (user.entitlement === 'trial') {
    const label = t('paywall.trialDaysLeft', { count: countTrialDaysLeft(user) });
    return <Pill icon="clock-outline" label={label} isHighlighted />;
  }
  const limit = user.monthlyAnalysisLimit;
  const usedCount = limit - countRemainingAnalyses(user);
  const date = formatDate(user.quotaResetsAt);
  return (
    <LabelBlock
      title={t('paywall.quotaUsed', { usedCount, limit })}
      description={usedCount > 0 ? t('paywall.quotaReset', { date }) : labels.title}
    />
  );
}

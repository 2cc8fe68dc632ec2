import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useUser } from '../../hooks/useUser';
import { countRemainingAnalyses } from '../../utils/quota';
import { Banner } from '../common';

/** A free rider's remaining analyses. Renders nothing for other riders. */
export function QuotaBanner() {
  const { t } = useTranslation(['analysis', 'common']);
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const user = useUser();
  const remainingCount = countRemainingAnalyses(user);
  if (user.entitlement !== 'free') {
    return null;
  }
  if (remainingCount > 0) {
    return (
      <Banner
        icon="ticket-outline"
        tone="accent"
        title={t('quota.remaining', { count: remainingCount })}
        testID="quota-banner"
      />
    );
  }
  return (
    <Banner
      icon="ticket-outline"
      tone="warning"
      title={t('quota.usedTitle')}
      message={t('quota.usedMessage', { date: formatDate(user.quotaResetsAt) })}
      action={{
        label: t('common:premium.seePlans'),
        onPress: () => navigation.navigate('Paywall', { feature: 'analyses' }),
      }}
      testID="quota-banner"
    />
  );
}

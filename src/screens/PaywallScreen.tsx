import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function PaywallScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.paywall')} testID="paywall-screen" />;
}

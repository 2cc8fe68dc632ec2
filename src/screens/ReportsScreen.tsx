import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function ReportsScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.reports')} testID="reports-screen" />;
}

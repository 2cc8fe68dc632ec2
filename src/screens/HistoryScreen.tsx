import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function HistoryScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.history')} testID="history-screen" />;
}

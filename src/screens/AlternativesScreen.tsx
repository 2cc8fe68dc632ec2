import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function AlternativesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.alternatives')} testID="alternatives-screen" />;
}

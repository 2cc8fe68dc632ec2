import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function AboutScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.about')} testID="about-screen" />;
}

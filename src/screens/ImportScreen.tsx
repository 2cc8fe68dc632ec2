import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function ImportScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.import')} testID="import-screen" />;
}

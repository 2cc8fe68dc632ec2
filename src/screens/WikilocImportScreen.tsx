import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function WikilocImportScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.wikilocImport')} testID="wikiloc-import-screen" />;
}

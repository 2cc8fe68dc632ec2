import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function LibraryScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.library')} testID="library-screen" />;
}

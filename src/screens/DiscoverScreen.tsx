import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function DiscoverScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.discover')} testID="discover-screen" />;
}

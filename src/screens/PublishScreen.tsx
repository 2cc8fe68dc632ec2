import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function PublishScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.publish')} testID="publish-screen" />;
}

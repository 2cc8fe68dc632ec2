import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common';

export function AnalysisProgressScreen() {
  const { t } = useTranslation();
  return <Screen title={t('screens.analysisProgress')} testID="analysis-progress-screen" />;
}

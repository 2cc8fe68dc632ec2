import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useUser } from '../../hooks/useUser';
import { countRemainingAnalyses } from '../../utils/quota';
import { Banner, ConfirmSheet, type SheetProps } from '../common';

interface AnalysisConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  plannedStartAt?: string | null;
  isLoading: boolean;
  onConfirm: () => void;
}

/** Tells a free rider what an analysis costs. `useStartAnalysis` supplies the props. */
export function AnalysisConfirmSheet({ plannedStartAt, ...props }: AnalysisConfirmSheetProps) {
  const { t } = useTranslation('analysis');
  const { formatWeekdayTime } = useFormatter();
  const remainingCount = countRemainingAnalyses(useUser());
  return (
    <ConfirmSheet
      title={t('confirm.title')}
      message={t('confirm.message', { count: remainingCount })}
      confirmLabel={t('analyse')}
      testID="analysis-confirm-sheet"
      {...props}
    >
      {plannedStartAt ? (
        <Banner
          icon="calendar-clock"
          tone="warning"
          title={t('confirm.plannedStartTitle')}
          message={t('confirm.plannedStartMessage', { start: formatWeekdayTime(plannedStartAt) })}
        />
      ) : null}
    </ConfirmSheet>
  );
}

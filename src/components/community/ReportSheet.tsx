import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateReport } from '../../hooks/useReports';
import type { ReportReason, ReportRequest } from '../../lib/api.gen';
import { Button, OptionCard, Sheet, type SheetProps } from '../common';

const REPORT_REASONS: ReportReason[] = ['spam', 'offensive', 'dangerous', 'privacy', 'other'];

type ReportSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & Omit<ReportRequest, 'reason'>;

export function ReportSheet({ isOpen, onClose, ...target }: ReportSheetProps) {
  const { t } = useTranslation('community');
  const creation = useCreateReport();
  const [reason, setReason] = useState<ReportReason | null>(null);

  function closeSheet() {
    setReason(null);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(`report.title.${target.targetType}`)}
      description={t('report.description')}
    >
      {REPORT_REASONS.map(value => (
        <OptionCard
          key={value}
          title={t(`report.reason.${value}`)}
          isSelected={value === reason}
          onPress={() => setReason(value)}
          testID={`option-${value}`}
        />
      ))}
      <Button
        label={t('report.send')}
        disabled={reason === null}
        isLoading={creation.isPending}
        onPress={() => reason && creation.mutate({ ...target, reason }, { onSuccess: closeSheet })}
        testID="sheet-submit"
      />
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  EmptyState,
  PagedList,
  Screen,
  Skeleton,
  useBottomPadding,
} from '../components/common';
import { ReportCard } from '../components/community/ReportCard';
import { useDecideReport, useReports } from '../hooks/useReports';
import type { Report } from '../lib/api.gen';
import { radii } from '../styles';

const SKELETON_CARD_HEIGHT = 300;

export function ReportsScreen() {
  const { t } = useTranslation(['community', 'common']);
  const bottomPadding = useBottomPadding();
  const query = useReports();
  const { mutate: decideReport } = useDecideReport();
  const [reportToHide, setReportToHide] = useState<Report | null>(null);

  function hideItem({ id }: Report) {
    setReportToHide(null);
    decideReport({ id, decision: 'hide' });
  }

  return (
    <Screen title={t('common:screens.reports')} layout="fixed" testID="reports-screen">
      <PagedList
        query={query}
        keyExtractor={report => report.id}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onHide={() => setReportToHide(item)}
            onDismiss={() => decideReport({ id: item.id, decision: 'dismiss' })}
          />
        )}
        skeleton={<ReportListSkeleton />}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
            testID="no-reports"
          />
        }
        bottomPadding={bottomPadding}
      />
      <ConfirmSheet
        isOpen={reportToHide !== null}
        onClose={() => setReportToHide(null)}
        title={reportToHide ? t(`moderation.hideTitle.${reportToHide.targetType}`) : ''}
        message={t('moderation.hideMessage')}
        confirmLabel={t('moderation.hide')}
        onConfirm={() => reportToHide && hideItem(reportToHide)}
        isDestructive
      />
    </Screen>
  );
}

function ReportListSkeleton() {
  return (
    <>
      <Skeleton height={SKELETON_CARD_HEIGHT} radius={radii.card} />
      <Skeleton height={SKELETON_CARD_HEIGHT} radius={radii.card} />
    </>
  );
}

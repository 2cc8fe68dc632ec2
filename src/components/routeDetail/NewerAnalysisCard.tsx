import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useNewerAnalysis } from '../../hooks/useNewerAnalysis';
import type { Route } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import { Card, LabelBlock, Row } from '../common';
import { ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';

/** Summarises an analysis that is newer than the one in `route`. Renders nothing without one. */
export function NewerAnalysisCard({ route }: { route: Route }) {
  const { t } = useTranslation('route');
  const { formatRelativeTime } = useFormatter();
  const styles = useStyles();
  const summary = useNewerAnalysis(route);
  if (!summary) {
    return null;
  }
  return (
    <Card style={styles.card} testID="newer-analysis">
      <Row>
        <LabelBlock
          title={t('banners.newer.title')}
          titleColor="warning"
          description={t('banners.newer.message', { age: formatRelativeTime(summary.createdAt) })}
        />
        <ScoreBadge score={summary.score} testID="newer-score" />
      </Row>
      <ScoreNotes summary={summary} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    borderColor: colors.warningSurface,
    backgroundColor: colors.warningSurface,
  },
}));

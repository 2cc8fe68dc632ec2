import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis, ScoreBreakdown } from '../../lib/api.gen';
import { MAX_SCORE } from '../../utils/score';
import { Divider, IconText, LabelBlock, Row, Sheet, Text, type SheetProps } from '../common';
import { HazardIcon } from '../hazards/HazardIcon';
import { ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';
import { useCoverageMessage } from './useCoverageMessage';

const PENALTY_INTERVAL_M = 10_000;

interface ScoreSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  analysis: Analysis;
}

export function ScoreSheet({ analysis, ...sheetProps }: ScoreSheetProps) {
  const { t } = useTranslation(['route', 'common']);
  const { score, scoreBreakdown } = analysis;
  const coverageMessage = useCoverageMessage(analysis);
  return (
    <Sheet
      title={t(score === null ? 'score.noScoreTitle' : 'score.title')}
      description={score === null ? undefined : t('score.description')}
      testID="score-sheet"
      {...sheetProps}
    >
      {score !== null && scoreBreakdown && <ScoreCalculation score={score} {...scoreBreakdown} />}
      {coverageMessage && (
        <Text variant={score === null ? 'body' : 'secondary'} color="textMuted">
          {coverageMessage}
        </Text>
      )}
      <ScoreNotes summary={analysis} />
      <IconText icon="information-outline">{t('common:disclaimer')}</IconText>
    </Sheet>
  );
}

function ScoreCalculation({
  score,
  terms,
  weightedSum,
  checkedDistanceM,
  penalty,
}: ScoreBreakdown & { score: number }) {
  const { t } = useTranslation(['route', 'score']);
  const { formatNumber, formatDistance, units } = useFormatter();
  const formatShortNumber = (value: number) =>
    formatNumber(value, { fractionDigits: Number.isInteger(value) ? 0 : 1 });
  // Shown as 2.50, a penalty of 2.503 would seem to have been rounded the wrong way.
  const isJustAboveHalf = penalty % 1 > 0.5 && penalty.toFixed(2).endsWith('.50');
  const formatPrecisely = (value: number) =>
    formatNumber(value, { fractionDigits: isJustAboveHalf ? 3 : 2 });

  return (
    <>
      {terms.map(({ type, hazardCount, severitySum, weight, points }) => (
        <Row key={type} accessible>
          <HazardIcon type={type} />
          <LabelBlock
            title={`${t(`score:hazardGroup.${type}`)} · ${hazardCount}`}
            description={t('score.term', {
              severity: severitySum,
              weight: formatShortNumber(weight),
            })}
          />
          <Text variant="bodyStrong">{formatShortNumber(points)}</Text>
        </Row>
      ))}
      {terms.length > 0 && <Divider />}
      <Row accessible testID="score-penalty">
        <LabelBlock
          title={t('score.penalty', {
            distance: formatShortNumber(PENALTY_INTERVAL_M / units.distance.size),
            unit: units.distance.symbol,
          })}
          description={t('score.penaltySource', {
            count: weightedSum,
            points: formatShortNumber(weightedSum),
            distance: formatDistance(checkedDistanceM),
          })}
        />
        <Text variant="figure">{formatPrecisely(penalty)}</Text>
      </Row>
      <Divider />
      <Row accessible>
        <LabelBlock
          title={`${MAX_SCORE} − ${formatPrecisely(penalty)} = ${formatPrecisely(MAX_SCORE - penalty)}`}
          description={t('score.rounding')}
        />
        <ScoreBadge score={score} testID="score-result" />
      </Row>
    </>
  );
}

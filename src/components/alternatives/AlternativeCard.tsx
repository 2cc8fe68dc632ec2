import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Alternative, Analysis } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Card, Icon, LabelBlock, Row, StatFigure, Text } from '../common';
import { ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';

const SIGNED = { isSigned: true };

interface AlternativeCardProps {
  alternative: Alternative;
  /** The analysis that it would replace. */
  analysis: Analysis;
  /** Tells apart detours that have the same name. */
  optionNumber?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function AlternativeCard({
  alternative,
  analysis,
  optionNumber,
  isSelected,
  onPress,
}: AlternativeCardProps) {
  const { t } = useTranslation(['explore', 'common']);
  const { getDistanceParts, getElevationParts, getDurationParts } = useFormatter();
  const { viaRoadLabel, viaRoadType, addedDistanceM, addedGainM, addedTimeS, result } = alternative;
  const name = viaRoadLabel
    ? t('alternatives.viaRoad', { road: viaRoadLabel })
    : t(`alternatives.via.${viaRoadType}`);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
      testID="alternative-card"
    >
      <Row gap="sm">
        <LabelBlock
          title={
            optionNumber ? `${name} · ${t('alternatives.option', { number: optionNumber })}` : name
          }
          description={t('alternatives.hazardCounts', {
            before: analysis.hazardCount,
            after: result.hazardCount,
          })}
        />
        {analysis.score !== null && (
          <>
            <Text
              color="textMuted"
              aria-label={t('alternatives.currentScore', { score: analysis.score })}
            >
              {analysis.score}
            </Text>
            <Icon name="arrow-right" size={18} color="textMuted" />
          </>
        )}
        <ScoreBadge score={alternative.newScore} testID="new-score" />
      </Row>
      <Row gap="sm" canWrap>
        <StatFigure
          label={t('common:figures.distance')}
          value={getDistanceParts(addedDistanceM, SIGNED)}
        />
        <StatFigure
          label={t('alternatives.gain')}
          value={addedGainM === null ? null : getElevationParts(addedGainM, SIGNED)}
        />
        <StatFigure label={t('alternatives.time')} value={getDurationParts(addedTimeS, SIGNED)} />
      </Row>
      <ScoreNotes summary={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

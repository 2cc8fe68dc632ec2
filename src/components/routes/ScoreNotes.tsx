import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { ScoreSummary, WorstFinding } from '../../lib/api.gen';
import { spacing, useTheme } from '../../styles';
import { IconText } from '../common';
import type { TextVariant } from '../common/Text';
import { getHazardIconName, NOTICE_ICONS } from '../hazards/hazardIcons';

/** `weatherFor` is null on public and saved copies, which are scored without weather. */
type NotedSummary = ScoreSummary & { weatherFor?: string | null };

interface ScoreNotesProps {
  summary: NotedSummary;
  variant?: 'secondary' | 'caption';
  style?: StyleProp<ViewStyle>;
}

/**
 * What must be read with a score or with "No hazards found": the worst finding, the checked share
 * and the unchecked sources. Renders nothing when there is none of them.
 */
export function ScoreNotes({ summary, variant = 'secondary', style }: ScoreNotesProps) {
  const caveats = useCoverageCaveats(summary);
  if (!summary.worstFinding && caveats.length === 0) {
    return null;
  }
  return (
    <View style={[styles.notes, style]} testID="score-notes">
      {summary.worstFinding && (
        <WorstFindingNote finding={summary.worstFinding} variant={`${variant}Strong`} />
      )}
      {caveats.length > 0 && (
        <IconText icon="alert-circle-outline" color="warning" variant={variant}>
          {caveats.join(' · ')}
        </IconText>
      )}
    </View>
  );
}

function WorstFindingNote({ finding, variant }: { finding: WorstFinding; variant: TextVariant }) {
  const { hazardType, noticeKind, text } = finding;
  const { hazardTextColors } = useTheme();
  const noticeIcon = noticeKind ? NOTICE_ICONS[noticeKind] : 'alert';
  return (
    <IconText
      icon={hazardType ? getHazardIconName(hazardType) : noticeIcon}
      color={hazardType ? hazardTextColors[hazardType] : 'danger'}
      variant={variant}
    >
      {text}
    </IconText>
  );
}

export function useCoverageCaveats({
  score,
  isPartial,
  checkedPercent,
  uncheckedSources,
  hazardTypes,
  weatherFor,
}: NotedSummary): string[] {
  const { t } = useTranslation('score');
  const { formatPercent } = useFormatter();
  const sources = new Set(isPartial ? (['roads', ...uncheckedSources] as const) : uncheckedSources);
  // A weather hazard implies a forecast for part of the ride.
  const forecastKey = hazardTypes.includes('weather') ? 'weatherPartial' : 'weather';
  const weatherKey = weatherFor === null ? 'weatherExcluded' : forecastKey;
  return Array.from(sources, source =>
    source === 'roads' && checkedPercent > 0
      ? t(score === null ? 'coverage.insufficient' : 'coverage.partial', {
          percent: formatPercent(checkedPercent),
        })
      : t(`unchecked.${source === 'weather' ? weatherKey : source}`),
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});

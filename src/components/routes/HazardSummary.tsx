import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWindowClass } from '../../hooks/useWindowClass';
import type { ScoreSummary } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Row, Text } from '../common';
import { HazardIcon } from '../hazards/HazardIcon';
import { HAZARD_TYPES } from '../hazards/hazardIcons';

interface HazardSummaryProps {
  summary: ScoreSummary;
  /** Follows the icons; usually the date of the analysis. */
  caption?: string;
}

/** An icon per hazard type, or "No hazards found". Accompany it with `ScoreNotes`. */
export function HazardSummary({ summary, caption }: HazardSummaryProps) {
  const { t } = useTranslation('score');
  const types = HAZARD_TYPES.filter(type => summary.hazardTypes.includes(type));
  // Without a score, too little was checked to say that nothing was found.
  const emptyResult = summary.score === null ? t('risk.none') : t('noHazards');
  const separator = useWindowClass().isNarrow ? '\n' : ' · ';
  return (
    <Row gap="xs" canWrap>
      {types.map(type => (
        <HazardIcon key={type} type={type} size={20} />
      ))}
      <Text
        variant="caption"
        color="textMuted"
        style={[styles.caption, types.length > 0 && styles.captionAfterIcons]}
      >
        {[summary.hazardCount === 0 && emptyResult, caption].filter(Boolean).join(separator)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  captionAfterIcons: { marginLeft: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Analysis, Hazard } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Card, LabelBlock } from '../common';
import { ScoreNotes } from '../routes/ScoreNotes';
import { FindingGroup } from './FindingGroup';
import { groupHazardsByType } from './hazardGroups';
import { HazardRow } from './HazardRow';

interface HazardListProps {
  analysis: Analysis;
  selectedHazardId?: string;
  onHazardPress?: (hazard: Hazard) => void;
}

export function HazardList({ analysis, selectedHazardId, onHazardPress }: HazardListProps) {
  const { t } = useTranslation(['route', 'score']);

  if (analysis.hazards.length === 0) {
    // Without a score, too little was checked to say that nothing was found.
    const hasScore = analysis.score !== null;
    return (
      <Card style={styles.emptyResult} testID="no-hazards">
        <LabelBlock
          title={t(hasScore ? 'score:noHazards' : 'hazards.uncheckedTitle')}
          description={t(hasScore ? 'hazards.noneMessage' : 'hazards.uncheckedMessage')}
        />
        <ScoreNotes summary={analysis} />
      </Card>
    );
  }

  return (
    <View style={styles.groups} testID="hazard-list">
      {groupHazardsByType(analysis.hazards).map(({ type, hazards }) => (
        <FindingGroup
          key={type}
          title={t(`score:hazardGroup.${type}`)}
          rows={hazards.map((hazard, index) => (
            <HazardRow
              key={hazard.id}
              hazard={hazard}
              startAt={analysis.weatherFor}
              hasAdvice={hazard.advice !== hazards[index - 1]?.advice}
              isSelected={hazard.id === selectedHazardId}
              onPress={onHazardPress}
            />
          ))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  emptyResult: { gap: spacing.sm },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis, AnalysisChanges, ChangeKind, Hazard } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Button, Icon, IconText, LabelBlock, Sheet, Text, Touchable } from '../common';
import { FindingGroup } from '../hazards/FindingGroup';
import { FindingRow } from '../hazards/FindingRow';
import { HazardIcon } from '../hazards/HazardIcon';
import { useComparisonCaveats } from './useComparisonCaveats';

const CHANGE_KINDS = ['new', 'worse', 'gone'] as const satisfies ChangeKind[];

interface ChangesRowProps {
  analysis: Analysis;
  changes: AnalysisChanges;
  onHazardPress: (hazard: Hazard) => void;
}

/** Sums up what is new, worse or gone since the previous analysis, and opens the details. */
export function ChangesRow({ analysis, changes, onHazardPress }: ChangesRowProps) {
  const { t } = useTranslation('route');
  const { formatPosition, formatDayTime } = useFormatter();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { previousScore, previousAnalysisId, previousCreatedAt } = changes;

  const groups = CHANGE_KINDS.map(kind => ({
    kind,
    items: changes.items.filter(item => item.kind === kind),
  })).filter(({ items }) => items.length > 0);
  const counts = groups.map(({ kind, items }) =>
    t(`changes.count.${kind}`, { count: items.length }),
  );
  const caveats = useComparisonCaveats(analysis);
  const scoreDelta =
    previousScore !== null && analysis.score !== null ? analysis.score - previousScore : 0;
  const scoreText =
    scoreDelta === 0
      ? null
      : t('changes.score', { previous: previousScore, current: analysis.score });
  const isWorse = scoreDelta < 0 || groups.some(({ kind }) => kind !== 'gone');

  function showHazard(hazard: Hazard) {
    setIsOpen(false);
    onHazardPress(hazard);
  }

  function openPreviousAnalysis() {
    setIsOpen(false);
    const params = { routeId: analysis.routeId, analysisId: previousAnalysisId };
    navigation.dispatch(StackActions.push('RouteDetail', params));
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row} testID="changes-row">
        <Icon name="history" size={18} color={isWorse ? 'warning' : 'link'} />
        <LabelBlock
          title={counts.join(' · ') || scoreText || t('changes.none')}
          titleVariant="secondaryStrong"
          titleColor={isWorse ? 'warning' : 'text'}
          description={[t('changes.title'), ...caveats].join(' · ')}
        />
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('changes.title')}
        description={formatDayTime(previousCreatedAt)}
        testID="changes-sheet"
      >
        {scoreText !== null && <Text>{scoreText}</Text>}
        {groups.length === 0 && <Text>{t('changes.noneMessage')}</Text>}
        {groups.map(({ kind, items }) => (
          <FindingGroup
            key={kind}
            title={t(`changes.group.${kind}`)}
            rows={items.map(({ type, cause, detail, startDistanceM, hazardId }, index) => {
              const hazard = analysis.hazards.find(({ id }) => id === hazardId);
              return (
                <FindingRow
                  key={index}
                  icon={<HazardIcon type={type} cause={cause} />}
                  title={detail}
                  description={formatPosition(startDistanceM)}
                  accessory={hazard && <Icon name="chevron-right" color="textMuted" />}
                  onPress={hazard && (() => showHazard(hazard))}
                />
              );
            })}
            testID={`changes-${kind}`}
          />
        ))}
        {caveats.map(caveat => (
          <IconText key={caveat} icon="alert-circle-outline" color="warning">
            {caveat}
          </IconText>
        ))}
        <Button
          variant="secondary"
          label={t('changes.openPrevious')}
          onPress={openPreviousAnalysis}
          testID="open-previous-analysis"
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // The padding enlarges the touch target without adding to the gap above it.
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingVertical: spacing.xs,
  },
});

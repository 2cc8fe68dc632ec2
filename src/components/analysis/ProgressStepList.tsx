import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { AnalysisProgress } from '../../lib/api.gen';
import { spacing, useThemeColor, type ColorName } from '../../styles';
import { Icon, ListGroup, Row, Text, type IconName } from '../common';
import { listProgressSteps, type ProgressStep } from './progressSteps';

const ICON_SIZE = 28;

const STEP_ICONS = {
  waiting: { name: 'circle-outline', color: 'border' },
  checked: { name: 'check-circle', color: 'link' },
  partial: { name: 'circle-half-full', color: 'warning' },
  unchecked: { name: 'alert-circle-outline', color: 'warning' },
  notRun: { name: 'minus-circle-outline', color: 'unchecked' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

export function ProgressStepList({ progress }: { progress: AnalysisProgress }) {
  return (
    <ListGroup>
      {listProgressSteps(progress).map(step => (
        <StepRow key={step.source} {...step} />
      ))}
    </ListGroup>
  );
}

function StepRow({ source, state }: ProgressStep) {
  const { t } = useTranslation('analysis');
  const spinnerColor = useThemeColor('link');
  const title = t(`steps.${source}.title`);
  const descriptionByState = {
    waiting: t(`steps.${source}.description`),
    running: t('stepState.running'),
    checked: t(`steps.${source}.description`),
    partial: t('stepState.partial'),
    unchecked: t(`steps.${source}.unchecked`),
    notRun: t('stepState.notRun'),
  };
  const isIncomplete = state === 'partial' || state === 'unchecked';
  return (
    <Row
      accessible
      aria-label={`${title}: ${t(`stepState.${state}`)}`}
      style={styles.row}
      testID={`step-${source}`}
    >
      {state === 'running' ? (
        <ActivityIndicator aria-hidden color={spinnerColor} style={styles.spinner} />
      ) : (
        <Icon size={ICON_SIZE} {...STEP_ICONS[state]} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color={isIncomplete ? 'warning' : 'textMuted'}>
          {descriptionByState[state]}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  spinner: { width: ICON_SIZE },
  texts: { flex: 1 },
});

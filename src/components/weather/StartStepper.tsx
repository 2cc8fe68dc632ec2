import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles';
import { START_NOW, START_STEP_MINUTES, stepStart } from '../../utils/startTimes';
import { PillButton, Row, Text } from '../common';

export interface StartSelection {
  /** A result of `normalizeStart`. */
  startAt: string;
  onChange: (startAt: string) => void;
}

export function StartStepper({ startAt, onChange }: StartSelection) {
  const { t } = useTranslation('weather');
  const { formatTime, formatNumber } = useFormatter();
  const startLabel =
    startAt === START_NOW ? t('start.startNow') : t('start.at', { time: formatTime(startAt) });
  useAnnouncement(startLabel);

  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.label}>
        <Text variant="bodyStrong" testID="start-time">
          {startLabel}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('start.scale')}
        </Text>
      </View>
      {([-1, 1] as const).map(direction => {
        const name = direction < 0 ? 'earlier' : 'later';
        return (
          <PillButton
            key={name}
            label={`${formatNumber(direction * START_STEP_MINUTES, { isSigned: true })}′`}
            aria-label={t(`start.${name}`, { minutes: START_STEP_MINUTES })}
            disabled={stepStart(startAt, direction) === startAt}
            onPress={() => onChange(stepStart(startAt, direction))}
            testID={`start-${name}`}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md },
  label: { flex: 1 },
});

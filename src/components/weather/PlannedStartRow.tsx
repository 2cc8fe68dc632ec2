import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, IconText, Row } from '../common';
import { useWeatherTexts } from './useWeatherTexts';

interface PlannedStartRowProps {
  startAt: string;
  disabled: boolean;
  onClear: () => void;
}

export function PlannedStartRow({ startAt, disabled, onClear }: PlannedStartRowProps) {
  const { t } = useTranslation('weather');
  const { formatStart } = useWeatherTexts();
  return (
    <Row style={styles.row} testID="planned-start">
      <View style={styles.label}>
        <IconText icon="calendar-check-outline">
          {t('planned.label', { start: formatStart(startAt) })}
        </IconText>
      </View>
      <Button
        variant="link"
        label={t('planned.clear')}
        accessibilityHint={t('planned.clearLabel')}
        disabled={disabled}
        onPress={onClear}
        testID="clear-start-button"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link's touch target reaches into the footer's padding.
  row: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  label: { flex: 1, paddingVertical: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { BestStart } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { normalizeStart } from '../../utils/startTimes';
import { Icon, LabelBlock, Row, Text, Touchable } from '../common';
import type { StartSelection } from './StartStepper';

/** A day's suggested start with its reason. Pressing it selects that start. */
export function BestStartRow({ best, startAt, onChange }: StartSelection & { best?: BestStart }) {
  const { t } = useTranslation('weather');
  const { formatTime } = useFormatter();
  if (!best) {
    return (
      <Row accessible style={styles.row} testID="no-best-start">
        <Icon name="star-off-outline" size={20} color="textMuted" />
        <LabelBlock
          title={t('best.noneTitle')}
          titleVariant="secondaryStrong"
          description={t('best.noneMessage')}
        />
      </Row>
    );
  }
  const isSelected = normalizeStart(best.startAt) === startAt;
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onChange(best.startAt)}
      testID="best-start"
    >
      <Row style={styles.row}>
        <Icon name={best.hazardCount > 0 ? 'star-outline' : 'star'} size={20} color="link" />
        <View style={styles.texts}>
          <LabelBlock
            title={t('best.title', { time: formatTime(best.startAt) })}
            titleVariant="secondaryStrong"
            titleColor="link"
            description={t(`best.reason.${best.reason}`)}
          />
          {best.hazardCount > 0 && (
            <Text variant="secondary" color="warning">
              {t('best.remainingHazards', { count: best.hazardCount })}
            </Text>
          )}
        </View>
        <Icon name={isSelected ? 'check' : 'chevron-right'} size={20} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { HistoryEntry } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Card, Row, Text } from '../common';
import { HazardSummary } from '../routes/HazardSummary';
import { ScoreBadge } from '../routes/ScoreBadge';
import { ScoreNotes } from '../routes/ScoreNotes';

interface HistoryCardProps {
  entry: HistoryEntry;
  /** False in one route's history, where the reason for the analysis is the title instead. */
  showsRouteName: boolean;
  onPress: () => void;
}

export function HistoryCard({ entry, showsRouteName, onPress }: HistoryCardProps) {
  const { t } = useTranslation(['library', 'score']);
  const { formatTime, formatDistance } = useFormatter();
  const reason = t(`history.reason.${entry.reason}`);
  const count = entry.hazardCount;
  return (
    <Card onPress={onPress} style={styles.card} testID="history-card">
      <Row>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {showsRouteName ? entry.routeName : reason}
          </Text>
          <Text variant="secondary" color="textMuted" style={styles.details}>
            {formatTime(entry.createdAt)} ·{' '}
            {showsRouteName ? reason : formatDistance(entry.distanceM)}
            {entry.isCurrent && !showsRouteName && (
              <Text variant="secondaryStrong" color="link">
                {` · ${t('history.current')}`}
              </Text>
            )}
          </Text>
          <HazardSummary
            summary={entry}
            caption={count > 0 ? t('score:hazardCount', { count }) : undefined}
          />
        </View>
        <ScoreBadge score={entry.score} />
      </Row>
      <ScoreNotes summary={entry} variant="caption" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  texts: { flex: 1 },
  details: { marginBottom: 6 },
});

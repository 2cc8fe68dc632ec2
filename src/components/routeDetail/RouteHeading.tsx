import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../lib/api.gen';
import { Row, Text } from '../common';
import { RiskLabel, ScoreBadge } from '../routes/ScoreBadge';

interface RouteHeadingProps {
  route: Route;
  onScorePress: () => void;
}

/** Follow it with `ScoreNotes`. */
export function RouteHeading({ route, onScorePress }: RouteHeadingProps) {
  const { t } = useTranslation(['score', 'common']);
  const { analysis } = route;
  const bikeType = t(`common:bikeType.${route.bikeType}`);
  const hazardCount = analysis?.hazardCount
    ? [t('hazardCount', { count: analysis.hazardCount })]
    : [];
  return (
    <Row>
      <View style={styles.texts}>
        <Text role="heading" variant="routeTitle" numberOfLines={2} testID="route-name">
          {route.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          <RiskLabel score={analysis?.score ?? null} />
          {` · ${[...hazardCount, bikeType].join(' · ')}`}
        </Text>
      </View>
      {analysis && (
        <ScoreBadge
          score={analysis.score}
          size="large"
          onPress={onScorePress}
          testID="route-score"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StravaRoute } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Card, Icon, IconText, Row, Text } from '../common';
import { RouteFigures } from '../routes/RouteFigures';
import { TrackOutline } from '../routes/TrackOutline';

interface StravaRouteCardProps {
  route: StravaRoute;
  onPress: () => void;
}

export function StravaRouteCard({ route, onPress }: StravaRouteCardProps) {
  const { t } = useTranslation(['import', 'common']);
  return (
    <Card hasPadding={false} onPress={onPress} style={styles.card} testID="strava-route">
      <Row>
        <TrackOutline outlines={route.outlines} size={72} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {route.name}
          </Text>
          <RouteFigures distanceM={route.distanceM} gainM={route.gainM} />
          <Row gap="sm" canWrap>
            <Text variant="caption" color="textMuted">
              {t(`common:bikeType.${route.bikeType}`)}
            </Text>
            {route.isPrivate && (
              <IconText icon="lock-outline" variant="caption">
                {t('strava.list.private')}
              </IconText>
            )}
          </Row>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles';
import { Row, Skeleton } from '../common';
import { MapSkeleton } from '../map/MapSkeleton';
import { calculateDefaultPanelHeight } from './panelHeight';
import { RouteStatsSkeleton } from './RouteStats';

export function RouteDetailSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <MapSkeleton panelHeight={calculateDefaultPanelHeight(height)}>
      <View style={styles.report}>
        <Row>
          <View style={styles.texts}>
            <Skeleton width="80%" height={20} />
            <Skeleton width="60%" />
          </View>
          <Skeleton width={58} height={56} radius={radii.card} />
        </Row>
        <RouteStatsSkeleton />
        <Skeleton height={100} radius={radii.card} />
        <Skeleton height={64} radius={radii.card} />
        <Row>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <View style={styles.texts}>
            <Skeleton width="70%" />
            <Skeleton width="50%" />
          </View>
        </Row>
      </View>
      <Skeleton height={sizes.button} radius={radii.pill} />
    </MapSkeleton>
  );
}

const styles = StyleSheet.create({
  // A short window clips a card, which keeps its round corners.
  report: {
    flex: 1,
    gap: spacing.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  texts: { flex: 1, gap: spacing.sm },
});

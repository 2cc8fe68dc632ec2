import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../styles';
import { Row, Skeleton } from '../common';
import { MapSkeleton } from '../map/MapSkeleton';
import { RouteStatsSkeleton } from '../routeDetail/RouteStats';

export function RideThroughSkeleton() {
  return (
    <MapSkeleton>
      <RouteStatsSkeleton />
      <Skeleton height={100} radius={radii.card} />
      <Row gap="sm">
        <Skeleton width={sizes.button} height={sizes.button} radius={radii.pill} />
        <Skeleton height={sizes.touchTarget} radius={radii.pill} style={styles.speedControl} />
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
      </Row>
    </MapSkeleton>
  );
}

const styles = StyleSheet.create({
  speedControl: { flexShrink: 1 },
});

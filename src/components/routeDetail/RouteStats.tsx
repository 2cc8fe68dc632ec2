import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Route } from '../../lib/api.gen';
import { Row, Skeleton, StatFigure } from '../common';

export function RouteStats({ route }: { route: Pick<Route, 'distanceM' | 'gainM' | 'durationS'> }) {
  const { t } = useTranslation();
  const { getDistanceParts, getElevationParts, getDurationParts } = useFormatter();
  return (
    <Row canWrap>
      <StatFigure
        label={t('figures.distance')}
        value={getDistanceParts(route.distanceM)}
        testID="route-distance"
      />
      <StatFigure
        label={t('figures.gain')}
        value={route.gainM === null ? null : getElevationParts(route.gainM)}
        testID="route-gain"
      />
      <StatFigure
        label={t('figures.duration')}
        value={getDurationParts(route.durationS)}
        testID="route-duration"
      />
    </Row>
  );
}

export function RouteStatsSkeleton() {
  return (
    <Row gap="xl">
      <Skeleton width="25%" height={36} />
      <Skeleton width="25%" height={36} />
      <Skeleton width="25%" height={36} />
    </Row>
  );
}

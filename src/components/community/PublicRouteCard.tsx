import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { measureDistance } from '../../geometry/track';
import { useFormatter } from '../../hooks/useFormatter';
import type { RouteSummary } from '../../lib/api.gen';
import type { Coordinate } from '../../services';
import { getRouteStart } from '../../utils/discoverArea';
import { Icon, Row, Text } from '../common';
import { RouteCard } from '../routes/RouteCard';

interface PublicRouteCardProps {
  route: RouteSummary;
  /** Adds the distance from the rider to the route's start. */
  riderPosition?: Coordinate | null;
  isFloating?: boolean;
  testID?: string;
}

/** A public route with its rating. A press opens it. */
export function PublicRouteCard({ route, riderPosition, ...cardProps }: PublicRouteCardProps) {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { formatNumber, formatDistance } = useFormatter();
  const count = route.publication?.ratingCount ?? 0;
  const average =
    route.averageRating === null ? null : formatNumber(route.averageRating, { fractionDigits: 1 });
  const facts = [
    t(`common:bikeType.${route.bikeType}`),
    riderPosition &&
      t('discover.distanceAway', {
        distance: formatDistance(measureDistance(riderPosition, getRouteStart(route))),
      }),
  ];
  const joinFacts = (rating: string | null) => [rating, ...facts].filter(Boolean).join(' · ');

  return (
    <RouteCard
      route={route}
      onPress={() => navigation.navigate('PublicRoute', { routeId: route.id })}
      detail={
        <Row gap="sm" style={styles.detail}>
          {average !== null && <Icon name="star" size={16} color="star" />}
          <Text
            variant="caption"
            color="textMuted"
            aria-label={joinFacts(average && t('rating.average', { average }))}
            style={styles.facts}
          >
            {joinFacts(average && `${average} (${formatNumber(count)})`)}
          </Text>
        </Row>
      }
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: 'flex-start' },
  facts: { flexShrink: 1 },
});

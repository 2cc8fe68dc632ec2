import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useRider } from '../../hooks/useRiders';
import { spacing } from '../../styles';
import { Card, Row, StatFigure, Touchable } from '../common';

const UNKNOWN_COUNT = '–';

interface RiderCountsProps {
  riderId: string;
  /** Pass false on the screen that lists the published routes itself. */
  linksToRoutes?: boolean;
}

/** A rider's published routes, followers and followed riders, each leading to its list. */
export function RiderCounts({ riderId, linksToRoutes = true }: RiderCountsProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const rider = useRider(riderId).data;

  return (
    <Card hasPadding={false}>
      <Row gap="xs" canWrap>
        <CountCell
          label={t('rider.published')}
          count={rider?.publishedCount}
          onPress={linksToRoutes ? () => navigation.navigate('Rider', { riderId }) : undefined}
          testID="published-count"
        />
        <CountCell
          label={t('riderList.followers.title')}
          count={rider?.followerCount}
          onPress={() => navigation.navigate('RiderList', { riderId, kind: 'followers' })}
          testID="follower-count"
        />
        <CountCell
          label={t('riderList.following.title')}
          count={rider?.followingCount}
          onPress={() => navigation.navigate('RiderList', { riderId, kind: 'following' })}
          testID="following-count"
        />
      </Row>
    </Card>
  );
}

interface CountCellProps {
  label: string;
  count: number | undefined;
  onPress?: () => void;
  testID: string;
}

function CountCell({ label, count, onPress, testID }: CountCellProps) {
  const { formatNumber } = useFormatter();
  const value = count === undefined ? UNKNOWN_COUNT : formatNumber(count);

  return onPress ? (
    <Touchable onPress={onPress} style={styles.cell} testID={testID}>
      <StatFigure
        accessible={false}
        label={label}
        value={value}
        align="center"
        style={styles.figure}
      />
    </Touchable>
  ) : (
    <StatFigure label={label} value={value} align="center" style={styles.cell} testID={testID} />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: 14 },
  figure: { alignSelf: 'center' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { describePoint } from '../../geometry/pointDetails';
import { useFormatter } from '../../hooks/useFormatter';
import { useSampledCursor } from '../../hooks/useSampledCursor';
import type { Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Text } from '../common';

/** The window's width, at the default text size, that three columns need. */
const MIN_THREE_COLUMN_WIDTH = 320;
/** The last column holds the shortest values. The sum is under 100%, so rounding never wraps it. */
const THREE_COLUMN_WIDTHS = ['36%', '36%', '27%'] as const;
const TWO_COLUMN_WIDTHS = ['50%', '50%'] as const;

interface PointFiguresProps {
  route: Route;
  cursorM: SharedValue<number | null>;
  initialDistanceM: number;
}

export function PointFigures({ route, cursorM, initialDistanceM }: PointFiguresProps) {
  const { t } = useTranslation(['explore', 'score', 'common']);
  const formatter = useFormatter();
  const distanceM = useSampledCursor(cursorM, initialDistanceM);
  const { elevationM, gradientPercent, elapsedS, passAt, road } = describePoint(route, distanceM);
  const startAt = route.analysis?.weatherFor;
  const { width, fontScale } = useWindowDimensions();
  const columnWidths =
    width / fontScale < MIN_THREE_COLUMN_WIDTH ? TWO_COLUMN_WIDTHS : THREE_COLUMN_WIDTHS;

  const figures = [
    {
      label: t('common:figures.distance'),
      value: formatter.formatDistance(distanceM),
      testID: 'point-distance',
    },
    {
      label: t('point.altitude'),
      value: elevationM === null ? null : formatter.formatElevation(elevationM),
      testID: 'point-altitude',
    },
    {
      label: t('point.gradient'),
      value: gradientPercent === null ? null : formatter.formatPercent(gradientPercent),
      testID: 'point-gradient',
    },
    {
      label: t('point.roadType'),
      value: road && t(`score:roadType.${road.roadType}`),
      testID: 'point-road-type',
    },
    {
      label: t('point.surface'),
      value: road && t(`score:surface.${road.surface}`),
      testID: 'point-surface',
    },
    {
      label: t('point.speedLimit'),
      value: road?.maxSpeedKmh ? formatter.formatSpeed(road.maxSpeedKmh) : null,
      testID: 'point-speed-limit',
    },
  ];

  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, testID }, index) => (
        <View
          key={testID}
          accessible
          style={{ width: columnWidths[index % columnWidths.length] }}
          testID={testID}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text
            variant="bodyStrong"
            color={value === null ? 'textMuted' : 'text'}
            style={styles.value}
          >
            {value ?? t('point.noData')}
          </Text>
        </View>
      ))}
      <View accessible style={styles.time} testID="point-time">
        <Text variant="caption" color="textMuted">
          {t(passAt ? 'point.passTime' : 'point.ridingTime')}
        </Text>
        <Text variant="bodyStrong">
          {passAt && startAt
            ? formatter.formatPassTime(passAt, startAt)
            : formatter.formatDuration(elapsedS)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  value: { marginRight: spacing.xs },
  time: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});

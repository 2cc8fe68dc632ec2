import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { describePoint } from '../../geometry/pointDetails';
import { useFormatter } from '../../hooks/useFormatter';
import { useSampledCursor } from '../../hooks/useSampledCursor';
import type { Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Text } from '../common';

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

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Figure
          label={t('common:figures.distance')}
          value={formatter.formatDistance(distanceM)}
          testID="point-distance"
        />
        <Figure
          label={t('point.altitude')}
          value={elevationM === null ? null : formatter.formatElevation(elevationM)}
          testID="point-altitude"
        />
        <Figure
          label={t('point.gradient')}
          value={gradientPercent === null ? null : formatter.formatPercent(gradientPercent)}
          testID="point-gradient"
        />
        <Figure
          label={t(passAt ? 'point.passTime' : 'point.ridingTime')}
          value={passAt ? formatter.formatTime(passAt) : formatter.formatDuration(elapsedS)}
          testID="point-time"
        />
      </View>
      <View style={styles.row}>
        <Figure
          label={t('point.roadType')}
          value={road && t(`score:roadType.${road.roadType}`)}
          isWide
          testID="point-road-type"
        />
        <Figure
          label={t('point.surface')}
          value={road && t(`score:surface.${road.surface}`)}
          testID="point-surface"
        />
        <Figure
          label={t('point.speedLimit')}
          value={road?.maxSpeedKmh ? formatter.formatSpeed(road.maxSpeedKmh) : null}
          testID="point-speed-limit"
        />
      </View>
    </View>
  );
}

interface FigureProps {
  label: string;
  value: string | null;
  isWide?: boolean;
  testID: string;
}

function Figure({ label, value, isWide = false, testID }: FigureProps) {
  const { t } = useTranslation('explore');
  return (
    <View accessible style={[styles.figure, isWide && styles.wideFigure]} testID={testID}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={value === null ? 'textMuted' : 'text'} style={styles.value}>
        {value ?? t('point.noData')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { minWidth: '25%' },
  wideFigure: { flexGrow: 1, flexBasis: '35%' },
  value: { marginRight: spacing.sm },
});

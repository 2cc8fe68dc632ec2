import dayjs from 'dayjs';
import { View } from 'react-native';

import { measureDistance, METRES_PER_DEGREE } from '../../geometry/track';
import { useFormatter } from '../../hooks/useFormatter';
import type { WeatherSample } from '../../lib/api.gen';
import type { Coordinate, MapMarker } from '../../services';
import { calculateMetresPerPoint } from '../../services/mapCamera';
import { createStyles, radii, spacing } from '../../styles';
import { Text } from '../common';
import { WindArrow } from '../weather/WindArrow';
import { MARKER_Z_INDEXES } from './zIndexes';

const MIN_SPACING_POINTS = 80;
const PIN_CLEARANCE_POINTS = 48;
const LABEL_CENTER_OFFSET_POINTS = 25;
const FRAME_WIDTH_POINTS = 84;
/** How many times wider a label is with a weekday. */
const WEEKDAY_WIDTH_FACTOR = 4 / 3;
/** The label hangs below its position, clear of the track. */
const LABEL_ANCHOR = { x: 0.5, y: 0 };

/** Labels the samples that have room between `pins` at `zoom` with their temperature and wind. */
export function useWeatherMarkers(
  samples: readonly WeatherSample[],
  pins: readonly Coordinate[],
  zoom: number,
): MapMarker[] {
  const { formatDegrees, formatSpeed, formatPassTime } = useFormatter();
  const styles = useStyles();
  const forecasts = samples.flatMap(sample =>
    sample.values ? [{ ...sample, ...sample.values }] : [],
  );
  const startAt = samples[0]?.passAt;
  if (!startAt) {
    return [];
  }
  const hasWeekdays = !dayjs(samples.at(-1)?.passAt).isSame(startAt, 'day');
  const widthFactor = hasWeekdays ? WEEKDAY_WIDTH_FACTOR : 1;

  return selectSpaced(forecasts, pins, zoom, widthFactor).map(forecast => {
    const summary = `${formatPassTime(forecast.passAt, startAt)} · ${formatDegrees(forecast.tempC)}`;
    const wind = formatSpeed(forecast.windKmh);
    return {
      id: `weather:${forecast.distanceM}`,
      coordinate: { lat: forecast.lat, lon: forecast.lon },
      anchor: LABEL_ANCHOR,
      content: (
        <View style={[styles.frame, hasWeekdays && styles.wideFrame]}>
          <View style={styles.label}>
            <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.text}>
              {summary}
            </Text>
            <View style={styles.wind}>
              {forecast.windFromDeg !== null && (
                <WindArrow windFromDeg={forecast.windFromDeg} size={14} />
              )}
              <Text variant="captionStrong" allowFontScaling={false} style={styles.text}>
                {wind}
              </Text>
            </View>
          </View>
        </View>
      ),
      contentKey: `${summary}:${wind}:${forecast.windFromDeg}:${hasWeekdays}`,
      zIndex: MARKER_Z_INDEXES.weather,
      accessibilityLabel: `${summary} · ${wind}`,
      testID: 'weather-marker',
    };
  });
}

/** `widthFactor` multiplies the spacing that is required from east to west. */
function selectSpaced<Item extends Coordinate>(
  items: readonly Item[],
  pins: readonly Coordinate[],
  zoom: number,
  widthFactor: number,
): Item[] {
  const selected: Item[] = [];
  for (const item of items) {
    const metresPerPoint = calculateMetresPerPoint({ center: item, zoom });
    const labelCenter = {
      lat: item.lat - (LABEL_CENTER_OFFSET_POINTS * metresPerPoint) / METRES_PER_DEGREE,
      lon: item.lon,
    };
    const measureGapPoints = (from: Coordinate, to: Coordinate) =>
      measureDistance(from, { lat: to.lat, lon: from.lon + (to.lon - from.lon) / widthFactor }) /
      metresPerPoint;
    if (
      pins.every(pin => measureGapPoints(labelCenter, pin) >= PIN_CLEARANCE_POINTS) &&
      selected.every(other => measureGapPoints(item, other) >= MIN_SPACING_POINTS)
    ) {
      selected.push(item);
    }
  }
  return selected;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    width: FRAME_WIDTH_POINTS,
    height: 42,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  wideFrame: { width: FRAME_WIDTH_POINTS * WEEKDAY_WIDTH_FACTOR },
  label: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.input - 2,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  wind: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
  text: { fontSize: 11, lineHeight: 14 },
}));

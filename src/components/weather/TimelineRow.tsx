import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { containsDistance } from '../../geometry/stretches';
import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard, WeatherSample, WeatherValues } from '../../lib/api.gen';
import { spacing, useTheme } from '../../styles';
import { IconText, Row, Text } from '../common';
import { useWeatherTexts } from './useWeatherTexts';
import { WeatherIcon } from './WeatherIcon';
import { METRIC_CAUSES, METRICS } from './weatherMetrics';
import { RelativeWindArrow } from './WindArrow';

const UNKNOWN_VALUE = '–';

interface TimelineRowProps {
  sample: WeatherSample;
  /** A pass time on a later day gets its weekday. */
  startAt: string;
  hazards: readonly Hazard[];
}

export function TimelineRow({ sample, startAt, hazards }: TimelineRowProps) {
  const { t } = useTranslation('weather');
  const { formatPosition, formatElevation, formatPassTime } = useFormatter();
  const { describeSample } = useWeatherTexts();
  const description = describeSample(sample);
  const { kind, passAt, distanceM, elevationM, values } = sample;
  const time = formatPassTime(passAt, startAt);
  const locationParts = [
    kind === 'start' || kind === 'finish' ? t(`timeline.kind.${kind}`) : formatPosition(distanceM),
    elevationM !== null && formatElevation(elevationM),
  ].filter(part => part !== false);
  const summitLabel = kind === 'summit' && t('timeline.kind.summit');

  return (
    <Row
      accessible
      aria-label={[time, summitLabel, ...locationParts, description].filter(Boolean).join(', ')}
      gap="xs"
      canWrap
      style={styles.row}
      testID="timeline-row"
    >
      <View style={styles.location}>
        <Text variant="bodyStrong">
          {time}
          {summitLabel && <Text variant="captionStrong" color="link">{` ${summitLabel}`}</Text>}
        </Text>
        <View style={styles.locationParts}>
          {locationParts.map(part => (
            <Text key={part} variant="caption" color="textMuted">
              {part}
            </Text>
          ))}
        </View>
      </View>
      {values ? (
        <ValueCells sample={sample} values={values} hazards={hazards} />
      ) : (
        <IconText icon="alert-circle-outline" color="warning">
          {description}
        </IconText>
      )}
    </Row>
  );
}

/** A value that makes its section a hazard is highlighted. */
function ValueCells({
  sample,
  values,
  hazards,
}: Omit<TimelineRowProps, 'startAt'> & { values: WeatherValues }) {
  const { hazardTextColors } = useTheme();
  const { formatDegrees, formatPrecipitation, formatPercent, formatSpeed, getSpeedParts } =
    useFormatter();
  const { formatWindDirection } = useWeatherTexts();
  const { feelsLikeC, precipProbabilityPercent, gustKmh } = values;
  const gusts = gustKmh === null ? UNKNOWN_VALUE : getSpeedParts(gustKmh)[0]?.value;
  const cells = {
    temperature: [
      formatDegrees(values.tempC),
      feelsLikeC === null ? UNKNOWN_VALUE : formatDegrees(feelsLikeC),
    ],
    rain: [
      formatPrecipitation(values.precipMm),
      precipProbabilityPercent === null ? UNKNOWN_VALUE : formatPercent(precipProbabilityPercent),
    ],
    wind: [
      formatSpeed(values.windKmh),
      [formatWindDirection(values), gusts].filter(Boolean).join(' · '),
    ],
  };
  const localHazards = hazards.filter(hazard => containsDistance(hazard, sample.distanceM));

  return (
    <Row gap="xs">
      <WeatherIcon sample={sample} color="textMuted" />
      {METRICS.map(metric => {
        const [primary, secondary] = cells[metric];
        const isAdverse = localHazards.some(({ cause }) => METRIC_CAUSES[metric].includes(cause));
        return (
          <View key={metric} style={[styles.cell, styles[metric]]}>
            <Row gap="xs">
              {metric === 'wind' && <RelativeWindArrow sample={sample} />}
              <Text
                variant={isAdverse ? 'secondaryStrong' : 'secondary'}
                color={isAdverse ? hazardTextColors.weather : 'text'}
              >
                {primary}
              </Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {secondary}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

/** Names the two lines of each column. Screen readers get the names with every row instead. */
export function TimelineHeader() {
  const { t } = useTranslation('weather');
  return (
    <Row aria-hidden gap="xs" style={styles.row}>
      {METRICS.map(metric => (
        <View key={metric} style={[styles.cell, styles[metric]]}>
          <Text variant="captionStrong">{t(`timeline.column.${metric}.primary`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`timeline.column.${metric}.secondary`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  location: { flexGrow: 1, flexBasis: 70 },
  locationParts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { alignItems: 'flex-end', gap: 1, paddingLeft: spacing.xs },
  temperature: { minWidth: 38 },
  rain: { minWidth: 56 },
  wind: { minWidth: 80 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { WeatherSample } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Card, Row, StatFigure, Text } from '../common';
import { useWeatherTexts } from './useWeatherTexts';

/** Every value at the start of the ride. Renders nothing when the forecast is unavailable. */
export function StartForecast({ sample: { values } }: { sample: WeatherSample }) {
  const { t } = useTranslation('weather');
  const { getTemperatureParts, getPrecipitationParts, getSpeedParts, formatPercent } =
    useFormatter();
  const { getConditionName, formatWindDirection } = useWeatherTexts();
  if (!values) {
    return null;
  }
  const { feelsLikeC, precipProbabilityPercent, gustKmh } = values;
  const windLabel = [t('metric.wind.primary'), formatWindDirection(values)];
  return (
    <Card style={styles.card} testID="start-forecast">
      <Text variant="bodyStrong">
        {[t('atStart'), getConditionName(values.code)].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="sm" canWrap>
        <View style={styles.column}>
          <StatFigure
            label={t('metric.temperature.primary')}
            value={getTemperatureParts(values.tempC)}
          />
          <StatFigure
            label={t('metric.temperature.secondary')}
            value={feelsLikeC === null ? null : getTemperatureParts(feelsLikeC)}
          />
        </View>
        <View style={styles.column}>
          <StatFigure
            label={t('timeline.column.rain.primary')}
            value={getPrecipitationParts(values.precipMm)}
          />
          <StatFigure
            label={t('metric.rain.secondary')}
            value={
              precipProbabilityPercent === null ? null : formatPercent(precipProbabilityPercent)
            }
          />
        </View>
        <View style={styles.column}>
          <StatFigure
            label={windLabel.filter(Boolean).join(' · ')}
            value={getSpeedParts(values.windKmh)}
          />
          <StatFigure
            label={t('metric.wind.secondary')}
            value={gustKmh === null ? null : getSpeedParts(gustKmh)}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  column: { flexGrow: 1, gap: spacing.sm },
});

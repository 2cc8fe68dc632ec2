import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  const figures = [
    { label: t('metric.temperature.primary'), value: getTemperatureParts(values.tempC) },
    { label: t('timeline.column.rain.primary'), value: getPrecipitationParts(values.precipMm) },
    { label: windLabel.filter(Boolean).join(' · '), value: getSpeedParts(values.windKmh) },
    {
      label: t('metric.temperature.secondary'),
      value: feelsLikeC === null ? null : getTemperatureParts(feelsLikeC),
    },
    {
      label: t('metric.rain.secondary'),
      value: precipProbabilityPercent === null ? null : formatPercent(precipProbabilityPercent),
    },
    { label: t('metric.wind.secondary'), value: gustKmh === null ? null : getSpeedParts(gustKmh) },
  ];
  return (
    <Card style={styles.card} testID="start-forecast">
      <Text variant="bodyStrong">
        {[t('atStart'), getConditionName(values.code)].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="sm" canWrap>
        {figures.map(figure => (
          <StatFigure key={figure.label} {...figure} style={styles.figure} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figure: { minWidth: '30%' },
});

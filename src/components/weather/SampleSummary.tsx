import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { WeatherSample } from '../../lib/api.gen';
import { IconText, Row, Text } from '../common';
import { useWeatherTexts } from './useWeatherTexts';
import { WeatherIcon } from './WeatherIcon';
import { RelativeWindArrow } from './WindArrow';

/** The sky, temperature, rain and wind of one sample, on a line that wraps. */
export function SampleSummary({ sample }: { sample: WeatherSample }) {
  const { t } = useTranslation('weather');
  const { formatTemperature, formatPrecipitation, formatSpeed } = useFormatter();
  const description = useWeatherTexts().describeSample(sample);
  const { values, windRelation = 'unknown' } = sample;
  if (!values) {
    return (
      <IconText icon="alert-circle-outline" color="warning" testID="sample-summary">
        {description}
      </IconText>
    );
  }
  return (
    <Row accessible aria-label={description} gap="sm" canWrap testID="sample-summary">
      <WeatherIcon sample={sample} size={20} color="textMuted" />
      <Text variant="secondaryStrong">{formatTemperature(values.tempC)}</Text>
      <Text variant="secondary" color="textMuted">
        {formatPrecipitation(values.precipMm)}
      </Text>
      <Row gap="xs">
        <RelativeWindArrow sample={sample} />
        <Text variant="secondary" color="textMuted">
          {t(`sample.wind.${windRelation}`, { speed: formatSpeed(values.windKmh) })}
        </Text>
      </Row>
    </Row>
  );
}

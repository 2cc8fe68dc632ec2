import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsPremium } from '../../hooks/usePremium';
import type { Route, WeatherPreview } from '../../lib/api.gen';
import { Card, Icon, LabelBlock, LinkCard, Row, Text } from '../common';
import { useWeatherTexts } from './useWeatherTexts';
import { extractForecast, findMainWarning } from './weatherFindings';
import { RideWeatherIcon } from './WeatherIcon';

interface WeatherCardProps {
  route: Pick<Route, 'id' | 'isPublic' | 'analysis' | 'plannedStartAt'>;
}

/** A summary of the analysed weather. It leads to Weather, except from a past analysis. */
export function WeatherCard({ route }: WeatherCardProps) {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { formatStart, summarizeRide, summarizeMetric, describeWarning } = useWeatherTexts();
  const { formatSpeed } = useFormatter();
  const forecast = extractForecast(route.analysis);
  const isCurrent = !route.isPublic && route.analysis?.isCurrent !== false;
  const canChooseStart = useIsPremium() && isCurrent && !route.plannedStartAt;
  const openWeather = () => navigation.navigate('Weather', { routeId: route.id });

  function describeMainFact(preview: WeatherPreview): string | undefined {
    const warning = findMainWarning(preview);
    if (warning) {
      return describeWarning(warning);
    }
    const { details, start } = preview.weather;
    if (details) {
      return summarizeMetric('wind', details);
    }
    return start.values && t('summary.startWind', { speed: formatSpeed(start.values.windKmh) });
  }

  if (!forecast) {
    return isCurrent ? (
      <LinkCard
        icon="cloud-question-outline"
        title={t('notAnalysed.title')}
        description={t('notAnalysed.message')}
        onPress={openWeather}
        testID="weather-card"
      />
    ) : null;
  }

  const { weather } = forecast;
  const caveats = [
    weather.status !== 'checked' && t(`card.${weather.status}`),
    isCurrent && dayjs().isAfter(weather.finishAt) && t('card.outdated'),
  ].filter(Boolean);

  return (
    <Card onPress={isCurrent ? openWeather : undefined} testID="weather-card">
      <Row>
        <RideWeatherIcon
          weather={weather}
          size={30}
          color={caveats.length > 0 ? 'textMuted' : 'link'}
        />
        <View style={styles.texts}>
          <LabelBlock
            title={`${formatStart(weather.startAt)} · ${summarizeRide(weather)}`}
            description={describeMainFact(forecast)}
          />
          {caveats.length > 0 && (
            <Text variant="secondary" color="warning">
              {caveats.join(' · ')}
            </Text>
          )}
          {canChooseStart && (
            <Text variant="secondaryStrong" color="link">
              {t('card.chooseStart')}
            </Text>
          )}
        </View>
        {isCurrent && <Icon name="chevron-right" color="textMuted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

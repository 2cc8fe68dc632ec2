import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route, WeatherPreview } from '../../lib/api.gen';
import { radii, spacing } from '../../styles';
import { Banner, Row, SectionTitle, Skeleton, Text } from '../common';
import { FindingGroup } from '../hazards/FindingGroup';
import { HazardRow } from '../hazards/HazardRow';
import { NoticeList } from '../hazards/NoticeList';
import { ForecastNotes } from './ForecastNotes';
import { StartForecast } from './StartForecast';
import { useWeatherTexts } from './useWeatherTexts';
import { findMainWarning, isSevereWarning } from './weatherFindings';
import { RideWeatherIcon } from './WeatherIcon';
import { WeatherProfile } from './WeatherProfile';
import { WeatherTimeline } from './WeatherTimeline';

interface ForecastReportProps {
  route: Route;
  forecast: WeatherPreview;
  /** How long ago the forecast was read, when it comes from an analysis. */
  age?: string;
  /** Follows the start forecast of a rider who gets no more than that. */
  upgradeOffer?: ReactNode;
}

/** The weather of one start. Its heading takes the times from `forecast`, like the values. */
export const ForecastReport = memo(function ForecastReportView({
  route,
  forecast,
  age,
  upgradeOffer,
}: ForecastReportProps) {
  const { t } = useTranslation('weather');
  const { weather, hazards, notices } = forecast;
  const { status, details, start } = weather;
  return (
    <View style={styles.report} testID="forecast-report">
      <ForecastHeading forecast={forecast} />
      {status !== 'checked' && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          title={t(`status.${status}.title`)}
          message={t(`status.${status}.message`)}
          testID="forecast-unavailable"
        />
      )}
      {details ? (
        <WeatherProfile
          route={route}
          startAt={weather.startAt}
          details={details}
          hazards={hazards}
        />
      ) : (
        <StartForecast sample={start} />
      )}
      {upgradeOffer}
      {hazards.length > 0 && (
        <>
          <SectionTitle title={t('hazards.title')} />
          <FindingGroup
            rows={hazards.map((hazard, index) => (
              <HazardRow
                key={hazard.id}
                hazard={hazard}
                startAt={weather.startAt}
                hasAdvice={hazard.advice !== hazards[index - 1]?.advice}
              />
            ))}
          />
        </>
      )}
      <NoticeList notices={notices} />
      {details && <WeatherTimeline samples={details.samples} hazards={hazards} />}
      <ForecastNotes weather={weather} age={age} />
    </View>
  );
});

function ForecastHeading({ forecast }: { forecast: WeatherPreview }) {
  const { t } = useTranslation('weather');
  const { formatRideTimes, summarizeRide, describeWarning } = useWeatherTexts();
  const { weather } = forecast;
  const warning = findMainWarning(forecast);
  const isChecked = weather.status === 'checked';
  return (
    <Row accessible testID="forecast-heading">
      <RideWeatherIcon weather={weather} size={36} color={isChecked ? 'link' : 'textMuted'} />
      <View style={styles.headingTexts}>
        <Text variant="secondaryStrong" color="textMuted">
          {formatRideTimes(weather)}
        </Text>
        <Text variant="routeTitle">{summarizeRide(weather)}</Text>
        {warning && (
          <Text variant="secondaryStrong" color={isSevereWarning(warning) ? 'danger' : 'warning'}>
            {describeWarning(warning)}
          </Text>
        )}
        {!warning && isChecked && (
          <Text variant="secondary" color="textMuted">
            {t('hazards.none')}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function ForecastSkeleton() {
  return (
    <>
      <Skeleton width="40%" />
      <Skeleton width="65%" height={24} />
      <Skeleton height={46} radius={radii.pill} />
      <Skeleton height={220} radius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.md },
  headingTexts: { flex: 1 },
});

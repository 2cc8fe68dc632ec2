import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium } from '../../hooks/usePremium';
import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import type { Route } from '../../lib/api.gen';
import { AnalysisConfirmSheet } from '../analysis/AnalysisConfirmSheet';
import { Banner, EmptyState, OfflineBanner, PremiumLock } from '../common';
import { ForecastReport } from './ForecastReport';
import { extractForecast } from './weatherFindings';

/** The weather that the route's analysis stored: all there is for a free rider, and offline. */
export function AnalysedForecast({ route }: { route: Route }) {
  const { t } = useTranslation('weather');
  const { formatRelativeTime } = useFormatter();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const { startAnalysis, isStarting, confirmation } = useStartAnalysis();
  const forecast = extractForecast(route.analysis);
  const dataAt = route.analysis?.sources.weather.dataAt;
  const age = dataAt ? formatRelativeTime(dataAt) : undefined;

  const analyseAction = {
    label: t('analyseNow'),
    disabled: !isOnline,
    isLoading: isStarting,
    onPress: () => startAnalysis(route),
    testID: 'weather-analyse-button',
  };
  const premiumLock = !isPremium && (
    <PremiumLock
      feature="weather"
      title={t('premium.title')}
      description={t('premium.description')}
    />
  );

  return (
    <>
      <OfflineBanner message={age && t('offline', { age })} />
      {forecast ? (
        <>
          {dayjs().isAfter(forecast.weather.finishAt) && (
            <Banner
              icon="history"
              tone="warning"
              title={t('card.outdated')}
              message={t('outdatedMessage')}
              action={isOnline ? analyseAction : undefined}
            />
          )}
          <ForecastReport route={route} forecast={forecast} age={age} upgradeOffer={premiumLock} />
        </>
      ) : (
        <>
          <EmptyState
            icon="cloud-question-outline"
            title={t('notAnalysed.title')}
            message={t('notAnalysed.message')}
            action={analyseAction}
          />
          {premiumLock}
        </>
      )}
      <AnalysisConfirmSheet {...confirmation} />
    </>
  );
}

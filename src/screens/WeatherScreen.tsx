import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../components/common';
import { AnalysedForecast } from '../components/weather/AnalysedForecast';
import { ForecastSkeleton } from '../components/weather/ForecastReport';
import { StartActions } from '../components/weather/StartActions';
import { StartPlanner } from '../components/weather/StartPlanner';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsPremium } from '../hooks/usePremium';
import { useRouteDetail } from '../hooks/useRouteDetail';
import type { ScreenProps } from '../navigation/types';
import { normalizeStart } from '../utils/startTimes';

export function WeatherScreen({ route: { params } }: ScreenProps<'Weather'>) {
  const { t } = useTranslation();
  const routeQuery = useRouteDetail(params.routeId);
  const isOnline = useIsOnline();
  const canPlan = useIsPremium() && isOnline;
  const [chosenStartAt, setChosenStartAt] = useState(params.startAt);
  const route = routeQuery.data;
  const startAt = normalizeStart(chosenStartAt ?? route?.plannedStartAt);
  const footer = canPlan && route && <StartActions route={route} startAt={startAt} />;

  return (
    <Screen title={t('screens.weather')} footer={footer} testID="weather-screen">
      <QueryState query={routeQuery} skeleton={<ForecastSkeleton />}>
        {loadedRoute =>
          canPlan ? (
            <StartPlanner route={loadedRoute} startAt={startAt} onChange={setChosenStartAt} />
          ) : (
            <AnalysedForecast route={loadedRoute} />
          )
        }
      </QueryState>
    </Screen>
  );
}

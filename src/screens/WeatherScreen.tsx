import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen } from '../components/common';
import { AnalysedForecast } from '../components/weather/AnalysedForecast';
import { ForecastSkeleton } from '../components/weather/ForecastReport';
import { PlannedStartRow } from '../components/weather/PlannedStartRow';
import { StartPlanner } from '../components/weather/StartPlanner';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsPremium } from '../hooks/usePremium';
import { useRouteDetail } from '../hooks/useRouteDetail';
import { useStartAnalysis } from '../hooks/useStartAnalysis';
import type { ScreenProps } from '../navigation/types';
import { normalizeStart, START_NOW } from '../utils/startTimes';

export function WeatherScreen({ route: { params } }: ScreenProps<'Weather'>) {
  const { t } = useTranslation(['weather', 'common']);
  const routeQuery = useRouteDetail(params.routeId);
  const isOnline = useIsOnline();
  const canPlan = useIsPremium() && isOnline;
  // Only premium riders plan, so the hook's confirmation for free ones never opens here.
  const { startAnalysis, isStarting } = useStartAnalysis();
  const [chosenStartAt, setChosenStartAt] = useState(params.startAt);
  const route = routeQuery.data;
  const startAt = normalizeStart(chosenStartAt ?? route?.plannedStartAt);
  // The server ignores a request while the route is being analysed.
  const isBusy = isStarting || route?.status === 'analysing';

  const footer = canPlan && route && (
    <>
      {route.plannedStartAt && (
        <PlannedStartRow
          startAt={route.plannedStartAt}
          disabled={isBusy}
          onClear={() => startAnalysis(route, { startAt: START_NOW })}
        />
      )}
      <Button
        icon="check"
        label={t('start.use')}
        isLoading={isBusy}
        onPress={() => startAnalysis(route, { startAt })}
        testID="use-start-button"
      />
    </>
  );

  return (
    <Screen title={t('common:screens.weather')} footer={footer} testID="weather-screen">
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

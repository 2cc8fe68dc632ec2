import { useTranslation } from 'react-i18next';

import { useStartAnalysis } from '../../hooks/useStartAnalysis';
import { useStartDays } from '../../hooks/useWeather';
import type { Route } from '../../lib/api.gen';
import { START_NOW } from '../../utils/startTimes';
import { Button } from '../common';
import { PlannedStartRow } from './PlannedStartRow';

/** Analyses `route` for `startAt`, or clears its planned start. */
export function StartActions({ route, startAt }: { route: Route; startAt: string }) {
  const { t } = useTranslation('weather');
  // Only premium riders plan, so the hook's confirmation for free ones never opens here.
  const { startAnalysis, isStarting } = useStartAnalysis();
  const isStartShown = useStartDays(route.id).data !== undefined;
  // The server ignores a request while the route is being analysed.
  const isBusy = isStarting || route.status === 'analysing';
  return (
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
        disabled={!isStartShown}
        isLoading={isBusy}
        onPress={() => startAnalysis(route, { startAt })}
        testID="use-start-button"
      />
    </>
  );
}

import { useStartDays, useWeatherPreview } from '../../hooks/useWeather';
import type { Route, StartDay } from '../../lib/api.gen';
import { radii } from '../../styles';
import { getStartDate, listUpcomingDays, moveStartToDay } from '../../utils/startTimes';
import { Card, Divider, QueryState, Skeleton } from '../common';
import { BestStartRow } from './BestStartRow';
import { DayStrip } from './DayStrip';
import { ForecastReport, ForecastSkeleton } from './ForecastReport';
import { HourStrip } from './HourStrip';
import { PendingFade } from './PendingFade';
import { StartStepper, type StartSelection } from './StartStepper';

/** Compares the starts of the forecast window and shows the weather of the selected one. */
export function StartPlanner({ route, ...selection }: StartSelection & { route: Route }) {
  const daysQuery = useStartDays(route.id);
  const previewQuery = useWeatherPreview(route.id, selection.startAt, daysQuery.data);
  const skeleton = (
    <>
      <Skeleton height={72} radius={radii.input} />
      <Skeleton height={200} radius={radii.card} />
      <ForecastSkeleton />
    </>
  );
  return (
    <QueryState query={daysQuery} skeleton={skeleton}>
      {days => (
        <>
          <StartPicker days={listUpcomingDays(days)} {...selection} />
          <QueryState query={previewQuery} skeleton={<ForecastSkeleton />} isCompact>
            {forecast => (
              <PendingFade isPending={previewQuery.isPlaceholderData}>
                <ForecastReport route={route} forecast={forecast} />
              </PendingFade>
            )}
          </QueryState>
        </>
      )}
    </QueryState>
  );
}

function StartPicker({ days, startAt, onChange }: StartSelection & { days: StartDay[] }) {
  const selectedDate = getStartDate(startAt);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  return (
    <>
      <DayStrip
        days={days}
        selectedDate={selectedDate}
        onSelect={day => onChange(moveStartToDay(startAt, day))}
      />
      <Card hasPadding={false}>
        <StartStepper startAt={startAt} onChange={onChange} />
        {selectedDay && (
          <>
            <HourStrip day={selectedDay} startAt={startAt} onChange={onChange} />
            <Divider />
            <BestStartRow best={selectedDay.best} startAt={startAt} onChange={onChange} />
          </>
        )}
      </Card>
    </>
  );
}

import dayjs from 'dayjs';

import type { StartDay } from '../lib/api.gen';

/** The server reads a past time as now, so this value needs no agreement between the clocks. */
export const START_NOW = new Date(0).toISOString();
export const START_STEP_MINUTES = 15;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const STEP_MS = START_STEP_MINUTES * MINUTE_MS;
const FORECAST_WINDOW_MS = 7 * 24 * HOUR_MS;
/** About as many hours as the strip shows on each side of the selected one. */
const NEIGHBOUR_RADIUS_MS = 3 * HOUR_MS;

function floorToStep(timeMs: number): number {
  return Math.floor(timeMs / STEP_MS) * STEP_MS;
}

function getStartTimeMs(startAt: string): number {
  return Math.max(Date.parse(startAt), Date.now());
}

/** Returns `time` in UTC and within the forecast window. An absent or past one is `START_NOW`. */
export function normalizeStart(time: string | number | null | undefined): string {
  const timeMs = dayjs(time ?? START_NOW).valueOf();
  const latestMs = floorToStep(Date.now() + FORECAST_WINDOW_MS);
  return timeMs <= Date.now() ? START_NOW : new Date(Math.min(timeMs, latestMs)).toISOString();
}

/** Returns the next or previous quarter hour, or `startAt` itself at an end of the window. */
export function stepStart(startAt: string, direction: 1 | -1): string {
  const timeMs = getStartTimeMs(startAt);
  return normalizeStart(floorToStep(direction > 0 ? timeMs + STEP_MS : timeMs - 1));
}

/** Returns the calendar date in the phone's time zone. */
export function getStartDate(startAt: string): string {
  return dayjs(getStartTimeMs(startAt)).format('YYYY-MM-DD');
}

/** Keeps the time on the clock, also across a clock change. From now, it takes the suggestion. */
export function moveStartToDay(startAt: string, { date, best, starts }: StartDay): string {
  if (getStartDate(startAt) === date) {
    return startAt;
  }
  if (startAt === START_NOW) {
    const suggestion = best ?? starts.find(({ isDaylight }) => isDaylight) ?? starts.at(-1);
    return normalizeStart(suggestion?.startAt);
  }
  return normalizeStart(`${date}T${dayjs(startAt).format('HH:mm')}`);
}

/** Drops what has passed since the reply. Today stays even without a full hour left. */
export function listUpcomingDays(days: readonly StartDay[]): StartDay[] {
  const date = getStartDate(START_NOW);
  const today = days.find(day => day.date === date);
  const isUpcoming = ({ startAt }: { startAt: string }) => Date.parse(startAt) > Date.now();
  return [
    {
      date,
      code: today?.code ?? null,
      starts: today?.starts.filter(isUpcoming) ?? [],
      best: today?.best && isUpcoming(today.best) ? today.best : undefined,
    },
    ...days.filter(day => day.date > date),
  ];
}

/** Considers the daylight starts. A day's weather code alone would hide a gale under a clear sky. */
export function hasOnlyPoorStarts({ starts }: StartDay): boolean {
  const ratedStarts = starts.filter(start => start.isDaylight && start.rating !== 'unavailable');
  return ratedStarts.length > 0 && ratedStarts.every(({ rating }) => rating === 'poor');
}

/** Returns the index of the hour of `day` that contains `startAt`, or -1. */
export function findHourIndex({ starts }: StartDay, startAt: string): number {
  return starts.findIndex(start => {
    const offsetMs = Date.parse(startAt) - Date.parse(start.startAt);
    return offsetMs >= 0 && offsetMs < HOUR_MS;
  });
}

/** Returns the starts that the rider is likely to choose next. */
export function listNeighbourStarts(startAt: string, days: readonly StartDay[]): string[] {
  const dayIndex = days.findIndex(({ date }) => date === getStartDate(startAt));
  const day = days[dayIndex];
  const nearbyHours = (day?.starts ?? []).filter(
    start => Math.abs(Date.parse(start.startAt) - getStartTimeMs(startAt)) <= NEIGHBOUR_RADIUS_MS,
  );
  const adjacentDays = days.filter((_day, index) => Math.abs(index - dayIndex) === 1);
  const neighbours = new Set([
    stepStart(startAt, 1),
    stepStart(startAt, -1),
    normalizeStart(day?.best?.startAt ?? startAt),
    ...adjacentDays.map(adjacentDay => moveStartToDay(startAt, adjacentDay)),
    ...nearbyHours.map(start => normalizeStart(start.startAt)),
  ]);
  neighbours.delete(startAt);
  return [...neighbours];
}

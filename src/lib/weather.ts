import type { StartComparison, StartDay, WeatherPreview } from './api.gen';
import { apiClient } from './client';

/** Creates no analysis. A past `startAt` means now. */
export async function fetchWeatherPreview(
  routeId: string,
  startAt: string,
  signal?: AbortSignal,
): Promise<WeatherPreview> {
  const { data } = await apiClient.get<WeatherPreview>(`/routes/${routeId}/weather`, {
    params: { startAt },
    signal,
  });
  return data;
}

/** `timeZone` is the IANA name of the zone whose calendar days group the starts. */
export async function fetchStartDays(
  routeId: string,
  timeZone: string,
  signal?: AbortSignal,
): Promise<StartDay[]> {
  const { data } = await apiClient.get<StartComparison>(`/routes/${routeId}/weather/starts`, {
    params: { timeZone },
    signal,
  });
  return data.days;
}

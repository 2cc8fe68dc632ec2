import { sortBySeverity } from '../../geometry/stretches';
import type { Analysis, Hazard, Notice, NoticeKind, WeatherPreview } from '../../lib/api.gen';

/** In descending order of significance. */
const WEATHER_NOTICE_KINDS: readonly NoticeKind[] = [
  'thunderstorm',
  'snow',
  'gusts',
  'fog',
  'weather_if_slower',
  'darkness',
];

/** Returns the weather part of `analysis`. A public or saved copy has none. */
export function extractForecast(analysis: Analysis | undefined): WeatherPreview | undefined {
  return (
    analysis?.weather && {
      weather: analysis.weather,
      hazards: analysis.hazards.filter(({ type }) => type === 'weather'),
      notices: analysis.notices.filter(({ kind }) => WEATHER_NOTICE_KINDS.includes(kind)),
    }
  );
}

/** A thunderstorm outranks every hazard, and a hazard every other notice. */
export function findMainWarning({ hazards, notices }: WeatherPreview): Hazard | Notice | undefined {
  const [mainNotice] = WEATHER_NOTICE_KINDS.flatMap(kind =>
    notices.filter(notice => notice.kind === kind),
  );
  return mainNotice && isSevereWarning(mainNotice)
    ? mainNotice
    : (sortBySeverity(hazards)[0] ?? mainNotice);
}

/** True for what makes the server rate a start as poor. */
export function isSevereWarning(warning: Hazard | Notice): boolean {
  return 'severity' in warning || warning.kind === 'thunderstorm';
}

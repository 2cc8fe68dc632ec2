import type { HazardCause, HazardType, NoticeKind } from '../../lib/api.gen';
import type { IconName } from '../common';

/** In display order: by weight in the score, heaviest first. */
export const HAZARD_TYPES = [
  'closure',
  'dangerous_road',
  'roadworks',
  'tunnel',
  'weather',
  'unpaved',
] as const satisfies HazardType[];

const TYPE_ICONS: Record<HazardType, IconName> = {
  closure: 'minus-circle',
  dangerous_road: 'car-side',
  roadworks: 'traffic-cone',
  tunnel: 'tunnel',
  unpaved: 'grain',
  weather: 'weather-cloudy-alert',
};

const CAUSE_ICONS: Partial<Record<HazardCause, IconName>> = {
  wind: 'weather-windy',
  rain: 'weather-pouring',
  heat: 'sun-thermometer',
  cold: 'snowflake-thermometer',
  ice: 'snowflake-alert',
};

export const NOTICE_ICONS: Record<NoticeKind, IconName> = {
  bicycle_ban: 'cancel',
  private_way: 'boom-gate-outline',
  steps: 'stairs',
  ford: 'waves',
  seasonal_closure: 'calendar-remove-outline',
  steep_descent: 'slope-downhill',
  gusts: 'windsock',
  thunderstorm: 'weather-lightning',
  fog: 'weather-fog',
  snow: 'weather-snowy-heavy',
  darkness: 'weather-night',
  weather_if_slower: 'clock-alert-outline',
  unlocated_incident: 'map-marker-question-outline',
};

/** Only weather is drawn by its cause. */
export function getHazardIconName(type: HazardType, cause?: HazardCause): IconName {
  return (cause && CAUSE_ICONS[cause]) ?? TYPE_ICONS[type];
}

import { renderHook } from '@testing-library/react-native';

import { buildRouteWeather } from '../../../jest/weatherBuilders';
import { useWeatherMarkers } from './useWeatherMarkers';

const ZOOM = 14;

test('labels a pass time after midnight with its weekday', () => {
  const { samples } = buildRouteWeather({ startAt: '2027-05-07T21:40:00Z' }).details;

  const { result } = renderHook(() => useWeatherMarkers(samples, [], ZOOM));

  const actual = result.current.map(({ accessibilityLabel }) => accessibilityLabel.split(' · ')[0]);
  expect(actual).toEqual(['23:40', '23:55', 'Sat 00:10']);
});

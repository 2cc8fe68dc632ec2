import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../jest/render';
import { buildAnalysis, buildHazard, buildRoute } from '../../../jest/routeBuilders';
import { buildRouteWeather, buildUncheckedWeather } from '../../../jest/weatherBuilders';
import { WeatherCard } from './WeatherCard';

const WIND = buildHazard({ type: 'weather', cause: 'wind', detail: 'Wind of 42 km/h' });

function renderCard(analysis) {
  const route = buildRoute({
    analysis: buildAnalysis({ weather: buildRouteWeather(), ...analysis }),
  });
  return renderComponent(<WeatherCard route={route} />);
}

test.each([
  [
    'a planned ride',
    buildRouteWeather({ startAt: '2027-05-08T06:00:00Z' }),
    'Sat 08:00 · 7 to 15 °C, dry',
  ],
  ['a wet ride', buildRouteWeather({}, { maxPrecipMm: 0.4 }), 'Today, 12:00 · 7 to 15 °C, wet'],
  [
    'a constant temperature',
    buildRouteWeather({}, { minTempC: 14.8 }),
    'Today, 12:00 · 15 °C, dry',
  ],
  ['a partial forecast', buildRouteWeather({ status: 'partial' }), 'Today, 12:00 · 7 to 15 °C'],
  [
    'a start forecast',
    buildRouteWeather({ details: undefined }),
    'Today, 12:00 · 15 °C and dry at the start',
  ],
  ['no forecast', buildUncheckedWeather(), 'Today, 12:00 · Weather unavailable'],
])('summarizes %s', async (_name, weather, expected) => {
  await renderCard({ weather });

  expect(screen.getByText(expected)).toBeVisible();
});

test('says that a partial forecast lacks part of the ride', async () => {
  await renderCard({ weather: buildRouteWeather({ status: 'partial' }) });

  expect(screen.getByText('No forecast for part of the ride')).toBeVisible();
});

test('says that the analysed ride is over', async () => {
  await renderCard({ weather: buildRouteWeather({ startAt: '2027-05-01T06:00:00Z' }) });

  expect(screen.getByText('This start has passed')).toBeVisible();
});

test.each([
  ['fog', 'Fog', 'Wind of 42 km/h from km 2.0'],
  ['thunderstorm', 'Thunderstorm', 'Thunderstorm from the start'],
])('ranks a %s notice against a weather hazard', async (kind, detail, expected) => {
  await renderCard({
    hazards: [buildHazard({ severity: 3 }), WIND],
    notices: [{ kind, detail, startDistanceM: 0 }],
  });

  expect(screen.getByText(expected)).toBeVisible();
});

test('is not a button on a past analysis', async () => {
  await renderCard({ isCurrent: false });

  expect(screen.queryByRole('button')).toBeNull();
});

test('says that the weather of a saved copy is not checked', async () => {
  await renderCard({ weather: undefined });

  expect(screen.getByRole('button', { name: /Weather not checked yet/ })).toBeVisible();
});

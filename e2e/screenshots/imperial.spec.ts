import { clickTestIds, closeSheet } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { selectOption } from '../support/profile';
import { createAnalysedRoute } from '../support/routes';

test.beforeEach(async ({ page, createRider, openApp }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'volta-coll-ordino.gpx');
  await openApp(rider);
  await clickTestIds(page, 'tab-profile');
  await selectOption(page, 'units-row', 'imperial');
});

test('a route in imperial units', async ({ page, captureScreen }) => {
  test.slow();
  await clickTestIds(page, 'tab-library');
  await captureScreen('library');

  await clickTestIds(page, 'route-card');
  await expect(page.getByTestId('route-distance')).toContainText('mi');
  await captureScreen('route');

  await clickTestIds(page, 'route-score');
  await captureScreen('score');
  await closeSheet(page);

  await clickTestIds(page, 'export-button');
  await captureScreen('export');
  await closeSheet(page);

  await clickTestIds(page, 'panel-handle');
  await captureScreen('hazards');

  await clickTestIds(page, 'weather-card');
  await page.getByTestId('weather-profile').evaluate(element => element.scrollIntoView());
  await captureScreen('weather');
  await clickTestIds(page, 'weather-metric-rain');
  await captureScreen('weather-rain');

  await clickTestIds(page, 'back-button', 'hazard-row-closure');
  await captureScreen('point');

  await clickTestIds(page, 'find-detour');
  await expect(page.getByTestId('apply-detour')).toBeVisible();
  await captureScreen('alternatives');
});

test('a map layer and the ride-through in imperial units', async ({ page, captureScreen }) => {
  await clickTestIds(page, 'tab-library', 'route-card', 'layers-button', 'layer-speedLimit');
  await captureScreen('layer');

  await clickTestIds(page, 'ride-through-button', 'ride-skip');
  await captureScreen('ride-through');
});

test('speeds and filters in imperial units', async ({ page, captureScreen }) => {
  await clickTestIds(page, 'road-speed-row');
  await captureScreen('speed');
  await closeSheet(page);

  await clickTestIds(page, 'tab-discover', 'filter-gain');
  await captureScreen('filter');
});

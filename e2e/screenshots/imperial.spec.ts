import { clickTestIds, closeSheet } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { selectOption } from '../support/profile';
import { createAnalysedRoute } from '../support/routes';

test('imperial units', async ({ page, createRider, openApp, captureScreen }) => {
  test.slow();
  const rider = await createRider();
  await createAnalysedRoute(rider, 'volta-coll-ordino.gpx');
  await openApp(rider);
  await clickTestIds(page, 'tab-profile');
  await selectOption(page, 'units-row', 'imperial');
  await clickTestIds(page, 'tab-library');
  await captureScreen('library');

  await clickTestIds(page, 'route-card');
  await expect(page.getByTestId('route-distance')).toContainText('mi');
  await captureScreen('route');

  await clickTestIds(page, 'export-button');
  await captureScreen('export');
  await closeSheet(page);

  await clickTestIds(page, 'panel-handle');
  await captureScreen('hazards');

  await clickTestIds(page, 'weather-card');
  await page.getByTestId('weather-profile').evaluate(element => element.scrollIntoView());
  await captureScreen('weather');

  await clickTestIds(page, 'back-button', 'hazard-row-closure');
  await captureScreen('point');

  await clickTestIds(page, 'find-detour');
  await expect(page.getByTestId('apply-detour')).toBeVisible();
  await captureScreen('alternatives');
});

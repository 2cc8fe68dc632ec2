import { setOffline } from '../support/controls';
import { test } from '../support/fixtures';
import { createAnalysedRoute } from '../support/routes';

test('the export sheet', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'ordino-beixalis.gpx');
  await openApp(rider);
  await page.getByTestId('route-card').click();
  await page.getByTestId('export-button').click();
  await page.getByTestId('device-guide-button').click();
  await captureScreen('2-guide');
  await page.getByTestId('device-guide-back').click();
  await captureScreen('1-sheet');
});

test('a partly checked route, offline', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'seu-urgell.gpx');
  await openApp(rider);
  await page.getByTestId('route-card').click();
  await page.getByTestId('export-button').click();
  await setOffline(page, true);
  await captureScreen('3-unchecked-offline');
});

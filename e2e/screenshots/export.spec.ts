import dayjs from 'dayjs';

import { clickTestIds, scrollToCenter, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createAnalysedRoute } from '../support/routes';
import { holdRequests, stubReply } from '../support/stubs';

const EXPORT_URL = /\/export\?/;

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

  await page.route(EXPORT_URL, request => request.fulfill({ status: 500 }), { times: 1 });
  const releaseRequests = await holdRequests(page, EXPORT_URL);
  await clickTestIds(page, 'export-format-tcx', 'warning-distance-500', 'share-file-button');
  await captureScreen('5-exporting');

  releaseRequests();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('6-failed');
});

test('a partly checked route, offline', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'seu-urgell.gpx');
  await openApp(rider);
  await page.getByTestId('route-card').click();
  await page.getByTestId('export-button').click();
  await captureScreen('3-unchecked');

  await setOffline(page, true);
  await scrollToCenter(page.getByTestId('export-sheet').getByTestId('offline-banner'));
  await captureScreen('4-offline');
});

for (const [state, overrides] of Object.entries({
  '7-no-hazards': { hazardCount: 0 },
  '8-notes': {
    hazardCount: 214,
    hazardTypes: ['weather'],
    createdAt: dayjs().subtract(3, 'day').toISOString(),
  },
})) {
  test(`the export sheet, ${state}`, async ({ page, createRider, openApp, captureScreen }) => {
    const rider = await createRider();
    const route = await createAnalysedRoute(rider, 'ordino-beixalis.gpx');
    const analysis = { ...route.analysis, ...overrides };
    await stubReply(page, `api/routes/${route.id}`, { ...route, analysis });
    await openApp(rider);
    await clickTestIds(page, 'route-card', 'export-button');
    await captureScreen(state);
  });
}

import type { Page } from '@playwright/test';

import { setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { SAMPLE_FILE_NAME } from '../support/importFlow';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';
import { openWeather, selectStart } from '../support/weather';

function scrollToTop(page: Page, testId: string) {
  return page
    .getByTestId('weather-screen')
    .getByTestId(testId)
    .first()
    .evaluate(element => element.scrollIntoView());
}

test('planning a start', async ({ page, createRider, openApp, captureScreen }) => {
  test.slow();
  const rider = await createRider();
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openWeather(page);
  await captureScreen('01-now');

  await selectStart(page, { dayIndex: 1, hour: 13 });
  await page.getByTestId('use-start-button').click();
  await expect(page.getByTestId('weather-card')).toContainText('13:00');
  await page.getByTestId('panel-handle').click();
  await captureScreen('02-card');
  await page.getByTestId('weather-card').click();
  await expect(page.getByTestId('forecast-report')).toBeVisible();
  await captureScreen('03-planned');

  await selectStart(page, { dayIndex: 3, hour: 12 });
  await page.getByTestId('weather-metric-wind').click();
  await page.getByTestId('weather-profile').getByTestId('elevation-profile').click();
  await scrollToTop(page, 'forecast-heading');
  await captureScreen('04-wind');
  await scrollToTop(page, 'weather-timeline');
  await captureScreen('05-timeline');
  await scrollToTop(page, 'forecast-notes');
  await captureScreen('06-notes');

  await selectStart(page, { dayIndex: 2, hour: 11 });
  await page.getByTestId('weather-metric-rain').click();
  await scrollToTop(page, 'forecast-heading');
  await captureScreen('07-rain');

  await page.getByTestId('start-day').last().click();
  await page
    .getByTestId(/^start-hour-/)
    .last()
    .click();
  await expect(page.getByTestId('forecast-unavailable')).toBeVisible();
  await captureScreen('08-end-of-window');
  await scrollToTop(page, 'weather-profile');
  await captureScreen('09-partial');

  await setOffline(page, true);
  await scrollToTop(page, 'offline-banner');
  await captureScreen('10-offline');
});

test('a free rider', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ hasExpiredTrial: true });
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openWeather(page);
  await captureScreen('11-free');
});

test('missing elevation and forecast', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const sample = await readSample(rider, 'els-angels.gpx');
  const { id } = await uploadGpx(rider, sample.replace(/<ele>.*?<\/ele>/g, ''));
  await analyseRoute(rider, id);
  await openApp(rider);
  await openWeather(page);
  await scrollToTop(page, 'forecast-heading');
  await captureScreen('12-no-elevation');

  await page.route(/\/weather\?/, async request => {
    const { weather } = await (await request.fetch()).json();
    const start = { ...weather.start, values: undefined };
    const unchecked = { ...weather, status: 'unchecked', start, details: undefined };
    await request.fulfill({ json: { weather: unchecked, hazards: [], notices: [] } });
  });
  await selectStart(page, { dayIndex: 4, hour: 9 });
  await scrollToTop(page, 'forecast-heading');
  await captureScreen('13-unavailable');
  await page.unrouteAll({ behavior: 'wait' });
});

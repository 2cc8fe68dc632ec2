import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { StartDay } from '../../src/lib/api.gen';
import { clickTestIds, scrollToCenter, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { SAMPLE_FILE_NAME } from '../support/importFlow';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';
import { holdRequests, stubReply } from '../support/stubs';
import { openWeather, selectStart } from '../support/weather';

const FORECAST_URL = /\/weather\?/;

function scrollToTop(page: Page, testId: string) {
  return page
    .getByTestId('weather-screen')
    .getByTestId(testId)
    .first()
    .evaluate(element => element.scrollIntoView());
}

async function selectPosition(page: Page, widthFraction: number) {
  const profile = page.getByTestId('weather-profile').getByTestId('elevation-profile');
  const { width, height } = (await profile.boundingBox())!;
  await profile.click({ position: { x: width * widthFraction, y: height / 2 } });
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
  await selectPosition(page, 0.5);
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
  await selectPosition(page, 0.8);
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

test('missing elevation', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const sample = await readSample(rider, 'els-angels.gpx');
  const { id } = await uploadGpx(rider, sample.replace(/<ele>.*?<\/ele>/g, ''));
  await analyseRoute(rider, id);
  await openApp(rider);
  await openWeather(page);
  await scrollToTop(page, 'forecast-heading');
  await captureScreen('12-no-elevation');
});

test('no forecast for any start', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const { id, analysis } = await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  const response = await rider.api.get(`routes/${id}/weather/starts?timeZone=Europe/Andorra`);
  const days = (await response.json()).days.map(({ date, starts }: StartDay) => ({
    date,
    code: null,
    starts: starts.map(start => ({ ...start, rating: 'unavailable', discomfort: null })),
  }));
  const weather = {
    ...analysis?.weather,
    status: 'unchecked',
    start: { ...analysis?.weather?.start, values: undefined },
    details: undefined,
    attribution: undefined,
  };
  await stubReply(page, 'weather/starts?*', { days });
  await stubReply(page, 'weather?*', { weather, hazards: [], notices: [] });
  await openApp(rider);
  await openWeather(page);
  await captureScreen('13-unavailable');
});

test('a long ride past midnight', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'rabassa-gallina.gpx');
  await openApp(rider);
  await openWeather(page);
  await selectStart(page, { dayIndex: 3, hour: 23 });
  await selectPosition(page, 0.8);
  await scrollToTop(page, 'weather-profile');
  await captureScreen('14-night');
  await scrollToCenter(page.getByTestId('timeline-row').last());
  await captureScreen('15-night-timeline');

  await clickTestIds(page, 'use-start-button');
  await expect(page.getByTestId('weather-card')).toContainText('23:00');
  await clickTestIds(page, 'layers-button', 'layer-weather');
  await captureScreen('16-night-map');
});

test('another start, loading and failed', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openWeather(page);
  await page.route(FORECAST_URL, request => request.fulfill({ status: 500 }));
  const releaseRequests = await holdRequests(page, FORECAST_URL);
  await page.getByTestId('start-day').nth(3).click();
  await captureScreen('17-start-loading');

  releaseRequests();
  await expect(page.getByTestId('error-state')).toBeVisible();
  await captureScreen('18-start-failed');
});

test('an analysed start that has passed', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ hasExpiredTrial: true });
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await page.clock.setSystemTime(dayjs().add(2, 'day').toDate());
  await openApp(rider);
  await openWeather(page);
  await captureScreen('19-outdated');
});

test('no weather, as in a saved copy', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ hasExpiredTrial: true });
  const route = await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  const analysis = { ...route.analysis, weather: undefined, uncheckedSources: ['weather'] };
  await stubReply(page, `api/routes/${route.id}`, { ...route, analysis });
  await openApp(rider);
  await clickTestIds(page, 'route-card', 'panel-handle');
  await captureScreen('20-not-analysed-card');

  await clickTestIds(page, 'weather-card');
  await expect(page.getByTestId('weather-analyse-button')).toBeVisible();
  await captureScreen('21-not-analysed');
});

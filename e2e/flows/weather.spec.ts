import dayjs from 'dayjs';

import { expect, test } from '../support/fixtures';
import { SAMPLE_FILE_NAME } from '../support/importFlow';
import { analyseRoute, createAnalysedRoute, fetchRoute } from '../support/routes';
import { openWeather, selectStart } from '../support/weather';

/** The sample week's wet day, or around midnight its windy day. Both have a hazard at noon. */
const ADVERSE_DAY_INDEX = 2;

test('a rider browses starts, and only the chosen one is analysed', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const { id } = await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openWeather(page);
  await selectStart(page, { dayIndex: 5, hour: 23 });
  await selectStart(page, { dayIndex: ADVERSE_DAY_INDEX, hour: 12 });
  await page.getByTestId('start-later').click();
  await expect(page.getByTestId('forecast-heading')).toContainText('12:15 –');

  await page.getByTestId('use-start-button').click();

  const routeDetail = page.getByTestId('route-detail-screen');
  await expect(routeDetail.getByTestId('weather-card')).toContainText('12:15');
  await expect(routeDetail.getByTestId('hazard-row-weather').first()).toBeVisible();
  const historyResponse = await rider.api.get(`routes/${id}/analyses`);
  expect((await historyResponse.json()).items).toHaveLength(2);
});

test('clearing the planned start analyses for now', async ({ page, createRider, openApp }) => {
  const rider = await createRider();
  const { id } = await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await analyseRoute(rider, id, { startAt: dayjs().add(2, 'day').toISOString() });
  await openApp(rider);
  await openWeather(page);

  await page.getByTestId('clear-start-button').click();

  await expect(page.getByTestId('weather-card')).toContainText(/Today|Yesterday/);
  expect((await fetchRoute(rider, id)).plannedStartAt).toBeNull();
});

test('a free rider sees the start forecast, and the whole ride after subscribing', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider({ hasExpiredTrial: true });
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openWeather(page);
  await expect(page.getByTestId('start-forecast')).toContainText('°C');
  await expect(page.getByTestId(/^(start-day|weather-timeline)$/)).toHaveCount(0);

  await page.getByTestId('weather-screen').getByTestId('premium-lock').click();
  await page.getByTestId('buy-button').click();

  await expect(page.getByTestId('weather-timeline')).toBeVisible();
});

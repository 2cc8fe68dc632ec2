import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { DOMParser } from '@xmldom/xmldom';
import dayjs from 'dayjs';

import { expect, test, type TestRider } from '../support/fixtures';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';
import { openWeather } from '../support/weather';

/** The sample up to this point has two dangerous roads and two tunnels. */
const FOUR_HAZARD_POINT_COUNT = 720;
/** The sample weather adds no hazard on this day. */
const FINE_DAY_OFFSET = 5;

async function createFourHazardRoute(rider: TestRider) {
  const sample = await readSample(rider, 'seu-urgell.gpx');
  const points = sample.match(/<trkpt.*?<\/trkpt>/g)!.slice(0, FOUR_HAZARD_POINT_COUNT);
  const gpx = `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
  const { id } = await uploadGpx(rider, gpx, { name: 'Anada & tornada <2>' });
  const startAt = dayjs().add(FINE_DAY_OFFSET, 'day').toISOString().replace(/T.*/, 'T12:00:00Z');
  await analyseRoute(rider, id, { startAt });
}

async function pressExport(page: Page) {
  await page.getByTestId('route-card').click();
  await page.getByTestId('export-button').click();
}

/** The preview's share sheet is a download. */
async function downloadExport(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByTestId('share-file-button').click();
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  const xml = new DOMParser().parseFromString(text, 'text/xml');
  return {
    fileName: download.suggestedFilename(),
    countElements: (tagName: string) => xml.getElementsByTagName(tagName).length,
    listWaypointTexts: (tagName: string) =>
      Array.from(
        xml.getElementsByTagName('wpt'),
        waypoint => waypoint.getElementsByTagName(tagName)[0]?.textContent,
      ),
  };
}

test.describe('a route with 4 hazards', () => {
  test.beforeEach(async ({ page, createRider, openApp }) => {
    const rider = await createRider();
    await createFourHazardRoute(rider);
    await openApp(rider);
    await pressExport(page);
  });

  test('acceptance check 8: its GPX file has 4 waypoints', async ({ page }) => {
    await expect(page.getByTestId('export-sheet')).toContainText(
      'The track and 4 hazard waypoints',
    );

    const file = await downloadExport(page);

    expect(file.fileName).toBe('anada-tornada-2.gpx');
    expect(file.countElements('wpt')).toBe(4);
    expect(file.listWaypointTexts('name').sort()).toEqual([
      'Dangerous road',
      'Dangerous road',
      'Tunnel',
      'Tunnel',
    ]);
  });

  test('its TCX course has 4 course points', async ({ page }) => {
    await page.getByTestId('export-format-tcx').click();
    await page.getByTestId('warning-distance-200').click();

    const file = await downloadExport(page);

    expect(file.fileName).toBe('anada-tornada-2.tcx');
    expect(file.countElements('CoursePoint')).toBe(4);
  });
});

test('a route outside the road data gets its weather and an export', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'els-angels.gpx');
  await openApp(rider);
  await openWeather(page);
  await expect(page.getByTestId('timeline-row').last()).toContainText(/Finish.*\d°/);
  await page.getByTestId('weather-screen').getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('export-button').click();
  await expect(page.getByTestId('export-unchecked')).toContainText('Roads not checked');

  const file = await downloadExport(page);

  expect(file.countElements('trk')).toBe(1);
});

test('a free rider meets Paywall, and the export resumes after subscribing', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider({ hasExpiredTrial: true });
  await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await openApp(rider);
  await pressExport(page);

  await page.getByTestId('paywall-screen').getByTestId('buy-button').click();

  expect((await downloadExport(page)).fileName).toBe('la-rabassa.gpx');
});

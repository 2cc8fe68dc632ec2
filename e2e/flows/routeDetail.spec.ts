import type { Locator } from '@playwright/test';

import { expect } from '../support/fixtures';
import {
  chooseRouteAction,
  expectTrackOnMap,
  overrideAnalysis,
  test,
  waitForMap,
} from '../support/routeDetail';

/** The entrance of the tunnel on the CG-1, 59.6 km into the 60.4 km of rabassa-gallina.gpx. */
const TUNNEL_PORTAL = { lat: 42.474, lon: 1.4905 };

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function measureSeparation(first: Locator, second: Locator) {
  const [from, to] = await Promise.all([getCenter(first), getCenter(second)]);
  return Math.hypot(to.x - from.x, to.y - from.y);
}

test('acceptance check 2: a 40 km GPX imported as road shows its track, score and distance', async ({
  page,
  openApp,
}) => {
  await openApp();

  await page.getByTestId('import-button').click();
  await page.getByRole('button', { name: 'GPX file' }).click();
  await page.getByRole('button', { name: "Coll d'Ordino i Beixalís" }).click();
  await page.getByTestId('bike-type-road').click();
  await page.getByTestId('import-submit-button').click();

  await expectTrackOnMap(page);
  await expect(page.getByTestId('route-map').getByLabel('Start and finish')).toBeInViewport();
  await expect(page.getByTestId('route-score')).toHaveText(/^[1-5]\/5$/);
  await expect(page.getByTestId('route-distance')).toContainText('40.1 km');
});

test('acceptance check 5: a tunnel has a pin at its location and on the profile', async ({
  page,
  openSample,
}) => {
  await openSample('rabassa-gallina.gpx');
  await page.evaluate(position => window.voralPreview.setPosition(position), TUNNEL_PORTAL);
  await page.getByTestId('locate-button').click();
  await expect(page.getByTestId('location-marker')).toBeVisible();

  await page.getByTestId('panel-handle').click();
  await page.getByTestId('hazard-row-tunnel').click();

  const profile = page.getByTestId('point-profile');
  await expect(page.getByTestId('point-distance')).toContainText('59.6 km');
  await expect(profile.getByTestId(/profile-pin-.*tunnel/)).toBeVisible();
  await waitForMap(page, 'route-map');
  await expect
    .poll(() =>
      measureSeparation(page.getByTestId('map-pin-tunnel'), page.getByTestId('location-marker')),
    )
    .toBeLessThan(3);
});

test('the first hazard is in view beside the worst finding, without scrolling', async ({
  page,
  openSample,
}) => {
  // The forecast's text, and so the height of its card, depends on the time of day.
  await overrideAnalysis(page, { weather: undefined });
  await openSample('volta-coll-ordino.gpx');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(page.getByTestId('route-panel').getByTestId('score-notes')).toBeInViewport();
  const footerBox = await page
    .getByTestId('route-detail-screen')
    .getByTestId('screen-footer')
    .boundingBox();
  const hazardIcon = page
    .getByTestId('hazard-row-closure')
    .getByRole('img', { name: 'Road closure' });
  await expect.poll(async () => (await getCenter(hazardIcon)).y).toBeLessThan(footerBox!.y);
});

test('a blocked location appears once it is allowed in Settings', async ({ page, openSample }) => {
  await openSample('ordino-beixalis.gpx');
  await page.evaluate(() => window.voralPreview.setLocationOutcome('blocked'));
  await page.getByTestId('locate-button').click();

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('dialog', { name: 'Settings' }).getByText('Allow location').click();

  await expect(page.getByTestId('location-marker')).toBeVisible();
});

test('a drag along the profile moves the map marker before it ends', async ({
  page,
  openSample,
}) => {
  await openSample('la-rabassa.gpx');
  await page.getByTestId('elevation-profile').hover();
  const { x, y } = await getCenter(page.getByTestId('elevation-profile'));

  await page.mouse.down();
  await page.mouse.move(2 * x - 1, y, { steps: 8 });

  const finishMarker = page.getByTestId('route-map').getByLabel('Finish');
  await expect
    .poll(() => measureSeparation(page.getByTestId('map-cursor'), finishMarker))
    .toBeLessThan(2);
  await page.mouse.up();
  await expect(page.getByTestId('point-distance')).toContainText('26.6 km');
});

test('a drag on the panel expands it, and the header leads back to the map', async ({
  page,
  openSample,
}) => {
  await openSample('la-rabassa.gpx');
  await page.getByTestId('route-distance').hover();

  await page.mouse.down();
  await page.mouse.move(60, 100, { steps: 8 });
  await page.mouse.up();

  const getFiguresY = async () => (await getCenter(page.getByTestId('route-distance'))).y;
  await expect.poll(getFiguresY).toBeLessThan(200);
  await page.getByRole('button', { name: 'Show the map' }).click();
  await expect.poll(getFiguresY).toBeGreaterThan(400);
});

test('the ride-through runs from a chosen position to the finish, with the rider in view', async ({
  page,
  openSample,
}) => {
  await openSample('rabassa-gallina.gpx');
  await page.getByTestId('ride-through-button').click();
  const profile = page.getByTestId('ride-profile');
  const { width, height } = (await profile.boundingBox())!;

  await profile.click({ position: { x: 0.95 * width, y: height / 2 } });
  await page.getByTestId('ride-speed-16').click();

  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await expect(page.getByTestId('ride-distance')).toHaveText(/^60\.4/);
  await expect(page.getByTestId('rider-marker')).toBeInViewport();
});

test('Re-analyse returns to the route and compares it with the previous analysis', async ({
  page,
  openSample,
}) => {
  await openSample('la-rabassa.gpx');

  await chooseRouteAction(page, 'action-reanalyse');

  await expect(page.getByTestId('changes-row')).toBeVisible();
});

test('the panel has its default height after Re-analyse', async ({ page, openSample }) => {
  await openSample('la-rabassa.gpx');

  await chooseRouteAction(page, 'action-reanalyse');
  await expect(page.getByTestId('changes-row')).toBeVisible();
  await waitForMap(page, 'route-map');

  await expect(page.getByTestId('weather-card')).toBeInViewport();
});

test('Delete returns to a library without the route', async ({ page, openSample }) => {
  await openSample('la-rabassa.gpx');

  await chooseRouteAction(page, 'route-action-delete');
  await page.getByTestId('sheet-confirm').click();

  await expect(page.getByTestId('library-screen')).toBeVisible();
  await expect(page.getByTestId('route-card')).toHaveCount(0);
});

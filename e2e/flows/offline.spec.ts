import type { Page } from '@playwright/test';

import { setOffline } from '../support/controls';
import { expect, test, type TestRider } from '../support/fixtures';
import { EMPTY_GPX } from '../support/importFlow';
import {
  getLibrary,
  getRouteCards,
  importSharedFile,
  restartOfflineOnceCached,
} from '../support/library';
import { expectTrackOnMap } from '../support/routeDetail';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';

/** Returns the track of `gpx` with `pointCount` points, interpolated between its own. */
function resampleGpx(gpx: string, pointCount: number): string {
  const points = [...gpx.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)];
  const trackPoints = Array.from({ length: pointCount }, (_value, index) => {
    const position = (index / pointCount) * (points.length - 1);
    const [lat, lon] = [1, 2].map(group => {
      const start = Number(points[Math.floor(position)]?.[group]);
      const end = Number(points[Math.floor(position) + 1]?.[group]);
      return (start + (end - start) * (position % 1)).toFixed(7);
    });
    return `<trkpt lat="${lat}" lon="${lon}"/>`;
  });
  return `<gpx><trk><trkseg>${trackPoints.join('')}</trkseg></trk></gpx>`;
}

/** Lets the server handle the first POST to `urlPattern`, then drops its reply. */
async function dropFirstReply(page: Page, urlPattern: string) {
  const interception = { hasDroppedReply: false };
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method === 'POST') {
      interception.hasDroppedReply = true;
      await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
      await session.send('Fetch.disable');
    } else {
      // The app may have cancelled the request meanwhile.
      await Promise.allSettled([session.send('Fetch.continueRequest', { requestId })]);
    }
  });
  await session.send('Fetch.enable', { patterns: [{ urlPattern, requestStage: 'Response' }] });
  return interception;
}

async function fetchAccountTotals({ api }: TestRider) {
  const [routes, history, user] = await Promise.all(
    ['routes', 'analyses', 'me'].map(async path => (await api.get(path)).json()),
  );
  return {
    routeCount: routes.totalCount,
    analysisCount: history.items.length,
    chargedCount: user.analysesThisMonth,
  };
}

test.describe('with an analysed route', () => {
  let rider: TestRider;

  test.beforeEach(async ({ page, createRider, openApp }) => {
    rider = await createRider();
    const route = await createAnalysedRoute(rider, 'rabassa-gallina.gpx');
    await analyseRoute(rider, route.id);
    await openApp(rider);
    await expect(page.getByTestId('cache-complete')).toBeVisible();
  });

  test('acceptance check 9: offline, a saved route shows its map and hazards, and Re-analyse is disabled', async ({
    page,
  }) => {
    await setOffline(page, true);
    await getRouteCards(page).click();

    await expectTrackOnMap(page);
    await expect(page.getByTestId(/^map-pin-/).first()).toBeVisible();
    await expect(page.getByTestId('hazard-row-tunnel')).toBeVisible();
    await page.getByTestId('route-menu').click();
    await expect(page.getByTestId('action-reanalyse')).toBeDisabled();
    await expect(page.getByTestId('action-reanalyse')).toContainText("You're offline");
  });

  test('after a cold start offline, a past analysis opens from History', async ({ page }) => {
    await restartOfflineOnceCached(page);

    await page.getByTestId('history-button').click();
    await page.getByText('First analysis').click();

    await expect(page.getByTestId('banner-past')).toBeVisible();
    await expect(page.getByTestId('hazard-row-tunnel')).toBeVisible();
  });

  test('the route opens on a network where no request gets a reply', async ({ page }) => {
    await page.route('**/api/{me,lists,routes,routes?*,routes/*}', () => {});
    await page.reload();

    await getRouteCards(page).click();

    await expect(page.getByTestId('hazard-row-tunnel')).toBeVisible();
  });

  test('an unreachable server counts as offline until it answers again', async ({ page }) => {
    await page.route('**/api/**', request => request.abort());
    await page.reload();
    await expect(getLibrary(page).getByText("You're offline")).toBeVisible();
    await expect(getRouteCards(page)).toHaveCount(1);

    await createAnalysedRoute(rider, 'arcalis.gpx');
    await page.unrouteAll();

    await expect(getRouteCards(page)).toHaveCount(2);
    await expect(getLibrary(page).getByText("You're offline")).toBeHidden();
  });
});

test('a 50,000-point route and its ride-through open offline after a restart', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const gpx = resampleGpx(await readSample(rider, 'rabassa-gallina.gpx'), 50_000);
  const route = await uploadGpx(rider, gpx, { name: 'Dense recording' });
  expect(route.stepLengthsDm).toHaveLength(50_000);
  await analyseRoute(rider, route.id);
  await openApp(rider);

  await restartOfflineOnceCached(page);
  await getRouteCards(page).click();

  await expect(page.getByTestId('route-name')).toHaveText('Dense recording');
  await expect(page.getByTestId('hazard-row-tunnel')).toBeVisible();
  await page.getByTestId('ride-through-button').click();
  await expect(page.getByTestId('ride-map')).toBeVisible();
});

test('an offline import survives a restart and is analysed on reconnection', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();
  await setOffline(page, true);
  await importSharedFile(page, 'ride.gpx', await readSample(rider, 'la-rabassa.gpx'));
  await expect(page.getByTestId('pending-import-card')).toContainText('La Rabassa');
  await page.reload();
  await expect(page.getByTestId('pending-import-card')).toContainText('Waiting for a connection');

  await setOffline(page, false);

  await expect(getRouteCards(page).getByTestId('score-badge')).toBeVisible();
  await expect(page.getByTestId('pending-import-card')).toBeHidden();
});

test('an offline import that the server rejects shows why', async ({ page, openApp }) => {
  await openApp();
  await setOffline(page, true);
  await importSharedFile(page, 'empty.gpx', EMPTY_GPX);
  await expect(page.getByTestId('pending-import-card')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByTestId('pending-import-card')).toContainText(
    /File not recognised.*track points/,
  );
});

for (const [requestName, urlPattern] of Object.entries({
  upload: '*/api/routes',
  'analysis request': '*/api/routes/*/analyse',
})) {
  test(`a queued ${requestName} whose reply is lost gives one route and one charged analysis`, async ({
    page,
    createRider,
    openApp,
  }) => {
    const rider = await openApp(await createRider({ hasExpiredTrial: true }));
    await setOffline(page, true);
    await importSharedFile(page, 'ride.gpx', await readSample(rider, 'la-rabassa.gpx'));
    await expect(page.getByTestId('pending-import-card')).toBeVisible();
    const interception = await dropFirstReply(page, urlPattern);

    await Promise.all([page.waitForResponse('**/analyse'), setOffline(page, false)]);
    await expect(getRouteCards(page).getByTestId('score-badge')).toBeVisible();

    expect(interception.hasDroppedReply).toBe(true);
    expect(await fetchAccountTotals(rider)).toEqual({
      routeCount: 1,
      analysisCount: 1,
      chargedCount: 1,
    });
  });
}

test('an online import whose upload reply is lost gives one route and one charged analysis', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await openApp(await createRider({ hasExpiredTrial: true }));
  const interception = await dropFirstReply(page, '*/api/routes');

  await importSharedFile(page, 'ride.gpx', await readSample(rider, 'la-rabassa.gpx'));
  await expect(getRouteCards(page).getByTestId('score-badge')).toBeVisible();

  expect({ ...interception, ...(await fetchAccountTotals(rider)) }).toEqual({
    hasDroppedReply: true,
    routeCount: 1,
    analysisCount: 1,
    chargedCount: 1,
  });
});

import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, closeSheet, scrollToCenter, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { EMPTY_GPX } from '../support/importFlow';
import { getRouteCards, importSharedFile, restartOfflineOnceCached } from '../support/library';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';
import { holdRequests, stubReply, transformReplies } from '../support/stubs';

const LIBRARY_URL = /\/api\/routes\?.*sort=/;

test('library and its sheets', async ({ page, createRider, openApp, captureScreen }) => {
  async function captureSheet(name: string, ...testIds: string[]) {
    await clickTestIds(page, ...testIds);
    await captureScreen(name);
    await page.reload();
  }

  await openApp(await createRider({ email: TEST_LOGINS.trial }));
  await expect(getRouteCards(page).first()).toBeVisible();
  await captureScreen('routes');
  await getRouteCards(page).first().hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen('routes-end');
  await page.reload();
  await captureSheet('sort', 'sort-button');
  await captureSheet('new-list', 'new-list-button');
  await captureSheet('edit-lists', 'edit-lists-button');
  await captureSheet('list-menu', 'edit-lists-button', 'list-menu');
  await captureSheet('rename-list', 'edit-lists-button', 'list-menu', 'list-action-rename');
  await captureSheet('delete-list', 'edit-lists-button', 'list-menu', 'list-action-delete');
  await captureSheet('route-menu', 'route-card-menu');
  await captureSheet('move-route', 'route-card-menu', 'route-action-move');
  await captureSheet('rename-route', 'route-card-menu', 'route-action-rename');
  await captureSheet('delete-route', 'route-card-menu', 'route-action-delete');

  await page.getByTestId('library-search').fill('Tourmalet');
  await expect(page.getByTestId('no-search-results')).toBeVisible();
  await captureScreen('no-results');
});

test('toasts', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await openApp(rider);
  await clickTestIds(page, 'route-card-menu', 'route-action-rename');
  await page.getByTestId('sheet-input').fill('La Rabassa per Juberri');
  await clickTestIds(page, 'sheet-submit');
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('toast');

  await expect(page.getByTestId('toast')).toBeHidden();
  await clickTestIds(page, 'route-card-menu', 'route-action-delete');
  await setOffline(page, true);
  await clickTestIds(page, 'sheet-confirm');
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('toast-over-sheet');
});

test('many lists with long names', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'la-rabassa.gpx');
  for (let year = 2018; year <= 2027; year++) {
    await rider.api.post('lists', { data: { name: `Marxes cicloturistes del Pirineu ${year}` } });
  }
  await openApp(rider);
  await clickTestIds(page, 'edit-lists-button');
  await captureScreen('many-lists');

  await clickTestIds(page, 'list-menu', 'list-action-delete', 'sheet-confirm');
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(1);
  await captureScreen('toast-over-tall-sheet');

  await expect(page.getByTestId('toast')).toBeHidden();
  await closeSheet(page);
  await clickTestIds(page, 'route-card-menu', 'route-action-move');
  await captureScreen('many-lists-move');

  await clickTestIds(page, 'move-to-new-list');
  await page.getByTestId('sheet-input').fill('Marxes cicloturistes del Pirineu 2027');
  await clickTestIds(page, 'sheet-submit');
  await expect(page.getByTestId('field-error')).toBeVisible();
  await captureScreen('list-name-taken');

  await page
    .getByTestId('sheet-backdrop')
    .last()
    .click({ position: { x: 10, y: 10 } });
  await captureScreen('discard-text');
});

test('a failed refresh', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await openApp(rider);
  await restartOfflineOnceCached(page);
  await expect(getRouteCards(page)).toBeVisible();
  await page.route('**/api/routes?*', request => request.fulfill({ status: 500 }));
  await setOffline(page, false);
  await expect(page.getByTestId('list-error')).toBeVisible();
  await captureScreen('refresh-error');
});

test('history', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.trial }));
  await page.getByTestId('history-button').click();
  await expect(page.getByTestId('history-card').first()).toBeVisible();
  await captureScreen('history');

  await page.reload();
  await page.getByTestId('route-card-menu').first().click();
  await page.getByTestId('route-action-history').click();
  await expect(page.getByTestId('history-card').first()).toBeVisible();
  await captureScreen('route-history');
});

test('offline reading', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'volta-coll-ordino.gpx');
  await openApp(rider);
  await restartOfflineOnceCached(page);
  await expect(getRouteCards(page)).toBeVisible();
  await captureScreen('offline');

  await page.getByTestId('route-card-menu').click();
  await captureScreen('offline-menu');

  await page.getByTestId('route-action-history').click();
  await captureScreen('offline-history');

  await page.getByTestId('history-card').click();
  await expect(page.getByTestId('route-name')).toBeVisible();
  await captureScreen('offline-route');
});

test('a route whose latest analysis is not cached', async ({
  page,
  createRider,
  openApp,
  captureScreen,
}) => {
  const rider = await createRider();
  const { id } = await createAnalysedRoute(rider, 'volta-coll-ordino.gpx');
  await openApp(rider);
  await expect(page.getByTestId('cache-complete')).toBeVisible();
  await analyseRoute(rider, id);
  await page.route(`**/api/routes/${id}`, request => request.fulfill({ status: 500 }));
  await page.reload();
  await expect(getRouteCards(page)).toBeVisible();
  await setOffline(page, true);

  await getRouteCards(page).click();
  await expect(page.getByTestId('newer-analysis')).toBeVisible();
  await captureScreen('offline-newer-analysis');
});

test('an incomplete cache', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'arcalis.gpx');
  const { id } = await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await holdRequests(page, `**/api/routes/${id}`);
  await openApp(rider);
  await scrollToCenter(page.getByTestId('cache-saving'));
  await captureScreen('cache-saving');

  await stubReply(page, `api/routes/${id}`, { code: 'route_not_found', message: '' }, 404);
  await page.reload();
  await scrollToCenter(page.getByTestId('cache-partial'));
  await captureScreen('cache-partial');

  await stubReply(page, 'api/analyses?*', {}, 500);
  await page.reload();
  await scrollToCenter(page.getByTestId('cache-failed'));
  await captureScreen('cache-failed');
});

test('a pending import with a damaged record', async ({ page, openApp, captureScreen }) => {
  const rider = await openApp();
  await expect(page.getByTestId('empty-library')).toBeVisible();
  await setOffline(page, true);
  await importSharedFile(page, 'ride.gpx', await readSample(rider, 'arcalis.gpx'));
  await expect(page.getByTestId('pending-import-card')).toBeVisible();
  await page.evaluate(async () => {
    const store = await caches.open('files');
    const record = (await store.keys()).find(({ url }) => /pending-imports.*json$/.test(url));
    await store.put(record!, new Response('{'));
  });
  await page.reload();
  await expect(page.getByTestId('discard-import')).toBeVisible();
  await captureScreen('damaged-import');
});

test('empty states and pending imports', async ({ page, openApp, captureScreen }) => {
  const rider = await openApp();
  await page.getByTestId('history-button').click();
  await expect(page.getByTestId('empty-history')).toBeVisible();
  await captureScreen('history-empty');

  await page.reload();
  await expect(page.getByTestId('empty-library')).toBeVisible();
  await setOffline(page, true);
  await captureScreen('empty-offline');

  await importSharedFile(page, 'fonts-i-refugis.gpx', EMPTY_GPX);
  await expect(page.getByTestId('pending-import-card')).toBeVisible();
  await importSharedFile(page, 'ride.gpx', await readSample(rider, 'arcalis.gpx'));
  await expect(page.getByTestId('pending-import-card')).toHaveCount(2);
  await captureScreen('waiting');

  await clickTestIds(page, 'tab-profile', 'sign-out-button');
  await captureScreen('sign-out-unsent');
  await clickTestIds(page, 'sheet-cancel', 'tab-library');

  await rider.api.post('lists', { data: { name: 'Pirineus' } });
  await setOffline(page, false);
  await expect(page.getByTestId('cache-complete')).toBeVisible();
  await captureScreen('rejected');

  await clickTestIds(page, 'discard-import');
  await captureScreen('discard-import');
  await clickTestIds(page, 'sheet-cancel');

  await page.getByTestId('list-chip').click();
  await expect(page.getByTestId('empty-list')).toBeVisible();
  await captureScreen('empty-list');
});

test('cards without a fresh analysis', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ hasExpiredTrial: true });
  const route = await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await analyseRoute(rider, route.id);
  await createAnalysedRoute(rider, 'rabassa-gallina.gpx');
  await uploadGpx(rider, await readSample(rider, 'arcalis.gpx'), {
    name: 'Sortida de diumenge a Arcalís per la Cortinada, Llorts i el Serrat, amb tornada',
  });
  await transformReplies(page, LIBRARY_URL, json => {
    json.items[1].status = 'failed';
    json.items[2].status = 'analysing';
    return json;
  });
  await openApp(rider);
  await expect(page.getByTestId('route-card-analyse')).toHaveCount(2);
  await captureScreen('card-states');
  await page.unrouteAll({ behavior: 'wait' });
});

test('loading and failure', async ({ page, openApp, captureScreen }) => {
  await page.route('**/api/routes?*', () => {});
  await openApp();
  await captureScreen('loading');

  await page.route('**/api/routes?*', request => request.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByTestId('error-state')).toBeVisible();
  await captureScreen('error');
});

test('crash screen', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.trial }));
  // React throws when it renders an object as text.
  await transformReplies(page, LIBRARY_URL, json => {
    json.items[0].name = {};
    return json;
  });
  await page.reload();
  await expect(page.getByTestId('crash-screen')).toBeVisible();
  await captureScreen('crash');
  await page.unrouteAll({ behavior: 'wait' });
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Rider } from '../../src/lib/api.gen';
import { TEST_LOGINS } from '../support/accounts';
import { openPublishScreen } from '../support/community';
import { clickTestIds, closeSheet, scrollToCenter, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { transformRouteReplies } from '../support/routeDetail';
import { analyseRoute, createAnalysedRoute, uploadGpx } from '../support/routes';
import { stubReply, transformReplies } from '../support/stubs';

/** About 200 m in Ordino, so all of it lies in a privacy zone. */
const SHORT_GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
  <trkpt lat="42.5560" lon="1.5330"/><trkpt lat="42.5570" lon="1.5325"/><trkpt lat="42.5578" lon="1.5320"/>
</trkseg></trk></gpx>`;

function goBack(page: Page) {
  return clickTestIds(page, 'back-button');
}

test('Discover', async ({ page, openApp, captureScreen }) => {
  test.slow();
  await openApp();
  await page.getByTestId('tab-discover').click();
  await expect(page.getByTestId('selected-route-card')).toBeVisible();
  await captureScreen('discover-map');

  await page.getByTestId('locate-button').click();
  await page.getByTestId('filter-distance').click();
  await page.getByTestId('minimum-20000').click();
  await page.getByTestId('maximum-60000').click();
  await captureScreen('discover-distance');
  await page.getByTestId('sheet-confirm').click();
  await page.getByTestId('view-mode-list').click();
  await captureScreen('discover-list');

  for (const filter of ['gain', 'bikeType', 'authors']) {
    await page.getByTestId(`filter-${filter}`).click();
    await captureScreen(`discover-${filter}`);
    await closeSheet(page);
  }

  await page.getByTestId('filter-minScore').click();
  await captureScreen('discover-score');
  await page.getByTestId('option-3').click();
  await page.getByTestId('filter-authors').click();
  await page.getByTestId('option-followed').click();
  await expect(page.getByTestId('empty-list')).toBeVisible();
  await captureScreen('discover-list-empty');
  await page.getByTestId('view-mode-map').click();
  await captureScreen('discover-map-empty');

  await page.getByTestId('clear-filters-button').click();
  await expect(page.getByTestId('selected-route-card')).toBeVisible();
  await setOffline(page, true);
  await captureScreen('discover-offline');

  await stubReply(page, 'api/discover*', {}, 500);
  await setOffline(page, false);
  await clickTestIds(page, 'filter-minScore', 'option-4');
  await expect(page.getByTestId('search-error')).toBeVisible();
  await captureScreen('discover-search-error');
});

test('Discover with a further page', async ({ page, openApp, captureScreen }) => {
  await transformReplies(page, '**/api/discover*', json => ({ ...json, nextCursor: 'next' }));
  await openApp();
  await page.getByTestId('tab-discover').click();
  await expect(page.getByTestId('selected-route-card')).toBeVisible();
  await captureScreen('discover-more');
  await page.unrouteAll({ behavior: 'wait' });
});

test('Discover without a position', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.evaluate(() => window.voralPreview.setLocationOutcome('noFix'));
  await page.getByTestId('tab-discover').click();
  await expect(page.getByTestId('selected-route-card')).toBeVisible();
  await page.getByTestId('locate-button').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('discover-no-position');
});

test('a saved copy, and comments that fail to load', async ({ page, openApp, captureScreen }) => {
  await stubReply(page, 'comments*', {}, 500);
  await openApp();
  await clickTestIds(page, 'tab-discover', 'selected-route-card', 'save-copy-button');
  await expect(page.getByTestId('open-copy-button')).toBeVisible();
  await captureScreen('route-copy-saved');

  await scrollToCenter(page.getByTestId('error-state'));
  await captureScreen('route-comments-error');
});

test('Public Route', async ({ page, createRider, openApp, captureScreen }) => {
  test.slow();
  await openApp(await createRider({ email: TEST_LOGINS.trial }));
  await page.getByTestId('tab-discover').click();
  await page.getByTestId('locate-button').click();
  await page.getByTestId('view-mode-list').click();
  await page.getByTestId('discover-list').getByText("Coll d'Ordino i Beixalís").click();
  await expect(page.getByTestId('follow-button')).toBeVisible();
  await captureScreen('route');
  await clickTestIds(page, 'score-badge');
  await captureScreen('route-score');
  await closeSheet(page);

  await scrollToCenter(page.getByTestId('comment').nth(1));
  await captureScreen('route-comments');
  await clickTestIds(page, 'comment-menu');
  await captureScreen('route-comment-menu');
  await clickTestIds(page, 'action-report-comment');
  await captureScreen('route-report-comment');
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(1);
  await closeSheet(page);
  await scrollToCenter(page.getByTestId(/^hazard-row/).last());
  await captureScreen('route-hazards');
  await page
    .getByTestId(/^hazard-row/)
    .last()
    .click();
  await captureScreen('route-map');
  await goBack(page);

  await page.getByTestId('rider-link').click();
  await expect(page.getByTestId('rider-screen').getByTestId('route-card').first()).toBeVisible();
  await captureScreen('rider');
  await page.getByTestId('follower-count').click();
  await expect(
    page.getByTestId('rider-list-screen').getByTestId('rider-row').first(),
  ).toBeVisible();
  await captureScreen('rider-followers');
  await setOffline(page, true);
  await captureScreen('rider-followers-offline');
  await setOffline(page, false);
  await goBack(page);
  await goBack(page);

  await page.getByTestId('report-route-button').click();
  await page.getByTestId('option-dangerous').click();
  await captureScreen('route-report');
  await closeSheet(page);

  await setOffline(page, true);
  await page.getByTestId('write-comment-button').click();
  await page.getByTestId('sheet-input').fill('Font amb aigua al km 12, just abans del coll.');
  await captureScreen('route-write-comment');
  await page.getByTestId('sheet-submit').click();
  await expect(page.getByTestId('unsent-comment')).toBeInViewport();
  await captureScreen('route-unsent-comment');
});

test('Publish', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const route = await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await openApp(rider);
  await openPublishScreen(page, route.name);
  await expect(page.getByTestId('privacy-preview')).toBeVisible();
  await captureScreen('publish');

  await page.getByTestId('description-input').fill('Pujada constant i amb poc trànsit.');
  await goBack(page);
  await captureScreen('publish-discard');
  await clickTestIds(page, 'sheet-cancel');

  await page.getByTestId('publish-button').click();
  await expect(page.getByTestId('average-rating')).toBeVisible();
  await captureScreen('publish-done');

  await clickTestIds(page, 'write-comment-button');
  await page.getByTestId('sheet-input').fill('Millor a primera hora.');
  await clickTestIds(page, 'sheet-submit', 'comment-menu', 'action-delete-comment');
  await captureScreen('route-delete-comment');
  await clickTestIds(page, 'sheet-confirm');
  await goBack(page);
  await page.getByTestId('route-menu').click();
  await page.getByTestId('action-publish').click();
  await page.getByTestId('hide-ends-switch').click();
  await scrollToCenter(page.getByTestId('unpublish-button'));
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('publish-update');

  await page.getByTestId('unpublish-button').click();
  await captureScreen('publish-unpublish');
  await page.getByTestId('sheet-confirm').click();
  await expect(page.getByTestId('publish-screen')).toBeHidden();
});

test('Publish with nothing left', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const route = await uploadGpx(rider, SHORT_GPX, { name: 'Fins al forn' });
  await analyseRoute(rider, route.id);
  await openApp(rider);
  await openPublishScreen(page, route.name);
  await expect(page.getByTestId('nothing-to-publish')).toBeVisible();
  await captureScreen('publish-nothing-left');
});

for (const [refusal, changes] of Object.entries({
  strava: { source: 'strava' },
  hidden: { publicCopy: { isHidden: true } },
  unanalysed: { analysisSummary: undefined },
})) {
  test(`Publish refused: ${refusal}`, async ({ page, createRider, openApp, captureScreen }) => {
    await transformRouteReplies(page, route => ({ ...route, ...changes }));
    await openApp(await createRider({ email: TEST_LOGINS.trial }));
    await clickTestIds(page, 'route-card', 'route-menu', 'action-publish');
    await expect(page.getByTestId('publication-refusal')).toBeVisible();
    await captureScreen(`publish-${refusal}`);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

test('a rider without routes or follows', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await clickTestIds(page, 'tab-profile', 'published-count');
  await expect(page.getByTestId('no-published-routes')).toBeVisible();
  await captureScreen('rider-empty');

  await clickTestIds(page, 'following-count');
  await expect(page.getByTestId('no-riders')).toBeVisible();
  await captureScreen('rider-following-empty');
});

test('followers with long names and a failed next page', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const { api, user } = await openApp();
  const rider: Rider = await (await api.get(`riders/${user.id}`)).json();
  const items = ['Maria Montserrat Puigdomènech i Vilanova', ''].map(displayName => ({
    ...rider,
    id: randomUUID(),
    displayName,
    level: 12,
    xp: 12_480,
    followerCount: 10_250,
  }));
  await stubReply(page, 'followers', { items, nextCursor: 'next' });
  await stubReply(page, 'followers?cursor=next', {}, 500);
  await clickTestIds(page, 'tab-profile', 'follower-count');
  await expect(page.getByTestId('list-error')).toBeVisible();
  await captureScreen('rider-followers-page-error');

  for (const item of items) {
    await stubReply(page, `riders/${item.id}`, item);
    await stubReply(page, `riders/${item.id}/routes`, { items: [], nextCursor: null });
  }
  await clickTestIds(page, 'rider-link');
  await expect(page.getByTestId('no-published-routes')).toBeVisible();
  await captureScreen('rider-long-name');
});

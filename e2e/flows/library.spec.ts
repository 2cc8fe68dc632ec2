import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getLibrary, getRouteCards } from '../support/library';
import { analyseRoute, createAnalysedRoute, readSample, uploadGpx } from '../support/routes';

async function submitName(page: Page, name: string) {
  await page.getByTestId('sheet-input').fill(name);
  await page.getByTestId('sheet-submit').click();
  await expect(page.getByTestId('sheet-input')).toBeHidden();
}

async function chooseCardAction(page: Page, action: string) {
  await page.getByTestId('route-card-menu').click();
  await page.getByTestId(`route-action-${action}`).click();
}

test('acceptance check 1: a fresh account has an empty library with an Import button', async ({
  page,
  openApp,
}) => {
  await openApp();

  await expect(page.getByText('No routes yet')).toBeVisible();
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByTestId('import-screen')).toBeVisible();
});

test.describe('with an analysed route', () => {
  test.beforeEach(async ({ createRider, openApp }) => {
    const rider = await createRider();
    await createAnalysedRoute(rider, 'la-rabassa.gpx');
    await openApp(rider);
  });

  test('a rider creates, fills, reorders, renames and deletes lists, and keeps the route', async ({
    page,
  }) => {
    const chips = page.getByTestId('list-chip');

    for (const name of ['Club rides', 'Gravel']) {
      await page.getByTestId('new-list-button').click();
      await submitName(page, name);
    }
    await chooseCardAction(page, 'move');
    await page.getByRole('radio', { name: 'Gravel' }).click();
    await chips.getByText('Club rides').click();
    await expect(page.getByText('This list is empty')).toBeVisible();
    await chips.getByText('Gravel').click();
    await expect(getRouteCards(page)).toContainText('La Rabassa');

    await page.getByTestId('edit-lists-button').click();
    await page.getByRole('button', { name: 'Move Gravel up' }).click();
    await page.getByRole('button', { name: 'Rename or delete Club rides' }).click();
    await page.getByTestId('list-action-rename').click();
    await submitName(page, 'Sundays');
    await expect(chips).toHaveText(['Gravel', 'Sundays']);

    await page.getByRole('button', { name: 'Rename or delete Gravel' }).click();
    await page.getByTestId('list-action-delete').click();
    await page.getByTestId('sheet-confirm').click();
    await page.getByTestId('edit-lists-done').click();
    await expect(chips).toHaveText(['Sundays']);
    await expect(getRouteCards(page)).toContainText('La Rabassa');
  });

  test('a rider renames a route, finds it without accents and deletes it', async ({ page }) => {
    await chooseCardAction(page, 'rename');
    await submitName(page, 'Pujada als Àngels');
    await page.getByTestId('library-search').fill('rabassa');
    await expect(page.getByText('No routes found')).toBeVisible();
    await page.getByTestId('library-search').fill('ANGELS');
    await expect(getRouteCards(page)).toContainText('Pujada als Àngels');

    await page.getByTestId('clear-search').click();
    await chooseCardAction(page, 'delete');
    await page.getByTestId('sheet-confirm').click();
    await expect(page.getByText('No routes yet')).toBeVisible();
  });
});

test('scrolling loads the routes beyond the first page', async ({ page, createRider, openApp }) => {
  const rider = await createRider();
  const gpx = await readSample(rider, 'la-rabassa.gpx');
  for (let index = 0; index <= 30; index++) {
    await uploadGpx(rider, gpx, { name: `Ride ${index}` });
  }
  await openApp(rider);

  await getRouteCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Ride 0')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a route that the quota refused gives the reset date and leads to Paywall', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider({ hasExpiredTrial: true });
  const route = await createAnalysedRoute(rider, 'la-rabassa.gpx');
  await analyseRoute(rider, route.id);
  await analyseRoute(rider, route.id);
  await uploadGpx(rider, await readSample(rider, 'arcalis.gpx'));
  await openApp(rider);

  await expect(getLibrary(page).getByText(/No free analyses left until 1\s\w+/)).toBeVisible();
  await page.getByTestId('route-card-analyse').click();
  await expect(page.getByTestId('paywall-screen')).toBeVisible();
});

test("a route's history lists only its analyses and opens a past one", async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'la-rabassa.gpx');
  const route = await createAnalysedRoute(rider, 'arcalis.gpx');
  await analyseRoute(rider, route.id);
  await openApp(rider);

  await page.getByTestId('route-card-menu').first().click();
  await page.getByTestId('route-action-history').click();
  await expect(page.getByTestId('history-card')).toContainText(['Re-analysed', 'First analysis']);
  await expect(page.getByTestId('history-card')).toHaveCount(2);
  await page.getByText('First analysis').click();
  await expect(page.getByTestId('banner-past')).toBeVisible();
});

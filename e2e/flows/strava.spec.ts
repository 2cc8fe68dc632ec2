import type { Page } from '@playwright/test';

import { expect, test, type TestRider } from '../support/fixtures';
import { getConsentPage, openImport, submitImport } from '../support/importFlow';
import { listRoutes } from '../support/routes';

// The stand-in has one athlete, who is linked to the last account that connected.
test.describe.configure({ mode: 'serial' });

let rider: TestRider;

test.beforeEach(async ({ page, openApp }) => {
  rider = await openApp();
  await openImport(page);
  await page.getByTestId('source-strava').click();
});

async function answerConsent(page: Page, name: 'Authorise' | 'Cancel') {
  await getConsentPage(page).getByRole('button', { name }).click();
}

async function importGravelRoute(page: Page) {
  await page.getByRole('button', { name: 'Connect with Strava' }).click();
  await answerConsent(page, 'Authorise');
  await page.getByTestId('strava-search').fill('soldeu');
  const routes = page.getByTestId('strava-route');
  await expect(routes.first()).toContainText('Soldeu');
  await routes.first().click();
  await submitImport(page);
}

test('a rider connects, searches and imports a route with its bike type', async ({ page }) => {
  await importGravelRoute(page);

  expect(await listRoutes(rider)).toMatchObject([
    { source: 'strava', bikeType: 'gravel', status: 'analysed' },
  ]);
});

test('disconnecting from Profile deletes the imported route on request', async ({ page }) => {
  await importGravelRoute(page);
  await page.reload();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('strava-settings-row').click();

  await page.getByTestId('strava-delete-routes').click();
  await page.getByRole('button', { name: 'Disconnect and delete' }).click();

  await expect(page.getByTestId('strava-settings-row')).toContainText('Not connected');
  expect(await listRoutes(rider)).toEqual([]);
});

test('a rider connects through the system browser', async ({ page }) => {
  await page.getByTestId('strava-browser-button').click();
  await expect(page.getByRole('dialog', { name: 'Browser' })).toBeVisible();

  await answerConsent(page, 'Authorise');

  await expect(page.getByTestId('strava-route').first()).toBeVisible();
});

test('a denied consent is explained', async ({ page }) => {
  await page.getByTestId('strava-connect-button').click();

  await answerConsent(page, 'Cancel');

  await expect(page.getByTestId('strava-warning')).toContainText("You didn't give permission");
});

test('private routes that were withheld can be allowed later', async ({ page }) => {
  await page.getByTestId('strava-connect-button').click();
  await getConsentPage(page).getByLabel('View your private routes').uncheck();
  await answerConsent(page, 'Authorise');

  await page.getByRole('button', { name: 'Allow private routes' }).click();
  await answerConsent(page, 'Authorise');
  await page.getByTestId('strava-search').fill('al revés');

  await expect(page.getByText('Private', { exact: true }).first()).toBeVisible();
});

import type { Page } from '@playwright/test';

import { backdateSession, signInThroughUi, storeSession } from '../support/accounts';
import { setOffline } from '../support/controls';
import { expect, test, type TestRider } from '../support/fixtures';
import { getRouteCards, importSharedFile } from '../support/library';
import { createAnalysedRoute, readSample } from '../support/routes';

const VALID_AGE_DAYS = 29;
const EXPIRED_AGE_DAYS = 31;

async function restartWithTokenAge(page: Page, rider: TestRider, ageDays: number) {
  await storeSession(page, backdateSession(rider, ageDays));
  await page.goto('/');
}

// Also proves that the other tests' tokens are rejected for their age, not their signature.
test('a token on its last day is renewed', async ({ page, createRider }) => {
  const rider = await createRider();
  const renewal = page.waitForResponse('**/api/auth/refresh');

  await restartWithTokenAge(page, rider, VALID_AGE_DAYS);

  expect((await renewal).status()).toBe(200);
});

test('an expired token returns to sign-in with the email filled in', async ({
  page,
  createRider,
}) => {
  const rider = await createRider();

  await restartWithTokenAge(page, rider, EXPIRED_AGE_DAYS);
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Sign in with email' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(rider.user.email);
});

test('after a cold start offline with an expired token, a route opens', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, 'rabassa-gallina.gpx');
  await openApp(rider);
  await expect(page.getByTestId('cache-complete')).toBeVisible();
  await setOffline(page, true);

  await restartWithTokenAge(page, rider, EXPIRED_AGE_DAYS);
  await getRouteCards(page).click();

  await expect(page.getByTestId('hazard-row-tunnel')).toBeVisible();
});

test('an import made offline with an expired token is sent after sign-in', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();
  await setOffline(page, true);
  await restartWithTokenAge(page, rider, EXPIRED_AGE_DAYS);
  await expect(page.getByTestId('library-screen')).toBeVisible();
  await importSharedFile(page, 'ride.gpx', await readSample(rider, 'la-rabassa.gpx'));
  await expect(page.getByTestId('pending-import-card')).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await signInThroughUi(page, rider.user.email);

  await expect(getRouteCards(page).getByTestId('score-badge')).toBeVisible();
});

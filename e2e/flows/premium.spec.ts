import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  addStorePurchase,
  failReceiptDelivery,
  openPaywall,
  setBillingOutcome,
} from '../support/profile';
import { createAnalysedRoute } from '../support/routes';

async function readDurationMinutes(page: Page): Promise<number> {
  const text = await page.getByTestId('route-duration').innerText();
  const [, hours, minutes] = text.match(/(\d+)\s*h\s*(\d+)/) ?? [];
  return Number(hours) * 60 + Number(minutes);
}

test('acceptance check 6: a road speed of 30 instead of 25 cuts the flat time by a sixth', async ({
  page,
  createRider,
  openApp,
}) => {
  const rider = await createRider();
  const { gainM } = await createAnalysedRoute(rider, 'ordino-beixalis.gpx');
  const readFlatMinutes = async () => (await readDurationMinutes(page)) - Number(gainM) / 100;
  await openApp(rider);
  await page.getByTestId('route-card').click();
  const initialMinutes = await readFlatMinutes();
  await page.getByTestId('back-button').click();

  await page.getByTestId('tab-profile').click();
  await page.getByTestId('road-speed-row').click();
  // The centre of the slider is 30 km/h.
  await page.getByTestId('speed-slider').click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('road-speed-row')).toContainText('30 km/h');
  await page.getByTestId('tab-library').click();
  await page.getByTestId('route-card').click();

  await expect
    .poll(async () => Math.abs((await readFlatMinutes()) - (initialMinutes * 25) / 30))
    .toBeLessThan(1);
});

test.describe('opening Alternatives on day 15', () => {
  test.beforeEach(async ({ page, createRider, openApp }) => {
    const rider = await createRider({ hasExpiredTrial: true });
    await createAnalysedRoute(rider, 'ordino-beixalis.gpx');
    await openApp(rider);
    await page.getByTestId('route-card').click();
    await page.getByTestId('route-menu').click();
    await page.getByTestId('action-alternatives').click();
  });

  test('acceptance check 12: shows Paywall', async ({ page }) => {
    await expect(page.getByTestId('paywall-screen')).toBeVisible();
    await expect(page.getByTestId('highlighted-feature')).toContainText('Safer detours');
  });

  test('continues to Alternatives after a purchase', async ({ page }) => {
    await page.getByRole('button', { name: 'Continue with annual' }).click();

    await expect(page.getByTestId('alternatives-heading')).toBeVisible();
  });
});

for (const [outcome, expected] of [
  ['cancel', "You haven't been charged"],
  ['failure', "The store couldn't finish this"],
] as const) {
  test(`the billing outcome "${outcome}" leaves the rider free`, async ({
    page,
    createRider,
    openApp,
  }) => {
    const { api } = await openApp(await createRider({ hasExpiredTrial: true }));
    await openPaywall(page);
    await setBillingOutcome(page, outcome);

    await page.getByTestId('buy-button').click();

    await expect(page.getByTestId('checkout-notice')).toContainText(expected);
    expect(await (await api.get('me')).json()).toMatchObject({ entitlement: 'free' });
  });
}

test.describe('on Paywall', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openPaywall(page);
  });

  test("Restore activates the store's subscription", async ({ page }) => {
    await addStorePurchase(page);

    await page.getByRole('button', { name: 'Restore purchases' }).click();

    await expect(page.getByRole('button', { name: 'Premium, monthly' })).toBeVisible();
  });

  test("another account's purchase is refused", async ({ page, createRider }) => {
    const { api } = await createRider();
    await api.post('me/subscription', { data: { receipt: await addStorePurchase(page) } });

    await page.getByRole('button', { name: 'Restore purchases' }).click();

    await expect(page.getByTestId('checkout-notice')).toContainText('another Voral account');
  });

  test('an undelivered purchase is activated at the next start', async ({ page }) => {
    await failReceiptDelivery(page);
    await page.getByTestId('buy-button').click();
    await expect(page.getByText("Your purchase isn't lost")).toBeVisible();

    await page.goto('/favicon.svg');
    await page.unrouteAll();
    await page.goto('/');
    await page.getByTestId('tab-profile').click();

    await expect(page.getByTestId('subscription-card')).toContainText('Premium, annual');
  });
});

import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createEmail, signInThroughUi } from '../support/accounts';
import { expect, test, type TestRider } from '../support/fixtures';
import { selectOption } from '../support/profile';
import { createAnalysedRoute } from '../support/routes';

/** The preview's key-value storage, keychain and file paths, as one text. */
function dumpPhoneStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const fileKeys = await (await caches.open('files')).keys();
    return JSON.stringify([localStorage, fileKeys.map(({ url }) => decodeURIComponent(url))]);
  });
}

test('the name given after the first sign-in appears on Profile', async ({ page }) => {
  await page.goto('/');
  await signInThroughUi(page, createEmail(), { skipsName: false });

  await page.getByRole('textbox', { name: 'Name' }).fill('Marta Serra');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByTestId('tab-profile').click();

  await expect(page.getByTestId('profile-identity')).toContainText('Marta Serra');
});

test('dragging the speed slider past its end selects the highest speed', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('gravel-speed-row').click();

  // A drag that begins while the sheet is still opening misses the slider.
  await expect(async () => {
    await page
      .getByTestId('speed-slider')
      .dragTo(page.getByRole('button', { name: 'Faster' }), { steps: 10 });
    await expect(page.getByTestId('speed-value')).toHaveText('40 km/h', { timeout: 2_000 });
  }).toPass();
});

test.describe('on the profile of a rider with a route', () => {
  let rider: TestRider;

  test.beforeEach(async ({ page, createRider, openApp }) => {
    rider = await createRider();
    await createAnalysedRoute(rider, 'la-rabassa.gpx');
    await openApp(rider);
    await page.getByTestId('tab-profile').click();
  });

  test('a change of language applies at once and reaches the account', async ({ page }) => {
    await selectOption(page, 'language-row', 'ca');

    await expect(page.getByRole('heading', { name: 'Configuració' })).toBeVisible();
    await expect
      .poll(async () => (await rider.api.get('me')).json())
      .toMatchObject({ language: 'ca' });
  });

  test('imperial units apply to the library', async ({ page }) => {
    await selectOption(page, 'units-row', 'imperial');
    await page.getByTestId('tab-library').click();

    await expect(page.getByTestId('route-card')).toContainText(/\d\smi\b.*\d\sft/);
  });

  test('the downloaded data holds the account and the route', async ({ page }) => {
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download my data' }).click();

    const actual = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));

    expect(actual).toMatchObject({
      user: { email: rider.user.email },
      routes: [{ name: 'La Rabassa' }],
    });
  });

  test('deleting the account ends its session and erases it from the phone', async ({ page }) => {
    await expect.poll(() => dumpPhoneStorage(page)).toContain(`offline/${rider.user.id}`);

    await page.getByRole('button', { name: 'Delete my account' }).click();
    await page.getByRole('button', { name: 'Delete for good' }).click();

    await expect(page.getByTestId('welcome-screen')).toBeVisible();
    await expect.poll(() => dumpPhoneStorage(page)).not.toContain(rider.user.id);
    expect((await rider.api.get('me', { failOnStatusCode: false })).status()).toBe(401);
  });
});
